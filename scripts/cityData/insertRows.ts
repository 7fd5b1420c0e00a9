// Bulk insertion into a sql.js database.

import type { Database, SqlValue } from 'sql.js';

/** Each row lists a value for every column of `table`, in column order. */
export function insertRows(
  database: Database,
  table: string,
  rows: SqlValue[][]
): void {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const placeholders = firstRow.map(() => '?').join(', ');
  const statement = database.prepare(
    `INSERT INTO ${table} VALUES (${placeholders})`
  );
  database.run('SAVEPOINT insert_rows');
  rows.forEach(row => statement.run(row));
  database.run('RELEASE insert_rows');
  statement.free();
}
