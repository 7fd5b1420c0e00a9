import { screen } from '@testing-library/react-native';
import { createStopScheduleFixture } from '../../../dev/fixtures/stopScheduleFixtures';
import { buildStatusBody } from '../../../dev/fixtures/transitFixtures';
import { buildTripPlanBody } from '../../../dev/fixtures/tripPlanBody';
import { buildPlace } from '../../../dev/testing/builders';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { buildRide } from '../../../dev/testing/transitBuilders';

/** Plans a transfer from F8, which is saved and 9 minutes late, to route 22. */
async function renderTrip({ fixtures, ...options } = {}) {
  const legs = [buildRide('F8'), buildRide('22')];
  await renderApp({
    preferences: { travelMode: 'transit', savedRouteIds: ['F8'] },
    places: [buildPlace({ label: 'Campus', lat: 49.8086, lon: -97.1307 })],
    fixtures: {
      'transit-trip-plan': ({ now }) =>
        buildTripPlanBody([{ startAt: now, legs }]),
      'transit-stop-schedule': createStopScheduleFixture({
        F8: [{ dueMinutes: 1, lateMinutes: 9 }],
      }),
      ...fixtures,
    },
    ...options,
  });
  await press('Plan a trip');
  await press('Where to?');
  await press(/^Campus/);
}

test('warns of a delay on a used route', async () => {
  await renderTrip();
  expect(
    screen.getByText(/^Route F8 — delay · Next bus 9 min late/)
  ).toBeOnTheScreen();
});

test('names the used route that is not sampled for delays', async () => {
  await renderTrip();
  expect(screen.getByText('Delays not checked on route 22')).toBeOnTheScreen();
});

test('names a saved route too when its sample has failed', async () => {
  await renderTrip({ failingFeedIds: ['transit-stop-schedule'] });
  expect(
    screen.getByText('Delays not checked on routes F8 and 22')
  ).toBeOnTheScreen();
});

test('names a saved route too during an emergency service plan', async () => {
  await renderTrip({
    fixtures: { 'transit-status': () => buildStatusBody('esp-1') },
  });
  expect(
    screen.getByText('Delays not checked on routes F8 and 22')
  ).toBeOnTheScreen();
});
