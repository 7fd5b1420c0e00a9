import {
  buildItinerary,
  buildRide,
  buildStop,
} from '../../../dev/testing/transitBuilders';
import {
  buildTimeline,
  describeDays,
  formatDuration,
} from './describeItinerary';

const MAIN = buildStop('10001', 'Northbound Main at Pioneer');
const PORTAGE = buildStop('10002', 'Westbound Portage at Fort');

const listSteps = legs =>
  buildTimeline(buildItinerary(legs), 'Work').map(({ time, title, detail }) =>
    [time, title, detail].join(' | ')
  );

test('lists the walks, the ride and the arrival with their times', () => {
  expect(
    listSteps([
      { type: 'walk', minutes: 3, to: PORTAGE },
      buildRide('F8', 34),
      { type: 'walk', minutes: 4, from: MAIN },
    ])
  ).toEqual([
    '07:14 | Walk 3 min | to stop 10002 · Westbound Portage at Fort',
    '07:17 | Ride F8 to Downtown | 34 min · get off at Main at Pioneer',
    '07:51 | Walk 4 min | to Work',
    '07:55 | Arrive | ',
  ]);
});

test.each([
  [
    PORTAGE,
    2,
    'wait 5 min | Walk 2 min to stop 10002 · Westbound Portage at Fort',
  ],
  [MAIN, 0, 'wait 7 min | Stay at stop 10001'],
])('describes a transfer to %j', (to, walkMinutes, text) => {
  const transfer = {
    type: 'transfer',
    minutes: 7,
    from: MAIN,
    to,
    walkMinutes,
  };
  expect(listSteps([buildRide('F8'), transfer, buildRide('22')])[1]).toBe(
    `07:24 | Transfer · ${text}`
  );
});

test('tells the rider to stay aboard between consecutive rides', () => {
  expect(listSteps([buildRide('336'), buildRide('330')]).slice(0, 2)).toEqual([
    '07:14 | Ride 336 to Downtown | 10 min · stay aboard',
    '07:24 | Bus becomes 330 to Downtown | 10 min',
  ]);
});

test.each([
  [0, '1 min'],
  [59, '59 min'],
  [84, '1 h 24 min'],
  [120, '2 h'],
])('formats %d minutes as "%s"', (minutes, text) => {
  expect(formatDuration(buildItinerary([buildRide('F8', minutes)]))).toBe(text);
});

test.each([
  ['2027-01-11T23:40:00-05:00', null],
  ['2027-01-11T23:55:00-05:00', 'Arrives after midnight'],
  ['2027-01-12T05:30:00-05:00', 'Leaves at 05:30 tomorrow'],
])('a 10-minute trip from %s has the day note %s', (startAt, note) => {
  const now = Date.parse('2027-01-11T23:30:00-05:00');
  expect(describeDays(buildItinerary([buildRide('F8')], startAt), now)).toBe(
    note
  );
});
