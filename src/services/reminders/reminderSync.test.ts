import { FakeReminderScheduler } from '../../../dev/FakeReminderScheduler';
import { FakeClock } from '../../../dev/standIns/FakeClock';
import { SqlJsUserDatabase } from '../../../dev/standIns/SqlJsUserDatabase';
import { buildHomeSchedule } from '../../../dev/testing/collectionBuilders';
import { loadSqlJs } from '../../../dev/testing/createTestDevice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { toInstant, toWinnipegTimestamp } from '../../domain/time/winnipegTime';
import { createClosableDatabase } from '../storage/closableDatabase';
import { migrateDatabase } from '../storage/migrations';
import { listReminders } from '../storage/reminderRepository';
import { createReminderSync } from './reminderSync';

const TUESDAY_HOME = {
  homeKey: '200 LANGSIDE ST',
  schedule: buildHomeSchedule('Tuesday'),
  reminderTime: '19:00',
};

let clock, closeController, database, scheduler, syncReminders;

const listPendingTimes = () =>
  scheduler
    .listPending()
    .map(({ fireAt }) => toWinnipegTimestamp(fireAt).slice(5, 16));

// It is Monday, January 11, at 18:00.
beforeEach(async () => {
  clock = new FakeClock(toInstant('2027-01-11', '18:00'));
  scheduler = new FakeReminderScheduler(clock);
  closeController = new AbortController();
  database = createClosableDatabase(
    new SqlJsUserDatabase(await loadSqlJs()),
    closeController.signal
  );
  await migrateDatabase(database);
  syncReminders = createReminderSync(
    { database, closeSignal: closeController.signal },
    { clock, reminderScheduler: scheduler }
  );
});

test('three refreshes at 20:15 on the eve fire nothing and leave four reminders', async () => {
  clock.advance(135 * MINUTE_MS);
  await Promise.all([1, 2, 3].map(() => syncReminders(TUESDAY_HOME)));
  scheduler.advanceClock(0);

  expect(scheduler.delivered).toEqual([]);
  expect(listPendingTimes()).toEqual([
    '01-18T19:00',
    '01-25T19:00',
    '02-01T19:00',
    '02-08T19:00',
  ]);
});

test('a due, undelivered reminder is neither cancelled nor scheduled again', async () => {
  await syncReminders(TUESDAY_HOME);
  const [due] = scheduler.listPending();
  clock.advance(65 * MINUTE_MS);
  await syncReminders(TUESDAY_HOME);
  expect(scheduler.listPending()[0]).toBe(due);
});

test('the row of a past reminder is deleted after its pickup', async () => {
  await syncReminders(TUESDAY_HOME);
  scheduler.advanceClock(3 * DAY_MS);
  await syncReminders(TUESDAY_HOME);
  expect(await listReminders(database)).toHaveLength(4);
});

test('the request to open the app moves to the new fourth reminder', async () => {
  await syncReminders(TUESDAY_HOME);
  scheduler.advanceClock(2 * HOUR_MS);
  await syncReminders(TUESDAY_HOME);
  expect(
    scheduler.listPending().map(({ text }) => text.includes('Open Pegwise'))
  ).toEqual([false, false, false, true]);
});

test('of overlapping updates, the last decides', async () => {
  await Promise.all([
    syncReminders(TUESDAY_HOME),
    syncReminders({ ...TUESDAY_HOME, homeKey: null }),
  ]);
  expect(listPendingTimes()).toEqual([]);
});

test('a new time replaces every reminder', async () => {
  await syncReminders(TUESDAY_HOME);
  await syncReminders({ ...TUESDAY_HOME, reminderTime: '20:30' });
  expect(listPendingTimes()).toEqual([
    '01-11T20:30',
    '01-18T20:30',
    '01-25T20:30',
    '02-01T20:30',
  ]);
});

test("a new time that has passed today keeps tonight's reminder", async () => {
  await syncReminders(TUESDAY_HOME);
  await syncReminders({ ...TUESDAY_HOME, reminderTime: '08:30' });
  expect(listPendingTimes()).toEqual([
    '01-11T19:00',
    '01-18T08:30',
    '01-25T08:30',
    '02-01T08:30',
  ]);
});

test("a later time chosen after tonight's reminder repeats it once", async () => {
  await syncReminders(TUESDAY_HOME);
  scheduler.advanceClock(90 * MINUTE_MS);
  await syncReminders({ ...TUESDAY_HOME, reminderTime: '21:00' });
  scheduler.advanceClock(DAY_MS);
  expect(scheduler.delivered.map(({ id }) => id)).toEqual([
    'pickup-2027-01-12',
    'pickup-2027-01-12',
  ]);
});

test("a new weekday cancels the old weekday's reminders", async () => {
  await syncReminders(TUESDAY_HOME);
  await syncReminders({
    ...TUESDAY_HOME,
    schedule: buildHomeSchedule('Thursday'),
  });
  expect(listPendingTimes()).toEqual([
    '01-13T19:00',
    '01-20T19:00',
    '01-27T19:00',
    '02-03T19:00',
  ]);
});

test('an update after six weeks plans the next four pickups', async () => {
  await syncReminders(TUESDAY_HOME);
  scheduler.advanceClock(42 * DAY_MS);
  await syncReminders(TUESDAY_HOME);
  expect(listPendingTimes()).toEqual([
    '02-22T19:00',
    '03-01T19:00',
    '03-08T19:00',
    '03-15T19:00',
  ]);
});

test("an unknown schedule keeps the same home's reminders", async () => {
  await syncReminders(TUESDAY_HOME);
  await syncReminders({ ...TUESDAY_HOME, schedule: null });
  expect(scheduler.listPending()).toHaveLength(4);
});

test("a new home cancels the old home's reminders, due ones too, before its schedule is known", async () => {
  await syncReminders(TUESDAY_HOME);
  clock.advance(65 * MINUTE_MS);
  await syncReminders({ ...TUESDAY_HOME, homeKey: '9 ELM ST', schedule: null });
  expect(listPendingTimes()).toEqual([]);
});

test('a new home with the same weekday has four reminders', async () => {
  await syncReminders(TUESDAY_HOME);
  await syncReminders({ ...TUESDAY_HOME, homeKey: '9 ELM ST' });
  expect(scheduler.listPending()).toHaveLength(4);
});

test('reminders that the system dropped are restored', async () => {
  await syncReminders(TUESDAY_HOME);
  await scheduler.cancelAll();
  await syncReminders(TUESDAY_HOME);
  expect(scheduler.listPending()).toHaveLength(4);
});

test('a failed update rejects and does not block the next', async () => {
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('refused'));
  await expect(syncReminders(TUESDAY_HOME)).rejects.toThrow('refused');
  await syncReminders(TUESDAY_HOME);
  expect(scheduler.listPending()).toHaveLength(4);
});

test('a schedule call that lands after Delete all leaves no reminder', async () => {
  const schedule = scheduler.schedule.bind(scheduler);
  scheduler.schedule = async (...args) => {
    closeController.abort();
    await scheduler.cancelAll();
    await schedule(...args);
  };
  await syncReminders(TUESDAY_HOME);
  expect(listPendingTimes()).toEqual([]);
});
