// The advisories and delays that affect an itinerary while it is travelled.

import difference from 'lodash-es/difference';
import uniq from 'lodash-es/uniq';
import type { Disruption } from '../disruptions/disruption';
import { isInEffect, overlapsWindow } from '../disruptions/relevance';
import { HOUR_MS } from '../time/durations';
import { type Itinerary, listRouteIds } from './itinerary';
import { affectsAnyRoute, putRoutesFirst } from './routeTitle';

/** A current delay says nothing about a departure further ahead than this. */
const DELAY_HORIZON_MS = HOUR_MS;

/** Each title starts with a route that `itinerary` uses, unless system-wide. */
export function findItineraryWarnings(
  itinerary: Itinerary,
  advisories: Disruption[]
): Disruption[] {
  const routeIds = listRouteIds(itinerary);
  const start = Date.parse(itinerary.startAt);
  const durationMs = Date.parse(itinerary.endAt) - start;
  return advisories
    .filter(
      advisory =>
        overlapsWindow(advisory, start, durationMs) &&
        (advisory.isCityWide
          ? routeIds.length > 0
          : affectsAnyRoute(advisory, routeIds))
    )
    .map(advisory => putRoutesFirst(advisory, routeIds));
}

/** Counts the advisories that could affect any trip: their routes are unknown. */
export function countUnmatchableAdvisories(advisories: Disruption[]): number {
  return advisories.filter(
    advisory => !advisory.isCityWide && advisory.routeIds.length === 0
  ).length;
}

function listDelayRouteIds(itinerary: Itinerary, now: number): string[] {
  return Date.parse(itinerary.startAt) <= now + DELAY_HORIZON_MS
    ? listRouteIds(itinerary)
    : [];
}

/** Returns the `delays` in effect at `now` on the routes of `itinerary`. */
export function findItineraryDelays(
  itinerary: Itinerary,
  delays: Disruption[],
  now: number
): Disruption[] {
  const routeIds = listDelayRouteIds(itinerary, now);
  return delays.filter(
    delay => isInEffect(delay, now) && affectsAnyRoute(delay, routeIds)
  );
}

/** Lists the routes of `itineraries` that could be late without a warning. */
export function listUncheckedRouteIds(
  itineraries: Itinerary[],
  checkedRouteIds: string[],
  now: number
): string[] {
  const routeIds = itineraries.flatMap(itinerary =>
    listDelayRouteIds(itinerary, now)
  );
  return difference(uniq(routeIds), checkedRouteIds);
}
