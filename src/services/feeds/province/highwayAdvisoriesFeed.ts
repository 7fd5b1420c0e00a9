// Province-wide travel advisories. They have no location.

import { parse as parseHtml } from 'node-html-parser';
import { z } from 'zod';
import type { HighwayAdvisory } from '../../../domain/highways/trafficEvent';
import { toIsoInstant } from '../../../domain/time/winnipegTime';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, textSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import {
  buildProvinceRequest,
  PROVINCE_REFRESH_INTERVAL_MS,
  unixTimeSchema,
} from './provinceApi';

/** The provider does not say whether these fields can hold HTML. */
const richTextSchema = textSchema.transform(
  html => parseHtml(html).structuredText
);

const rowSchema = z
  .object({
    Id: idSchema,
    Message: richTextSchema,
    Notes: richTextSchema,
    HighImportance: z.boolean().catch(false),
    StartTime: unixTimeSchema,
    EndTime: unixTimeSchema,
    LastUpdated: unixTimeSchema,
  })
  .refine(row => row.Message !== '' || row.Notes !== '', {
    message: 'Message and Notes are both empty',
  });

export const highwayAdvisoriesFeed: FeedDefinition<HighwayAdvisory> = {
  id: 'province-advisories',
  label: 'Highway advisories',
  provider: 'province',
  isDeferred: true,
  minRefreshIntervalMs: PROVINCE_REFRESH_INTERVAL_MS,
  buildRequests: () => [buildProvinceRequest('v2', 'alerts')],
  parseBody: (body, now) =>
    parseRows(body, rowSchema, row => ({
      id: `province-advisories:${row.Id}`,
      title: row.Message || 'Travel advisory',
      description: row.Notes,
      isImportant: row.HighImportance,
      startAt: row.StartTime ?? row.LastUpdated ?? toIsoInstant(now),
      endAt: row.EndTime,
      updatedAt: row.LastUpdated,
    })),
};
