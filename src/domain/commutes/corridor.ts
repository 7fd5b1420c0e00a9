// The 300 m corridor around a route, measured line to line.

import haversineDistance from 'haversine-distance';
import type { LonLat } from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';
import { MAX_OFFSET_METRES } from '../routing/runsAlong';
import { type ClosestPoints, findClosestPoints } from './closestPoints';
import {
  areBoxesWithin,
  type BoundingBox,
  type BoxedSegment,
  type LineIndex,
  listSegments,
  listSegmentsNear,
  measureBoxGap,
} from './lineIndex';

export const CORRIDOR_METRES = 300;

/** Planar and great-circle distances differ by under 1% across the city. */
const SEARCH_RADIUS_METRES = CORRIDOR_METRES * 1.01;

export interface BoxedGeometry {
  parts: LonLat[][];
  box: BoundingBox;
}

export interface Approach {
  /** The shortest distance from the route; 0 within a street's half width. */
  distanceMetres: number;
  /** The distance along the route to where it meets, or passes, the geometry. */
  alongMetres: number;
  /** The point of the geometry that the route meets or passes there. */
  position: LonLat;
}

interface ClosestPair extends ClosestPoints {
  segment: BoxedSegment;
}

/** Visits the nearest boxes first, and stops once the lines touch. */
function findClosestPair(
  segments: BoxedSegment[],
  { parts, box }: BoxedGeometry
): ClosestPair | null {
  const otherSegments = parts.flatMap(listSegments);
  const queue = segments
    .map(segment => ({
      segment,
      // Equal bounds keep their travel order, so the first contact wins.
      boundMetres: Math.max(measureBoxGap(segment.box, box), MAX_OFFSET_METRES),
    }))
    .sort((left, right) => left.boundMetres - right.boundMetres);

  let closestPair: ClosestPair | null = null;
  let shortestMetres = SEARCH_RADIUS_METRES;
  for (const { segment, boundMetres } of queue) {
    if (boundMetres >= shortestMetres) {
      break;
    }
    for (const other of otherSegments) {
      if (measureBoxGap(segment.box, other.box) < shortestMetres) {
        const points = findClosestPoints(segment, other);
        if (points.gapMetres < shortestMetres) {
          shortestMetres = points.gapMetres;
          closestPair = { ...points, segment };
        }
      }
    }
  }
  return closestPair;
}

/** Drops the geometries that are outside the box around the whole corridor. */
export function selectInReach<Item extends BoxedGeometry>(
  route: LineIndex,
  geometries: Item[]
): Item[] {
  return geometries.filter(({ box }) =>
    areBoxesWithin(route.box, box, SEARCH_RADIUS_METRES)
  );
}

/** Returns null when no part of `geometry` is in the corridor around `route`. */
export function findApproach(
  route: LineIndex,
  geometry: BoxedGeometry
): Approach | null {
  const segments = listSegmentsNear(route, geometry.box, SEARCH_RADIUS_METRES);
  const pair = segments.length > 0 && findClosestPair(segments, geometry);
  if (!pair) {
    return null;
  }
  const { segment, point, otherPoint, gapMetres } = pair;
  const distanceMetres =
    gapMetres > MAX_OFFSET_METRES ? haversineDistance(point, otherPoint) : 0;
  const alongMetres =
    (route.offsetsMetres[segment.startIndex] ?? 0) +
    cityRuler.distance(segment.start, point);
  return distanceMetres <= CORRIDOR_METRES
    ? { distanceMetres, alongMetres, position: otherPoint }
    : null;
}
