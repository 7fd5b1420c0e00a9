// Writes the tables that search and the reverse lookup read.

import type { Database, SqlValue } from 'sql.js';
import type { Coordinates } from '../../../src/domain/geometry/coordinates';
import { toStoredCoordinates } from '../../../src/services/cityDatabase/storedCoordinates';
import type { CitySource } from '../citySource';
import { insertRows } from '../insertRows';
import { collectEntries, type Entry } from './collectEntries';
import { collectIntersections } from './collectIntersections';
import { collectStreets, type Street } from './collectStreets';
import { buildSearchKeys } from './streetNames';

const SCHEMA = `
  CREATE TABLE neighbourhoods (id INTEGER PRIMARY KEY, name TEXT);
  CREATE TABLE entries (
    id INTEGER PRIMARY KEY, kind TEXT, label TEXT, detail TEXT,
    prominence INTEGER, street_type TEXT, direction TEXT,
    civic_number TEXT, civic_street_name TEXT, lat INTEGER, lon INTEGER
  );
  CREATE TABLE search_keys (
    search_key TEXT, entry_id INTEGER, is_partial INTEGER,
    PRIMARY KEY (search_key, entry_id)
  ) WITHOUT ROWID;
  CREATE TABLE addresses (
    street_id INTEGER, street_number INTEGER, number_suffix TEXT,
    neighbourhood_id INTEGER, plow_zone TEXT, lat INTEGER, lon INTEGER,
    PRIMARY KEY (street_id, street_number, number_suffix)
  ) WITHOUT ROWID;
  CREATE TABLE street_bounds (
    street_id INTEGER PRIMARY KEY,
    south INTEGER, north INTEGER, west INTEGER, east INTEGER
  );
  CREATE TABLE intersections (
    street_id INTEGER, cross_street_id INTEGER, lat INTEGER, lon INTEGER,
    neighbourhood_id INTEGER,
    PRIMARY KEY (street_id, cross_street_id, lat, lon)
  ) WITHOUT ROWID;`;

function toPointColumns(point: Coordinates): number[] {
  const { lat, lon } = toStoredCoordinates(point);
  return [lat, lon];
}

function toEntryRow(entry: Entry, index: number): SqlValue[] {
  return [
    index + 1,
    entry.kind,
    entry.label,
    entry.detail,
    entry.prominence,
    entry.streetType ?? '',
    entry.direction ?? '',
    entry.civicNumber ?? '',
    entry.civicStreetName ?? '',
    ...toPointColumns(entry.point),
  ];
}

function toSearchKeyRows(entry: Entry, index: number): SqlValue[][] {
  const keys = new Map<string, boolean>();
  for (const name of entry.names) {
    for (const [key, isPartial] of buildSearchKeys(name)) {
      keys.set(key, isPartial && (keys.get(key) ?? true));
    }
  }
  return [...keys].map(([key, isPartial]) => [
    key,
    index + 1,
    Number(isPartial),
  ]);
}

function writeLocatedTables(database: Database, streets: Street[]): void {
  const neighbourhoodIds = new Map<string, number>();
  const getNeighbourhoodId = (name: string): number => {
    const id = neighbourhoodIds.get(name) ?? neighbourhoodIds.size;
    neighbourhoodIds.set(name, id);
    return id;
  };
  const addressRows = streets.flatMap(street =>
    street.addresses.map(address => [
      street.id,
      address.streetNumber,
      address.numberSuffix,
      getNeighbourhoodId(address.neighbourhood),
      address.plowZone,
      ...toPointColumns(address),
    ])
  );
  const intersectionRows = collectIntersections(streets).map(intersection => [
    intersection.streetId,
    intersection.crossStreetId,
    ...toPointColumns(intersection),
    getNeighbourhoodId(intersection.neighbourhood),
  ]);
  insertRows(database, 'addresses', addressRows);
  insertRows(database, 'intersections', intersectionRows);
  insertRows(
    database,
    'neighbourhoods',
    [...neighbourhoodIds].map(([name, id]) => [id, name])
  );
  database.run(`
    INSERT INTO street_bounds
    SELECT street_id, min(lat), max(lat), min(lon), max(lon)
    FROM addresses GROUP BY street_id`);
}

export function writeGazetteerTables(
  database: Database,
  source: CitySource
): void {
  const streets = collectStreets(source.addresses, source.segments);
  const entries = collectEntries(streets, source);
  database.run(SCHEMA);
  insertRows(database, 'entries', entries.map(toEntryRow));
  insertRows(database, 'search_keys', entries.flatMap(toSearchKeyRows));
  writeLocatedTables(database, streets);
}
