// The preferences table: one row per preference that the user has set.

import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../domain/preferences';
import type { SqlDatabase, SqlReader, SqlStatement } from './sqlDatabase';

export async function loadPreferences(
  database: SqlReader
): Promise<Preferences> {
  const rows = await database.queryRows<{ name: string; value_json: string }>(
    'SELECT name, value_json FROM preferences'
  );
  const stored = rows.map(row => [row.name, JSON.parse(row.value_json)]);
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(stored) };
}

/** For a transaction that also changes other tables. */
export function buildPreferenceStatements(
  changes: Partial<Preferences>
): SqlStatement[] {
  return Object.entries(changes).map(([name, value]) => ({
    sql: 'INSERT OR REPLACE INTO preferences (name, value_json) VALUES (?, ?)',
    parameters: [name, JSON.stringify(value)],
  }));
}

export function savePreferences(
  database: SqlDatabase,
  changes: Partial<Preferences>
): Promise<void> {
  return database.executeBatch(buildPreferenceStatements(changes));
}
