// A simulated phone for tests: stand-ins, stored data and recorded actions.

import once from 'lodash-es/once';
import initSqlJs from 'sql.js';
import type {
  AppDependencies,
  ConfirmationRequest,
} from '../../src/services/appDependencies';
import { createDemoCityDatabase } from '../demoCity/demoCityDatabase';
import { type FixtureMap, type Scenario, SCENARIOS } from '../fixtures/fixture';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { FakeClock } from '../standIns/FakeClock';
import { seedUserData, type UserDataSeed } from '../standIns/seedUserData';
import { SqlJsUserDatabase } from '../standIns/SqlJsUserDatabase';

export interface TestDeviceOptions extends UserDataSeed {
  /** Defaults to `clear`, in which nothing scores. */
  scenario?: Scenario;
  /** An ISO instant; defaults to the scenario's. The clock stands still. */
  now?: string;
  /** Replaces the scenario's fixtures, by feed id. */
  fixtures?: FixtureMap;
  failingFeedIds?: string[];
}

export interface TestDevice
  extends StandIns, Pick<AppDependencies, 'confirmationDialog' | 'linkOpener'> {
  /** The user's answer to the next confirmation. */
  confirmationAnswer: boolean;
  confirmations: ConfirmationRequest[];
  /** The opened URLs, and "system-settings". */
  openedLinks: string[];
}

export const loadSqlJs = once(() => initSqlJs());

export const loadDemoCity = once(async () =>
  createDemoCityDatabase(await loadSqlJs())
);

/** The user is onboarded, drives and shares their location unless overridden. */
export async function createTestDevice({
  scenario = 'clear',
  now = SCENARIOS[scenario].startAt,
  fixtures,
  failingFeedIds = [],
  ...seed
}: TestDeviceOptions = {}): Promise<TestDevice> {
  const device: TestDevice = {
    ...createStandIns({
      scenario,
      clock: new FakeClock(Date.parse(now)),
      cityDatabase: await loadDemoCity(),
      userDatabase: new SqlJsUserDatabase(await loadSqlJs()),
    }),
    confirmationAnswer: true,
    confirmations: [],
    openedLinks: [],
    confirmationDialog: {
      async confirm(request) {
        device.confirmations.push(request);
        return device.confirmationAnswer;
      },
    },
    linkOpener: {
      async openUrl(url) {
        device.openedLinks.push(url);
      },
      async openSystemSettings() {
        device.openedLinks.push('system-settings');
      },
    },
  };
  Object.assign(device.feedTransport.fixtures, fixtures);
  device.feedTransport.failingFeedIds = failingFeedIds;
  await seedUserData(device.userDatabase, {
    ...seed,
    preferences: { onboarded: true, locationOn: true, ...seed.preferences },
  });
  return device;
}
