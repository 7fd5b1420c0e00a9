// Children's programs with open spaces and a class in the next 7 days, from the
// City's registration catalogue (dataset a2fq-ufu6).

import capitalize from 'lodash-es/capitalize';
import { z } from 'zod';
import { classifyEvent } from '../../../domain/events/formatEvent';
import {
  findNextClass,
  isForChildren,
  type KidsActivity,
  LOOKAHEAD_DAY_COUNT,
  type WeeklySlot,
} from '../../../domain/events/kidsActivities';
import { isHttpsUrl } from '../../../domain/text';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { WEEKDAY_NAMES } from '../../../domain/time/formatTime';
import { addDays, toCalendarDate } from '../../../domain/time/winnipegTime';
import type { FeedDefinition } from '../feedDefinition';
import {
  idSchema,
  numericSchema,
  textSchema,
  winnipegTimestampSchema,
} from '../fieldSchemas';
import { parseRows } from '../parseRows';
import { buildPortalRequest, parseTwelveHourTime, quoteSoql } from './portal';

export const LEISURE_GUIDE_URL =
  'https://www.winnipeg.ca/cms/recreation/leisure/leisureguide.stm';

/** "Tuesday,08:00 PM,1h30m" */
const SLOT_PATTERN =
  /([a-z]+day)\s*,\s*([\d:]+\s*[AP]M)\s*,\s*(?:(\d+)h)?(?:(\d+)m)?/gi;

function parseSlots(text: string): WeeklySlot[] {
  return [...text.matchAll(SLOT_PATTERN)].flatMap(
    ([, weekday = '', time = '', hours = 0, minutes = 0]) => {
      const weekdayIndex = WEEKDAY_NAMES.indexOf(capitalize(weekday));
      const startTime = parseTwelveHourTime(time);
      const durationMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
      return weekdayIndex >= 0 && startTime
        ? [{ weekdayIndex, startTime, durationMs }]
        : [];
    }
  );
}

const dateSchema = winnipegTimestampSchema.transform(toCalendarDate);

const rowSchema = z.object({
  // The dataset misspells this column.
  activty_number: idSchema,
  activity_name: z.string().trim().min(1),
  activity_status: textSchema,
  category: z.string(),
  place_name: textSchema,
  open_spaces: numericSchema,
  // The portal sends a URL column as text or as an object, by its type.
  public_url: z
    .union([
      z.string(),
      z.object({ url: z.string() }).transform(link => link.url),
    ])
    .catch(''),
  default_beginning_date: dateSchema,
  default_ending_date: dateSchema,
  default_pattern_dates: z
    .string()
    .transform(parseSlots)
    .refine(slots => slots.length > 0, { message: 'No readable weekly slot' }),
});

function toActivity(
  row: z.infer<typeof rowSchema>,
  now: number
): KidsActivity | null {
  const { activity_name: title, category, public_url: url } = row;
  const isOpen = row.open_spaces > 0 && /^(open)?$/i.test(row.activity_status);
  if (!isOpen || !isForChildren(category, title)) {
    return null;
  }
  const schedule = {
    firstDate: row.default_beginning_date,
    lastDate: row.default_ending_date,
    slots: row.default_pattern_dates,
  };
  const nextClass = findNextClass(schedule, now);
  return (
    nextClass && {
      id: `city-activities:${row.activty_number}`,
      kind: 'kids',
      title,
      venue: row.place_name || 'Venue not given',
      lat: null,
      lon: null,
      ...nextClass,
      photoUrl: null,
      category: classifyEvent('kids', `${category} ${title}`),
      schedule,
      openSpaceCount: row.open_spaces,
      url: isHttpsUrl(url) ? url : LEISURE_GUIDE_URL,
    }
  );
}

export const activitiesFeed: FeedDefinition<KidsActivity> = {
  id: 'city-activities',
  label: 'Kids activities',
  provider: 'city',
  isDeferred: true,
  canOmitRows: true,
  // The table holds every past season, so the date filter is required.
  buildRequests(_params, now) {
    const today = toCalendarDate(now);
    const from = quoteSoql(`${today}T00:00:00`);
    const to = quoteSoql(`${addDays(today, LOOKAHEAD_DAY_COUNT)}T23:59:59`);
    return [
      buildPortalRequest('a2fq-ufu6', {
        $select: Object.keys(rowSchema.shape).join(','),
        $where: `default_ending_date >= ${from} AND default_beginning_date <= ${to}`,
      }),
    ];
  },
  parseBody: (body, now) =>
    parseRows(body, rowSchema, row => toActivity(row, now)),
};
