import { fireEvent, screen } from '@testing-library/react-native';
import { buildAdvisoriesBody } from '../../../dev/fixtures/advisoryFixtures';
import { buildTripPlanBody } from '../../../dev/fixtures/tripPlanBody';
import { buildPlace } from '../../../dev/testing/builders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import {
  flushUpdates,
  launchApp,
  press,
  relaunchApp,
  renderApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { buildRide } from '../../../dev/testing/transitBuilders';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';

const RIDER = {
  preferences: { travelMode: 'transit' },
  places: [
    buildPlace({ id: 'campus', label: 'Campus', lat: 49.8086, lon: -97.1307 }),
    buildPlace({ id: 'cafe', label: 'Cafe', lat: 49.886, lon: -97.153 }),
  ],
};

const buildPlans = (now, ...routeIds) =>
  buildTripPlanBody(
    routeIds.map(routeId => ({ startAt: now, legs: [buildRide(routeId)] }))
  );

const F8_PLAN = { 'transit-trip-plan': ({ now }) => buildPlans(now, 'F8') };

const listPlanQueries = device =>
  device.feedTransport.sentRequests
    .filter(({ feedId }) => feedId === 'transit-trip-plan')
    .map(({ query }) => query);

async function planTripTo(placeName) {
  await press('Plan a trip');
  await press('Where to?');
  await press(placeName);
}

async function renderTrip(options, placeName = /^Campus/) {
  const device = await renderApp({ ...RIDER, ...options });
  await planTripTo(placeName);
  return device;
}

