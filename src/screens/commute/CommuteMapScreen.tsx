// One commute on a map that can be zoomed, to follow it street by street.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Attribution } from '../../components/Attribution';
import { useTheme } from '../../context/ThemeContext';
import {
  type LocatedCommute,
  useCommuteScan,
  useLocatedCommutes,
  useScanCandidates,
} from '../../hooks/useCommuteScan';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/theme';
import { CommuteMapView } from './CommuteMapView';
import { DetourOffer } from './DetourOffer';
import { MissingRoute } from './MissingRoute';
import { hasRouteNotes, RouteNotes } from './RouteNotes';
import { ScanSummary } from './ScanSummary';

function CommuteMap({ commute, ...ends }: LocatedCommute): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const scan = useCommuteScan(commute, ends, useScanCandidates());
  if (!scan.route) {
    return <MissingRoute reason={scan.reason} />;
  }
  return (
    <>
      <View style={styles.map}>
        <CommuteMapView scan={scan} {...ends} isFullScreen />
      </View>
      <ScrollView
        style={[
          styles.panel,
          isCompact && styles.tallPanel,
          { backgroundColor: colors.card },
        ]}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <ScanSummary scan={scan} />
        {scan.detour && <DetourOffer detour={scan.detour} scan={scan} />}
        {hasRouteNotes(scan) && <RouteNotes scan={scan} />}
        {scan.items.some(item => item.disruption.source === 'province') && (
          <View style={styles.attribution}>
            <Attribution providerId="province" />
          </View>
        )}
      </ScrollView>
    </>
  );
}

export function CommuteMapScreen({
  route,
}: StackScreenProps<'CommuteMap'>): ReactElement | undefined {
  const located = useLocatedCommutes().find(
    ({ commute }) => commute.id === route.params.commuteId
  );
  return located && <CommuteMap {...located} />;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  panel: { flexGrow: 0, maxHeight: '45%' },
  tallPanel: { maxHeight: '62%' },
  attribution: { paddingHorizontal: spacing.md },
});
