// Facts about the city database itself.

import type { CalendarDate } from '../../domain/time/winnipegTime';
import type { SqlReader } from '../storage/sqlDatabase';

/** Returns the date of the exports that the database was built from. */
export async function getCityDataDate(
  database: SqlReader
): Promise<CalendarDate> {
  const [row] = await database.queryRows<{ dataDate: CalendarDate }>(
    'SELECT data_date AS dataDate FROM metadata'
  );
  if (!row) {
    throw new Error('The city database has no metadata row');
  }
  return row.dataDate;
}
