// The commutes table.

import type { Commute, CommuteRoute } from '../../domain/commutes/commute';
import type { TripEnds } from '../../domain/transit/itinerary';
import type { SqlDatabase, SqlReader } from './sqlDatabase';

const PLACES_AT_POSITION =
  'SELECT id FROM places WHERE ABS(lat - ?) + ABS(lon - ?) < 0.000001';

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

/**
 * Stores `route` only if the row still matches `commute` and its places are
 * still at `ends`, so a late line never restores a deleted commute or undoes an edit.
 */
export function replaceCommuteRoute(
  database: SqlDatabase,
  commute: Commute,
  { origin, destination }: TripEnds,
  route: CommuteRoute | null
): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE commutes SET route_json = ?
        WHERE id = ? AND origin_place_id = ? AND dest_place_id = ? AND mode = ?
          AND IFNULL(route_json, 'null') = ?
          AND origin_place_id IN (${PLACES_AT_POSITION})
          AND dest_place_id IN (${PLACES_AT_POSITION})`,
      parameters: [
        route && JSON.stringify(route),
        commute.id,
        commute.originPlaceId,
        commute.destPlaceId,
        commute.mode,
        JSON.stringify(commute.route),
        origin.lat,
        origin.lon,
        destination.lat,
        destination.lon,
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
