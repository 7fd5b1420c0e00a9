import { screen } from '@testing-library/react-native';
import { buildTimestamp } from '../../../dev/fixtures/fixture';
import { buildBanRow } from '../../../dev/fixtures/parkingFixtures';
import { buildPlace } from '../../../dev/testing/builders';
import {
  flushUpdates,
  press,
  renderApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { DAY_MS, HOUR_MS } from '../../domain/time/durations';

const renderWithHome = (home, options = {}) =>
  renderApp({
    scenario: 'winter',
    places: [home],
    preferences: { homePlaceId: home.id },
    ...options,
  });

test('the card gives the home’s snow zone and shift', async () => {
  await renderWithHome(buildPlace());
  expect(
    screen.getByLabelText(
      'No parking 19:00 tonight to 07:00, Residential ban · your snow zone is G'
    )
  ).toBeOnTheScreen();
});

test('a home that is a whole street gets no zone and is asked for its address', async () => {
  await renderWithHome(buildPlace({ civicAddress: null }));
  await press('Details: Parking');
  expect(screen.queryByText(/your snow zone is/)).toBeNull();
  expect(screen.getByText('Confirm your address')).toBeOnTheScreen();
});

test('the details list the shifts of the other zones', async () => {
  await renderWithHome(buildPlace());
  await press('Details: Parking');
  expect(screen.getByText('Zones C, H, N, S, V')).toBeOnTheScreen();
});

test('failed shifts are stated beside a residential ban', async () => {
  await renderWithHome(buildPlace(), { failingFeedIds: ['city-plow-shifts'] });
  expect(screen.getByText("Plow shifts: Couldn't update")).toBeOnTheScreen();
});

test('bans and shifts that both failed share one line', async () => {
  const device = await renderWithHome(buildPlace());
  await press('Details: Parking');
  device.feedTransport.failingFeedIds = [
    'city-parking-bans',
    'city-plow-shifts',
  ];
  await resumeAfter(device, HOUR_MS);
  expect(screen.getByText(/Couldn't update/)).toHaveTextContent(
    "Couldn't update · last at 07:12"
  );
});

test('offline, only the banner gives the age of the bans', async () => {
  const device = await renderWithHome(buildPlace());
  await press('Details: Parking');
  await flushUpdates(() => device.networkMonitor.setOnline(false));
  await resumeAfter(device, 2 * HOUR_MS);
  expect(screen.getByText(/07:12/)).toHaveTextContent(
    "You're offline · showing updates from 07:12"
  );
});

test('at noon the annual ban leaves a driver Clear and gives tonight’s hours', async () => {
  await renderApp({
    now: '2027-01-11T12:00:00-05:00',
    fixtures: {
      'city-parking-bans': ({ now }) => [
        buildBanRow(
          'annual',
          buildTimestamp(now, -30),
          buildTimestamp(now, 60)
        ),
      ],
    },
  });
  expect(screen.getByLabelText(/^City Signal: Clear/)).toBeOnTheScreen();
  expect(screen.getByText('Tonight 02:00–07:00')).toBeOnTheScreen();
});

test('a failed feed does not read as no ban', async () => {
  await renderApp({ failingFeedIds: ['city-parking-bans'] });
  expect(screen.queryByText('No parking ban reported')).toBeNull();
  expect(screen.getByText('Parking bans · Tap to try again')).toBeOnTheScreen();
});

test('yesterday’s empty list does not read as no ban', async () => {
  const device = await renderApp();
  device.feedTransport.failingFeedIds = ['city-parking-bans'];
  await resumeAfter(device, DAY_MS);
  expect(screen.getByText("Can't confirm parking bans")).toBeOnTheScreen();
});

test('an unreadable ban withholds Clear and does not read as no ban', async () => {
  await renderApp({
    fixtures: {
      'city-parking-bans': ({ now }) => [
        buildBanRow(
          'annual',
          buildTimestamp(now, -90),
          buildTimestamp(now, -9)
        ),
        buildBanRow('residential', 'tonight', buildTimestamp(now, 3)),
      ],
    },
  });
  expect(
    screen.getByLabelText(
      /^City Signal: Can't confirm. No recent data for some parking bans/
    )
  ).toBeOnTheScreen();
  expect(screen.getByText("Can't confirm parking bans")).toBeOnTheScreen();
});
