// Applies the appearance preference to native views, through Appearance.

import { Appearance } from 'react-native';
import type { AppDependencies } from '../appDependencies';

export const setNativeAppearance: AppDependencies['setNativeAppearance'] =
  appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance
    );
