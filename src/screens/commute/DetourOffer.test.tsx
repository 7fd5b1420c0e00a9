import { screen } from '@testing-library/react-native';
import {
  closeLangside,
  getStoredRoute,
  getSummary,
  openScan,
  RIDE,
} from '../../../dev/testing/commuteScan';
import {
  flushUpdates,
  press,
  relaunchApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { HOUR_MS } from '../../domain/time/durations';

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

describe('a closure with no end date that arrives behind another tab', () => {
  async function receiveClosureOnToday() {
    const device = await openScan(RIDE);
    await press('Today');
    Object.assign(
      device.feedTransport.fixtures,
      closeLangside({ toDay: null })
    );
    await resumeAfter(device, HOUR_MS);
    return device;
  }

  test('starts no routing', async () => {
    const device = await receiveClosureOnToday();
    expect((await getStoredRoute(device)).avoidedClosureIds).toEqual([]);
  });

  test('is avoided when the tab opens again', async () => {
    const device = await receiveClosureOnToday();
    await press('Commute');
    await flushUpdates();
    expect((await getStoredRoute(device)).avoidedClosureIds).toEqual([
      'city-closures:0',
    ]);
  });
});
