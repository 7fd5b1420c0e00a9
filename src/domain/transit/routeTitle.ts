// Titles of transit disruptions, which always start with the route.

import partition from 'lodash-es/partition';
import type { Disruption } from '../disruptions/disruption';
import { formatList } from '../text';

const MAX_LISTED_ROUTE_COUNT = 3;
const SEPARATOR = ' — ';

function formatRoutes(routeIds: string[]): string {
  if (routeIds.length === 0) {
    return 'Route not stated';
  }
  return routeIds.length <= MAX_LISTED_ROUTE_COUNT
    ? `Route ${routeIds.join(', ')}`
    : `Route ${routeIds[0]} and ${routeIds.length - 1} more`;
}

/** "Route 18 — detour" */
export function buildRouteTitle(
  routeIds: string[] | 'all',
  cause: string
): string {
  const routes = routeIds === 'all' ? 'All routes' : formatRoutes(routeIds);
  return `${routes}${SEPARATOR}${cause}`;
}

/** "route F8" or "routes F8 and BLUE" */
export function formatRouteList(routeIds: string[]): string {
  return `${routeIds.length === 1 ? 'route' : 'routes'} ${formatList(routeIds)}`;
}

export function affectsAnyRoute(
  disruption: Disruption,
  routeIds: string[]
): boolean {
  return disruption.routeIds.some(routeId => routeIds.includes(routeId));
}

/** Moves `firstRouteIds` to the front of the disruption's routes and title. */
export function putRoutesFirst(
  disruption: Disruption,
  firstRouteIds: string[]
): Disruption {
  if (!affectsAnyRoute(disruption, firstRouteIds)) {
    return disruption;
  }
  const { title } = disruption;
  const cause = title.slice(title.indexOf(SEPARATOR) + SEPARATOR.length);
  const routeIds = partition(disruption.routeIds, routeId =>
    firstRouteIds.includes(routeId)
  ).flat();
  return { ...disruption, routeIds, title: buildRouteTitle(routeIds, cause) };
}
