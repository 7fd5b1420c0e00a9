// The bar at the top of a bottom sheet.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';

export function GrabHandle(): ReactElement {
  const backgroundColor = useTheme().tones.neutral.fill;
  return <View aria-hidden style={[styles.handle, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    opacity: 0.5,
  },
});
