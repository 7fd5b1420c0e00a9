// A map that fills its parent and frames its own markers and lines.

import { type ReactElement, useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import { toLonLat } from '../../domain/geometry/coordinates';
import { extendRegionNorth, fitRegion } from '../../domain/map/fitRegion';
import type { MapLine, MapMarker } from '../../domain/map/mapScene';
import type { MapHandle } from '../../services/appDependencies';
import { mapColors } from '../../theme/theme';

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
  // Creating a map is slow, so it follows the screen's first frame.
  const isPastFirstFrame = useDeferredValue(true, false);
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

  if (!isPastFirstFrame) {
    return <View style={styles.placeholder} />;
  }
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

const styles = StyleSheet.create({
  placeholder: { flex: 1, backgroundColor: mapColors.land },
});
