// Winnipeg Transit's open data API. The feed client adds the key.

import type { FeedRequest } from '../feedTransport';

export function buildTransitRequest(
  path: string,
  query: Record<string, string> = {}
): FeedRequest {
  return {
    url: `https://api.winnipegtransit.com/v4/${path}.json`,
    // The provider plans to change the default to camel case.
    query: { 'json-camel-case': 'false', ...query },
  };
}
