// The app's SQL interface over sql.js, binding parameters as Android does.

import type { Database } from 'sql.js';
import type {
  SqlDatabase,
  SqlValue,
} from '../../src/services/storage/sqlDatabase';

// Android binds typed values only for these statements; any other statement
// receives text, with null as ''.
const TYPED_BINDING_PATTERN = /^\s*(INSERT|UPDATE|DELETE)/i;

function runStatement<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[] = []
): Row[] {
  const statement = database.prepare(
    sql,
    TYPED_BINDING_PATTERN.test(sql)
      ? parameters
      : parameters.map(value => String(value ?? ''))
  );
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

export function wrapSqlJsDatabase(database: Database): SqlDatabase {
  return {
    async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
      return runStatement<Row>(database, sql, parameters);
    },
    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        for (const { sql, parameters } of statements) {
          runStatement(database, sql, parameters);
        }
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}
