// A part of a line, between two distances along it.

import type { LonLat } from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';

/** The result runs against `line` when `toMetres` is less than `fromMetres`. */
export function sliceLine(
  line: LonLat[],
  fromMetres: number,
  toMetres: number
): LonLat[] {
  if (fromMetres === toMetres) {
    return [cityRuler.along(line, fromMetres)];
  }
  return fromMetres < toMetres
    ? cityRuler.lineSliceAlong(fromMetres, toMetres, line)
    : cityRuler.lineSliceAlong(toMetres, fromMetres, line).reverse();
}
