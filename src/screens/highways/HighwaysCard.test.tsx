import { fireEvent, screen } from '@testing-library/react-native';
import { buildTrafficEventRow } from '../../../dev/fixtures/provinceRows';
import { buildLineAtDistance } from '../../../dev/testing/builders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import {
  flushUpdates,
  launchApp,
  press,
  renderApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time/durations';

const countRequests = (device, feedIdPrefix) =>
  device.feedTransport.sentRequests.filter(({ feedId }) =>
    feedId.startsWith(feedIdPrefix)
  ).length;

const HIGHWAY_FEED_IDS = [
  'province-highways',
  'province-events',
  'province-advisories',
];

const getFrame = () => screen.getByLabelText(/^Camera picture of/);

async function openCamera() {
  await press(/^Highway 1, West/);
  await press(/^Hwy 1 at Headingley/);
}

describe('the highways card', () => {
  test('a closure from the events feed outranks the surface report', async () => {
    await renderApp({ scenario: 'blizzard' });
    expect(
      screen.getByLabelText(/^Highway 75, South to Morris, Closed/)
    ).toBeOnTheScreen();
  });

  test('shows a Perimeter closure and an advisory', async () => {
    await renderApp({ scenario: 'blizzard' });
    expect(screen.getByText('Perimeter Hwy 100')).toBeOnTheScreen();
    expect(
      screen.getByText('Travel is not advised in southern Manitoba')
    ).toBeOnTheScreen();
  });

  test('no highway looks open when the events feed fails', async () => {
    await renderApp({ failingFeedIds: ['province-events'] });
    expect(
      screen.getAllByLabelText(/^Highway \d+, .*, Can't confirm/)
    ).toHaveLength(7);
    expect(screen.getByText(/may be closed/)).toBeOnTheScreen();
  });

  test('closures still show when the conditions feed fails', async () => {
    await renderApp({
      scenario: 'blizzard',
      failingFeedIds: ['province-highways'],
    });
    expect(screen.getAllByLabelText(/^Highway \d+, .*, Closed/)).toHaveLength(
      2
    );
  });

  test('feeds that all fail their first load share one line', async () => {
    await renderApp({ failingFeedIds: HIGHWAY_FEED_IDS });
    await press('See all: Highways in & out');
    expect(screen.getAllByText(/Couldn't/)).toHaveLength(1);
  });

  test('outdated closures and the failed update share one warning', async () => {
    const device = await renderApp();
    await press('See all: Highways in & out');
    device.feedTransport.failingFeedIds = HIGHWAY_FEED_IDS;
    await resumeAfter(device, 2 * HOUR_MS);
    expect(screen.getByText(/Couldn't/)).toHaveTextContent(
      "Couldn't update · last at 08:05. Any of these highways may be closed."
    );
  });

  test("a walker's line keeps a closure beside another feed's failure", async () => {
    await renderApp({
      scenario: 'blizzard',
      preferences: { travelMode: 'walker' },
      failingFeedIds: ['province-advisories'],
    });
    expect(
      screen.getByText(
        "Closures on Hwy 1 and 75\nHighway advisories: Couldn't update"
      )
    ).toBeOnTheScreen();
  });

  test("a walker's line does not reassure while a feed has failed", async () => {
    await renderApp({
      preferences: { travelMode: 'walker' },
      failingFeedIds: ['province-advisories'],
    });
    expect(
      screen.getByLabelText(
        "Highways in & out, Highway advisories: Couldn't update"
      )
    ).toBeOnTheScreen();
  });

  test('is one line for a walker', async () => {
    await renderApp({
      scenario: 'blizzard',
      preferences: { travelMode: 'walker' },
    });
    expect(screen.getByText('Closures on Hwy 1 and 75')).toBeOnTheScreen();
    expect(screen.queryByText('West to Portage')).toBeNull();
  });

  test('reads "Not available" and sends nothing without a key', async () => {
    const device = await createTestDevice();
    device.apiKeys.province = undefined;
    await launchApp(device);
    expect(
      screen.getByText(
        'Highway conditions, highway closures and highway advisories · Not set up in this version'
      )
    ).toBeOnTheScreen();
    expect(countRequests(device, 'province-')).toBe(0);
  });
});

test('a traffic event within 2 km scores for a driver', async () => {
  const [position] = buildLineAtDistance(500);
  await renderApp({
    fixtures: {
      'province-events': ({ now }) => [buildTrafficEventRow(now, { position })],
    },
  });
  expect(screen.getByLabelText(/^City Signal: Watch/)).toBeOnTheScreen();
});

test('a pull every 10 seconds calls the province three times a minute, without a failure', async () => {
  const device = await renderApp();
  for (let pullCount = 0; pullCount < 7; pullCount += 1) {
    device.clock.advance(10 * SECOND_MS);
    await press('Refresh');
  }
  expect(countRequests(device, 'province-')).toBe(6);
  expect(screen.queryByText(/Couldn't update/)).toBeNull();
});

describe('cameras', () => {
  test('the list is neither fetched again nor called stale within a day', async () => {
    const device = await renderApp();
    await press('See all: Highways in & out');
    await resumeAfter(device, 5 * HOUR_MS);
    expect(countRequests(device, 'province-cameras')).toBe(1);
    expect(screen.queryByText(/out of date/)).toBeNull();
  });

  test('reloading requests a new frame and gives its fetch time', async () => {
    const device = await renderApp();
    await openCamera();
    const firstUri = getFrame().props.source.uri;

    device.clock.advance(3 * MINUTE_MS);
    await press('Reload picture');
    fireEvent(getFrame(), 'load');
    expect(getFrame().props.source.uri).not.toBe(firstUri);
    expect(screen.getByText('Fetched 08:08')).toBeOnTheScreen();
  });

  test('a frame that fails to load says so', async () => {
    await renderApp();
    await openCamera();
    fireEvent(getFrame(), 'error');
    expect(screen.getByText("Couldn't load the picture")).toBeOnTheScreen();
  });

  test('no frame is shown offline', async () => {
    const device = await renderApp();
    await openCamera();
    await flushUpdates(() => device.networkMonitor.setOnline(false));
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Camera picture of/)).toBeNull();
  });
});
