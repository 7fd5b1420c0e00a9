// Joins street segments at their end points into a graph. Lines that merely
// cross are not joined, because those crossings are overpasses.

import type { LonLat } from '../../../src/domain/geometry/coordinates';
import { cityRuler } from '../../../src/domain/geometry/distance';
import {
  MAX_EDGE_METRES,
  MODE_BITS,
} from '../../../src/domain/routing/streetGraph';
import type { SourceSegment } from '../citySource';
import { classifySegment, type SegmentTraits } from './classifySegment';
import { findMainComponent } from './findMainComponent';
import { orientCarriageways } from './orientCarriageways';

export interface GraphNode {
  id: number;
  position: LonLat;
}

export interface GraphEdge extends SegmentTraits {
  from: GraphNode;
  to: GraphNode;
  isOneWay: boolean;
  line: LonLat[];
}

const JOIN_DISTANCE_METRES = 0.5;

/** Creates a function that gives positions within 0.5 m the same node. */
function createNodeIndex(): (position: LonLat) => GraphNode {
  const nodesByBucket = new Map<string, GraphNode[]>();
  let nodeCount = 0;
  return position => {
    // Buckets are 1 m square; a node is filed under each one that it can join.
    const x = position[0] * cityRuler.kx;
    const y = position[1] * cityRuler.ky;
    const existing = nodesByBucket
      .get(`${Math.floor(x)},${Math.floor(y)}`)
      ?.find(
        node =>
          cityRuler.distance(node.position, position) <= JOIN_DISTANCE_METRES
      );
    if (existing) {
      return existing;
    }
    const node = { id: nodeCount++, position };
    for (const dx of [-JOIN_DISTANCE_METRES, JOIN_DISTANCE_METRES]) {
      for (const dy of [-JOIN_DISTANCE_METRES, JOIN_DISTANCE_METRES]) {
        const key = `${Math.floor(x + dx)},${Math.floor(y + dy)}`;
        nodesByBucket.set(key, [...(nodesByBucket.get(key) ?? []), node]);
      }
    }
    return node;
  };
}

/** Splits `line` into equal parts of at most MAX_EDGE_METRES. */
function splitLine(line: LonLat[]): LonLat[][] {
  const lengthMetres = cityRuler.lineDistance(line);
  if (lengthMetres <= MAX_EDGE_METRES) {
    return [line];
  }
  const partCount = Math.ceil(lengthMetres / MAX_EDGE_METRES);
  const partMetres = lengthMetres / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    cityRuler.lineSliceAlong(index * partMetres, (index + 1) * partMetres, line)
  );
}

/** Clears each mode's bit on the edges that it could not both reach and leave. */
function closeIslands(edges: GraphEdge[]): void {
  for (const modeBit of Object.values(MODE_BITS)) {
    const modeEdges = edges.filter(({ modeMask }) => modeMask & modeBit);
    const mainNodeIds = findMainComponent(
      modeEdges.map(({ from, to, isOneWay }) => ({
        fromId: from.id,
        toId: to.id,
        isOneWay: isOneWay && modeBit !== MODE_BITS.walker,
      }))
    );
    for (const edge of modeEdges) {
      if (!mainNodeIds.has(edge.from.id) || !mainNodeIds.has(edge.to.id)) {
        edge.modeMask &= ~modeBit;
      }
    }
  }
}

export function buildStreetGraph(segments: SourceSegment[]): GraphEdge[] {
  const getNode = createNodeIndex();
  const edges: GraphEdge[] = [];
  const arterialNames = new Set(
    segments
      .filter(({ streetClass }) => streetClass === 'Arterial')
      .map(({ streetName }) => streetName)
  );
  for (const segment of orientCarriageways(segments)) {
    const { travelDirection } = segment;
    const traits = classifySegment(segment, arterialNames);
    const travelLine =
      travelDirection === 'backward'
        ? [...segment.line].reverse()
        : segment.line;
    for (const line of splitLine(travelLine)) {
      const [start, ...rest] = line;
      const end = rest.at(-1);
      if (start && end) {
        edges.push({
          ...traits,
          from: getNode(start),
          to: getNode(end),
          isOneWay: travelDirection !== 'both',
          line,
        });
      }
    }
  }
  closeIslands(edges);
  return edges.filter(({ modeMask }) => modeMask !== 0);
}
