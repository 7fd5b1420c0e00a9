// Lane and street closures (dataset h367-iifg), loaded by the City once a day.

import { z } from 'zod';
import type { Disruption } from '../../../domain/disruptions/disruption';
import {
  isTravelMaintained,
  readTrafficEffect,
} from '../../../domain/disruptions/trafficEffect';
import type { Geometry, LonLat } from '../../../domain/geometry/coordinates';
import { joinDetails } from '../../../domain/text';
import { DAY_MS } from '../../../domain/time/durations';
import {
  type IsoInstant,
  toInstant,
  toIsoInstant,
} from '../../../domain/time/winnipegTime';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, numericSchema, textSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import {
  buildPortalRequest,
  isPlaceholderEnd,
  parseTwelveHourTime,
} from './portal';

const MIDNIGHT = '00:00';

// The `kml` column repeats `geometry` and is a third of the response.
const COLUMNS = [
  'lane_closure_id',
  'primary_street',
  'boundaries',
  'date_closed_from',
  'date_closed_to',
  'time_closed_from',
  'time_closed_to',
  'traffic_effect',
  'complete_closure',
  'organization',
  'geometry',
  'latitude',
  'longitude',
];

// A plain loop: a zod tuple for each vertex would double the parsing time.
function isLine(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every(
      position => Number.isFinite(position?.[0]) && Number.isFinite(position[1])
    )
  );
}

const dateSchema = z.iso
  .datetime({ local: true })
  .transform(timestamp => timestamp.slice(0, 10));
/** A missing or unreadable time becomes midnight, which means all day. */
const timeSchema = textSchema.transform(
  text => parseTwelveHourTime(text) ?? MIDNIGHT
);

const rowSchema = z.object({
  lane_closure_id: idSchema,
  primary_street: z.string().trim().min(1),
  boundaries: textSchema,
  date_closed_from: dateSchema,
  date_closed_to: dateSchema.nullish(),
  time_closed_from: timeSchema,
  time_closed_to: timeSchema,
  traffic_effect: textSchema,
  complete_closure: textSchema,
  organization: textSchema,
  geometry: z
    .object({ coordinates: z.array(z.custom<LonLat[]>(isLine)).min(1) })
    .nullable()
    .catch(null),
  latitude: numericSchema.nullish().catch(null),
  longitude: numericSchema.nullish().catch(null),
});

type ClosureRow = z.infer<typeof rowSchema>;

function readEnd(row: ClosureRow, start: number): IsoInstant | null {
  if (!row.date_closed_to) {
    return null;
  }
  const listedEnd = toInstant(row.date_closed_to, row.time_closed_to);
  // "12:00 AM" runs through the end date, and a one-day window such as
  // 07:00 PM to 07:00 AM runs into the next morning.
  const endsNextDay = row.time_closed_to === MIDNIGHT || listedEnd <= start;
  const end = listedEnd + (endsNextDay ? DAY_MS : 0);
  return isPlaceholderEnd(end) ? null : toIsoInstant(end);
}

function readGeometry(row: ClosureRow): Geometry | null {
  if (row.geometry) {
    return { type: 'MultiLineString', coordinates: row.geometry.coordinates };
  }
  const { latitude, longitude } = row;
  return latitude && longitude
    ? { type: 'Point', coordinates: [longitude, latitude] }
    : null;
}

function readDailyHours(row: ClosureRow): string | undefined {
  const { time_closed_from: from, time_closed_to: to } = row;
  const isMultiDay = row.date_closed_from !== row.date_closed_to;
  return isMultiDay && from !== to ? `${from}–${to}` : undefined;
}

function toDisruption(row: ClosureRow, fetchedAt: IsoInstant): Disruption {
  const isFullClosure = row.complete_closure.toLowerCase() === 'yes';
  const description = row.traffic_effect;
  const effect = readTrafficEffect(
    description,
    row.primary_street,
    isFullClosure
  );
  const start = toInstant(row.date_closed_from, row.time_closed_from);
  return {
    id: `city-closures:${row.lane_closure_id}`,
    source: 'city',
    type: isFullClosure ? 'street_closure' : 'lane_closure',
    title: row.primary_street,
    summary: joinDetails(effect.label, row.boundaries),
    description,
    routeIds: [],
    geometry: readGeometry(row),
    startAt: toIsoInstant(start),
    endAt: readEnd(row, start),
    severity: effect.severity,
    fetchedAt,
    isSidewalkOnly: effect.isSidewalkOnly,
    isTravelMaintained: isTravelMaintained(description),
    isEventPermit: /special events/i.test(row.organization),
    dailyHours: readDailyHours(row),
  };
}

export const closuresFeed: FeedDefinition<Disruption> = {
  id: 'city-closures',
  label: 'Street closures',
  provider: 'city',
  // The `status` column is stale between loads, so the dates decide instead.
  buildRequests: () => [
    buildPortalRequest('h367-iifg', { $select: COLUMNS.join(',') }),
  ],
  parseBody(body, now) {
    const fetchedAt = toIsoInstant(now);
    return parseRows(body, rowSchema, row => toDisruption(row, fetchedAt));
  },
};
