import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { DAY_MS } from '../../domain/time/durations';
import {
  loadCachedFeeds,
  purgeExpiredFeeds,
  saveCachedFeed,
} from './feedCacheRepository';

const NOW = Date.parse('2027-01-11T12:00Z');

function buildCachedFeed(...ids) {
  return {
    feedId: 'city-closures',
    paramsKey: '[null]',
    snapshot: {
      records: ids.map(id => ({ id })),
      rejectedCount: 1,
      fetchedAt: NOW,
      firstSeenAtById: { [ids[0]]: NOW },
      isDamaged: false,
    },
  };
}

async function createCache(expiresAt = NOW + DAY_MS) {
  const { userDatabase } = await createTestDevice();
  await saveCachedFeed(userDatabase, buildCachedFeed('b', 'a'), expiresAt);
  return userDatabase;
}

test('a snapshot loads as it was saved', async () => {
  const database = await createCache();
  expect(await loadCachedFeeds(database, NOW)).toEqual([
    buildCachedFeed('b', 'a'),
  ]);
});

test('a later snapshot replaces all earlier rows', async () => {
  const database = await createCache();
  await saveCachedFeed(database, buildCachedFeed('c'), null);
  expect(await loadCachedFeeds(database, NOW)).toEqual([buildCachedFeed('c')]);
});

test('a write that fails partway leaves the earlier snapshot whole', async () => {
  const database = await createCache();
  await expect(
    saveCachedFeed(database, buildCachedFeed('c', null), null)
  ).rejects.toThrow('NOT NULL');
  expect(await loadCachedFeeds(database, NOW)).toEqual([
    buildCachedFeed('b', 'a'),
  ]);
});

test.each(['{"id":', 'null', '{}'])(
  'the corrupt row %s is dropped and marks the snapshot',
  async json => {
    const database = await createCache();
    await database.executeBatch([
      {
        sql: "UPDATE feed_records SET record_json = ? WHERE record_id = 'b'",
        parameters: [json],
      },
    ]);
    const [{ snapshot }] = await loadCachedFeeds(database, NOW);
    expect(snapshot).toMatchObject({ records: [{ id: 'a' }], isDamaged: true });
  }
);

test('the purge deletes the rows of an expired snapshot', async () => {
  const database = await createCache();
  await purgeExpiredFeeds(database, NOW + DAY_MS);
  expect(await database.queryRows('SELECT * FROM feed_records')).toEqual([]);
});

test('a snapshot without an expiry outlives the purge', async () => {
  const database = await createCache(null);
  await purgeExpiredFeeds(database, NOW + 400 * DAY_MS);
  expect(await loadCachedFeeds(database, NOW + 400 * DAY_MS)).toHaveLength(1);
});
