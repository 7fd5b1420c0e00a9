// The places table.

import type { Place } from '../../domain/places/place';
import { buildPreferenceStatements } from './preferencesRepository';
import type { SqlDatabase, SqlReader, SqlStatement } from './sqlDatabase';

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

function buildUnsetHomeStatement(placeId: string): SqlStatement {
  return {
    sql: "DELETE FROM preferences WHERE name = 'homePlaceId' AND value_json = ?",
    parameters: [JSON.stringify(placeId)],
  };
}

/**
 * Inserts or replaces `place` in one transaction. `isHome` sets or unsets it as
 * home; when omitted, the home is unchanged. Moving a place clears the stored
 * lines of its commutes, which would otherwise end at the old position.
 */
export function savePlace(
  database: SqlDatabase,
  place: Place,
  { isHome }: { isHome?: boolean } = {}
): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE commutes SET route_json = NULL WHERE EXISTS (
        SELECT 1 FROM places
        WHERE places.id = ? AND places.id IN (origin_place_id, dest_place_id)
          AND (lat <> ? OR lon <> ?))`,
      parameters: [place.id, place.lat, place.lon],
    },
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
    ...(isHome === false ? [buildUnsetHomeStatement(place.id)] : []),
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
    buildUnsetHomeStatement(placeId),
    { sql: 'DELETE FROM places WHERE id = ?', parameters: [placeId] },
  ]);
}
