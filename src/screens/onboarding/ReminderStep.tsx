// Offers the reminder on the night before a pickup.

import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowToast } from '../../context/ToastContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import {
  useHomePlace,
  usePreferences,
  useUpdatePreferences,
} from '../../hooks/useUserData';
import { ReminderScene } from './scenes/ReminderScene';
import { StepLayout, type StepProps } from './StepLayout';
import { StepPoint } from './StepPoint';

export function ReminderStep({ onNext }: StepProps): ReactElement {
  const { reminderScheduler } = useDependencies();
  const showToast = useShowToast();
  const home = useHomePlace();
  const { reminderTime } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  const requestReminders = useExclusiveAction(async () => {
    const isGranted = await reminderScheduler.requestPermission().then(
      permission => permission === 'granted',
      () => false
    );
    if (!isGranted) {
      showToast('Reminders are off. You can turn them on in Collection.');
      onNext();
    } else if (await updatePreferences({ pickupReminderOn: true })) {
      onNext();
    }
  });

  return (
    <StepLayout
      scene={<ReminderScene />}
      title="Want a cart reminder?"
      message="Get one notification the night before each pickup, and no others."
      buttons={
        <>
          <Button
            icon={Bell}
            label="Remind me"
            isBusy={requestReminders.isRunning}
            onPress={requestReminders.run}
          />
          <Button kind="plain" label="Not now" onPress={onNext} />
        </>
      }
    >
      <StepPoint
        icon={Clock}
        title={`At ${reminderTime}, the night before`}
        text={
          home?.civicAddress
            ? 'Change the time in Collection.'
            : 'Starts once you add your home address.'
        }
      />
    </StepLayout>
  );
}
