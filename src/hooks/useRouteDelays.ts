// Delays on the saved routes, and which of those routes were checked.

import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useNow } from '../context/NowContext';
import { useSession } from '../context/SessionContext';
import type { Disruption } from '../domain/disruptions/disruption';
import { isListed } from '../domain/disruptions/relevance';
import {
  planSampling,
  type SamplingPlan,
} from '../domain/transit/delaySampling';
import { affectsAnyRoute } from '../domain/transit/routeTitle';
import { findSampleStops } from '../services/cityDatabase/transitNetwork';
import { stopScheduleFeed } from '../services/feeds/transit/stopScheduleFeed';
import type { SqlReader } from '../services/storage/sqlDatabase';
import { type FeedState, useFeed } from './useFeed';
import { usePreferences } from './useUserData';

export interface RouteDelays extends Omit<SamplingPlan, 'samples'> {
  delays: Disruption[];
  /** Null when no saved route can be sampled, or none is saved. */
  feed: FeedState | null;
}

const PAUSE_QUERY_KEY = ['isDelaySamplingPaused'];
const EMPTY_PLAN = planSampling([]);

async function loadSamplingPlan(
  cityDatabase: SqlReader,
  routeIds: string[]
): Promise<SamplingPlan> {
  const routes = await Promise.all(
    routeIds.map(async routeId => {
      const stops = await findSampleStops(cityDatabase, routeId);
      return { routeId, stopIds: stops.map(stop => stop.id) };
    })
  );
  return planSampling(routes);
}

/** `plan` is undefined while the saved routes' stops are being looked up. */
export function useSamplingPlan(): { plan?: SamplingPlan; isError: boolean } {
  const { cityDatabase } = useDependencies();
  const { savedRouteIds } = usePreferences();
  const { data, isError } = useQuery({
    queryKey: ['samplingPlan', savedRouteIds],
    queryFn: () => loadSamplingPlan(cityDatabase, savedRouteIds),
  });
  return { plan: savedRouteIds.length === 0 ? EMPTY_PLAN : data, isError };
}

/**
 * Returns a function that suspends sampling until the caller unmounts. Every
 * change of the saved routes requests all stops again, so a few in a row would
 * reach the limit.
 */
export function usePauseDelaySampling(): () => void {
  const { queryClient } = useSession();
  useEffect(
    () => () => {
      queryClient.setQueryData(PAUSE_QUERY_KEY, false);
    },
    [queryClient]
  );
  return () => queryClient.setQueryData(PAUSE_QUERY_KEY, true);
}

export function useRouteDelays(): RouteDelays {
  const now = useNow();
  const { savedRouteIds } = usePreferences();
  const { data: isPaused } = useQuery({
    queryKey: PAUSE_QUERY_KEY,
    queryFn: () => false,
    initialData: false,
  });
  const { plan, isError } = useSamplingPlan();
  const schedule = useFeed(
    stopScheduleFeed,
    plan?.samples.length && !isPaused ? plan.samples : null
  );

  const delays = useMemo(
    () =>
      schedule.records.filter(delay => affectsAnyRoute(delay, savedRouteIds)),
    [savedRouteIds, schedule.records]
  );
  // A delay that has expired unchecked is not evidence that it has cleared.
  const hasExpiredDelay = delays.some(delay => !isListed(delay, now));

  return useMemo(() => {
    const feed: FeedState =
      schedule.status === 'disabled'
        ? {
            ...schedule,
            status: isError ? 'failed' : 'loading',
            isFetching: !isError,
          }
        : {
            ...schedule,
            isIncomplete: schedule.isIncomplete || hasExpiredDelay,
          };
    const { sampledRouteIds, unsampledRouteIds } = plan ?? EMPTY_PLAN;
    return {
      delays,
      feed: plan?.samples.length === 0 ? null : feed,
      sampledRouteIds,
      unsampledRouteIds,
    };
  }, [delays, hasExpiredDelay, isError, plan, schedule]);
}
