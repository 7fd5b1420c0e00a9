// Reads the routes, stops and stop patterns of the agency's GTFS archive.

import { parse } from 'csv-parse/sync';
import { unzipSync, type Unzipped } from 'fflate';
import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import type { LonLat } from '../../../src/domain/geometry/coordinates';
import type {
  TransitRoute,
  TransitStop,
} from '../../../src/domain/transit/transitNetwork';
import type { SourcePattern, SourceTransit } from '../citySource';

/** The agency's service tiers: rapid, express, frequent, direct, numbered. */
const TIER_PATTERNS = [/^BLUE$/, /^FX\d/, /^F\d/, /^D\d/, /^/];
/** The GTFS default for an empty `route_color`. */
const DEFAULT_ROUTE_COLOR = 'FFFFFF';

type Row<Column extends string> = Record<Column, string> &
  Partial<Record<string, string>>;

function readTable<Column extends string>(
  files: Unzipped,
  fileName: string,
  requiredColumns: Column[]
): Row<Column>[] {
  const content = files[fileName];
  if (!content) {
    throw new Error(`The GTFS archive has no ${fileName}`);
  }
  return parse<Row<Column>, Row<string>>(content, {
    bom: true,
    skip_empty_lines: true,
    trim: true,
    columns: (header: string[]) => {
      const missing = requiredColumns.find(name => !header.includes(name));
      if (missing) {
        throw new Error(`GTFS file ${fileName} has no column "${missing}"`);
      }
      return header;
    },
  });
}

function readRoutes(files: Unzipped): TransitRoute[] {
  const rows = readTable(files, 'routes.txt', [
    'route_id',
    'route_long_name',
    'route_color',
  ]);
  return sortBy(rows, [
    row => Number(row.route_sort_order || Infinity),
    row => TIER_PATTERNS.findIndex(pattern => pattern.test(row.route_id)),
    row => Number(row.route_id.replace(/\D/g, '')),
  ]).map(row => ({
    id: row.route_id,
    name: row.route_long_name,
    color: `#${(row.route_color || DEFAULT_ROUTE_COLOR).toUpperCase()}`,
  }));
}

function readStops(files: Unzipped): TransitStop[] {
  return readTable(files, 'stops.txt', [
    'stop_id',
    'stop_name',
    'stop_lat',
    'stop_lon',
  ]).map(row => ({
    id: row.stop_id,
    name: row.stop_name,
    lat: Number(row.stop_lat),
    lon: Number(row.stop_lon),
  }));
}

function readPatterns(files: Unzipped): SourcePattern[] {
  const trips = readTable(files, 'trips.txt', [
    'route_id',
    'trip_id',
    'trip_headsign',
    'direction_id',
    'shape_id',
  ]);
  const stopTimesByTrip = groupBy(
    readTable(files, 'stop_times.txt', ['trip_id', 'stop_id', 'stop_sequence']),
    row => row.trip_id
  );
  const pointsByShape = groupBy(
    readTable(files, 'shapes.txt', [
      'shape_id',
      'shape_pt_lat',
      'shape_pt_lon',
      'shape_pt_sequence',
    ]),
    row => row.shape_id
  );
  const patterns = new Map<string, SourcePattern>();
  for (const trip of trips) {
    const stopIds = sortBy(stopTimesByTrip[trip.trip_id], row =>
      Number(row.stop_sequence)
    ).map(row => row.stop_id);
    const key = [trip.route_id, trip.shape_id, ...stopIds].join();
    const pattern = patterns.get(key) ?? {
      routeId: trip.route_id,
      directionId: Number(trip.direction_id),
      headsign: trip.trip_headsign,
      tripCount: 0,
      stopIds,
      shape: sortBy(pointsByShape[trip.shape_id], row =>
        Number(row.shape_pt_sequence)
      ).map((row): LonLat => [
        Number(row.shape_pt_lon),
        Number(row.shape_pt_lat),
      ]),
    };
    pattern.tripCount++;
    patterns.set(key, pattern);
  }
  return [...patterns.values()].filter(
    ({ stopIds, shape }) => stopIds.length > 1 && shape.length > 1
  );
}

/** Throws an error that names a missing file or column. */
export function readGtfs(zip: Uint8Array): SourceTransit {
  const files = unzipSync(zip);
  return {
    routes: readRoutes(files),
    stops: readStops(files),
    patterns: readPatterns(files),
  };
}
