import fc from 'fast-check';
import { formatDistance, measureDistanceToGeometry } from './distance';

const position = { lat: 49.8977, lon: -97.14 };

test('distance is measured to a segment, not to its nearest vertex', () => {
  const distance = measureDistanceToGeometry(position, {
    type: 'LineString',
    coordinates: [
      [-97.16, 49.895],
      [-97.12, 49.895],
    ],
  });
  expect(Math.abs(distance - 300)).toBeLessThan(2);
});

test('the points of a MultiPoint are not joined into a line', () => {
  const distance = measureDistanceToGeometry(position, {
    type: 'MultiPoint',
    coordinates: [
      [-97.16, 49.8977],
      [-97.13, 49.8977],
    ],
  });
  expect(Math.round(distance / 10) * 10).toBe(720);
});

test.each([
  [447, '450 m'],
  [996, '1.0 km'],
  [1240, '1.2 km'],
  [14_400, '14 km'],
])('%d metres reads "%s"', (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

test('no vertex of any line is nearer than the line itself', () => {
  const positions = fc.tuple(
    fc.double({ min: -97.35, max: -96.95, noNaN: true }),
    fc.double({ min: 49.71, max: 49.99, noNaN: true })
  );
  fc.assert(
    fc.property(fc.array(positions, { minLength: 1 }), coordinates => {
      const vertexDistance = measureDistanceToGeometry(position, {
        type: 'MultiPoint',
        coordinates,
      });
      const lineDistance = measureDistanceToGeometry(position, {
        type: 'LineString',
        coordinates,
      });
      // The nearest point is chosen on a plane, which errs by under 0.5%.
      expect(lineDistance).toBeLessThanOrEqual(vertexDistance * 1.005);
    }),
    { seed: 204 }
  );
});
