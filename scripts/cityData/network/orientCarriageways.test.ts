import { buildGridSegment } from '../../../dev/fixtures/networkFixtures';
import { orientCarriageways } from './orientCarriageways';

function listDirections(pointsA, pointsB, streetClass = '') {
  return orientCarriageways([
    buildGridSegment(pointsA, { qualifier: 'A', streetClass }),
    buildGridSegment(pointsB, { qualifier: 'B', streetClass }),
  ]).map(segment => segment.travelDirection);
}

test('traffic keeps right on a divided highway without codes', () => {
  expect(
    listDirections(
      [
        [0, 0],
        [500, 0],
      ],
      [
        [0, 25],
        [500, 25],
      ]
    )
  ).toEqual(['forward', 'backward']);
});

test('a street that the City codes as two-way stays so', () => {
  expect(
    listDirections(
      [
        [0, 0],
        [500, 0],
      ],
      [
        [0, 25],
        [500, 25],
      ],
      'Local'
    )
  ).toEqual(['both', 'both']);
});

test('a stretch that only continues a divided road stays two-way', () => {
  expect(
    listDirections(
      [
        [0, 0],
        [50, 0],
      ],
      [
        [50, 0],
        [100, 10],
      ]
    )
  ).toEqual(['both', 'both']);
});
