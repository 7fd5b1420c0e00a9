// Parses the text tables in which the demo city is written.

import type { LonLat } from '../../src/domain/geometry/coordinates';

/** Splits lines into cells at `|`. A cell of `-` is empty. */
export function parseTable(table: string): string[][] {
  return table
    .trim()
    .split('\n')
    .map(row => row.split('|').map(cell => cell.trim().replace(/^-$/, '')));
}

/** Parses "lat,lon". */
export function parsePosition(text: string): LonLat {
  const [lat, lon] = text.split(',');
  return [Number(lon), Number(lat)];
}

/** Parses positions separated by white space. */
export function parsePath(text: string): LonLat[] {
  return text.trim().split(/\s+/).map(parsePosition);
}
