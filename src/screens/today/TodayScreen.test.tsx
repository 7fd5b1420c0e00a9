import { screen, within } from '@testing-library/react-native';
import { buildAdvisoriesBody } from '../../../dev/fixtures/advisoryFixtures';
import { buildClosureRow } from '../../../dev/fixtures/closureRow';
import { buildTimestamp } from '../../../dev/fixtures/fixture';
import { buildBanRow } from '../../../dev/fixtures/parkingFixtures';
import {
  buildAlertsBody,
  buildAqhiBody,
  buildConditionsBody,
} from '../../../dev/fixtures/weatherBodies';
import { buildLineAtDistance, buildPlace } from '../../../dev/testing/builders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import {
  flushUpdates,
  launchApp,
  press,
  relaunchApp,
  renderApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';

const getBadge = () => within(screen.getByLabelText(/^City Signal:/));

const getBadgeLabel = () =>
  screen.getByLabelText(/^City Signal:/).props.accessibilityLabel;

const countRequests = (device, feedId) =>
  device.feedTransport.sentRequests.filter(sent => sent.feedId === feedId)
    .length;

const buildNearbyClosure = (now, id, street) =>
  buildClosureRow(now, { id, street, line: buildLineAtDistance(id * 100) });

describe('the City Signal', () => {
  test('reads Clear when every scoring feed is current and quiet', async () => {
    await renderApp();
    expect(getBadge().getByText('Clear')).toBeOnTheScreen();
    expect(screen.getByText('Nothing in your way right now')).toBeOnTheScreen();
  });

  test('acceptance 4: a parking ban alone shows a driver Watch, score 2', async () => {
    await renderApp({
      fixtures: {
        'city-parking-bans': ({ now }) => [
          buildBanRow(
            'extended',
            buildTimestamp(now, -1),
            buildTimestamp(now, 2)
          ),
        ],
      },
    });
    expect(getBadge().getByText('Watch')).toBeOnTheScreen();
    expect(
      getBadge().getByText('Winter route parking ban, 00:00–07:00')
    ).toBeOnTheScreen();

    await press(/^City Signal:/);
    expect(screen.getByText('Score 2')).toBeOnTheScreen();
  });

  test('acceptance 5: a weather warning and AQHI 7 show Disrupted, score 6', async () => {
    await renderApp({
      fixtures: {
        'weather-alerts': ({ now }) =>
          buildAlertsBody(now, [{ name: 'heat warning' }]),
        'weather-aqhi': ({ now }) => buildAqhiBody(now, 7),
      },
    });
    expect(getBadge().getByText('Disrupted')).toBeOnTheScreen();

    await press(/^City Signal:/);
    expect(screen.getByText('Score 6')).toBeOnTheScreen();
  });

  test('is not Clear when the alerts feed returns HTML', async () => {
    await renderApp({ fixtures: { 'weather-alerts': () => '<html></html>' } });
    expect(getBadge().getByText("Can't confirm")).toBeOnTheScreen();
    expect(
      screen.getByText("Weather alerts: Couldn't update")
    ).toBeOnTheScreen();
    expect(screen.queryByText('Nothing in your way right now')).toBeNull();
  });

  test('does not change until every scoring feed has answered', async () => {
    const alerts = { resolve: undefined };
    await renderApp({
      preferences: { locationOn: false },
      fixtures: {
        'weather-aqhi': ({ now }) => buildAqhiBody(now, 7),
        'weather-alerts': () =>
          new Promise(resolve => (alerts.resolve = resolve)),
      },
    });
    expect(getBadge().getByText('Checking…')).toBeOnTheScreen();

    await flushUpdates(() => alerts.resolve({ features: [] }));
    expect(getBadge().getByText('Caution')).toBeOnTheScreen();
  });

  test('stops reading Clear after an hour offline', async () => {
    const device = await renderApp();
    await flushUpdates(() => device.networkMonitor.setOnline(false));
    await resumeAfter(device, 61 * MINUTE_MS);
    expect(getBadge().getByText("Can't confirm")).toBeOnTheScreen();
  });

  test('counts a closure that appears after the first fetch as new', async () => {
    const device = await renderApp({
      fixtures: {
        'city-closures': ({ now }) => [buildNearbyClosure(now, 1, 'Furby St')],
      },
    });
    device.feedTransport.fixtures['city-closures'] = ({ now }) => [
      buildNearbyClosure(now, 1, 'Furby St'),
      buildNearbyClosure(now, 2, 'Young St'),
    ];
    await press('Refresh');
    expect(getBadge().getByText('2 closures nearby, 1 new')).toBeOnTheScreen();
  });

  test('scores a reroute by the position of its stops', async () => {
    await renderApp({
      preferences: { travelMode: 'transit' },
      fixtures: {
        'transit-advisories': ({ now }) =>
          buildAdvisoriesBody(now, [
            { routeIds: ['FX2'], title: 'Main St', near: ['Main', 'Broadway'] },
          ]),
      },
    });
    expect(
      getBadge().getByText('1 transit disruption nearby')
    ).toBeOnTheScreen();
  });
});

