import { fireEvent, screen, within } from '@testing-library/react-native';
import range from 'lodash-es/range';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildClosureRow } from '../../../dev/fixtures/closureRow';
import { buildLineAtDistance } from '../../../dev/testing/builders';
import {
  flushUpdates,
  press,
  relaunchApp,
  renderApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';

/** Closures "Street 1", "Street 2", … at these distances north of the user. */
const buildClosures = distancesMetres => ({
  'city-closures': ({ now }) =>
    distancesMetres.map((metres, index) =>
      buildClosureRow(now, {
        id: index + 1,
        street: `Street ${index + 1}`,
        line: buildLineAtDistance(metres),
      })
    ),
});

const CAMERA_FIXTURES = {
  'province-cameras': () => [
    {
      Id: 7,
      Roadway: 'Highway 1',
      Location: 'Portage Av',
      Latitude: 49.89,
      Longitude: -97.16,
      Views: [{ Url: 'https://cameras.example/7', Status: 'Enabled' }],
    },
  ],
};

async function openMap(options) {
  const device = await renderApp(options);
  await press('Map');
  return device;
}

const queryButton = name => screen.queryByRole('button', { name });
const listClusterCounts = () =>
  screen
    .queryAllByRole('button', { name: /^Group of/ })
    .map(cluster => Number(within(cluster).getByText(/\d/).props.children));

describe('clusters', () => {
  test('acceptance 12: 30 closures show as a cluster, and tapping it zooms in', async () => {
    await openMap({ fixtures: buildClosures(range(0, 1200, 40)) });
    await press('Zoom out');
    await press('Zoom out');
    expect(listClusterCounts()).toEqual([30]);

    await press('Group of 30 pins');
    expect(listClusterCounts().length).toBeGreaterThan(1);
    expect(queryButton('List 30 in view')).toBeOnTheScreen();
  });

  test('three items at one coordinate are each reachable through a list', async () => {
    await openMap({ fixtures: buildClosures([300, 300, 300]) });
    await press('Group of 3 pins');
    const list = within(screen.getByLabelText('At this spot'));
    expect(list.getAllByText(/^Street \d$/)).toHaveLength(3);

    await press(/^Street 2,/);
    const sheet = within(screen.UNSAFE_getByProps({ role: 'dialog' }));
    expect(sheet.getByText('Street 2')).toBeOnTheScreen();
  });
});

describe('a pin', () => {
  test('opens a sheet that leads to the details', async () => {
    await openMap({ fixtures: buildClosures([300]) });
    await press(/^Street 1,/);
    await press('View details');
    expect(queryButton('Show on map')).toBeOnTheScreen();
  });

  test("has a sheet that Android's back button closes", async () => {
    await openMap({ fixtures: buildClosures([300]) });
    const platformOs = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await press(/^Street 1,/);
    await flushUpdates(addListener.mock.lastCall[1]);
    platformOs.restore();
    addListener.mockRestore();
    expect(queryButton('View details')).toBeNull();
  });

  test('of a reopened camera shows a new image and its fetch time', async () => {
    const device = await openMap({ fixtures: CAMERA_FIXTURES });
    const getImage = () => screen.getByLabelText(/^Camera picture of/);
    await press('Portage Av, camera');
    const firstUri = getImage().props.source.uri;
    await press('Close');

    await resumeAfter(device, 5 * MINUTE_MS);
    await press('Portage Av, camera');
    fireEvent(getImage(), 'load');
    expect(getImage().props.source.uri).not.toBe(firstUri);
    expect(screen.getByText('Fetched 08:10')).toBeOnTheScreen();
  });
});

describe('layers', () => {
  test('a layer that is turned off stays off after a relaunch', async () => {
    const device = await openMap({ fixtures: buildClosures([300]) });
    await press('Map layers');
    await flushUpdates(() =>
      fireEvent(screen.getByRole('switch', { name: 'Closures' }), 'valueChange')
    );
    await relaunchApp(device);
    await press('Map');
    expect(queryButton(/^Street 1,/)).toBeNull();
    expect(screen.getByText('Closures are hidden')).toBeOnTheScreen();
  });

  test('"Show on map" enables the layer and selects the item, each time', async () => {
    await renderApp({
      fixtures: buildClosures([300]),
      preferences: { mapLayers: [] },
    });
    await press(/^Street 1,/);
    await press('Show on map');
    await press('Close');

    await press('Today');
    await press(/^Street 1,/);
    await press('Show on map');
    expect(queryButton('View details')).toBeOnTheScreen();
  });
});

describe('missing data', () => {
  test('a failed feed is named, so an empty map does not reassure', async () => {
    await openMap({ failingFeedIds: ['city-closures'] });
    expect(queryButton("Street closures: Couldn't update")).toBeOnTheScreen();
  });

  test('offline, cached pins show under the banner', async () => {
    const device = await renderApp({ fixtures: buildClosures([300]) });
    await flushUpdates(() => device.networkMonitor.setOnline(false));
    await press('Map');
    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(queryButton(/^Street 1,/)).toBeOnTheScreen();
  });

  test('a camera list from earlier today is not reported as stale', async () => {
    const device = await openMap({ fixtures: CAMERA_FIXTURES });
    await resumeAfter(device, 3 * HOUR_MS);
    expect(queryButton(/out of date|incomplete/)).toBeNull();
  });
});

describe('location', () => {
  test('recentring turns location on and shows the dot', async () => {
    await openMap({ preferences: { locationOn: false } });
    expect(screen.queryByLabelText('Your location')).toBeNull();
    await press('Show my location');
    expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  });

  test('recentring follows a user who has moved out of view', async () => {
    const device = await openMap();
    device.locationProvider.position = { lat: 49.82, lon: -97.16 };
    await press('Show my location');
    expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  });

  test('recentring without permission leads to the system settings', async () => {
    const device = await openMap({ preferences: { locationOn: false } });
    device.locationProvider.state = 'denied';
    await press('Show my location');
    await press('Open settings');
    expect(device.openedLinks).toEqual(['system-settings']);
  });
});

describe('adding a place', () => {
  test('a long press opens the place form', async () => {
    await openMap();
    await flushUpdates(() =>
      fireGestureHandler(getByGestureTestId('map-long-press'), [
        { state: State.ACTIVE, x: 195, y: 380 },
      ])
    );
    expect(queryButton(/^Save/)).toBeOnTheScreen();
  });

  test("the button does the same for the map's centre", async () => {
    await openMap();
    await press('Add a place');
    await press('Use this spot');
    expect(queryButton(/^Save/)).toBeOnTheScreen();
  });
});
