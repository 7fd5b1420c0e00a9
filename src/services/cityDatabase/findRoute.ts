// The likely route between two points, from the part of the street graph that
// the trip can use.

import { toLonLat } from '../../domain/geometry/coordinates';
import { measureDistance } from '../../domain/geometry/distance';
import {
  getBufferedBox,
  listCellsInBox,
  listCellsInEllipse,
} from '../../domain/routing/cellGrid';
import { listCellsBesideLine } from '../../domain/routing/openStreets';
import {
  type RouteRequest,
  searchStreets,
  type StreetRoute,
} from '../../domain/routing/searchStreets';
import type { SqlReader } from '../storage/sqlDatabase';
import { readStreetTiles, type TileSelection } from './streetTiles';

/** Most routes are shorter than this multiple of the straight line, plus the margin. */
const EXPECTED_DETOUR_RATIO = 1.4;
const EXPECTED_DETOUR_MARGIN_METRES = 1000;
/** A driver uses minor streets within this distance of either end. */
const MINOR_STREET_RADIUS_METRES = 1000;

/** Selects the tiles for routes of at most `lengthMetres`. */
function selectTiles(
  { origin, destination, mode, blockedLines = [] }: RouteRequest,
  lengthMetres: number
): TileSelection {
  const from = toLonLat(origin);
  const to = toLonLat(destination);
  const endCellIds = [from, to].flatMap(end =>
    listCellsInBox(getBufferedBox([end], MINOR_STREET_RADIUS_METRES))
  );
  const cellIds = [
    ...endCellIds,
    ...listCellsInEllipse(from, to, lengthMetres),
  ];
  if (mode !== 'driver') {
    return { majorCellIds: cellIds, minorCellIds: cellIds };
  }
  // The way around a closure may be a minor street.
  const detourCellIds = blockedLines
    .flatMap(listCellsBesideLine)
    .filter(cellId => cellIds.includes(cellId));
  return {
    majorCellIds: cellIds,
    minorCellIds: [...endCellIds, ...detourCellIds],
  };
}

/** Returns null when no open street joins the two points. */
export async function findRoute(
  database: SqlReader,
  request: RouteRequest
): Promise<StreetRoute | null> {
  const searchTiles = async (
    selection?: TileSelection
  ): Promise<StreetRoute | null> =>
    searchStreets(await readStreetTiles(database, selection), request);

  const expectedMetres =
    measureDistance(request.origin, request.destination) *
      EXPECTED_DETOUR_RATIO +
    EXPECTED_DETOUR_MARGIN_METRES;
  const route = await searchTiles(selectTiles(request, expectedMetres));
  if (!route) {
    return searchTiles();
  }
  // A route this long may have a better alternative outside the tiles read.
  return route.distanceMetres > expectedMetres
    ? searchTiles(selectTiles(request, route.distanceMetres))
    : route;
}