test('acceptance 8: an offline launch shows cached cards, the banner and "Needs connection"', async () => {
  const device = await renderApp({
    scenario: 'winter',
    preferences: { travelMode: 'transit', savedRouteIds: ['F8'] },
  });
  await flushUpdates(() => device.networkMonitor.setOnline(false));
  device.clock.advance(15 * MINUTE_MS);
  await relaunchApp(device);
  expect(
    screen.getByText("You're offline · showing updates from 07:12")
  ).toBeOnTheScreen();
  expect(screen.getByText('Route F8 — detour')).toBeOnTheScreen();
  expect(screen.getByText('No delays reported')).toBeOnTheScreen();

  await press('Plan a trip');
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('shows the steps of the selected option only', async () => {
  await renderTrip({
    fixtures: { 'transit-trip-plan': ({ now }) => buildPlans(now, 'F8', '22') },
  });
  await press('Route 22, 08:05 – 08:15, 10 min');
  expect(screen.getByText('Ride 22 to Downtown')).toBeOnTheScreen();
  expect(screen.queryByText('Ride F8 to Downtown')).toBeNull();
});

test('a device in Asia/Singapore requests and shows Winnipeg time', async () => {
  const device = await createTestDevice({
    ...RIDER,
    now: '2027-01-10T07:57:00-05:00',
  });
  device.clock.utcOffsetMs = 8 * HOUR_MS;
  await launchApp(device);
  await planTripTo(/^Campus/);
  await press('Departure time: Leave now');
  await press('Day', 'radio');
  await press('Later day');
  await press('Leave at 08:00 tomorrow');
  expect(listPlanQueries(device).at(-1)).toMatchObject({
    date: '2027-01-11',
    time: '08:00',
  });
  expect(screen.getByText('08:02')).toBeOnTheScreen();
  expect(screen.getByText('Shown in Winnipeg time')).toBeOnTheScreen();
});

test('plans to a search result', async () => {
  await renderApp({ ...RIDER, fixtures: F8_PLAN });
  await press('Plan a trip');
  await press('Where to?');
  await flushUpdates(() =>
    fireEvent.changeText(
      screen.getByLabelText('Search for a destination'),
      'portage and main'
    )
  );
  const [result] = await screen.findAllByRole('button', {
    name: /Portage.*Main|Main.*Portage/,
  });
  await flushUpdates(() => fireEvent.press(result));
  expect(screen.getByText('Ride F8 to Downtown')).toBeOnTheScreen();
});

test('discards a response to the inputs before a swap', async () => {
  let sendFirstResponse;
  await renderTrip({
    fixtures: {
      'transit-trip-plan': ({ now, request }) =>
        request.query.origin === 'geo/49.80860,-97.13070'
          ? buildPlans(now, '22')
          : new Promise(resolve => {
              sendFirstResponse = () => resolve(buildPlans(now, 'F8'));
            }),
    },
  });
  await press('Swap start and destination');
  await flushUpdates(sendFirstResponse);
  expect(screen.getByText('Ride 22 to Downtown')).toBeOnTheScreen();
  expect(screen.queryByText('Ride F8 to Downtown')).toBeNull();
});

test('plans "Leave now" again when the planner is reopened', async () => {
  const device = await renderTrip({ fixtures: F8_PLAN });
  await press('Back');
  device.clock.advance(3 * MINUTE_MS);
  await planTripTo(/^Campus/);
  expect(screen.getByText('08:08')).toBeOnTheScreen();
});

test('plans "Leave now" again on a return to the foreground', async () => {
  const device = await renderTrip({ fixtures: F8_PLAN });
  await resumeAfter(device, 3 * MINUTE_MS);
  expect(screen.getByText('08:08')).toBeOnTheScreen();
});

test('keeps the steps, marked as past, when the connection is lost', async () => {
  const device = await renderTrip({ fixtures: F8_PLAN });
  await flushUpdates(() => device.networkMonitor.setOnline(false));
  await resumeAfter(device, 3 * MINUTE_MS);
  expect(screen.getByText('Ride F8 to Downtown')).toBeOnTheScreen();
  expect(screen.getByText(/^A departure time has passed/)).toBeOnTheScreen();
});

test('keeps the steps when the rider moves while offline', async () => {
  const device = await renderTrip({ fixtures: F8_PLAN });
  await flushUpdates(() => device.networkMonitor.setOnline(false));
  device.locationProvider.position = { lat: 49.87, lon: -97.15 };
  await resumeAfter(device, 3 * MINUTE_MS);
  expect(screen.getByText('Ride F8 to Downtown')).toBeOnTheScreen();
});

test('says when the kept steps could not be updated', async () => {
  const device = await renderTrip({ fixtures: F8_PLAN });
  device.feedTransport.failingFeedIds = ['transit-trip-plan'];
  await resumeAfter(device, 3 * MINUTE_MS);
  expect(screen.getByText(/^Couldn't update these trips/)).toBeOnTheScreen();
});

test('warns of a reroute on a used route', async () => {
  await renderTrip({
    fixtures: {
      ...F8_PLAN,
      'transit-advisories': ({ now }) =>
        buildAdvisoriesBody(now, [{ routeIds: ['F8'], title: 'Water main' }]),
    },
  });
  expect(screen.getByText('Route F8 — detour · Water main')).toBeOnTheScreen();
});

test('says when reroutes could not be checked', async () => {
  await renderTrip({
    fixtures: F8_PLAN,
    failingFeedIds: ['transit-advisories'],
  });
  expect(screen.getByText(/^Couldn't check for detours/)).toBeOnTheScreen();
});

test('a short trip is a walk', async () => {
  await renderTrip({}, /^Cafe/);
  expect(screen.getByText('Walk only')).toBeOnTheScreen();
});

test('requests nothing for the same origin and destination', async () => {
  const device = await renderTrip({}, 'Current location');
  expect(
    screen.getByText('Start and destination are the same')
  ).toBeOnTheScreen();
  expect(listPlanQueries(device)).toEqual([]);
});

test('an empty list of plans is "No trip found"', async () => {
  await renderTrip({
    fixtures: { 'transit-trip-plan': () => ({ plans: [] }) },
  });
  expect(screen.getByText('No trip found')).toBeOnTheScreen();
});

test('a failed plan can be tried again', async () => {
  const device = await renderTrip({
    fixtures: F8_PLAN,
    failingFeedIds: ['transit-trip-plan'],
  });
  device.feedTransport.failingFeedIds = [];
  await press('Try again');
  expect(screen.getByText('Ride F8 to Downtown')).toBeOnTheScreen();
});

test('is not available without a key', async () => {
  await launchApp({ ...(await createTestDevice(RIDER)), apiKeys: {} });
  await press('Plan a trip');
  expect(screen.getByText(/^Trip planning isn't set up/)).toBeOnTheScreen();
});
