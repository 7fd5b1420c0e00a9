// The strip under a commute's map: Clear or the count, and the route's length.

import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TILE_SIZE } from '../../components/IconTile';
import { useTheme } from '../../context/ThemeContext';
import {
  getScanStatus,
  isScanComplete,
  type ScanStatus,
} from '../../domain/commutes/scanStatus';
import { cityRuler, formatDistance } from '../../domain/geometry/distance';
import {
  formatCount,
  joinDetails,
  preventBreakAfterNumbers,
} from '../../domain/text';
import { describeMissingSources } from '../../helpers/feedStatus';
import type { CommuteScan } from '../../hooks/useCommuteScan';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing, type ToneName } from '../../theme/theme';
import { CLEAR_DETAIL, describeItems } from './describeScan';
import { useIsNarrow } from './useIsNarrow';

const STATUS_STYLES: Record<ScanStatus, { icon: LucideIcon; tone: ToneName }> =
  {
    clear: { icon: CircleCheck, tone: 'clear' },
    checking: { icon: Hourglass, tone: 'neutral' },
    unconfirmed: { icon: CircleQuestionMark, tone: 'neutral' },
    nearby: { icon: Eye, tone: 'watch' },
    affected: { icon: TriangleAlert, tone: 'caution' },
    blocked: { icon: Ban, tone: 'disrupted' },
  };

interface Props {
  scan: CommuteScan;
}

function describeStatus(
  status: ScanStatus,
  { items, evidence }: CommuteScan
): [title: string, detail: string] {
  switch (status) {
    case 'clear':
      return ['Clear', CLEAR_DETAIL];
    case 'checking':
      return ['Checking…', 'Getting the latest updates'];
    case 'unconfirmed':
      return [
        "Can't confirm",
        evidence.caveat ?? describeMissingSources(evidence.missingLabels),
      ];
    default:
      return [
        formatCount(items.length, 'disruption'),
        joinDetails(
          describeItems(items),
          !isScanComplete(evidence) && 'May be incomplete'
        ),
      ];
  }
}

export function ScanSummary({ scan }: Props): ReactElement {
  const { tones } = useTheme();
  const isNarrow = useIsNarrow();
  const isCompact = useIsCompact() || isNarrow;
  const status = getScanStatus(scan.items, scan.evidence);
  const { icon: Icon, tone } = STATUS_STYLES[status];
  const [title, detail] = describeStatus(status, scan);
  const routeName = scan.route?.isUserChosen ? 'Your route' : 'Likely route';
  const length = formatDistance(cityRuler.lineDistance(scan.line));

  return (
    <View
      accessible
      role="summary"
      aria-label={`${title}. ${detail}. ${routeName}, ${length}`}
      style={[styles.strip, { backgroundColor: tones[tone].tint }]}
    >
      <View style={styles.icon}>
        <Icon size={28} color={tones[tone].text} />
      </View>
      <View style={styles.status}>
        <AppText variant="section" tone={tone}>
          {title}
        </AppText>
        <AppText variant="secondary">
          {preventBreakAfterNumbers(detail)}
        </AppText>
        {isCompact && (
          <AppText variant="secondary">
            {joinDetails(routeName, preventBreakAfterNumbers(length))}
          </AppText>
        )}
      </View>
      {!isCompact && (
        <View style={styles.length}>
          <AppText variant="label" isTabular>
            {length}
          </AppText>
          <AppText variant="secondary">{routeName}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  icon: { width: TILE_SIZE, alignItems: 'center' },
  status: { flex: 1 },
  length: { alignItems: 'flex-end', gap: 2 },
});
