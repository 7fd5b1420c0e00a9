import fc from 'fast-check';
import { buildGridLine } from '../../../dev/fixtures/networkFixtures';
import { cityRuler } from '../geometry/distance';
import { runsAlong } from './runsAlong';

const street = buildGridLine([0, 0], [200, 0]);

test.each([
  [
    'the same line',
    [
      [0, 0],
      [200, 0],
    ],
  ],
  [
    'the same line reversed',
    [
      [200, 0],
      [0, 0],
    ],
  ],
  [
    'a line 6 m to the side',
    [
      [50, 6],
      [150, 6],
    ],
  ],
  [
    'a 5 m closure',
    [
      [100, 0],
      [105, 0],
    ],
  ],
  [
    'a line that follows it and turns off',
    [
      [100, 0],
      [160, 0],
      [160, 300],
    ],
  ],
  [
    'a line with a repeated vertex',
    [
      [0, 0],
      [0, 0],
      [200, 0],
    ],
  ],
])('a street runs along %s', (_name, points) => {
  expect(runsAlong(street, buildGridLine(...points))).toBe(true);
});

test.each([
  [
    'a line that crosses it',
    [
      [100, -50],
      [100, 50],
    ],
  ],
  [
    'a line that crosses it at 30 degrees',
    [
      [13, -50],
      [187, 50],
    ],
  ],
  [
    'a line that ends on it',
    [
      [100, 0],
      [100, 100],
    ],
  ],
  [
    'the next block, overshooting by 8 m',
    [
      [192, 0],
      [400, 0],
    ],
  ],
  [
    'the other carriageway, 13 m away',
    [
      [0, 13],
      [200, 13],
    ],
  ],
  ['a point on it', [[100, 0]]],
  ['an empty line', []],
])('a street does not run along %s', (_name, points) => {
  expect(runsAlong(street, buildGridLine(...points))).toBe(false);
});

test('a line within 9 m runs along a street of any bearing', () => {
  const bearings = fc.integer({ min: 0, max: 359 });
  const offsets = fc.integer({ min: -9, max: 9 });
  fc.assert(
    fc.property(bearings, offsets, (bearing, offsetMetres) => {
      const line = [street[0], cityRuler.destination(street[0], 100, bearing)];
      const closure = line.map(position =>
        cityRuler.destination(position, offsetMetres, bearing + 90)
      );
      return runsAlong(line, closure);
    }),
    { seed: 1 }
  );
});
