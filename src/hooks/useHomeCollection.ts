// Joins the home, the two collection feeds and the pickup rules.

import { useMemo } from 'react';
import { useNow } from '../context/NowContext';
import { matchHome } from '../domain/collection/collectionDays';
import {
  type HomeSchedule,
  listPickups,
  type Pickup,
} from '../domain/collection/pickups';
import type { Place } from '../domain/places/place';
import { toCalendarDate } from '../domain/time/winnipegTime';
import { collectionCalendarFeed } from '../services/feeds/city/collectionCalendarFeed';
import { collectionDaysFeed } from '../services/feeds/city/collectionDaysFeed';
import { useEvictingFeed } from './useEvictingFeed';
import type { FeedState } from './useFeed';
import { useHomePlace } from './useUserData';

export interface HomeCollection {
  home: Place | null;
  daysFeed: FeedState;
  calendarFeed: FeedState;
  /** Null until the home's row is found in `daysFeed`. */
  schedule: HomeSchedule | null;
  /** From today on, in date order. */
  pickups: Pickup[];
}

export function useHomeCollection(): HomeCollection {
  const today = toCalendarDate(useNow());
  const home = useHomePlace();
  const address = home?.civicAddress ?? null;

  const daysFeed = useEvictingFeed(
    collectionDaysFeed,
    address && { streetName: address.streetName }
  );
  const match = useMemo(
    () => address && matchHome(daysFeed.records, address),
    [address, daysFeed.records]
  );
  const calendarFeed = useEvictingFeed(
    collectionCalendarFeed,
    match && { address: match.calendarAddress, daysKey: match.daysKey }
  );
  const schedule = useMemo(
    () => match && { days: match.days, calendar: calendarFeed.records },
    [calendarFeed.records, match]
  );

  return useMemo(() => {
    const pickups = schedule ? listPickups(schedule, today) : [];
    return { home, daysFeed, calendarFeed, schedule, pickups };
  }, [calendarFeed, daysFeed, home, schedule, today]);
}
