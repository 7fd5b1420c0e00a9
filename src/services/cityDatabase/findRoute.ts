// The likely route between two points, from the part of the street graph that
// the trip can use.

import intersection from 'lodash-es/intersection';
import { toLonLat } from '../../domain/geometry/coordinates';
import { measureDistance } from '../../domain/geometry/distance';
import {
  getBufferedBox,
  listCellsInBox,
  listCellsInEllipse,
} from '../../domain/routing/cellGrid';
import {
  type RouteRequest,
  searchStreets,
  type StreetRoute,
} from '../../domain/routing/searchStreets';
import type { SqlReader } from '../storage/sqlDatabase';
import { readStreetTiles, type TileSelection } from './streetTiles';

/** Most routes are shorter than this multiple of the straight line, plus the margin. */
const EXPECTED_DETOUR_RATIO = 1.5;
const EXPECTED_DETOUR_MARGIN_METRES = 1000;
/** A driver leaves the arterials only this near either end, or a closure. */
const LOCAL_RADIUS_METRES = 800;
const COLLECTOR_RADIUS_METRES = 2000;

/** Selects the tiles for routes of at most `lengthMetres`. */
function selectTiles(
  { origin, destination, mode, blockedLines = [] }: RouteRequest,
  lengthMetres: number
): TileSelection {
  const from = toLonLat(origin);
  const to = toLonLat(destination);
  const cellIds = listCellsInEllipse(from, to, lengthMetres);
  if (mode !== 'driver') {
    return { arterial: cellIds, collector: cellIds, local: cellIds };
  }
  const listMinorCells = (radiusMetres: number): number[] =>
    intersection(
      cellIds,
      [[from], [to], ...blockedLines].flatMap(line =>
        listCellsInBox(getBufferedBox(line, radiusMetres))
      )
    );
  return {
    arterial: cellIds,
    collector: listMinorCells(COLLECTOR_RADIUS_METRES),
    local: listMinorCells(LOCAL_RADIUS_METRES),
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
  const selection = selectTiles(request, expectedMetres);
  const route = await searchTiles(selection);
  if (!route) {
    return searchTiles();
  }
  if (route.distanceMetres <= expectedMetres) {
    return route;
  }
  // A route this long may have a better alternative farther out, or on a
  // collector between the arterials that were read.
  const wider = selectTiles(request, route.distanceMetres);
  return searchTiles({
    ...wider,
    collector: [...wider.collector, ...selection.arterial],
  });
}
