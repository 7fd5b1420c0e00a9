// Writes every table of the city database. The builder, the preview and the
// tests all run it, so it imports nothing from Node.

import type { Database, SqlValue } from 'sql.js';
import { encodePolyline } from '../../src/domain/geometry/polyline';
import type { AreaKind } from '../../src/services/cityDatabase/areas';
import type { CitySource, Polygons } from './citySource';
import { writeGazetteerTables } from './gazetteer/writeGazetteerTables';
import { insertRows } from './insertRows';
import { writeNetworkTables } from './network/writeNetworkTables';

// `rings` holds one polygon: encoded polylines separated by spaces.
const SCHEMA = `
  CREATE TABLE metadata (data_date TEXT);
  CREATE TABLE areas (
    kind TEXT, name TEXT, south REAL, north REAL, west REAL, east REAL,
    rings TEXT
  );`;

function toAreaRows(
  kind: AreaKind,
  name: string,
  polygons: Polygons
): SqlValue[][] {
  return polygons.map(rings => {
    const latitudes = rings.flat().map(([, lat]) => lat);
    const longitudes = rings.flat().map(([lon]) => lon);
    return [
      kind,
      name,
      Math.min(...latitudes),
      Math.max(...latitudes),
      Math.min(...longitudes),
      Math.max(...longitudes),
      rings.map(encodePolyline).join(' '),
    ];
  });
}

/** Writes `source` into the empty `database`. */
export function writeCityDatabase(
  database: Database,
  source: CitySource
): void {
  database.run(SCHEMA);
  insertRows(database, 'metadata', [[source.dataDate]]);
  insertRows(database, 'areas', [
    ...toAreaRows('city_limit', 'Winnipeg', source.cityLimit),
    ...source.plowZones.flatMap(({ zone, polygons }) =>
      toAreaRows('plow_zone', zone, polygons)
    ),
  ]);
  writeGazetteerTables(database, source);
  writeNetworkTables(database, source);
}
