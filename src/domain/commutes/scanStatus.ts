// A commute's status. It reads Clear only with evidence.

import type { Disruption } from '../disruptions/disruption';
import type { Evidence } from '../evidence';
import { formatCount } from '../text';
import { countUnmatchableAdvisories } from '../transit/itineraryWarnings';
import { EMERGENCY_PLAN_TITLE } from '../transit/transitBriefing';
import { isImpassable } from './fullClosures';
import type { ScanItem } from './scanCommute';

/** The last three mean that items were found; the worst one decides. */
export type ScanStatus =
  'clear' | 'checking' | 'unconfirmed' | 'nearby' | 'affected' | 'blocked';

export interface ScanEvidence extends Evidence {
  /** A reason, other than a missing feed, why the scan may miss something. */
  caveat: string | null;
}

/** Says what could affect any bus ride without appearing in its scan. */
export function findTransitCaveat(
  disruptions: Disruption[],
  hasEmergencyPlan: boolean
): string | null {
  if (hasEmergencyPlan) {
    return EMERGENCY_PLAN_TITLE;
  }
  const advisoryCount = countUnmatchableAdvisories(
    disruptions.filter(item => item.source === 'transit' && !item.geometry)
  );
  return advisoryCount > 0
    ? `${formatCount(advisoryCount, 'advisory', 'advisories')} with no stated route`
    : null;
}

/** A full closure without a location could lie on any route. */
export function findClosureCaveat(disruptions: Disruption[]): string | null {
  const closureCount = disruptions.filter(
    item => item.type === 'street_closure' && !item.geometry
  ).length;
  return closureCount > 0
    ? `${formatCount(closureCount, 'street closure')} with no location`
    : null;
}

export function isScanComplete(evidence: ScanEvidence): boolean {
  return evidence.missingLabels.length === 0 && evidence.caveat === null;
}

export function getScanStatus(
  items: ScanItem[],
  evidence: ScanEvidence
): ScanStatus {
  const onRoute = items.filter(item => item.isOnRoute);
  if (
    items.some(item => item.isAvoided) ||
    onRoute.some(item => isImpassable(item.disruption))
  ) {
    return 'blocked';
  }
  if (items.length > 0) {
    return onRoute.length > 0 ? 'affected' : 'nearby';
  }
  if (isScanComplete(evidence)) {
    return 'clear';
  }
  return evidence.isChecking ? 'checking' : 'unconfirmed';
}
