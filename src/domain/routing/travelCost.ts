// What a metre of street costs each mode. The cheapest metre costs 1, so the
// straight-line distance is an admissible heuristic.

import { ROAD_CLASS, type RoadClass, type RoutingMode } from './streetGraph';

const FASTEST_SPEED_KMH = 80;
/** Beside traffic this fast there is rarely a sidewalk or a bike lane. */
const HIGHWAY_SPEED_KMH = 80;
const HIGHWAY_FACTOR = 2;

const CLASS_FACTORS: Record<RoutingMode, Record<RoadClass, number>> = {
  // Stop signs and turns make minor streets slower than their limit.
  driver: {
    [ROAD_CLASS.path]: 1,
    [ROAD_CLASS.local]: 1.5,
    [ROAD_CLASS.collector]: 1.2,
    [ROAD_CLASS.arterial]: 1,
    [ROAD_CLASS.freeway]: 1,
  },
  cyclist: {
    [ROAD_CLASS.path]: 1.1,
    [ROAD_CLASS.local]: 1,
    [ROAD_CLASS.collector]: 1.1,
    [ROAD_CLASS.arterial]: 1.4,
    [ROAD_CLASS.freeway]: 1,
  },
  walker: {
    [ROAD_CLASS.path]: 1,
    [ROAD_CLASS.local]: 1,
    [ROAD_CLASS.collector]: 1,
    [ROAD_CLASS.arterial]: 1,
    [ROAD_CLASS.freeway]: 1,
  },
};

export function getCostPerMetre(
  mode: RoutingMode,
  roadClass: RoadClass,
  speedLimitKmh: number
): number {
  const classFactor = CLASS_FACTORS[mode][roadClass];
  if (mode === 'driver') {
    return classFactor * Math.max(1, FASTEST_SPEED_KMH / speedLimitKmh);
  }
  return (
    classFactor * (speedLimitKmh >= HIGHWAY_SPEED_KMH ? HIGHWAY_FACTOR : 1)
  );
}
