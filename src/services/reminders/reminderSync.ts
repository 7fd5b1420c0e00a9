// Makes the device's reminders match the settings, one update at a time.

import {
  listObsoleteReminders,
  planReminders,
  type ReminderSettings,
  type ScheduledReminder,
} from '../../domain/reminders/planReminders';
import type { AppDependencies } from '../appDependencies';
import type { Session } from '../session/session';
import { listReminders, replaceReminders } from '../storage/reminderRepository';

/**
 * Runs after every earlier call, and resolves to the planned reminders. Rejects
 * if a scheduler call or write fails.
 */
type SyncReminders = (
  settings: ReminderSettings
) => Promise<ScheduledReminder[]>;

export function createReminderSync(
  { closeSignal, database }: Pick<Session, 'closeSignal' | 'database'>,
  {
    clock,
    reminderScheduler,
  }: Pick<AppDependencies, 'clock' | 'reminderScheduler'>
): SyncReminders {
  async function applySettings(
    settings: ReminderSettings
  ): Promise<ScheduledReminder[]> {
    const stored = await listReminders(database);
    const now = clock.now();
    const obsolete = listObsoleteReminders(stored, settings, now);
    const planned = planReminders(settings, now, stored);
    if (obsolete.length === 0 && planned.length === 0) {
      return planned;
    }

    // Cancel, write, then schedule: wherever this is interrupted, every
    // pending reminder has a row from which it can be cancelled.
    for (const { notificationId } of obsolete) {
      await reminderScheduler.cancel(notificationId);
    }
    await replaceReminders(database, obsolete, planned);

    // Unchanged reminders are replaced too, which restores the alarms that
    // Android drops when the app is force-stopped.
    for (const { notificationId, fireAt, text } of planned) {
      if (closeSignal.aborted) {
        break;
      }
      await reminderScheduler.schedule(
        notificationId,
        Date.parse(fireAt),
        text
      );
      if (closeSignal.aborted) {
        // "Delete all" may have cancelled everything before this call landed.
        await reminderScheduler.cancel(notificationId);
      }
    }
    return planned;
  }

  let previousUpdate: Promise<unknown> = Promise.resolve();
  return settings => {
    const update = previousUpdate.then(() => applySettings(settings));
    // The caller handles the rejection; it must not block later updates.
    previousUpdate = update.catch(() => undefined);
    return update;
  };
}
