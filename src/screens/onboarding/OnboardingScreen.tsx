// The first launch: the privacy statement, the disclaimer and the travel mode.

import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TravelModePicker } from '../../components/TravelModePicker';
import { DISCLAIMER, PRIVACY_SUMMARY } from '../../config/legalText';
import { usePreferences, useUpdatePreferences } from '../../hooks/useUserData';

export function OnboardingScreen(): ReactElement {
  const { travelMode } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <ScrollView>
      <AppText variant="title" role="heading">
        Welcome to Pegwise
      </AppText>
      <AppText>{PRIVACY_SUMMARY}</AppText>
      <AppText>{DISCLAIMER}</AppText>
      <TravelModePicker
        selectedValue={travelMode}
        onSelect={mode => updatePreferences({ travelMode: mode })}
      />
      <Button
        label="Get started"
        onPress={() => updatePreferences({ onboarded: true })}
      />
    </ScrollView>
  );
}
