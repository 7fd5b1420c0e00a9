// Finds and scores the gazetteer entries that a query names.

import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import type { AddressQuery } from '../../domain/gazetteer/addressQuery';
import {
  computeMatchCost,
  COSTS,
  type MatchedName,
} from '../../domain/gazetteer/matchCost';
import {
  buildLiteralPatterns,
  buildTypoPatternBatches,
  type NamePattern,
} from '../../domain/gazetteer/namePatterns';
import type { SqlReader } from '../storage/sqlDatabase';
import type { AddressRow } from './addresses';

export type EntryKind = 'street' | 'landmark' | 'neighbourhood' | 'stop';

/** An entry, or its address that has the query's number. */
interface NameRow extends MatchedName, Omit<AddressRow, 'streetNumber'> {
  patternIndex: number;
  kind: EntryKind;
  prominence: number;
  /** Null when the query has no number or the street lacks it. */
  streetNumber: number | null;
  /** The number of a landmark's address. */
  civicNumber: string;
}

export interface NameMatch extends NameRow {
  cost: number;
  /** True when a suffix was typed and the address has another, or none. */
  lacksTypedSuffix: boolean;
}

const MAX_ROW_COUNT = 40;

function buildNameSql(patterns: NamePattern[], condition: string): string {
  // The text before a pattern's first `?` bounds an index range.
  const values = patterns.map(
    ({ text }, index) =>
      `(${index}, ${`${text}?`.indexOf('?')}, ${text.length}, ?)`
  );
  return `
    WITH patterns(pattern_index, literal_length, key_length, pattern)
      AS (VALUES ${values.join(', ')})
    SELECT p.pattern_index AS patternIndex, k.search_key AS "key",
      k.is_partial AS isPartial, e.id AS entryId, e.kind, e.label,
      e.street_type AS streetType, e.direction, e.prominence,
      e.civic_street_name AS civicStreetName, e.civic_number AS civicNumber,
      a.street_number AS streetNumber, a.number_suffix AS numberSuffix,
      coalesce(a.lat, e.lat) AS lat, coalesce(a.lon, e.lon) AS lon,
      coalesce(n.name, e.detail) AS neighbourhood
    FROM patterns p
    CROSS JOIN search_keys k
      ON k.search_key >= substr(p.pattern, 1, p.literal_length)
      AND k.search_key < substr(p.pattern, 1, p.literal_length) || '~'
      AND k.search_key GLOB p.pattern
    CROSS JOIN entries e ON e.id = k.entry_id
    LEFT JOIN addresses a ON a.street_id = e.id AND a.street_number = ?
    LEFT JOIN neighbourhoods n ON n.id = a.neighbourhood_id
    WHERE ${condition}
    ORDER BY length(k.search_key) > p.key_length OR k.is_partial,
      a.street_number IS NULL, k.is_partial, e.prominence DESC
    LIMIT ${MAX_ROW_COUNT}`;
}

function scoreRow(
  query: AddressQuery,
  pattern: NamePattern,
  row: NameRow
): NameMatch {
  const { numberSuffix } = pattern.split;
  const isOtherSuffix = row.numberSuffix !== numberSuffix;
  let cost = computeMatchCost(query, pattern, row);
  if (row.streetNumber !== null) {
    cost += isOtherSuffix ? COSTS.otherSuffix : 0;
  } else if (query.streetNumber !== null) {
    cost += COSTS.nearestNumber;
  }
  return { ...row, cost, lacksTypedSuffix: isOtherSuffix && !!numberSuffix };
}

async function matchPatterns(
  database: SqlReader,
  query: AddressQuery,
  patterns: NamePattern[],
  condition: string
): Promise<NameMatch[]> {
  if (patterns.length === 0) {
    return [];
  }
  const rows = await database.queryRows<NameRow>(
    buildNameSql(patterns, condition),
    [
      ...patterns.map(({ text, allowsPrefix }) =>
        allowsPrefix ? `${text}*` : text
      ),
      query.streetNumber,
    ]
  );
  return rows
    .flatMap(row => {
      const pattern = patterns[row.patternIndex];
      return pattern ? scoreRow(query, pattern, row) : [];
    })
    .filter(match => match.cost < Infinity);
}

/**
 * Returns matches, best first, in one statement, or up to three when there may
 * be a typo. `condition` is SQL that restricts the entries, aliased `e`.
 */
export async function findNameMatches(
  database: SqlReader,
  query: AddressQuery,
  condition = '1'
): Promise<NameMatch[]> {
  const literalPatterns = buildLiteralPatterns(query);
  const matches = await matchPatterns(
    database,
    query,
    literalPatterns,
    condition
  );
  const isConclusive = (match: NameMatch): boolean =>
    match.streetNumber === query.streetNumber &&
    match.cost < COSTS.otherStreetWord;
  const batches = matches.some(isConclusive)
    ? []
    : buildTypoPatternBatches(query);
  for (const patterns of batches) {
    matches.push(
      ...(await matchPatterns(database, query, patterns, condition))
    );
    if (matches.some(isConclusive)) {
      break;
    }
  }
  return uniqBy(
    sortBy(matches, ['cost', match => -match.prominence]),
    match => `${match.entryId} ${match.numberSuffix}`
  );
}
