// The selected itinerary on the map, framed below the card that covers its top.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FittedMap } from '../../components/map/FittedMap';
import type { MapLine, MapMarker } from '../../domain/map/mapScene';
import type { NamedPoint } from '../../domain/places/place';
import type { Itinerary } from '../../domain/transit/itinerary';
import { useItineraryLines } from '../../hooks/useItineraryLines';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import { darkTheme, mapColors } from '../../theme/theme';

interface Props {
  origin: NamedPoint | null;
  destination: NamedPoint | null;
  itinerary: Itinerary | undefined;
  height: number;
  /** The height at the top of the map that the card hides. */
  coveredHeight: number;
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

  return (
    <View style={{ height }}>
      <FittedMap
        markers={markers}
        lines={lines}
        coveredTopRatio={coveredHeight / height}
        isInteractive
      />
    </View>
  );
}
