// The demo city's plow zones: a grid of rectangles lettered from the north-west.

import type { CitySource } from '../../scripts/cityData/citySource';
import type { LonLat } from '../../src/domain/geometry/coordinates';

const ZONE_LETTERS = 'ABCDEFGHIJKLMNOPQRST';
const COLUMN_COUNT = 4;
const [WEST, NORTH] = [-97.37, 50];
const ZONE_WIDTH_DEGREES = 0.105;
const ZONE_HEIGHT_DEGREES = 0.06;

export function getDemoPlowZone([lon, lat]: LonLat): string {
  const row = Math.floor((NORTH - lat) / ZONE_HEIGHT_DEGREES);
  const column = Math.floor((lon - WEST) / ZONE_WIDTH_DEGREES);
  return ZONE_LETTERS.charAt(row * COLUMN_COUNT + column);
}

export function buildDemoPlowZones(): CitySource['plowZones'] {
  return [...ZONE_LETTERS].map((zone, index) => {
    const west = WEST + (index % COLUMN_COUNT) * ZONE_WIDTH_DEGREES;
    const north =
      NORTH - Math.floor(index / COLUMN_COUNT) * ZONE_HEIGHT_DEGREES;
    const east = west + ZONE_WIDTH_DEGREES;
    const south = north - ZONE_HEIGHT_DEGREES;
    const ring: LonLat[] = [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ];
    return { zone, polygons: [[ring]] };
  });
}
