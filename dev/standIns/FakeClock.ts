// A settable clock. It stands still unless `isRunning`.

import { WINNIPEG_OFFSET_MS } from '../../src/domain/time/winnipegTime';
import type { Clock } from '../../src/services/appDependencies';

export class FakeClock implements Clock {
  /** The offset of the simulated device's time zone. */
  utcOffsetMs = WINNIPEG_OFFSET_MS;
  private startInstant: number;
  private readonly isRunning: boolean;
  private readonly createdAt = Date.now();

  constructor(startInstant: number, { isRunning = false } = {}) {
    this.startInstant = startInstant;
    this.isRunning = isRunning;
  }

  now(): number {
    const elapsedMs = this.isRunning ? Date.now() - this.createdAt : 0;
    return this.startInstant + elapsedMs;
  }

  getUtcOffsetMs(): number {
    return this.utcOffsetMs;
  }

  /** A negative `durationMs` sets the clock back. */
  advance(durationMs: number): void {
    this.startInstant += durationMs;
  }
}
