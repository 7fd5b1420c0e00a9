import { fireEvent, screen } from '@testing-library/react-native';
import { buildCommute, GYM, HOME } from '../../../dev/testing/commuteBuilders';
import { flushUpdates, press, renderApp } from '../../../dev/testing/renderApp';
import { listCommutes } from '../../services/storage/commuteRepository';

async function openScan(options) {
  const device = await renderApp({
    places: [HOME, GYM],
    preferences: { homePlaceId: 'home' },
    ...options,
  });
  await press('Commute');
  return device;
}

async function chooseDestination(name) {
  await press(/^To: /);
  await press(name);
}

const typeInto = (label, text) =>
  flushUpdates(() => fireEvent.changeText(screen.getByLabelText(label), text));

test('a new commute starts at home and is named after its ends', async () => {
  const device = await openScan();
  await press('Add a commute');
  await chooseDestination(/^Gym, /);
  await press('Walking', 'radio');
  await press('Save commute');
  expect(await listCommutes(device.userDatabase)).toMatchObject([
    {
      originPlaceId: 'home',
      destPlaceId: 'gym',
      mode: 'walker',
      label: 'Home to Gym',
    },
  ]);
});

test('the same place at both ends is refused, and the name is kept', async () => {
  await openScan();
  await press('Add a commute');
  await typeInto('Name', 'Errand');
  await chooseDestination(/^Home, /);
  await press('Save commute');
  expect(screen.getByText(/different from your start/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Errand');
});

test('an eleventh commute is refused', async () => {
  const commutes = Array.from({ length: 10 }, (_, index) =>
    buildCommute({ id: String(index) })
  );
  const device = await openScan({ commutes });
  await press('Add a commute');
  await chooseDestination(/^Gym, /);
  await press('Save commute');
  expect(screen.getByRole('alert')).toHaveTextContent(/^You have 10 commutes/);
  expect(await listCommutes(device.userDatabase)).toHaveLength(10);
});

test('a place added on the way fills the field, and the name is kept', async () => {
  await openScan({ places: [HOME] });
  await press('Add a commute');
  await typeInto('Name', 'Errand');
  await chooseDestination('Add a place');
  await typeInto('Search for a place', '82 Nicholson Cres');
  await press(/^82 Nicholson Cres/);
  await press('Save');
  expect(screen.getByLabelText('To: 82 Nicholson Cres')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Errand');
});

test('an edit shows on the card', async () => {
  await openScan({ commutes: [buildCommute()] });
  await press('Edit Ride');
  await press('Swap start and destination');
  await press('Save commute');
  expect(screen.getByText('Cycling · Gym to Home')).toBeOnTheScreen();
});

test.each([
  [true, 0],
  [false, 1],
])(
  'answering %s to the delete confirmation leaves %i',
  async (answer, expectedCount) => {
    const device = await openScan({ commutes: [buildCommute()] });
    device.confirmationAnswer = answer;
    await press('Edit Ride');
    await press('Delete commute');
    expect(await listCommutes(device.userDatabase)).toHaveLength(expectedCount);
  }
);
