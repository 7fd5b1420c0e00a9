// The commutes table.

import type { Commute } from '../../domain/commutes/commute';
import type { SqlDatabase, SqlReader } from './sqlDatabase';

interface CommuteRow extends Omit<Commute, 'route'> {
  routeJson: string | null;
}

export async function listCommutes(database: SqlReader): Promise<Commute[]> {
  const rows = await database.queryRows<CommuteRow>(
    `SELECT id, origin_place_id AS originPlaceId, dest_place_id AS destPlaceId,
       mode, label, route_json AS routeJson
     FROM commutes ORDER BY label COLLATE NOCASE, id`
  );
  return rows.map(({ routeJson, ...commute }) => ({
    ...commute,
    route: routeJson ? JSON.parse(routeJson) : null,
  }));
}

export function saveCommute(
  database: SqlDatabase,
  commute: Commute
): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR REPLACE INTO commutes
        (id, origin_place_id, dest_place_id, mode, label, route_json)
        VALUES (?, ?, ?, ?, ?, ?)`,
      parameters: [
        commute.id,
        commute.originPlaceId,
        commute.destPlaceId,
        commute.mode,
        commute.label,
        commute.route && JSON.stringify(commute.route),
      ],
    },
  ]);
}

export function deleteCommute(
  database: SqlDatabase,
  commuteId: string
): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM commutes WHERE id = ?', parameters: [commuteId] },
  ]);
}
