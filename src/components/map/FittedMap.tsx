// A map that fills its parent and frames its own markers and lines.

import { type ReactElement, useEffect, useRef } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { toLonLat } from '../../domain/geometry/coordinates';
import { fitRegion } from '../../domain/map/fitRegion';
import type { MapLine, MapMarker } from '../../domain/map/mapScene';
import type { MapHandle } from '../../services/appDependencies';

interface Props {
  markers: MapMarker[];
  lines: MapLine[];
  isInteractive?: boolean;
}

export function FittedMap({
  markers,
  lines,
  isInteractive = false,
}: Props): ReactElement {
  const { MapRenderer } = useDependencies();
  const mapRef = useRef<MapHandle>(null);
  const region = fitRegion([
    ...markers.map(toLonLat),
    ...lines.flatMap(line => line.coordinates),
  ]);

  const { lat, lon, latDelta, lonDelta } = region;
  useEffect(
    () => mapRef.current?.moveToRegion({ lat, lon, latDelta, lonDelta }),
    [lat, lon, latDelta, lonDelta]
  );

  return (
    <MapRenderer
      ref={mapRef}
      initialRegion={region}
      markers={markers}
      lines={lines}
      isInteractive={isInteractive}
    />
  );
}
