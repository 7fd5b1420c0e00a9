// Gives a direction to the carriageways of divided highways, which the export
// leaves without a one-way code. Otherwise the way around a closed carriageway
// would be the oncoming one.

import groupBy from 'lodash-es/groupBy';
import minBy from 'lodash-es/minBy';
import { cityRuler } from '../../../src/domain/geometry/distance';
import type { SourceSegment } from '../citySource';

/** A divided road is two lines of one name, with these qualifiers. */
const OPPOSITE_QUALIFIERS: Partial<Record<string, string>> = { A: 'B', B: 'A' };
const MAX_MEDIAN_METRES = 60;
/** The sine of 75°: a twin that only continues the segment is not beside it. */
const MIN_SIDE_SINE = 0.97;

/** Traffic keeps right, so the oncoming carriageway is on the driver's left. */
function inferDirection(
  { line }: SourceSegment,
  twins: SourceSegment[]
): SourceSegment['travelDirection'] {
  const middleMetres = cityRuler.lineDistance(line) / 2;
  const middle = cityRuler.along(line, middleMetres);
  const twinPosition = minBy(
    twins.map(twin => cityRuler.pointOnLine(twin.line, middle).point),
    position => cityRuler.distance(middle, position)
  );
  if (
    !twinPosition ||
    cityRuler.distance(middle, twinPosition) > MAX_MEDIAN_METRES
  ) {
    return 'both';
  }
  const heading = cityRuler.bearing(
    middle,
    cityRuler.along(line, middleMetres + 1)
  );
  const turnDegrees = cityRuler.bearing(middle, twinPosition) - heading;
  const rightward = Math.sin((turnDegrees * Math.PI) / 180);
  if (Math.abs(rightward) < MIN_SIDE_SINE) {
    return 'both';
  }
  return rightward < 0 ? 'forward' : 'backward';
}

export function orientCarriageways(segments: SourceSegment[]): SourceSegment[] {
  const segmentsByCarriageway = groupBy(
    segments,
    ({ streetName, qualifier }) => `${streetName} ${qualifier}`
  );
  return segments.map(segment => {
    const { streetName, qualifier, streetClass, travelDirection } = segment;
    const twins =
      segmentsByCarriageway[`${streetName} ${OPPOSITE_QUALIFIERS[qualifier]}`];
    return twins && streetClass === '' && travelDirection === 'both'
      ? { ...segment, travelDirection: inferDirection(segment, twins) }
      : segment;
  });
}
