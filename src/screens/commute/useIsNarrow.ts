// Whether the screen is too narrow for the right column of a commute's card.

import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Below this, "12 disruptions" and most row titles wrap beside their value. */
const MIN_TWO_COLUMN_WIDTH = 360;

export function useIsNarrow(): boolean {
  return useSafeAreaFrame().width < MIN_TWO_COLUMN_WIDTH;
}
