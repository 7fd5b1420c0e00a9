// All text in the app: a typography variant in a theme colour.

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import {
  maxFontScales,
  type TextVariant,
  type ToneName,
  typography,
} from '../theme/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to the primary text colour. */
  tone?: ToneName | 'muted';
  /** Aligns the digits of times and distances. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  isTabular,
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const toneColor =
    tone === 'muted' ? colors.secondaryText : tone && tones[tone].text;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        styles[variant],
        { color: toneColor ?? colors.text },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
