// Transit's part of the briefing.

import { useMemo } from 'react';
import type { Disruption } from '../domain/disruptions/disruption';
import { putRoutesFirst } from '../domain/transit/routeTitle';
import { advisoriesFeed } from '../services/feeds/transit/advisoriesFeed';
import { type FeedState, useFeed } from './useFeed';
import { usePreferences } from './useUserData';

export interface TransitDisruptions {
  disruptions: Disruption[];
  /** The feeds behind `disruptions`; they score for a transit rider. */
  feeds: FeedState[];
  /** Stated on a transit rider's badge, without points. */
  notices: string[];
}

export function useTransitDisruptions(): TransitDisruptions {
  const { savedRouteIds } = usePreferences();
  const advisories = useFeed(advisoriesFeed);
  return useMemo(
    () => ({
      disruptions: advisories.records.map(advisory =>
        putRoutesFirst(advisory, savedRouteIds)
      ),
      feeds: [advisories],
      notices: [],
    }),
    [advisories, savedRouteIds]
  );
}
