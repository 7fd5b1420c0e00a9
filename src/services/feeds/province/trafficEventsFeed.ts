// Closures, collisions and roadwork on provincial roads, for the whole province.

import { z } from 'zod';
import type { Geometry, LonLat } from '../../../domain/geometry/coordinates';
import {
  isPerimeterHighway,
  parseHighwayNumber,
} from '../../../domain/highways/highway';
import {
  readEventLocation,
  readEventSeverity,
  type TrafficEvent,
} from '../../../domain/highways/trafficEvent';
import { joinDetails } from '../../../domain/text';
import {
  type IsoInstant,
  toIsoInstant,
} from '../../../domain/time/winnipegTime';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, numericSchema, textSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import {
  assertFieldsPresent,
  buildProvinceRequest,
  isInManitoba,
  polylineSchema,
  PROVINCE_REFRESH_INTERVAL_MS,
  unixTimeSchema,
} from './provinceApi';

const degreesSchema = numericSchema.catch(0);

const rowSchema = z.object({
  ID: idSchema,
  RoadwayName: textSchema,
  Description: textSchema,
  EventSubType: textSchema.catch(''),
  LanesAffected: textSchema.catch(''),
  IsFullClosure: z.boolean().catch(false),
  Latitude: degreesSchema,
  Longitude: degreesSchema,
  LatitudeSecondary: degreesSchema,
  LongitudeSecondary: degreesSchema,
  EncodedPolyline: polylineSchema,
  StartDate: unixTimeSchema,
  Reported: unixTimeSchema,
  PlannedEndDate: unixTimeSchema,
  LastUpdated: unixTimeSchema,
});

type EventRow = z.infer<typeof rowSchema>;

/** Two ends are not joined: a straight line can run far from the road. */
function readPoints(row: EventRow): Geometry | null {
  const ends: LonLat[] = [
    [row.Longitude, row.Latitude],
    [row.LongitudeSecondary, row.LatitudeSecondary],
  ];
  const [first, second] = ends.filter(isInManitoba);
  if (first && second) {
    return { type: 'MultiPoint', coordinates: [first, second] };
  }
  return first ? { type: 'Point', coordinates: first } : null;
}

function formatRoadName(highway: string | null, roadName: string): string {
  if (!highway) {
    return roadName || 'Provincial road';
  }
  return isPerimeterHighway(highway)
    ? `Perimeter Hwy ${highway}`
    : `Highway ${highway}`;
}

function toTrafficEvent(row: EventRow, fetchedAt: IsoInstant): TrafficEvent {
  const highway = parseHighwayNumber(row.RoadwayName);
  const severity = row.IsFullClosure
    ? 3
    : readEventSeverity([row.Description, row.LanesAffected]);
  const isClosure = severity === 3;
  const location = readEventLocation(row.Description);
  const label = isClosure ? 'Closed' : row.EventSubType || 'Traffic event';
  return {
    id: `province-events:${row.ID}`,
    source: 'province',
    type: isClosure ? 'road_closure' : 'traffic_event',
    title: formatRoadName(highway, row.RoadwayName),
    summary: joinDetails(label, location),
    description: row.Description,
    routeIds: [],
    geometry: row.EncodedPolyline ?? readPoints(row),
    startAt: row.StartDate ?? row.Reported ?? row.LastUpdated ?? fetchedAt,
    endAt: row.PlannedEndDate,
    severity,
    fetchedAt,
    highway,
    location,
    updatedAt: row.LastUpdated,
  };
}

export const trafficEventsFeed: FeedDefinition<TrafficEvent> = {
  id: 'province-events',
  label: 'Highway closures',
  provider: 'province',
  minRefreshIntervalMs: PROVINCE_REFRESH_INTERVAL_MS,
  buildRequests: () => [buildProvinceRequest('v2', 'event')],
  parseBody(body, now) {
    assertFieldsPresent(body, ['RoadwayName', 'Description', 'Latitude']);
    const fetchedAt = toIsoInstant(now);
    return parseRows(body, rowSchema, row => toTrafficEvent(row, fetchedAt));
  },
};
