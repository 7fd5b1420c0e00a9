import { buildStopScheduleBody } from '../../../../dev/fixtures/stopScheduleFixtures';
import { stopScheduleFeed } from './stopScheduleFeed';

const NOW = Date.parse('2027-01-11T07:12:40-05:00');
const STOP = { id: '10066', name: 'Osborne Station', lat: 49.87, lon: -97.14 };

const parseBuses = buses =>
  stopScheduleFeed.parseBody(
    buildStopScheduleBody(NOW, STOP, { F8: buses }),
    NOW
  ).records;

const parseSchedule = schedule =>
  stopScheduleFeed.parseBody({ 'stop-schedule': schedule }, NOW).records;

const buildRouteSchedules = bus => [
  { route: { key: 22 }, 'scheduled-stops': [bus] },
];

test('reports a bus that is exactly 5 minutes late, at its stop', () => {
  expect(parseBuses([{ dueMinutes: 1, lateMinutes: 5 }])).toMatchObject([
    {
      type: 'transit_delay',
      title: 'Route F8 — delay',
      summary: 'Next bus 5 min late · Osborne Station',
      geometry: { type: 'Point', coordinates: [-97.14, 49.87] },
    },
  ]);
});

test.each([4.9, 0, -6])('ignores a bus %s minutes late', lateMinutes => {
  expect(parseBuses([{ dueMinutes: 8, lateMinutes }])).toEqual([]);
});

test('names the second bus by its time', () => {
  const [delay] = parseBuses([
    { dueMinutes: 1 },
    { dueMinutes: 10, lateMinutes: 7 },
  ]);
  expect(delay.summary).toBe('07:22 bus 7 min late · Osborne Station');
});

test('ignores the third bus', () => {
  expect(
    parseBuses([
      { dueMinutes: 30, lateMinutes: 9 },
      { dueMinutes: 1 },
      { dueMinutes: 10 },
    ])
  ).toEqual([]);
});

test('reports a cancellation before a delay', () => {
  const [delay] = parseBuses([
    { dueMinutes: 1, lateMinutes: 6 },
    { dueMinutes: 10, isCancelled: true },
  ]);
  expect(delay).toMatchObject({
    title: 'Route F8 — cancellation',
    summary: '07:22 bus cancelled · Osborne Station',
  });
});

test('a delay lasts 20 minutes from the current minute', () => {
  expect(parseBuses([{ dueMinutes: 1, lateMinutes: 9 }])).toMatchObject([
    { startAt: '2027-01-11T12:12:00.000Z', endAt: '2027-01-11T12:32:00.000Z' },
  ]);
});

test('accepts a repeated stop, a boolean flag and an arrival time alone', () => {
  const bus = {
    cancelled: true,
    times: { arrival: { scheduled: '2027-01-11T07:20:00' } },
  };
  expect(
    parseSchedule({
      stop: [{ key: 10066 }, { key: 10066 }],
      'route-schedules': buildRouteSchedules(bus),
    })
  ).toMatchObject([{ title: 'Route 22 — cancellation', geometry: null }]);
});

test('a stop without departures is an empty success', () => {
  expect(parseSchedule({ stop: { key: 10066 } })).toEqual([]);
});

test('fails on a renamed list of routes', () => {
  expect(() =>
    parseSchedule({ stop: { key: 10066 }, routeSchedules: [] })
  ).toThrow('unexpected shape');
});

test('fails on buses without readable times', () => {
  expect(() =>
    parseSchedule({
      stop: { key: 10066 },
      'route-schedules': buildRouteSchedules({ times: { departure: '07:20' } }),
    })
  ).toThrow('All 1 rows are invalid');
});

test('requests all routes of a stop at once', () => {
  const samples = [{ stopId: '10066', routeIds: ['F8', 'BLUE'] }];
  expect(stopScheduleFeed.buildRequests(samples, NOW)).toMatchObject([
    {
      url: 'https://api.winnipegtransit.com/v4/stops/10066/schedule.json',
      query: { route: 'F8,BLUE' },
    },
  ]);
});
