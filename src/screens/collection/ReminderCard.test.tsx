import { fireEvent, screen } from '@testing-library/react-native';
import { buildDaysRow } from '../../../dev/fixtures/collectionFixtures';
import { buildPlace } from '../../../dev/testing/builders';
import {
  COLLECTION_FEED_IDS,
  createHomeDevice,
  getHero,
  openCollection,
} from '../../../dev/testing/collectionScreen';
import {
  flushUpdates,
  launchApp,
  press,
  relaunchApp,
  resumeAfter,
} from '../../../dev/testing/renderApp';
import { HOUR_MS } from '../../domain/time/durations';
import { toIsoInstant } from '../../domain/time/winnipegTime';
import { loadCachedFeeds } from '../../services/storage/feedCacheRepository';
import { deletePlace, savePlace } from '../../services/storage/placeRepository';

const getSwitch = () => screen.getByLabelText('The night before');
const setSwitch = isOn =>
  flushUpdates(() => fireEvent(getSwitch(), 'valueChange', isOn));
const listFireTimes = device =>
  device.reminderScheduler
    .listPending()
    .map(({ fireAt }) => toIsoInstant(fireAt));

async function listCachedCollectionFeeds(device) {
  const feeds = await loadCachedFeeds(device.userDatabase, device.clock.now());
  return feeds.filter(({ feedId }) => COLLECTION_FEED_IDS.includes(feedId));
}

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
