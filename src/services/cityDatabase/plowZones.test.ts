import {
  buildAddress,
  buildRectangle,
  openSearchTestCity,
} from '../../../dev/fixtures/searchTestCity';
import { findPlowZone } from './plowZones';

const HOME = { lat: 49.85, lon: -97.15 };

function openCity(polygonZone, addressZone) {
  return openSearchTestCity({
    plowZones: [
      {
        zone: polygonZone,
        polygons: buildRectangle([-97.2, 49.8], [-97.1, 49.9]),
      },
    ],
    addresses: [buildAddress('5|ELM|ST', { ...HOME, plowZone: addressZone })],
  });
}

test.each([
  ['C', 'C', 'C'],
  ['C', '', 'C'],
  ['B/D', 'D', 'D'],
  ['B/D', '', 'B/D'],
  ['I', 'H', 'H/I'],
  ['C', 'X', 'C'],
  ['X', 'C', 'C'],
  ['Downtown', '', 'Downtown'],
])(
  'polygon "%s" and address "%s" give "%s"',
  async (polygonZone, addressZone, expected) => {
    const database = await openCity(polygonZone, addressZone);

    expect(await findPlowZone(database, HOME)).toBe(expected);
  }
);

test('a point 30 m from an address does not take its zone', async () => {
  const database = await openCity('B/D', 'D');

  expect(await findPlowZone(database, { lat: 49.85027, lon: -97.15 })).toBe(
    'B/D'
  );
});

test('a point outside every zone has none', async () => {
  const database = await openCity('C', 'C');

  expect(await findPlowZone(database, { lat: 49.95, lon: -97.15 })).toBeNull();
});
