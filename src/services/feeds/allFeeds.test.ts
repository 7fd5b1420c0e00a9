import fc from 'fast-check';
import cloneDeep from 'lodash-es/cloneDeep';
import set from 'lodash-es/set';
import { FakeClock } from '../../../dev/standIns/FakeClock';
import { FixtureTransport } from '../../../dev/standIns/FixtureTransport';
import { SAMPLE_PARAMS } from '../../../scripts/feedCheck/sampleParams';
import { ALL_FEEDS } from './allFeeds';
import { FeedError } from './feedError';

const NOW = Date.parse('2027-02-03T11:45:00Z');
const RUN_OPTIONS = { seed: 204, numRuns: 150 };
/** Enough rows to vary, and few enough to parse hundreds of times. */
const MAX_ARRAY_LENGTH = 4;

async function fetchFixtureText(feed) {
  const scenario = feed.id === 'city-plow-shifts' ? 'winter' : 'blizzard';
  const transport = new FixtureTransport(scenario, new FakeClock(NOW));
  const [request] = feed.buildRequests(SAMPLE_PARAMS[feed.id], NOW);
  return (await transport.send(feed.id, request)).body;
}

function listPaths(value, path = []) {
  const entries =
    value && typeof value === 'object' ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

/** Bodies that differ from a valid one in one field, or one span of text. */
function buildDamagedBodies(feed, text) {
  if (feed.format === 'html') {
    return fc
      .tuple(fc.nat(text.length), fc.nat(200), fc.string())
      .map(
        ([index, length, insert]) =>
          text.slice(0, index) + insert + text.slice(index + length)
      );
  }
  const body = JSON.parse(text, (_key, value) =>
    Array.isArray(value) ? value.slice(0, MAX_ARRAY_LENGTH) : value
  );
  const values = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(
      undefined,
      null,
      '',
      0,
      -1,
      1e300,
      '2027-13-45T99:00:00',
      [],
      {}
    )
  );
  return fc
    .tuple(fc.constantFrom(...listPaths(body)), values)
    .map(([path, value]) => set(cloneDeep(body), path, value));
}

/** Returns no records for a refusal; any other exception fails the test. */
function parseOrRefuse(feed, body) {
  try {
    return feed.parseBody(body, NOW).records;
  } catch (error) {
    if (error instanceof FeedError) {
      return [];
    }
    throw error;
  }
}

test('feed ids are unique', () => {
  expect(new Set(ALL_FEEDS.map(feed => feed.id)).size).toBe(ALL_FEEDS.length);
});

describe.each(ALL_FEEDS.map(feed => [feed.id, feed]))('%s', (_feedId, feed) => {
  test('sends its requests over https', () => {
    const urls = feed
      .buildRequests(SAMPLE_PARAMS[feed.id], NOW)
      .map(request => request.url);
    expect(urls).toEqual([expect.stringMatching(/^https:\/\//)]);
  });

  test('a damaged body is refused, or gives records that survive the cache', async () => {
    const bodies = buildDamagedBodies(feed, await fetchFixtureText(feed));
    fc.assert(
      fc.property(bodies, body => {
        const records = parseOrRefuse(feed, body);
        // NaN and Infinity would be stored as null.
        expect(JSON.parse(JSON.stringify(records))).toEqual(records);
      }),
      RUN_OPTIONS
    );
  });
});
