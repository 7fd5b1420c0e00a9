// Finds where a point joins the street graph.

import type { LonLat } from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';
import { decodePolyline } from '../geometry/polyline';
import { getBufferedBox, listCellsInBox } from './cellGrid';
import type { OpenEdge } from './openStreets';
import { MAX_EDGE_METRES } from './streetGraph';

/** The larger radius reaches the rural addresses farthest from a street. */
const SEARCH_RADII_METRES = [100, 1500];
/** A slightly farther street may be the one that the address fronts. */
const CANDIDATE_MARGIN_METRES = 40;

export interface StreetSnap {
  edge: OpenEdge;
  edgeLine: LonLat[];
  /** The distance along `edgeLine` of its position nearest the point. */
  offsetMetres: number;
  /** The distance from the point to that position. */
  gapMetres: number;
}

function snapToEdge(point: LonLat, edge: OpenEdge): StreetSnap {
  const edgeLine = decodePolyline(edge.polyline);
  const { point: nearest, index } = cityRuler.pointOnLine(edgeLine, point);
  return {
    edge,
    edgeLine,
    offsetMetres: cityRuler.lineDistance([
      ...edgeLine.slice(0, index + 1),
      nearest,
    ]),
    gapMetres: cityRuler.distance(point, nearest),
  };
}

/** Lists the edges nearest `point`, never a freeway; empty beyond 1.5 km. */
export function snapToStreets(
  point: LonLat,
  edgesByCell: Map<number, OpenEdge[]>
): StreetSnap[] {
  for (const radiusMetres of SEARCH_RADII_METRES) {
    const box = getBufferedBox([point], radiusMetres + MAX_EDGE_METRES / 2);
    const snaps = listCellsInBox(box)
      .flatMap(cellId => edgesByCell.get(cellId) ?? [])
      .filter(edge => !edge.isFreeway)
      .map(edge => snapToEdge(point, edge));
    const nearestMetres = Math.min(...snaps.map(snap => snap.gapMetres));
    if (nearestMetres <= radiusMetres) {
      return snaps.filter(
        snap => snap.gapMetres <= nearestMetres + CANDIDATE_MARGIN_METRES
      );
    }
  }
  return [];
}
