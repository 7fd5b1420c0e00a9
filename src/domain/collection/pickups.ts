// The home's pickup dates. The City's calendar decides every date that it
// covers; the usual weekday and the holiday rule decide the others.

import range from 'lodash-es/range';
import uniq from 'lodash-es/uniq';
import { formatWeekday } from '../time/formatTime';
import { addDays, type CalendarDate } from '../time/winnipegTime';
import type { CollectionDays } from './collectionDays';
import { findDelayingHoliday } from './holidays';

export const STREAMS = ['garbage', 'recycling', 'yard'] as const;

export type Stream = (typeof STREAMS)[number];

/** One stream's dates in the City's calendar. */
export interface CollectionSchedule {
  id: string;
  zone: string;
  stream: Stream;
  nextDates: CalendarDate[];
  /** The inclusive range in which `nextDates` is known to be complete. */
  coverage: { from: CalendarDate; through: CalendarDate } | null;
}

export interface HomeSchedule {
  days: CollectionDays;
  /** Empty when the calendar has not been fetched. */
  calendar: CollectionSchedule[];
}

export interface Pickup {
  date: CalendarDate;
  streams: Stream[];
  /** Set when `date` is not on the usual weekday. */
  move: { usualDay: string; holiday: string | null } | null;
}

/** Longer than the four reminders and the "Coming up" list need. */
const RULE_HORIZON_DAYS = 49;

function findStreamCalendar(
  { calendar }: HomeSchedule,
  stream: Stream
): CollectionSchedule | undefined {
  return calendar.find(record => record.stream === stream);
}

export function isCoveredByCalendar(
  schedule: HomeSchedule,
  stream: Stream,
  date: CalendarDate
): boolean {
  const coverage = findStreamCalendar(schedule, stream)?.coverage;
  return coverage ? coverage.from <= date && date <= coverage.through : false;
}

function listRuleDates(
  usualDay: string | null,
  today: CalendarDate
): CalendarDate[] {
  // Yesterday's pickup can have moved to today.
  return range(-1, RULE_HORIZON_DAYS)
    .map(dayCount => addDays(today, dayCount))
    .filter(date => formatWeekday(date) === usualDay)
    .map(date => (findDelayingHoliday(date) ? addDays(date, 1) : date));
}

function listStreamDates(
  schedule: HomeSchedule,
  stream: Stream,
  today: CalendarDate
): CalendarDate[] {
  // No rule gives the yard waste season or the alternation of its two areas.
  const ruleDates =
    stream === 'yard'
      ? []
      : listRuleDates(schedule.days[`${stream}Day`], today);
  return [
    ...(findStreamCalendar(schedule, stream)?.nextDates ?? []),
    ...ruleDates.filter(date => !isCoveredByCalendar(schedule, stream, date)),
  ].filter(date => date >= today);
}

function findMove(
  days: CollectionDays,
  streams: Stream[],
  date: CalendarDate
): Pickup['move'] {
  const usualDay = streams
    .map(stream => days[`${stream}Day`])
    .find(day => day !== null && day !== formatWeekday(date));
  if (!usualDay) {
    return null;
  }
  const previousDate = addDays(date, -1);
  const isOneDayLate = formatWeekday(previousDate) === usualDay;
  return {
    usualDay,
    holiday: isOneDayLate ? findDelayingHoliday(previousDate) : null,
  };
}

/** Returns one pickup per distinct date from `today` on, in date order. */
export function listPickups(
  schedule: HomeSchedule,
  today: CalendarDate
): Pickup[] {
  const streamDates = STREAMS.map(stream => ({
    stream,
    dates: listStreamDates(schedule, stream, today),
  }));
  return uniq(streamDates.flatMap(({ dates }) => dates))
    .sort()
    .map(date => {
      const streams = streamDates
        .filter(({ dates }) => dates.includes(date))
        .map(({ stream }) => stream);
      return { date, streams, move: findMove(schedule.days, streams, date) };
    });
}
