// The closest pair of points of two segments, on the city's plane.

import type { LonLat } from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';

const { kx: METRES_PER_LON, ky: METRES_PER_LAT } = cityRuler;

export interface Segment {
  start: LonLat;
  end: LonLat;
}

export interface ClosestPoints {
  /** On the first segment. */
  point: LonLat;
  otherPoint: LonLat;
  gapMetres: number;
}

function interpolate(start: LonLat, end: LonLat, fraction: number): LonLat {
  return [
    start[0] + fraction * (end[0] - start[0]),
    start[1] + fraction * (end[1] - start[1]),
  ];
}

function findCrossing({ start, end }: Segment, other: Segment): LonLat | null {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  const otherDx = other.end[0] - other.start[0];
  const otherDy = other.end[1] - other.start[1];
  const offsetX = other.start[0] - start[0];
  const offsetY = other.start[1] - start[1];
  // Parallel segments give a determinant of 0, so neither fraction is finite.
  const determinant = dx * otherDy - dy * otherDx;
  const fraction = (offsetX * otherDy - offsetY * otherDx) / determinant;
  const otherFraction = (offsetX * dy - offsetY * dx) / determinant;
  const isCrossing =
    fraction >= 0 && fraction <= 1 && otherFraction >= 0 && otherFraction <= 1;
  return isCrossing ? interpolate(start, end, fraction) : null;
}

/** The scan's inner loop: `cityRuler.pointOnLine` is slower. */
function projectPoint(position: LonLat, { start, end }: Segment): LonLat {
  const dx = (end[0] - start[0]) * METRES_PER_LON;
  const dy = (end[1] - start[1]) * METRES_PER_LAT;
  const dotProduct =
    (position[0] - start[0]) * METRES_PER_LON * dx +
    (position[1] - start[1]) * METRES_PER_LAT * dy;
  if (dotProduct <= 0) {
    return start;
  }
  const fraction = dotProduct / (dx * dx + dy * dy);
  return fraction >= 1 ? end : interpolate(start, end, fraction);
}

function pairPoints(point: LonLat, otherPoint: LonLat): ClosestPoints {
  return {
    point,
    otherPoint,
    gapMetres: Math.hypot(
      (point[0] - otherPoint[0]) * METRES_PER_LON,
      (point[1] - otherPoint[1]) * METRES_PER_LAT
    ),
  };
}

export function findClosestPoints(
  segment: Segment,
  other: Segment
): ClosestPoints {
  // Unless the segments cross, one of the two points is the end of a segment.
  const pairs = [
    pairPoints(segment.start, projectPoint(segment.start, other)),
    pairPoints(projectPoint(other.start, segment), other.start),
    pairPoints(projectPoint(other.end, segment), other.end),
    pairPoints(segment.end, projectPoint(segment.end, other)),
  ];
  const crossing = findCrossing(segment, other);
  if (crossing) {
    pairs.push(pairPoints(crossing, projectPoint(crossing, other)));
  }
  return pairs.reduce((closest, pair) =>
    pair.gapMetres < closest.gapMetres ? pair : closest
  );
}
