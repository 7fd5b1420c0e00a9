// The rounded surface that content sits on.

import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';

interface Props {
  /** For free-form content; rows bring their own padding. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isPadded, style, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card },
        isPadded && styles.padded,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.sm },
});
