// Resolves the appearance preference and the system setting to a theme.

import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { Appearance } from '../domain/preferences';
import { darkTheme, lightTheme, type Theme } from '../theme/theme';
import { createRequiredContext } from './createRequiredContext';
import { useDependencies } from './DependenciesContext';

/** Provide `darkTheme` directly to keep a subtree dark, as over the map. */
export const [ThemeContext, useTheme] =
  createRequiredContext<Theme>('ThemeContext');

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactElement {
  const { setNativeAppearance } = useDependencies();
  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
