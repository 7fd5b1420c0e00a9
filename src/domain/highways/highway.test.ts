import { isCorridorHighway, parseHighwayNumber } from './highway';

test.each([
  ['HWY-1', '1'],
  ['Hwy 75', '75'],
  [' highway #59 ', '59'],
  ['PTH 6', '6'],
  ['hwy-1a', '1A'],
])('reads "%s" as highway %s', (roadName, expected) => {
  expect(parseHighwayNumber(roadName)).toBe(expected);
});

test.each([
  'HWY-1A',
  'HWY-10',
  'HWY-101',
  'HWY-67',
  'HWY-593',
  'PR 7',
  'Service Rd (PTH 1)',
  '',
])('"%s" is not one of the five highways', roadName =>
  expect(isCorridorHighway(parseHighwayNumber(roadName))).toBe(false)
);
