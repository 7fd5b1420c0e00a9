// The street graph as the city database stores it: one JSON document per tile.

import type { TravelMode } from '../travelMode';

export type RoutingMode = Exclude<TravelMode, 'transit'>;

/** The bit of each mode in an edge's `modeMask`. */
export const MODE_BITS: Record<RoutingMode, number> = {
  driver: 1,
  cyclist: 2,
  walker: 4,
};

export const ROAD_CLASS = {
  path: 0,
  local: 1,
  collector: 2,
  arterial: 3,
  freeway: 4,
} as const;

export type RoadClass = (typeof ROAD_CLASS)[keyof typeof ROAD_CLASS];

/** Each cell has one tile per tier, so a long drive can skip minor streets. */
export const TIERS = ['arterial', 'collector', 'local'] as const;

export type Tier = (typeof TIERS)[number];

export type StoredNode = [id: number, lon: number, lat: number];

/** A one-way edge is travelled from `fromId` to `toId`, as is its polyline. */
export type StoredEdge = [
  fromId: number,
  toId: number,
  lengthMetres: number,
  roadClass: RoadClass,
  speedLimitKmh: number,
  modeMask: number,
  isOneWay: 0 | 1,
  polyline: string,
];

/** One tier's edges whose midpoint is in one cell, with their end nodes. */
export interface StreetTile {
  cellId: number;
  nodes: StoredNode[];
  edges: StoredEdge[];
}

/** Longer segments are split, so an edge extends little beyond its cell. */
export const MAX_EDGE_METRES = 400;
