// The React Query options of a feed, and the refresh of all feeds.

import {
  type Query,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { AppDependencies } from '../appDependencies';
import {
  FEED_QUERY_KEY_PREFIX,
  getFeedQueryKey,
  getParamsKey,
} from '../session/queryKeys';
import type { Session } from '../session/session';
import {
  type CachedFeed,
  purgeExpiredFeeds,
  saveCachedFeed,
} from '../storage/feedCacheRepository';
import type { SqlDatabase } from '../storage/sqlDatabase';
import type {
  FeedDefinition,
  FeedRecord,
  FeedSnapshot,
} from './feedDefinition';
import {
  CACHE_RETENTION_MS,
  createSnapshot,
  isSnapshotStale,
  REFRESH_INTERVAL_MS,
} from './feedSnapshot';

async function waitForPriorityFeeds(queryClient: QueryClient): Promise<void> {
  // Lets the other queries of the same render or refresh start first.
  await Promise.resolve();
  const queries = queryClient.getQueryCache().findAll({
    queryKey: FEED_QUERY_KEY_PREFIX,
    fetchStatus: 'fetching',
    predicate: query => !query.meta?.isDeferred,
  });
  await Promise.allSettled(queries.map(query => query.promise));
}

async function cacheFeed(
  database: SqlDatabase,
  cachedFeed: CachedFeed,
  isPermanent: boolean
): Promise<void> {
  const { fetchedAt } = cachedFeed.snapshot;
  try {
    const expiresAt = isPermanent ? null : fetchedAt + CACHE_RETENTION_MS;
    await saveCachedFeed(database, cachedFeed, expiresAt);
    await purgeExpiredFeeds(database, fetchedAt);
  } catch {
    // A full disk must not hide fresh data. The earlier rows stay whole, with
    // their own fetch time, and the next refresh writes again.
  }
}

export function buildFeedQuery<Item extends FeedRecord, Params>(
  feed: FeedDefinition<Item, Params>,
  params: Params,
  { database, feedClient, queryClient }: Session,
  { cityDatabase, clock }: AppDependencies
): UseQueryOptions<FeedSnapshot<Item>> {
  const paramsKey = getParamsKey(params);
  const queryKey = getFeedQueryKey(feed.id, paramsKey);
  const { isDeferred, minRefreshIntervalMs = 0, retention } = feed;
  const maxAgeMs = Math.max(REFRESH_INTERVAL_MS, minRefreshIntervalMs);

  return {
    queryKey,
    async queryFn({ signal }) {
      if (isDeferred) {
        await waitForPriorityFeeds(queryClient);
      }
      const parsed = await feedClient.fetchFeed(feed, params, signal);
      const records =
        (await feed.enrichRecords?.(parsed.records, cityDatabase)) ??
        parsed.records;
      const snapshot = createSnapshot(
        { ...parsed, records },
        queryClient.getQueryData(queryKey),
        clock.now()
      );
      if (retention !== 'none' && !signal.aborted) {
        const cachedFeed = { feedId: feed.id, paramsKey, snapshot };
        await cacheFeed(database, cachedFeed, retention === 'permanent');
      }
      return snapshot;
    },
    meta: { isDeferred, minRefreshIntervalMs },
    networkMode: 'online',
    // Age is read from the injected clock, not from React Query's own.
    staleTime: query =>
      isSnapshotStale(query.state.data, maxAgeMs, clock.now()) ? 0 : Infinity,
    refetchOnReconnect: true,
    // Opening another screen is not a reason to retry a failed feed.
    retryOnMount: false,
    refetchOnMount: query => query.state.status !== 'error',
    structuralSharing: false,
  };
}

/** Refetches every feed in use, and returns the number that failed. */
export async function refreshFeeds(
  queryClient: QueryClient,
  now: number
): Promise<number> {
  const filters = { queryKey: FEED_QUERY_KEY_PREFIX, type: 'active' } as const;
  const isDue = ({ meta, state }: Query): boolean => {
    const intervalMs = Number(meta?.minRefreshIntervalMs);
    const snapshot = state.data as FeedSnapshot | undefined;
    return intervalMs === 0 || isSnapshotStale(snapshot, intervalMs, now);
  };
  await queryClient.refetchQueries(
    { ...filters, predicate: isDue },
    { cancelRefetch: false }
  );
  return queryClient
    .getQueryCache()
    .findAll({ ...filters, predicate: ({ state }) => state.status === 'error' })
    .length;
}
