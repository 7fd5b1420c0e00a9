// Manitoba 511's API and its field forms. The feed client adds the key.

import { z } from 'zod';
import type { Geometry, LonLat } from '../../../domain/geometry/coordinates';
import { decodePolyline } from '../../../domain/geometry/polyline';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';
import { toIsoInstant } from '../../../domain/time/winnipegTime';
import { FeedError } from '../feedError';
import type { FeedRequest } from '../feedTransport';
import { numericSchema } from '../fieldSchemas';

/** The provider allows ten calls a minute, and a full refresh takes four. */
export const PROVINCE_REFRESH_INTERVAL_MS = MINUTE_MS;

const MAX_UNIX_SECONDS = 10_000_000_000;

export function buildProvinceRequest(
  version: 'v2' | 'v3',
  resource: string
): FeedRequest {
  return {
    url: `https://www.manitoba511.ca/api/${version}/get/${resource}`,
    query: { format: 'json', lang: 'en' },
  };
}

/** False for the provider's `0,0` test rows and for a garbled polyline. */
export function isInManitoba([lon, lat]: LonLat): boolean {
  return lat > 48 && lat < 61 && lon > -103 && lon < -88;
}

/** Unix seconds as an ISO instant; absent, 0 and unreadable become null. */
export const unixTimeSchema = numericSchema
  .pipe(z.number().positive().max(MAX_UNIX_SECONDS))
  .transform(seconds => toIsoInstant(seconds * SECOND_MS))
  .nullable()
  .catch(null);

/** One string or several, trimmed and without blanks; absent becomes []. */
export const textListSchema = z
  .union([z.array(z.string()), z.string().transform(text => [text])])
  .transform(texts => texts.map(text => text.trim()).filter(Boolean))
  .catch([]);

/** One encoded polyline, or one for each piece of the road. */
export const polylineSchema = textListSchema.transform(
  (polylines): Geometry | null => {
    const lines = polylines
      .map(decodePolyline)
      .filter(line => line.length > 0 && line.every(isInManitoba));
    return lines.length > 0
      ? { type: 'MultiLineString', coordinates: lines }
      : null;
  }
);

/**
 * Any one row may lack a field, but a field that no row has was renamed, and
 * the result would pass for "nothing to report".
 */
export function assertFieldsPresent(rows: unknown, fields: string[]): void {
  if (!Array.isArray(rows) || rows.length === 0) {
    return;
  }
  const missingField = fields.find(
    field => !rows.some(row => row?.[field] !== undefined)
  );
  if (missingField) {
    throw new FeedError('malformed', `No row has the field ${missingField}`);
  }
}
