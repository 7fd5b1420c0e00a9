// Removes a cached snapshot that answers parameters no longer in use.

import type { SqlDatabase } from './sqlDatabase';

/** Deletes the snapshot of `feedId` unless its key is `currentParamsKey`. */
export function evictCachedFeed(
  database: SqlDatabase,
  feedId: string,
  currentParamsKey: string
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'DELETE FROM feed_snapshots WHERE feed_id = ? AND params_key <> ?',
      parameters: [feedId, currentParamsKey],
    },
    {
      sql: 'DELETE FROM feed_records WHERE feed_id NOT IN (SELECT feed_id FROM feed_snapshots)',
    },
  ]);
}
