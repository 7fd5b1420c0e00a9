// Writes the street graph and the transit network into the city database.

import type { Database } from 'sql.js';
import type { CitySource } from '../citySource';
import { writeStreetTiles } from './writeStreetTiles';
import { writeTransitTables } from './writeTransitTables';

export function writeNetworkTables(
  database: Database,
  source: Pick<CitySource, 'segments' | 'transit'>
): void {
  writeStreetTiles(database, source.segments);
  writeTransitTables(database, source.transit);
}
