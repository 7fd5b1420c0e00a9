import {
  buildItinerary,
  buildReroute,
  buildRide,
} from '../../../dev/testing/transitBuilders';
import {
  findItineraryDelays,
  findItineraryWarnings,
  listUncheckedRouteIds,
} from './itineraryWarnings';

const listTitles = (legs, advisory) =>
  findItineraryWarnings(buildItinerary(legs), [advisory]).map(it => it.title);

test('a warning starts with the route that the itinerary uses', () => {
  expect(listTitles([buildRide('F8')], buildReroute(['22', 'F8']))).toEqual([
    'Route F8, 22 — detour',
  ]);
});

test('route 18 does not match route D18', () => {
  expect(listTitles([buildRide('D18')], buildReroute(['18']))).toEqual([]);
});

test.each([
  ['2027-01-11T07:20:00-05:00', 1],
  ['2027-01-11T07:30:00-05:00', 0],
])('a reroute from %s gives a ride to 07:24 %d warnings', (startAt, count) => {
  const reroute = buildReroute(['F8'], { startAt });
  expect(listTitles([buildRide('F8')], reroute)).toHaveLength(count);
});

test.each([
  ['ride', buildRide('F8'), 1],
  ['walk', { type: 'walk', minutes: 5 }, 0],
])('a system-wide advisory on a %s', (_, leg, warningCount) => {
  const advisory = buildReroute([], { isCityWide: true });
  expect(listTitles([leg], advisory)).toHaveLength(warningCount);
});

describe('delays', () => {
  const NOW = Date.parse('2027-01-11T07:12:00-05:00');
  const DELAY = buildReroute(['F8'], {
    type: 'transit_delay',
    startAt: '2027-01-11T07:10:00-05:00',
    endAt: '2027-01-11T07:30:00-05:00',
  });
  const buildTrip = (routeId, time = '07:14') =>
    buildItinerary([buildRide(routeId)], `2027-01-11T${time}:00-05:00`);

  test.each([
    ['F8', 1],
    ['F6', 0],
  ])('a delay on F8 gives a ride on %s %d warnings', (routeId, count) => {
    expect(findItineraryDelays(buildTrip(routeId), [DELAY], NOW)).toHaveLength(
      count
    );
  });

  test.each([
    ['08:12', 1],
    ['08:13', 0],
  ])('at 07:12, a departure at %s has %d warnings', (time, count) => {
    expect(
      findItineraryDelays(buildTrip('F8', time), [DELAY], NOW)
    ).toHaveLength(count);
  });

  test('an expired delay gives no warning', () => {
    const expiryTime = Date.parse(DELAY.endAt);
    expect(findItineraryDelays(buildTrip('F8'), [DELAY], expiryTime)).toEqual(
      []
    );
  });

  test('each used route without a sample is listed once as unchecked', () => {
    const trips = [buildTrip('F8'), buildTrip('22'), buildTrip('22')];
    expect(listUncheckedRouteIds(trips, ['F8'], NOW)).toEqual(['22']);
  });
});
