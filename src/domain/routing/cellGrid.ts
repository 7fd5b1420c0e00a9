// The grid of cells, about 1.1 km square, that partitions the street graph.

import type { LonLat } from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';

type BBox = [west: number, south: number, east: number, north: number];

const CELL_WIDTH_DEGREES = 0.015;
const CELL_HEIGHT_DEGREES = 0.01;
const [GRID_WEST, GRID_SOUTH] = [-97.8, 49.4];
const GRID_SIZE = 100;
/** The distance from a cell's centre that counts as inside the cell. */
const CELL_RADIUS_METRES = 550;

function clampIndex(index: number): number {
  return Math.min(GRID_SIZE - 1, Math.max(0, Math.floor(index)));
}

function getColumn(lon: number): number {
  return clampIndex((lon - GRID_WEST) / CELL_WIDTH_DEGREES);
}

function getRow(lat: number): number {
  return clampIndex((lat - GRID_SOUTH) / CELL_HEIGHT_DEGREES);
}

function getCellCentre(cellId: number): LonLat {
  return [
    GRID_WEST + ((cellId % GRID_SIZE) + 0.5) * CELL_WIDTH_DEGREES,
    GRID_SOUTH + (Math.floor(cellId / GRID_SIZE) + 0.5) * CELL_HEIGHT_DEGREES,
  ];
}

export function getCellId([lon, lat]: LonLat): number {
  return getRow(lat) * GRID_SIZE + getColumn(lon);
}

export function listCellsInBox([west, south, east, north]: BBox): number[] {
  const cellIds: number[] = [];
  for (let row = getRow(south); row <= getRow(north); row++) {
    for (let column = getColumn(west); column <= getColumn(east); column++) {
      cellIds.push(row * GRID_SIZE + column);
    }
  }
  return cellIds;
}

/** Returns the bounding box of `line`, extended by `marginMetres`. */
export function getBufferedBox(line: LonLat[], marginMetres: number): BBox {
  const lons = line.map(([lon]) => lon);
  const lats = line.map(([, lat]) => lat);
  return cityRuler.bufferBBox(
    [
      Math.min(...lons),
      Math.min(...lats),
      Math.max(...lons),
      Math.max(...lats),
    ],
    marginMetres
  );
}

/**
 * Lists the cells that a route of at most `lengthMetres` between `from` and
 * `to` can pass through: an ellipse with those two points as its foci.
 */
export function listCellsInEllipse(
  from: LonLat,
  to: LonLat,
  lengthMetres: number
): number[] {
  const majorAxisMetres = lengthMetres + 2 * CELL_RADIUS_METRES;
  const centre: LonLat = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  return listCellsInBox(getBufferedBox([centre], majorAxisMetres / 2)).filter(
    cellId => {
      const cellCentre = getCellCentre(cellId);
      return (
        cityRuler.distance(from, cellCentre) +
          cityRuler.distance(cellCentre, to) <=
        majorAxisMetres
      );
    }
  );
}
