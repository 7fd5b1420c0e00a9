import { screen } from '@testing-library/react-native';
import { buildDaysRow } from '../../../dev/fixtures/collectionFixtures';
import { buildPlace } from '../../../dev/testing/builders';
import {
  COLLECTION_FEED_IDS,
  createHomeDevice,
  getHero,
  openCollection,
  openCollectionTab,
} from '../../../dev/testing/collectionScreen';
import {
  flushUpdates,
  launchApp,
  press,
  relaunchApp,
} from '../../../dev/testing/renderApp';
import { DAY_MS, HOUR_MS } from '../../domain/time/durations';

describe('pickups', () => {
  test("Today's card gives the next pickup and opens Collection", async () => {
    await launchApp(await createHomeDevice());
    await press('Garbage and recycling, Wednesday, January 13, 2 days');
    expect(
      screen.getByText('Home · Wednesday, yard waste area A')
    ).toBeOnTheScreen();
  });

  test('the countdown is in Winnipeg days when the UTC date is later', async () => {
    await openCollection({ now: '2027-01-13T00:30:00Z' });
    expect(getHero()).toHaveTextContent(/Tomorrow/);
  });

  test('a device in another zone is told that times are in Winnipeg time', async () => {
    const device = await createHomeDevice();
    device.clock.utcOffsetMs = -6 * HOUR_MS;
    await launchApp(device);
    await openCollectionTab();
    expect(getHero()).toHaveTextContent(/Winnipeg time/);
    expect(
      screen.getByLabelText('Reminder time, 19:00 Winnipeg time')
    ).toBeOnTheScreen();
  });

  test('no request contains the house number', async () => {
    const { feedTransport } = await openCollection();
    const queries = feedTransport.sentRequests
      .filter(({ feedId }) => COLLECTION_FEED_IDS.includes(feedId))
      .map(({ query }) => query);
    expect(queries).toEqual([
      {
        $limit: '20001',
        $where: "upper(combined_address) like '% LANGSIDE ST%'",
      },
      { address: '1 LANGSIDE ST' },
    ]);
  });

  test('without the calendar, a holiday still moves a pickup, and says why', async () => {
    await openCollection({
      now: '2026-11-09T09:00:00-05:00',
      failingFeedIds: ['city-collection-calendar'],
    });
    expect(
      screen.getByText(
        'Thursday, November 12 · Moved from Wednesday for Remembrance Day'
      )
    ).toBeOnTheScreen();
  });

  test('the days outlive the weekly purge offline', async () => {
    const device = await openCollection();
    await flushUpdates(() => device.networkMonitor.setOnline(false));
    device.clock.advance(21 * DAY_MS);
    await relaunchApp(device);
    await openCollectionTab();
    expect(getHero()).toHaveTextContent(/2 days/);
  });

  test("an address without a row links to the City's lookup", async () => {
    const device = await openCollection({
      fixtures: {
        'city-collection-days': () => [
          buildDaysRow('202 LANGSIDE ST', 'WEDNESDAY A'),
        ],
      },
    });
    await press('Look it up with the City');
    expect(device.openedLinks).toEqual(['https://myutility.winnipeg.ca/']);
  });

  test('without a home, it leads to the address search', async () => {
    await openCollection({ preferences: { homePlaceId: null } });
    await press('Set your home');
    expect(screen.getByLabelText('Home address')).toBeOnTheScreen();
  });

  test('a home without a house number gets pickups once one is confirmed', async () => {
    await openCollection({ places: [buildPlace({ civicAddress: null })] });
    await press('Choose an address');
    await press("Yes, that's my address");
    await press(/^Save/);
    expect(getHero()).toBeOnTheScreen();
  });

  test('a failed first load can be retried', async () => {
    const device = await openCollection({
      failingFeedIds: COLLECTION_FEED_IDS,
    });
    device.feedTransport.failingFeedIds = [];
    await press('Try again');
    expect(getHero()).toHaveTextContent(/2 days/);
  });
});
