// Writes the street graph as JSON tiles, so that a route reads few rows.

import groupBy from 'lodash-es/groupBy';
import round from 'lodash-es/round';
import uniq from 'lodash-es/uniq';
import type { Database } from 'sql.js';
import { cityRuler } from '../../../src/domain/geometry/distance';
import { encodePolyline } from '../../../src/domain/geometry/polyline';
import { getCellId } from '../../../src/domain/routing/cellGrid';
import {
  ROAD_CLASS,
  type StoredEdge,
  type StoredNode,
  type Tier,
  TIERS,
} from '../../../src/domain/routing/streetGraph';
import type { SourceSegment } from '../citySource';
import {
  buildStreetGraph,
  type GraphEdge,
  type GraphNode,
} from './buildStreetGraph';
import { insertRows } from '../insertRows';

const SCHEMA = `
  CREATE TABLE street_tiles (
    tier TEXT NOT NULL,
    cell_id INTEGER NOT NULL,
    nodes TEXT NOT NULL,
    edges TEXT NOT NULL,
    PRIMARY KEY (tier, cell_id)
  )`;

function toStoredNode({ id, position: [lon, lat] }: GraphNode): StoredNode {
  return [id, round(lon, 5), round(lat, 5)];
}

function toStoredEdge(edge: GraphEdge): StoredEdge {
  const { from, to, line } = edge;
  return [
    from.id,
    to.id,
    Math.ceil(cityRuler.lineDistance(line)),
    edge.roadClass,
    edge.speedLimitKmh,
    edge.modeMask,
    edge.isOneWay ? 1 : 0,
    encodePolyline([from.position, ...line.slice(1, -1), to.position]),
  ];
}

function getTier({ roadClass }: GraphEdge): Tier {
  if (roadClass >= ROAD_CLASS.arterial) {
    return 'arterial';
  }
  return roadClass === ROAD_CLASS.collector ? 'collector' : 'local';
}

function getMidpointCellId({ line }: GraphEdge): number {
  return getCellId(cityRuler.along(line, cityRuler.lineDistance(line) / 2));
}

export function writeStreetTiles(
  database: Database,
  segments: SourceSegment[]
): void {
  database.run(SCHEMA);
  const edges = buildStreetGraph(segments);
  for (const tier of TIERS) {
    const edgesByCell = groupBy(
      edges.filter(edge => getTier(edge) === tier),
      getMidpointCellId
    );
    const rows = Object.entries(edgesByCell).map(([cellId, cellEdges]) => {
      const nodes = uniq(cellEdges.flatMap(({ from, to }) => [from, to]));
      return [
        tier,
        Number(cellId),
        JSON.stringify(nodes.map(toStoredNode)),
        JSON.stringify(cellEdges.map(toStoredEdge)),
      ];
    });
    insertRows(database, 'street_tiles', rows);
  }
}
