// Point-in-polygon queries on the city limit and the plow zones.

import pointInPolygon from 'point-in-polygon-hao';
import { type Coordinates, toLonLat } from '../../domain/geometry/coordinates';
import { decodePolyline } from '../../domain/geometry/polyline';
import type { SqlReader } from '../storage/sqlDatabase';

export type AreaKind = 'city_limit' | 'plow_zone';

/** Returns the names of the areas that contain `point`, edges included. */
export async function findAreaNames(
  database: SqlReader,
  kind: AreaKind,
  point: Coordinates
): Promise<string[]> {
  const rows = await database.queryRows<{ name: string; rings: string }>(
    `SELECT name, rings FROM areas
     WHERE kind = ? AND ? BETWEEN south AND north AND ? BETWEEN west AND east`,
    [kind, point.lat, point.lon]
  );
  return rows
    .filter(({ rings }) => {
      const polygon = rings.split(' ').map(decodePolyline);
      return pointInPolygon(toLonLat(point), polygon) !== false;
    })
    .map(row => row.name);
}
