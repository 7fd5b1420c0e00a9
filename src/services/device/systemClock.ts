// The device's clock and zone offset.

import { MINUTE_MS } from '../../domain/time/durations';
import type { Clock } from '../appDependencies';

export const systemClock: Clock = {
  now: () => Date.now(),
  // getTimezoneOffset is positive west of Greenwich.
  getUtcOffsetMs: () => -new Date().getTimezoneOffset() * MINUTE_MS,
};
