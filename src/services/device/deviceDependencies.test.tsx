import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import initSqlJs from 'sql.js';
import { App } from '../../../App';
import { FakeSqliteNativeModule } from '../../../dev/standIns/fakeSqliteNativeModule';
import { DISCLAIMER } from '../../config/legalText';

jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

// The spec looks up its native module on import.
NativeModules.ReminderScheduler = { permission: async () => 'undetermined' };
const { createDeviceDependencies } = jest.requireActual('./deviceDependencies');

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

test("a first launch on the phone's adapters reaches Onboarding", async () => {
  NativeModules.SQLite = new FakeSqliteNativeModule(await initSqlJs());

  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App dependencies={createDeviceDependencies()} />
    </SafeAreaProvider>
  );

  expect(
    await screen.findByText(DISCLAIMER, {}, { timeout: 30_000 })
  ).toBeOnTheScreen();
});
