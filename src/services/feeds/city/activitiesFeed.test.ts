import { buildActivityRow } from '../../../../dev/fixtures/communityRows';
import { activitiesFeed, LEISURE_GUIDE_URL } from './activitiesFeed';
import { recreationVenuesFeed } from './recreationVenuesFeed';

/** A Monday. */
const NOW = Date.parse('2027-01-11T12:00:00-05:00');

const parseActivities = overrides =>
  activitiesFeed.parseBody([{ ...buildActivityRow(NOW), ...overrides }], NOW)
    .records;

test('the request filters by date and holds no position', () => {
  expect(activitiesFeed.buildRequests(undefined, NOW)[0].query.$where).toBe(
    "default_ending_date >= '2027-01-11T00:00:00' AND default_beginning_date <= '2027-01-18T23:59:59'"
  );
});

test('the soonest of several slots is the next class', () => {
  const slots = 'Saturday,10:00 AM,45m/Tuesday,12:30 PM,1h30m';
  expect(parseActivities({ default_pattern_dates: slots })).toMatchObject([
    {
      kind: 'kids',
      startAt: '2027-01-12T17:30:00.000Z',
      endAt: '2027-01-12T19:00:00.000Z',
    },
  ]);
});

test.each([
  ['full', { open_spaces: '0' }],
  ['closed', { activity_status: 'Closed' }],
  ['for adults', { category: 'Active Living' }],
])('a program that is %s is left out', (_name, overrides) => {
  expect(parseActivities(overrides)).toEqual([]);
});

test.each([
  ['https://city.example/1', 'https://city.example/1'],
  [{ url: 'https://city.example/2' }, 'https://city.example/2'],
  ['http://city.example/3', LEISURE_GUIDE_URL],
])('the link %j opens %s', (link, expected) => {
  expect(parseActivities({ public_url: link })[0].url).toBe(expected);
});

test('a changed slot format is a failure', () => {
  expect(() => parseActivities({ default_pattern_dates: 'Sat 10h00' })).toThrow(
    'default_pattern_dates'
  );
});

test('venues without the location column are a failure', () => {
  expect(() =>
    recreationVenuesFeed.parseBody([{ complex_name: 'Pool' }], NOW)
  ).toThrow('location_1_geom');
});
