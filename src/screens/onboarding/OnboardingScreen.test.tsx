import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, relaunchApp, renderApp } from '../../../dev/testing/renderApp';
import { spyOnBackButton, typeText } from '../../../dev/testing/userInput';
import { loadUserData } from '../../services/storage/userData';

const renderFirstLaunch = () =>
  renderApp({ preferences: { onboarded: false, locationOn: false } });

async function pressAll(...names) {
  for (const name of names) {
    await press(name);
  }
}

const openHomeStep = () => pressAll('Get started', 'Continue', 'Not now');

async function chooseHome(address) {
  await typeText('Home address', address);
  await press(new RegExp(`^${address},`));
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 1: choosing transit and skipping location leads to an approximate Today', async () => {
  await renderFirstLaunch();
  await press('Get started');
  await press('Transit', 'radio');
  await pressAll('Continue', 'Not now', 'Not now', 'Not now');

  expect(screen.getByText('Transit · near Portage and Main')).toBeOnTheScreen();
  expect(screen.getByText('Approximate')).toBeOnTheScreen();
});

test('the first step shows the privacy statement and the disclaimer', async () => {
  await renderFirstLaunch();
  expect(screen.getByText(/^No account, no ads/)).toBeOnTheScreen();
  expect(screen.getByText(/not endorsed by any government/)).toBeOnTheScreen();
});

test('no feed is requested before Onboarding ends', async () => {
  const device = await renderFirstLaunch();
  await openHomeStep();
  await press('Find my address');
  await chooseHome('250 Langside St');
  expect(device.feedTransport.sentRequests).toEqual([]);
});

test('allowing location measures Today from the device', async () => {
  await renderFirstLaunch();
  await pressAll('Get started', 'Continue', 'Use my location');
  await pressAll('Not now', 'Not now');
  expect(screen.getByText('Driving · near your location')).toBeOnTheScreen();
});

test('a home chosen again after a relaunch replaces the first', async () => {
  const device = await renderFirstLaunch();
  await openHomeStep();
  await press('Find my address');
  await chooseHome('250 Langside St');

  await relaunchApp(device);
  await openHomeStep();
  await press('250 Langside St, Change address');
  await chooseHome('510 Main St');

  const { places, preferences } = await loadUserData(device.userDatabase);
  expect(places).toMatchObject([
    { id: preferences.homePlaceId, label: 'Home', address: '510 Main St' },
  ]);
});

test.each([
  ['granted', true],
  ['denied', false],
])(
  'notifications %s finish with pickupReminderOn %s',
  async (answer, expected) => {
    const device = await renderFirstLaunch();
    device.reminderScheduler.promptAnswer = answer;
    await openHomeStep();
    await pressAll('Not now', 'Remind me');

    const { preferences } = await loadUserData(device.userDatabase);
    expect(preferences).toMatchObject({
      onboarded: true,
      pickupReminderOn: expected,
    });
  }
);

test('a failed final save stays on the last step', async () => {
  const device = await renderFirstLaunch();
  await openHomeStep();
  await press('Not now');
  jest
    .spyOn(device.userDatabase, 'executeBatch')
    .mockRejectedValue(new Error('disk is full'));
  await press('Not now');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 5 of 5')).toBeOnTheScreen();
});

test("Android's back button returns to the previous step", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const pressBackButton = spyOnBackButton();
  await renderFirstLaunch();
  await pressAll('Get started', 'Continue');
  await pressBackButton();
  expect(screen.getByText('How do you get around?')).toBeOnTheScreen();
});
