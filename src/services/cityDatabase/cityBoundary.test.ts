import { openSearchTestCity } from '../../../dev/fixtures/searchTestCity';
import { isWithinCity } from './cityBoundary';

const TRIANGLE = [
  [-97.3, 49.7],
  [-96.9, 49.7],
  [-97.3, 50],
  [-97.3, 49.7],
];

test.each([
  ['inside the polygon', 49.75, -97.25, true],
  ['on its edge', 49.7, -97.1, true],
  ['inside only its bounding box', 49.95, -96.95, false],
  ['in another city', 43.65, -79.38, false],
])('a point %s (%d, %d) gives %s', async (_description, lat, lon, expected) => {
  const database = await openSearchTestCity({ cityLimit: [[TRIANGLE]] });

  expect(await isWithinCity(database, { lat, lon })).toBe(expected);
});
