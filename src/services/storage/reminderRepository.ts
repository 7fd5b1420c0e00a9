// The scheduled_reminders table: what the app has handed to the scheduler.

import type { ScheduledReminder } from '../../domain/reminders/planReminders';
import type { SqlDatabase, SqlReader } from './sqlDatabase';

export function listReminders(
  database: SqlReader
): Promise<ScheduledReminder[]> {
  return database.queryRows<ScheduledReminder>(
    `SELECT id, stream, fire_at AS fireAt, notification_id AS notificationId, text
     FROM scheduled_reminders ORDER BY fire_at`
  );
}

/** Deletes `removed`, then inserts or replaces `saved`, atomically. */
export function replaceReminders(
  database: SqlDatabase,
  removed: ScheduledReminder[],
  saved: ScheduledReminder[]
): Promise<void> {
  return database.executeBatch([
    ...removed.map(({ id }) => ({
      sql: 'DELETE FROM scheduled_reminders WHERE id = ?',
      parameters: [id],
    })),
    ...saved.map(({ id, stream, fireAt, notificationId, text }) => ({
      sql: `INSERT OR REPLACE INTO scheduled_reminders
        (id, stream, fire_at, notification_id, text) VALUES (?, ?, ?, ?, ?)`,
      parameters: [id, stream, fireAt, notificationId, text],
    })),
  ]);
}
