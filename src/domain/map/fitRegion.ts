// The map region that shows a set of positions.

import { CITY_CENTRE, type LonLat } from '../geometry/coordinates';
import type { MapRegion } from './mapScene';

const MARGIN_FACTOR = 1.5;
const MIN_SPAN_DEGREES = 0.006;

export const CITY_REGION: MapRegion = {
  ...CITY_CENTRE,
  latDelta: 0.25,
  lonDelta: 0.35,
};

export function fitRegion(positions: LonLat[]): MapRegion {
  if (positions.length === 0) {
    return CITY_REGION;
  }
  const lons = positions.map(([lon]) => lon);
  const lats = positions.map(([, lat]) => lat);
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    latDelta: Math.max((north - south) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
    lonDelta: Math.max((east - west) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}
