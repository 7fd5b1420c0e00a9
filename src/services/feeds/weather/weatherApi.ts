// Environment Canada's OGC API. No request contains the user's position.

import { z } from 'zod';
import type { FeedRequest } from '../feedTransport';
import { parseEnvelope } from '../parseRows';

const collectionSchema = z.object({ features: z.array(z.unknown()) });

export function buildWeatherRequest(
  path: string,
  query: Record<string, string> = {}
): FeedRequest {
  return {
    url: `https://api.weather.gc.ca/collections/${path}`,
    query: { f: 'json', ...query },
  };
}

export function readFeatures(body: unknown): unknown[] {
  return parseEnvelope(body, collectionSchema).features;
}
