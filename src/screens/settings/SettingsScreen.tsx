// Preferences, permissions, the privacy statement and "Delete all my data".

import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TravelModePicker } from '../../components/TravelModePicker';
import {
  DISCLAIMER,
  PRIVACY_DETAILS,
  PRIVACY_SUMMARY,
} from '../../config/legalText';
import { useConfirmEraseData } from '../../hooks/useConfirmEraseData';
import { usePreferences, useUpdatePreferences } from '../../hooks/useUserData';
import { ReminderCard } from '../collection/ReminderCard';
import { AboutCard } from './AboutCard';
import { LocationCard } from './LocationCard';
import { SavedRoutesCard } from './SavedRoutesCard';

const APPEARANCE_OPTIONS = [
  { value: 'system' as const, label: 'System', icon: Smartphone },
  { value: 'light' as const, label: 'Light', icon: Sun },
  { value: 'dark' as const, label: 'Dark', icon: Moon },
];

export function SettingsScreen(): ReactElement {
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const confirmEraseData = useConfirmEraseData();

  return (
    <Screen initialChildCount={3}>
      <Section title="Getting around">
        <TravelModePicker
          selectedValue={preferences.travelMode}
          onSelect={travelMode => updatePreferences({ travelMode })}
        />
        <SavedRoutesCard />
        <LocationCard />
      </Section>

      <Section title="Notifications">
        <ReminderCard title="Pickup reminder" />
      </Section>

      <Section title="Display">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          selectedValue={preferences.appearance}
          onSelect={appearance => updatePreferences({ appearance })}
        />
        <Card>
          <ListRow title="Units" value="Metric" />
        </Card>
      </Section>

      <Section title="Privacy">
        <Card>
          <RowGroup>
            <ListRow title="Private by design" subtitle={PRIVACY_SUMMARY} />
            {PRIVACY_DETAILS.map(({ text, title }) => (
              <ListRow key={title} title={title} subtitle={text} />
            ))}
          </RowGroup>
        </Card>
        <Button
          kind="destructive"
          icon={Trash}
          label="Delete all my data"
          onPress={confirmEraseData}
        />
      </Section>

      <Section title="About">
        <AboutCard />
        <AppText variant="caption" tone="muted" isCentered>
          {DISCLAIMER}
        </AppText>
      </Section>
    </Screen>
  );
}
