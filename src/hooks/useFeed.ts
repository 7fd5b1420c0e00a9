// Joins a feed definition to React Query and the cache.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useNow } from '../context/NowContext';
import { useSession } from '../context/SessionContext';
import type { EvidenceSource } from '../domain/evidence';
import type {
  FeedDefinition,
  FeedRecord,
} from '../services/feeds/feedDefinition';
import { buildFeedQuery } from '../services/feeds/feedQuery';
import { CACHE_RETENTION_MS } from '../services/feeds/feedSnapshot';
import { isProviderAvailable } from '../services/feeds/providers';

/**
 * `failed` can come with cached records. `loading` and `offline` have none.
 * `unavailable` is a missing API key; `disabled` is null parameters.
 */
export type FeedStatus =
  'loading' | 'ready' | 'failed' | 'offline' | 'unavailable' | 'disabled';

export interface FeedState<
  Item extends FeedRecord = FeedRecord,
> extends EvidenceSource {
  status: FeedStatus;
  records: Item[];
  firstSeenAtById: Record<string, number>;
}

const NO_RECORDS: never[] = [];
const NO_FIRST_SEEN_TIMES = {};

function getQueryStatus(query: UseQueryResult, hasData: boolean): FeedStatus {
  if (query.isError) {
    return 'failed';
  }
  if (hasData) {
    return 'ready';
  }
  return query.isPaused ? 'offline' : 'loading';
}

export function useFeed<Item extends FeedRecord>(
  feed: FeedDefinition<Item>
): FeedState<Item>;
/** Nothing is requested while `params` is null. */
export function useFeed<Item extends FeedRecord, Params>(
  feed: FeedDefinition<Item, Params>,
  params: Params | null
): FeedState<Item>;
export function useFeed<Item extends FeedRecord, Params>(
  feed: FeedDefinition<Item, Params>,
  params?: Params | null
): FeedState<Item> {
  const dependencies = useDependencies();
  const session = useSession();
  const now = useNow();
  const isAvailable = isProviderAvailable(feed.provider, dependencies.apiKeys);
  const isEnabled = isAvailable && params !== null;
  const query = useQuery({
    ...buildFeedQuery(feed, params as Params, session, dependencies),
    enabled: isEnabled,
  });

  // The app can stay in memory for longer than the cache is kept.
  const isExpired =
    feed.retention !== 'permanent' &&
    now - (query.data?.fetchedAt ?? now) > CACHE_RETENTION_MS;
  const snapshot = isEnabled && !isExpired ? query.data : undefined;
  const inactiveStatus = isAvailable ? 'disabled' : 'unavailable';
  const status = isEnabled
    ? getQueryStatus(query, snapshot !== undefined)
    : inactiveStatus;
  const { isFetching } = query;

  return useMemo(
    () => ({
      label: feed.label,
      refreshIntervalMs: feed.minRefreshIntervalMs,
      status,
      isFetching,
      records: snapshot?.records ?? NO_RECORDS,
      fetchedAt: snapshot?.fetchedAt ?? null,
      firstSeenAtById: snapshot?.firstSeenAtById ?? NO_FIRST_SEEN_TIMES,
      isIncomplete: snapshot?.isDamaged ?? false,
      hasUnreadableRows: !feed.canOmitRows && Boolean(snapshot?.rejectedCount),
    }),
    [feed, isFetching, snapshot, status]
  );
}
