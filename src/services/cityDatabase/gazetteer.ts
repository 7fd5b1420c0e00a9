// Offline search for addresses, streets, intersections, landmarks,
// neighbourhoods and stops, and the reverse lookup.

import sortBy from 'lodash-es/sortBy';
import {
  type AddressQuery,
  listStreetPairs,
  MAX_QUERY_LENGTH,
  parseAddressQuery,
  parseIntersectionQuery,
  parseStopNumber,
} from '../../domain/gazetteer/addressQuery';
import { COSTS } from '../../domain/gazetteer/matchCost';
import type { Coordinates } from '../../domain/geometry/coordinates';
import { measureDistance } from '../../domain/geometry/distance';
import type { GazetteerResult } from '../../domain/places/place';
import type { SqlReader } from '../storage/sqlDatabase';
import {
  findAddressWithin,
  findNearestNumbers,
  toAddressResult,
} from './addresses';
import { findIntersections } from './intersections';
import { findNameMatches, type NameMatch } from './nameMatches';
import { fromStoredCoordinates } from './storedCoordinates';

const MAX_RESULT_COUNT = 10;
const MAX_NEAREST_NUMBER_STREET_COUNT = 2;
// The small radius answers most points from a few streets.
const REVERSE_LOOKUP_RADII_METRES = [150, 2000];

function toEntryResult(match: NameMatch): GazetteerResult {
  return {
    id: `${match.kind}:${match.entryId}`,
    kind: match.kind,
    label: match.label,
    detail: match.neighbourhood,
    civicAddress: match.civicNumber
      ? { civicNumber: match.civicNumber, streetName: match.civicStreetName }
      : null,
    isNearestNumber: false,
    ...fromStoredCoordinates(match),
  };
}

function keepCloseMatches(matches: NameMatch[]): NameMatch[] {
  const lowestCost = matches[0]?.cost ?? 0;
  return matches.filter(match => match.cost < lowestCost + COSTS.nearestNumber);
}

async function findNames(
  database: SqlReader,
  query: AddressQuery
): Promise<GazetteerResult[]> {
  return query.words.length > 0
    ? keepCloseMatches(await findNameMatches(database, query)).map(
        toEntryResult
      )
    : [];
}

async function findStreetPair(
  database: SqlReader,
  query: AddressQuery
): Promise<GazetteerResult[]> {
  for (const streets of listStreetPairs(query)) {
    const intersections = await findIntersections(database, ...streets);
    if (intersections.length > 0) {
      return intersections;
    }
  }
  return [];
}

async function findAddresses(
  database: SqlReader,
  query: AddressQuery,
  streetNumber: number,
  near?: Coordinates
): Promise<GazetteerResult[]> {
  const matches = sortBy(
    keepCloseMatches(
      await findNameMatches(database, query, "e.kind = 'street'")
    ),
    'cost',
    match =>
      near && match.streetNumber !== null
        ? measureDistance(near, fromStoredCoordinates(match))
        : 0
  );
  // Near numbers come only from the best match or a street that was spelled out.
  const streetsLackingNumber = matches
    .filter(
      (match, index) =>
        match.streetNumber === null &&
        query.words.length > 0 &&
        (index === 0 || match.cost <= COSTS.nearestNumber + COSTS.omittedWord)
    )
    .slice(0, MAX_NEAREST_NUMBER_STREET_COUNT);
  const groups = matches.map(async match => {
    if (match.streetNumber !== null) {
      return [
        toAddressResult({ ...match, streetNumber }, match.lacksTypedSuffix),
      ];
    }
    if (!streetsLackingNumber.includes(match)) {
      return [];
    }
    const rows = await findNearestNumbers(
      database,
      match.entryId,
      streetNumber
    );
    return rows.length > 0
      ? rows.map(row => toAddressResult(row, true))
      : [toEntryResult(match)];
  });
  return (await Promise.all(groups)).flat();
}

async function findStops(
  database: SqlReader,
  digits: string
): Promise<GazetteerResult[]> {
  const rows = await database.queryRows<
    Coordinates & { id: string; name: string }
  >(
    `SELECT id, name, lat, lon FROM transit_stops
     WHERE id >= ? AND id < ? ORDER BY id LIMIT ${MAX_RESULT_COUNT}`,
    [digits, `${digits}~`]
  );
  return rows.map(({ id, name, lat, lon }) => ({
    id: `stop:${id}`,
    kind: 'stop',
    label: name,
    detail: `Stop ${id}`,
    civicAddress: null,
    isNearestNumber: false,
    lat,
    lon,
  }));
}

async function findResults(
  database: SqlReader,
  text: string,
  near?: Coordinates
): Promise<GazetteerResult[]> {
  const stopNumber = parseStopNumber(text);
  if (stopNumber) {
    return findStops(database, stopNumber);
  }
  const streets = parseIntersectionQuery(text);
  const intersections = streets
    ? await findIntersections(database, ...streets)
    : [];
  if (intersections.length > 0) {
    return intersections;
  }
  const query = parseAddressQuery(text);
  if (query.streetNumber !== null) {
    return findAddresses(database, query, query.streetNumber, near);
  }
  const names = await findNames(database, query);
  return names.length > 0 || streets ? names : findStreetPair(database, query);
}

/**
 * Returns up to ten results, best first. `options.near` orders addresses that
 * match equally well. Rejects with a RangeError past MAX_QUERY_LENGTH.
 */
export async function searchGazetteer(
  database: SqlReader,
  query: string,
  options: { near?: Coordinates } = {}
): Promise<GazetteerResult[]> {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new RangeError(
      `query has ${query.length} characters; the limit is ${MAX_QUERY_LENGTH}`
    );
  }
  const results = await findResults(database, query, options.near);
  return results.slice(0, MAX_RESULT_COUNT);
}

/** Returns null when no address is within 2 km of `point`. */
export async function findNearestAddress(
  database: SqlReader,
  point: Coordinates
): Promise<GazetteerResult | null> {
  for (const radiusMetres of REVERSE_LOOKUP_RADII_METRES) {
    const row = await findAddressWithin(database, point, radiusMetres);
    if (row) {
      return toAddressResult(row);
    }
  }
  return null;
}
