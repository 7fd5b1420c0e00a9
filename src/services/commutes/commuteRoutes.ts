// Computes the lines that are stored with commutes.

import type { CommuteRoute } from '../../domain/commutes/commute';
import {
  listClosedLines,
  runsAlongClosure,
} from '../../domain/commutes/fullClosures';
import type { Disruption } from '../../domain/disruptions/disruption';
import { type LonLat, toLonLat } from '../../domain/geometry/coordinates';
import { cityRuler } from '../../domain/geometry/distance';
import { encodePolyline } from '../../domain/geometry/polyline';
import type { RouteRequest } from '../../domain/routing/searchStreets';
import {
  fillTripEnds,
  type Itinerary,
  listRouteIds,
  type TripEnds,
} from '../../domain/transit/itinerary';
import { findRoute } from '../cityDatabase/findRoute';
import { buildItineraryLines } from '../cityDatabase/itineraryLines';
import type { SqlReader } from '../storage/sqlDatabase';

/** About one block: the walk from the next street to an address on a closed one. */
const MAX_ADDED_OFF_STREET_METRES = 150;

type StreetTrip = Omit<RouteRequest, 'blockedLines'>;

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

/** Measures the straight links that join the trip's ends to the streets. */
function measureOffStreet(line: LonLat[]): number {
  return (
    cityRuler.lineDistance(line.slice(0, 2)) +
    cityRuler.lineDistance(line.slice(-2))
  );
}

/**
 * Returns a line that uses none of `closures`, or null. There is none when the
 * trip starts or ends so deep in a closure that no open street is close by.
 */
export async function findDetourLine(
  cityDatabase: SqlReader,
  trip: StreetTrip,
  closures: Disruption[]
): Promise<LonLat[] | null> {
  const line = await findLine(cityDatabase, trip, closures);
  if (!line || closures.some(closure => runsAlongClosure(line, closure))) {
    return null;
  }
  // Most lines pass without a second search for the direct line.
  const excessMetres = measureOffStreet(line) - MAX_ADDED_OFF_STREET_METRES;
  if (excessMetres <= 0) {
    return line;
  }
  const directLine = await findLine(cityDatabase, trip, []);
  return directLine && excessMetres <= measureOffStreet(directLine)
    ? line
    : null;
}

export async function buildTransitRoute(
  cityDatabase: SqlReader,
  ends: TripEnds,
  itinerary: Itinerary
): Promise<CommuteRoute> {
  const lines = await buildItineraryLines(
    cityDatabase,
    fillTripEnds(itinerary, ends)
  );
  return {
    polyline: encodePolyline([
      toLonLat(ends.origin),
      ...lines.flatMap(line => line.coordinates),
      toLonLat(ends.destination),
    ]),
    routeIds: listRouteIds(itinerary),
    isUserChosen: false,
  };
}
