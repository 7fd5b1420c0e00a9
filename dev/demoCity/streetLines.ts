// The city database's streets, as lines for the preview's drawn map.

import type { LonLat } from '../../src/domain/geometry/coordinates';
import { cityRuler } from '../../src/domain/geometry/distance';
import { decodePolyline } from '../../src/domain/geometry/polyline';
import { listCellsInBox } from '../../src/domain/routing/cellGrid';
import {
  MAX_EDGE_METRES,
  ROAD_CLASS,
} from '../../src/domain/routing/streetGraph';
import { readStreetTiles } from '../../src/services/cityDatabase/streetTiles';
import type { SqlReader } from '../../src/services/storage/sqlDatabase';

export interface StreetLine {
  isArterial: boolean;
  line: LonLat[];
}

/** Lists the streets in and just around the bounds; 'major' omits local ones. */
export async function listStreetLines(
  database: SqlReader,
  bounds: { west: number; south: number; east: number; north: number },
  detail: 'major' | 'all'
): Promise<StreetLine[]> {
  const { west, south, east, north } = bounds;
  const cellIds = listCellsInBox(
    cityRuler.bufferBBox([west, south, east, north], MAX_EDGE_METRES / 2)
  );
  const tiles = await readStreetTiles(database, {
    arterial: cellIds,
    collector: cellIds,
    local: detail === 'all' ? cellIds : [],
  });
  return tiles
    .flatMap(({ edges }) => edges)
    .filter(([, , , roadClass]) => roadClass !== ROAD_CLASS.path)
    .map(([, , , roadClass, , , , polyline]) => ({
      isArterial: roadClass >= ROAD_CLASS.arterial,
      line: decodePolyline(polyline),
    }));
}
