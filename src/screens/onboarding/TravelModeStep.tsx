// Asks for the travel mode that tunes the briefing.

import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TravelModePicker } from '../../components/TravelModePicker';
import type { TravelMode } from '../../domain/travelMode';
import { usePreferences, useUpdatePreferences } from '../../hooks/useUserData';
import { TravelScene } from './scenes/TravelScene';
import { StepLayout, type StepProps } from './StepLayout';

const MODE_SUMMARIES: Record<TravelMode, string> = {
  driver: 'Road closures, parking bans and highways',
  transit: 'Reroutes, delays and street closures',
  cyclist: 'Street and lane closures, and events',
  walker: 'Sidewalk and street closures, and events',
};

export function TravelModeStep({ onNext }: StepProps): ReactElement {
  const { travelMode } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <StepLayout
      scene={<TravelScene mode={travelMode} />}
      title="How do you get around?"
      message="Your briefing leads with what affects you. Change it any time in Settings."
      buttons={<Button label="Continue" onPress={onNext} />}
    >
      <TravelModePicker
        selectedValue={travelMode}
        onSelect={mode => updatePreferences({ travelMode: mode })}
      />
      <AppText variant="secondary" tone="muted" isCentered>
        {MODE_SUMMARIES[travelMode]}
      </AppText>
    </StepLayout>
  );
}
