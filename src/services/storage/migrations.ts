// The user database's schema. A released migration is never edited: a change
// of format appends one. `user_version` counts the migrations applied.

import type { SqlDatabase } from './sqlDatabase';

export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE preferences (
      name TEXT PRIMARY KEY NOT NULL,
      value_json TEXT NOT NULL
    )`,
    `CREATE TABLE places (
      id TEXT PRIMARY KEY NOT NULL,
      label TEXT NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      address TEXT NOT NULL,
      civic_number TEXT,
      street_name TEXT,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE commutes (
      id TEXT PRIMARY KEY NOT NULL,
      origin_place_id TEXT NOT NULL,
      dest_place_id TEXT NOT NULL,
      mode TEXT NOT NULL,
      label TEXT NOT NULL,
      route_json TEXT
    )`,
    `CREATE TABLE scheduled_reminders (
      id TEXT PRIMARY KEY NOT NULL,
      stream TEXT NOT NULL,
      fire_at TEXT NOT NULL,
      notification_id TEXT NOT NULL,
      text TEXT NOT NULL
    )`,
    `CREATE TABLE feed_snapshots (
      feed_id TEXT PRIMARY KEY NOT NULL,
      params_key TEXT NOT NULL,
      fetched_at TEXT NOT NULL,
      expires_at TEXT,
      record_count INTEGER NOT NULL,
      rejected_count INTEGER NOT NULL
    )`,
    `CREATE TABLE feed_records (
      feed_id TEXT NOT NULL,
      record_index INTEGER NOT NULL,
      record_id TEXT NOT NULL,
      first_seen_at TEXT,
      record_json TEXT NOT NULL,
      PRIMARY KEY (feed_id, record_index)
    )`,
  ],
];

/** Applies each pending migration, with its version, in one transaction. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS
): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>(
    'PRAGMA user_version'
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${migrations.length}`
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index >= storedVersion) {
      await database.executeBatch(
        [...statements, `PRAGMA user_version = ${index + 1}`].map(sql => ({
          sql,
        }))
      );
    }
  }
}
