// Distances in metres. The nearest point is found on a plane tangent to
// Winnipeg; the distance to it is great-circle.

import CheapRuler from 'cheap-ruler';
import haversineDistance from 'haversine-distance';
import {
  CITY_CENTRE,
  type Coordinates,
  type Geometry,
  getGeometryParts,
  type LonLat,
  toLonLat,
} from './coordinates';

export const cityRuler = new CheapRuler(CITY_CENTRE.lat, 'meters');

export function measureDistance(from: Coordinates, to: Coordinates): number {
  return haversineDistance(toLonLat(from), toLonLat(to));
}

/** Returns Infinity for a geometry without vertices. */
export function measureDistanceToGeometry(
  from: Coordinates,
  geometry: Geometry
): number {
  const origin = toLonLat(from);
  let shortestDistance = Infinity;
  for (const part of getGeometryParts(geometry)) {
    const nearest: LonLat | undefined =
      part.length > 1 ? cityRuler.pointOnLine(part, origin).point : part[0];
    if (nearest) {
      const distance = haversineDistance(origin, nearest);
      shortestDistance = Math.min(shortestDistance, distance);
    }
  }
  return shortestDistance;
}

/** "450 m", "1.2 km" or "14 km". */
export function formatDistance(metres: number): string {
  const roundedMetres = Math.round(metres / 10) * 10;
  if (roundedMetres < 1000) {
    return `${roundedMetres} m`;
  }
  return `${(metres / 1000).toFixed(metres < 9950 ? 1 : 0)} km`;
}
