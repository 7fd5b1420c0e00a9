// Keeps reminders in memory, with a settable permission and an advancing clock.

import sortBy from 'lodash-es/sortBy';
import type {
  PermissionStatus,
  ReminderScheduler,
  Unsubscribe,
} from '../src/services/appDependencies';
import { Emitter } from './standIns/Emitter';
import type { FakeClock } from './standIns/FakeClock';

export interface FakeReminder {
  id: string;
  fireAt: number;
  text: string;
}

export class FakeReminderScheduler implements ReminderScheduler {
  permissionStatus: PermissionStatus = 'undetermined';
  /** The user's answer when the system prompt appears. */
  promptAnswer: PermissionStatus = 'granted';
  delivered: FakeReminder[] = [];
  private hasPendingTap = false;
  private readonly taps = new Emitter();
  private readonly pendingById = new Map<string, FakeReminder>();
  private readonly clock: FakeClock;

  constructor(clock: FakeClock) {
    this.clock = clock;
  }

  async schedule(id: string, fireAt: number, text: string): Promise<void> {
    this.pendingById.set(id, { id, fireAt, text });
  }

  async cancel(id: string): Promise<void> {
    this.pendingById.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.pendingById.clear();
    this.delivered = [];
  }

  async permission(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.promptAnswer;
    }
    return this.permissionStatus;
  }

  subscribeToTaps(listener: () => void): Unsubscribe {
    const reportPendingTap = (): void => {
      if (this.hasPendingTap) {
        this.hasPendingTap = false;
        listener();
      }
    };
    reportPendingTap();
    return this.taps.subscribe(reportPendingTap);
  }

  /** Simulates a tap. As on a phone, it is held until the app subscribes. */
  tapReminder(): void {
    this.hasPendingTap = true;
    this.taps.emit();
  }

  listPending(): FakeReminder[] {
    return sortBy([...this.pendingById.values()], 'fireAt');
  }

  /** Advances the clock and delivers the reminders that become due. */
  advanceClock(durationMs: number): void {
    this.clock.advance(durationMs);
    for (const reminder of this.listPending()) {
      if (reminder.fireAt <= this.clock.now()) {
        this.pendingById.delete(reminder.id);
        this.delivered.push(reminder);
      }
    }
  }
}
