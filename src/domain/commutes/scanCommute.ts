// The Commute Scan: the disruptions that affect one route, in travel order.

import sortBy from 'lodash-es/sortBy';
import type { RankedDisruption } from '../disruptions/disruption';
import { isImminent, matchesMode } from '../disruptions/relevance';
import { getGeometryParts, type LonLat } from '../geometry/coordinates';
import { MAX_OFFSET_METRES } from '../routing/runsAlong';
import { affectsAnyRoute, putRoutesFirst } from '../transit/routeTitle';
import type { TravelMode } from '../travelMode';
import {
  type Approach,
  type BoxedGeometry,
  findApproach,
  selectInReach,
} from './corridor';
import { listClosedLines, runsAlongClosure } from './fullClosures';
import {
  getBoundingBox,
  indexLine,
  type LineIndex,
  sliceLineNear,
} from './lineIndex';

/** An incident's point is placed on the road, not on its centre line. */
const POINT_ON_ROUTE_METRES = 30;

type ListedDisruption = Pick<RankedDisruption, 'disruption' | 'isNew'>;

export type ScanCandidate = ListedDisruption & BoxedGeometry;

export interface ScannedRoute {
  mode: TravelMode;
  line: LonLat[];
  routeIds: string[];
}

export interface ScanItem extends ListedDisruption {
  /** Null for an item that counts although it is outside the corridor. */
  approach: Approach | null;
  isOnRoute: boolean;
  /** True for a recent closure that moved the likely route. */
  isAvoided?: boolean;
}

/** Selects and boxes the imminent disruptions once, for the scans of all commutes. */
export function listScanCandidates(
  items: ListedDisruption[],
  now: number
): ScanCandidate[] {
  return items
    .filter(({ disruption }) => isImminent(disruption, now))
    .map(({ disruption, isNew }) => {
      const parts = disruption.geometry
        ? getGeometryParts(disruption.geometry)
        : [];
      return { disruption, isNew, parts, box: getBoundingBox(parts.flat()) };
    });
}

function affectsUsedRoute(
  { disruption }: ScanCandidate,
  routeIds: string[]
): boolean {
  return (
    routeIds.length > 0 &&
    disruption.source === 'transit' &&
    (disruption.isCityWide === true || affectsAnyRoute(disruption, routeIds))
  );
}

/** A closed cross street, or another bus route's stop, is only near. */
function liesOnLine(
  { disruption, box }: ScanCandidate,
  { distanceMetres }: Approach,
  routeIndex: LineIndex
): boolean {
  if (disruption.source === 'transit') {
    return false;
  }
  if (listClosedLines(disruption).length === 0) {
    return distanceMetres <= POINT_ON_ROUTE_METRES;
  }
  return (
    distanceMetres === 0 &&
    runsAlongClosure(
      sliceLineNear(routeIndex, box, MAX_OFFSET_METRES),
      disruption
    )
  );
}

/** Items without a position on the route come last. */
export function scanCommute(
  { mode, line, routeIds }: ScannedRoute,
  candidates: ScanCandidate[]
): ScanItem[] {
  const routeIndex = indexLine(line);
  // A bus ride is also affected by items outside its corridor.
  const reachable =
    routeIds.length > 0 ? candidates : selectInReach(routeIndex, candidates);
  const items: ScanItem[] = [];
  for (const candidate of reachable) {
    const approach = findApproach(routeIndex, candidate);
    const isOnUsedRoute = affectsUsedRoute(candidate, routeIds);
    if (
      (approach || isOnUsedRoute) &&
      matchesMode(candidate.disruption, mode)
    ) {
      items.push({
        disruption: putRoutesFirst(candidate.disruption, routeIds),
        isNew: candidate.isNew,
        approach,
        isOnRoute:
          isOnUsedRoute ||
          (approach !== null && liesOnLine(candidate, approach, routeIndex)),
      });
    }
  }
  return sortBy(items, item => item.approach?.alongMetres ?? Infinity);
}

/** Puts items on the route first, then the more severe, then the nearer. */
export function sortByImportance(items: ScanItem[]): ScanItem[] {
  return sortBy(
    items,
    item => !item.isOnRoute && !item.isAvoided,
    item => -item.disruption.severity,
    item => item.approach?.distanceMetres
  );
}

/** Keeps the `count` items that matter most, still in travel order. */
export function selectKeyItems(items: ScanItem[], count: number): ScanItem[] {
  const keyItems = sortByImportance(items).slice(0, count);
  return items.filter(item => keyItems.includes(item));
}
