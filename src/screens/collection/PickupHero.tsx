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

const MIN_WIDTH_FOR_LARGE_TEXT = 340;
/** Per container, with its gap. They take the width that the text leaves. */
const MIN_CART_WIDTH = 26;
const MAX_CART_WIDTH = 60;

interface Props {
  pickup: Pickup;
}

export function PickupHero({ pickup: { date, streams } }: Props): ReactElement {
  const backgroundColor = useTheme().tones.accent.tint;
  const countdown = formatCountdown(date, useNow());
  const timeNote = useWinnipegTimeNote();
  const isNarrow = useSafeAreaFrame().width < MIN_WIDTH_FOR_LARGE_TEXT;
  // The longest countdown must leave room for the containers beside it.
  const hasSmallerText =
    countdown === 'Tomorrow' && (isNarrow || streams.length === STREAMS.length);
  const cartWidths = {
    flexBasis: streams.length * MIN_CART_WIDTH,
    maxWidth: streams.length * MAX_CART_WIDTH,
  };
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
        <AppText variant={hasSmallerText ? 'title' : 'hero'} tone="accent">
          {countdown}
        </AppText>
        <AppText variant="secondary">{SET_OUT_INSTRUCTION}</AppText>
        {timeNote && <AppText variant="caption">{timeNote}</AppText>}
      </View>
      <View style={[styles.carts, cartWidths]}>
        {streams.map(stream => (
          <CartDrawing key={stream} stream={stream} />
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
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.hero,
  },
  text: { gap: 2, maxWidth: '100%' },
  carts: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
