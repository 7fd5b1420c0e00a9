// Connectivity, through @react-native-community/netinfo.

import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../appDependencies';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google server every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state (null) counts as online, so that requests are tried.
        const isOnline = isConnected !== false;
        // The library also reports changes of network type and signal strength.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
