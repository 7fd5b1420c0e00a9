// One commute: its map, its status, the way around a closure and its items.

import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { Touchable } from '../../components/Touchable';
import { TRAVEL_MODE_ICONS } from '../../components/travelModeIcons';
import type { ScanCandidate } from '../../domain/commutes/scanCommute';
import { joinDetails } from '../../domain/text';
import { TRAVEL_MODE_LABELS } from '../../domain/travelMode';
import {
  type LocatedCommute,
  useCommuteScan,
} from '../../hooks/useCommuteScan';
import { useIsCompact } from '../../hooks/useIsCompact';
import { MIN_TARGET_SIZE, spacing } from '../../theme/theme';
import { BusRoutes } from './BusRoutes';
import { CommuteMapView, SMALL_MAP_HEIGHT } from './CommuteMapView';
import { DetourOffer } from './DetourOffer';
import { MissingRoute } from './MissingRoute';
import { hasRouteNotes, RouteNotes } from './RouteNotes';
import { ScanItemList } from './ScanItemList';
import { ScanSummary } from './ScanSummary';

interface Props extends LocatedCommute {
  candidates: ScanCandidate[];
}

export const CommuteCard = memo(function CommuteCard({
  commute,
  origin,
  destination,
  candidates,
}: Props): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const scan = useCommuteScan(commute, { origin, destination }, candidates);
  const { route, detour, items } = scan;
  const endpointsText = `${origin.label} to ${destination.label}`;
  const subtitle = joinDetails(
    TRAVEL_MODE_LABELS[commute.mode],
    commute.label !== endpointsText && endpointsText
  );

  return (
    <View>
      <Card>
        <View>
          <Touchable
            aria-label={`${commute.label}, ${subtitle}`}
            accessibilityHint="Opens this trip in the Trip Planner"
            onPress={() =>
              navigation.navigate('TripPlanner', { origin, destination })
            }
          >
            <View style={styles.header}>
              {!isCompact && (
                <IconTile
                  icon={TRAVEL_MODE_ICONS[commute.mode]}
                  tone="accent"
                />
              )}
              <View style={styles.titles}>
                <AppText variant="rowTitle">{commute.label}</AppText>
                <AppText variant="secondary" tone="muted">
                  {subtitle}
                </AppText>
              </View>
            </View>
            {route && (
              <View aria-hidden style={styles.map}>
                <CommuteMapView
                  scan={scan}
                  origin={origin}
                  destination={destination}
                />
              </View>
            )}
          </Touchable>
          <View style={styles.editButton}>
            <IconButton
              kind="plain"
              icon={Pencil}
              label={`Edit ${commute.label}`}
              onPress={() =>
                navigation.navigate('CommuteForm', { commuteId: commute.id })
              }
            />
          </View>
          {route && (
            <View style={styles.mapButton}>
              <IconButton
                kind="floating"
                icon={Maximize}
                label={`Open the map of ${commute.label}`}
                onPress={() =>
                  navigation.navigate('CommuteMap', { commuteId: commute.id })
                }
              />
            </View>
          )}
        </View>
        {route ? (
          <>
            <ScanSummary scan={scan} />
            <RowGroup>
              {detour && <DetourOffer detour={detour} scan={scan} />}
              {items.length > 0 && <ScanItemList items={items} />}
              {commute.mode === 'transit' && (
                <BusRoutes
                  commute={commute}
                  ends={{ origin, destination }}
                  routeIds={route.routeIds}
                />
              )}
              {hasRouteNotes(scan) && <RouteNotes scan={scan} />}
            </RowGroup>
          </>
        ) : (
          <MissingRoute reason={scan.reason} />
        )}
      </Card>
      {items.some(item => item.disruption.source === 'province') && (
        <Attribution providerId="province" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: MIN_TARGET_SIZE + spacing.sm,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, gap: 2 },
  map: { height: SMALL_MAP_HEIGHT, pointerEvents: 'none' },
  mapButton: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
  editButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});
