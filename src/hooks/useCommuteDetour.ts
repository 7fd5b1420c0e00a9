// The way around the full closures that lie on a commute's route.

import { skipToken } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import { isImpassable, listClosedLines } from '../domain/commutes/fullClosures';
import type { ScanCandidate, ScanItem } from '../domain/commutes/scanCommute';
import type { Disruption } from '../domain/disruptions/disruption';
import type { LonLat } from '../domain/geometry/coordinates';
import type { TripEnds } from '../domain/transit/itinerary';
import type { TravelMode } from '../domain/travelMode';
import { findDetourLine } from '../services/commutes/commuteRoutes';
import { useFocusedQuery } from './useFocusedQuery';

export interface Detour {
  /** The closures on the route, in travel order. */
  closures: Disruption[];
  isPending: boolean;
  /** Null while pending, or when there is no way around. */
  line: LonLat[] | null;
}

/** Returns null for transit, and when nothing blocks the route. */
export function useCommuteDetour(
  mode: TravelMode,
  ends: TripEnds,
  items: ScanItem[],
  candidates: ScanCandidate[]
): Detour | null {
  const { cityDatabase } = useDependencies();
  const closures = items
    .filter(item => item.isOnRoute)
    .map(item => item.disruption)
    .filter(
      closure => isImpassable(closure) && listClosedLines(closure).length > 0
    );
  const isBlocked = mode !== 'transit' && closures.length > 0;
  // The way around one closure must not lead into another.
  const allClosures = (isBlocked ? candidates : [])
    .map(item => item.disruption)
    .filter(isImpassable);

  const { data, isPending } = useFocusedQuery({
    queryKey: ['detour', ends, mode, allClosures.map(listClosedLines)],
    queryFn: isBlocked
      ? () => findDetourLine(cityDatabase, { ...ends, mode }, allClosures)
      : skipToken,
  });
  return isBlocked ? { closures, isPending, line: data ?? null } : null;
}
