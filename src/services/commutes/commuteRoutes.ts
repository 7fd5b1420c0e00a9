// Computes the lines that are stored with commutes.

import type { CommuteRoute } from '../../domain/commutes/commute';
import {
  listClosedLines,
  runsAlongClosure,
} from '../../domain/commutes/fullClosures';
import type { Disruption } from '../../domain/disruptions/disruption';
import { type LonLat, toLonLat } from '../../domain/geometry/coordinates';
import { encodePolyline } from '../../domain/geometry/polyline';
import type { RouteRequest } from '../../domain/routing/searchStreets';
import {
  type Itinerary,
  listRouteIds,
  type TripEnds,
} from '../../domain/transit/itinerary';
import { findRoute } from '../cityDatabase/findRoute';
import { buildItineraryLines } from '../cityDatabase/itineraryLines';
import type { SqlReader } from '../storage/sqlDatabase';

export type StreetTrip = Omit<RouteRequest, 'blockedLines'>;

async function findLine(
  cityDatabase: SqlReader,
  trip: StreetTrip,
  closures: Disruption[]
): Promise<LonLat[] | null> {
  const blockedLines = closures.flatMap(listClosedLines);
  const route = await findRoute(cityDatabase, { ...trip, blockedLines });
  return route?.line ?? null;
}

/** Returns null when no street route avoids `indefiniteClosures`. */
export async function findLikelyRoute(
  cityDatabase: SqlReader,
  trip: StreetTrip,
  indefiniteClosures: Disruption[]
): Promise<CommuteRoute | null> {
  // The unrestricted line shows which closures the card has to name.
  const directLine = await findLine(cityDatabase, trip, []);
  const avoidedClosureIds = indefiniteClosures
    .filter(closure => directLine && runsAlongClosure(directLine, closure))
    .map(closure => closure.id);
  const line =
    avoidedClosureIds.length > 0
      ? await findLine(cityDatabase, trip, indefiniteClosures)
      : directLine;
  return (
    line && {
      polyline: encodePolyline(line),
      routeIds: [],
      isUserChosen: false,
      avoidedClosureIds,
    }
  );
}

/**
 * Returns a line that uses none of `closures`, or null. There is none when the
 * trip starts or ends inside a closure and has to follow it to an open street.
 */
export async function findDetourLine(
  cityDatabase: SqlReader,
  trip: StreetTrip,
  closures: Disruption[]
): Promise<LonLat[] | null> {
  const line = await findLine(cityDatabase, trip, closures);
  return line && !closures.some(closure => runsAlongClosure(line, closure))
    ? line
    : null;
}

export async function buildTransitRoute(
  cityDatabase: SqlReader,
  { origin, destination }: TripEnds,
  itinerary: Itinerary
): Promise<CommuteRoute> {
  const lines = await buildItineraryLines(cityDatabase, itinerary);
  return {
    polyline: encodePolyline([
      toLonLat(origin),
      ...lines.flatMap(line => line.coordinates),
      toLonLat(destination),
    ]),
    routeIds: listRouteIds(itinerary),
    isUserChosen: false,
  };
}
