// Queries on the address table, by position and by number.

import type { Coordinates } from '../../domain/geometry/coordinates';
import { cityRuler, measureDistance } from '../../domain/geometry/distance';
import type { GazetteerResult } from '../../domain/places/place';
import type { SqlReader } from '../storage/sqlDatabase';
import {
  fromStoredCoordinates,
  toStoredCoordinates,
} from './storedCoordinates';

export interface AddressRow extends Coordinates {
  entryId: number;
  label: string;
  civicStreetName: string;
  streetNumber: number;
  numberSuffix: string;
  neighbourhood: string;
}

const SELECT_ADDRESSES = `
  SELECT e.id AS entryId, e.label, e.civic_street_name AS civicStreetName,
    a.street_number AS streetNumber, a.number_suffix AS numberSuffix,
    a.lat, a.lon, a.plow_zone AS plowZone, n.name AS neighbourhood
  FROM addresses a
  JOIN entries e ON e.id = a.street_id
  JOIN neighbourhoods n ON n.id = a.neighbourhood_id`;

// The square of the ratio of a degree of longitude to one of latitude.
const LONGITUDE_WEIGHT = Math.cos((49.9 * Math.PI) / 180) ** 2;

export function toAddressResult(
  row: AddressRow,
  isNearestNumber = false
): GazetteerResult {
  const civicNumber = `${row.streetNumber} ${row.numberSuffix}`.trim();
  // "12A" and "12 1/2".
  const numberLabel = civicNumber.replace(/ (?=[A-Z])/, '');
  return {
    id: `address:${row.entryId}:${civicNumber}`,
    kind: 'address',
    label: `${numberLabel} ${row.label}`,
    detail: row.neighbourhood,
    civicAddress: { civicNumber, streetName: row.civicStreetName },
    isNearestNumber,
    ...fromStoredCoordinates(row),
  };
}

/** Returns the nearest address if it is within `radiusMetres` of `point`. */
export async function findAddressWithin(
  database: SqlReader,
  point: Coordinates,
  radiusMetres: number
): Promise<(AddressRow & { plowZone: string }) | null> {
  const [west, south, east, north] = cityRuler.bufferPoint(
    [point.lon, point.lat],
    radiusMetres
  );
  const min = toStoredCoordinates({ lat: south, lon: west });
  const max = toStoredCoordinates({ lat: north, lon: east });
  const { lat, lon } = toStoredCoordinates(point);
  // Street bounds stand in for a spatial index on the addresses.
  const [row] = await database.queryRows<AddressRow & { plowZone: string }>(
    `${SELECT_ADDRESSES}
     WHERE a.street_id IN (
       SELECT street_id FROM street_bounds
       WHERE north >= ? AND south <= ? AND east >= ? AND west <= ?)
     ORDER BY (a.lat - ?) * (a.lat - ?)
       + (a.lon - ?) * (a.lon - ?) * ${LONGITUDE_WEIGHT}
     LIMIT 1`,
    [min.lat, max.lat, min.lon, max.lon, lat, lat, lon, lon]
  );
  return row &&
    measureDistance(point, fromStoredCoordinates(row)) <= radiusMetres
    ? row
    : null;
}

/** Returns the addresses of a street whose numbers are nearest to one. */
export function findNearestNumbers(
  database: SqlReader,
  streetId: number,
  streetNumber: number
): Promise<AddressRow[]> {
  return database.queryRows<AddressRow>(
    `${SELECT_ADDRESSES}
     WHERE a.street_id = ?
     ORDER BY abs(a.street_number - ?), a.street_number, a.number_suffix
     LIMIT 3`,
    [streetId, streetNumber]
  );
}
