// The closures that a route has to go around.

import type { Disruption } from '../disruptions/disruption';
import { findOnlyClosedDirection } from '../disruptions/trafficEffect';
import { getGeometryParts, type LonLat } from '../geometry/coordinates';
import { decodePolyline } from '../geometry/polyline';
import { runsAlong } from '../routing/runsAlong';
import type { CommuteRoute } from './commute';

export function isImpassable(disruption: Disruption): boolean {
  return disruption.severity === 3 && !disruption.isTravelMaintained;
}

/**
 * A full closure with no end date, which no route may use. A street that still
 * carries some traffic stays on the route, because the user may still take it.
 */
export function isClosedIndefinitely(disruption: Disruption): boolean {
  return (
    disruption.source !== 'transit' &&
    disruption.endAt === null &&
    isImpassable(disruption) &&
    !findOnlyClosedDirection(disruption.description)
  );
}

/** Lists the lines of `closure`. A point closes no particular street. */
export function listClosedLines({ geometry }: Disruption): LonLat[][] {
  return geometry
    ? getGeometryParts(geometry).filter(part => part.length > 1)
    : [];
}

export function runsAlongClosure(line: LonLat[], closure: Disruption): boolean {
  return listClosedLines(closure).some(part => runsAlong(line, part));
}

/**
 * True when a stored street route runs over one of `indefiniteClosures`, or
 * the app routed it around a closure that has since left that list.
 */
export function isRouteOutdated(
  route: CommuteRoute,
  indefiniteClosures: Disruption[],
  hasClosureData: boolean
): boolean {
  const line = decodePolyline(route.polyline);
  if (indefiniteClosures.some(closure => runsAlongClosure(line, closure))) {
    return true;
  }
  const hasReopened = (route.avoidedClosureIds ?? []).some(
    id => !indefiniteClosures.some(closure => closure.id === id)
  );
  return hasReopened && hasClosureData && !route.isUserChosen;
}
