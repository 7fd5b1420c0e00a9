// The bar at the top of a bottom sheet.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';

const BAR_HEIGHT = 5;
const BAR_MARGIN = spacing.sm;
export const GRAB_HANDLE_HEIGHT = BAR_MARGIN + BAR_HEIGHT;

/** Decorative: screen readers use the sheet's buttons. */
export function GrabHandle(): ReactElement {
  const backgroundColor = useTheme().tones.neutral.fill;
  return <View aria-hidden style={[styles.handle, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: BAR_HEIGHT,
    marginTop: BAR_MARGIN,
    borderRadius: radii.full,
    opacity: 0.5,
  },
});
