// Local notifications, through the app's own TurboModule.

import type { Spec } from '../../specs/NativeReminderScheduler';
import type { ReminderScheduler } from '../appDependencies';

export function createReminderScheduler(nativeModule: Spec): ReminderScheduler {
  return {
    schedule: (reminderId, fireAt, text) =>
      nativeModule.schedule(reminderId, fireAt, text),
    cancel: reminderId => nativeModule.cancel(reminderId),
    cancelAll: () => nativeModule.cancelAll(),
    permission: () => nativeModule.permission(),
    requestPermission: () => nativeModule.requestPermission(),
    subscribeToTaps(listener) {
      async function reportPendingTap(): Promise<void> {
        if (await nativeModule.consumeTap()) {
          listener();
        }
      }

      const subscription = nativeModule.onTap(reportPendingTap);
      // A tap that launched the app was recorded before JavaScript started.
      reportPendingTap();
      return () => subscription.remove();
    },
  };
}
