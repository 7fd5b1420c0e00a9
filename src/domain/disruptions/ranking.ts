// Orders disruptions by distance, and picks the nearby ones.

import type { Coordinates } from '../geometry/coordinates';
import { measureDistanceToGeometry } from '../geometry/distance';
import type { TravelMode } from '../travelMode';
import type { Disruption, RankedDisruption } from './disruption';
import { matchesMode } from './relevance';

const NEARBY_RADIUS_METRES = 2000;

function getSortDistance({ distanceMetres }: RankedDisruption): number {
  return distanceMetres ?? Number.MAX_VALUE;
}

/** Returns the nearest first; disruptions without geometry come last. */
export function rankDisruptions(
  disruptions: Disruption[],
  position: Coordinates
): RankedDisruption[] {
  return disruptions
    .map(disruption => ({
      disruption,
      distanceMetres:
        disruption.geometry &&
        measureDistanceToGeometry(position, disruption.geometry),
    }))
    .sort((left, right) => getSortDistance(left) - getSortDistance(right));
}

export function isNearby(item: RankedDisruption): boolean {
  return getSortDistance(item) <= NEARBY_RADIUS_METRES;
}

export function selectNearby(
  items: RankedDisruption[],
  mode: TravelMode
): RankedDisruption[] {
  return items.filter(
    item => isNearby(item) && matchesMode(item.disruption, mode)
  );
}
