// Manitoba 511's part of the briefing: traffic events near the city.

import { useMemo } from 'react';
import type { Disruption } from '../domain/disruptions/disruption';
import { isNearCity } from '../domain/highways/trafficEvent';
import { trafficEventsFeed } from '../services/feeds/province/trafficEventsFeed';
import { type FeedState, useFeed } from './useFeed';

export interface ProvinceDisruptions {
  disruptions: Disruption[];
  /** The feeds behind `disruptions`; they score for a driver. */
  feeds: FeedState[];
}

export function useProvinceDisruptions(): ProvinceDisruptions {
  const feed = useFeed(trafficEventsFeed);
  const disruptions = useMemo(
    () => feed.records.filter(isNearCity),
    [feed.records]
  );
  return useMemo(() => ({ disruptions, feeds: [feed] }), [disruptions, feed]);
}
