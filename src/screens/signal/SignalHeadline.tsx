// The top of the badge: the level, whom it is for, and the gauge.

import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconLine } from '../../components/IconLine';
import type { SignalResult } from '../../domain/signal/signalResult';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/theme';
import { formatLevel } from './describeSignal';
import { SignalGauge } from './SignalGauge';
import { getLevelStyle } from './signalStyles';

/** The width at which "Disrupted" fits beside the gauge at the hero size. */
const FULL_SIZE_MIN_WIDTH = 375;

interface Props {
  result: SignalResult;
  subtitle: string;
  isApproximate?: boolean;
}

export function SignalHeadline({
  result,
  subtitle,
  isApproximate,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  const isFullSize = useSafeAreaFrame().width >= FULL_SIZE_MIN_WIDTH;
  const { tone } = getLevelStyle(result.level);
  return (
    <View style={isCompact ? styles.stacked : styles.row}>
      <View style={!isCompact && styles.text}>
        <AppText variant="overline" tone={tone}>
          City Signal
        </AppText>
        <AppText
          variant={isFullSize && result.level ? 'hero' : 'title'}
          tone={tone}
        >
          {formatLevel(result)}
        </AppText>
        <AppText variant="secondary">{subtitle}</AppText>
        {isApproximate && (
          <IconLine
            icon={LocateOff}
            text="Approximate"
            tone={tone}
            style={styles.approximate}
          />
        )}
      </View>
      <SignalGauge level={result.level} size={isFullSize ? 92 : 64} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stacked: { flexDirection: 'column-reverse', gap: spacing.xs },
  text: { flex: 1 },
  approximate: { marginTop: spacing.xs },
});
