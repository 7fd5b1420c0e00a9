// Fetches and parses a feed: API key, request limit, status check and retry.

import uniqBy from 'lodash-es/uniqBy';
import { MINUTE_MS } from '../../domain/time/durations';
import type { Clock } from '../appDependencies';
import type { FeedDefinition, FeedRecord, ParsedFeed } from './feedDefinition';
import { FeedError, isRetryable } from './feedError';
import {
  type FeedRequest,
  type FeedTransport,
  MAX_RESPONSE_BYTES,
} from './feedTransport';
import { type ApiKeys, PROVIDERS } from './providers';

export interface FeedClient {
  fetchFeed<Item extends FeedRecord, Params>(
    feed: FeedDefinition<Item, Params>,
    params: Params,
    signal: AbortSignal
  ): Promise<ParsedFeed<Item>>;
}

interface FeedClientOptions {
  apiKeys: ApiKeys;
  clock: Pick<Clock, 'now'>;
  feedTransport: FeedTransport;
}

type FeedIdentity = Pick<FeedDefinition<FeedRecord>, 'id' | 'provider'>;

function parseJson(feedId: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FeedError('malformed', `${feedId} response is not valid JSON`);
  }
}

export function parseResponseText<Item extends FeedRecord, Params>(
  feed: FeedDefinition<Item, Params>,
  text: string,
  now: number
): ParsedFeed<Item> {
  if (text.length > MAX_RESPONSE_BYTES) {
    throw new FeedError(
      'oversized',
      `${feed.id} response exceeds ${MAX_RESPONSE_BYTES} bytes`
    );
  }
  const body = feed.format === 'html' ? text : parseJson(feed.id, text);
  return feed.parseBody(body, now);
}

export function createFeedClient({
  apiKeys,
  clock,
  feedTransport,
}: FeedClientOptions): FeedClient {
  const requestTimesByScope = new Map<string, number[]>();

  function countRequest(feed: FeedIdentity): void {
    const limit = PROVIDERS[feed.provider].requestLimit;
    if (!limit) {
      return;
    }
    const now = clock.now();
    const scopeId = limit.scope === 'feed' ? feed.id : feed.provider;
    const recentTimes = (requestTimesByScope.get(scopeId) ?? []).filter(
      time => Math.abs(now - time) <= MINUTE_MS
    );
    if (recentTimes.length >= limit.perMinute) {
      throw new FeedError(
        'refused',
        `${scopeId} is limited to ${limit.perMinute} requests per minute`
      );
    }
    requestTimesByScope.set(scopeId, [...recentTimes, now]);
  }

  async function sendRequest(
    feed: FeedIdentity,
    { url, query }: FeedRequest,
    signal: AbortSignal
  ): Promise<string> {
    // A deferred feed can be aborted, by "Delete all", while it waits.
    if (signal.aborted) {
      throw new FeedError('network', `${feed.id} request was aborted`);
    }
    countRequest(feed);
    const { keyParameter } = PROVIDERS[feed.provider];
    const apiKey = apiKeys[feed.provider];
    const keyQuery = keyParameter && apiKey ? { [keyParameter]: apiKey } : {};
    const { status, body } = await feedTransport.send(
      feed.id,
      { url, query: { ...query, ...keyQuery } },
      signal
    );
    if (status !== 200) {
      const kind = status >= 400 && status < 500 ? 'refused' : 'server';
      throw new FeedError(kind, `${feed.id} returned HTTP status ${status}`);
    }
    return body;
  }

  async function sendWithOneRetry(
    feed: FeedIdentity,
    request: FeedRequest,
    signal: AbortSignal
  ): Promise<string> {
    try {
      return await sendRequest(feed, request, signal);
    } catch (error) {
      if (signal.aborted || !isRetryable(error)) {
        throw error;
      }
      return sendRequest(feed, request, signal);
    }
  }

  return {
    async fetchFeed(feed, params, signal) {
      const results = await Promise.all(
        feed.buildRequests(params, clock.now()).map(async request => {
          const text = await sendWithOneRetry(feed, request, signal);
          return parseResponseText(feed, text, clock.now());
        })
      );
      const records = results.flatMap(result => result.records);
      return {
        records: uniqBy(records, record => record.id),
        rejectedCount: results.reduce(
          (total, result) => total + result.rejectedCount,
          0
        ),
      };
    },
  };
}
