// The wording for feeds whose data is missing or could not be updated.

import lowerFirst from 'lodash-es/lowerFirst';
import min from 'lodash-es/min';
import uniq from 'lodash-es/uniq';
import upperFirst from 'lodash-es/upperFirst';
import { isSourceCurrent, isSourceRecent } from '../domain/evidence';
import { formatList, joinDetails } from '../domain/text';
import { formatInstant } from '../domain/time/formatTime';
import type { FeedState } from '../hooks/useFeed';

const PROBLEM_TEXTS = {
  failed: { text: "Couldn't update", hasTime: false },
  failed_cached: { text: "Couldn't update", hasTime: true },
  offline: { text: 'Needs connection', hasTime: false },
  unavailable: { text: 'Not available', hasTime: false },
  unreadable: { text: "Some items couldn't be read", hasTime: false },
  outdated: { text: 'May be out of date', hasTime: true },
};

export type ProblemKind = keyof typeof PROBLEM_TEXTS;

/** One problem, and the feeds of a card or list that have it. */
export interface FeedProblem {
  kind: ProblemKind;
  feeds: FeedState[];
  /** "Couldn't update · last at 07:10", with the oldest time of `feeds`. */
  text: string;
  /** "Street closures: Couldn't update · last at 07:10" */
  labelledText: string;
  /** `text` if every feed of the card has the problem, else `labelledText`. */
  conciseText: string;
}

/** Returns null when the feed is current, or has not finished loading. */
function getProblemKind(feed: FeedState, now: number): ProblemKind | null {
  switch (feed.status) {
    case 'failed':
      return feed.fetchedAt === null ? 'failed' : 'failed_cached';
    case 'offline':
    case 'unavailable':
      return feed.status;
    case 'ready':
      if (feed.isFetching || isSourceCurrent(feed, now)) {
        return null;
      }
      return feed.hasUnreadableRows && isSourceRecent(feed, now)
        ? 'unreadable'
        : 'outdated';
    default:
      return null;
  }
}

function formatProblem(
  kind: ProblemKind,
  fetchedAt: number | null,
  now: number
): string {
  const { hasTime, text } = PROBLEM_TEXTS[kind];
  return joinDetails(
    text,
    hasTime && fetchedAt !== null && `last at ${formatInstant(fetchedAt, now)}`
  );
}

/** Returns each distinct problem of `allFeeds` once, in their order. */
export function listFeedProblems(
  allFeeds: FeedState[],
  now: number
): FeedProblem[] {
  const kinds = uniq(allFeeds.flatMap(feed => getProblemKind(feed, now) ?? []));
  return kinds.map(kind => {
    const feeds = allFeeds.filter(feed => getProblemKind(feed, now) === kind);
    const text = formatProblem(kind, getOldestFetchTime(feeds), now);
    const labelledText = `${formatFeedLabels(feeds)}: ${text}`;
    const conciseText = feeds.length === allFeeds.length ? text : labelledText;
    return { kind, feeds, text, labelledText, conciseText };
  });
}

/** Returns the problem of `feed`, with the others of `allFeeds` that share it. */
export function findFeedProblem(
  feed: FeedState,
  allFeeds: FeedState[],
  now: number
): FeedProblem | undefined {
  return listFeedProblems(allFeeds, now).find(({ feeds }) =>
    feeds.includes(feed)
  );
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
