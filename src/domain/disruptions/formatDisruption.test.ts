import { formatFullEnd, formatTiming } from './formatDisruption';

const NOW = Date.parse('2027-01-11T07:00-05:00');
const PAST = '2027-01-01T00:00-05:00';

test.each([
  ['2027-01-11T09:00-05:00', null, 'Starts 09:00'],
  ['2027-01-13T00:00-05:00', null, 'Starts Wed'],
  ['2027-01-18T00:00-05:00', null, 'Starts Jan 18'],
  [PAST, '2027-01-11T15:00-05:00', 'to 15:00'],
  [PAST, '2027-01-12T00:00-05:00', 'to midnight'],
  [PAST, '2027-01-15T00:00-05:00', 'to Jan 14'],
  [PAST, null, 'No end date'],
])('%s to %s reads "%s"', (startAt, endAt, expected) => {
  expect(formatTiming({ startAt, endAt }, NOW)).toBe(expected);
});

test('an end at midnight is written on the day that it ends', () => {
  expect(formatFullEnd('2027-01-15T00:00-05:00', NOW)).toBe(
    'Thu, Jan 14 · 23:59'
  );
});

test('a delay promises no end time', () => {
  const delay = {
    type: 'transit_delay',
    startAt: PAST,
    endAt: '2027-01-11T07:20-05:00',
  };
  expect(formatTiming(delay, NOW)).toBe('Now');
});
