// The map padding that lifts Google's logo above the screen's open sheets.

import { useEffect, useState } from 'react';
import type { Insets } from 'react-native';
import { useMapSheets } from '../../context/MapSheetContext';

/**
 * Android can run a camera command before a prop that was set in the same
 * frame, and applying `mapPadding` cancels a camera animation.
 */
const PADDING_REMOVAL_DELAY_MS = 100;

interface LogoPadding {
  /** Undefined while no sheet covers the map. */
  mapPadding: Required<Insets> | undefined;
  /** True until `PADDING_REMOVAL_DELAY_MS` after `mapPadding` is removed. */
  isCameraPadded: boolean;
}

export function useLogoPadding(
  mapHeight: number,
  isMeasured: boolean
): LogoPadding {
  // Pixel rounding can make a sheet overlap the map by a fraction of a point.
  const bottom = Math.floor(mapHeight - (useMapSheets().sheetTop ?? mapHeight));
  const hasPadding = bottom > 0 && isMeasured;
  const [isCameraPadded, setIsCameraPadded] = useState(hasPadding);
  if (hasPadding && !isCameraPadded) {
    setIsCameraPadded(true);
  }

  useEffect(() => {
    if (hasPadding || !isCameraPadded) {
      return;
    }
    const timer = setTimeout(
      () => setIsCameraPadded(false),
      PADDING_REMOVAL_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [hasPadding, isCameraPadded]);

  return {
    mapPadding: hasPadding ? { top: 0, right: 0, bottom, left: 0 } : undefined,
    isCameraPadded,
  };
}
