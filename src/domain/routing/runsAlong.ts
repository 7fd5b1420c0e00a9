// Whether one line follows another, as opposed to crossing or touching it.

import type { LonLat } from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';

/** Closure lines are drawn on a lane or a curb, not on the centre line. */
export const MAX_OFFSET_METRES = 10;
/** The tangent of 20°, the widest angle between parallel segments. */
const MAX_SLOPE = 0.36;
/** A closure that overshoots its intersection by less leaves the next block open. */
const MIN_OVERLAP_METRES = 15;
/** The share of the shorter line that counts when the overlap is below that. */
const MIN_OVERLAP_RATIO = 0.75;

/** In metres, on the city's plane. */
interface PlaneSegment {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

function listSegments(line: LonLat[]): PlaneSegment[] {
  const { kx, ky } = cityRuler;
  return line.slice(1).map((end, index) => {
    const start = line[index] ?? end;
    return {
      x: start[0] * kx,
      y: start[1] * ky,
      dx: (end[0] - start[0]) * kx,
      dy: (end[1] - start[1]) * ky,
    };
  });
}

/** Measures the part of the first segment that has `other` parallel beside it. */
function measureSegmentOverlap(
  { x, y, dx, dy }: PlaneSegment,
  other: PlaneSegment
): number {
  const dotProduct = other.dx * dx + other.dy * dy;
  const slope = (other.dy * dx - other.dx * dy) / dotProduct;
  // `slope` is NaN when either segment has no length.
  if (!(Math.abs(slope) <= MAX_SLOPE)) {
    return 0;
  }
  // In this frame the segment is the x axis from 0 to `length`.
  const length = Math.hypot(dx, dy);
  const x1 = ((other.x - x) * dx + (other.y - y) * dy) / length;
  const y1 = ((other.y - y) * dx - (other.x - x) * dy) / length;
  const x2 = x1 + dotProduct / length;
  // Where `other` enters and leaves the band; infinite when `slope` is 0.
  const bandX1 = x1 + (-MAX_OFFSET_METRES - y1) / slope;
  const bandX2 = x1 + (MAX_OFFSET_METRES - y1) / slope;
  const overlap =
    Math.min(length, Math.max(x1, x2), Math.max(bandX1, bandX2)) -
    Math.max(0, Math.min(x1, x2), Math.min(bandX1, bandX2));
  return overlap > 0 ? overlap : 0;
}

/**
 * True when `line` and `otherLine` are parallel and at most 10 m apart for
 * 15 m, or for most of the shorter one. Direction is ignored, and a line of
 * one vertex runs along nothing.
 */
export function runsAlong(line: LonLat[], otherLine: LonLat[]): boolean {
  const otherSegments = listSegments(otherLine);
  let overlapMetres = 0;
  for (const segment of listSegments(line)) {
    for (const otherSegment of otherSegments) {
      overlapMetres += measureSegmentOverlap(segment, otherSegment);
    }
    if (overlapMetres > MIN_OVERLAP_METRES) {
      return true;
    }
  }
  if (overlapMetres === 0) {
    return false;
  }
  const shorterMetres = Math.min(
    cityRuler.lineDistance(line),
    cityRuler.lineDistance(otherLine)
  );
  return overlapMetres > MIN_OVERLAP_RATIO * shorterMetres;
}
