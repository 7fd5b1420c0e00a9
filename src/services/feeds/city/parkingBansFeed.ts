// Snow parking bans (dataset mfzv-893p). The table holds every ban since 2015.

import { z } from 'zod';
import {
  BAN_DESCRIPTIONS,
  type BanKind,
  type ParkingBan,
} from '../../../domain/parking/parkingBan';
import { toIsoInstant } from '../../../domain/time/winnipegTime';
import type { FeedDefinition } from '../feedDefinition';
import { idSchema, winnipegTimestampSchema } from '../fieldSchemas';
import { parseRows } from '../parseRows';
import { buildPortalRequest, isPlaceholderEnd } from './portal';

const KIND_BY_TYPE_ID = new Map<string, BanKind>([
  ['1', 'annual'],
  ['2', 'extended'],
  ['4', 'residential'],
]);

// How the City writes "until further notice" is unknown. A missing or
// unreadable end, or one before the start, is read as no end.
const rowSchema = z.object({
  id: idSchema,
  ban_type_id: idSchema.catch(''),
  ban_start: winnipegTimestampSchema,
  ban_end: winnipegTimestampSchema.catch(Infinity),
});

function toBan(row: z.infer<typeof rowSchema>, now: number): ParkingBan {
  const banKind = KIND_BY_TYPE_ID.get(row.ban_type_id) ?? 'unknown';
  const isOpenEnded =
    isPlaceholderEnd(row.ban_end) || row.ban_end < row.ban_start;
  const text = BAN_DESCRIPTIONS[banKind];
  return {
    id: `city-parking-bans:${row.id}`,
    banId: row.id,
    banKind,
    source: 'city',
    type: text.dailyHours ? 'snow_route' : 'parking_ban',
    ...text,
    routeIds: [],
    geometry: null,
    isCityWide: true,
    startAt: toIsoInstant(row.ban_start),
    endAt: isOpenEnded ? null : toIsoInstant(row.ban_end),
    severity: 1,
    fetchedAt: toIsoInstant(now),
  };
}

export const parkingBansFeed: FeedDefinition<ParkingBan> = {
  id: 'city-parking-bans',
  label: 'Parking bans',
  provider: 'city',
  buildRequests: () => [buildPortalRequest('mfzv-893p')],
  parseBody: (body, now) => parseRows(body, rowSchema, row => toBan(row, now)),
};
