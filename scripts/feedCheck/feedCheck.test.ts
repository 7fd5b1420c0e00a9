import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { FakeClock } from '../../dev/standIns/FakeClock';
import { FixtureTransport } from '../../dev/standIns/FixtureTransport';
import { checkLiveFeeds, saveCapture } from './checkLiveFeeds';
import { parseSavedBody } from './parseSavedBody';

const NOW = Date.parse('2027-01-11T12:00Z');
const API_KEYS = { transit: 'key', province: 'key' };

function runCheck({ apiKeys = API_KEYS, failingFeedIds = [] } = {}) {
  const transport = new FixtureTransport('winter', new FakeClock(NOW));
  transport.failingFeedIds = failingFeedIds;
  return checkLiveFeeds({ transport, apiKeys, now: NOW });
}

test('only the feed that fails is reported as failed', async () => {
  const results = await runCheck({ failingFeedIds: ['weather-aqhi'] });
  expect(results.filter(result => result.outcome !== 'ok')).toMatchObject([
    { feedId: 'weather-aqhi', outcome: 'failed' },
  ]);
});

test('a feed without its API key is skipped', async () => {
  const results = await runCheck({ apiKeys: {} });
  expect(results).toContainEqual({
    feedId: 'transit-advisories',
    outcome: 'skipped',
    detail: 'no API key in .env',
  });
});

test('a saved capture parses at its own time', async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'capture-'));
  saveCapture(directory, await runCheck(), NOW);
  const readText = name => fs.readFileSync(path.join(directory, name), 'utf8');
  const { capturedAt } = JSON.parse(readText('capture.json'));
  const parsed = parseSavedBody(
    'weather-aqhi',
    readText('weather-aqhi.json'),
    capturedAt
  );
  fs.rmSync(directory, { recursive: true });
  expect(parsed.records).toMatchObject([
    { aqhi: 2, observedAt: '2027-01-11T12:00:00.000Z' },
  ]);
});

test.each([
  [
    'city-closure',
    '[]',
    undefined,
    /--feed "city-closure" is not one of: city-closures/,
  ],
  [
    'city-closures',
    '[]',
    '2027-01-10T09:00',
    /--now "2027-01-10T09:00" is not an ISO instant/,
  ],
  [
    'city-closures',
    '<html>',
    undefined,
    /city-closures response is not valid JSON/,
  ],
])(
  'feed %s with body %s at %s is refused with the cause',
  (feedId, text, now, expected) => {
    expect(() => parseSavedBody(feedId, text, now)).toThrow(expected);
  }
);
