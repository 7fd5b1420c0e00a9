// Opens Collection when a reminder is tapped, also if the tap launched the app.

import {
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import type { RootStackParamList } from './types';

interface ContainerProps {
  ref: NavigationContainerRefWithCurrent<RootStackParamList>;
  onReady(): void;
}

/** Returns the props to give to the NavigationContainer. */
export function useReminderTaps(): ContainerProps {
  const { reminderScheduler } = useDependencies();
  const ref = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The scheduler holds a tap until it has a subscriber.
    if (!isReady) {
      return undefined;
    }
    return reminderScheduler.subscribeToTaps(() =>
      ref.navigate('Tabs', { screen: 'Collection' }, { pop: true })
    );
  }, [isReady, ref, reminderScheduler]);

  return { ref, onReady: () => setIsReady(true) };
}
