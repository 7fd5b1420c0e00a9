// The map region that shows a set of positions.

import { CITY_CENTRE, type LonLat } from '../geometry/coordinates';
import type { MapRegion } from './mapScene';

const MARGIN_FACTOR = 1.5;
const MIN_SPAN_DEGREES = 0.006;
const MAX_COVERED_RATIO = 0.7;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const CITY_REGION: MapRegion = {
  ...CITY_CENTRE,
  latDelta: 0.25,
  lonDelta: 0.35,
};

export function getBounds(positions: LonLat[]): Bounds {
  const lons = positions.map(([lon]) => lon);
  const lats = positions.map(([, lat]) => lat);
  return {
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
  };
}

export function fitRegion(positions: LonLat[]): MapRegion {
  if (positions.length === 0) {
    return CITY_REGION;
  }
  const { west, south, east, north } = getBounds(positions);
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    latDelta: Math.max((north - south) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
    lonDelta: Math.max((east - west) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** Grows `region` northward, so that it lies below the map's top `coveredRatio`. */
export function extendRegionNorth(
  region: MapRegion,
  coveredRatio: number
): MapRegion {
  const latDelta =
    region.latDelta / (1 - Math.min(coveredRatio, MAX_COVERED_RATIO));
  const lat = region.lat + (latDelta - region.latDelta) / 2;
  return { ...region, lat, latDelta };
}
