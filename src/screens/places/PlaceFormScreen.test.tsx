import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { flushUpdates, launchApp, press } from '../../../dev/testing/renderApp';
import { typeText } from '../../../dev/testing/userInput';
import { loadUserData } from '../../services/storage/userData';

const BESIDE_250_LANGSIDE = { lat: 49.88722, lon: -97.15562 };
const OUTSIDE_CITY = { lat: 49.87, lon: -97.45 };

async function longPressMap(point) {
  const device = await createTestDevice();
  device.MapRenderer = ({ onLongPress }) => (
    <View testID="map" onLongPress={onLongPress} />
  );
  await launchApp(device);
  await press(/^Map/);
  await flushUpdates(() =>
    fireEvent(screen.getByTestId('map'), 'longPress', point)
  );
  return device;
}

test('a map point is saved where it was pressed, without a civic address', async () => {
  const device = await longPressMap(BESIDE_250_LANGSIDE);
  await typeText('Name', 'Parking spot');
  await press('Save');
  expect((await loadUserData(device.userDatabase)).places).toMatchObject([
    {
      ...BESIDE_250_LANGSIDE,
      address: 'Near 250 Langside St',
      civicAddress: null,
    },
  ]);
});

test('a map point that is made home asks to confirm its nearest address', async () => {
  await longPressMap(BESIDE_250_LANGSIDE);
  await flushUpdates(() =>
    fireEvent(screen.getByLabelText('This is my home'), 'valueChange', true)
  );
  expect(screen.getByText('Is your home 250 Langside St?')).toBeOnTheScreen();
});

test('a map point outside the city is refused', async () => {
  const device = await longPressMap(OUTSIDE_CITY);
  await typeText('Name', 'Cabin');
  await press('Save');
  expect(screen.getByText(/^This is outside Winnipeg/)).toBeOnTheScreen();
  expect((await loadUserData(device.userDatabase)).places).toEqual([]);
});
