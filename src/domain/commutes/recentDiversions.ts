// The closures that moved a likely route so recently that the user may still
// take the old one. They count at any distance from the new line.

import unionBy from 'lodash-es/unionBy';
import { DAY_MS } from '../time/durations';
import type { CommuteRoute } from './commute';
import type { ScanCandidate, ScanItem } from './scanCommute';

/** After this long, the line around a closure is taken to be the usual route. */
const RECENT_CLOSURE_MS = 7 * DAY_MS;

/** Returns `items` with those closures first, marked `isAvoided`. */
export function addRecentDiversions(
  items: ScanItem[],
  route: CommuteRoute,
  candidates: ScanCandidate[],
  now: number
): ScanItem[] {
  const avoidedIds = route.isUserChosen ? [] : (route.avoidedClosureIds ?? []);
  const diversions = candidates
    .filter(
      ({ disruption, isNew }) =>
        avoidedIds.includes(disruption.id) &&
        (isNew || now - Date.parse(disruption.startAt) < RECENT_CLOSURE_MS)
    )
    .map(({ disruption, isNew }): ScanItem => ({
      approach: null,
      isOnRoute: false,
      ...items.find(item => item.disruption.id === disruption.id),
      disruption,
      isNew,
      isAvoided: true,
    }));
  return unionBy(diversions, items, item => item.disruption.id);
}
