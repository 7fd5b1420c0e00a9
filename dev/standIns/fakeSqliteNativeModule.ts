// The native half of react-native-sqlite-storage over sql.js, so that tests
// run the library's real JavaScript. Failures have the iOS module's shapes.

import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlValue } from '../../src/services/storage/sqlDatabase';
import { wrapSqlJsDatabase } from './sqlJsDatabase';

type Callback = (value?: unknown) => void;

interface BatchOptions {
  dbargs: { dbname: string };
  executes: { sql: string; params: SqlValue[] }[];
}

export class FakeSqliteNativeModule {
  private readonly files = new Map<string, Database>();

  constructor(private readonly sqlJs: SqlJsStatic) {}

  open({ name }: { name: string }, onSuccess: Callback): void {
    if (!this.files.has(name)) {
      this.files.set(name, new this.sqlJs.Database());
    }
    onSuccess('Database opened');
  }

  close(_options: unknown, onSuccess: Callback): void {
    onSuccess('DB closed');
  }

  delete(
    { path }: { path: string },
    onSuccess: Callback,
    onFailure: Callback
  ): void {
    if (this.files.delete(path)) {
      onSuccess('DB deleted');
    } else {
      onFailure('The database does not exist on that path');
    }
  }

  async backgroundExecuteSqlBatch(
    { dbargs, executes }: BatchOptions,
    onSuccess: Callback
  ): Promise<void> {
    const file = this.files.get(dbargs.dbname);
    const results = [];
    for (const { sql, params } of executes) {
      try {
        if (!file) {
          throw new Error('No such database, you must open it first');
        }
        const rows = await wrapSqlJsDatabase(file).queryRows(sql, params);
        results.push({ type: 'success', result: { rows } });
      } catch (error) {
        const { message } = error as Error;
        results.push({ type: 'error', result: { message } });
      }
    }
    onSuccess(results);
  }
}
