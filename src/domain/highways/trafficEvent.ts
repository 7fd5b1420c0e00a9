// A provincial traffic event or advisory, and which events concern the city.

import type { Disruption, Severity } from '../disruptions/disruption';
import { CITY_CENTRE, type Geometry } from '../geometry/coordinates';
import { measureDistanceToGeometry } from '../geometry/distance';
import { splitSentences } from '../sentences';
import type { IsoInstant } from '../time/winnipegTime';
import { isCorridorHighway, isPerimeterHighway } from './highway';

/** From Portage and Main: the Perimeter, and about 10 km beyond it. */
export const CITY_RADIUS_METRES = 25_000;

const CLOSURE_PATTERN =
  /\ball lanes (are )?closed\b|^(bridge|road|highway) clos(ed|ure)\b/i;
const LANE_PATTERN = /\b(one|single)[ -]lane\b|\blanes? (closed|blocked)\b/i;
const COLLISION_PATTERN = /\b(collision|accident)\b/i;

export interface TrafficEvent extends Disruption {
  /** Null when the road is not a numbered highway. */
  highway: string | null;
  /** "Eastbound from Highway 207 to Highway 12" */
  location: string;
  updatedAt: IsoInstant | null;
}

export interface HighwayAdvisory {
  id: string;
  title: string;
  description: string;
  isImportant: boolean;
  startAt: IsoInstant;
  endAt: IsoInstant | null;
  updatedAt: IsoInstant | null;
}

/** Reads the text, because a weather closure's subtype is only "Caution". */
export function readEventSeverity(texts: string[]): Severity {
  const matches = (pattern: RegExp): boolean =>
    texts.some(text => pattern.test(text));
  if (matches(CLOSURE_PATTERN)) {
    return 3;
  }
  return matches(LANE_PATTERN) || matches(COLLISION_PATTERN) ? 2 : 1;
}

/** Returns the words between "on HWY-1" and the end of that sentence. */
export function readEventLocation(description: string): string {
  const [, location = ''] =
    /\bon HWY-\w+ (?:Both Directions )?(.+)/i.exec(description) ?? [];
  return (splitSentences(location)[0] ?? '').replace(/\bHWY-/g, 'Hwy ');
}

export function measureDistanceFromCity(
  geometry: Geometry | null
): number | null {
  return geometry && measureDistanceToGeometry(CITY_CENTRE, geometry);
}

/** An event with no location is kept if its highway reaches the city. */
export function isNearCity({ geometry, highway }: TrafficEvent): boolean {
  const distanceMetres = measureDistanceFromCity(geometry);
  return distanceMetres === null
    ? isCorridorHighway(highway) || isPerimeterHighway(highway)
    : distanceMetres <= CITY_RADIUS_METRES;
}
