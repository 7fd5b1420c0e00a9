// The first launch: one question per step. Each answer is saved as it is given,
// so a launch after quitting midway shows the earlier answers.

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useWriteUserData } from '../../hooks/useUserData';
import { savePreferences } from '../../services/storage/preferencesRepository';
import { HomeSearchPage } from './HomeSearchPage';
import { HomeStep } from './HomeStep';
import { LocationStep } from './LocationStep';
import { PrivacyPage } from './PrivacyPage';
import { ReminderStep } from './ReminderStep';
import { StepHeader } from './StepHeader';
import { TravelModeStep } from './TravelModeStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = [
  WelcomeStep,
  TravelModeStep,
  LocationStep,
  HomeStep,
  ReminderStep,
];
const PAGES = { privacy: PrivacyPage, homeSearch: HomeSearchPage };

export function OnboardingScreen(): ReactElement {
  const { colors } = useTheme();
  const writeUserData = useWriteUserData();
  const [stepIndex, setStepIndex] = useState(0);
  const [pageName, setPageName] = useState<keyof typeof PAGES | null>(null);
  const Step = STEPS[stepIndex] ?? WelcomeStep;
  const Page = pageName && PAGES[pageName];

  function goBack(): void {
    if (pageName) {
      setPageName(null);
    } else {
      setStepIndex(stepIndex - 1);
    }
  }

  function goForward(): void {
    if (stepIndex < STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      // Not optimistic: undoing a failed write would restart Onboarding.
      writeUserData(database => savePreferences(database, { onboarded: true }));
    }
  }

  useBackButton(stepIndex > 0 || pageName !== null, goBack);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {Page ? (
        <Page onClose={goBack} />
      ) : (
        <>
          <StepHeader
            stepIndex={stepIndex}
            stepCount={STEPS.length}
            onBack={goBack}
          />
          <Step onNext={goForward} onOpenPage={setPageName} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
