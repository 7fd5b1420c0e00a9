// A commute without a line: says why, and gives no status.

import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Divider } from '../../components/RowGroup';
import { SkeletonRows } from '../../components/Skeleton';
import { useTheme } from '../../context/ThemeContext';
import type { MissingRouteReason } from '../../hooks/useCommuteRoute';
import { useRefresh } from '../../hooks/useRefresh';
import { SMALL_MAP_HEIGHT } from './CommuteMapView';

const MESSAGES: Record<Exclude<MissingRouteReason, 'pending'>, string> = {
  noStreetRoute: "We couldn't find open streets that join these two places.",
  cityDataFailed:
    "Couldn't read the city map. Close Pegwise and open it again.",
  noTrip: 'Winnipeg Transit has no trip between these places right now.',
  offline:
    'Needs connection to look up your trip. After that, the scan works offline.',
  unavailable: 'Transit trips are not available in this version of Pegwise.',
  failed: "Couldn't get your trip from Winnipeg Transit.",
};

interface Props {
  reason: MissingRouteReason;
}

export function MissingRoute({ reason }: Props): ReactElement {
  const backgroundColor = useTheme().tones.neutral.tint;
  const { refresh } = useRefresh();

  if (reason === 'pending') {
    return (
      <>
        <View style={[styles.mapSkeleton, { backgroundColor }]}>
          <AppText variant="secondary" tone="neutral">
            Finding your route…
          </AppText>
        </View>
        <SkeletonRows />
      </>
    );
  }
  const canRetry = reason === 'failed' || reason === 'noTrip';
  return (
    <>
      <Divider />
      <EmptyState
        icon={RouteOff}
        tone="neutral"
        title="No route to scan"
        message={MESSAGES[reason]}
        action={canRetry ? { label: 'Try again', onPress: refresh } : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mapSkeleton: {
    height: SMALL_MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
