// Surface conditions of the segments of Highways 1, 75, 59, 6 and 7.

import { z } from 'zod';
import {
  isCorridorHighway,
  parseHighwayNumber,
} from '../../../domain/highways/highway';
import type { HighwayCondition } from '../../../domain/highways/roadCondition';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, textSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import {
  assertFieldsPresent,
  buildProvinceRequest,
  polylineSchema,
  PROVINCE_REFRESH_INTERVAL_MS,
  textListSchema,
  unixTimeSchema,
} from './provinceApi';

const rowSchema = z.object({
  Id: idSchema,
  RoadwayName: textSchema,
  LocationDescription: textSchema,
  'Primary Condition': textSchema,
  'Secondary Conditions': textListSchema,
  Visibility: textSchema.catch(''),
  EncodedPolyline: polylineSchema,
  LastUpdated: unixTimeSchema,
});

function toCondition(row: z.infer<typeof rowSchema>): HighwayCondition | null {
  const highway = parseHighwayNumber(row.RoadwayName);
  if (!isCorridorHighway(highway)) {
    return null;
  }
  return {
    id: `province-highways:${row.Id}`,
    highway,
    segment: row.LocationDescription,
    condition: row['Primary Condition'] || 'No Report',
    secondaryConditions: row['Secondary Conditions'],
    visibility: row.Visibility,
    geometry: row.EncodedPolyline,
    updatedAt: row.LastUpdated,
  };
}

export const highwaysFeed: FeedDefinition<HighwayCondition> = {
  id: 'province-highways',
  label: 'Highway conditions',
  provider: 'province',
  isDeferred: true,
  minRefreshIntervalMs: PROVINCE_REFRESH_INTERVAL_MS,
  buildRequests: () => [buildProvinceRequest('v3', 'winterroads')],
  parseBody(body) {
    assertFieldsPresent(body, ['RoadwayName', 'Primary Condition']);
    return parseRows(body, rowSchema, toCondition);
  },
};
