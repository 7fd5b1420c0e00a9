// The cheapest route through a set of street tiles, found with ngraph.path.

import createGraph, { type Graph } from 'ngraph.graph';
import { nba } from 'ngraph.path';
import {
  type Coordinates,
  type LonLat,
  toLonLat,
} from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';
import { decodePolyline } from '../geometry/polyline';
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

/** A directed link. Its line is decoded only if the route uses it. */
interface Link {
  cost: number;
  getLine: () => LonLat[];
}

type StreetGraph = Graph<LonLat, Link>;

const ORIGIN_ID = -1;
const DESTINATION_ID = -2;
/** High, so that a farther street is joined only to save a real detour. */
const OFF_STREET_COST_PER_METRE = 20;

/** Keeps the cheaper of two parallel links. */
function addLink(
  graph: StreetGraph,
  fromId: number,
  toId: number,
  link: Link
): void {
  const existing = graph.getLink(fromId, toId);
  if (!existing || link.cost < existing.data.cost) {
    graph.addLink(fromId, toId, link);
  }
}

function addEdge(graph: StreetGraph, edge: OpenEdge): void {
  const cost = edge.lengthMetres * edge.costPerMetre;
  addLink(graph, edge.fromId, edge.toId, {
    cost,
    getLine: () => decodePolyline(edge.polyline),
  });
  if (!edge.isOneWay) {
    addLink(graph, edge.toId, edge.fromId, {
      cost,
      getLine: () => decodePolyline(edge.polyline).reverse(),
    });
  }
}

/** A link along `line`, a part of `edge`, plus `gapMetres` off the street. */
function buildPartialLink(
  edge: OpenEdge,
  line: LonLat[],
  gapMetres: number
): Link {
  const cost =
    cityRuler.lineDistance(line) * edge.costPerMetre +
    gapMetres * OFF_STREET_COST_PER_METRE;
  return { cost, getLine: () => line };
}

/** Splits the snapped edge's line at the snapped position. */
function splitAtSnap({ edgeLine, position }: StreetSnap): {
  before: LonLat[];
  after: LonLat[];
} {
  const { index } = cityRuler.pointOnLine(edgeLine, position);
  return {
    before: [...edgeLine.slice(0, index + 1), position],
    after: [position, ...edgeLine.slice(index + 1)],
  };
}

function linkOrigin(graph: StreetGraph, snap: StreetSnap): void {
  const { edge, gapMetres } = snap;
  const { before, after } = splitAtSnap(snap);
  addLink(
    graph,
    ORIGIN_ID,
    edge.toId,
    buildPartialLink(edge, after, gapMetres)
  );
  if (!edge.isOneWay) {
    const link = buildPartialLink(edge, before.reverse(), gapMetres);
    addLink(graph, ORIGIN_ID, edge.fromId, link);
  }
}

function linkDestination(graph: StreetGraph, snap: StreetSnap): void {
  const { edge, gapMetres } = snap;
  const { before, after } = splitAtSnap(snap);
  const forwardLink = buildPartialLink(edge, before, gapMetres);
  addLink(graph, edge.fromId, DESTINATION_ID, forwardLink);
  if (!edge.isOneWay) {
    const link = buildPartialLink(edge, after.reverse(), gapMetres);
    addLink(graph, edge.toId, DESTINATION_ID, link);
  }
}

/** Links an origin and a destination that lie on the same edge. */
function linkWithinEdge(
  graph: StreetGraph,
  start: StreetSnap,
  end: StreetSnap
): void {
  const { edge, edgeLine } = start;
  const isForward =
    cityRuler.lineDistance(splitAtSnap(start).before) <=
    cityRuler.lineDistance(splitAtSnap(end).before);
  if (isForward || !edge.isOneWay) {
    const part = cityRuler.lineSlice(start.position, end.position, edgeLine);
    const line = isForward ? part : part.reverse();
    const link = buildPartialLink(edge, line, start.gapMetres + end.gapMetres);
    addLink(graph, ORIGIN_ID, DESTINATION_ID, link);
  }
}

function buildGraph(tiles: StreetTile[], request: RouteRequest): StreetGraph {
  const { mode, blockedLines = [] } = request;
  const origin = toLonLat(request.origin);
  const destination = toLonLat(request.destination);
  const graph: StreetGraph = createGraph();
  graph.addNode(ORIGIN_ID, origin);
  graph.addNode(DESTINATION_ID, destination);
  for (const { nodes } of tiles) {
    nodes.forEach(([id, lon, lat]) => graph.addNode(id, [lon, lat]));
  }
  const edgesByCell = groupOpenEdges(tiles, mode, blockedLines);
  edgesByCell.forEach(edges => edges.forEach(edge => addEdge(graph, edge)));

  const starts = snapToStreets(origin, edgesByCell);
  starts.forEach(start => linkOrigin(graph, start));
  for (const end of snapToStreets(destination, edgesByCell)) {
    linkDestination(graph, end);
    const start = starts.find(({ edge }) => edge === end.edge);
    if (start) {
      linkWithinEdge(graph, start, end);
    }
  }
  return graph;
}

function removeRepeatedPositions(line: LonLat[]): LonLat[] {
  return line.filter(([lon, lat], index) => {
    const previous = line[index - 1];
    return previous?.[0] !== lon || previous[1] !== lat;
  });
}

/** Returns null when `tiles` hold no route between the request's points. */
export function searchStreets(
  tiles: StreetTile[],
  request: RouteRequest
): StreetRoute | null {
  const graph = buildGraph(tiles, request);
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
    return (next && graph.getLink(node.id, next.id)?.data.getLine()) ?? [];
  });
  const line = [
    toLonLat(request.origin),
    ...removeRepeatedPositions(streetLine),
    toLonLat(request.destination),
  ];
  return { line, distanceMetres: Math.round(cityRuler.lineDistance(line)) };
}
