// A database handle that can be closed for good. Work that outlives its
// session, such as a late response, then cannot write to the next session.

import type { SqlDatabase } from './sqlDatabase';

export function createClosableDatabase(
  database: SqlDatabase,
  closeSignal: AbortSignal
): SqlDatabase {
  function assertOpen(): void {
    if (closeSignal.aborted) {
      throw new Error('The database handle belongs to a closed session');
    }
  }

  return {
    async queryRows(sql, parameters) {
      assertOpen();
      return database.queryRows(sql, parameters);
    },
    async executeBatch(statements) {
      assertOpen();
      return database.executeBatch(statements);
    },
  };
}
