import { screen } from '@testing-library/react-native';
import { getDemoStreetSection } from '../../../dev/demoCity/demoStreets';
import { buildAdvisoriesBody } from '../../../dev/fixtures/advisoryFixtures';
import { buildClosureRow } from '../../../dev/fixtures/closureRow';
import { buildTrafficEventRow } from '../../../dev/fixtures/provinceRows';
import { buildStatusBody } from '../../../dev/fixtures/transitFixtures';
import {
  buildCommute,
  CAMPUS,
  GYM,
  HOME,
} from '../../../dev/testing/commuteBuilders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import {
  flushUpdates,
  launchApp,
  press,
  relaunchApp,
  renderApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { toLonLat } from '../../domain/geometry/coordinates';
import { encodePolyline } from '../../domain/geometry/polyline';
import { HOUR_MS } from '../../domain/time/durations';
import { listCommutes } from '../../services/storage/commuteRepository';

const RIDE = { places: [HOME, GYM], commutes: [buildCommute()] };
const BUS_TRIP = {
  places: [HOME, CAMPUS],
  commutes: [
    buildCommute({ destPlaceId: 'campus', mode: 'transit', label: 'Class' }),
  ],
};

const closeLangside = (options = {}, count = 1) => ({
  'city-closures': ({ now }) =>
    Array.from({ length: count }, (_, id) =>
      buildClosureRow(now, {
        id,
        street: 'Langside St',
        line: getDemoStreetSection('Langside St', 'Ellice Ave', 'Sargent Ave'),
        effect: 'All lanes, closed for water work.',
        isFullClosure: true,
        ...options,
      })
    ),
});

const getSummary = () => screen.getByRole('summary');
const getStoredRoute = async device =>
  (await listCommutes(device.userDatabase))[0].route;

async function openScan(options, prepareDevice = () => {}) {
  const device = await createTestDevice(options);
  prepareDevice(device);
  await launchApp(device);
  await press('Commute');
  await flushUpdates();
  return device;
}

describe('the status', () => {
  test('is Clear, with the length of the likely route', async () => {
    await openScan(RIDE);
    expect(getSummary()).toHaveAccessibleName(
      'Clear. Nothing within 300 m. Likely route, 1.5 km'
    );
  });

  test("is Can't confirm when the closures failed", async () => {
    await openScan({ ...RIDE, failingFeedIds: ['city-closures'] });
    expect(getSummary()).toHaveAccessibleName(
      /^Can't confirm. No recent data for street closures/
    );
  });

  test('adds May be incomplete to a count from old data', async () => {
    const device = await openScan({ ...RIDE, fixtures: closeLangside() });
    device.feedTransport.failingFeedIds = ['city-closures'];
    await resumeAfter(device, 2 * HOUR_MS);
    expect(getSummary()).toHaveAccessibleName(
      /^1 disruption. On your route · May be incomplete/
    );
  });
});

test("a pin on a commute's map opens its disruption", async () => {
  await openScan({
    ...RIDE,
    fixtures: closeLangside({ isFullClosure: false }),
  });
  await press('Open the map of Ride');
  await press('Langside St');
  expect(screen.getByText('Show on map')).toBeOnTheScreen();
});

test('no route is computed until the tab opens', async () => {
  expect(await getStoredRoute(await renderApp(RIDE))).toBeNull();
});

test('a long list expands on request', async () => {
  await openScan({
    ...RIDE,
    fixtures: closeLangside({ isFullClosure: false }, 6),
  });
  expect(screen.getAllByText('On route')).toHaveLength(3);
  await press('Show all 6');
  expect(screen.getAllByText('On route')).toHaveLength(6);
});

test('a provincial item brings its licence attribution', async () => {
  const position = [GYM.lon, GYM.lat];
  await openScan({
    ...RIDE,
    commutes: [buildCommute({ mode: 'driver' })],
    fixtures: {
      'province-events': ({ now }) => [buildTrafficEventRow(now, { position })],
    },
  });
  expect(
    screen.getByRole('link', { name: /Government of Manitoba/ })
  ).toBeOnTheScreen();
});

test('tapping a commute opens the Trip Planner filled in', async () => {
  await openScan(RIDE);
  await press(/^Ride, Cycling/);
  expect(screen.getByLabelText(/: Home$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/: Gym$/)).toBeOnTheScreen();
});

