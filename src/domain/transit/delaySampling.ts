// Chooses the stop schedules to request for the saved routes. The stops are
// fixed per route, so that requests disclose nothing about the user's position.

import sortBy from 'lodash-es/sortBy';
import union from 'lodash-es/union';

const MAX_REQUEST_COUNT = 20;

/** One request: a stop, and the saved routes that are sampled at it. */
export interface StopSample {
  stopId: string;
  routeIds: string[];
}

export interface SamplingPlan {
  samples: StopSample[];
  sampledRouteIds: string[];
  /** Routes without sample stops, and routes past the request limit. */
  unsampledRouteIds: string[];
}

/** A route is sampled at all of its stops or at none; earlier routes win. */
export function planSampling(
  routes: { routeId: string; stopIds: string[] }[]
): SamplingPlan {
  const sampledRoutes: typeof routes = [];
  let sampledStopIds: string[] = [];
  for (const route of routes) {
    const stopIds = union(sampledStopIds, route.stopIds);
    if (route.stopIds.length > 0 && stopIds.length <= MAX_REQUEST_COUNT) {
      sampledRoutes.push(route);
      sampledStopIds = stopIds;
    }
  }
  return {
    samples: sortBy(sampledStopIds).map(stopId => ({
      stopId,
      routeIds: sampledRoutes
        .filter(route => route.stopIds.includes(stopId))
        .map(route => route.routeId),
    })),
    sampledRouteIds: sampledRoutes.map(route => route.routeId),
    unsampledRouteIds: routes
      .filter(route => !sampledRoutes.includes(route))
      .map(route => route.routeId),
  };
}
