// Road disruptions without geometry, which could be anywhere, including nearby.

import { formatCount } from '../text';
import type { TravelMode } from '../travelMode';
import { CATEGORY_BY_TYPE } from './categories';
import type { RankedDisruption } from './disruption';
import { isImminent, matchesMode } from './relevance';

/** Returns null when every imminent road disruption for `mode` is located. */
export function describeUnlocated(
  ranked: RankedDisruption[],
  mode: TravelMode,
  now: number
): string | null {
  const count = ranked.filter(
    ({ disruption, distanceMetres }) =>
      distanceMetres === null &&
      CATEGORY_BY_TYPE[disruption.type] === 'roads' &&
      matchesMode(disruption, mode) &&
      isImminent(disruption, now)
  ).length;
  return count > 0
    ? `${formatCount(count, 'road disruption')} with no location given`
    : null;
}