describe('a full closure on the route', () => {
  test('is offered a way around, with its added distance', async () => {
    await openScan({ ...RIDE, fixtures: closeLangside() });
    expect(screen.getByText('Adds 300 m · green on the map')).toBeOnTheScreen();
  });

  test('is offered none when travel is maintained', async () => {
    const effect = 'All lanes closed. Travel maintained in both directions.';
    await openScan({ ...RIDE, fixtures: closeLangside({ effect }) });
    expect(screen.getByText('On route')).toBeOnTheScreen();
    expect(screen.queryByText(/way around/i)).toBeNull();
  });

  test('stays avoided after a relaunch once the detour is kept', async () => {
    const device = await openScan({ ...RIDE, fixtures: closeLangside() });
    await press('Keep as my route');
    await relaunchApp(device);
    await press('Commute');
    expect(getSummary()).toHaveAccessibleName(
      /not on your route. Your route, 1.8 km$/
    );
  });

  test('is on the route again after going back to the likely route', async () => {
    await openScan({ ...RIDE, fixtures: closeLangside() });
    await press('Open the map of Ride');
    await press('Keep as my route');
    await press('Back to likely route');
    expect(getSummary()).toHaveAccessibleName(
      /On your route. Likely route, 1.5 km$/
    );
  });

  test('replaces a stored line if it appears later with no end date', async () => {
    const device = await openScan(RIDE);
    Object.assign(
      device.feedTransport.fixtures,
      closeLangside({ toDay: null })
    );
    await press('Refresh');
    await flushUpdates();
    expect(
      screen.getByText('Avoids Langside St, closed with no end date.')
    ).toBeOnTheScreen();
    expect((await getStoredRoute(device)).avoidedClosureIds).toEqual([
      'city-closures:0',
    ]);
  });
});

test('a new closure that moves the likely route is stated in the status', async () => {
  await openScan({
    ...RIDE,
    fixtures: closeLangside({ fromDay: 0, toDay: null }),
  });
  expect(getSummary()).toHaveAccessibleName(
    /^1 disruption. Your usual route is closed/
  );
});

describe('a transit commute', () => {
  test('counts an unlocated reroute of a bus that it rides', async () => {
    const device = await openScan(BUS_TRIP);
    const { routeIds } = await getStoredRoute(device);
    device.feedTransport.fixtures['transit-advisories'] = ({ now }) =>
      buildAdvisoriesBody(now, [{ routeIds, title: 'Construction' }]);
    await press('Refresh');
    expect(getSummary()).toHaveAccessibleName(/^1 disruption. On your route/);
  });

  test('is scanned offline from its stored line', async () => {
    const device = await openScan(BUS_TRIP);
    await flushUpdates(() => device.networkMonitor.setOnline(false));
    await relaunchApp(device);
    await press('Commute');
    expect(getSummary()).toHaveAccessibleName(/^Clear/);
  });

  test('stores the new itinerary after Update trip', async () => {
    const polyline = encodePolyline([HOME, CAMPUS].map(toLonLat));
    const route = { polyline, routeIds: ['OLD'], isUserChosen: false };
    const commutes = [{ ...BUS_TRIP.commutes[0], route }];
    const device = await openScan({ ...BUS_TRIP, commutes });
    await press('Update trip');
    await screen.findByText('Trip updated');
    expect((await getStoredRoute(device)).routeIds).not.toContain('OLD');
  });

  test('keeps its stored line when Update trip fails', async () => {
    const device = await openScan(BUS_TRIP);
    const expectedRoute = await getStoredRoute(device);
    device.feedTransport.failingFeedIds = ['transit-trip-plan'];
    await press('Update trip');
    await screen.findByText("Couldn't update. Keeping your earlier trip.");
    expect(await getStoredRoute(device)).toEqual(expectedRoute);
  });

  test('is not Clear during an emergency service plan', async () => {
    await openScan({
      ...BUS_TRIP,
      fixtures: { 'transit-status': () => buildStatusBody('esp-1') },
    });
    expect(getSummary()).toHaveAccessibleName(
      /^Can't confirm. Emergency service plan in effect/
    );
  });

  test.each([
    [
      'offline',
      device => device.networkMonitor.setOnline(false),
      /^Needs connection to look up/,
    ],
    [
      'without a key',
      device => (device.apiKeys = {}),
      /^Transit trips are not available/,
    ],
    [
      'with no trip',
      device =>
        (device.feedTransport.fixtures['transit-trip-plan'] = () => ({
          plans: [],
        })),
      /has no trip between/,
    ],
    [
      'when the planner fails',
      device => (device.feedTransport.failingFeedIds = ['transit-trip-plan']),
      /^Couldn't get your trip/,
    ],
  ])('says why it has no status %s', async (_name, prepareDevice, expected) => {
    await openScan(BUS_TRIP, prepareDevice);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('summary')).toBeNull();
  });
});
