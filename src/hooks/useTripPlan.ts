// Plans a trip. A plan is discarded with its inputs, so that a late response
// or an earlier "Leave now" result is never shown for other ones.

import { skipToken, useQuery } from '@tanstack/react-query';
import pick from 'lodash-es/pick';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import type { Coordinates } from '../domain/geometry/coordinates';
import { measureDistance } from '../domain/geometry/distance';
import { fillTripEnds, type Itinerary } from '../domain/transit/itinerary';
import { isProviderAvailable } from '../services/feeds/providers';
import {
  tripPlanFeed,
  type TripPlanParams,
} from '../services/feeds/transit/tripPlanFeed';
import { useIsOnline } from './useIsOnline';

export type TripPlanStatus =
  | 'unavailable'
  | 'offline'
  | 'incomplete'
  | 'same_point'
  | 'loading'
  | 'failed'
  | 'no_trip'
  | 'planned';

interface TripPlan {
  status: TripPlanStatus;
  /** Empty unless `status` is `planned`. */
  itineraries: Itinerary[];
  /** True when `itineraries` were kept because planning again failed. */
  hasReplanFailed: boolean;
  replan(): void;
}

const SAME_POINT_METRES = 20;
const NO_ITINERARIES: Itinerary[] = [];

/** `departAt` is epoch milliseconds, or null to leave now. */
export function useTripPlan(
  origin: Coordinates | null,
  destination: Coordinates | null,
  departAt: number | null
): TripPlan {
  const { apiKeys } = useDependencies();
  const { feedClient } = useSession();
  const isOnline = useIsOnline();
  const isAvailable = isProviderAvailable(tripPlanFeed.provider, apiKeys);
  const params: TripPlanParams | null = origin &&
    destination && {
      origin: pick(origin, 'lat', 'lon'),
      destination: pick(destination, 'lat', 'lon'),
      departAt,
    };
  const isSamePoint =
    params !== null &&
    measureDistance(params.origin, params.destination) < SAME_POINT_METRES;

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['tripPlan', params],
    queryFn:
      params && isAvailable && !isSamePoint
        ? async ({ signal }) => {
            const plan = await feedClient.fetchFeed(
              tripPlanFeed,
              params,
              signal
            );
            return plan.records.map(record => fillTripEnds(record, params));
          }
        : skipToken,
    networkMode: 'online',
    gcTime: 0,
    // "Leave now" is planned again on each return to the foreground.
    staleTime: departAt === null ? 0 : Infinity,
    refetchOnReconnect: true,
  });

  function getStatus(): TripPlanStatus {
    if (!isAvailable) {
      return 'unavailable';
    }
    // A rider who loses the connection on the way keeps the steps.
    if (data?.length && !isFetching) {
      return 'planned';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (!params) {
      return 'incomplete';
    }
    if (isSamePoint) {
      return 'same_point';
    }
    if (isFetching) {
      return 'loading';
    }
    if (isError) {
      return 'failed';
    }
    return data ? 'no_trip' : 'loading';
  }

  const status = getStatus();
  return {
    status,
    itineraries: status === 'planned' && data ? data : NO_ITINERARIES,
    hasReplanFailed: status === 'planned' && isError,
    replan: () => refetch(),
  };
}
