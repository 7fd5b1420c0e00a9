// Joins the address list and the street segments into one record per street.

import groupBy from 'lodash-es/groupBy';
import meanBy from 'lodash-es/meanBy';
import minBy from 'lodash-es/minBy';
import type { Coordinates } from '../../../src/domain/geometry/coordinates';
import { cityRuler } from '../../../src/domain/geometry/distance';
import type { SourceAddress, SourceSegment } from '../citySource';
import { parseStreetName, type StreetName } from './streetNames';

export interface Street extends StreetName {
  id: number;
  label: string;
  /** "YALE AVE E"; '' for a street without addresses. */
  civicStreetName: string;
  addresses: SourceAddress[];
  segments: SourceSegment[];
}

// "Transit 28105", "Emerg WPC Rd_1" and the like.
const SYNTHETIC_NAME = /\d{4,}|_/;

export function findNearest<Point extends Coordinates>(
  points: Point[],
  { lat, lon }: Coordinates
): Point | undefined {
  return minBy(points, point =>
    cityRuler.distance([lon, lat], [point.lon, point.lat])
  );
}

export function computeCentroid(points: Coordinates[]): Coordinates {
  return { lat: meanBy(points, 'lat'), lon: meanBy(points, 'lon') };
}

/** Returns the member of `points` that is nearest to their centroid. */
export function findCentralPoint<Point extends Coordinates>(
  points: Point[]
): Point | undefined {
  return findNearest(points, computeCentroid(points));
}

export function formatCivicStreetName(address: SourceAddress): string {
  return [address.streetName, address.streetType, address.streetDirection]
    .filter(Boolean)
    .join(' ');
}

// The export repeats the type of a highway: "PTH 59 PTH".
function formatSegmentName({ streetName }: SourceSegment): string {
  return streetName.replace(/^(PTH|PR)( \d+) \1/, '$1$2');
}

function toTitleCase(text: string): string {
  return text.replace(/\B(?<!\bMC)[A-Z]|(?<=')S\b/g, letter =>
    letter.toLowerCase()
  );
}

// The export has one row per unit.
function mergeUnits(addresses: SourceAddress[]): SourceAddress[] {
  const buildings = groupBy(
    addresses,
    address => `${address.streetNumber} ${address.numberSuffix}`
  );
  return Object.values(buildings).flatMap(units => {
    const central = findCentralPoint(units);
    const unitZone = units.find(unit => unit.plowZone)?.plowZone ?? '';
    return central
      ? { ...central, plowZone: central.plowZone || unitZone }
      : [];
  });
}

export function collectStreets(
  addresses: SourceAddress[],
  segments: SourceSegment[]
): Street[] {
  const streets = new Map<string, Street>();
  const getStreet = (text: string): Street => {
    const name = parseStreetName(text);
    const key = `${name.nameWords.join('')} ${name.streetType} ${name.direction}`;
    const street = streets.get(key) ?? {
      ...name,
      id: streets.size + 1,
      label: toTitleCase(text),
      civicStreetName: '',
      addresses: [],
      segments: [],
    };
    streets.set(key, street);
    return street;
  };

  const addressGroups = groupBy(addresses, formatCivicStreetName);
  for (const [name, group] of Object.entries(addressGroups)) {
    const street = getStreet(name);
    street.civicStreetName ||= name;
    street.addresses = mergeUnits([...street.addresses, ...group]);
  }

  const namedSegments = segments.filter(
    ({ streetName, qualifier }) =>
      streetName && !SYNTHETIC_NAME.test(streetName) && qualifier !== 'Railway'
  );
  const segmentGroups = groupBy(namedSegments, formatSegmentName);
  for (const [name, group] of Object.entries(segmentGroups)) {
    const street = getStreet(name);
    // The street files have the better spelling; the commonest one wins.
    if (group.length > street.segments.length) {
      street.label = name;
    }
    street.segments.push(...group);
  }
  return [...streets.values()];
}
