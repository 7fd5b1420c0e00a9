// Every feed's last update, read from the query cache without a request.

import { type Query, useIsFetching } from '@tanstack/react-query';
import maxBy from 'lodash-es/maxBy';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { ALL_FEEDS } from '../services/feeds/allFeeds';
import type { FeedSnapshot } from '../services/feeds/feedDefinition';
import {
  isProviderAvailable,
  type ProviderId,
} from '../services/feeds/providers';
import { FEED_QUERY_KEY_PREFIX } from '../services/session/queryKeys';
import type { FeedState, FeedStatus } from './useFeed';

export interface FeedUpdate extends FeedState {
  feedId: string;
  providerId: ProviderId;
  rejectedCount: number;
}

/** A feed has one query per set of parameters; the last to settle decides. */
function getFeedStatus(queries: Query[]): FeedStatus {
  const states = queries.map(query => query.state);
  const latest = maxBy(states, state =>
    Math.max(state.dataUpdatedAt, state.errorUpdatedAt)
  );
  if (latest?.status === 'error') {
    return 'failed';
  }
  if (latest?.status === 'success') {
    return 'ready';
  }
  if (states.some(state => state.fetchStatus === 'paused')) {
    return 'offline';
  }
  return states.some(state => state.fetchStatus === 'fetching')
    ? 'loading'
    : 'disabled';
}

export function useFeedUpdates(): FeedUpdate[] {
  const { apiKeys } = useDependencies();
  const queryCache = useSession().queryClient.getQueryCache();
  // Renders again when a request starts or settles.
  useIsFetching({ queryKey: FEED_QUERY_KEY_PREFIX });

  return ALL_FEEDS.map(feed => {
    const queries = queryCache.findAll({
      queryKey: [...FEED_QUERY_KEY_PREFIX, feed.id],
    });
    const snapshot = maxBy(
      queries.map(({ state }) => state.data as FeedSnapshot | undefined),
      data => data?.fetchedAt
    );
    return {
      feedId: feed.id,
      providerId: feed.provider,
      label: feed.label,
      refreshIntervalMs: feed.minRefreshIntervalMs,
      status: isProviderAvailable(feed.provider, apiKeys)
        ? getFeedStatus(queries)
        : 'unavailable',
      isFetching: queries.some(({ state }) => state.fetchStatus === 'fetching'),
      isIncomplete: snapshot?.isDamaged ?? false,
      fetchedAt: snapshot?.fetchedAt ?? null,
      records: snapshot?.records ?? [],
      firstSeenAtById: snapshot?.firstSeenAtById ?? {},
      rejectedCount: snapshot?.rejectedCount ?? 0,
    };
  });
}
