// The wording for feeds whose data is missing or could not be updated.

import lowerFirst from 'lodash-es/lowerFirst';
import min from 'lodash-es/min';
import upperFirst from 'lodash-es/upperFirst';
import { isSourceCurrent, isSourceRecent } from '../domain/evidence';
import { formatList } from '../domain/text';
import { formatInstant } from '../domain/time/formatTime';
import type { FeedState } from '../hooks/useFeed';

/** Returns null when the feed is current, or has not finished loading. */
export function describeFeedProblem(
  feed: FeedState,
  now: number
): string | null {
  const lastAt = feed.fetchedAt && formatInstant(feed.fetchedAt, now);
  switch (feed.status) {
    case 'failed':
      return lastAt ? `Couldn't update · last at ${lastAt}` : "Couldn't update";
    case 'offline':
      return 'Needs connection';
    case 'unavailable':
      return 'Not available';
    case 'ready':
      if (feed.isFetching || isSourceCurrent(feed, now)) {
        return null;
      }
      return feed.hasUnreadableRows && isSourceRecent(feed, now)
        ? "Some items couldn't be read"
        : `May be out of date · last at ${lastAt}`;
    default:
      return null;
  }
}

/** "Street closures and air quality" */
export function formatFeedLabels(feeds: FeedState[]): string {
  return upperFirst(formatList(feeds.map(feed => lowerFirst(feed.label))));
}

/** "No recent data for street closures and air quality" */
export function describeMissingSources(labels: string[]): string {
  return `No recent data for ${formatList(labels.map(lowerFirst))}`;
}

/** Returns the oldest fetch time: no data on screen is older than this. */
export function getOldestFetchTime(feeds: FeedState[]): number | null {
  return min(feeds.flatMap(feed => feed.fetchedAt ?? [])) ?? null;
}
