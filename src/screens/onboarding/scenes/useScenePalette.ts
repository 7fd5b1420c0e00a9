// The scene colours for the current theme.

import { useTheme } from '../../../context/ThemeContext';
import {
  dawnPalette,
  nightPalette,
  type ScenePalette,
} from '../../../theme/scenePalette';

export function useScenePalette(): ScenePalette {
  return useTheme().isDark ? nightPalette : dawnPalette;
}
