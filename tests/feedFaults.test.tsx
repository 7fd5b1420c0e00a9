/** @jest-environment node */

import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../dev/testing/createTestDevice';
import { FAULTS, startFeedServer } from '../dev/testing/feedServer';
import { SAMPLE_PARAMS } from '../scripts/feedCheck/sampleParams';
import { DependenciesContext } from '../src/context/DependenciesContext';
import { DisruptionsProvider } from '../src/context/DisruptionsContext';
import { SessionContext } from '../src/context/SessionContext';
import { DAY_MS, HOUR_MS } from '../src/domain/time/durations';
import { useFeed } from '../src/hooks/useFeed';
import { useSignal } from '../src/hooks/useSignal';
import { ALL_FEEDS } from '../src/services/feeds/allFeeds';
import { createFeedClient } from '../src/services/feeds/feedClient';
import { refreshFeeds } from '../src/services/feeds/feedQuery';
import { openSession } from '../src/services/session/session';
import { loadCachedFeeds } from '../src/services/storage/feedCacheRepository';

/** The travel mode whose signal each feed is evidence for. */
const SCORING_MODES = {
  'city-closures': 'walker',
  'city-parking-bans': 'driver',
  'province-events': 'driver',
  'transit-advisories': 'transit',
  'transit-stop-schedule': 'transit',
  'weather-alerts': 'cyclist',
  'weather-aqhi': 'cyclist',
};

/** Past every feed's refresh interval, and within the cache's retention. */
const REFRESH_DELAY_MS = DAY_MS + HOUR_MS;

function useBriefing() {
  const entries = ALL_FEEDS.map(feed => [
    feed.id,
    // eslint-disable-next-line react-hooks/rules-of-hooks -- ALL_FEEDS is constant, so the call order is too.
    useFeed(feed, SAMPLE_PARAMS[feed.id]),
  ]);
  return { feeds: Object.fromEntries(entries), signal: useSignal().result };
}

async function renderBriefing(device) {
  const session = await openSession(device);
  const { result } = renderHook(useBriefing, {
    wrapper: ({ children }) => (
      <DependenciesContext value={device}>
        <SessionContext value={session}>
          <QueryClientProvider client={session.queryClient}>
            <DisruptionsProvider>{children}</DisruptionsProvider>
          </QueryClientProvider>
        </SessionContext>
      </DependenciesContext>
    ),
  });
  const waitUntil = assertion =>
    waitFor(assertion, { interval: 5, timeout: 30_000 });
  await waitUntil(() => {
    expect(result.current.signal.level).toBe('Clear');
    expect(
      Object.values(result.current.feeds).map(feed => feed.status)
    ).not.toContain('loading');
  });

  async function refresh() {
    await act(async () => {
      await refreshFeeds(session.queryClient, device.clock.now());
      // React Query notifies its observers in the next task.
      await new Promise(resolve => setTimeout(resolve));
    });
  }
  return { result, refresh };
}

async function loadStoredSnapshots(device, feedId) {
  const cachedFeeds = await loadCachedFeeds(
    device.userDatabase,
    device.clock.now()
  );
  return cachedFeeds.filter(cached => cached.feedId === feedId);
}

let server;
afterEach(() => server.close());

describe.each(ALL_FEEDS.map(feed => feed.id))('%s', feedId => {
  test.each(Object.keys(FAULTS))(
    'fails alone and keeps its cache on %s',
    async faultName => {
      const device = await createTestDevice({
        preferences: {
          travelMode: SCORING_MODES[feedId] ?? 'driver',
          savedRouteIds: ['F8'],
        },
      });
      const fixtureTransport = device.feedTransport;
      server = await startFeedServer(fixtureTransport, { [feedId]: faultName });
      const send = jest.fn((...args) => fixtureTransport.send(...args));
      const { result, refresh } = await renderBriefing({
        ...device,
        feedTransport: { send },
      });
      const { fetchedAt, records } = result.current.feeds[feedId];
      const storedSnapshots = await loadStoredSnapshots(device, feedId);

      send.mockImplementation(server.transport.send);
      device.clock.advance(REFRESH_DELAY_MS);
      await refresh();

      const { feeds, signal } = result.current;
      const outdatedFeedIds = Object.keys(feeds).filter(
        id => feeds[id].fetchedAt !== device.clock.now()
      );
      expect(feeds[feedId]).toMatchObject({
        status: 'failed',
        fetchedAt,
        records,
      });
      expect(await loadStoredSnapshots(device, feedId)).toEqual(
        storedSnapshots
      );
      expect(outdatedFeedIds).toEqual([feedId]);
      expect(signal.level).toBe(feedId in SCORING_MODES ? null : 'Clear');
    }
  );
});

test.each(Object.keys(FAULTS))(
  'the error for %s does not contain the API key',
  async faultName => {
    const feed = ALL_FEEDS.find(({ id }) => id === 'transit-advisories');
    const device = await createTestDevice();
    server = await startFeedServer(device.feedTransport, {
      [feed.id]: faultName,
    });
    const client = createFeedClient({
      ...device,
      feedTransport: server.transport,
    });

    const error = await client
      .fetchFeed(feed, undefined, new AbortController().signal)
      .catch(cause => cause);

    expect(error.name).toBe('FeedError');
    expect(
      JSON.stringify(error, Object.getOwnPropertyNames(error))
    ).not.toContain(device.apiKeys.transit);
  }
);
