import { screen } from '@testing-library/react-native';
import { buildDaysRow } from '../../../dev/fixtures/collectionFixtures';
import { buildPlace } from '../../../dev/testing/builders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { flushUpdates, launchApp, press } from '../../../dev/testing/renderApp';
import { DAY_MS } from '../../domain/time/durations';

const SAVED_TEXTS = ['Cedar house', 'Pottery studio', 'Studio run', 'LANGSIDE'];

async function openSettings(fixtures) {
  const device = await createTestDevice({
    fixtures,
    preferences: { homePlaceId: 'home', pickupReminderOn: true },
    places: [
      buildPlace({ label: 'Cedar house' }),
      buildPlace({ id: 'studio', label: 'Pottery studio', lat: 49.89 }),
    ],
    commutes: [
      {
        id: 'to-studio',
        label: 'Studio run',
        originPlaceId: 'home',
        destPlaceId: 'studio',
        mode: 'walker',
        route: null,
      },
    ],
  });
  device.reminderScheduler.permissionStatus = 'granted';
  await launchApp(device);
  await press('Settings');
  return device;
}

function listTextsInFile({ userDatabase }) {
  const bytes = Buffer.from(userDatabase.exportBytes());
  return SAVED_TEXTS.filter(text => bytes.includes(text));
}

test('acceptance 10: Delete all returns to Onboarding, and Places is empty', async () => {
  await openSettings();
  await press('Delete all my data');
  expect(screen.getByText('Welcome to Pegwise')).toBeOnTheScreen();

  for (const label of [
    'Get started',
    'Continue',
    ...Array(3).fill('Not now'),
  ]) {
    await press(label);
  }
  await press('Places');
  expect(screen.getByText('No saved places yet')).toBeOnTheScreen();
  expect(screen.queryByText('Studio run')).toBeNull();
});

test('cancelling the confirmation deletes nothing', async () => {
  const device = await openSettings();
  device.confirmationAnswer = false;
  await press('Delete all my data');
  expect(listTextsInFile(device)).toEqual(SAVED_TEXTS);
});

test("the labels and the home's street are absent from the file's bytes", async () => {
  const device = await openSettings();
  await press('Delete all my data');
  expect(listTextsInFile(device)).toEqual([]);
});

test('pending and delivered reminders are removed', async () => {
  const { reminderScheduler } = await openSettings();
  reminderScheduler.advanceClock(DAY_MS);
  expect(reminderScheduler.delivered).toHaveLength(1);

  await press('Delete all my data');
  expect(reminderScheduler.listPending()).toEqual([]);
  expect(reminderScheduler.delivered).toEqual([]);
});

describe('a late response stores and schedules nothing', () => {
  let device, sendResponse;

  beforeEach(async () => {
    device = await openSettings({
      'city-collection-days': () =>
        new Promise(resolve => {
          sendResponse = () =>
            resolve([buildDaysRow('200 LANGSIDE ST', 'FRIDAY A')]);
        }),
    });
  });

  test('when it arrives during the wipe', async () => {
    const { userDatabase } = device;
    const deleteFile = userDatabase.deleteFile.bind(userDatabase);
    userDatabase.deleteFile = async () => {
      await deleteFile();
      sendResponse();
    };
    await press('Delete all my data');
    expect(listTextsInFile(device)).toEqual([]);
    expect(device.reminderScheduler.listPending()).toEqual([]);
  });

  test('when it arrives in the next session', async () => {
    await press('Delete all my data');
    await flushUpdates(() => sendResponse());
    expect(listTextsInFile(device)).toEqual([]);
    expect(device.reminderScheduler.listPending()).toEqual([]);
  });
});
