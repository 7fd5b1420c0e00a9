// Builders of collection records, for the tests of pickups and reminders.

import type {
  CollectionSchedule,
  HomeSchedule,
} from '../../src/domain/collection/pickups';

/** Returns the schedule of a home whose streams all fall on `weekday`. */
export function buildHomeSchedule(
  weekday: string,
  calendar: CollectionSchedule[] = []
): HomeSchedule {
  return {
    calendar,
    days: {
      id: '200 LANGSIDE ST',
      address: '200 LANGSIDE ST',
      garbageDay: weekday,
      recyclingDay: weekday,
      yardDay: weekday,
      yardArea: 'A',
    },
  };
}
