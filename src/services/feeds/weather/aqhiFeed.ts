// Hourly observations of the Air Quality Health Index for Winnipeg.

import { z } from 'zod';
import { toIsoInstant } from '../../../domain/time/winnipegTime';
import {
  type AqhiReading,
  roundAqhi,
} from '../../../domain/weather/airQuality';
import type { FeedDefinition } from '../feedDefinition';
import { numericSchema, utcTimestampSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import { buildWeatherRequest, readFeatures } from './weatherApi';

const featureSchema = z.object({
  properties: z.object({
    aqhi: numericSchema.pipe(z.number().nonnegative()).nullable(),
    observation_datetime: utcTimestampSchema.transform(toIsoInstant),
  }),
});

export const aqhiFeed: FeedDefinition<AqhiReading> = {
  id: 'weather-aqhi',
  label: 'Air quality',
  provider: 'weather',
  buildRequests: () => [
    buildWeatherRequest('aqhi-observations-realtime/items', {
      location_id: 'GBEIN',
      latest: 'true',
    }),
  ],
  parseBody: body =>
    parseRows(readFeatures(body), featureSchema, ({ properties }) => {
      const { aqhi, observation_datetime: observedAt } = properties;
      return aqhi === null
        ? null
        : { id: observedAt, aqhi: roundAqhi(aqhi), observedAt };
    }),
};
