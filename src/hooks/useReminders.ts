// Keeps the device's reminders in step with the home's schedule and the
// preferences, and holds the state of the reminder controls.

import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useNow } from '../context/NowContext';
import { useSession } from '../context/SessionContext';
import { useShowToast } from '../context/ToastContext';
import {
  planReminders,
  type ReminderSettings,
  type ScheduledReminder,
} from '../domain/reminders/planReminders';
import { createReminderSync } from '../services/reminders/reminderSync';
import type { HomeCollection } from './useHomeCollection';
import { usePreferences, useUpdatePreferences } from './useUserData';

export interface Reminders {
  /** True when the user opted in and the system permits notifications. */
  isOn: boolean;
  isDenied: boolean;
  /** True when the last update of the device's reminders failed. */
  hasFailed: boolean;
  /** Epoch milliseconds; null when no reminder is planned. */
  nextFireAt: number | null;
  /** Turning reminders on shows the system prompt if it is unanswered. */
  setIsOn(isOn: boolean): Promise<void>;
  retrySync(): void;
}

function useReminderSync(
  settings: ReminderSettings
): Pick<Reminders, 'hasFailed' | 'nextFireAt' | 'retrySync'> {
  const dependencies = useDependencies();
  const now = useNow();
  const session = useSession();
  const [syncReminders] = useState(() =>
    createReminderSync(session, dependencies)
  );
  const [hasFailed, setHasFailed] = useState(false);
  const [scheduled, setScheduled] = useState<ScheduledReminder[]>([]);

  const runSync = useCallback(() => {
    syncReminders(settings).then(
      planned => {
        setScheduled(planned);
        setHasFailed(false);
      },
      () => setHasFailed(true)
    );
  }, [settings, syncReminders]);

  useEffect(() => {
    runSync();
    return dependencies.foregroundMonitor.subscribe(runSync);
  }, [dependencies, runSync]);

  const [nextReminder] = planReminders(settings, now, scheduled);
  return {
    hasFailed,
    nextFireAt: nextReminder ? Date.parse(nextReminder.fireAt) : null,
    retrySync: runSync,
  };
}

export function useReminders({ home, schedule }: HomeCollection): Reminders {
  const { reminderScheduler } = useDependencies();
  const showToast = useShowToast();
  const { pickupReminderOn, reminderTime } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminderScheduler.permission(),
    refetchOnWindowFocus: 'always',
  });

  const isGranted = permission === 'granted';
  const address = pickupReminderOn && home?.civicAddress;
  const homeKey = address
    ? `${address.civicNumber} ${address.streetName}`
    : null;
  const settings = useMemo(
    // Reminders outlast a revoked permission, so that granting it again in
    // system settings works without opening the app.
    () => ({ homeKey, schedule: isGranted ? schedule : null, reminderTime }),
    [homeKey, isGranted, reminderTime, schedule]
  );

  async function setIsOn(isOn: boolean): Promise<void> {
    if (isOn && !isGranted) {
      await reminderScheduler
        .requestPermission()
        .catch(() => showToast("Couldn't ask for permission. Try again."));
      await refetchPermission();
    }
    // Opting in survives a refusal, so a later grant in system settings works.
    await updatePreferences({ pickupReminderOn: isOn });
  }

  return {
    ...useReminderSync(settings),
    isOn: pickupReminderOn && isGranted,
    isDenied: permission === 'denied',
    setIsOn,
  };
}
