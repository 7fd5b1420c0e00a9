// Which transit disruptions concern a rider, and how they are summed up.

import type { Disruption } from '../disruptions/disruption';
import { isImminent } from '../disruptions/relevance';
import { formatCount, joinDetails } from '../text';
import { affectsAnyRoute, formatRouteList } from './routeTitle';

export interface ServiceStatus {
  id: string;
  /** The provider's value: `regular`, or a plan such as `esp-2`. */
  value: string;
  /** True for every value but `regular`, including unknown ones. */
  isEmergency: boolean;
  /** Not empty during regular service either. */
  message: string;
}

export interface TransitFacts {
  savedRouteIds: string[];
  unsampledRouteIds: string[];
  emergencyPlan: ServiceStatus | null;
  disruptions: Disruption[];
}

export const EMERGENCY_PLAN_TITLE = 'Emergency service plan in effect';

/** An advisory that names no route can affect any of them. */
export function concernsRider(
  disruption: Disruption,
  savedRouteIds: string[]
): boolean {
  return (
    disruption.routeIds.length === 0 ||
    affectsAnyRoute(disruption, savedRouteIds)
  );
}

/** "Delays not checked on route 18" */
export function describeUnsampledRoutes(routeIds: string[]): string {
  const routes =
    routeIds.length > 3
      ? `${routeIds.length} of your routes`
      : formatRouteList(routeIds);
  return `Delays not checked on ${routes}`;
}

/** What the City Signal states without points, because it has no distance. */
export function listTransitNotices(facts: TransitFacts, now: number): string[] {
  const { disruptions, emergencyPlan, savedRouteIds, unsampledRouteIds } =
    facts;
  const unlocated = disruptions.filter(
    disruption =>
      disruption.geometry === null &&
      affectsAnyRoute(disruption, savedRouteIds) &&
      isImminent(disruption, now)
  );
  return [
    ...(emergencyPlan ? ['Transit is on an emergency service plan'] : []),
    ...new Set(unlocated.map(({ title }) => `${title}, location not given`)),
    ...(unsampledRouteIds.length > 0
      ? [describeUnsampledRoutes(unsampledRouteIds)]
      : []),
  ];
}

/** One line for `facts.disruptions`. The caller checks that they are current. */
export function summarizeTransit(facts: TransitFacts): string {
  const { disruptions, emergencyPlan, savedRouteIds, unsampledRouteIds } =
    facts;
  if (emergencyPlan) {
    return EMERGENCY_PLAN_TITLE;
  }
  const [first, ...others] = disruptions;
  if (first) {
    return joinDetails(
      first.title,
      others.length > 0 && formatCount(others.length, 'more update')
    );
  }
  if (savedRouteIds.length === 0) {
    return 'Choose routes or plan a trip';
  }
  return unsampledRouteIds.length > 0
    ? describeUnsampledRoutes(unsampledRouteIds)
    : 'No delays reported';
}
