// The device half of "Delete all". The session must be closed first, so that
// no late response or reminder update can store anything afterwards.

import type { AppDependencies } from '../appDependencies';

export async function eraseStoredData({
  reminderScheduler,
  userDatabase,
}: AppDependencies): Promise<void> {
  await reminderScheduler.cancelAll();
  await userDatabase.deleteFile();
}
