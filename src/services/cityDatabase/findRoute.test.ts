import {
  buildGridLine,
  buildGridPoint,
  buildGridSegment,
  createNetworkDatabase,
  toGridPoints,
} from '../../../dev/fixtures/networkFixtures';
import { findRoute } from './findRoute';

const WEST = [0, 0];
const EAST = [1000, 0];

async function findGridRoute(segments, from, to, options = {}) {
  return findRoute(await createNetworkDatabase({ segments }), {
    origin: buildGridPoint(...from),
    destination: buildGridPoint(...to),
    mode: 'driver',
    ...options,
  });
}

/** Returns the route's length to the nearest 10 m. */
async function measureRoute(...trip) {
  const route = await findGridRoute(...trip);
  return Math.round(route.distanceMetres / 10) * 10;
}

/** A direct street of 1,000 m, and a local street around it of 1,200 m. */
function buildTwoWays(direct) {
  return [
    buildGridSegment([WEST, EAST], direct),
    buildGridSegment([WEST, [0, 100], [1000, 100], EAST]),
  ];
}

describe('one-way streets', () => {
  // Both are digitised northward, as in the City's export.
  const downtown = [
    buildGridSegment(
      [
        [0, 0],
        [0, 300],
      ],
      { streetName: 'Donald St', travelDirection: 'backward' }
    ),
    buildGridSegment(
      [
        [100, 0],
        [100, 300],
      ],
      { streetName: 'Smith St', travelDirection: 'forward' }
    ),
    buildGridSegment([
      [0, 0],
      [100, 0],
    ]),
    buildGridSegment([
      [0, 300],
      [100, 300],
    ]),
  ];

  test.each([
    ['south on Donald St is direct', [0, 200], [0, 100], 100],
    ['north on Donald St goes around the block', [0, 100], [0, 200], 700],
    ['north on Smith St is direct', [100, 100], [100, 200], 100],
    ['south on Smith St goes around the block', [100, 200], [100, 100], 700],
  ])('driving %s', async (_name, from, to, expected) => {
    expect(await measureRoute(downtown, from, to)).toBe(expected);
  });

  test.each([
    ['cyclist', 700],
    ['walker', 100],
  ])('north on Donald St, a %s travels %d m', async (mode, expected) => {
    expect(await measureRoute(downtown, [0, 100], [0, 200], { mode })).toBe(
      expected
    );
  });
});

describe('choice of street', () => {
  test('a driver takes a longer street with a higher limit', async () => {
    expect(
      await measureRoute(buildTwoWays({ speedLimitKmh: 30 }), WEST, EAST)
    ).toBe(1200);
  });

  test.each([
    ['cyclist', 'an arterial', { streetClass: 'Arterial' }],
    ['cyclist', 'a freeway', { streetName: 'Perimeter 100 Hwy' }],
    ['walker', 'a freeway', { streetName: 'Centreport Canada Way' }],
    ['walker', 'a railway', { qualifier: 'Railway' }],
    ['cyclist', 'a railway', { qualifier: 'Railway' }],
    ['driver', 'a railway', { qualifier: 'Railway' }],
    ['driver', 'a footpath', { qualifier: 'Transit_Walk' }],
    ['driver', 'the transitway', { streetName: 'Southwest Transit Corridor' }],
    ['driver', 'an emergency lane', { streetName: 'Emerg Elm St_1234' }],
  ])('a %s avoids %s', async (mode, _name, direct) => {
    expect(await measureRoute(buildTwoWays(direct), WEST, EAST, { mode })).toBe(
      1200
    );
  });

  test.each([
    ['driver', 'a freeway', { streetName: 'Perimeter 100 Hwy' }],
    ['walker', 'an arterial', { streetClass: 'Arterial' }],
    ['walker', 'a footpath', { qualifier: 'Transit_Walk' }],
  ])('a %s uses %s', async (mode, _name, direct) => {
    expect(await measureRoute(buildTwoWays(direct), WEST, EAST, { mode })).toBe(
      1000
    );
  });
});

describe('blocked lines', () => {
  test.each(['driver', 'cyclist', 'walker'])(
    'a %s avoids a street with a closure drawn 5 m beside it',
    async mode => {
      const blockedLines = [buildGridLine([450, 5], [550, 5])];

      expect(
        await measureRoute(buildTwoWays({}), WEST, EAST, { mode, blockedLines })
      ).toBe(1200);
    }
  );

  test('a street that crosses a closure stays open', async () => {
    const blockedLines = [buildGridLine([500, -50], [500, 50])];

    expect(
      await measureRoute(buildTwoWays({}), WEST, EAST, { blockedLines })
    ).toBe(1000);
  });

  test('there is no route when the only street is closed', async () => {
    const street = buildGridSegment([WEST, EAST]);
    const blockedLines = [buildGridLine([450, 0], [550, 0])];

    expect(
      await findGridRoute([street], WEST, EAST, { blockedLines })
    ).toBeNull();
  });

  test('a long drive passes a closure on a local street', async () => {
    const arterial = { streetClass: 'Arterial' };
    const segments = [
      buildGridSegment(
        [
          [-6000, 0],
          [0, 0],
        ],
        arterial
      ),
      ...buildTwoWays(arterial),
      buildGridSegment(
        [
          [1000, 0],
          [7000, 0],
        ],
        arterial
      ),
      buildGridSegment(
        [
          [0, 0],
          [0, -1000],
          [1000, -1000],
          [1000, 0],
        ],
        arterial
      ),
    ];
    const blockedLines = [buildGridLine([0, 0], [1000, 0])];

    expect(
      await measureRoute(segments, [-6000, 0], [7000, 0], { blockedLines })
    ).toBe(13200);
  });
});

describe('joining the streets', () => {
  const street = buildGridSegment([
    [0, 0],
    [300, 0],
  ]);

  test('the line runs from the origin along the street to the destination', async () => {
    const route = await findGridRoute([street], [250, 20], [50, -30]);

    expect(toGridPoints(route.line)).toEqual([
      [250, 20],
      [250, 0],
      [50, 0],
      [50, -30],
    ]);
  });

  test('a trip to its own origin has no length', async () => {
    expect(await measureRoute([street], [100, 0], [100, 0])).toBe(0);
  });

  test('a nearer street that is disconnected is passed over', async () => {
    const segments = [
      ...buildTwoWays({}),
      buildGridSegment([
        [-50, -200],
        [50, -200],
      ]),
    ];

    expect(await measureRoute(segments, [0, -190], EAST)).toBe(1190);
  });

  test('a trip does not start on a freeway', async () => {
    const segments = buildTwoWays({ streetName: 'Perimeter 100 Hwy' });

    const route = await findGridRoute(segments, [500, 10], EAST);

    expect(toGridPoints(route.line)[1]).toEqual([500, 100]);
  });

  test('there is no route from a point far from every street', async () => {
    expect(await findGridRoute([street], [0, 5000], WEST)).toBeNull();
  });
});
