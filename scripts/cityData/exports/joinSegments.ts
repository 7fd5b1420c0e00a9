// Gives each street segment the attributes of its block and its speed limit.

import type { SourceSegment } from '../citySource';
import type { DatasetRow, RouteInterval } from './datasets';

// Inferred by measurement: Donald St is digitised northward, has code 1 and
// runs south. Swapped codes would leave the graph just as connected.
const TRAVEL_DIRECTIONS = {
  '': 'both',
  '0': 'both',
  '1': 'backward',
  '2': 'forward',
} as const;

function getRouteKey(row: RouteInterval): string {
  return `${row['Street Name']}\n${row['Street Qualifier']}`;
}

/** Returns a lookup of the row that contains the middle of a segment. */
function indexIntervals<Row extends RouteInterval>(
  rows: Row[]
): (segment: RouteInterval) => Row | undefined {
  const rowsByRoute = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getRouteKey(row);
    rowsByRoute.set(key, [...(rowsByRoute.get(key) ?? []), row]);
  }
  return segment => {
    const middle = (segment['Begin Measure'] + segment['End Measure']) / 2;
    return rowsByRoute
      .get(getRouteKey(segment))
      ?.find(
        ({ 'Begin Measure': begin, 'End Measure': end }) =>
          Math.min(begin, end) <= middle && middle <= Math.max(begin, end)
      );
  };
}

export function joinSegments(
  segments: DatasetRow<'segments'>[],
  blocks: DatasetRow<'blocks'>[],
  speedLimits: DatasetRow<'speedLimits'>[]
): SourceSegment[] {
  const findBlock = indexIntervals(blocks);
  const findSpeedLimit = indexIntervals(speedLimits);
  return segments.flatMap(segment => {
    const block = findBlock(segment);
    return segment.Location.map(line => ({
      streetName: segment['Street Name'],
      qualifier: segment['Street Qualifier'],
      streetClass: block?.['Street Class'] ?? '',
      travelDirection: TRAVEL_DIRECTIONS[block?.Oneway ?? ''],
      speedLimitKmh: findSpeedLimit(segment)?.['Speed Limit'] || null,
      line,
    }));
  });
}
