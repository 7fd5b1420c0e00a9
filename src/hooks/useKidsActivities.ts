// This week's children's programs, nearest first.

import { useMemo } from 'react';
import { useDisruptions } from '../context/DisruptionsContext';
import { useNow } from '../context/NowContext';
import {
  rankActivities,
  type RankedActivity,
} from '../domain/events/kidsActivities';
import { activitiesFeed } from '../services/feeds/city/activitiesFeed';
import { recreationVenuesFeed } from '../services/feeds/city/recreationVenuesFeed';
import { type FeedState, useFeed } from './useFeed';

export interface KidsActivities {
  items: RankedActivity[];
  feed: FeedState;
  /** True when there are programs, but the venues' locations failed to load. */
  isLookupFailed: boolean;
}

export function useKidsActivities(): KidsActivities {
  const now = useNow();
  const { position } = useDisruptions();
  const feed = useFeed(activitiesFeed);
  const venues = useFeed(recreationVenuesFeed);
  const items = useMemo(
    () => rankActivities(feed.records, venues.records, position, now),
    [feed.records, now, position, venues.records]
  );
  const isLookupFailed =
    items.length > 0 &&
    venues.records.length === 0 &&
    venues.status !== 'loading';
  return { items, feed, isLookupFailed };
}
