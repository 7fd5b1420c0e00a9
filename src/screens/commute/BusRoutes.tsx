// The buses that a transit commute rides, and the action that looks them up again.

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import difference from 'lodash-es/difference';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RouteBadge } from '../../components/RouteBadge';
import type { Commute } from '../../domain/commutes/commute';
import { formatList } from '../../domain/text';
import type { TripEnds } from '../../domain/transit/itinerary';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateTrip } from '../../hooks/useUpdateTrip';
import { usePreferences } from '../../hooks/useUserData';
import { spacing } from '../../theme/theme';

interface Props {
  commute: Commute;
  ends: TripEnds;
  routeIds: string[];
}

export function BusRoutes({ commute, ends, routeIds }: Props): ReactElement {
  const isOnline = useIsOnline();
  const { isUpdating, updateTrip } = useUpdateTrip(commute, ends);
  const unsavedIds = difference(routeIds, usePreferences().savedRouteIds);

  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <View style={styles.badges}>
          <AppText variant="secondary" tone="muted">
            {routeIds.length > 0 ? 'Via' : 'Close enough to walk'}
          </AppText>
          {routeIds.map(routeId => (
            <RouteBadge key={routeId} routeId={routeId} />
          ))}
        </View>
        {isOnline && (
          <Button
            kind="plain"
            icon={RefreshCw}
            label="Update trip"
            isBusy={isUpdating}
            onPress={updateTrip}
          />
        )}
      </View>
      {unsavedIds.length > 0 && (
        <AppText variant="caption" tone="muted" style={styles.note}>
          {`Delays show only for saved routes. Add ${formatList(unsavedIds)} in Settings.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: spacing.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  badges: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
  },
  note: { paddingRight: spacing.lg, paddingBottom: spacing.md },
});
