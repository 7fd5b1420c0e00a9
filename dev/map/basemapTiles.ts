// The streets and rivers as canvas paths, grouped into tiles for culling.

import groupBy from 'lodash-es/groupBy';
import memoize from 'lodash-es/memoize';
import {
  CITY_CENTRE,
  type LonLat,
  toCoordinates,
} from '../../src/domain/geometry/coordinates';
import {
  getWorldSize,
  type Point,
  projectToWorld,
} from '../../src/domain/map/viewport';
import type { SqlReader } from '../../src/services/storage/sqlDatabase';
import { RIVER_LINES } from '../demoCity/rivers';
import { listStreetLines } from '../demoCity/streetLines';

/** Paths are in pixels at this zoom, from the city centre, to fit 32-bit floats. */
export const PATH_ZOOM = 14;
/** About 1.6 km, which no street edge spans. */
export const TILE_SIZE = 256;

const CITY_BOUNDS = { west: -97.5, south: 49.6, east: -96.8, north: 50.1 };
const ORIGIN = projectToWorld(CITY_CENTRE);

export interface BasemapTile {
  centre: Point;
  streets: Path2D;
  arterials: Path2D;
}

export interface Basemap {
  rivers: Path2D;
  tiles: BasemapTile[];
}

export function convertWorldToPath({ x, y }: Point): Point {
  const worldSize = getWorldSize(PATH_ZOOM);
  return { x: (x - ORIGIN.x) * worldSize, y: (y - ORIGIN.y) * worldSize };
}

function projectToPath(position: LonLat): Point {
  return convertWorldToPath(projectToWorld(toCoordinates(position)));
}

function getTileCentre([firstPosition = [0, 0]]: LonLat[]): Point {
  const { x, y } = projectToPath(firstPosition);
  return {
    x: Math.round(x / TILE_SIZE) * TILE_SIZE,
    y: Math.round(y / TILE_SIZE) * TILE_SIZE,
  };
}

function buildPath(lines: LonLat[][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    line
      .map(projectToPath)
      .forEach(({ x, y }, index) =>
        index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)
      );
  }
  return path;
}

/** Reads the whole city once; every map shares the result. */
export const loadBasemap = memoize(
  async (database: SqlReader): Promise<Basemap> => {
    const streets = await listStreetLines(database, CITY_BOUNDS, 'all');
    const streetsByTile = groupBy(streets, ({ line }) =>
      JSON.stringify(getTileCentre(line))
    );
    const tiles = Object.entries(streetsByTile).map(([key, tileStreets]) => {
      const buildClassPath = (isArterial: boolean): Path2D =>
        buildPath(
          tileStreets
            .filter(street => street.isArterial === isArterial)
            .map(street => street.line)
        );
      return {
        centre: JSON.parse(key),
        streets: buildClassPath(false),
        arterials: buildClassPath(true),
      };
    });
    return { rivers: buildPath(RIVER_LINES), tiles };
  }
);
