// Combines segment conditions and closures into one status for each corridor.

import sortBy from 'lodash-es/sortBy';
import upperFirst from 'lodash-es/upperFirst';
import { isImminent, isInEffect } from '../disruptions/relevance';
import {
  type Geometry,
  getGeometryParts,
  toLonLat,
} from '../geometry/coordinates';
import type { IsoInstant } from '../time/winnipegTime';
import type { Camera } from './camera';
import { type Corridor, isInDirection, isPerimeterHighway } from './highway';
import {
  classifyCondition,
  CLOSED,
  type HighwayCondition,
  NO_REPORT,
  ROAD_LEVELS,
  type RoadStatus,
} from './roadCondition';
import {
  CITY_RADIUS_METRES,
  measureDistanceFromCity,
  type TrafficEvent,
} from './trafficEvent';

const RANGE_METRES = 100_000;

/** A long closure can have one point, at its far end, so its text counts too. */
const CITY_EDGE_PATTERN =
  /\b(Winnipeg(?! River| Beach)|Perimeter|Headingley|Deacon'?s Corner)\b/i;

const UNCONFIRMED: RoadStatus = { level: 'unknown', label: "Can't confirm" };
const CLOSING: RoadStatus = { level: 'poor', label: 'Closing soon' };

export interface Located<Item> {
  item: Item;
  /** From Portage and Main; null when the provider gives no location. */
  distanceMetres: number | null;
}

/** The segment or closure that gives a corridor its status. */
export interface Finding {
  status: RoadStatus;
  location: string;
  updatedAt: IsoInstant | null;
}

export interface CorridorRoad {
  corridor: Corridor;
  /** The whole highway in this direction, outward from the city. */
  segments: Located<HighwayCondition>[];
  events: Located<TrafficEvent>[];
}

function sortOutward<Item extends { geometry: Geometry | null }>(
  items: Item[]
): Located<Item>[] {
  return sortBy(
    items.map(item => ({
      item,
      distanceMetres: measureDistanceFromCity(item.geometry),
    })),
    located => located.distanceMetres ?? Infinity
  );
}

/** An item with no location could be on either side, so it counts on both. */
function locateOnCorridor<
  Item extends { highway: string | null; geometry: Geometry | null },
>(items: Item[], { highway, direction }: Corridor): Located<Item>[] {
  const isOnCorridor = ({ geometry }: Item): boolean =>
    !geometry ||
    getGeometryParts(geometry)
      .flat()
      .some(position => isInDirection(position, direction));
  return sortOutward(
    items.filter(item => item.highway === highway && isOnCorridor(item))
  );
}

export function buildCorridorRoad(
  corridor: Corridor,
  conditions: HighwayCondition[],
  events: TrafficEvent[]
): CorridorRoad {
  return {
    corridor,
    segments: locateOnCorridor(conditions, corridor),
    events: locateOnCorridor(events, corridor),
  };
}

function addGeometry(camera: Camera): Camera & { geometry: Geometry } {
  return {
    ...camera,
    geometry: { type: 'Point', coordinates: toLonLat(camera) },
  };
}

export function selectCorridorCameras(
  cameras: Camera[],
  corridor: Corridor
): Located<Camera>[] {
  return locateOnCorridor(cameras.map(addGeometry), corridor);
}

export function selectCityCameras(cameras: Camera[]): Located<Camera>[] {
  return sortOutward(cameras.map(addGeometry)).filter(
    ({ distanceMetres }) => (distanceMetres ?? Infinity) <= CITY_RADIUS_METRES
  );
}

export function isInRange({ distanceMetres }: Located<unknown>): boolean {
  return distanceMetres === null || distanceMetres <= RANGE_METRES;
}

function isImminentClosure(event: TrafficEvent, now: number): boolean {
  return event.type === 'road_closure' && isImminent(event, now);
}

/** "From Headingley to Elie" reads "Headingley to Elie". */
function formatExtent(text: string): string {
  return upperFirst(text.replace(/^from /i, ''));
}

export function formatSegment({ segment }: HighwayCondition): string {
  return formatExtent(segment) || 'Unnamed section';
}

/**
 * Returns the worst segment or closure within 100 km; the nearest of equals.
 * `isConfirmed` is false unless conditions and closures are both current.
 */
export function findWorst(
  { segments, events }: CorridorRoad,
  isConfirmed: boolean,
  now: number
): Finding {
  const closures = events
    .filter(
      event =>
        isInRange(event) || CITY_EDGE_PATTERN.test(event.item.description)
    )
    .filter(({ item }) => isImminentClosure(item, now))
    .map(({ item }) => ({
      status: isInEffect(item, now) ? CLOSED : CLOSING,
      location: formatExtent(item.location),
      updatedAt: item.updatedAt,
    }));
  const conditions = segments.filter(isInRange).map(({ item }) => ({
    status: classifyCondition(item),
    location: formatSegment(item),
    updatedAt: item.updatedAt,
  }));
  const [worst = { status: NO_REPORT, location: '', updatedAt: null }] = sortBy(
    [...closures, ...conditions],
    ({ status }) => ROAD_LEVELS.indexOf(status.level)
  );
  if (worst.status.level !== 'good') {
    return worst;
  }
  // Every segment is good, so no single one is worth naming.
  return {
    ...worst,
    status: isConfirmed ? worst.status : UNCONFIRMED,
    location: '',
  };
}

export function selectPerimeterClosures(
  events: TrafficEvent[],
  now: number
): TrafficEvent[] {
  return events.filter(
    event => isPerimeterHighway(event.highway) && isImminentClosure(event, now)
  );
}
