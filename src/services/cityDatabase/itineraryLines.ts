// The geometry of an itinerary, which the trip planner does not return.

import { type LonLat, toLonLat } from '../../domain/geometry/coordinates';
import {
  isRide,
  type Itinerary,
  type ItineraryStep,
  type RideStep,
  type TripPoint,
} from '../../domain/transit/itinerary';
import type { PatternStop } from '../../domain/transit/transitPattern';
import type { SqlReader } from '../storage/sqlDatabase';
import { findRideLine, findTransitStops } from './transitNetwork';

export interface ItineraryLine {
  /** Null for a walk or a transfer. */
  routeId: string | null;
  coordinates: LonLat[];
}

async function listTermini(
  database: SqlReader,
  routeId: string
): Promise<TripPoint[]> {
  const rows = await database.queryRows<{ stops: string }>(
    'SELECT stops FROM transit_patterns WHERE route_id = ?',
    [routeId]
  );
  const stopIds = rows.flatMap(
    row => (JSON.parse(row.stops) as PatternStop[]).at(-1)?.id ?? []
  );
  const stops = await findTransitStops(database, stopIds);
  // Without its id, a terminus also matches the next route's stop beside it.
  return stops.map(({ lat, lon }) => ({ lat, lon }));
}

/**
 * The provider omits where a bus changes its route. This returns a terminus of
 * `ride` after `from` that also precedes the end of `nextRide`, or null.
 */
async function findRouteChange(
  database: SqlReader,
  from: TripPoint,
  ride: RideStep,
  nextRide: RideStep
): Promise<TripPoint | null> {
  for (const terminus of await listTermini(database, ride.routeId)) {
    const isOnBothRoutes =
      (await findRideLine(database, ride.routeId, from, terminus)) &&
      (!nextRide.to ||
        (await findRideLine(
          database,
          nextRide.routeId,
          terminus,
          nextRide.to
        )));
    if (isOnBothRoutes) {
      return terminus;
    }
  }
  return null;
}

async function buildStepLine(
  database: SqlReader,
  step: ItineraryStep,
  from: TripPoint,
  to: TripPoint
): Promise<ItineraryLine> {
  const routeId = isRide(step) ? step.routeId : null;
  const rideLine =
    routeId === null ? null : await findRideLine(database, routeId, from, to);
  return { routeId, coordinates: rideLine ?? [toLonLat(from), toLonLat(to)] };
}

/**
 * Returns the lines in travel order. Rides follow their route's pattern; walks,
 * transfers and rides that match no pattern are straight.
 */
export async function buildItineraryLines(
  cityDatabase: SqlReader,
  { steps }: Itinerary
): Promise<ItineraryLine[]> {
  const lines: ItineraryLine[] = [];
  let lastKnownPoint: TripPoint | null = null;
  for (const [index, step] of steps.entries()) {
    const nextStep = steps[index + 1];
    const from: TripPoint | null = step.from ?? lastKnownPoint;
    const to: TripPoint | null =
      from && !step.to && isRide(step) && isRide(nextStep)
        ? await findRouteChange(cityDatabase, from, step, nextStep)
        : step.to;
    if (from && to) {
      lines.push(await buildStepLine(cityDatabase, step, from, to));
    }
    lastKnownPoint = to ?? from;
  }
  return lines;
}
