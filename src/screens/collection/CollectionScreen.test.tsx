import { fireEvent, screen } from '@testing-library/react-native';
import { buildDaysRow } from '../../../dev/fixtures/collectionFixtures';
import { buildPlace } from '../../../dev/testing/builders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import {
  flushUpdates,
  launchApp,
  press,
  relaunchApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { DAY_MS, HOUR_MS } from '../../domain/time/durations';
import { toIsoInstant } from '../../domain/time/winnipegTime';
import { loadCachedFeeds } from '../../services/storage/feedCacheRepository';
import { deletePlace, savePlace } from '../../services/storage/placeRepository';

const COLLECTION_FEED_IDS = [
  'city-collection-days',
  'city-collection-calendar',
];

/** It is Monday, January 11, and the home's street is collected on Wednesdays. */
async function createHomeDevice({ permission = 'granted', ...options } = {}) {
  const device = await createTestDevice({
    now: '2027-01-11T09:00:00-05:00',
    places: [buildPlace()],
    ...options,
    preferences: {
      homePlaceId: 'home',
      pickupReminderOn: true,
      ...options.preferences,
    },
  });
  device.reminderScheduler.permissionStatus = permission;
  return device;
}

const openTab = () =>
  flushUpdates(() => fireEvent.press(screen.getByLabelText('Collection')));

async function openCollection(options) {
  const device = await createHomeDevice(options);
  await launchApp(device);
  await openTab();
  return device;
}

const getSwitch = () => screen.getByLabelText('The night before');
const setSwitch = isOn =>
  flushUpdates(() => fireEvent(getSwitch(), 'valueChange', isOn));
const getHero = () => screen.getByLabelText(/^Next pickup:/);
const listFireTimes = device =>
  device.reminderScheduler
    .listPending()
    .map(({ fireAt }) => toIsoInstant(fireAt));

async function listCachedCollectionFeeds(device) {
  const feeds = await loadCachedFeeds(device.userDatabase, device.clock.now());
  return feeds.filter(({ feedId }) => COLLECTION_FEED_IDS.includes(feedId));
}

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
    await openTab();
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
    await openTab();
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

describe('reminders', () => {
  test('acceptance 6: a pickup in 2 days is announced tomorrow at 19:00', async () => {
    const device = await openCollection({
      permission: 'undetermined',
      preferences: { pickupReminderOn: false },
    });
    await setSwitch(true);

    expect(getHero()).toHaveTextContent(/2 days/);
    expect(listFireTimes(device)).toEqual([
      '2027-01-13T00:00:00.000Z',
      '2027-01-20T00:00:00.000Z',
      '2027-01-27T00:00:00.000Z',
      '2027-02-03T00:00:00.000Z',
    ]);
  });

  test('acceptance 7: denied notifications disable the switch and link to settings', async () => {
    const device = await openCollection({ permission: 'denied' });
    expect(getSwitch()).toBeDisabled();

    await press(/^Open system settings/);
    expect(device.openedLinks).toEqual(['system-settings']);
  });

  test('a grant in system settings takes effect on returning', async () => {
    const device = await openCollection({ permission: 'denied' });
    device.reminderScheduler.permissionStatus = 'granted';
    await resumeAfter(device, 0);
    expect(listFireTimes(device)).toHaveLength(4);
  });

  test('turning the switch off cancels them', async () => {
    const device = await openCollection();
    await setSwitch(false);
    expect(listFireTimes(device)).toEqual([]);
  });

  test('a new time reschedules them', async () => {
    const device = await openCollection();
    await press('Reminder time, 19:00');
    await press('Later hour');
    await press('Save');
    expect(listFireTimes(device)[0]).toBe('2027-01-13T01:00:00.000Z');
  });

  test('a failed fetch keeps them', async () => {
    const device = await openCollection({ now: '2027-07-12T09:00:00-05:00' });
    const reminders = device.reminderScheduler.listPending();
    device.feedTransport.failingFeedIds = COLLECTION_FEED_IDS;
    await resumeAfter(device, HOUR_MS);
    expect(reminders[0].text).toMatch(/^Garbage, recycling and yard waste/);
    expect(device.reminderScheduler.listPending()).toEqual(reminders);
  });

  test('a new weekday outranks a calendar that was fetched before it', async () => {
    const device = await openCollection();
    device.feedTransport.failingFeedIds = ['city-collection-calendar'];
    device.feedTransport.fixtures['city-collection-days'] = () =>
      ['1', '200'].map(civicNumber =>
        buildDaysRow(`${civicNumber} LANGSIDE ST`, 'TUESDAY A')
      );
    await resumeAfter(device, HOUR_MS);
    expect(listFireTimes(device)[0]).toBe('2027-01-12T00:00:00.000Z');
  });

  test('a failed schedule call is shown and can be retried', async () => {
    const device = await openCollection({
      preferences: { pickupReminderOn: false },
    });
    jest
      .spyOn(device.reminderScheduler, 'schedule')
      .mockRejectedValueOnce(new Error('refused'));
    await setSwitch(true);
    await press(/^Couldn't update your reminders/);
    expect(listFireTimes(device)).toHaveLength(4);
  });

  test('a tap opens Collection from another screen', async () => {
    const device = await createHomeDevice();
    await launchApp(device);
    await press('Settings');
    await flushUpdates(() => device.reminderScheduler.tapReminder());
    expect(getHero()).toBeOnTheScreen();
  });

  test('a tap that launches the app opens Collection', async () => {
    const device = await createHomeDevice();
    device.reminderScheduler.tapReminder();
    await launchApp(device);
    expect(getHero()).toBeOnTheScreen();
  });
});

describe('the old home', () => {
  const civicAddress = { civicNumber: '82', streetName: 'NICHOLSON CRES' };

  test.each([
    ['is deleted', database => deletePlace(database, 'home')],
    ['moves', database => savePlace(database, buildPlace({ civicAddress }))],
  ])('leaves no dates or reminders offline when it %s', async (_, change) => {
    const device = await openCollection();
    expect(await listCachedCollectionFeeds(device)).toHaveLength(2);

    await flushUpdates(() => device.networkMonitor.setOnline(false));
    await change(device.userDatabase);
    await relaunchApp(device);

    expect(listFireTimes(device)).toEqual([]);
    expect(await listCachedCollectionFeeds(device)).toEqual([]);
  });
});
