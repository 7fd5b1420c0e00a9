// Parses one saved response body with a feed's own definition.

import { ALL_FEEDS } from '../../src/services/feeds/allFeeds';
import { parseResponseText } from '../../src/services/feeds/feedClient';
import type {
  FeedRecord,
  ParsedFeed,
} from '../../src/services/feeds/feedDefinition';

/** `nowText` is an ISO instant with an offset; it defaults to the real time. */
export function parseSavedBody(
  feedId: string,
  text: string,
  nowText = new Date().toISOString()
): ParsedFeed<FeedRecord> {
  const feed = ALL_FEEDS.find(({ id }) => id === feedId);
  if (!feed) {
    const knownIds = ALL_FEEDS.map(({ id }) => id).join(', ');
    throw new Error(`--feed "${feedId}" is not one of: ${knownIds}`);
  }
  const now = Date.parse(nowText);
  if (Number.isNaN(now) || !/T.*(Z|[+-]\d{2}:\d{2})$/.test(nowText)) {
    throw new Error(
      `--now "${nowText}" is not an ISO instant such as 2027-01-10T14:00:00Z`
    );
  }
  return parseResponseText(feed, text, now);
}
