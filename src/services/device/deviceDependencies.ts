// Assembles the phone's implementation of every member of AppDependencies.

import {
  GOOGLE_MAPS_API_KEY,
  MANITOBA_511_API_KEY,
  WINNIPEG_TRANSIT_API_KEY,
} from '@env';
import { useWindowDimensions } from 'react-native';
import { version } from '../../../package.json';
import NativeCityDatabaseInstaller from '../../specs/NativeCityDatabaseInstallerAndroid';
import NativeReminderScheduler from '../../specs/NativeReminderScheduler';
import type { AppDependencies } from '../appDependencies';
import { createAxiosTransport } from '../feeds/axiosTransport';
import { createCityDatabase } from './cityDatabase';
import { confirmationDialog } from './confirmationDialog';
import { DateTimePicker } from './DateTimePicker';
import { foregroundMonitor } from './foregroundMonitor';
import { linkOpener } from './linkOpener';
import { createLocationProvider } from './locationProvider';
import { createMapRenderer } from './map/createMapRenderer';
import { setNativeAppearance } from './nativeAppearance';
import { createNetworkMonitor } from './networkMonitor';
import { createReminderScheduler } from './reminderScheduler';
import { systemClock } from './systemClock';
import { createUserDatabase } from './userDatabase';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function createDeviceDependencies(): AppDependencies {
  return {
    apiKeys: {
      transit: WINNIPEG_TRANSIT_API_KEY,
      province: MANITOBA_511_API_KEY,
    },
    feedTransport: createAxiosTransport({ userAgent: `Pegwise/${version}` }),
    userDatabase: createUserDatabase(),
    cityDatabase: createCityDatabase(NativeCityDatabaseInstaller),
    reminderScheduler: createReminderScheduler(NativeReminderScheduler),
    locationProvider: createLocationProvider(),
    networkMonitor: createNetworkMonitor(),
    foregroundMonitor,
    clock: systemClock,
    confirmationDialog,
    linkOpener,
    MapRenderer: createMapRenderer(GOOGLE_MAPS_API_KEY),
    DateTimePicker,
    setNativeAppearance,
    useFontScale,
  };
}
