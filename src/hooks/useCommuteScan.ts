// Joins a commute's line, the disruptions along it and the way around them.

import sortBy from 'lodash-es/sortBy';
import { useMemo } from 'react';
import { useDisruptions } from '../context/DisruptionsContext';
import { useNow } from '../context/NowContext';
import type { Commute, CommuteRoute } from '../domain/commutes/commute';
import { addRecentDiversions } from '../domain/commutes/recentDiversions';
import {
  listScanCandidates,
  type ScanCandidate,
  scanCommute,
  type ScanItem,
} from '../domain/commutes/scanCommute';
import {
  findClosureCaveat,
  findTransitCaveat,
  type ScanEvidence,
} from '../domain/commutes/scanStatus';
import type { Disruption } from '../domain/disruptions/disruption';
import { assessEvidence } from '../domain/evidence';
import type { LonLat } from '../domain/geometry/coordinates';
import { decodePolyline, encodePolyline } from '../domain/geometry/polyline';
import type { Place } from '../domain/places/place';
import type { TripEnds } from '../domain/transit/itinerary';
import type { TravelMode } from '../domain/travelMode';
import { replaceCommuteRoute } from '../services/storage/commuteRepository';
import { type Detour, useCommuteDetour } from './useCommuteDetour';
import { type CommuteRouteState, useCommuteRoute } from './useCommuteRoute';
import { useEmergencyPlan } from './useEmergencyPlan';
import { useUserData, useWriteUserData } from './useUserData';

export interface LocatedCommute {
  commute: Commute;
  origin: Place;
  destination: Place;
}

export interface CommuteScan extends CommuteRouteState {
  /** Empty without a route. */
  line: LonLat[];
  items: ScanItem[];
  evidence: ScanEvidence;
  /** The closures that the line goes around and that are still listed. */
  avoidedClosures: Disruption[];
  detour: Detour | null;
  keepDetour(): void;
  /** Discards the stored line, so that a new one is computed. */
  resetRoute(): void;
}

export function useLocatedCommutes(): LocatedCommute[] {
  const { commutes, places } = useUserData();
  return commutes.flatMap(commute => {
    const origin = places.find(({ id }) => id === commute.originPlaceId);
    const destination = places.find(({ id }) => id === commute.destPlaceId);
    return origin && destination ? { commute, origin, destination } : [];
  });
}

/** Called once for all commutes, so that each disruption is boxed once. */
export function useScanCandidates(): ScanCandidate[] {
  const { ranked } = useDisruptions();
  const now = useNow();
  // By id, so that moving the reference position does not change a query key.
  return useMemo(
    () =>
      listScanCandidates(
        sortBy(ranked, item => item.disruption.id),
        now
      ),
    [now, ranked]
  );
}

function useScanEvidence(
  mode: TravelMode,
  route: CommuteRoute | null,
  candidates: ScanCandidate[]
): ScanEvidence {
  const { emergencyPlan } = useEmergencyPlan();
  const ridesBus = route !== null && route.routeIds.length > 0;
  const disruptions = candidates.map(item => item.disruption);
  const transitCaveat = ridesBus
    ? findTransitCaveat(disruptions, emergencyPlan !== null)
    : null;
  return {
    ...assessEvidence(useDisruptions().feedsByMode[mode], useNow()),
    caveat: transitCaveat ?? findClosureCaveat(disruptions),
  };
}

export function useCommuteScan(
  commute: Commute,
  { origin, destination }: TripEnds,
  candidates: ScanCandidate[]
): CommuteScan {
  const { mode } = commute;
  const now = useNow();
  // Renaming a place must not change a query key either.
  const ends = useMemo(
    () => ({
      origin: { lat: origin.lat, lon: origin.lon },
      destination: { lat: destination.lat, lon: destination.lon },
    }),
    [destination.lat, destination.lon, origin.lat, origin.lon]
  );
  const writeUserData = useWriteUserData();
  const { route, reason } = useCommuteRoute(commute, ends, candidates);
  const line = useMemo(() => decodePolyline(route?.polyline ?? ''), [route]);
  const items = useMemo(() => {
    if (!route) {
      return [];
    }
    const { routeIds } = route;
    const nearbyItems = scanCommute({ mode, line, routeIds }, candidates);
    return addRecentDiversions(nearbyItems, route, candidates, now);
  }, [candidates, line, mode, now, route]);
  const detour = useCommuteDetour(mode, ends, items, candidates);
  const evidence = useScanEvidence(mode, route, candidates);
  const avoidedClosures = useDisruptions()
    .ranked.map(item => item.disruption)
    .filter(({ id }) => route?.avoidedClosureIds?.includes(id));

  function storeRoute(newRoute: CommuteRoute | null): void {
    writeUserData(database =>
      replaceCommuteRoute(database, commute, ends, newRoute)
    );
  }

  function keepDetour(): void {
    if (detour?.line) {
      storeRoute({
        polyline: encodePolyline(detour.line),
        routeIds: [],
        isUserChosen: true,
        avoidedClosureIds: [
          ...(route?.avoidedClosureIds ?? []),
          ...detour.closures.map(closure => closure.id),
        ],
      });
    }
  }

  const resetRoute = (): void => storeRoute(null);
  return {
    route,
    reason,
    line,
    items,
    evidence,
    avoidedClosures,
    detour,
    keepDetour,
    resetRoute,
  };
}
