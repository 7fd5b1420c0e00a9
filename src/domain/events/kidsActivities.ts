// Children's programs in the City's catalogue: which qualify, when, how far.

import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import type { Coordinates } from '../geometry/coordinates';
import { measureDistance } from '../geometry/distance';
import { DAY_MS } from '../time/durations';
import {
  addDays,
  type CalendarDate,
  type ClockTime,
  getWeekdayIndex,
  toCalendarDate,
  toInstant,
  toIsoInstant,
} from '../time/winnipegTime';
import type { CityEvent } from './cityEvent';
import type { EventCategory } from './formatEvent';
import { toMatchKey } from './matchKey';

export const LOOKAHEAD_DAY_COUNT = 7;

const CHILD_PATTERN =
  /\b(child|kid|pre-?school|tots?\b|toddler|youth|junior|swimmer \d)/i;
const ADULT_PATTERN = /\b(adults?|seniors?)\b/i;

export interface WeeklySlot {
  /** 0 is Sunday. */
  weekdayIndex: number;
  startTime: ClockTime;
  durationMs: number;
}

export interface ClassSchedule {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  slots: WeeklySlot[];
}

/** `startAt` and `endAt` are those of the next class. */
export interface KidsActivity extends CityEvent {
  kind: 'kids';
  category: EventCategory;
  schedule: ClassSchedule;
  openSpaceCount: number;
  url: string;
}

export interface RecreationVenue extends Coordinates {
  id: string;
  name: string;
}

export interface RankedActivity {
  activity: KidsActivity;
  /** Null when the venue could not be located. */
  distanceMetres: number | null;
}

/** The catalogue has no known age column, so only the words can tell. */
export function isForChildren(category: string, name: string): boolean {
  return (
    CHILD_PATTERN.test(category) ||
    (CHILD_PATTERN.test(name) && !ADULT_PATTERN.test(`${category} ${name}`))
  );
}

/** Returns the first class that starts in the next 7 days, or null. */
export function findNextClass(
  { firstDate, lastDate, slots }: ClassSchedule,
  now: number
): Pick<CityEvent, 'startAt' | 'endAt'> | null {
  const today = toCalendarDate(now);
  const classes = slots.flatMap(({ weekdayIndex, startTime, durationMs }) => {
    const date = addDays(
      today,
      (weekdayIndex - getWeekdayIndex(today) + 7) % 7
    );
    return [date, addDays(date, 7)]
      .filter(classDate => classDate >= firstDate && classDate <= lastDate)
      .map(classDate => ({
        start: toInstant(classDate, startTime),
        durationMs,
      }));
  });
  const next = sortBy(classes, 'start').find(
    ({ start }) => start >= now && start <= now + LOOKAHEAD_DAY_COUNT * DAY_MS
  );
  return next
    ? {
        startAt: toIsoInstant(next.start),
        endAt: toIsoInstant(next.start + next.durationMs),
      }
    : null;
}

/**
 * Returns the nearest first and unlocated venues last. Of several sections of
 * one program at one venue, only the soonest is kept.
 */
export function rankActivities(
  activities: KidsActivity[],
  venues: RecreationVenue[],
  position: Coordinates,
  now: number
): RankedActivity[] {
  const venuesByKey = new Map(
    venues.map(venue => [toMatchKey(venue.name), venue])
  );
  const ranked = activities.flatMap(activity => {
    // Cached records outlive the class that was next when they were fetched.
    const nextClass =
      Date.parse(activity.startAt) >= now
        ? activity
        : findNextClass(activity.schedule, now);
    if (!nextClass) {
      return [];
    }
    const venue = venuesByKey.get(toMatchKey(activity.venue));
    const { lat = null, lon = null } = venue ?? {};
    return {
      activity: { ...activity, ...nextClass, lat, lon },
      distanceMetres: venue ? measureDistance(position, venue) : null,
    };
  });
  return uniqBy(
    sortBy(
      ranked,
      item => item.distanceMetres ?? Infinity,
      item => item.activity.startAt
    ),
    ({ activity }) => `${activity.title}\n${activity.venue}`
  );
}
