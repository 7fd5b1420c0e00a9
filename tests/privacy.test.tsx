import sortBy from 'lodash-es/sortBy';
import { screen } from '@testing-library/react-native';
import { buildPlace } from '../dev/testing/builders';
import { createTestDevice } from '../dev/testing/createTestDevice';
import {
  launchApp,
  press,
  relaunchApp,
  renderApp,
} from '../dev/testing/renderApp';

const POSITION = { lat: 49.88817, lon: -97.15342 };
const HOME = buildPlace({ label: 'Secret nest' });
const WORK = buildPlace({
  id: 'work',
  label: 'Secret office',
  lat: 49.82901,
  lon: -97.11223,
  address: "1225 St Mary's Rd",
  civicAddress: { civicNumber: '1225', streetName: 'ST MARYS RD' },
});

/** The alerts request names one fixed point, the same for every user. */
const FIXED_ALERTS_POINT = '-97.14,49.89,-97.14,49.89';

describe('a journey through every tab and the planner', () => {
  let requests;
  let storedText;

  beforeAll(async () => {
    const device = await createTestDevice({
      scenario: 'winter',
      preferences: {
        homePlaceId: HOME.id,
        savedRouteIds: ['F8'],
        pickupReminderOn: true,
      },
      places: [HOME, WORK],
      commutes: [
        {
          id: 'commute',
          label: 'Secret drive',
          originPlaceId: HOME.id,
          destPlaceId: WORK.id,
          mode: 'driver',
          route: null,
        },
      ],
    });
    device.locationProvider.position = POSITION;
    await launchApp(device);
    for (const name of [
      'Refresh',
      'Closures',
      'Map',
      'Collection',
      'Commute',
      /^Secret drive/,
    ]) {
      await press(name);
    }
    await relaunchApp(device);
    await press('Settings');
    requests = device.feedTransport.sentRequests;
    storedText = Buffer.from(device.userDatabase.exportBytes()).toString();
  });

  test('sends no label', () => {
    expect(JSON.stringify(requests)).not.toMatch(/secret/i);
  });

  test('sends no coordinate except the planner’s two points', () => {
    const coordinateValues = requests
      .flatMap(({ url, query }) => [url, ...Object.values(query)])
      .filter(
        value => /49\.\d|97\.\d/.test(value) && value !== FIXED_ALERTS_POINT
      );
    expect([...new Set(coordinateValues)]).toEqual([
      expect.stringMatching(/^geo\/49\.88580*,-97\.15590*$/),
      expect.stringMatching(/^geo\/49\.829010*,-97\.112230*$/),
    ]);
  });

  test('calls only the official hosts', () => {
    const hosts = new Set(requests.map(({ url }) => url.split('/')[2]));
    expect([...hosts].sort()).toEqual([
      'api.weather.gc.ca',
      'api.winnipegtransit.com',
      'data.winnipeg.ca',
      'myutility.winnipeg.ca',
      'www.manitoba511.ca',
      'www.winnipeg.ca',
    ]);
  });

  test('stores neither the position nor an API key', () => {
    expect(storedText).not.toMatch(/49\.88817|97\.15342|demo-\w+-key/);
  });
});

test('two homes on one street with the same pickup days send identical requests', async () => {
  async function recordRequests(civicNumber, lat) {
    const civicAddress = { civicNumber, streetName: 'LANGSIDE ST' };
    const device = await renderApp({
      preferences: { homePlaceId: 'home' },
      places: [
        buildPlace({
          lat,
          civicAddress,
          address: `${civicNumber} Langside St`,
        }),
      ],
    });
    screen.unmount();
    return sortBy(device.feedTransport.sentRequests, 'feedId');
  }

  const requests = await recordRequests('200', 49.8858);
  expect(requests.map(request => request.feedId)).toContain(
    'city-collection-calendar'
  );
  expect(await recordRequests('655', 49.8985)).toEqual(requests);
});

test('nothing is requested before Onboarding is complete', async () => {
  const device = await renderApp({ preferences: { onboarded: false } });
  expect(device.feedTransport.sentRequests).toEqual([]);
});
