// Places a pattern's stops along its shape. The feed has no distances, and a
// shape can pass one place twice, so the nearest point alone is not enough.

import minBy from 'lodash-es/minBy';
import type { LonLat } from '../../../src/domain/geometry/coordinates';
import { cityRuler } from '../../../src/domain/geometry/distance';

/** One stop on one shape segment, after the best placement of earlier stops. */
interface Placement {
  offsetMetres: number;
  totalGapMetres: number;
  previous: Placement | undefined;
}

interface ShapeSegment {
  start: LonLat;
  end: LonLat;
  offsetMetres: number;
}

function listShapeSegments(shape: LonLat[]): ShapeSegment[] {
  const segments: ShapeSegment[] = [];
  let offsetMetres = 0;
  shape.forEach((end, index) => {
    const start = shape[index - 1];
    if (start) {
      segments.push({ start, end, offsetMetres });
      offsetMetres += cityRuler.distance(start, end);
    }
  });
  return segments;
}

/**
 * Returns each stop's distance along `shape`: the non-decreasing assignment
 * with the least total distance from stops to shape, by dynamic programming.
 */
export function locateStops(stops: LonLat[], shape: LonLat[]): number[] {
  const segments = listShapeSegments(shape);
  let placements: Placement[] = [];
  for (const stop of stops) {
    const earlierPlacements = placements;
    let previous: Placement | undefined;
    placements = segments.map(({ start, end, offsetMetres }, index) => {
      const earlier = earlierPlacements[index];
      if (
        earlier &&
        earlier.totalGapMetres < (previous?.totalGapMetres ?? Infinity)
      ) {
        previous = earlier;
      }
      const { point } = cityRuler.pointOnLine([start, end], stop);
      const nearestOffset = offsetMetres + cityRuler.distance(start, point);
      const backtrackMetres = Math.max(
        0,
        (previous?.offsetMetres ?? 0) - nearestOffset
      );
      return {
        offsetMetres: nearestOffset + backtrackMetres,
        totalGapMetres:
          (previous?.totalGapMetres ?? 0) +
          cityRuler.distance(stop, point) +
          backtrackMetres,
        previous,
      };
    });
  }
  const offsets: number[] = [];
  let placement = minBy(placements, ({ totalGapMetres }) => totalGapMetres);
  for (; placement; placement = placement.previous) {
    offsets.unshift(Math.floor(placement.offsetMetres));
  }
  return offsets;
}
