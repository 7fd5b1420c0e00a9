// A tree of bounding boxes over a route's segments, so that a scan compares
// only the few segments that are near each disruption.

import type { LonLat } from '../geometry/coordinates';
import { cityRuler } from '../geometry/distance';
import type { Segment } from './closestPoints';

const SEGMENTS_PER_GROUP = 16;
const { kx: METRES_PER_LON, ky: METRES_PER_LAT } = cityRuler;

/** In metres, on the city's plane. */
export interface BoundingBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface BoxedSegment extends Segment {
  /** The index of `start` in its line. */
  startIndex: number;
  box: BoundingBox;
}

export interface LineIndex {
  line: LonLat[];
  /** The distance along the line to the start of each segment. */
  offsetsMetres: number[];
  box: BoundingBox;
  groups: { box: BoundingBox; segments: BoxedSegment[] }[];
}

export function getBoundingBox(positions: LonLat[]): BoundingBox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  positions.forEach(position => {
    west = Math.min(west, position[0]);
    east = Math.max(east, position[0]);
    south = Math.min(south, position[1]);
    north = Math.max(north, position[1]);
  });
  return {
    minX: west * METRES_PER_LON,
    minY: south * METRES_PER_LAT,
    maxX: east * METRES_PER_LON,
    maxY: north * METRES_PER_LAT,
  };
}

export function areBoxesWithin(
  box: BoundingBox,
  other: BoundingBox,
  metres: number
): boolean {
  return (
    box.minX - metres <= other.maxX &&
    box.maxX + metres >= other.minX &&
    box.minY - metres <= other.maxY &&
    box.maxY + metres >= other.minY
  );
}

/** No two points of the boxes are closer than this. */
export function measureBoxGap(box: BoundingBox, other: BoundingBox): number {
  return Math.hypot(
    Math.max(0, box.minX - other.maxX, other.minX - box.maxX),
    Math.max(0, box.minY - other.maxY, other.minY - box.maxY)
  );
}

/** A line of one vertex is one segment without length. */
export function listSegments(line: LonLat[]): BoxedSegment[] {
  return line
    .slice(0, Math.max(1, line.length - 1))
    .map((start, startIndex) => {
      const end = line[startIndex + 1] ?? start;
      const box = {
        minX: Math.min(start[0], end[0]) * METRES_PER_LON,
        minY: Math.min(start[1], end[1]) * METRES_PER_LAT,
        maxX: Math.max(start[0], end[0]) * METRES_PER_LON,
        maxY: Math.max(start[1], end[1]) * METRES_PER_LAT,
      };
      return { start, end, startIndex, box };
    });
}

export function indexLine(line: LonLat[]): LineIndex {
  const segments = listSegments(line);
  const groups: LineIndex['groups'] = [];
  for (let index = 0; index < segments.length; index += SEGMENTS_PER_GROUP) {
    const endIndex = index + SEGMENTS_PER_GROUP;
    groups.push({
      box: getBoundingBox(line.slice(index, endIndex + 1)),
      segments: segments.slice(index, endIndex),
    });
  }
  let lengthMetres = 0;
  const offsetsMetres = segments.map(({ box }) => {
    const offsetMetres = lengthMetres;
    // A segment is the diagonal of its box.
    lengthMetres += Math.hypot(box.maxX - box.minX, box.maxY - box.minY);
    return offsetMetres;
  });
  return { line, offsetsMetres, box: getBoundingBox(line), groups };
}

/** Lists, in order, the segments that may be within `metres` of `box`. */
export function listSegmentsNear(
  index: LineIndex,
  box: BoundingBox,
  metres: number
): BoxedSegment[] {
  const segments: BoxedSegment[] = [];
  for (const group of index.groups) {
    if (areBoxesWithin(group.box, box, metres)) {
      segments.push(
        ...group.segments.filter(segment =>
          areBoxesWithin(segment.box, box, metres)
        )
      );
    }
  }
  return segments;
}

/** Returns the stretch of the line that may be within `metres` of `box`. */
export function sliceLineNear(
  index: LineIndex,
  box: BoundingBox,
  metres: number
): LonLat[] {
  const segments = listSegmentsNear(index, box, metres);
  const [first, last] = [segments[0], segments.at(-1)];
  return first && last
    ? index.line.slice(first.startIndex, last.startIndex + 2)
    : [];
}
