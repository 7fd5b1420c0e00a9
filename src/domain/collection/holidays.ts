// The three holidays without collection, and the pickups that they delay.

import range from 'lodash-es/range';
import {
  addDays,
  type CalendarDate,
  getWeekdayIndex,
} from '../time/winnipegTime';

const HOLIDAYS_BY_MONTH_DAY: Record<string, string> = {
  '01-01': "New Year's Day",
  '11-11': 'Remembrance Day',
  '12-25': 'Christmas Day',
};

/**
 * Returns the holiday that delays the pickup of `usualDate` by one day: one
 * that falls between that week's Monday and `usualDate`, inclusive.
 */
export function findDelayingHoliday(usualDate: CalendarDate): string | null {
  const holidays = range(getWeekdayIndex(usualDate)).map(
    dayCount => HOLIDAYS_BY_MONTH_DAY[addDays(usualDate, -dayCount).slice(5)]
  );
  return holidays.find(Boolean) ?? null;
}
