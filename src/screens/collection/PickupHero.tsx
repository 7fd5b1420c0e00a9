// The Collection screen's large answer: the countdown and what goes out.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { useNow } from '../../context/NowContext';
import { useTheme } from '../../context/ThemeContext';
import {
  formatStreams,
  SET_OUT_INSTRUCTION,
} from '../../domain/collection/describePickup';
import { type Pickup, STREAMS } from '../../domain/collection/pickups';
import { formatCountdown, formatLongDate } from '../../domain/time/formatTime';
import { useWinnipegTimeNote } from '../../hooks/useWinnipegTimeNote';
import { radii, spacing } from '../../theme/theme';
import { CartDrawing } from './CartDrawing';

const MIN_WIDTH_FOR_LARGE_CARTS = 340;

interface Props {
  pickup: Pickup;
}

export function PickupHero({ pickup: { date, streams } }: Props): ReactElement {
  const backgroundColor = useTheme().tones.accent.tint;
  const countdown = formatCountdown(date, useNow());
  const timeNote = useWinnipegTimeNote();
  // Two carts fit beside "2 days". A narrow phone, a long word or a third
  // container needs smaller drawings; the last two together need smaller text.
  const isNarrow = useSafeAreaFrame().width < MIN_WIDTH_FOR_LARGE_CARTS;
  const isLongWord = countdown === 'Tomorrow';
  const hasAllStreams = streams.length === STREAMS.length;
  return (
    <View
      accessible
      role="summary"
      aria-label={`Next pickup: ${countdown}, ${formatLongDate(date)}. ${formatStreams(streams)}. ${SET_OUT_INSTRUCTION} ${timeNote ?? ''}`.trim()}
      style={[styles.hero, { backgroundColor }]}
    >
      <View style={styles.text}>
        <AppText variant="overline" tone="accent">
          Next pickup
        </AppText>
        <AppText
          variant={isLongWord && hasAllStreams ? 'title' : 'hero'}
          tone="accent"
        >
          {countdown}
        </AppText>
        <AppText variant="secondary">{SET_OUT_INSTRUCTION}</AppText>
        {timeNote && <AppText variant="caption">{timeNote}</AppText>}
      </View>
      <View style={styles.carts}>
        {streams.map(stream => (
          <CartDrawing
            key={stream}
            stream={stream}
            width={isNarrow || isLongWord || hasAllStreams ? 42 : 56}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    padding: 20,
    borderRadius: radii.hero,
  },
  text: { gap: 2, maxWidth: '100%' },
  carts: { flexDirection: 'row', gap: spacing.sm },
});
