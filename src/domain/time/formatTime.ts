// Display text for Winnipeg dates and times.

import {
  type CalendarDate,
  countDaysBetween,
  getWeekdayIndex,
  toCalendarDate,
  toClockTime,
} from './winnipegTime';

export const WEEKDAY_NAMES =
  'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

export const MONTH_NAMES = (
  'January February March April May June ' +
  'July August September October November December'
).split(' ');

/** "Monday" */
export function formatWeekday(date: CalendarDate): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)] ?? '';
}

/** "Mon" */
export function formatShortWeekday(date: CalendarDate): string {
  return formatWeekday(date).slice(0, 3);
}

function formatMonth(date: CalendarDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "Jan" */
export function formatShortMonth(date: CalendarDate): string {
  return formatMonth(date).slice(0, 3);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** "Monday, January 11" */
export function formatLongDate(date: CalendarDate): string {
  return `${formatWeekday(date)}, ${formatMonth(date)} ${getDayOfMonth(date)}`;
}

/** "Jan 14", with the year when the date is over six months from `now`. */
export function formatShortDate(date: CalendarDate, now: number): string {
  const monthAndDay = `${formatShortMonth(date)} ${getDayOfMonth(date)}`;
  const isDistant = Math.abs(countDaysFromToday(date, now)) > 182;
  return isDistant ? `${monthAndDay}, ${date.slice(0, 4)}` : monthAndDay;
}

export function countDaysFromToday(date: CalendarDate, now: number): number {
  return countDaysBetween(toCalendarDate(now), date);
}

/** "Today", "Tomorrow" or "2 days", in calendar days. */
export function formatCountdown(date: CalendarDate, now: number): string {
  const dayCount = countDaysFromToday(date, now);
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Tomorrow' : `${dayCount} days`;
}

/** "06:40" today; otherwise "06:40 yesterday", "… tomorrow" or "… on Jan 8". */
export function formatInstant(instant: number, now: number): string {
  const date = toCalendarDate(instant);
  const time = toClockTime(instant);
  switch (countDaysFromToday(date, now)) {
    case 0:
      return time;
    case -1:
      return `${time} yesterday`;
    case 1:
      return `${time} tomorrow`;
    default:
      return `${time} on ${formatShortDate(date, now)}`;
  }
}

/** "Mon, Jan 11 · 07:00" */
export function formatDateTime(instant: number, now: number): string {
  const date = toCalendarDate(instant);
  const day = `${formatShortWeekday(date)}, ${formatShortDate(date, now)}`;
  return `${day} · ${toClockTime(instant)}`;
}
