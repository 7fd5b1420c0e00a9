import {
  buildItinerary,
  buildReroute,
  buildRide,
} from '../../../dev/testing/transitBuilders';
import { findItineraryWarnings } from './itineraryWarnings';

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
