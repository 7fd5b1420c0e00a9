import { joinSegments } from './joinSegments';

function buildInterval(begin, end, columns = {}) {
  return {
    'Street Name': 'Donald St',
    'Street Qualifier': 'A',
    'Begin Measure': begin,
    'End Measure': end,
    ...columns,
  };
}

const SEGMENT = buildInterval(90, 200, {
  Location: [
    [
      [-97.14, 49.88],
      [-97.14, 49.89],
    ],
  ],
});

test.each([
  ['1', 'backward'],
  ['2', 'forward'],
  ['0', 'both'],
  ['', 'both'],
])('one-way code "%s" gives the direction %s', (code, expected) => {
  const blocks = [buildInterval(0, 200, { Oneway: code })];

  expect(joinSegments([SEGMENT], blocks, [])[0].travelDirection).toBe(expected);
});

test('a segment takes the speed limit at its middle measure', () => {
  const speedLimits = [
    buildInterval(0, 100, { 'Speed Limit': 30 }),
    buildInterval(100, 300, { 'Speed Limit': 60 }),
  ];

  expect(joinSegments([SEGMENT], [], speedLimits)[0].speedLimitKmh).toBe(60);
});

test('the block of the other carriageway does not apply', () => {
  const blocks = [
    buildInterval(0, 200, {
      'Street Qualifier': 'B',
      'Street Class': 'Arterial',
      Oneway: '1',
    }),
  ];

  expect(joinSegments([SEGMENT], blocks, [])).toMatchObject([
    { streetClass: '', travelDirection: 'both', speedLimitKmh: null },
  ]);
});
