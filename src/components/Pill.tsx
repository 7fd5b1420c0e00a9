// A short status word on its tone's tint.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { fonts, radii, spacing, type ToneName } from '../theme/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone?: ToneName;
  /** For a tag beside a title, such as "New". */
  isSmall?: boolean;
}

export function Pill({
  label,
  tone = 'neutral',
  isSmall,
}: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[
        isSmall ? styles.small : styles.regular,
        { backgroundColor: tones[tone].tint },
      ]}
    >
      <AppText
        variant={isSmall ? 'caption' : 'secondary'}
        tone={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  regular: {
    borderRadius: radii.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  small: { borderRadius: 6, paddingHorizontal: 6, paddingVertical: 1 },
  label: { fontFamily: fonts.semiBold },
});
