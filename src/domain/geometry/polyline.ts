// Encoded polylines (precision 5) to and from GeoJSON positions.

import polyline from '@mapbox/polyline';
import type { LonLat } from './coordinates';

export function decodePolyline(encoded: string): LonLat[] {
  return polyline.decode(encoded).map(([lat, lon]) => [lon, lat]);
}

export function encodePolyline(line: LonLat[]): string {
  return polyline.encode(line.map(([lon, lat]) => [lat, lon]));
}
