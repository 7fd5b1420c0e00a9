// The app's theme in React Navigation's form, for headers and the tab bar.

import type { Theme as NavigationTheme } from '@react-navigation/native';
import { fonts, type Theme } from '../theme/theme';

// The weight is part of each font's family name.
const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
};

export function buildNavigationTheme({
  colors,
  isDark,
  tones,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: tones.accent.text,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: tones.disrupted.fill,
    },
  };
}
