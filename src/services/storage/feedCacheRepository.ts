// The feed cache: each feed's last successful snapshot, one row per record.

import chunk from 'lodash-es/chunk';
import { toIsoInstant } from '../../domain/time/winnipegTime';
import type { FeedRecord, FeedSnapshot } from '../feeds/feedDefinition';
import type { SqlDatabase, SqlReader, SqlStatement } from './sqlDatabase';

/** Five parameters a row, within SQLite's limit of 999 a statement. */
const ROWS_PER_INSERT = 190;

const DELETE_ORPHANED_RECORDS: SqlStatement = {
  sql: 'DELETE FROM feed_records WHERE feed_id NOT IN (SELECT feed_id FROM feed_snapshots)',
};

export interface CachedFeed {
  feedId: string;
  /** The serialized request parameters that `snapshot` answers. */
  paramsKey: string;
  snapshot: FeedSnapshot;
}

interface SnapshotRow {
  feed_id: string;
  params_key: string;
  fetched_at: string;
  record_count: number;
  rejected_count: number;
}

interface RecordRow {
  record_id: string;
  first_seen_at: string | null;
  record_json: string;
}

function parseRecord(row: RecordRow): FeedRecord | null {
  try {
    const record: FeedRecord = JSON.parse(row.record_json);
    return record.id === row.record_id ? record : null;
  } catch {
    return null;
  }
}

async function loadCachedFeed(
  database: SqlReader,
  row: SnapshotRow
): Promise<CachedFeed> {
  const recordRows = await database.queryRows<RecordRow>(
    `SELECT record_id, first_seen_at, record_json FROM feed_records
     WHERE feed_id = ? ORDER BY record_index`,
    [row.feed_id]
  );
  const records: FeedRecord[] = [];
  const firstSeenAtById: Record<string, number> = {};
  for (const recordRow of recordRows) {
    const record = parseRecord(recordRow);
    if (record) {
      records.push(record);
    }
    if (recordRow.first_seen_at) {
      firstSeenAtById[recordRow.record_id] = Date.parse(
        recordRow.first_seen_at
      );
    }
  }
  return {
    feedId: row.feed_id,
    paramsKey: row.params_key,
    snapshot: {
      records,
      firstSeenAtById,
      fetchedAt: Date.parse(row.fetched_at),
      rejectedCount: row.rejected_count,
      isDamaged: records.length !== row.record_count,
    },
  };
}

/** Returns the unexpired snapshots. An unreadable record is dropped. */
export async function loadCachedFeeds(
  database: SqlReader,
  now: number
): Promise<CachedFeed[]> {
  const rows = await database.queryRows<SnapshotRow>(
    'SELECT * FROM feed_snapshots WHERE expires_at IS NULL OR expires_at > ?',
    [toIsoInstant(now)]
  );
  return Promise.all(
    rows
      .filter(row => Number.isFinite(Date.parse(row.fetched_at)))
      .map(row => loadCachedFeed(database, row))
  );
}

function buildRecordInserts(
  feedId: string,
  { firstSeenAtById, records }: FeedSnapshot
): SqlStatement[] {
  const rows = records.map((record, index) => {
    const firstSeenAt = firstSeenAtById[record.id];
    return [
      feedId,
      index,
      record.id,
      firstSeenAt ? toIsoInstant(firstSeenAt) : null,
      JSON.stringify(record),
    ];
  });
  return chunk(rows, ROWS_PER_INSERT).map(batch => ({
    sql: `INSERT INTO feed_records
      (feed_id, record_index, record_id, first_seen_at, record_json)
      VALUES ${batch.map(() => '(?, ?, ?, ?, ?)').join()}`,
    parameters: batch.flat(),
  }));
}

/** Replaces a feed's rows atomically. A null `expiresAt` is never purged. */
export function saveCachedFeed(
  database: SqlDatabase,
  { feedId, paramsKey, snapshot }: CachedFeed,
  expiresAt: number | null
): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM feed_records WHERE feed_id = ?', parameters: [feedId] },
    {
      sql: `INSERT OR REPLACE INTO feed_snapshots
        (feed_id, params_key, fetched_at, expires_at, record_count, rejected_count)
        VALUES (?, ?, ?, ?, ?, ?)`,
      parameters: [
        feedId,
        paramsKey,
        toIsoInstant(snapshot.fetchedAt),
        expiresAt === null ? null : toIsoInstant(expiresAt),
        snapshot.records.length,
        snapshot.rejectedCount,
      ],
    },
    ...buildRecordInserts(feedId, snapshot),
  ]);
}

export function purgeExpiredFeeds(
  database: SqlDatabase,
  now: number
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'DELETE FROM feed_snapshots WHERE expires_at <= ?',
      parameters: [toIsoInstant(now)],
    },
    DELETE_ORPHANED_RECORDS,
  ]);
}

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
    DELETE_ORPHANED_RECORDS,
  ]);
}
