// A commute's line: the stored one while it is valid, otherwise a new one,
// which is then stored. Street routing runs only while the screen is focused.

import { skipToken, useQuery } from '@tanstack/react-query';
import isEqual from 'lodash-es/isEqual';
import { useEffect, useMemo } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import type { Commute, CommuteRoute } from '../domain/commutes/commute';
import {
  isClosedIndefinitely,
  isRouteOutdated,
  listClosedLines,
} from '../domain/commutes/fullClosures';
import type { ScanCandidate } from '../domain/commutes/scanCommute';
import type { TripEnds } from '../domain/transit/itinerary';
import {
  buildTransitRoute,
  findLikelyRoute,
} from '../services/commutes/commuteRoutes';
import { closuresFeed } from '../services/feeds/city/closuresFeed';
import { tripPlanFeed } from '../services/feeds/transit/tripPlanFeed';
import { replaceCommuteRoute } from '../services/storage/commuteRepository';
import { type FeedState, useFeed } from './useFeed';
import { useFocusedQuery } from './useFocusedQuery';
import { useWriteUserData } from './useUserData';

export type MissingRouteReason =
  | 'pending'
  | 'noStreetRoute'
  | 'cityDataFailed'
  | 'noTrip'
  | 'offline'
  | 'unavailable'
  | 'failed';

export interface CommuteRouteState {
  route: CommuteRoute | null;
  /** Why `route` is null. */
  reason: MissingRouteReason;
}

function explainMissingItinerary({
  status,
  isFetching,
}: FeedState): MissingRouteReason {
  if (isFetching || status === 'loading' || status === 'disabled') {
    return 'pending';
  }
  return status === 'ready' ? 'noTrip' : status;
}

function useStreetRoute(
  { mode, route }: Commute,
  ends: TripEnds,
  candidates: ScanCandidate[]
): CommuteRouteState {
  const { cityDatabase } = useDependencies();
  const hasClosureData = useFeed(closuresFeed).fetchedAt !== null;
  const closures = useMemo(
    () => candidates.map(item => item.disruption).filter(isClosedIndefinitely),
    [candidates]
  );
  const isStoredRouteValid = useMemo(
    () => route !== null && !isRouteOutdated(route, closures, hasClosureData),
    [closures, hasClosureData, route]
  );
  const { data, isError } = useFocusedQuery({
    queryKey: [
      'likelyRoute',
      ends,
      mode,
      closures.map(closure => [closure.id, listClosedLines(closure)]),
    ],
    queryFn:
      mode === 'transit' || isStoredRouteValid
        ? skipToken
        : () => findLikelyRoute(cityDatabase, { ...ends, mode }, closures),
  });

  const reason = data === null ? 'noStreetRoute' : 'pending';
  return {
    route: isStoredRouteValid ? route : (data ?? null),
    reason: isError ? 'cityDataFailed' : reason,
  };
}

function useTransitRoute(
  { mode, route }: Commute,
  ends: TripEnds
): CommuteRouteState {
  const { cityDatabase } = useDependencies();
  const plan = useFeed(
    tripPlanFeed,
    mode === 'transit' && !route ? { ...ends, departAt: null } : null
  );
  // An earlier plan for the same points may be cached while this one loads.
  const itinerary = plan.isFetching ? undefined : plan.records[0];
  const { data, isError } = useQuery({
    queryKey: ['transitRoute', ends, itinerary],
    queryFn: itinerary
      ? () => buildTransitRoute(cityDatabase, ends, itinerary)
      : skipToken,
  });

  const reason = itinerary ? 'pending' : explainMissingItinerary(plan);
  return {
    route: route ?? data ?? null,
    reason: isError ? 'cityDataFailed' : reason,
  };
}

export function useCommuteRoute(
  commute: Commute,
  ends: TripEnds,
  candidates: ScanCandidate[]
): CommuteRouteState {
  const writeUserData = useWriteUserData();
  const street = useStreetRoute(commute, ends, candidates);
  const transit = useTransitRoute(commute, ends);
  const state = commute.mode === 'transit' ? transit : street;

  const { route } = state;
  useEffect(() => {
    if (route && !isEqual(route, commute.route)) {
      writeUserData(database =>
        replaceCommuteRoute(database, commute, ends, route)
      );
    }
  }, [commute, ends, route, writeUserData]);

  return state;
}
