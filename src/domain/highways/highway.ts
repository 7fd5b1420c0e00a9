// Highway numbers, and the directions in which the five highways leave the city.

import { CITY_CENTRE, type LonLat } from '../geometry/coordinates';

const HIGHWAYS = ['1', '75', '59', '6', '7'] as const;
const PERIMETER_HIGHWAYS = ['100', '101'];

export type Highway = (typeof HIGHWAYS)[number];
type Direction = 'North' | 'East' | 'South' | 'West';

/** One highway in one direction out of the city. */
export interface Corridor {
  id: string;
  highway: Highway;
  direction: Direction;
  /** A town within the 100 km that the corridor's status covers. */
  destination: string;
}

const CORRIDOR_ROWS: [Highway, Direction, string][] = [
  ['1', 'West', 'Portage'],
  ['1', 'East', 'Richer'],
  ['75', 'South', 'Morris'],
  ['59', 'North', 'Libau'],
  ['59', 'South', 'St. Malo'],
  ['6', 'North', 'St. Laurent'],
  ['7', 'North', 'Teulon'],
];

export const CORRIDORS: Corridor[] = CORRIDOR_ROWS.map(
  ([highway, direction, destination]) => ({
    id: `${highway}-${direction.toLowerCase()}`,
    highway,
    direction,
    destination,
  })
);

/** Returns "1A" for "HWY-1A" or "Hwy 1a", and null for any other road name. */
export function parseHighwayNumber(roadName: string): string | null {
  const match = /^(?:HWY|HIGHWAY|PTH)[\s#.-]*(\d+[A-Z]?)$/i.exec(
    roadName.trim()
  );
  return match?.[1]?.toUpperCase() ?? null;
}

export function isCorridorHighway(highway: string | null): highway is Highway {
  return HIGHWAYS.some(candidate => candidate === highway);
}

export function isPerimeterHighway(highway: string | null): boolean {
  return PERIMETER_HIGHWAYS.some(candidate => candidate === highway);
}

export function isInDirection(
  [lon, lat]: LonLat,
  direction: Direction
): boolean {
  return {
    North: lat >= CITY_CENTRE.lat,
    East: lon >= CITY_CENTRE.lon,
    South: lat < CITY_CENTRE.lat,
    West: lon < CITY_CENTRE.lon,
  }[direction];
}

/** "West to Portage" */
export function formatCorridor({ direction, destination }: Corridor): string {
  return `${direction} to ${destination}`;
}
