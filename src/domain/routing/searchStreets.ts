// The cheapest route through a set of street tiles, found with ngraph.path.

import createGraph, { type Graph, type Link } from 'ngraph.graph';
import { nba } from 'ngraph.path';
import {
  type Coordinates,
  type LonLat,
  toLonLat,
} from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';
import { decodePolyline, encodePolyline } from '../geometry/polyline';
import { sliceLine } from './sliceLine';
import { groupOpenEdges, type OpenEdge } from './openStreets';
import { snapToStreets, type StreetSnap } from './snapToStreets';
import type { RoutingMode, StreetTile } from './streetGraph';

export interface RouteRequest {
  origin: Coordinates;
  destination: Coordinates;
  mode: RoutingMode;
  /** Streets that run along one of these lines are not used. */
  blockedLines?: LonLat[][];
}

export interface StreetRoute {
  /** Starts at the origin and ends at the destination. */
  line: LonLat[];
  distanceMetres: number;
}

/** Both links of a two-way street share one; its polyline starts at `fromId`. */
type LinkData = Pick<OpenEdge, 'fromId' | 'cost' | 'polyline'>;
type StreetGraph = Graph<LonLat, LinkData>;

const ORIGIN_ID = -1;
const DESTINATION_ID = -2;
/** High, so that a farther street is joined only to save a real detour. */
const OFF_STREET_COST_PER_METRE = 20;

/** Keeps the cheaper of two parallel links. */
function addLink(
  graph: StreetGraph,
  fromId: number,
  toId: number,
  data: LinkData
): void {
  const existing = graph.getLink(fromId, toId);
  if (!existing || data.cost < existing.data.cost) {
    graph.addLink(fromId, toId, data);
  }
}

/** A node with its distance along one edge and its distance from that edge. */
interface EdgePoint {
  nodeId: number;
  offsetMetres: number;
  gapMetres: number;
}

/** Links two points of the snapped edge, unless that is the wrong way. */
function linkAlongEdge(
  graph: StreetGraph,
  { edge, edgeLine }: StreetSnap,
  from: EdgePoint,
  to: EdgePoint
): void {
  const signedMetres = to.offsetMetres - from.offsetMetres;
  if (signedMetres < 0 && edge.isOneWay) {
    return;
  }
  const line = sliceLine(edgeLine, from.offsetMetres, to.offsetMetres);
  addLink(graph, from.nodeId, to.nodeId, {
    fromId: from.nodeId,
    cost:
      Math.abs(signedMetres) * edge.costPerMetre +
      (from.gapMetres + to.gapMetres) * OFF_STREET_COST_PER_METRE,
    polyline: encodePolyline(line),
  });
}

function toEdgePoint(nodeId: number, snap: StreetSnap): EdgePoint {
  return { nodeId, offsetMetres: snap.offsetMetres, gapMetres: snap.gapMetres };
}

function listEdgeEnds({ edge, edgeLine }: StreetSnap): EdgePoint[] {
  const lengthMetres = cityRuler.lineDistance(edgeLine);
  return [
    { nodeId: edge.fromId, offsetMetres: 0, gapMetres: 0 },
    { nodeId: edge.toId, offsetMetres: lengthMetres, gapMetres: 0 },
  ];
}

function linkTripEnds(
  graph: StreetGraph,
  originSnaps: StreetSnap[],
  destinationSnaps: StreetSnap[]
): void {
  for (const snap of originSnaps) {
    const origin = toEdgePoint(ORIGIN_ID, snap);
    listEdgeEnds(snap).forEach(end => linkAlongEdge(graph, snap, origin, end));
  }
  for (const snap of destinationSnaps) {
    const originsOnEdge = originSnaps
      .filter(({ edge }) => edge === snap.edge)
      .map(originSnap => toEdgePoint(ORIGIN_ID, originSnap));
    for (const start of [...listEdgeEnds(snap), ...originsOnEdge]) {
      linkAlongEdge(graph, snap, start, toEdgePoint(DESTINATION_ID, snap));
    }
  }
}

function addStreets(
  graph: StreetGraph,
  tiles: StreetTile[],
  edges: OpenEdge[]
): void {
  for (const { nodes } of tiles) {
    nodes.forEach(([id, lon, lat]) => graph.addNode(id, [lon, lat]));
  }
  for (const edge of edges) {
    addLink(graph, edge.fromId, edge.toId, edge);
    if (!edge.isOneWay) {
      addLink(graph, edge.toId, edge.fromId, edge);
    }
  }
}

/** Discards the links of an earlier snap: `edgesByCell` may hold a nearer street. */
function replaceTripEnds(
  graph: StreetGraph,
  edgesByCell: Map<number, OpenEdge[]>,
  request: RouteRequest
): void {
  const origin = toLonLat(request.origin);
  const destination = toLonLat(request.destination);
  graph.removeNode(ORIGIN_ID);
  graph.removeNode(DESTINATION_ID);
  graph.addNode(ORIGIN_ID, origin);
  graph.addNode(DESTINATION_ID, destination);
  linkTripEnds(
    graph,
    snapToStreets(origin, edgesByCell),
    snapToStreets(destination, edgesByCell)
  );
}

function decodeLink({ fromId, data }: Link<LinkData>): LonLat[] {
  const line = decodePolyline(data.polyline);
  return fromId === data.fromId ? line : line.reverse();
}

function removeRepeatedPositions(line: LonLat[]): LonLat[] {
  return line.filter(([lon, lat], index) => {
    const previous = line[index - 1];
    return previous?.[0] !== lon || previous[1] !== lat;
  });
}

function findCheapestRoute(
  graph: StreetGraph,
  request: RouteRequest
): StreetRoute | null {
  const pathFinder = nba(graph, {
    oriented: true,
    distance: (_from, _to, link) => link.data.cost,
    heuristic: (from, to) => cityRuler.distance(from.data, to.data),
  });
  // The path finder lists the nodes from the destination back to the origin.
  const nodes = [...pathFinder.find(ORIGIN_ID, DESTINATION_ID)].reverse();
  if (nodes.length === 0) {
    return null;
  }
  const streetLine = nodes.flatMap((node, index) => {
    const next = nodes[index + 1];
    const link = next && graph.getLink(node.id, next.id);
    return link ? decodeLink(link) : [];
  });
  const line = [
    toLonLat(request.origin),
    ...removeRepeatedPositions(streetLine),
    toLonLat(request.destination),
  ];
  return { line, distanceMetres: Math.round(cityRuler.lineDistance(line)) };
}

/**
 * Returns a function that adds `tiles` to those of its earlier calls and
 * searches them all. Its result is null when they hold no route for `request`.
 */
export function createStreetSearch(
  request: RouteRequest
): (tiles: StreetTile[]) => StreetRoute | null {
  const { mode, blockedLines = [] } = request;
  const graph: StreetGraph = createGraph();
  const edgesByCell = new Map<number, OpenEdge[]>();
  return tiles => {
    const addedEdgesByCell = groupOpenEdges(tiles, mode, blockedLines);
    addedEdgesByCell.forEach((edges, cellId) =>
      edgesByCell.set(cellId, edges.concat(edgesByCell.get(cellId) ?? []))
    );
    addStreets(graph, tiles, [...addedEdgesByCell.values()].flat());
    replaceTripEnds(graph, edgesByCell, request);
    return findCheapestRoute(graph, request);
  };
}
