// Queries of the bundled transit routes, stops and patterns.

import chunk from 'lodash-es/chunk';
import uniq from 'lodash-es/uniq';
import type { LonLat } from '../../domain/geometry/coordinates';
import { decodePolyline } from '../../domain/geometry/polyline';
import type {
  TransitRoute,
  TransitStop,
} from '../../domain/transit/transitNetwork';
import { cutRideLine, type RideEnd } from '../../domain/transit/transitPattern';
import type { SqlReader } from '../storage/sqlDatabase';

const MAX_PARAMETER_COUNT = 999;

/** Lists every route in the agency's order. */
export function listTransitRoutes(
  database: SqlReader
): Promise<TransitRoute[]> {
  return database.queryRows(
    'SELECT id, name, color FROM transit_routes ORDER BY sort_order'
  );
}

/** Returns each known stop once, in the order of `stopIds`. */
export async function findTransitStops(
  database: SqlReader,
  stopIds: string[]
): Promise<TransitStop[]> {
  const uniqueIds = uniq(stopIds);
  const batches = await Promise.all(
    chunk(uniqueIds, MAX_PARAMETER_COUNT).map(ids =>
      database.queryRows<TransitStop>(
        `SELECT id, name, lat, lon FROM transit_stops
         WHERE id IN (${ids.map(() => '?').join()})`,
        ids
      )
    )
  );
  const stopsById = new Map(batches.flat().map(stop => [stop.id, stop]));
  return uniqueIds.flatMap(id => stopsById.get(id) ?? []);
}

/** Returns one fixed mid-route stop per direction; none for an unknown route. */
export function findSampleStops(
  database: SqlReader,
  routeId: string
): Promise<TransitStop[]> {
  return database.queryRows(
    `SELECT id, name, lat, lon
     FROM transit_sample_stops JOIN transit_stops ON id = stop_id
     WHERE route_id = ? ORDER BY direction_id`,
    [routeId]
  );
}

/** Returns null when no pattern of the route passes `from` and then `to`. */
export async function findRideLine(
  database: SqlReader,
  routeId: string,
  from: RideEnd,
  to: RideEnd
): Promise<LonLat[] | null> {
  const rows = await database.queryRows<{ stops: string; shape: string }>(
    'SELECT stops, shape FROM transit_patterns WHERE route_id = ?',
    [routeId]
  );
  const patterns = rows.map(row => ({
    stops: JSON.parse(row.stops),
    shape: decodePolyline(row.shape),
  }));
  return cutRideLine(patterns, from, to);
}
