// Turns the street table into connected streets with named junctions.

import minBy from 'lodash-es/minBy';
import once from 'lodash-es/once';
import sortBy from 'lodash-es/sortBy';
import type { LonLat } from '../../src/domain/geometry/coordinates';
import { cityRuler } from '../../src/domain/geometry/distance';
import { sliceLine } from '../../src/domain/routing/sliceLine';
import { STREET_TABLE } from './streetTable';
import { parsePath, parseTable } from './textTable';

export interface Junction {
  crossStreetName: string;
  /** The distance along the street's line. */
  offsetMetres: number;
}

export interface DemoStreet {
  name: string;
  /** "freeway", "arterial", "collector" or "local". */
  kind: string;
  isOneWay: boolean;
  /** The first and last civic numbers; empty for a street without addresses. */
  numberRange: number[];
  line: LonLat[];
  /** In order along `line`. */
  junctions: Junction[];
}

interface Leg {
  street: DemoStreet;
  start: LonLat;
  end: LonLat;
  offsetMetres: number;
  lengthMetres: number;
}

/** A street that ends this near another one ends on it. */
const END_SNAP_METRES = 70;
/** Lets a crossing at the very end of a leg survive rounding errors. */
const SHARE_TOLERANCE = 1e-6;

function parseStreet(cells: string[]): DemoStreet {
  const [name = '', traits = '', numbers = '', path = ''] = cells;
  const [kind = '', direction] = traits.split(' ');
  return {
    name,
    kind,
    isOneWay: direction === 'one-way',
    numberRange: numbers ? numbers.split('-').map(Number) : [],
    line: parsePath(path),
    junctions: [],
  };
}

function snapEnds(street: DemoStreet, streets: DemoStreet[]): void {
  const lastIndex = street.line.length - 1;
  street.line = street.line.map((position, index) => {
    if (index > 0 && index < lastIndex) {
      return position;
    }
    const measureGap = (target: LonLat): number =>
      cityRuler.distance(position, target);
    const targets = streets
      .filter(other => other !== street)
      .map(other => cityRuler.pointOnLine(other.line, position).point)
      .filter(target => measureGap(target) <= END_SNAP_METRES);
    return minBy(targets, measureGap) ?? position;
  });
}

function listLegs(street: DemoStreet): Leg[] {
  return street.line.flatMap((start, index) => {
    const end = street.line[index + 1];
    if (!end) {
      return [];
    }
    const offsetMetres = cityRuler.lineDistance(
      street.line.slice(0, index + 1)
    );
    const lengthMetres = cityRuler.distance(start, end);
    return { street, start, end, offsetMetres, lengthMetres };
  });
}

/** Proportional to the signed distance of `position` from the line of `leg`. */
function measureSide({ start, end }: Leg, position: LonLat): number {
  return (
    (position[0] - start[0]) * (end[1] - start[1]) -
    (position[1] - start[1]) * (end[0] - start[0])
  );
}

/** Returns the share of `leg`'s length at which the line of `other` cuts it. */
function getCrossingShare(leg: Leg, other: Leg): number {
  const startSide = measureSide(other, leg.start);
  return startSide / (startSide - measureSide(other, leg.end));
}

function isWithinLeg(share: number): boolean {
  return share >= -SHARE_TOLERANCE && share <= 1 + SHARE_TOLERANCE;
}

function addJunction(leg: Leg, other: Leg): void {
  const share = getCrossingShare(leg, other);
  if (isWithinLeg(share) && isWithinLeg(getCrossingShare(other, leg))) {
    leg.street.junctions.push({
      crossStreetName: other.street.name,
      offsetMetres: leg.offsetMetres + Math.max(0, share) * leg.lengthMetres,
    });
  }
}

export const listDemoStreets = once((): DemoStreet[] => {
  const streets = parseTable(STREET_TABLE).map(parseStreet);
  // Moving an end shifts its street, so the ends that met it need a second pass.
  [...streets, ...streets].forEach(street => snapEnds(street, streets));
  const legs = streets.flatMap(listLegs);
  for (const leg of legs) {
    for (const other of legs) {
      if (other.street !== leg.street) {
        addJunction(leg, other);
      }
    }
  }
  return streets.map(street => ({
    ...street,
    junctions: sortBy(street.junctions, 'offsetMetres'),
  }));
});

export interface StreetSpan {
  street: DemoStreet;
  fromMetres: number;
  toMetres: number;
}

/** Throws unless a street named `streetName` meets both cross streets. */
export function findStreetSpan(
  streetName: string,
  fromCrossStreet: string,
  toCrossStreet: string
): StreetSpan {
  const streets = listDemoStreets().filter(({ name }) => name === streetName);
  for (const street of streets) {
    const [from, to] = [fromCrossStreet, toCrossStreet].map(name =>
      street.junctions.find(junction => junction.crossStreetName === name)
    );
    if (from && to) {
      return {
        street,
        fromMetres: from.offsetMetres,
        toMetres: to.offsetMetres,
      };
    }
  }
  const crossStreetNames = new Set(
    streets.flatMap(({ junctions }) => junctions.map(j => j.crossStreetName))
  );
  throw new Error(
    `Demo street "${streetName}" does not meet both "${fromCrossStreet}" and "${toCrossStreet}"; it meets: ${[...crossStreetNames].join(', ')}`
  );
}

export function sliceStreet({
  street,
  fromMetres,
  toMetres,
}: StreetSpan): LonLat[] {
  return sliceLine(street.line, fromMetres, toMetres);
}

/** Returns the centre line of a street from one cross street to another. */
export function getDemoStreetSection(
  streetName: string,
  fromCrossStreet: string,
  toCrossStreet: string
): LonLat[] {
  return sliceStreet(
    findStreetSpan(streetName, fromCrossStreet, toCrossStreet)
  );
}
