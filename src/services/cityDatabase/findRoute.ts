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
  createStreetSearch,
  type RouteRequest,
  type StreetRoute,
} from '../../domain/routing/searchStreets';
import type { SqlReader } from '../storage/sqlDatabase';
import { readStreetTiles, type TileSelection } from './streetTiles';

/** Most routes are shorter than this multiple of the straight line, plus the margin. */
const EXPECTED_DETOUR_RATIO = 1.5;
const EXPECTED_DETOUR_MARGIN_METRES = 1000;

/** A driver leaves the arterials only this near either end, or a closure. */
interface MinorStreetRadii {
  localMetres: number;
  collectorMetres: number;
}

/** Tried in order: a rural address can be kilometres from an arterial. */
const RADII_BY_PASS: MinorStreetRadii[] = [
  { localMetres: 800, collectorMetres: 2000 },
  { localMetres: 2000, collectorMetres: 2000 },
  { localMetres: 4000, collectorMetres: 4000 },
];

/** Selects the tiles for routes of at most `lengthMetres`. */
function selectTiles(
  { origin, destination, mode, blockedLines = [] }: RouteRequest,
  lengthMetres: number,
  radii: MinorStreetRadii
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
    collector: listMinorCells(radii.collectorMetres),
    local: listMinorCells(radii.localMetres),
  };
}

/** Returns null when no open street joins the two points. */
export async function findRoute(
  database: SqlReader,
  request: RouteRequest
): Promise<StreetRoute | null> {
  const searchStreets = createStreetSearch(request);
  const loadedSelections: TileSelection[] = [];
  const searchWithTiles = async (
    selection?: TileSelection
  ): Promise<StreetRoute | null> => {
    const tiles = await readStreetTiles(database, selection, loadedSelections);
    if (selection) {
      loadedSelections.push(selection);
    }
    return searchStreets(tiles);
  };

  const expectedMetres =
    measureDistance(request.origin, request.destination) *
      EXPECTED_DETOUR_RATIO +
    EXPECTED_DETOUR_MARGIN_METRES;
  // The other modes read every minor street in their first pass.
  const passCount = request.mode === 'driver' ? RADII_BY_PASS.length : 1;
  for (const radii of RADII_BY_PASS.slice(0, passCount)) {
    const selection = selectTiles(request, expectedMetres, radii);
    const route = await searchWithTiles(selection);
    if (route && route.distanceMetres <= expectedMetres) {
      return route;
    }
    if (route) {
      // A route this long may have a better alternative farther out, or on a
      // collector between the arterials that were read.
      const wider = selectTiles(request, route.distanceMetres, radii);
      return searchWithTiles({
        ...wider,
        collector: [...wider.collector, ...selection.arterial],
      });
    }
  }
  return searchWithTiles();
}
