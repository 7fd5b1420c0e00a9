import range from 'lodash-es/range';
import sortedUniqBy from 'lodash-es/sortedUniqBy';
import {
  buildGridLine,
  buildGridPoint,
  createNetworkDatabase,
  toGridPoints,
} from '../../../dev/fixtures/networkFixtures';
import {
  findRideLine,
  findSampleStops,
  findTransitStops,
  listTransitRoutes,
} from './transitNetwork';

function buildStop(id, point = [0, 0]) {
  return { id, name: `Stop ${id}`, ...buildGridPoint(...point) };
}

function buildPattern(overrides) {
  return {
    routeId: 'F8',
    directionId: 0,
    headsign: 'Glenway',
    tripCount: 10,
    shape: buildGridLine([0, 0], [1000, 0]),
    ...overrides,
  };
}

const listIds = items => items.map(({ id }) => id);

test('routes keep the order of the source', async () => {
  const routes = ['BLUE', 'F8', '22'].map(id => ({
    id,
    name: '',
    color: '#0064B1',
  }));

  expect(
    listIds(await listTransitRoutes(await createNetworkDatabase({ routes })))
  ).toEqual(['BLUE', 'F8', '22']);
});

describe('findTransitStops', () => {
  const stopIds = range(10001, 12501).map(String);
  const createDatabase = () =>
    createNetworkDatabase({ stops: stopIds.map(id => buildStop(id)) });

  test('returns known stops once each, in the order asked', async () => {
    const stops = await findTransitStops(await createDatabase(), [
      '10002',
      '99999',
      '10001',
      '10002',
    ]);

    expect(listIds(stops)).toEqual(['10002', '10001']);
  });

  test('binds at most 999 parameters a query', async () => {
    const database = await createDatabase();
    const queryRows = jest.spyOn(database, 'queryRows');

    await findTransitStops(database, stopIds);

    expect(queryRows.mock.calls.map(([, ids]) => ids.length)).toEqual([
      999, 999, 502,
    ]);
  });
});

describe('findSampleStops', () => {
  const stops = [...'ABCDEFG'].map((id, index) =>
    buildStop(id, [index * 100, 0])
  );
  const findSampleIds = async patterns =>
    listIds(
      await findSampleStops(
        await createNetworkDatabase({ stops, patterns }),
        'F8'
      )
    );

  test('gives the middle stop of each direction', async () => {
    const patterns = [
      buildPattern({ stopIds: [...'ABCDE'] }),
      buildPattern({ stopIds: [...'EFG'], directionId: 1 }),
    ];

    expect(await findSampleIds(patterns)).toEqual(['C', 'F']);
  });

  test('prefers a stop that short turns also serve', async () => {
    const patterns = [
      buildPattern({ stopIds: [...'ABCDEFG'] }),
      buildPattern({ stopIds: [...'ABC'], tripCount: 5 }),
    ];

    expect(await findSampleIds(patterns)).toEqual(['C']);
  });
});

describe('findRideLine', () => {
  // Out along a street, around a block and back. B and E face each other, and
  // each is nearer the other's lane.
  const stops = [
    buildStop('A', [0, 0]),
    buildStop('B', [200, 3]),
    buildStop('C', [1000, 0]),
    buildStop('D', [600, 400]),
    buildStop('E', [200, -1]),
    buildStop('F', [0, 2]),
  ];
  const loop = buildPattern({
    stopIds: [...'ABCDEF'],
    shape: buildGridLine(
      [0, 0],
      [1000, 0],
      [1000, 400],
      [600, 400],
      [600, 2],
      [0, 2]
    ),
  });
  const atStop = stopId => ({
    ...stops.find(({ id }) => id === stopId),
    stopId,
  });

  async function findGridLine(from, to, pattern = loop) {
    const database = await createNetworkDatabase({
      stops,
      patterns: [pattern],
    });
    const line = await findRideLine(database, 'F8', from, to);
    // The cut can repeat a vertex.
    return line && sortedUniqBy(toGridPoints(line), String);
  }

  test('follows the shape between the two stops', async () => {
    expect(await findGridLine(atStop('B'), atStop('D'))).toEqual([
      [200, 0],
      [1000, 0],
      [1000, 400],
      [600, 400],
    ]);
  });

  test('goes around the loop to the stop across the street', async () => {
    expect(await findGridLine(atStop('B'), atStop('E'))).toEqual([
      [200, 0],
      [1000, 0],
      [1000, 400],
      [600, 400],
      [600, 0],
      [200, 0],
    ]);
  });

  test('boards at the later visit of a stop that is served twice', async () => {
    const pattern = { ...loop, stopIds: [...'ABCDBF'] };

    expect(await findGridLine(atStop('B'), atStop('F'), pattern)).toEqual([
      [200, 0],
      [0, 0],
    ]);
  });

  test('replaces an unknown stop with the nearest one', async () => {
    const newStop = { ...buildGridPoint(950, 20), stopId: '99999' };

    expect(await findGridLine(atStop('A'), newStop)).toEqual([
      [0, 0],
      [1000, 0],
    ]);
  });

  test('has no line against the order of the stops', async () => {
    expect(await findGridLine(atStop('D'), atStop('C'))).toBeNull();
  });

  test('has no line to a point far from the route', async () => {
    expect(await findGridLine(atStop('A'), buildGridPoint(0, 3000))).toBeNull();
  });
});
