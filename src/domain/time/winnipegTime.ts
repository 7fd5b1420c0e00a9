// Converts between instants (epoch milliseconds) and Winnipeg wall-clock time.
// Winnipeg is UTC−5 all year since 2026-03-08. Runtimes with older zone data
// are one hour wrong in winter, so no module uses Intl zones or local getters.

import { DAY_MS, HOUR_MS } from './durations';

/** A Winnipeg calendar date, `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A Winnipeg wall-clock time, `HH:mm`. */
export type ClockTime = string;
/** A UTC instant as written by `Date.prototype.toISOString`. */
export type IsoInstant = string;

export const WINNIPEG_OFFSET_MS = -5 * HOUR_MS;
const FORMER_WINTER_OFFSET_MS = -6 * HOUR_MS;
const PERMANENT_OFFSET_START = Date.UTC(2026, 2, 8, 8);

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d{2}-\d{2})(?:T(\d{2}:\d{2})(:\d{2}(?:\.\d{3})?)?)?$/;

function findSunday(year: number, monthIndex: number, fromDay: number): number {
  const start = Date.UTC(year, monthIndex, fromDay);
  return start + ((7 - new Date(start).getUTCDay()) % 7) * DAY_MS;
}

function getOffsetMs(instant: number): number {
  if (instant >= PERMANENT_OFFSET_START) {
    return WINNIPEG_OFFSET_MS;
  }
  // Long-running closures and past bans predate the permanent offset.
  const year = new Date(instant).getUTCFullYear();
  const isDaylightTime =
    instant >= findSunday(year, 2, 8) + 8 * HOUR_MS &&
    instant < findSunday(year, 10, 1) + 7 * HOUR_MS;
  return isDaylightTime ? WINNIPEG_OFFSET_MS : FORMER_WINTER_OFFSET_MS;
}

export function toIsoInstant(instant: number): IsoInstant {
  return new Date(instant).toISOString();
}

/** Returns `YYYY-MM-DDTHH:mm:ss`, the offset-free form that the feeds use. */
export function toWinnipegTimestamp(instant: number): string {
  return toIsoInstant(instant + getOffsetMs(instant)).slice(0, 19);
}

export function toCalendarDate(instant: number): CalendarDate {
  return toWinnipegTimestamp(instant).slice(0, 10);
}

export function toClockTime(instant: number): ClockTime {
  return toWinnipegTimestamp(instant).slice(11, 16);
}

/** Returns the instant of an offset-free `timestamp`, or NaN if malformed. */
export function parseWinnipegTimestamp(timestamp: string): number {
  const match = TIMESTAMP_PATTERN.exec(timestamp);
  if (!match) {
    return NaN;
  }
  const [, date, time = '00:00', seconds = ':00'] = match;
  const wallClock = Date.parse(`${date}T${time}${seconds}Z`);
  return wallClock - getOffsetMs(wallClock - WINNIPEG_OFFSET_MS);
}

export function toInstant(
  date: CalendarDate,
  time: ClockTime = '00:00'
): number {
  return parseWinnipegTimestamp(`${date}T${time}`);
}

function toUtcMidnight(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toIsoInstant(toUtcMidnight(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (toUtcMidnight(to) - toUtcMidnight(from)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(toUtcMidnight(date)).getUTCDay();
}
