// Cuts the line of one ride out of a route's stop patterns.

import minBy from 'lodash-es/minBy';
import {
  type Coordinates,
  type LonLat,
  toLonLat,
} from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';

export interface PatternStop {
  id: string;
  /** The distance along the pattern's shape. */
  offsetMetres: number;
}

export interface TransitPattern {
  stops: PatternStop[];
  shape: LonLat[];
}

/** Where a ride starts or ends. */
export type RideEnd = Coordinates & { stopId?: string };

interface StopMatch {
  offsetMetres: number;
  gapMetres: number;
}

/** How far an unknown stop may be from the stop that replaces it. */
const MAX_GAP_METRES = 400;
/** High, so that a nearer stop is preferred to a shorter ride. */
const GAP_WEIGHT = 10;

/** Matches by id if the route serves `end.stopId`, and otherwise by distance. */
function createStopMatcher(
  patterns: TransitPattern[],
  end: RideEnd
): (pattern: TransitPattern) => StopMatch[] {
  const isEndStop = ({ id }: PatternStop): boolean => id === end.stopId;
  if (patterns.some(({ stops }) => stops.some(isEndStop))) {
    return ({ stops }) =>
      stops
        .filter(isEndStop)
        .map(({ offsetMetres }) => ({ offsetMetres, gapMetres: 0 }));
  }
  return ({ stops, shape }) =>
    stops
      .map(({ offsetMetres }) => ({
        offsetMetres,
        gapMetres: cityRuler.distance(
          toLonLat(end),
          cityRuler.along(shape, offsetMetres)
        ),
      }))
      .filter(({ gapMetres }) => gapMetres <= MAX_GAP_METRES);
}

/**
 * Returns the shortest stretch of a pattern that passes `from` and later `to`,
 * or null. A loop can pass a stop twice, so every pair of visits is compared.
 */
export function cutRideLine(
  patterns: TransitPattern[],
  from: RideEnd,
  to: RideEnd
): LonLat[] | null {
  const matchBoardings = createStopMatcher(patterns, from);
  const matchAlightings = createStopMatcher(patterns, to);
  const rides = patterns.flatMap(pattern => {
    const alightings = matchAlightings(pattern);
    return matchBoardings(pattern).flatMap(start =>
      alightings
        .filter(end => end.offsetMetres > start.offsetMetres)
        .map(end => ({ shape: pattern.shape, start, end }))
    );
  });
  const ride = minBy(
    rides,
    ({ start, end }) =>
      end.offsetMetres -
      start.offsetMetres +
      GAP_WEIGHT * (start.gapMetres + end.gapMetres)
  );
  return ride
    ? cityRuler.lineSliceAlong(
        ride.start.offsetMetres,
        ride.end.offsetMetres,
        ride.shape
      )
    : null;
}