describe('the reference position', () => {
  test.each([
    ['granted', 'Driving · near your location'],
    ['coarse', 'Driving · near your location · Approximate'],
    ['denied', 'Driving · near Home'],
    ['timeout', 'Driving · near Home'],
  ])('with location %s reads "%s"', async (state, expected) => {
    const device = await createTestDevice({
      places: [buildPlace()],
      preferences: { homePlaceId: 'home' },
    });
    device.locationProvider.state = state;
    await launchApp(device);
    expect(getBadgeLabel()).toContain(`. ${expected}. `);
  });

  test('falls back to the city centre outside the city', async () => {
    const device = await createTestDevice();
    device.locationProvider.position = { lat: 49.85, lon: -99.95 };
    await launchApp(device);
    expect(getBadgeLabel()).toContain('near Portage and Main · Approximate');
  });
});

describe('refreshing', () => {
  test('acceptance 11: a failed weather feed keeps its old time while the others update', async () => {
    const device = await renderApp({ now: '2027-01-11T06:40:00-05:00' });
    device.feedTransport.failingFeedIds = ['weather-conditions'];
    device.feedTransport.fixtures['weather-aqhi'] = ({ now }) =>
      buildAqhiBody(now, 3);
    await resumeAfter(device, 30 * MINUTE_MS);

    const weatherCard = within(screen.getByLabelText(/^Weather: /));
    expect(
      weatherCard.getByText("Couldn't update · last at 06:40")
    ).toBeOnTheScreen();
    expect(weatherCard.getByText('14°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Air quality: 3, Low risk')).toBeOnTheScreen();
    expect(screen.getByText(/Updated 07:10/)).toBeOnTheScreen();
  });

  test.each([
    [9, 1],
    [11, 2],
  ])(
    'a launch after %d minutes makes %d closure requests in all',
    async (minutes, expected) => {
      const device = await renderApp();
      device.clock.advance(minutes * MINUTE_MS);
      await relaunchApp(device);
      expect(countRequests(device, 'city-closures')).toBe(expected);
    }
  );

  test('feeds of one card that fail alike share a note', async () => {
    await renderApp({ failingFeedIds: ['city-closures', 'province-events'] });
    expect(
      screen.getByText("Street closures and highway closures: Couldn't update")
    ).toBeOnTheScreen();
  });

  test('reconnecting refreshes stale feeds', async () => {
    const device = await renderApp();
    await flushUpdates(() => device.networkMonitor.setOnline(false));
    await resumeAfter(device, 2 * HOUR_MS);
    await flushUpdates(() => device.networkMonitor.setOnline(true));
    expect(getBadge().getByText('Clear')).toBeOnTheScreen();
  });

  test('a cache older than 7 days is not shown', async () => {
    const device = await renderApp();
    await flushUpdates(() => device.networkMonitor.setOnline(false));
    device.clock.advance(8 * DAY_MS);
    await relaunchApp(device);
    expect(
      screen.getByLabelText('Weather: Unavailable. Needs connection')
    ).toBeOnTheScreen();
  });
});

test('a screen reader hears a negative temperature as "minus"', async () => {
  await renderApp({
    fixtures: {
      'weather-conditions': ({ now }) =>
        buildConditionsBody(now, { tempC: -31 }),
    },
  });
  expect(screen.getByLabelText(/^Weather: minus 31 degrees/)).toBeOnTheScreen();
});

test('a device in another zone is told that times are Winnipeg time', async () => {
  const device = await createTestDevice();
  device.clock.utcOffsetMs = 9 * HOUR_MS;
  await launchApp(device);
  expect(
    screen.getByText('Tuesday, May 18 · Updated 08:05 · Winnipeg time')
  ).toBeOnTheScreen();
});
