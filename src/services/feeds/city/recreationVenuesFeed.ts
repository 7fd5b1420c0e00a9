// Where the City's recreation complexes are (dataset bmi4-vvs2). The catalogue
// has no coordinates, so activities are matched to these by name on the device.

import { z } from 'zod';
import type { RecreationVenue } from '../../../domain/events/kidsActivities';
import { toCoordinates } from '../../../domain/geometry/coordinates';
import { DAY_MS } from '../../../domain/time/durations';
import type { FeedDefinition } from '../feedDefinition';
import { parseRows } from '../parseRows';
import { buildPortalRequest } from './portal';

const rowSchema = z.object({
  complex_name: z.string().trim().min(1),
  location_1_geom: z.object({
    coordinates: z.tuple([z.number().negative(), z.number().positive()]),
  }),
});

export const recreationVenuesFeed: FeedDefinition<RecreationVenue> = {
  id: 'city-recreation-venues',
  label: 'Recreation centre locations',
  provider: 'city',
  isDeferred: true,
  canOmitRows: true,
  minRefreshIntervalMs: DAY_MS,
  buildRequests: () => [buildPortalRequest('bmi4-vvs2')],
  parseBody: body =>
    parseRows(body, rowSchema, row => ({
      id: `city-recreation-venues:${row.complex_name}`,
      name: row.complex_name,
      ...toCoordinates(row.location_1_geom.coordinates),
    })),
};
