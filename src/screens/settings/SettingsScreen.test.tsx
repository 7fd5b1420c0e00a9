import { fireEvent, screen } from '@testing-library/react-native';
import { buildBanRow } from '../../../dev/fixtures/parkingFixtures';
import {
  flushUpdates,
  press,
  renderApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { PROVIDERS } from '../../services/feeds/providers';
import { loadPreferences } from '../../services/storage/preferencesRepository';

async function openSettings(options) {
  const device = await renderApp(options);
  await press('Settings');
  return device;
}

test('the chosen travel mode and appearance are stored', async () => {
  const device = await openSettings();
  await press('Cycling', 'radio');
  await press('Dark', 'radio');
  expect(await loadPreferences(device.userDatabase)).toMatchObject({
    travelMode: 'cyclist',
    appearance: 'dark',
  });
});

test('a refused location prompt offers system settings', async () => {
  const device = await openSettings({ preferences: { locationOn: false } });
  device.locationProvider.state = 'denied';
  await flushUpdates(() =>
    fireEvent(screen.getByLabelText('Use my location'), 'valueChange', true)
  );
  await press(/^Open system settings, Allow location/);
  expect(device.openedLinks).toEqual(['system-settings']);
});

test('an unavailable position offers to ask for permission again', async () => {
  const device = await openSettings();
  device.locationProvider.state = 'timeout';
  await resumeAfter(device, 0);
  device.locationProvider.requestPermission = async () => {
    device.locationProvider.state = 'granted';
    return 'granted';
  };
  await press(/^Try again/);
  expect(screen.getByText('Only while Pegwise is open')).toBeOnTheScreen();
});

describe('Data sources', () => {
  test('credits all four providers', async () => {
    await openSettings();
    await press(/^Data sources/);
    for (const { attribution } of Object.values(PROVIDERS)) {
      expect(screen.getByRole('link', { name: attribution })).toBeOnTheScreen();
    }
  });

  test("gives a feed's last update and its dropped rows", async () => {
    const ban = buildBanRow('annual', '2026-12-01T00:00', '2027-04-01T00:00');
    await openSettings({ fixtures: { 'city-parking-bans': () => [ban, {}] } });
    await press(/^Data sources/);
    expect(
      screen.getByText('Updated 08:05 · 1 unreadable item skipped')
    ).toBeOnTheScreen();
  });

  test('sends no request', async () => {
    const { feedTransport } = await openSettings();
    const requestCount = feedTransport.sentRequests.length;
    await press(/^Data sources/);
    expect(feedTransport.sentRequests).toHaveLength(requestCount);
  });
});
