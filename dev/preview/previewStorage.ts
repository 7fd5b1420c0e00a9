// Keeps the user database and the simulated clock across page reloads.

import { get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import { FakeClock } from '../standIns/FakeClock';
import { SqlJsUserDatabase } from '../standIns/SqlJsUserDatabase';
import type { PreviewSettings } from './previewSettings';

const STORAGE_KEY = 'pegwise-preview';
/** Not a SQLite file, so every query fails. */
const UNREADABLE_BYTES = new Uint8Array(1024).fill(1);

interface StoredPreview {
  bytes: Uint8Array;
  /** Identifies the scenario and start time that the cached feeds belong to. */
  timelineKey: string;
  now: number;
}

interface Options {
  timelineKey: string;
  startInstant: number;
  profile: PreviewSettings['profile'];
}

export async function openPreviewStorage(
  sqlJs: SqlJsStatic,
  { timelineKey, startInstant, profile }: Options
): Promise<{ clock: FakeClock; userDatabase: SqlJsUserDatabase }> {
  const stored = profile ? undefined : await get<StoredPreview>(STORAGE_KEY);
  const isSameTimeline = stored?.timelineKey === timelineKey;
  const clock = new FakeClock(
    Math.max(isSameTimeline ? stored.now : 0, startInstant),
    { isRunning: true }
  );
  const userDatabase = new SqlJsUserDatabase(
    sqlJs,
    profile === 'unreadable' ? UNREADABLE_BYTES : stored?.bytes
  );

  const tables = stored
    ? await userDatabase.queryRows('SELECT name FROM sqlite_master')
    : [];
  if (tables.length > 0) {
    // The fake scheduler starts empty, and another scenario has other feeds.
    await userDatabase.executeBatch([
      { sql: 'DELETE FROM scheduled_reminders' },
      ...(isSameTimeline ? [] : [{ sql: 'DELETE FROM feed_snapshots' }]),
    ]);
  }

  userDatabase.changes.subscribe(() => {
    const bytes = userDatabase.exportBytes();
    set(STORAGE_KEY, { bytes, timelineKey, now: clock.now() });
  });
  return { clock, userDatabase };
}
