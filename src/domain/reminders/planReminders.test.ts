import fc from 'fast-check';
import { buildHomeSchedule } from '../../../dev/testing/collectionBuilders';
import { listPickups } from '../collection/pickups';
import { DAY_MS } from '../time/durations';
import {
  addDays,
  toCalendarDate,
  toClockTime,
  toInstant,
} from '../time/winnipegTime';
import { planReminders } from './planReminders';

const plan = (weekday, now, reminderTime = '19:00') =>
  planReminders(
    { homeKey: 'home', schedule: buildHomeSchedule(weekday), reminderTime },
    now
  );

test('a Tuesday pickup is announced on Monday at 19:00 Winnipeg time', () => {
  const [reminder] = plan('Tuesday', Date.parse('2027-01-10T14:00:00Z'));
  expect(reminder).toMatchObject({
    fireAt: '2027-01-12T00:00:00.000Z',
    text: 'Garbage and recycling tomorrow, Tuesday. Carts out by 07:00.',
  });
});

test('the reminder of a moved pickup says why', () => {
  expect(plan('Friday', toInstant('2026-12-21'))[0].text).toBe(
    'Garbage and recycling tomorrow, Saturday. Moved from Friday for Christmas Day. Carts out by 07:00.'
  );
});

test('only the fourth reminder asks to open the app', () => {
  const reminders = plan('Tuesday', toInstant('2027-01-10'));
  expect(reminders.map(({ text }) => text.includes('Open Pegwise'))).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('any clock, weekday and time give four future reminders, each on the eve of a pickup', () => {
  const instants = fc.integer({
    min: Date.UTC(2026, 3, 1),
    max: Date.UTC(2036, 0, 1),
  });
  fc.assert(
    fc.property(
      instants,
      fc.constantFrom('Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'),
      instants.map(toClockTime),
      (now, weekday, reminderTime) => {
        const fireTimes = plan(weekday, now, reminderTime).map(({ fireAt }) =>
          Date.parse(fireAt)
        );
        const pickupDates = listPickups(
          buildHomeSchedule(weekday),
          toCalendarDate(now)
        ).map(({ date }) => date);

        expect(new Set(fireTimes).size).toBe(4);
        // A week and one holiday: no pickup is skipped before the first.
        expect(fireTimes[0] - now).toBeLessThanOrEqual(8 * DAY_MS);
        for (const fireAt of fireTimes) {
          expect(fireAt).toBeGreaterThan(now);
          expect(toClockTime(fireAt)).toBe(reminderTime);
          expect(pickupDates).toContain(addDays(toCalendarDate(fireAt), 1));
        }
      }
    ),
    { seed: 4, numRuns: 500 }
  );
});
