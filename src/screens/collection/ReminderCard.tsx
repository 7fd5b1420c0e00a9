// The reminder's switch and time, on Collection and in Settings.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { SystemSettingsRow } from '../../components/SystemSettingsRow';
import { useCollection } from '../../context/CollectionContext';
import { useNow } from '../../context/NowContext';
import { formatDateTime } from '../../domain/time/formatTime';
import type { Reminders } from '../../hooks/useReminders';
import { usePreferences } from '../../hooks/useUserData';
import { useWinnipegTimeNote } from '../../hooks/useWinnipegTimeNote';
import { ReminderTimeSheet } from './ReminderTimeSheet';

function describeReminders(
  { hasFailed, isDenied, isOn, nextFireAt }: Reminders,
  now: number
): string | undefined {
  if (isDenied) {
    return 'Notifications are off for Pegwise';
  }
  if (!isOn || hasFailed) {
    return undefined;
  }
  return nextFireAt === null
    ? "Starts once your home's pickup days are known"
    : `Next: ${formatDateTime(nextFireAt, now)}`;
}

interface Props {
  /** The label of the switch. */
  title: string;
}

export function ReminderCard({ title }: Props): ReactElement {
  const now = useNow();
  const { reminders } = useCollection();
  const { reminderTime } = usePreferences();
  const timeNote = useWinnipegTimeNote();
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  return (
    <Card>
      <RowGroup>
        <SwitchRow
          title={title}
          subtitle={describeReminders(reminders, now)}
          isOn={reminders.isOn}
          isDisabled={reminders.isDenied}
          onChange={reminders.setIsOn}
        />
        {reminders.isDenied ? (
          <SystemSettingsRow purpose="Allow notifications to get reminders" />
        ) : (
          <ListRow
            title="Time"
            subtitle={timeNote ?? undefined}
            trailing={<Pill label={reminderTime} />}
            accessibilityLabel={`Reminder time, ${reminderTime} ${timeNote ?? ''}`.trim()}
            onPress={() => setIsChoosingTime(true)}
          />
        )}
        {reminders.hasFailed && (
          <ListRow
            leading={<IconTile icon={TriangleAlert} tone="disrupted" />}
            title="Couldn't update your reminders"
            subtitle="Tap to try again"
            onPress={reminders.retrySync}
          />
        )}
      </RowGroup>
      {isChoosingTime && (
        <ReminderTimeSheet onClose={() => setIsChoosingTime(false)} />
      )}
    </Card>
  );
}
