// The selected itinerary on the map, framed below the card that covers its top.

import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import { toLonLat } from '../../domain/geometry/coordinates';
import { fitRegion } from '../../domain/map/fitRegion';
import type { MapLine, MapMarker, MapRegion } from '../../domain/map/mapScene';
import type { NamedPoint } from '../../domain/places/place';
import type { Itinerary } from '../../domain/transit/itinerary';
import { useItineraryLines } from '../../hooks/useItineraryLines';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import type { MapHandle } from '../../services/appDependencies';
import { darkTheme, mapColors } from '../../theme/theme';

interface Props {
  origin: NamedPoint | null;
  destination: NamedPoint | null;
  itinerary: Itinerary | undefined;
  height: number;
  /** The height at the top of the map that the card hides. */
  coveredHeight: number;
}

const MAX_COVERED_RATIO = 0.7;

/** Grows `region` northward, so that it fills the map's uncovered part. */
function extendRegion(region: MapRegion, coveredRatio: number): MapRegion {
  const latDelta =
    region.latDelta / (1 - Math.min(coveredRatio, MAX_COVERED_RATIO));
  const lat = region.lat + (latDelta - region.latDelta) / 2;
  return { ...region, lat, latDelta };
}

function toMarkers(
  kind: MapMarker['kind'],
  points: (NamedPoint | null)[]
): MapMarker[] {
  return points
    .filter(point => point !== null)
    .map(({ label, lat, lon }, index) => ({
      id: `${kind}:${index}`,
      kind,
      label,
      lat,
      lon,
    }));
}

export function TripMap({
  origin,
  destination,
  itinerary,
  height,
  coveredHeight,
}: Props): ReactElement {
  const { MapRenderer } = useDependencies();
  const mapRef = useRef<MapHandle>(null);
  const getRouteColor = useRouteLineColor(mapColors.land);

  const lines = useItineraryLines(itinerary).map(
    ({ routeId, coordinates }, index): MapLine => ({
      id: `step:${index}`,
      coordinates,
      color: routeId ? getRouteColor(routeId) : darkTheme.tones.neutral.text,
      isDashed: routeId === null,
    })
  );
  const transferPoints = (itinerary?.steps ?? [])
    .filter(step => step.type === 'transfer')
    .map(({ to }) => to && { ...to, label: `Transfer: ${to.stopName ?? ''}` });
  const markers = [
    ...toMarkers('transfer', transferPoints),
    ...toMarkers('origin', [origin]),
    ...toMarkers('destination', [destination]),
  ];

  const region = extendRegion(
    fitRegion([
      ...markers.map(toLonLat),
      ...lines.flatMap(line => line.coordinates),
    ]),
    coveredHeight / height
  );
  const { lat, lon, latDelta, lonDelta } = region;
  useEffect(
    () => mapRef.current?.moveToRegion({ lat, lon, latDelta, lonDelta }),
    [lat, lon, latDelta, lonDelta]
  );

  return (
    <View style={{ height }}>
      <MapRenderer
        ref={mapRef}
        initialRegion={region}
        markers={markers}
        lines={lines}
        isInteractive
      />
    </View>
  );
}
