// Opens Collection for a resident with a home, for its screen tests.

import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeReminderScheduler } from '../FakeReminderScheduler';
import { buildPlace } from './builders';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from './createTestDevice';
import { flushUpdates, launchApp } from './renderApp';

interface HomeDeviceOptions extends TestDeviceOptions {
  permission?: FakeReminderScheduler['permissionStatus'];
}

export const COLLECTION_FEED_IDS = [
  'city-collection-days',
  'city-collection-calendar',
];

/** It is Monday, January 11, and the home's street is collected on Wednesdays. */
export async function createHomeDevice({
  permission = 'granted',
  ...options
}: HomeDeviceOptions = {}): Promise<TestDevice> {
  const device = await createTestDevice({
    now: '2027-01-11T09:00:00-05:00',
    places: [buildPlace()],
    ...options,
    preferences: {
      homePlaceId: 'home',
      pickupReminderOn: true,
      ...options.preferences,
    },
  });
  device.reminderScheduler.permissionStatus = permission;
  return device;
}

export function openCollectionTab(): Promise<void> {
  return flushUpdates(() =>
    fireEvent.press(screen.getByLabelText('Collection'))
  );
}

export async function openCollection(
  options?: HomeDeviceOptions
): Promise<TestDevice> {
  const device = await createHomeDevice(options);
  await launchApp(device);
  await openCollectionTab();
  return device;
}

export function getHero(): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText(/^Next pickup:/);
}
