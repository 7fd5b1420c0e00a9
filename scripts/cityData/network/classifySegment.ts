// Decides a street segment's road class, speed and permitted modes.

import {
  MODE_BITS,
  ROAD_CLASS,
  type RoadClass,
} from '../../../src/domain/routing/streetGraph';
import type { SourceSegment } from '../citySource';

export interface SegmentTraits {
  roadClass: RoadClass;
  speedLimitKmh: number;
  modeMask: number;
}

const DEFAULT_SPEED_KMH = 50;
const DEFAULT_FREEWAY_SPEED_KMH = 80;
const UNMOTORIZED_MODES = MODE_BITS.cyclist | MODE_BITS.walker;

/** The export gives freeways no class, so they are known by name. */
const FREEWAY_NAME_PATTERN = /^(Perimeter|PTH) \d|^Centreport Canada| Fwy$/i;
const PATH_QUALIFIER_PATTERN = /^(Transit_)?Walk/;

function getRoadClass(segment: SourceSegment): RoadClass {
  if (PATH_QUALIFIER_PATTERN.test(segment.qualifier)) {
    return ROAD_CLASS.path;
  }
  if (FREEWAY_NAME_PATTERN.test(segment.streetName)) {
    return ROAD_CLASS.freeway;
  }
  switch (segment.streetClass) {
    case 'Arterial':
      return ROAD_CLASS.arterial;
    case 'Collector':
    case '':
      return ROAD_CLASS.collector;
    default:
      return ROAD_CLASS.local;
  }
}

function getModeMask(segment: SourceSegment, roadClass: RoadClass): number {
  if (segment.qualifier.startsWith('Railway')) {
    return 0;
  }
  if (
    roadClass === ROAD_CLASS.path ||
    segment.streetClass === 'Bus Rapid Transit'
  ) {
    return UNMOTORIZED_MODES;
  }
  return roadClass === ROAD_CLASS.freeway
    ? MODE_BITS.driver
    : MODE_BITS.driver | UNMOTORIZED_MODES;
}

export function classifySegment(segment: SourceSegment): SegmentTraits {
  const roadClass = getRoadClass(segment);
  const defaultSpeedKmh =
    roadClass === ROAD_CLASS.freeway
      ? DEFAULT_FREEWAY_SPEED_KMH
      : DEFAULT_SPEED_KMH;
  return {
    roadClass,
    speedLimitKmh: segment.speedLimitKmh || defaultSpeedKmh,
    modeMask: getModeMask(segment, roadClass),
  };
}
