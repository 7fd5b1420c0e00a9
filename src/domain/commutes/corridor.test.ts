import fc from 'fast-check';
import { buildLine } from '../../../dev/testing/commuteBuilders';
import { toCoordinates } from '../geometry/coordinates';
import { cityRuler, measureDistanceToGeometry } from '../geometry/distance';
import { findApproach } from './corridor';
import { getBoundingBox, indexLine } from './lineIndex';

const SAMPLE_STEP_METRES = 2;
const TOLERANCE_METRES = 1.5;

const offset = max =>
  fc.tuple(fc.integer({ min: -max, max }), fc.integer({ min: -max, max }));

/** A random walk that starts within `radiusMetres` of the test position. */
const randomLine = (radiusMetres, minLength, maxLength) =>
  fc
    .tuple(
      offset(radiusMetres),
      fc.array(offset(200), { minLength, maxLength, size: 'max' })
    )
    .map(([start, steps]) => {
      const offsets = [start];
      for (const [east, north] of steps) {
        offsets.push([offsets.at(-1)[0] + east, offsets.at(-1)[1] + north]);
      }
      return buildLine(...offsets);
    });

const scene = fc.record({
  route: randomLine(0, 1, 40),
  parts: fc.array(randomLine(900, 0, 3), { minLength: 1, maxLength: 2 }),
});

/** Measures to the route from a point every 2 m along `parts`. */
function measureByBruteForce(route, parts) {
  const geometry = { type: 'LineString', coordinates: route };
  const samples = parts.flatMap(part =>
    Array.from(
      {
        length:
          Math.ceil(cityRuler.lineDistance(part) / SAMPLE_STEP_METRES) + 1,
      },
      (_, index) => cityRuler.along(part, index * SAMPLE_STEP_METRES)
    )
  );
  return Math.min(
    ...samples.map(sample =>
      measureDistanceToGeometry(toCoordinates(sample), geometry)
    )
  );
}

const approachScene = ({ route, parts }) =>
  findApproach(indexLine(route), { parts, box: getBoundingBox(parts.flat()) });

/** Distances under 10 m are reported as 0, and those over 300 m not at all. */
const clampDistance = metres => Math.min(Math.max(metres, 10), 300);

test('the distance agrees with a brute-force measurement', () => {
  fc.assert(
    fc.property(scene, ({ route, parts }) => {
      const actual =
        approachScene({ route, parts })?.distanceMetres ?? Infinity;
      const expected = measureByBruteForce(route, parts);
      expect(
        Math.abs(clampDistance(actual) - clampDistance(expected))
      ).toBeLessThan(TOLERANCE_METRES);
    }),
    { seed: 6, numRuns: 300, unbiased: true }
  );
});

test('travelling `alongMetres` reaches the point that is nearest the geometry', () => {
  fc.assert(
    fc.property(scene, ({ route, parts }) => {
      const approach = approachScene({ route, parts });
      fc.pre(approach !== null);
      const gapMetres = cityRuler.distance(
        cityRuler.along(route, approach.alongMetres),
        approach.position
      );
      expect(
        Math.abs(
          clampDistance(gapMetres) - clampDistance(approach.distanceMetres)
        )
      ).toBeLessThan(TOLERANCE_METRES);
    }),
    { seed: 6, numRuns: 200, unbiased: true }
  );
});

test('two stretches of one straight street 1 km apart do not meet', () => {
  const route = buildLine([0, 0], [700, 700]);
  expect(
    approachScene({ route, parts: [buildLine([1400, 1400], [2100, 2100])] })
  ).toBeNull();
});
