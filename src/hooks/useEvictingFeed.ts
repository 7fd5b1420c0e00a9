// A feed that discards what it fetched for earlier parameters. A permanent
// snapshot would otherwise outlive the home that it describes.

import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import type {
  FeedDefinition,
  FeedRecord,
} from '../services/feeds/feedDefinition';
import {
  FEED_QUERY_KEY_PREFIX,
  getParamsKey,
} from '../services/session/queryKeys';
import { evictCachedFeed } from '../services/storage/feedCacheRepository';
import { type FeedState, useFeed } from './useFeed';

/** Only one mounted component may call this for a given `feed`. */
export function useEvictingFeed<Item extends FeedRecord, Params>(
  feed: FeedDefinition<Item, Params>,
  params: Params | null
): FeedState<Item> {
  const { database, queryClient } = useSession();
  const state = useFeed(feed, params);
  const paramsKey = getParamsKey(params);

  useEffect(() => {
    queryClient.removeQueries({
      queryKey: [...FEED_QUERY_KEY_PREFIX, feed.id],
      predicate: ({ queryKey }) => queryKey.at(-1) !== paramsKey,
    });
    evictCachedFeed(database, feed.id, paramsKey).catch(() => {
      // Rows under another key are never shown; the next launch evicts again.
    });
  }, [database, feed.id, paramsKey, queryClient]);

  return state;
}
