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
/** Parts of the transitway are classed Arterial or not at all. */
const TRANSITWAY_PATTERN = /Bus Rapid Transit|Transit Corridor|Transitway/;
/** Gated lanes for emergency vehicles, some of them inside rail yards. */
const EMERGENCY_NAME_PATTERN = /^Emerg /;

function getRoadClass(
  { streetName, qualifier, streetClass }: SourceSegment,
  arterialNames: Set<string>
): RoadClass {
  if (
    PATH_QUALIFIER_PATTERN.test(qualifier) ||
    TRANSITWAY_PATTERN.test(`${streetName} ${streetClass}`)
  ) {
    return ROAD_CLASS.path;
  }
  if (FREEWAY_NAME_PATTERN.test(streetName)) {
    return ROAD_CLASS.freeway;
  }
  // The Province's stretches of the City's arterials have no class.
  if (
    streetClass === 'Arterial' ||
    (streetClass === '' && arterialNames.has(streetName))
  ) {
    return ROAD_CLASS.arterial;
  }
  return streetClass === 'Collector' ? ROAD_CLASS.collector : ROAD_CLASS.local;
}

function getModeMask(segment: SourceSegment, roadClass: RoadClass): number {
  if (
    segment.qualifier.startsWith('Railway') ||
    EMERGENCY_NAME_PATTERN.test(segment.streetName)
  ) {
    return 0;
  }
  if (roadClass === ROAD_CLASS.path) {
    return UNMOTORIZED_MODES;
  }
  return roadClass === ROAD_CLASS.freeway
    ? MODE_BITS.driver
    : MODE_BITS.driver | UNMOTORIZED_MODES;
}

/** `arterialNames` holds each street that is classed Arterial somewhere. */
export function classifySegment(
  segment: SourceSegment,
  arterialNames: Set<string>
): SegmentTraits {
  const roadClass = getRoadClass(segment, arterialNames);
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
