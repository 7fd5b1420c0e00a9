// Whether one line follows another, as opposed to crossing or touching it.

import type { LonLat } from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';

/** Closure lines are drawn on a lane or a curb, not on the centre line. */
export const MAX_OFFSET_METRES = 10;
/** The tangent of 20°, the widest angle between parallel segments. */
const MAX_SLOPE = 0.36;
/** A closure that overshoots its intersection by less leaves the next block open. */
const MIN_OVERLAP_METRES = 15;

type PlanePoint = [x: number, y: number];
type Segment = [start: PlanePoint, end: PlanePoint];

function listSegments(line: LonLat[]): Segment[] {
  const segments: Segment[] = [];
  let previous: PlanePoint | undefined;
  for (const [lon, lat] of line) {
    const point: PlanePoint = [lon * cityRuler.kx, lat * cityRuler.ky];
    if (previous) {
      segments.push([previous, point]);
    }
    previous = point;
  }
  return segments;
}

/** Measures the part of the first segment that has `other` parallel beside it. */
function measureSegmentOverlap([start, end]: Segment, other: Segment): number {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const cos = (end[0] - start[0]) / length;
  const sin = (end[1] - start[1]) / length;
  // In this frame the segment is the x axis from 0 to `length`.
  const rotatePoint = ([x, y]: PlanePoint): PlanePoint => [
    (x - start[0]) * cos + (y - start[1]) * sin,
    (y - start[1]) * cos - (x - start[0]) * sin,
  ];
  const [x1, y1] = rotatePoint(other[0]);
  const [x2, y2] = rotatePoint(other[1]);
  const slope = (y2 - y1) / (x2 - x1);
  // `slope` is NaN when either segment has no length.
  if (!(Math.abs(slope) <= MAX_SLOPE)) {
    return 0;
  }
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
  }
  if (overlapMetres === 0) {
    return false;
  }
  const shorterMetres = Math.min(
    cityRuler.lineDistance(line),
    cityRuler.lineDistance(otherLine)
  );
  return overlapMetres > Math.min(MIN_OVERLAP_METRES, 0.75 * shorterMetres);
}
