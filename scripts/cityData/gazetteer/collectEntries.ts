// The named things that search finds: streets, landmarks, neighbourhoods and
// transit stations.

import groupBy from 'lodash-es/groupBy';
import { splitWords } from '../../../src/domain/gazetteer/words';
import {
  type Coordinates,
  toCoordinates,
} from '../../../src/domain/geometry/coordinates';
import type { TransitStop } from '../../../src/domain/transit/transitNetwork';
import type { EntryKind } from '../../../src/services/cityDatabase/nameMatches';
import { ALIASES } from '../aliases';
import type { CitySource, SourceLandmark } from '../citySource';
import {
  computeCentroid,
  findCentralPoint,
  type Street,
} from './collectStreets';

export interface Entry {
  kind: EntryKind;
  label: string;
  detail: string;
  point: Coordinates;
  /** Orders entries that match a query equally well, highest first. */
  prominence: number;
  /** The words of each name that the entry is found by. */
  names: string[][];
  streetType?: string;
  direction?: string;
  civicNumber?: string;
  civicStreetName?: string;
}

// Prominence is on the scale of a street's address count.
const ARTERIAL_SEGMENT_PROMINENCE = 10;
const STATION_PROMINENCE = 200;
const NEIGHBOURHOOD_PROMINENCE = 300;
const LANDMARK_PROMINENCE = 1500;

// The stop "Northbound Southwest Transitway at Harkness Station".
const STATION_STOP_NAME = / at ([^(]+ (?:Station|Junction))$/;

function listAliasWords(label: string): string[][] {
  return Object.entries(ALIASES)
    .filter(([, labels]) => labels.includes(label))
    .map(([alias]) => splitWords(alias));
}

function toStreetEntry(street: Street): Entry {
  const address = findCentralPoint(street.addresses);
  const vertices = street.segments.flatMap(({ line }) =>
    line.map(toCoordinates)
  );
  const point = address ?? findCentralPoint(vertices);
  if (!point) {
    throw new Error(`Street "${street.label}" has no coordinates`);
  }
  const arterialSegments = street.segments.filter(
    segment => segment.streetClass === 'Arterial'
  );
  return {
    kind: 'street',
    label: street.label,
    detail: address?.neighbourhood ?? '',
    point,
    prominence:
      street.addresses.length +
      arterialSegments.length * ARTERIAL_SEGMENT_PROMINENCE,
    names: [street.nameWords, ...listAliasWords(street.label)],
    streetType: street.streetType,
    direction: street.direction,
    civicStreetName: street.civicStreetName,
  };
}

function toLandmarkEntry(landmark: SourceLandmark, streets: Street[]): Entry {
  const [civicNumber, ...streetWords] = landmark.address.split(' ');
  const civicStreetName = streetWords.join(' ');
  const street = streets.find(
    candidate => candidate.civicStreetName === civicStreetName
  );
  const address = street?.addresses.find(
    candidate => String(candidate.streetNumber) === civicNumber
  );
  if (!street || !address) {
    throw new Error(
      `Landmark "${landmark.name}": address "${landmark.address}" is not in the address list`
    );
  }
  return {
    kind: 'landmark',
    label: landmark.name,
    detail: `${civicNumber} ${street.label}`,
    point: address,
    prominence: LANDMARK_PROMINENCE,
    names: [landmark.name, ...landmark.aliases].map(splitWords),
    civicNumber,
    civicStreetName,
  };
}

function collectNeighbourhoodEntries(streets: Street[]): Entry[] {
  const addresses = streets
    .flatMap(street => street.addresses)
    .filter(address => address.neighbourhood);
  return Object.entries(groupBy(addresses, 'neighbourhood')).map(
    ([name, members]) => ({
      kind: 'neighbourhood',
      label: name,
      detail: 'Neighbourhood',
      point: findCentralPoint(members) ?? computeCentroid(members),
      prominence: NEIGHBOURHOOD_PROMINENCE,
      names: [splitWords(name), ...listAliasWords(name)],
    })
  );
}

function collectStationEntries(stops: TransitStop[]): Entry[] {
  const platforms = stops.flatMap(stop => {
    const station = STATION_STOP_NAME.exec(stop.name)?.[1];
    return station ? { ...stop, station } : [];
  });
  return Object.entries(groupBy(platforms, 'station')).map(
    ([name, members]) => ({
      kind: 'stop',
      label: name,
      detail: 'Transit station',
      point: computeCentroid(members),
      prominence: STATION_PROMINENCE,
      names: [splitWords(name), ...listAliasWords(name)],
    })
  );
}

/** Streets come first, so that an entry's index plus 1 is its street's id. */
export function collectEntries(
  streets: Street[],
  { landmarks, transit }: CitySource
): Entry[] {
  return [
    ...streets.map(toStreetEntry),
    ...landmarks.map(landmark => toLandmarkEntry(landmark, streets)),
    ...collectNeighbourhoodEntries(streets),
    ...collectStationEntries(transit.stops),
  ];
}
