// Each snow zone's shift in a residential ban (dataset tix9-r5tc).

import { z } from 'zod';
import type { ZoneShift } from '../../../domain/parking/plowShift';
import { DAY_MS } from '../../../domain/time/durations';
import {
  toIsoInstant,
  toWinnipegTimestamp,
} from '../../../domain/time/winnipegTime';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, winnipegTimestampSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import { buildPortalRequest, quoteSoql } from './portal';

/** A ban lasts 60 hours, and its finished shifts stay on the timeline. */
const LOOKBACK_MS = 4 * DAY_MS;

const rowSchema = z.object({
  id: idSchema,
  snow_ban_id: idSchema,
  plow_zone: z.string().trim().toUpperCase().min(1),
  shift_start: winnipegTimestampSchema,
  shift_end: winnipegTimestampSchema,
});

export const plowShiftsFeed: FeedDefinition<ZoneShift> = {
  id: 'city-plow-shifts',
  label: 'Plow shifts',
  provider: 'city',
  buildRequests(_params, now) {
    const earliestEnd = quoteSoql(toWinnipegTimestamp(now - LOOKBACK_MS));
    return [
      buildPortalRequest('tix9-r5tc', {
        $where: `shift_end >= ${earliestEnd}`,
        $order: 'shift_start',
      }),
    ];
  },
  parseBody: body =>
    parseRows(body, rowSchema, row => ({
      id: row.id,
      banId: row.snow_ban_id,
      zone: row.plow_zone,
      startAt: toIsoInstant(row.shift_start),
      endAt: toIsoInstant(row.shift_end),
    })),
};
