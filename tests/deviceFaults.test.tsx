import { screen, within } from '@testing-library/react-native';
import { buildClosureRow } from '../dev/fixtures/closureRow';
import { buildAqhiBody } from '../dev/fixtures/weatherBodies';
import { buildLineAtDistance, buildPlace } from '../dev/testing/builders';
import { createTestDevice } from '../dev/testing/createTestDevice';
import {
  flushUpdates,
  launchApp,
  press,
  relaunchApp,
  renderApp,
} from '../dev/testing/renderApp';
import { DAY_MS, HOUR_MS } from '../src/domain/time/durations';

const RESIDENT = {
  places: [buildPlace()],
  preferences: { homePlaceId: 'home' },
};

const getBadge = () => within(screen.getByLabelText(/^City Signal:/));

function failWrites(device) {
  jest
    .spyOn(device.userDatabase, 'executeBatch')
    .mockRejectedValue(new Error('database or disk is full'));
}

async function relaunchOffline(device) {
  await flushUpdates(() => device.networkMonitor.setOnline(false));
  await relaunchApp(device);
}

test('fresh data is shown although it cannot be cached', async () => {
  const device = await renderApp();
  failWrites(device);
  device.feedTransport.fixtures['weather-aqhi'] = ({ now }) =>
    buildAqhiBody(now, 8);
  await press('Refresh');
  expect(getBadge().getByText('Caution')).toBeOnTheScreen();
});

test('a preference that cannot be saved is undone, with a message', async () => {
  const device = await renderApp();
  await press('Settings');
  failWrites(device);
  await press('Cycling', 'radio');
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Driving' })).toBeChecked();
});

test('a corrupt cache row that hid a closure does not give Clear', async () => {
  const device = await renderApp({
    fixtures: {
      'city-closures': ({ now }) => [
        buildClosureRow(now, {
          id: 1,
          street: 'Furby St',
          line: buildLineAtDistance(100),
        }),
      ],
    },
  });
  await device.userDatabase.executeBatch([
    {
      sql: "UPDATE feed_records SET record_json = '{' WHERE feed_id = 'city-closures'",
    },
  ]);
  await relaunchOffline(device);
  expect(getBadge().getByText("Can't confirm")).toBeOnTheScreen();
});

test('offline, a list that lost a cache row has a note below the banner', async () => {
  const device = await renderApp({ scenario: 'blizzard' });
  await device.userDatabase.executeBatch([
    {
      sql: "UPDATE feed_records SET record_json = '{' WHERE feed_id = 'city-closures'",
    },
  ]);
  await relaunchOffline(device);
  await press('Closures');
  expect(
    screen.getByText(/^Street closures: May be out of date/)
  ).toBeOnTheScreen();
});

test('after the clock is set back, the cache is no evidence for Clear', async () => {
  const device = await renderApp();
  device.clock.advance(-3 * HOUR_MS);
  await relaunchOffline(device);
  expect(getBadge().getByText("Can't confirm")).toBeOnTheScreen();
});

test('after the clock is set back, a launch refreshes', async () => {
  const device = await renderApp({ now: '2027-05-18T10:00:00-05:00' });
  device.clock.advance(-3 * HOUR_MS);
  await relaunchApp(device);
  expect(screen.getByText(/Updated 07:00/)).toBeOnTheScreen();
});

test('after 30 days unopened and offline, only the pickup days remain', async () => {
  const device = await renderApp(RESIDENT);
  device.clock.advance(30 * DAY_MS);
  await relaunchOffline(device);
  expect(getBadge().getByText("Can't confirm")).toBeOnTheScreen();
  expect(screen.getByText(/Wednesday, June 23/)).toBeOnTheScreen();
});

test('cached Today renders while network, GPS and city database never answer', async () => {
  const device = await renderApp({ ...RESIDENT, scenario: 'blizzard' });
  const neverSettle = () => new Promise(() => undefined);
  device.clock.advance(HOUR_MS / 2);
  await relaunchApp({
    ...device,
    feedTransport: { send: neverSettle },
    locationProvider: { getCurrentPosition: neverSettle },
    cityDatabase: { queryRows: neverSettle },
  });
  expect(getBadge().getByText('Disrupted')).toBeOnTheScreen();
});

test('an unreadable city database leaves a transit rider without Clear', async () => {
  const device = await createTestDevice({
    preferences: { travelMode: 'transit', savedRouteIds: ['F8'] },
  });
  device.cityDatabase = {
    queryRows: () => Promise.reject(new Error('file is not a database')),
  };
  await launchApp(device);
  expect(getBadge().getByText("Can't confirm")).toBeOnTheScreen();
});
