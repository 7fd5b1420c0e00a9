// A session is the app's state between a launch and "Delete all": the query
// cache, filled from SQLite, and the handles that write to both.

import { QueryClient } from '@tanstack/react-query';
import type { AppDependencies } from '../appDependencies';
import { createFeedClient, type FeedClient } from '../feeds/feedClient';
import { createClosableDatabase } from '../storage/closableDatabase';
import { loadCachedFeeds } from '../storage/feedCacheRepository';
import { migrateDatabase } from '../storage/migrations';
import type { SqlDatabase } from '../storage/sqlDatabase';
import { loadUserData, type UserData } from '../storage/userData';
import { getFeedQueryKey } from './queryKeys';

export interface Session {
  queryClient: QueryClient;
  feedClient: FeedClient;
  /** The user database; it rejects every statement once the session closes. */
  database: SqlDatabase;
  initialUserData: UserData;
  /** Aborted by `close`. */
  closeSignal: AbortSignal;
  /** Aborts running requests and discards the query cache. */
  close(): void;
}

function createQueryClient(): QueryClient {
  // Most queries read SQLite. Feed queries override what differs for them.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** Rejects if the user database cannot be migrated or read. */
export async function openSession(
  dependencies: AppDependencies
): Promise<Session> {
  const closeController = new AbortController();
  const database = createClosableDatabase(
    dependencies.userDatabase,
    closeController.signal
  );
  await migrateDatabase(database);
  const [initialUserData, cachedFeeds] = await Promise.all([
    loadUserData(database),
    loadCachedFeeds(database, dependencies.clock.now()),
  ]);

  const queryClient = createQueryClient();
  for (const { feedId, paramsKey, snapshot } of cachedFeeds) {
    queryClient.setQueryData(getFeedQueryKey(feedId, paramsKey), snapshot);
  }

  return {
    queryClient,
    feedClient: createFeedClient(dependencies),
    database,
    initialUserData,
    closeSignal: closeController.signal,
    close() {
      closeController.abort();
      queryClient.clear();
    },
  };
}
