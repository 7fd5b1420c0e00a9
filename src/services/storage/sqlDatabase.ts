// The SQLite operations that the app uses. All SQL must suit SQLite 3.9, the
// version of the oldest supported Android release.

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlReader {
  /**
   * Runs one statement outside a transaction, opening the file if needed.
   * Android binds the `parameters` of a SELECT as text, so a comparison with
   * an expression needs `CAST(? AS REAL)`. BLOB columns are not supported.
   */
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase extends SqlReader {
  /** Runs `statements` in one transaction and rolls back on any error. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface UserDatabase extends SqlDatabase {
  /** Closes and deletes the file; the next statement opens an empty one. */
  deleteFile(): Promise<void>;
}
