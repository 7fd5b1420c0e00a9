// The advisories that affect an itinerary while it is travelled.

import type { Disruption } from '../disruptions/disruption';
import { overlapsWindow } from '../disruptions/relevance';
import { type Itinerary, listRouteIds } from './itinerary';
import { affectsAnyRoute, putRoutesFirst } from './routeTitle';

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
