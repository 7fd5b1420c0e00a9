import { FakeClock } from '../../../dev/standIns/FakeClock';
import { MINUTE_MS } from '../../domain/time/durations';
import { createFeedClient } from './feedClient';

function createClient(statuses, provider = 'city') {
  const clock = new FakeClock(0);
  const send = jest.fn(async () => ({
    status: statuses.shift() ?? 200,
    body: '[]',
  }));
  const client = createFeedClient({
    apiKeys: { province: 'secret' },
    clock,
    feedTransport: { send },
  });
  const feed = {
    id: 'test-feed',
    provider,
    buildRequests: () => [{ url: 'https://example.invalid/rows' }],
    parseBody: records => ({ records, rejectedCount: 0 }),
  };
  const controller = new AbortController();
  const fetchFeed = () => client.fetchFeed(feed, undefined, controller.signal);
  return { clock, controller, fetchFeed, send };
}

test('a server error is retried', async () => {
  const { fetchFeed } = createClient([500, 200]);
  await expect(fetchFeed()).resolves.toEqual({ records: [], rejectedCount: 0 });
});

test.each([
  [500, 2],
  [202, 2],
  [400, 1],
  [429, 1],
])('status %d fails after %d requests', async (status, expected) => {
  const { fetchFeed, send } = createClient([status, status, status]);
  await expect(fetchFeed()).rejects.toThrow(
    `test-feed returned HTTP status ${status}`
  );
  expect(send).toHaveBeenCalledTimes(expected);
});

test.each([
  ['province', { key: 'secret' }],
  ['city', {}],
])('a %s request has the query %j', async (provider, expected) => {
  const { fetchFeed, send } = createClient([], provider);
  await fetchFeed();
  expect(send.mock.calls[0][1].query).toEqual(expected);
});

test('a provincial feed’s third request in one minute is not sent', async () => {
  const { fetchFeed, send } = createClient([], 'province');
  await Promise.allSettled(Array.from({ length: 12 }, fetchFeed));
  expect(send).toHaveBeenCalledTimes(2);
});

test('provincial requests resume after a minute', async () => {
  const { clock, fetchFeed, send } = createClient([], 'province');
  await Promise.allSettled(Array.from({ length: 9 }, fetchFeed));
  clock.advance(MINUTE_MS + 1);
  await fetchFeed();
  expect(send).toHaveBeenCalledTimes(3);
});

test('a request that is already aborted is not sent', async () => {
  const { controller, fetchFeed, send } = createClient([]);
  controller.abort();
  await expect(fetchFeed()).rejects.toThrow('test-feed request was aborted');
  expect(send).not.toHaveBeenCalled();
});
