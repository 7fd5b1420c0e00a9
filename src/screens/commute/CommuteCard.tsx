// One commute: its map, its status, the way around a closure and its items.

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { TRAVEL_MODE_ICONS } from '../../components/travelModeIcons';
import type { Commute } from '../../domain/commutes/commute';
import type { ScanCandidate } from '../../domain/commutes/scanCommute';
import type { Place } from '../../domain/places/place';
import { joinDetails } from '../../domain/text';
import { TRAVEL_MODE_LABELS } from '../../domain/travelMode';
import { useCommuteScan } from '../../hooks/useCommuteScan';
import { MIN_TARGET_SIZE, spacing } from '../../theme/theme';
import { CommuteMap } from './CommuteMap';
import { DetourOffer } from './DetourOffer';
import { MissingRoute } from './MissingRoute';
import { RouteNotes } from './RouteNotes';
import { ScanItemList } from './ScanItemList';
import { ScanSummary } from './ScanSummary';

interface Props {
  commute: Commute;
  origin: Place;
  destination: Place;
  candidates: ScanCandidate[];
}

export function CommuteCard({
  commute,
  origin,
  destination,
  candidates,
}: Props): ReactElement {
  const navigation = useNavigation();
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
        <Touchable
          aria-label={`${commute.label}, ${subtitle}`}
          accessibilityHint="Opens this trip in the Trip Planner"
          onPress={() =>
            navigation.navigate('TripPlanner', { origin, destination })
          }
        >
          <View style={styles.header}>
            <IconTile icon={TRAVEL_MODE_ICONS[commute.mode]} tone="accent" />
            <View style={styles.titles}>
              <AppText variant="rowTitle">{commute.label}</AppText>
              <AppText variant="secondary" tone="muted">
                {subtitle}
              </AppText>
            </View>
          </View>
          {route && (
            <CommuteMap scan={scan} origin={origin} destination={destination} />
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
        {route ? (
          <>
            <ScanSummary scan={scan} />
            {detour && (
              <DetourOffer
                detour={detour}
                routeLine={scan.line}
                onKeep={scan.keepDetour}
              />
            )}
            <ScanItemList items={items} />
            <RouteNotes route={route} scan={scan} />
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
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: MIN_TARGET_SIZE + spacing.sm,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, gap: 2 },
  editButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});
