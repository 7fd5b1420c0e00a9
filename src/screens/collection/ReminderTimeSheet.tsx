// The sheet in which the reminder time is chosen.

import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useDependencies } from '../../context/DependenciesContext';
import { joinDetails } from '../../domain/text';
import { usePreferences, useUpdatePreferences } from '../../hooks/useUserData';
import { useWinnipegTimeNote } from '../../hooks/useWinnipegTimeNote';

interface Props {
  onClose(): void;
}

export function ReminderTimeSheet({ onClose }: Props): ReactElement {
  const { DateTimePicker } = useDependencies();
  const updatePreferences = useUpdatePreferences();
  const timeNote = useWinnipegTimeNote();
  const [time, setTime] = useState(usePreferences().reminderTime);

  async function saveTime(): Promise<void> {
    if (await updatePreferences({ reminderTime: time })) {
      onClose();
    }
  }

  return (
    <Sheet title="Reminder time" onClose={onClose}>
      <DateTimePicker
        mode="time"
        label="Reminder time"
        value={time}
        onChange={setTime}
      />
      <AppText variant="secondary" tone="muted" isCentered>
        {joinDetails('On the day before each pickup', timeNote)}
      </AppText>
      <Button label="Save" onPress={saveTime} />
    </Sheet>
  );
}
