// Calls each feed through the app's own client and reports what parsed.

import fs from 'node:fs';
import path from 'node:path';
import { toIsoInstant } from '../../src/domain/time/winnipegTime';
import { ALL_FEEDS } from '../../src/services/feeds/allFeeds';
import { createFeedClient } from '../../src/services/feeds/feedClient';
import type { FeedTransport } from '../../src/services/feeds/feedTransport';
import {
  type ApiKeys,
  isProviderAvailable,
} from '../../src/services/feeds/providers';
import { SAMPLE_PARAMS } from './sampleParams';

export interface FeedCheckResult {
  feedId: string;
  outcome: 'ok' | 'failed' | 'skipped';
  detail: string;
  /** The first status-200 body, also when it failed to parse. */
  body?: string;
}

interface Options {
  transport: FeedTransport;
  apiKeys: ApiKeys;
  now: number;
}

export function checkLiveFeeds({
  transport,
  apiKeys,
  now,
}: Options): Promise<FeedCheckResult[]> {
  const bodyByFeedId = new Map<string, string>();
  const client = createFeedClient({
    apiKeys,
    clock: { now: () => now },
    feedTransport: {
      async send(feedId, request, signal) {
        const response = await transport.send(feedId, request, signal);
        if (response.status === 200 && !bodyByFeedId.has(feedId)) {
          bodyByFeedId.set(feedId, response.body);
        }
        return response;
      },
    },
  });

  return Promise.all(
    ALL_FEEDS.map(async (feed): Promise<FeedCheckResult> => {
      const feedId = feed.id;
      if (!isProviderAvailable(feed.provider, apiKeys)) {
        return { feedId, outcome: 'skipped', detail: 'no API key in .env' };
      }
      try {
        const { signal } = new AbortController();
        const parsed = await client.fetchFeed(
          feed,
          SAMPLE_PARAMS[feedId],
          signal
        );
        const detail = `${parsed.records.length} records, ${parsed.rejectedCount} rejected`;
        return {
          feedId,
          outcome: 'ok',
          detail,
          body: bodyByFeedId.get(feedId),
        };
      } catch (error) {
        const detail = (error as Error).message;
        return {
          feedId,
          outcome: 'failed',
          detail,
          body: bodyByFeedId.get(feedId),
        };
      }
    })
  );
}

/** Writes a directory that FEED_CAPTURE_DIRECTORY can replay. */
export function saveCapture(
  outputDirectory: string,
  results: FeedCheckResult[],
  now: number
): void {
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.writeFileSync(
    path.join(outputDirectory, 'capture.json'),
    JSON.stringify({ capturedAt: toIsoInstant(now) })
  );
  for (const { feedId, body } of results) {
    const bodyPath = path.join(outputDirectory, `${feedId}.json`);
    if (body === undefined) {
      // A body from an earlier capture would be replayed at the wrong time.
      fs.rmSync(bodyPath, { force: true });
    } else {
      fs.writeFileSync(bodyPath, body);
    }
  }
}
