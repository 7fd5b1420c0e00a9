// The phone's SQLite file for preferences, places and the feed cache.

import type { DatabaseParams } from 'react-native-sqlite-storage';
import type { UserDatabase } from '../storage/sqlDatabase';
import {
  deleteDatabaseFile,
  openConnection,
  type SqliteConnection,
} from './sqliteConnection';

// On iOS, `default` is the only location that is excluded from backups.
const FILE: DatabaseParams = { name: 'pegwise.db', location: 'default' };

export function createUserDatabase(): UserDatabase {
  let connection: SqliteConnection | undefined;
  let previousOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations in call order, so that none overlaps `deleteFile`. */
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = previousOperation.then(operation, operation);
    previousOperation = result;
    return result;
  }

  async function getConnection(): Promise<SqliteConnection> {
    connection ??= await openConnection(FILE);
    return connection;
  }

  async function truncateLogAndClose(): Promise<void> {
    const openedConnection = await getConnection();
    connection = undefined;
    try {
      // iOS deletes only the main file, and its write-ahead log holds rows too.
      await openedConnection.queryRows('PRAGMA wal_checkpoint(TRUNCATE)');
    } finally {
      await openedConnection.close();
    }
  }

  return {
    queryRows: (sql, parameters) =>
      enqueue(async () => (await getConnection()).queryRows(sql, parameters)),
    executeBatch: statements =>
      enqueue(async () => (await getConnection()).executeBatch(statements)),
    deleteFile: () =>
      enqueue(async () => {
        // An unreadable file fails this step and must still be deleted.
        await truncateLogAndClose().catch(() => undefined);
        await deleteDatabaseFile(FILE);
      }),
  };
}
