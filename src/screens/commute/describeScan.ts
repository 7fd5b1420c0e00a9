// The wording of a commute's status and of the way around a closure.

import uniq from 'lodash-es/uniq';
import { CORRIDOR_METRES } from '../../domain/commutes/corridor';
import type { ScanItem } from '../../domain/commutes/scanCommute';
import type { Disruption } from '../../domain/disruptions/disruption';
import { formatDistance } from '../../domain/geometry/distance';
import { formatCount, formatList } from '../../domain/text';

const MAX_NAMED_CLOSURE_COUNT = 2;
/** Differences below this are within the error of the street data. */
const SAME_DISTANCE_METRES = 20;

export const CLEAR_DETAIL = `Nothing within ${CORRIDOR_METRES} m`;

/** "1 on your route · 2 nearby" */
export function describeItems(items: ScanItem[]): string {
  if (items.some(item => item.isAvoided)) {
    return 'Your usual route is closed';
  }
  const onRouteCount = items.filter(item => item.isOnRoute).length;
  const nearCount = items.length - onRouteCount;
  if (onRouteCount === 0) {
    return 'Nearby, not on your route';
  }
  return nearCount === 0
    ? 'On your route'
    : `${onRouteCount} on your route · ${nearCount} nearby`;
}

/** "At 2.3 km" along the route, or "120 m away" from it. */
export function describePosition({
  approach,
  isOnRoute,
}: ScanItem): string | undefined {
  if (!approach) {
    return undefined;
  }
  if (isOnRoute) {
    return approach.alongMetres < SAME_DISTANCE_METRES
      ? 'At the start'
      : `At ${formatDistance(approach.alongMetres)}`;
  }
  return approach.distanceMetres === 0
    ? 'Beside route'
    : `${formatDistance(approach.distanceMetres)} away`;
}

/** "Langside St and Furby St", or "3 closures". */
export function describeClosures(closures: Disruption[]): string {
  const titles = uniq(closures.map(closure => closure.title));
  return titles.length > MAX_NAMED_CLOSURE_COUNT
    ? formatCount(closures.length, 'closure')
    : formatList(titles);
}

/** A detour can be shorter, because the likely route favours better roads. */
export function describeAddedDistance(addedMetres: number): string {
  if (Math.abs(addedMetres) < SAME_DISTANCE_METRES) {
    return 'About the same distance';
  }
  return addedMetres > 0
    ? `Adds ${formatDistance(addedMetres)}`
    : `${formatDistance(-addedMetres)} shorter`;
}
