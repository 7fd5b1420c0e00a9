// Tracks the pending timers that are short enough for a test to wait for.
//
// A tab change runs React Native's mocked 16 ms animation and then a 32 ms
// timer that sets state. That update must happen inside `act`.

const MAX_SHORT_DELAY_MS = 32;

const pendingTimers = new Set<unknown>();

export function hasPendingShortTimer(): boolean {
  return pendingTimers.size > 0;
}

/** Wraps the global `setTimeout` and `clearTimeout`. Call it once. */
export function trackShortTimers(): void {
  const { clearTimeout, setTimeout } = globalThis;

  function setTrackedTimeout(
    callback: (...args: unknown[]) => void,
    delayMs = 0,
    ...args: unknown[]
  ): unknown {
    const timer = setTimeout(() => {
      pendingTimers.delete(timer);
      callback(...args);
    }, delayMs);
    // A delay of 0 includes the mocked animation frames, which can be endless.
    if (delayMs > 0 && delayMs <= MAX_SHORT_DELAY_MS) {
      pendingTimers.add(timer);
    }
    return timer;
  }

  function clearTrackedTimeout(timer: ReturnType<typeof setTimeout>): void {
    pendingTimers.delete(timer);
    clearTimeout(timer);
  }

  Object.assign(globalThis, {
    setTimeout: setTrackedTimeout,
    clearTimeout: clearTrackedTimeout,
  });
}
