// Gathers the disruptions of every feed into one list, nearest first.

import { useMemo } from 'react';
import { useNow } from '../context/NowContext';
import type { DisruptionCategory } from '../domain/disruptions/categories';
import type { RankedDisruption } from '../domain/disruptions/disruption';
import { rankDisruptions } from '../domain/disruptions/ranking';
import { isListed } from '../domain/disruptions/relevance';
import type { MajorEvent } from '../domain/events/cityEvent';
import { deriveMajorEvents } from '../domain/events/majorEvents';
import { isWithinAge } from '../domain/evidence';
import type { ReferencePosition } from '../domain/referencePosition';
import { DAY_MS } from '../domain/time/durations';
import type { TravelMode } from '../domain/travelMode';
import { closuresFeed } from '../services/feeds/city/closuresFeed';
import { parkingBansFeed } from '../services/feeds/city/parkingBansFeed';
import { type FeedState, useFeed } from './useFeed';
import { useProvinceDisruptions } from './useProvinceDisruptions';
import { useReferencePosition } from './useReferencePosition';
import { useTransitDisruptions } from './useTransitDisruptions';

export interface Disruptions {
  position: ReferencePosition;
  /** Every type, in effect or starting within 7 days, nearest first. */
  ranked: RankedDisruption[];
  /** In effect or starting within 7 days. */
  majorEvents: MajorEvent[];
  transitNotices: string[];
  feedsByCategory: Record<DisruptionCategory, FeedState[]>;
  /** The feeds with located disruptions for each mode: Nearby and the scan. */
  feedsByMode: Record<TravelMode, FeedState[]>;
}

function collectNewIds(feeds: FeedState[], now: number): Set<string> {
  return new Set(
    feeds
      .flatMap(feed => Object.entries(feed.firstSeenAtById))
      .filter(([, firstSeenAt]) => isWithinAge(firstSeenAt, DAY_MS, now))
      .map(([id]) => id)
  );
}

/** For DisruptionsProvider; screens read its result with `useDisruptions`. */
export function useGatherDisruptions(): Disruptions {
  const now = useNow();
  const position = useReferencePosition();
  const closures = useFeed(closuresFeed);
  const bans = useFeed(parkingBansFeed);
  const transit = useTransitDisruptions();
  const province = useProvinceDisruptions();

  // Measuring is the costly step, so it does not run as the minutes pass.
  const measured = useMemo(
    () =>
      rankDisruptions(
        [
          ...closures.records,
          ...province.disruptions,
          ...bans.records,
          ...transit.disruptions,
        ],
        position
      ),
    [
      bans.records,
      closures.records,
      position,
      province.disruptions,
      transit.disruptions,
    ]
  );

  const events = useMemo(
    () => deriveMajorEvents(closures.records),
    [closures.records]
  );

  return useMemo(() => {
    const roadFeeds = [closures, ...province.feeds];
    const newIds = collectNewIds([...roadFeeds, bans, ...transit.feeds], now);
    return {
      position,
      ranked: measured
        .filter(item => isListed(item.disruption, now))
        .map(item =>
          newIds.has(item.disruption.id) ? { ...item, isNew: true } : item
        ),
      majorEvents: events.filter(event => isListed(event, now)),
      transitNotices: transit.notices,
      feedsByCategory: {
        roads: roadFeeds,
        transit: transit.feeds,
        parking: [bans],
      },
      feedsByMode: {
        driver: roadFeeds,
        transit: [closures, ...transit.feeds],
        cyclist: [closures],
        walker: [closures],
      },
    };
  }, [bans, closures, events, measured, now, position, province, transit]);
}
