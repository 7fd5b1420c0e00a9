// The stand-ins that the preview and the screen tests share.

import type { AppDependencies } from '../../src/services/appDependencies';
import type { SqlReader } from '../../src/services/storage/sqlDatabase';
import { FakeReminderScheduler } from '../FakeReminderScheduler';
import type { Scenario } from '../fixtures/fixture';
import { PreviewMapRenderer } from '../map/PreviewMapRenderer';
import { Emitter } from './Emitter';
import type { FakeClock } from './FakeClock';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FixtureTransport } from './FixtureTransport';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import type { SqlJsUserDatabase } from './SqlJsUserDatabase';

export interface StandIns extends Omit<
  AppDependencies,
  'confirmationDialog' | 'linkOpener'
> {
  clock: FakeClock;
  feedTransport: FixtureTransport;
  foregroundMonitor: Emitter;
  locationProvider: FakeLocationProvider;
  networkMonitor: FakeNetworkMonitor;
  reminderScheduler: FakeReminderScheduler;
  userDatabase: SqlJsUserDatabase;
}

interface Options {
  scenario: Scenario;
  clock: FakeClock;
  cityDatabase: SqlReader;
  userDatabase: SqlJsUserDatabase;
}

export function createStandIns({ scenario, ...members }: Options): StandIns {
  return {
    ...members,
    apiKeys: { transit: 'demo-transit-key', province: 'demo-province-key' },
    feedTransport: new FixtureTransport(
      scenario,
      members.clock,
      members.cityDatabase
    ),
    foregroundMonitor: new Emitter(),
    locationProvider: new FakeLocationProvider(),
    networkMonitor: new FakeNetworkMonitor(),
    reminderScheduler: new FakeReminderScheduler(members.clock),
    MapRenderer: PreviewMapRenderer,
    DateTimePicker: PreviewDateTimePicker,
    // The preview draws its dialogs and pickers itself.
    setNativeAppearance: () => undefined,
    useFontScale: () => 1,
  };
}
