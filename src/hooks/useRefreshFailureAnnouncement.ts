// Tells a screen reader, once per refresh, how many feeds failed. It covers
// launch, returning to the foreground, reconnecting and pulling down alike.

import {
  matchQuery,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import debounce from 'lodash-es/debounce';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { formatCount } from '../domain/text';
import { FEED_QUERY_KEY_PREFIX } from '../services/session/queryKeys';

const FEED_FILTER = { queryKey: FEED_QUERY_KEY_PREFIX };

/** Dependent feeds and lower cards start their requests within this delay. */
const SETTLE_DELAY_MS = 500;

/** Returns the function that unsubscribes. */
function subscribeToFailures(queryClient: QueryClient): () => void {
  const failedQueries = new Set<Query>();

  const announceIfSettled = debounce(() => {
    if (queryClient.isFetching(FEED_FILTER) > 0) {
      return;
    }
    const failedCount = [...failedQueries].filter(
      query => query.state.status === 'error' && query.isActive()
    ).length;
    failedQueries.clear();
    if (failedCount > 0) {
      AccessibilityInfo.announceForAccessibility(
        `${formatCount(failedCount, 'source')} couldn't update`
      );
    }
  }, SETTLE_DELAY_MS);

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || !matchQuery(FEED_FILTER, event.query)) {
      return;
    }
    if (event.action.type === 'error') {
      failedQueries.add(event.query);
    }
    if (failedQueries.size > 0) {
      announceIfSettled();
    }
  });

  return () => {
    unsubscribe();
    announceIfSettled.cancel();
  };
}

/** `queryClient` is null while no session is open. */
export function useRefreshFailureAnnouncement(
  queryClient: QueryClient | null
): void {
  useEffect(
    () => (queryClient ? subscribeToFailures(queryClient) : undefined),
    [queryClient]
  );
}
