import { screen } from '@testing-library/react-native';
import { buildTrafficEventRow } from '../../../dev/fixtures/provinceRows';
import { buildCommute, GYM } from '../../../dev/testing/commuteBuilders';
import {
  closeLangside,
  getStoredRoute,
  getSummary,
  openScan,
  RIDE,
} from '../../../dev/testing/commuteScan';
import { press, renderApp, resumeAfter } from '../../../dev/testing/renderApp';
import { HOUR_MS } from '../../domain/time/durations';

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
