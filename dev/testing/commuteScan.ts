// Opens the Commute Scan in a screen test, and reads its results.

import { screen } from '@testing-library/react-native';
import type { CommuteRoute } from '../../src/domain/commutes/commute';
import { listCommutes } from '../../src/services/storage/commuteRepository';
import { getDemoStreetSection } from '../demoCity/demoStreets';
import { buildClosureRow } from '../fixtures/closureRow';
import type { FixtureMap } from '../fixtures/fixture';
import { buildCommute, GYM, HOME } from './commuteBuilders';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from './createTestDevice';
import { flushUpdates, launchApp, press } from './renderApp';

/** A ride along Langside St. */
export const RIDE = { places: [HOME, GYM], commutes: [buildCommute()] };

export function closeLangside(
  options: Partial<Parameters<typeof buildClosureRow>[1]> = {},
  count = 1
): FixtureMap {
  return {
    'city-closures': ({ now }) =>
      Array.from({ length: count }, (_, id) =>
        buildClosureRow(now, {
          id,
          street: 'Langside St',
          line: getDemoStreetSection(
            'Langside St',
            'Ellice Ave',
            'Sargent Ave'
          ),
          effect: 'All lanes, closed for water work.',
          isFullClosure: true,
          ...options,
        })
      ),
  };
}

export function getSummary(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('summary');
}

export async function getStoredRoute(
  device: TestDevice
): Promise<CommuteRoute | null | undefined> {
  return (await listCommutes(device.userDatabase))[0]?.route;
}

export async function openScan(
  options: TestDeviceOptions,
  prepareDevice?: (device: TestDevice) => void
): Promise<TestDevice> {
  const device = await createTestDevice(options);
  prepareDevice?.(device);
  await launchApp(device);
  await press('Commute');
  await flushUpdates();
  return device;
}
