// Finds where two named streets meet.

import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import type { AddressQuery } from '../../domain/gazetteer/addressQuery';
import type { Coordinates } from '../../domain/geometry/coordinates';
import type { GazetteerResult } from '../../domain/places/place';
import type { SqlReader } from '../storage/sqlDatabase';
import { findNameMatches, type NameMatch } from './nameMatches';
import { fromStoredCoordinates } from './storedCoordinates';

interface IntersectionRow extends Coordinates {
  streetId: number;
  crossStreetId: number;
  neighbourhood: string;
}

function formatIdList(matches: NameMatch[]): string {
  return matches.map(match => match.entryId).join(', ');
}

function toIntersectionResult(
  row: IntersectionRow,
  label: string
): GazetteerResult {
  const streetIds = sortBy([row.streetId, row.crossStreetId]);
  return {
    id: ['intersection', ...streetIds, row.lat, row.lon].join(':'),
    kind: 'intersection',
    label,
    detail: row.neighbourhood,
    civicAddress: null,
    isNearestNumber: false,
    ...fromStoredCoordinates(row),
  };
}

/** A `crossQuery` without words matches every street that crosses. */
export async function findIntersections(
  database: SqlReader,
  streetQuery: AddressQuery,
  crossQuery: AddressQuery
): Promise<GazetteerResult[]> {
  const streets = await findNameMatches(
    database,
    streetQuery,
    "e.kind = 'street'"
  );
  if (streets.length === 0) {
    return [];
  }
  const crossStreets = await findNameMatches(
    database,
    crossQuery,
    `+e.id IN (SELECT cross_street_id FROM intersections
       WHERE street_id IN (${formatIdList(streets)}))`
  );
  const rows = await database.queryRows<IntersectionRow>(
    `SELECT i.street_id AS streetId, i.cross_street_id AS crossStreetId,
       i.lat, i.lon, n.name AS neighbourhood
     FROM intersections i JOIN neighbourhoods n ON n.id = i.neighbourhood_id
     WHERE i.street_id IN (${formatIdList(streets)})
       AND i.cross_street_id IN (${formatIdList(crossStreets)})`
  );
  const candidates = rows.flatMap(row => {
    const street = streets.find(match => match.entryId === row.streetId);
    const cross = crossStreets.find(
      match => match.entryId === row.crossStreetId
    );
    return street && cross
      ? {
          result: toIntersectionResult(row, `${street.label} & ${cross.label}`),
          cost: street.cost + cross.cost,
          prominence: street.prominence + cross.prominence,
        }
      : [];
  });
  const ranked = sortBy(candidates, ['cost', ({ prominence }) => -prominence]);
  const results = uniqBy(
    ranked.map(({ result }) => result),
    'id'
  );
  // The ramps of an interchange are several points that would read the same.
  return uniqBy(results, ({ label, detail }) => `${label} ${detail}`);
}
