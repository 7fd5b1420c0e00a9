import { createReminderScheduler } from './reminderScheduler';

/** Follows src/specs: a tap stays pending until `consumeTap` takes it. */
function buildNativeModule() {
  const listeners = new Set();
  let hasPendingTap = false;
  return {
    schedule: jest.fn(),
    async consumeTap() {
      const hadPendingTap = hasPendingTap;
      hasPendingTap = false;
      return hadPendingTap;
    },
    onTap(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    tapReminder() {
      hasPendingTap = true;
      listeners.forEach(listener => listener());
    },
  };
}

function flushPromises() {
  return new Promise(setImmediate);
}

let nativeModule;
let scheduler;
let listener;

beforeEach(() => {
  nativeModule = buildNativeModule();
  scheduler = createReminderScheduler(nativeModule);
  listener = jest.fn();
});

test('schedule passes the id, instant and text in the order of the spec', () => {
  scheduler.schedule('2027-01-12', 1_799_712_000_000, 'Garbage tomorrow');

  expect(nativeModule.schedule.mock.calls).toEqual([
    ['2027-01-12', 1_799_712_000_000, 'Garbage tomorrow'],
  ]);
});

test('an ordinary launch reports no tap', async () => {
  scheduler.subscribeToTaps(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test('a tap that launched the app reaches the first subscriber', async () => {
  nativeModule.tapReminder();

  scheduler.subscribeToTaps(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a tap while subscribed is reported once', async () => {
  scheduler.subscribeToTaps(listener);

  nativeModule.tapReminder();
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a tap after unsubscribing is not reported', async () => {
  scheduler.subscribeToTaps(listener)();

  nativeModule.tapReminder();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
