// The distance and timing text of a disruption.

import { formatDistance } from '../geometry/distance';
import { MINUTE_MS } from '../time/durations';
import {
  countDaysFromToday,
  formatDateTime,
  formatShortDate,
  formatShortWeekday,
} from '../time/formatTime';
import {
  type IsoInstant,
  toCalendarDate,
  toClockTime,
} from '../time/winnipegTime';
import type { Disruption, RankedDisruption } from './disruption';

export function formatLocation({
  disruption,
  distanceMetres,
}: RankedDisruption): string {
  if (distanceMetres !== null) {
    return formatDistance(distanceMetres);
  }
  return disruption.isCityWide ? 'City-wide' : 'Location not given';
}

function formatStart(start: number, now: number): string {
  const date = toCalendarDate(start);
  const dayCount = countDaysFromToday(date, now);
  if (dayCount === 0) {
    return toClockTime(start);
  }
  return dayCount < 7 ? formatShortWeekday(date) : formatShortDate(date, now);
}

function formatEnd(end: number, now: number): string {
  // An end at midnight belongs to the day before it.
  const lastDate = toCalendarDate(end - 1);
  if (countDaysFromToday(lastDate, now) !== 0) {
    return formatShortDate(lastDate, now);
  }
  return toClockTime(end) === '00:00' ? 'midnight' : toClockTime(end);
}

/** The end in full. Midnight reads as the end of the day before it. */
export function formatFullEnd(endAt: IsoInstant | null, now: number): string {
  if (!endAt) {
    return 'No end date';
  }
  const end = Date.parse(endAt);
  return toClockTime(end) === '00:00'
    ? formatDateTime(end - MINUTE_MS, now)
    : formatDateTime(end, now);
}

/** "Starts Wed", "to 15:00", "to Jan 14" or "No end date". */
export function formatTiming(
  {
    startAt,
    endAt,
    type,
  }: Pick<Disruption, 'startAt' | 'endAt'> & Partial<Pick<Disruption, 'type'>>,
  now: number
): string {
  // A delay's end is when its sample expires, not when the bus catches up.
  if (type === 'transit_delay') {
    return 'Now';
  }
  const start = Date.parse(startAt);
  if (start > now) {
    return `Starts ${formatStart(start, now)}`;
  }
  return endAt ? `to ${formatEnd(Date.parse(endAt), now)}` : 'No end date';
}
