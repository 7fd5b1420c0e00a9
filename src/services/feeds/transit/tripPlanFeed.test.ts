import { buildTripPlanBody } from '../../../../dev/fixtures/tripPlanBody';
import {
  buildItinerary,
  buildRide,
  buildStop,
} from '../../../../dev/testing/transitBuilders';
import { tripPlanFeed } from './tripPlanFeed';

const TIMES = { start: '2027-01-11T07:14:00', end: '2027-01-11T07:20:00' };
const CENTRE = { geographic: { latitude: '49.8', longitude: '-97.1' } };

function parseSegment(segment) {
  const segments = [{ times: TIMES, ...segment }];
  const body = { plans: [{ number: 1, times: TIMES, segments }] };
  return tripPlanFeed.parseBody(body, 0).records[0].steps[0];
}

test('sends two points, and neither a label nor a time, to leave now', () => {
  const [request] = tripPlanFeed.buildRequests(
    {
      origin: { label: 'Home', lat: 49.8858, lon: -97.1559 },
      destination: { label: 'Clinic', lat: 49.8086, lon: -97.1307 },
      departAt: null,
    },
    0
  );
  expect(request.query).toEqual({
    'json-camel-case': 'false',
    origin: 'geo/49.88580,-97.15590',
    destination: 'geo/49.80860,-97.13070',
    mode: 'depart-after',
  });
});

test('a ride takes its stops from the steps around it', () => {
  const { steps } = buildItinerary([
    { type: 'walk', minutes: 3, to: buildStop('10001', 'First') },
    buildRide('F8'),
    { type: 'walk', minutes: 2, from: buildStop('10002', 'Last') },
  ]);
  expect(steps[1]).toMatchObject({
    from: { stopId: '10001' },
    to: { stopId: '10002' },
  });
});

test.each([
  ['point', { centre: CENTRE }],
  ['address', { key: 1, centre: CENTRE }],
  ['intersection', { key: '1:2@3', centre: CENTRE }],
  ['monument', { name: 'Arena', address: { centre: CENTRE } }],
])('locates a destination of the form %s', (form, location) => {
  const to = { destination: { [form]: location } };
  expect(parseSegment({ type: 'walk', to }).to).toEqual({
    lat: 49.8,
    lon: -97.1,
  });
});

test.each([
  ['Henderson - Pembina to Glenway', 'Glenway'],
  ['to St. Norbert', 'St. Norbert'],
  ['Toronto via Main', 'Toronto via Main'],
])('reads the headsign of variant "%s"', (name, headsign) => {
  expect(
    parseSegment({ type: 'ride', route: { key: 22 }, variant: { name } })
  ).toMatchObject({ routeId: '22', headsign });
});

test('keeps the first three plans', () => {
  const plans = ['F5', 'F6', 'F7', 'F8'].map(routeId => ({
    startAt: 0,
    legs: [buildRide(routeId)],
  }));
  const { records } = tripPlanFeed.parseBody(buildTripPlanBody(plans), 0);
  expect(records.map(({ steps }) => steps[0].routeId)).toEqual([
    'F5',
    'F6',
    'F7',
  ]);
});

test('rejects a plan with an unknown kind of segment', () => {
  expect(() => parseSegment({ type: 'on-request' })).toThrow(
    'All 1 rows are invalid'
  );
});
