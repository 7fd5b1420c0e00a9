// The Map tab's viewport, kept in step with its renderer.

import { type RefObject, useCallback, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useMapSize } from '../../components/map/useMapSize';
import type { Coordinates } from '../../domain/geometry/coordinates';
import type { MapRegion } from '../../domain/map/mapScene';
import {
  buildViewport,
  fitViewport,
  getVisibleRegion,
  type Viewport,
} from '../../domain/map/viewport';
import type { MapHandle } from '../../services/appDependencies';

const INITIAL_ZOOM = 14;

interface MapViewport {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: MapRegion;
  viewport: Viewport;
  moveTo(viewport: Viewport): void;
  onRegionChange(region: MapRegion): void;
  onLayout(event: LayoutChangeEvent): void;
}

export function useMapViewport(initialCentre: Coordinates): MapViewport {
  const mapRef = useRef<MapHandle>(null);
  const { size, onLayout } = useMapSize();
  const [initialRegion] = useState(() =>
    getVisibleRegion(buildViewport(initialCentre, INITIAL_ZOOM, size))
  );
  const [region, setRegion] = useState(initialRegion);
  const viewport = useMemo(() => fitViewport(region, size), [region, size]);

  const moveTo = useCallback((target: Viewport) => {
    const targetRegion = getVisibleRegion(target);
    // Set before the move ends, so that quick repeated zoom steps add up.
    setRegion(targetRegion);
    mapRef.current?.moveToRegion(targetRegion);
  }, []);

  return {
    mapRef,
    initialRegion,
    viewport,
    moveTo,
    onRegionChange: setRegion,
    onLayout,
  };
}
