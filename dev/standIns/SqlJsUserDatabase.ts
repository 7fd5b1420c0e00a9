// The user database in memory, with access to its file's bytes.

import type { Database, SqlJsStatic } from 'sql.js';
import type {
  SqlStatement,
  SqlValue,
  UserDatabase,
} from '../../src/services/storage/sqlDatabase';
import { Emitter } from './Emitter';
import { wrapSqlJsDatabase } from './sqlJsDatabase';

export class SqlJsUserDatabase implements UserDatabase {
  /** Emits after each write, so that the preview can persist the bytes. */
  readonly changes = new Emitter();
  private readonly sqlJs: SqlJsStatic;
  private database: Database;

  constructor(sqlJs: SqlJsStatic, bytes?: Uint8Array) {
    this.sqlJs = sqlJs;
    this.database = new sqlJs.Database(bytes);
  }

  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return wrapSqlJsDatabase(this.database).queryRows(sql, parameters);
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    await wrapSqlJsDatabase(this.database).executeBatch(statements);
    this.changes.emit();
  }

  async deleteFile(): Promise<void> {
    this.database.close();
    this.database = new this.sqlJs.Database();
    this.changes.emit();
  }

  exportBytes(): Uint8Array {
    return this.database.export();
  }
}
