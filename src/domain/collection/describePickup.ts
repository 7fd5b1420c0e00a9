// Display text for streams, zones and pickups.

import capitalize from 'lodash-es/capitalize';
import uniq from 'lodash-es/uniq';
import { formatList } from '../text';
import type { CalendarDate } from '../time/winnipegTime';
import type { CollectionDays } from './collectionDays';
import {
  type HomeSchedule,
  isCoveredByCalendar,
  type Pickup,
  type Stream,
} from './pickups';

export const STREAM_LABELS: Record<Stream, string> = {
  garbage: 'Garbage',
  recycling: 'Recycling',
  yard: 'Yard waste',
};

export const SET_OUT_INSTRUCTION = 'Carts out by 07:00';

/** The yard waste season can start in April, and always includes October. */
const YARD_SEASON_MONTHS = { first: '04', last: '10' };

/** "Garbage, recycling and yard waste" */
export function formatStreams(streams: Stream[]): string {
  return capitalize(formatList(streams.map(stream => STREAM_LABELS[stream])));
}

/** "Wednesday, yard waste area A" */
export function formatZone(days: CollectionDays): string {
  const dayNames = [days.garbageDay, days.recyclingDay].flatMap(
    day => day ?? []
  );
  const dayText = formatList(uniq(dayNames));
  return days.yardArea
    ? `${dayText}, yard waste area ${days.yardArea}`
    : dayText;
}

/** "Moved from Friday for Christmas Day", or null on the usual weekday. */
export function describeMove({ move }: Pickup): string | null {
  if (!move) {
    return null;
  }
  return move.holiday
    ? `Moved from ${move.usualDay} for ${move.holiday}`
    : `Moved from ${move.usualDay} by the City`;
}

/** Says why `stream` has no coming date. */
export function describeMissingDate(
  schedule: HomeSchedule,
  stream: Stream,
  today: CalendarDate
): string {
  if (stream !== 'yard') {
    return 'No date listed';
  }
  const month = today.slice(5, 7);
  const isOffSeasonMonth =
    month < YARD_SEASON_MONTHS.first || month > YARD_SEASON_MONTHS.last;
  return isOffSeasonMonth && isCoveredByCalendar(schedule, stream, today)
    ? 'Out of season'
    : 'Dates not announced';
}
