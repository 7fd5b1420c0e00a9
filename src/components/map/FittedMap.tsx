// A map that fills its parent and frames its own markers and lines.

import { type ReactElement, useEffect, useRef } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { toLonLat } from '../../domain/geometry/coordinates';
import { extendRegionNorth, fitRegion } from '../../domain/map/fitRegion';
import type { MapLine, MapMarker } from '../../domain/map/mapScene';
import type { MapHandle } from '../../services/appDependencies';

interface Props {
  markers: MapMarker[];
  lines: MapLine[];
  isInteractive?: boolean;
  /** The share of the map's height that another view hides, from the top. */
  coveredTopRatio?: number;
  onMarkerPress?(marker: MapMarker): void;
}

export function FittedMap({
  markers,
  lines,
  isInteractive = false,
  coveredTopRatio = 0,
  onMarkerPress,
}: Props): ReactElement {
  const { MapRenderer } = useDependencies();
  const mapRef = useRef<MapHandle>(null);
  const region = extendRegionNorth(
    fitRegion([
      ...markers.map(toLonLat),
      ...lines.flatMap(line => line.coordinates),
    ]),
    coveredTopRatio
  );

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
      onMarkerPress={onMarkerPress}
    />
  );
}
