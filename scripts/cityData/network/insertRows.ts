// Bulk insertion into a sql.js table.

import type { Database, SqlValue } from 'sql.js';

export function insertRows(
  database: Database,
  table: string,
  rows: SqlValue[][]
): void {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const statement = database.prepare(
    `INSERT INTO ${table} VALUES (${firstRow.map(() => '?').join()})`
  );
  rows.forEach(row => statement.run(row));
  statement.free();
}
