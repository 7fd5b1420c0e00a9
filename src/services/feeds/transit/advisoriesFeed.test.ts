import { loadDemoCity } from '../../../../dev/testing/createTestDevice';
import { advisoriesFeed } from './advisoriesFeed';

const NOW = Date.parse('2027-01-11T07:12:00-05:00');

const buildOpening = routes =>
  `As of Jan 09, 2027 09:00, ${routes} under the effects of a detour.`;

function parseAdvisory(overrides) {
  const row = {
    key: 7100,
    title: '(JAN 9/27) Bridge repairs',
    body: buildOpening('route F8 is'),
    category: 'Transit',
    ...overrides,
  };
  const body = { 'service-advisories': [row] };
  return advisoriesFeed.parseBody(body, NOW).records[0];
}

test.each([
  ['route D18 is', ['D18']],
  ['routes 48 and 90 are', ['48', '90']],
  ['routes BLUE, 22 and 220 are', ['BLUE', '22', '220']],
])('reads the routes of "%s"', (routes, routeIds) => {
  expect(parseAdvisory({ body: buildOpening(routes) }).routeIds).toEqual(
    routeIds
  );
});

test('titles a detour with its route and keeps the cause as the summary', () => {
  expect(parseAdvisory({})).toMatchObject({
    title: 'Route F8 — detour',
    summary: 'Bridge repairs',
  });
});

test('starts at the Winnipeg time in the text and has no end', () => {
  expect(parseAdvisory({})).toMatchObject({
    startAt: '2027-01-09T14:00:00.000Z',
    endAt: null,
  });
});

test('omits a temporary stop from the affected stops', () => {
  const body = `${buildOpening('route F8 is')}\n\n* 10001 - Main at Graham\n\n** Continue to temporary service at stop 10002 - Main at York`;
  expect(parseAdvisory({ body }).stopIds).toEqual(['10001']);
});

test('keeps the text of an advisory outside the template', () => {
  expect(parseAdvisory({ body: 'The terminal is closed.' })).toMatchObject({
    title: 'Route not stated — advisory',
    description: 'The terminal is closed.',
    routeIds: [],
  });
});

test('marks category "all" as system-wide', () => {
  expect(parseAdvisory({ category: 'All', body: 'Fares rise.' })).toMatchObject(
    {
      title: 'All routes — advisory',
      isCityWide: true,
    }
  );
});

test.each([
  ['90001', 'MultiPoint'],
  ['99999', undefined],
])('gives stop %s the geometry type %s', async (stopId, geometryType) => {
  const advisory = parseAdvisory({ body: `* ${stopId} - A stop` });
  const [located] = await advisoriesFeed.enrichRecords(
    [advisory],
    await loadDemoCity()
  );
  expect(located.geometry?.type).toBe(geometryType);
});

test('fails on a renamed root key', () => {
  expect(() =>
    advisoriesFeed.parseBody({ serviceAdvisories: [] }, NOW)
  ).toThrow('unexpected shape at service-advisories');
});
