// Whether side-by-side content must stack: a narrow phone, or large text.

import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDependencies } from '../context/DependenciesContext';

const MIN_SIDE_BY_SIDE_WIDTH = 300;

export function useIsCompact(): boolean {
  const { useFontScale } = useDependencies();
  return useSafeAreaFrame().width / useFontScale() < MIN_SIDE_BY_SIDE_WIDTH;
}
