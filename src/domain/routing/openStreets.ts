// Reduces street tiles to the edges that one trip may use.

import type { LonLat } from '../geometry/coordinates';
import { decodePolyline } from '../geometry/polyline';
import { getBufferedBox, listCellsInBox } from './cellGrid';
import { MAX_OFFSET_METRES, runsAlong } from './runsAlong';
import {
  MAX_EDGE_METRES,
  MODE_BITS,
  ROAD_CLASS,
  type RoutingMode,
  type StoredEdge,
  type StreetTile,
} from './streetGraph';
import { getCostPerMetre } from './travelCost';

export interface OpenEdge {
  fromId: number;
  toId: number;
  cost: number;
  costPerMetre: number;
  isOneWay: boolean;
  isFreeway: boolean;
  polyline: string;
}

/** Lists the cells whose edges can lie beside `blockedLine`. */
function listCellsBesideLine(blockedLine: LonLat[]): number[] {
  return listCellsInBox(
    getBufferedBox(blockedLine, MAX_EDGE_METRES / 2 + MAX_OFFSET_METRES)
  );
}

function groupLinesByCell(lines: LonLat[][]): Map<number, LonLat[][]> {
  const linesByCell = new Map<number, LonLat[][]>();
  for (const line of lines) {
    for (const cellId of listCellsBesideLine(line)) {
      linesByCell.set(cellId, [...(linesByCell.get(cellId) ?? []), line]);
    }
  }
  return linesByCell;
}

function isBlocked(polyline: string, blockedLines: LonLat[][]): boolean {
  const line = decodePolyline(polyline);
  return blockedLines.some(blockedLine => runsAlong(line, blockedLine));
}

function toOpenEdge(edge: StoredEdge, mode: RoutingMode): OpenEdge | null {
  const [
    fromId,
    toId,
    lengthMetres,
    roadClass,
    speedLimitKmh,
    modeMask,
    isOneWay,
    polyline,
  ] = edge;
  if ((modeMask & MODE_BITS[mode]) === 0) {
    return null;
  }
  const costPerMetre = getCostPerMetre(mode, roadClass, speedLimitKmh);
  return {
    fromId,
    toId,
    cost: lengthMetres * costPerMetre,
    costPerMetre,
    isOneWay: isOneWay === 1 && mode !== 'walker',
    isFreeway: roadClass === ROAD_CLASS.freeway,
    polyline,
  };
}

/** Groups by cell id the edges that `mode` may use and no line blocks. */
export function groupOpenEdges(
  tiles: StreetTile[],
  mode: RoutingMode,
  blockedLines: LonLat[][]
): Map<number, OpenEdge[]> {
  const blockedLinesByCell = groupLinesByCell(blockedLines);
  const edgesByCell = new Map<number, OpenEdge[]>();
  for (const { cellId, edges } of tiles) {
    const nearbyLines = blockedLinesByCell.get(cellId);
    const openEdges = edgesByCell.get(cellId) ?? [];
    for (const storedEdge of edges) {
      const edge = toOpenEdge(storedEdge, mode);
      if (edge && !(nearbyLines && isBlocked(edge.polyline, nearbyLines))) {
        openEdges.push(edge);
      }
    }
    edgesByCell.set(cellId, openEdges);
  }
  return edgesByCell;
}
