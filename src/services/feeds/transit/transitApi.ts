// Winnipeg Transit's open data API. The feed client adds the key.

import { z } from 'zod';
import type { FeedRequest } from '../feedTransport';
import { numericSchema, textSchema } from '../fieldSchemas';

export const centreSchema = z
  .object({
    geographic: z.object({ latitude: numericSchema, longitude: numericSchema }),
  })
  .transform(({ geographic }) => ({
    lat: geographic.latitude,
    lon: geographic.longitude,
  }));

/** Reads "Glenway" from a variant named "Henderson - Pembina to Glenway". */
export const headsignSchema = z
  .object({ name: textSchema })
  .nullish()
  .transform(variant => variant?.name.replace(/^(?:.*? )??to /i, '') ?? '');

export function buildTransitRequest(
  path: string,
  query: Record<string, string> = {}
): FeedRequest {
  return {
    url: `https://api.winnipegtransit.com/v4/${path}.json`,
    // The provider plans to change the default to camel case.
    query: { 'json-camel-case': 'false', ...query },
  };
}
