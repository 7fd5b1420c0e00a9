// The places table.

import type { Place } from '../../domain/places/place';
import { buildPreferenceStatements } from './preferencesRepository';
import type { SqlDatabase, SqlReader } from './sqlDatabase';

interface PlaceRow extends Omit<Place, 'civicAddress'> {
  civicNumber: string | null;
  streetName: string | null;
}

export async function listPlaces(database: SqlReader): Promise<Place[]> {
  const rows = await database.queryRows<PlaceRow>(
    `SELECT id, label, lat, lon, address, civic_number AS civicNumber,
       street_name AS streetName, created_at AS createdAt
     FROM places ORDER BY created_at, id`
  );
  return rows.map(({ civicNumber, streetName, ...place }) => ({
    ...place,
    civicAddress:
      civicNumber && streetName ? { civicNumber, streetName } : null,
  }));
}

/** Inserts or replaces `place`, and makes it home in the same transaction. */
export function savePlace(
  database: SqlDatabase,
  place: Place,
  { isHome = false } = {}
): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR REPLACE INTO places
        (id, label, lat, lon, address, civic_number, street_name, created_at)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      parameters: [
        place.id,
        place.label,
        place.lat,
        place.lon,
        place.address,
        place.civicAddress?.civicNumber ?? null,
        place.civicAddress?.streetName ?? null,
        place.createdAt,
      ],
    },
    ...buildPreferenceStatements(isHome ? { homePlaceId: place.id } : {}),
  ]);
}

/** Deletes a place, its commutes and its role as home, atomically. */
export function deletePlace(
  database: SqlDatabase,
  placeId: string
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'DELETE FROM commutes WHERE origin_place_id = ? OR dest_place_id = ?',
      parameters: [placeId, placeId],
    },
    {
      sql: "DELETE FROM preferences WHERE name = 'homePlaceId' AND value_json = ?",
      parameters: [JSON.stringify(placeId)],
    },
    { sql: 'DELETE FROM places WHERE id = ?', parameters: [placeId] },
  ]);
}
