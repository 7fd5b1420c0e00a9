// A commute's status. It reads Clear only with evidence.

import type { Evidence } from '../evidence';
import { isImpassable } from './fullClosures';
import type { ScanItem } from './scanCommute';

/** The last three mean that items were found; the worst one decides. */
export type ScanStatus =
  'clear' | 'checking' | 'unconfirmed' | 'nearby' | 'affected' | 'blocked';

export function getScanStatus(
  items: ScanItem[],
  { missingLabels, isChecking }: Evidence
): ScanStatus {
  const onRoute = items.filter(item => item.isOnRoute);
  if (onRoute.some(item => isImpassable(item.disruption))) {
    return 'blocked';
  }
  if (items.length > 0) {
    return onRoute.length > 0 ? 'affected' : 'nearby';
  }
  if (missingLabels.length === 0) {
    return 'clear';
  }
  return isChecking ? 'checking' : 'unconfirmed';
}
