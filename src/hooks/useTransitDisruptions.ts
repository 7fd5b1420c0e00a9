// Transit's part of the briefing.

import { useMemo } from 'react';
import { useNow } from '../context/NowContext';
import type { Disruption } from '../domain/disruptions/disruption';
import { putRoutesFirst } from '../domain/transit/routeTitle';
import { listTransitNotices } from '../domain/transit/transitBriefing';
import { advisoriesFeed } from '../services/feeds/transit/advisoriesFeed';
import { useEmergencyPlan } from './useEmergencyPlan';
import { type FeedState, useFeed } from './useFeed';
import { useRouteDelays } from './useRouteDelays';
import { usePreferences } from './useUserData';

export interface TransitDisruptions {
  disruptions: Disruption[];
  /** The feeds behind `disruptions`; they score for a transit rider. */
  feeds: FeedState[];
  /** Stated on a transit rider's badge, without points. */
  notices: string[];
}

export function useTransitDisruptions(): TransitDisruptions {
  const now = useNow();
  const { savedRouteIds } = usePreferences();
  const advisories = useFeed(advisoriesFeed);
  const { delays, feed: delayFeed, unsampledRouteIds } = useRouteDelays();
  const { emergencyPlan } = useEmergencyPlan();

  const disruptions = useMemo(
    () => [
      ...advisories.records.map(advisory =>
        putRoutesFirst(advisory, savedRouteIds)
      ),
      ...delays,
    ],
    [advisories.records, delays, savedRouteIds]
  );
  const notices = useMemo(
    () =>
      listTransitNotices(
        { disruptions, emergencyPlan, savedRouteIds, unsampledRouteIds },
        now
      ),
    [disruptions, emergencyPlan, now, savedRouteIds, unsampledRouteIds]
  );
  return useMemo(
    () => ({
      disruptions,
      feeds: delayFeed ? [advisories, delayFeed] : [advisories],
      notices,
    }),
    [advisories, delayFeed, disruptions, notices]
  );
}
