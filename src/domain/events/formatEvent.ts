// The day and time text of an event, and the picture that stands for it.

import {
  countDaysFromToday,
  formatShortDate,
  formatShortWeekday,
} from '../time/formatTime';
import {
  type CalendarDate,
  toCalendarDate,
  toClockTime,
} from '../time/winnipegTime';
import type { CityEvent } from './cityEvent';

export type EventCategory =
  | 'arena'
  | 'stadium'
  | 'run'
  | 'market'
  | 'festival'
  | 'pool'
  | 'rink'
  | 'studio';

type Period = Pick<CityEvent, 'startAt' | 'endAt'>;

const CATEGORY_PATTERNS: Record<CityEvent['kind'], [RegExp, EventCategory][]> =
  {
    major: [
      [
        /\b(stadium|bombers?|football|soccer|goldeyes|blue cross park)\b/i,
        'stadium',
      ],
      [/\b(jets|moose|hockey|whiteout|arena|canada life centre)\b/i, 'arena'],
      [/\b(run|marathon|walk|race|ride|triathlon)\b/i, 'run'],
      [/\bmarket\b/i, 'market'],
    ],
    kids: [
      [/\b(swim|aqua|div(e|ing))/i, 'pool'],
      [/\b(skat|hockey|ringette)/i, 'rink'],
    ],
  };

export function classifyEvent(
  kind: CityEvent['kind'],
  text: string
): EventCategory {
  const match = CATEGORY_PATTERNS[kind].find(([pattern]) => pattern.test(text));
  return match?.[1] ?? (kind === 'major' ? 'festival' : 'studio');
}

function formatDay(date: CalendarDate, now: number): string {
  const weekdayAndDate = `${formatShortWeekday(date)}, ${formatShortDate(date, now)}`;
  return ['Today', 'Tomorrow'][countDaysFromToday(date, now)] ?? weekdayAndDate;
}

/** "Today · 17:00–23:00", "Tomorrow · All day" or "On now · to Jan 16". */
export function formatEventTime(
  { startAt, endAt }: Period,
  now: number
): string {
  const start = Date.parse(startAt);
  const end = Date.parse(endAt);
  const firstDate = toCalendarDate(start);
  // An end at midnight belongs to the day before it.
  const lastDate = toCalendarDate(end - 1);
  if (firstDate !== lastDate) {
    const lastDay = formatShortDate(lastDate, now);
    return start <= now
      ? `On now · to ${lastDay}`
      : `${formatDay(firstDate, now)} to ${lastDay}`;
  }
  const hours = `${toClockTime(start)}–${toClockTime(end)}`;
  return `${formatDay(firstDate, now)} · ${hours === '00:00–00:00' ? 'All day' : hours}`;
}
