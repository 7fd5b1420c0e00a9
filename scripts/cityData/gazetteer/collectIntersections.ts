// Derives intersections from the end points that street segments share.

import {
  type Coordinates,
  type LonLat,
  toCoordinates,
} from '../../../src/domain/geometry/coordinates';
import { measureDistance } from '../../../src/domain/geometry/distance';
import { computeCentroid, findNearest, type Street } from './collectStreets';

export interface Intersection extends Coordinates {
  streetId: number;
  crossStreetId: number;
  neighbourhood: string;
}

interface StreetPair {
  street: Street;
  crossStreet: Street;
  clusters: Coordinates[][];
}

// Divided roads and turning lanes meet at several points of one intersection.
const SAME_INTERSECTION_METRES = 150;
const MAX_NEIGHBOURHOOD_DISTANCE_METRES = 500;
const CELLS_PER_DEGREE = 1e5;

// End points that should coincide differ by up to 0.5 m. Listing each under
// the four corners of its 1 m cell gives such points a corner in common.
function listCellCorners([lon, lat]: LonLat): string[] {
  const x = Math.floor(lon * CELLS_PER_DEGREE);
  const y = Math.floor(lat * CELLS_PER_DEGREE);
  return [`${x} ${y}`, `${x + 1} ${y}`, `${x} ${y + 1}`, `${x + 1} ${y + 1}`];
}

function addMeetingPoint(pair: StreetPair, point: Coordinates): void {
  const cluster = pair.clusters.find(points =>
    points.some(
      other => measureDistance(point, other) < SAME_INTERSECTION_METRES
    )
  );
  if (cluster) {
    cluster.push(point);
  } else {
    pair.clusters.push([point]);
  }
}

function collectStreetPairs(streets: Street[]): StreetPair[] {
  const streetsByCorner = new Map<string, Set<Street>>();
  const pairs = new Map<string, StreetPair>();
  for (const street of streets) {
    const endPoints = street.segments.flatMap(({ line }) => [
      ...line.slice(0, 1),
      ...line.slice(-1),
    ]);
    for (const position of endPoints) {
      const crossStreets = listCellCorners(position).flatMap(corner => {
        const cornerStreets = streetsByCorner.get(corner) ?? new Set();
        streetsByCorner.set(corner, cornerStreets.add(street));
        return [...cornerStreets].filter(other => other !== street);
      });
      for (const crossStreet of new Set(crossStreets)) {
        const key = `${street.id} ${crossStreet.id}`;
        const pair = pairs.get(key) ?? { street, crossStreet, clusters: [] };
        pairs.set(key, pair);
        addMeetingPoint(pair, toCoordinates(position));
      }
    }
  }
  return [...pairs.values()];
}

/** Returns each intersection twice, once for each order of its streets. */
export function collectIntersections(streets: Street[]): Intersection[] {
  return collectStreetPairs(streets).flatMap(
    ({ street, crossStreet, clusters }) =>
      clusters.map(computeCentroid).flatMap(point => {
        const address = findNearest(
          [...street.addresses, ...crossStreet.addresses],
          point
        );
        const neighbourhood =
          address &&
          measureDistance(point, address) < MAX_NEIGHBOURHOOD_DISTANCE_METRES
            ? address.neighbourhood
            : '';
        const location = { ...point, neighbourhood };
        return [
          { ...location, streetId: street.id, crossStreetId: crossStreet.id },
          { ...location, streetId: crossStreet.id, crossStreetId: street.id },
        ];
      })
  );
}
