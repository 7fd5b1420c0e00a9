// The border around one trip option.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';

interface Props {
  isSelected?: boolean;
  children: ReactNode;
}

export function OptionFrame({ isSelected, children }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const borderColor = isSelected ? tones.accent.text : colors.border;
  return (
    <View
      style={[isSelected ? styles.selected : styles.plain, { borderColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding makes up for the thinner border, so selecting moves nothing.
  plain: {
    borderRadius: radii.card,
    borderWidth: 1,
    paddingHorizontal: spacing.md + 1,
    paddingVertical: 1,
  },
  selected: {
    borderRadius: radii.card,
    borderWidth: 2,
    paddingHorizontal: spacing.md,
  },
});
