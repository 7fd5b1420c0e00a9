// The laid-out size of a map.

import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/map/viewport';

/** A full-screen map on a typical phone, assumed until the first layout. */
const ESTIMATED_SIZE: Size = { width: 390, height: 760 };

interface MapSize {
  size: Size;
  isMeasured: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function useMapSize(): MapSize {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden screen is laid out with no area, which has no viewport.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : { width, height }
      );
    }
  }, []);
  return { size: size ?? ESTIMATED_SIZE, isMeasured: size !== null, onLayout };
}
