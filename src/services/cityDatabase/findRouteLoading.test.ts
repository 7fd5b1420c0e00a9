import {
  buildGridPoint,
  buildGridSegment,
  createNetworkDatabase,
} from '../../../dev/fixtures/networkFixtures';
import { findRoute } from './findRoute';

const ARTERIAL = { streetClass: 'Arterial' };

async function driveEast(segments, eastMetres) {
  const database = await createNetworkDatabase({ segments });
  const queryRows = jest.spyOn(database, 'queryRows');
  const route = await findRoute(database, {
    origin: buildGridPoint(0, 0),
    destination: buildGridPoint(eastMetres, 0),
    mode: 'driver',
  });
  return {
    metres: Math.round(route.distanceMetres / 100) * 100,
    queryCount: queryRows.mock.calls.length,
  };
}

test('a direct drive takes one query', async () => {
  const segments = [
    buildGridSegment(
      [
        [0, 0],
        [10000, 0],
      ],
      ARTERIAL
    ),
  ];

  expect(await driveEast(segments, 10000)).toEqual({
    metres: 10000,
    queryCount: 1,
  });
});

test('a collector in mid-trip replaces a long way around on arterials', async () => {
  const segments = [
    buildGridSegment(
      [
        [0, 0],
        [0, 3500],
        [10000, 3500],
        [10000, 0],
      ],
      ARTERIAL
    ),
    buildGridSegment(
      [
        [0, 0],
        [10000, 0],
      ],
      { streetClass: 'Collector' }
    ),
  ];

  expect(await driveEast(segments, 10000)).toEqual({
    metres: 10000,
    queryCount: 2,
  });
});

test('a bridge far outside the expected area is found', async () => {
  const segments = [
    buildGridSegment([
      [0, 0],
      [0, 6000],
      [500, 6000],
      [500, 0],
    ]),
  ];

  expect(await driveEast(segments, 500)).toEqual({
    metres: 12500,
    queryCount: 2,
  });
});
