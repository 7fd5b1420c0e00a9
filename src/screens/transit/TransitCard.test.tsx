import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildAdvisoriesBody } from '../../../dev/fixtures/advisoryFixtures';
import { createStopScheduleFixture } from '../../../dev/fixtures/stopScheduleFixtures';
import { buildStatusBody } from '../../../dev/fixtures/transitFixtures';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import {
  flushUpdates,
  launchApp,
  press,
  relaunchApp,
  renderApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../domain/time/durations';
import { loadUserData } from '../../services/storage/userData';

const LATE_F8 = {
  'transit-stop-schedule': createStopScheduleFixture({
    F8: [{ dueMinutes: 1, lateMinutes: 9 }],
  }),
};

const getBadge = () => within(screen.getByLabelText(/^City Signal:/));

const buildRider = (savedRouteIds, options = {}) => ({
  ...options,
  preferences: { travelMode: 'transit', savedRouteIds },
});

const buildDetourFixtures = (...routeIds) => ({
  'transit-advisories': ({ now }) =>
    buildAdvisoriesBody(
      now,
      routeIds.map(routeId => ({ routeIds: [routeId], title: 'Water main' }))
    ),
});

const listScheduleRequests = device =>
  device.feedTransport.sentRequests.filter(
    ({ feedId }) => feedId === 'transit-stop-schedule'
  );

describe('the transit card', () => {
  test('acceptance 3: a cached reroute of route 18 has a title that begins "Route 18"', async () => {
    const fixtures = buildDetourFixtures('18');
    const device = await renderApp(buildRider(['18'], { fixtures }));
    device.feedTransport.failingFeedIds = ['transit-advisories'];
    device.clock.advance(15 * MINUTE_MS);
    await relaunchApp(device);
    expect(screen.getByText('Route 18 — detour')).toBeOnTheScreen();
  });

  test('leaves the reroutes of other routes to the detail list', async () => {
    await renderApp(
      buildRider(['F8'], { fixtures: buildDetourFixtures('22') })
    );
    expect(screen.queryByText('Route 22 — detour')).toBeNull();

    await press('All updates');
    expect(screen.getByText('Route 22 — detour')).toBeOnTheScreen();
  });

  test('says "No delays reported" after a current sample', async () => {
    await renderApp(buildRider(['F8']));
    expect(screen.getByText('No delays reported')).toBeOnTheScreen();
    expect(getBadge().getByText('Clear')).toBeOnTheScreen();
  });

  test('does not reassure when the stop schedule fails', async () => {
    const failingFeedIds = ['transit-stop-schedule'];
    await renderApp(buildRider(['F8'], { failingFeedIds }));
    expect(screen.queryByText(/^No delays/)).toBeNull();
    expect(getBadge().getByText("Can't confirm")).toBeOnTheScreen();
  });

  test('does not reassure while the sample stops are looked up', async () => {
    const device = await createTestDevice(buildRider(['F8']));
    const { cityDatabase } = device;
    device.cityDatabase = {
      queryRows: (sql, parameters) =>
        sql.includes('transit_sample_stops')
          ? new Promise(() => {})
          : cityDatabase.queryRows(sql, parameters),
    };
    await launchApp(device);
    expect(getBadge().getByText('Checking…')).toBeOnTheScreen();
  });

  test('does not reassure when a delay expires unchecked', async () => {
    const device = await renderApp(buildRider(['F8'], { fixtures: LATE_F8 }));
    await flushUpdates(() => device.networkMonitor.setOnline(false));
    await resumeAfter(device, 25 * MINUTE_MS);
    expect(screen.queryByText('Route F8 — delay')).toBeNull();
    expect(screen.queryByText(/^No delays/)).toBeNull();
  });

  test('says that a route outside the network was not checked', async () => {
    await renderApp(buildRider(['18']));
    expect(screen.queryByText(/^No delays/)).toBeNull();
    expect(
      screen.getByRole('button', {
        name: 'Delays not checked on route 18, Review your routes',
      })
    ).toBeOnTheScreen();
  });

  test('states an emergency plan on the card and on the badge', async () => {
    const fixtures = { 'transit-status': () => buildStatusBody('esp-1') };
    await renderApp(buildRider([], { fixtures }));
    expect(
      screen.getByText('Emergency service plan in effect')
    ).toBeOnTheScreen();
    expect(
      getBadge().getByText('Transit is on an emergency service plan')
    ).toBeOnTheScreen();
  });

  test('is one line for a driver', async () => {
    await renderApp({
      preferences: { savedRouteIds: ['F8'] },
      fixtures: LATE_F8,
    });
    expect(screen.queryByText('Your routes')).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Transit, Route F8 — delay' })
    ).toBeOnTheScreen();
  });
});

describe('the saved routes picker', () => {
  test('stores a route that was found by name', async () => {
    const device = await renderApp(buildRider([]));
    await press(/^Choose your routes/);
    fireEvent.changeText(screen.getByLabelText('Search routes'), 'pembina');
    await press(/^Route F8/, 'checkbox');
    const { preferences } = await loadUserData(device.userDatabase);
    expect(preferences.savedRouteIds).toEqual(['F8']);
  });

  test('requests stop schedules once, after it closes', async () => {
    const device = await renderApp(buildRider([]));
    await press(/^Choose your routes/);
    await press(/^Route F8/, 'checkbox');
    await press(/^Route D12/, 'checkbox');
    expect(listScheduleRequests(device)).toHaveLength(0);

    await press('Done');
    expect(listScheduleRequests(device)).toHaveLength(4);
  });

  test('marks a saved route that no longer exists', async () => {
    await renderApp(buildRider(['18']));
    await press('Edit: Your routes');
    expect(
      screen.getByRole('checkbox', {
        name: 'Route 18, No longer in the route list',
      })
    ).toBeChecked();
  });
});
