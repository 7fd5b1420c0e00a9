import { formatCountdown, formatInstant, formatLongDate } from './formatTime';
import {
  addDays,
  parseWinnipegTimestamp,
  toCalendarDate,
  toClockTime,
  toInstant,
} from './winnipegTime';

test('a winter instant is five hours behind UTC', () => {
  expect(toClockTime(Date.parse('2027-01-10T14:00Z'))).toBe('09:00');
});

test('the calendar date changes at Winnipeg midnight', () => {
  expect(toCalendarDate(Date.parse('2027-01-11T04:59Z'))).toBe('2027-01-10');
  expect(toCalendarDate(Date.parse('2027-01-11T05:00Z'))).toBe('2027-01-11');
});

test('a date and clock time convert to an instant', () => {
  expect(toInstant('2027-01-10', '19:00')).toBe(
    Date.parse('2027-01-11T00:00Z')
  );
});

test.each([
  ['2015-12-19T19:00:00.000', '2015-12-20T01:00Z'],
  ['2023-05-09T08:00:00', '2023-05-09T13:00Z'],
])('%s, before the permanent offset, follows the former rule', (input, utc) => {
  expect(parseWinnipegTimestamp(input)).toBe(Date.parse(utc));
});

test('a malformed timestamp parses to NaN', () => {
  expect(parseWinnipegTimestamp('January 10')).toBeNaN();
});

test('adding days crosses a year boundary', () => {
  expect(addDays('2026-12-31', 2)).toBe('2027-01-02');
});

test.each([
  ['2027-01-12T14:00Z', 'Today'],
  ['2027-01-12T00:30Z', 'Tomorrow'],
  ['2027-01-10T14:00Z', '2 days'],
])('at %s the countdown to January 12 is "%s"', (now, expected) => {
  expect(formatCountdown('2027-01-12', Date.parse(now))).toBe(expected);
});

test.each([
  ['2027-01-10T11:40Z', '06:40'],
  ['2027-01-09T11:40Z', '06:40 yesterday'],
  ['2027-01-07T11:40Z', '06:40 on Jan 7'],
  ['2025-07-07T11:40Z', '06:40 on Jul 7, 2025'],
])('on January 10 the instant %s reads "%s"', (instant, expected) => {
  const now = Date.parse('2027-01-10T14:00Z');
  expect(formatInstant(Date.parse(instant), now)).toBe(expected);
});

test('a long date names the weekday and month', () => {
  expect(formatLongDate('2027-01-11')).toBe('Monday, January 11');
});
