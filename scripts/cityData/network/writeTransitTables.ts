// Writes the transit routes, stops, patterns and delay sample stops.

import groupBy from 'lodash-es/groupBy';
import maxBy from 'lodash-es/maxBy';
import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import type { Database, SqlValue } from 'sql.js';
import { toLonLat } from '../../../src/domain/geometry/coordinates';
import {
  decodePolyline,
  encodePolyline,
} from '../../../src/domain/geometry/polyline';
import type { TransitStop } from '../../../src/domain/transit/transitNetwork';
import type { PatternStop } from '../../../src/domain/transit/transitPattern';
import type { SourcePattern, SourceTransit } from '../citySource';
import { insertRows } from '../insertRows';
import { locateStops } from './locateStops';

const SCHEMA = `
  CREATE TABLE transit_routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE transit_stops (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE transit_patterns (
    route_id TEXT NOT NULL,
    stops TEXT NOT NULL,
    shape TEXT NOT NULL
  );
  CREATE INDEX transit_patterns_route_id ON transit_patterns (route_id);
  CREATE TABLE transit_sample_stops (
    route_id TEXT NOT NULL,
    direction_id INTEGER NOT NULL,
    stop_id TEXT NOT NULL,
    PRIMARY KEY (route_id, direction_id)
  ) WITHOUT ROWID`;

function buildPatternRow(
  pattern: SourcePattern,
  stopsById: Map<string, TransitStop>
): SqlValue[] {
  const shape = encodePolyline(pattern.shape);
  const stops = pattern.stopIds.flatMap(id => stopsById.get(id) ?? []);
  // Offsets are measured on the rounded shape that the app will decode.
  const offsets = locateStops(stops.map(toLonLat), decodePolyline(shape));
  const patternStops = stops.map(({ id }, index): PatternStop => ({
    id,
    offsetMetres: offsets[index] ?? 0,
  }));
  return [pattern.routeId, JSON.stringify(patternStops), shape];
}

/**
 * Chooses, from the middle half of a direction's most frequent pattern, the
 * stop that the most trips serve, and of those the most central.
 */
function buildSampleStopRows(patterns: SourcePattern[]): SqlValue[][] {
  const main = maxBy(patterns, ({ tripCount }) => tripCount);
  if (!main) {
    return [];
  }
  const { routeId, directionId, stopIds } = main;
  const middleIndex = (stopIds.length - 1) / 2;
  const centralStopIds = sortBy(stopIds, id =>
    Math.abs(stopIds.indexOf(id) - middleIndex)
  ).slice(0, Math.ceil(stopIds.length / 2));
  const stopId = maxBy(centralStopIds, id =>
    sumBy(patterns, pattern =>
      pattern.stopIds.includes(id) ? pattern.tripCount : 0
    )
  );
  return stopId ? [[routeId, directionId, stopId]] : [];
}

export function writeTransitTables(
  database: Database,
  { routes, stops, patterns }: SourceTransit
): void {
  const stopsById = new Map(stops.map(stop => [stop.id, stop]));
  const patternsByDirection = groupBy(
    patterns,
    ({ routeId, directionId }) => `${routeId} ${directionId}`
  );
  database.run(SCHEMA);
  insertRows(
    database,
    'transit_routes',
    routes.map(({ id, name, color }, index) => [id, name, color, index])
  );
  insertRows(
    database,
    'transit_stops',
    stops.map(({ id, name, lat, lon }) => [id, name, lat, lon])
  );
  insertRows(
    database,
    'transit_patterns',
    patterns.map(pattern => buildPatternRow(pattern, stopsById))
  );
  insertRows(
    database,
    'transit_sample_stops',
    Object.values(patternsByDirection).flatMap(buildSampleStopRows)
  );
}
