import { classifyEvent, formatEventTime } from './formatEvent';

const NOW = Date.parse('2027-01-11T07:00:00-05:00');

test.each([
  ['11T17:00', '11T23:00', 'Today · 17:00–23:00'],
  ['12T00:00', '13T00:00', 'Tomorrow · All day'],
  ['16T08:00', '16T12:00', 'Sat, Jan 16 · 08:00–12:00'],
  ['15T10:00', '18T00:00', 'Fri, Jan 15 to Jan 17'],
  ['09T10:00', '14T18:00', 'On now · to Jan 14'],
])('January %s to %s reads "%s"', (start, end, expected) => {
  const period = {
    startAt: `2027-01-${start}:00-05:00`,
    endAt: `2027-01-${end}:00-05:00`,
  };
  expect(formatEventTime(period, NOW)).toBe(expected);
});

test.each([
  ['major', 'Party at Canada Life Centre', 'arena'],
  ['major', 'Brunch on the bridge', 'festival'],
  ['kids', 'Learn to Skate', 'rink'],
])('the %s event "%s" is drawn as %s', (kind, text, expected) => {
  expect(classifyEvent(kind, text)).toBe(expected);
});
