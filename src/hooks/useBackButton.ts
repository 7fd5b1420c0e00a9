// Takes over the Android back button while `isEnabled`.

import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
