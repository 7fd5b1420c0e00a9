// Builders of transit records, so that a test states only its relevant input.

import type { Disruption } from '../../src/domain/disruptions/disruption';
import type { Itinerary, TripPoint } from '../../src/domain/transit/itinerary';
import { buildRouteTitle } from '../../src/domain/transit/routeTitle';
import { tripPlanFeed } from '../../src/services/feeds/transit/tripPlanFeed';
import { buildTripPlanBody, type Leg } from '../fixtures/tripPlanBody';
import { buildDisruption } from './builders';

export function buildStop(stopId: string, stopName: string): TripPoint {
  return { stopId, stopName, lat: 49.89, lon: -97.14 };
}

export function buildRide(routeId: string, minutes = 10): Leg {
  return { type: 'ride', routeId, headsign: 'Downtown', minutes };
}

/** `startAt` is an ISO instant. */
export function buildItinerary(
  legs: Leg[],
  startAt = '2027-01-11T07:14:00-05:00'
): Itinerary {
  const body = buildTripPlanBody([{ startAt: Date.parse(startAt), legs }]);
  return tripPlanFeed.parseBody(body, 0).records[0] as Itinerary;
}

export function buildReroute(
  routeIds: string[],
  overrides: Partial<Disruption> = {}
): Disruption {
  return buildDisruption({
    source: 'transit',
    type: 'transit_reroute',
    title: buildRouteTitle(routeIds, 'detour'),
    routeIds,
    ...overrides,
  });
}
