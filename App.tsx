// The app's providers, and the choice between launch, Onboarding and the tabs.

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastProvider } from './src/components/ToastProvider';
import { CollectionProvider } from './src/context/CollectionContext';
import { DependenciesContext } from './src/context/DependenciesContext';
import { DisruptionsProvider } from './src/context/DisruptionsContext';
import { NowProvider } from './src/context/NowContext';
import { EraseDataContext, SessionContext } from './src/context/SessionContext';
import { ThemeProvider, useTheme } from './src/context/ThemeContext';
import { useSessionLifecycle } from './src/hooks/useSessionLifecycle';
import { usePreferences } from './src/hooks/useUserData';
import { buildNavigationTheme } from './src/navigation/navigationTheme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useReminderTaps } from './src/navigation/useReminderTaps';
import { LaunchScreen } from './src/screens/launch/LaunchScreen';
import { OnboardingScreen } from './src/screens/onboarding/OnboardingScreen';
import type { AppDependencies } from './src/services/appDependencies';

interface Props {
  dependencies: AppDependencies;
}

function Screens(): ReactElement {
  const theme = useTheme();
  const reminderTapProps = useReminderTaps();
  const { onboarded } = usePreferences();
  if (!onboarded) {
    return <OnboardingScreen />;
  }
  // No feed is requested before the user has seen the privacy statement.
  return (
    <DisruptionsProvider>
      <CollectionProvider>
        <NavigationContainer
          theme={buildNavigationTheme(theme)}
          {...reminderTapProps}
        >
          <BottomSheetModalProvider>
            <RootNavigator />
          </BottomSheetModalProvider>
        </NavigationContainer>
      </CollectionProvider>
    </DisruptionsProvider>
  );
}

function SessionContent(): ReactElement {
  const { appearance } = usePreferences();
  return (
    <ThemeProvider appearance={appearance}>
      <ToastProvider>
        <NowProvider>
          <Screens />
        </NowProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}

export function App({ dependencies }: Props): ReactElement {
  const { state, retryOpen, eraseData } = useSessionLifecycle(dependencies);
  return (
    <GestureHandlerRootView style={styles.root}>
      <DependenciesContext value={dependencies}>
        <EraseDataContext value={eraseData}>
          {state.status === 'open' ? (
            <SessionContext value={state.session}>
              <QueryClientProvider client={state.session.queryClient}>
                <SessionContent />
              </QueryClientProvider>
            </SessionContext>
          ) : (
            <ThemeProvider appearance="system">
              <LaunchScreen status={state.status} onRetryOpen={retryOpen} />
            </ThemeProvider>
          )}
        </EraseDataContext>
      </DependenciesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
