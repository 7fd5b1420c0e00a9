// The panel's clock controls and its list of reminders.

import type { ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { formatDateTime } from '../../src/domain/time/formatTime';
import type { StandIns } from '../standIns/createStandIns';
import { usePolling } from './usePolling';

const CLOCK_STEPS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

interface Props {
  standIns: StandIns;
}

export function ReminderPanel({ standIns }: Props): ReactElement {
  usePolling();
  const { clock, foregroundMonitor, reminderScheduler } = standIns;
  const now = clock.now();
  const pending = reminderScheduler.listPending();

  function advanceClock(durationMs: number): void {
    reminderScheduler.advanceClock(durationMs);
    foregroundMonitor.emit();
  }

  return (
    <>
      <h2>Clock: {formatDateTime(now, now)}</h2>
      {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
        <button key={label} onClick={() => advanceClock(durationMs)}>
          {label}
        </button>
      ))}
      <h2>Pending reminders: {pending.length}</h2>
      {pending.map(({ fireAt, id, text }) => (
        <p key={id}>
          {formatDateTime(fireAt, now)}: {text}
        </p>
      ))}
      {reminderScheduler.delivered.map(({ fireAt, text }) => (
        <button key={fireAt} onClick={() => reminderScheduler.tapReminder()}>
          Delivered: {text}
        </button>
      ))}
    </>
  );
}
