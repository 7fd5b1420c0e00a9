// The province's traffic cameras. The list rarely changes, so it is kept a day.

import { z } from 'zod';
import type { Camera } from '../../../domain/highways/camera';
import { parseHighwayNumber } from '../../../domain/highways/highway';
import { isHttpsUrl } from '../../../domain/text';
import { DAY_MS } from '../../../domain/time/durations';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, numericSchema, textSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import { buildProvinceRequest, isInManitoba } from './provinceApi';

const rowSchema = z.object({
  Id: idSchema,
  Roadway: textSchema,
  Location: textSchema,
  Latitude: numericSchema,
  Longitude: numericSchema,
  Views: z
    .array(z.object({ Url: textSchema, Status: textSchema }))
    .refine(views => views.some(view => isHttpsUrl(view.Url)), {
      message: 'No view has an https Url',
    }),
});

function toCamera(row: z.infer<typeof rowSchema>): Camera | null {
  const view = row.Views.find(
    ({ Url, Status }) => isHttpsUrl(Url) && Status.toLowerCase() !== 'disabled'
  );
  if (!view || !isInManitoba([row.Longitude, row.Latitude])) {
    return null;
  }
  return {
    id: `province-cameras:${row.Id}`,
    name: row.Location || row.Roadway || 'Highway camera',
    lat: row.Latitude,
    lon: row.Longitude,
    imageUrl: view.Url,
    highway: parseHighwayNumber(row.Roadway),
  };
}

export const camerasFeed: FeedDefinition<Camera> = {
  id: 'province-cameras',
  label: 'Highway cameras',
  provider: 'province',
  isDeferred: true,
  canOmitRows: true,
  minRefreshIntervalMs: DAY_MS,
  buildRequests: () => [buildProvinceRequest('v2', 'cameras')],
  parseBody: body => parseRows(body, rowSchema, toCamera),
};
