import intersectionBy from 'lodash-es/intersectionBy';
import {
  buildGridPoint,
  buildGridSegment,
  createNetworkDatabase,
} from '../../../dev/fixtures/networkFixtures';
import { findRoute } from './findRoute';

const ARTERIAL = { streetClass: 'Arterial' };

async function traceDriveEast(segments, eastMetres) {
  const database = await createNetworkDatabase({ segments });
  const queryRows = jest.spyOn(database, 'queryRows');
  const route = await findRoute(database, {
    origin: buildGridPoint(0, 0),
    destination: buildGridPoint(eastMetres, 0),
    mode: 'driver',
  });
  const rowsByQuery = await Promise.all(
    queryRows.mock.results.map(result => result.value)
  );
  return { route, rowsByQuery };
}

async function driveEast(segments, eastMetres) {
  const { route, rowsByQuery } = await traceDriveEast(segments, eastMetres);
  return {
    metres: Math.round(route.distanceMetres / 100) * 100,
    queryCount: rowsByQuery.length,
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
    queryCount: 4,
  });
});

describe('a drive that starts 2 km from an arterial', () => {
  const segments = [
    buildGridSegment([
      [0, 0],
      [2000, 0],
    ]),
    buildGridSegment(
      [
        [2000, 0],
        [10000, 0],
        [30000, 0],
      ],
      ARTERIAL
    ),
  ];

  test('reaches the arterial in the second query', async () => {
    expect(await driveEast(segments, 10000)).toEqual({
      metres: 10000,
      queryCount: 2,
    });
  });

  test('reads no tile twice', async () => {
    const { rowsByQuery } = await traceDriveEast(segments, 10000);
    const [firstRows, secondRows] = rowsByQuery;
    expect(intersectionBy(firstRows, secondRows, 'edges')).toEqual([]);
  });
});
