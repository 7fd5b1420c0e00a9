import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash-es/range';
import { buildPlace } from '../../../dev/testing/builders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import {
  flushUpdates,
  launchApp,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { spyOnBackButton, typeText } from '../../../dev/testing/userInput';
import { loadUserData } from '../../services/storage/userData';

const WITH_HOME = {
  places: [buildPlace()],
  preferences: { homePlaceId: 'home' },
};

async function openPlaces(options = {}) {
  const device = await renderApp(options);
  await press('Places');
  return device;
}

async function selectResult(fieldLabel, resultLabel) {
  await typeText(fieldLabel, resultLabel);
  await press(new RegExp(`^${resultLabel},`));
}

async function startNewPlace(address) {
  await press('Search to add a place');
  await selectResult('Search for a place', address);
}

const listSavedPlaces = async device =>
  (await loadUserData(device.userDatabase)).places;

afterEach(() => jest.restoreAllMocks());

describe('adding a place', () => {
  test('acceptance 9: a 41-character label blocks Save with an error', async () => {
    const device = await openPlaces();
    await startNewPlace('510 Main St');
    await typeText('Name', 'x'.repeat(41));
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 40 characters or fewer. This name has 41.'
    );
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(41));
    expect(await listSavedPlaces(device)).toEqual([]);
  });

  test('returns to the list, which shows it', async () => {
    await openPlaces();
    await startNewPlace('510 Main St');
    await typeText('Name', ' Work ');
    await press('Save');
    expect(
      screen.getByRole('button', { name: /^Work, 510 Main St, / })
    ).toBeOnTheScreen();
  });

  test('a double tap on Save writes once', async () => {
    const device = await openPlaces();
    await startNewPlace('510 Main St');
    const executeBatch = jest.spyOn(device.userDatabase, 'executeBatch');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await flushUpdates(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(executeBatch).toHaveBeenCalledTimes(1);
  });

  test('a failed save says so and keeps the typed name', async () => {
    const device = await openPlaces();
    await startNewPlace('510 Main St');
    await typeText('Name', 'Work');
    jest
      .spyOn(device.userDatabase, 'executeBatch')
      .mockRejectedValue(new Error('disk is full'));
    await press('Save');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work');
  });

  test('an address that is already saved opens its place', async () => {
    await openPlaces();
    await startNewPlace('510 Main St');
    await press('Work', 'radio');
    await press('Save');
    await startNewPlace('510 Main St');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work');
  });

  test('is refused with 50 places saved', async () => {
    await openPlaces({
      places: range(50).map(index => buildPlace({ id: `place-${index}` })),
    });
    await press('Search to add a place');
    expect(screen.getByText(/^You can save up to 50 places/)).toBeOnTheScreen();
  });
});

describe('the home', () => {
  test('set from Parking returns to Parking', async () => {
    await renderApp();
    await press('Details: Parking');
    await press(/^Set your home/);
    await selectResult('Home address', '250 Langside St');
    await press('Save');

    expect(
      screen.getByText(/doesn't send ban notifications/)
    ).toBeOnTheScreen();
    expect(screen.getByText(/your snow zone is/)).toBeOnTheScreen();
  });

  test('can be a saved place, which is not duplicated', async () => {
    const device = await openPlaces({
      places: [buildPlace({ id: 'flat', label: 'Flat' })],
    });
    await press(/^Set your home/);
    await press(/^Flat, /);
    expect(await loadUserData(device.userDatabase)).toMatchObject({
      places: [{ id: 'flat' }],
      preferences: { homePlaceId: 'flat' },
    });
  });

  test('has its reminders cancelled when it is deleted', async () => {
    const device = await createTestDevice({
      places: [buildPlace()],
      preferences: { homePlaceId: 'home', pickupReminderOn: true },
    });
    device.reminderScheduler.permissionStatus = 'granted';
    await launchApp(device);
    expect(device.reminderScheduler.listPending()).toHaveLength(4);

    await press('Places');
    await press(/^Home, /);
    await press('Delete place');
    expect(device.reminderScheduler.listPending()).toEqual([]);
  });

  test('gains a civic address when the nearest one is confirmed', async () => {
    const device = await openPlaces({
      ...WITH_HOME,
      places: [buildPlace({ address: 'Langside St', civicAddress: null })],
    });
    await press(/^Home, /);
    await press("Yes, that's my address");
    await press('Save');
    expect(await listSavedPlaces(device)).toMatchObject([
      { id: 'home', civicAddress: { streetName: 'LANGSIDE ST' } },
    ]);
  });

  test('loses its civic address when it is moved to a street', async () => {
    const device = await openPlaces(WITH_HOME);
    await press(/^Home, /);
    await press(/Change address$/);
    await selectResult('New address', 'Sargent Ave');
    await press('Save');
    expect(await listSavedPlaces(device)).toMatchObject([
      { id: 'home', address: 'Sargent Ave', civicAddress: null },
    ]);
  });
});

describe('editing a place', () => {
  test('a typed name survives a change of address', async () => {
    await openPlaces(WITH_HOME);
    await press(/^Home, /);
    await typeText('Name', 'New flat');
    await press(/Change address$/);
    await selectResult('New address', '510 Main St');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('New flat');
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'going back with discard answered %s leaves %d forms open',
    async (answer, expected) => {
      const pressBackButton = spyOnBackButton();
      const device = await openPlaces(WITH_HOME);
      device.confirmationAnswer = answer;
      await press(/^Home, /);
      await typeText('Name', 'House');
      await pressBackButton();

      expect(device.confirmations).toMatchObject([
        { title: 'Discard your changes?' },
      ]);
      expect(screen.queryAllByLabelText('Name')).toHaveLength(expected);
    }
  );

  test('saving does not ask to discard', async () => {
    const device = await openPlaces(WITH_HOME);
    await press(/^Home, /);
    await typeText('Name', 'House');
    await press('Save');
    expect(screen.getByRole('button', { name: /^House, / })).toBeOnTheScreen();
    expect(device.confirmations).toEqual([]);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'deleting with the confirmation answered %s leaves %d places',
    async (answer, expected) => {
      const device = await openPlaces(WITH_HOME);
      device.confirmationAnswer = answer;
      await press(/^Home, /);
      await press('Delete place');
      expect(await listSavedPlaces(device)).toHaveLength(expected);
    }
  );
});
