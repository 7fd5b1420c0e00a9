import { screen } from '@testing-library/react-native';
import { buildAdvisoriesBody } from '../../../dev/fixtures/advisoryFixtures';
import { buildStatusBody } from '../../../dev/fixtures/transitFixtures';
import {
  buildCommute,
  CAMPUS,
  HOME,
} from '../../../dev/testing/commuteBuilders';
import {
  getStoredRoute,
  getSummary,
  openScan,
} from '../../../dev/testing/commuteScan';
import {
  flushUpdates,
  press,
  relaunchApp,
} from '../../../dev/testing/renderApp';
import { toLonLat } from '../../domain/geometry/coordinates';
import { encodePolyline } from '../../domain/geometry/polyline';

const BUS_TRIP = {
  places: [HOME, CAMPUS],
  commutes: [
    buildCommute({ destPlaceId: 'campus', mode: 'transit', label: 'Class' }),
  ],
};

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
