import { buildDisruption } from '../../../dev/testing/builders';
import { buildLine } from '../../../dev/testing/commuteBuilders';
import { listScanCandidates, scanCommute, selectKeyItems } from './scanCommute';

const NOW = Date.parse('2027-01-11T12:00Z');
const EASTWARD = buildLine([0, 0], [2000, 0]);

const buildClosure = (offsets, overrides = {}) =>
  buildDisruption({
    geometry: { type: 'LineString', coordinates: buildLine(...offsets) },
    ...overrides,
  });

const buildBlock = (east, north, overrides = {}) =>
  buildClosure(
    [
      [east, north],
      [east + 100, north],
    ],
    overrides
  );

const buildPoint = (east, north, overrides = {}) =>
  buildDisruption({
    geometry: { type: 'Point', coordinates: buildLine([east, north])[0] },
    ...overrides,
  });

const REROUTE = {
  source: 'transit',
  type: 'transit_reroute',
  title: 'Route 18 — detour',
  routeIds: ['18'],
};

function scan(disruptions, route = {}) {
  return scanCommute(
    { mode: 'driver', line: EASTWARD, routeIds: [], ...route },
    listScanCandidates(
      disruptions.map(disruption => ({ disruption })),
      NOW
    )
  );
}

const scanRide = (disruptions, routeIds) =>
  scan(disruptions, { mode: 'transit', routeIds });
const listIds = items => items.map(item => item.disruption.id);

describe('the corridor', () => {
  test('includes a closure 295 m from the middle of a long segment', () => {
    expect(scan([buildBlock(950, 295)])[0].approach.distanceMetres).toBeCloseTo(
      295,
      0
    );
  });

  test('excludes a closure 305 m away', () => {
    expect(scan([buildBlock(950, 305)])).toEqual([]);
  });

  test('includes a crossing closure whose vertices are all far away', () => {
    expect(
      scan([
        buildClosure([
          [1000, -900],
          [1000, 900],
        ]),
      ])
    ).toHaveLength(1);
  });

  test('measures to the nearest part of a closure in several parts', () => {
    const coordinates = [
      buildLine([500, 900], [600, 900]),
      buildLine([500, -100], [600, -100]),
    ];
    const [item] = scan([
      buildDisruption({ geometry: { type: 'MultiLineString', coordinates } }),
    ]);
    expect(item.approach.distanceMetres).toBeCloseTo(100, 0);
  });

  test('excludes a city-wide parking ban', () => {
    expect(
      scan([
        buildDisruption({
          type: 'parking_ban',
          geometry: null,
          isCityWide: true,
        }),
      ])
    ).toEqual([]);
  });
});

describe('relevance', () => {
  test('a sidewalk closure counts for a walker and not for a driver', () => {
    const closures = [buildBlock(500, 0, { isSidewalkOnly: true })];
    expect(scan(closures, { mode: 'walker' })).toHaveLength(1);
    expect(scan(closures, { mode: 'driver' })).toHaveLength(0);
  });

  test.each([
    ['starts in 12 hours', { startAt: '2027-01-12T00:00:00Z' }, 1],
    ['starts in 13 hours', { startAt: '2027-01-12T01:00:00Z' }, 0],
    ['has ended', { endAt: '2027-01-11T11:59:00Z' }, 0],
  ])('a closure that %s', (_name, period, expectedCount) => {
    expect(scan([buildBlock(500, 0, period)])).toHaveLength(expectedCount);
  });
});

describe('travel order', () => {
  const closures = [
    buildBlock(1500, 0, { id: 'east' }),
    buildBlock(200, 250, { id: 'west' }),
  ];

  test('follows the route, not the distance from it', () => {
    expect(listIds(scan(closures))).toEqual(['west', 'east']);
  });

  test('reverses on the return trip', () => {
    expect(listIds(scan(closures, { line: [...EASTWARD].reverse() }))).toEqual([
      'east',
      'west',
    ]);
  });

  test('puts a long closure where the route first meets it', () => {
    const line = buildLine([0, 0], [500, 0], [1000, 0], [2000, 0]);
    const [item] = scan(
      [
        buildClosure([
          [1800, 0],
          [300, 0],
        ]),
      ],
      { line }
    );
    expect(item.approach.alongMetres).toBeCloseTo(300, 0);
  });
});

describe('on the route or near it', () => {
  test.each([
    ['a curb lane 6 m from the centre line', buildBlock(500, 6), true],
    ['a parallel street', buildBlock(500, 80), false],
    [
      'a cross street',
      buildClosure([
        [500, -100],
        [500, 100],
      ]),
      false,
    ],
    ['an incident 20 m from the centre line', buildPoint(500, 20), true],
    ['an incident 60 m away', buildPoint(500, 60), false],
  ])('%s', (_name, disruption, expected) => {
    expect(scan([disruption])[0].isOnRoute).toBe(expected);
  });
});

describe('a bus ride', () => {
  test.each(['transit_reroute', 'transit_delay'])(
    'counts a %s of a used route 5 km away',
    type => {
      expect(
        scanRide([buildPoint(0, 5000, { ...REROUTE, type })], ['18'])
      ).toMatchObject([{ isOnRoute: true, approach: null }]);
    }
  );

  test('lists a reroute without a location last', () => {
    const unlocated = buildDisruption({
      ...REROUTE,
      id: 'unlocated',
      geometry: null,
    });
    const closure = buildBlock(1800, 0, {
      id: 'closure',
      type: 'street_closure',
    });
    expect(listIds(scanRide([unlocated, closure], ['18']))).toEqual([
      'closure',
      'unlocated',
    ]);
  });

  test('compares route ids whole', () => {
    expect(scanRide([buildPoint(0, 5000, REROUTE)], ['D18'])).toEqual([]);
  });

  test("treats another route's stop on the same street as near", () => {
    expect(scanRide([buildPoint(500, 0, REROUTE)], ['F8'])[0].isOnRoute).toBe(
      false
    );
  });

  test('counts an advisory for all routes', () => {
    const advisory = buildDisruption({
      ...REROUTE,
      routeIds: [],
      geometry: null,
      isCityWide: true,
    });
    expect(scanRide([advisory], ['F8'])).toHaveLength(1);
  });

  test('names the used route first', () => {
    const advisory = buildPoint(500, 0, { ...REROUTE, routeIds: ['18', 'F8'] });
    expect(scanRide([advisory], ['F8'])[0].disruption.title).toBe(
      'Route F8, 18 — detour'
    );
  });
});

test('key items prefer the route and severity, and stay in travel order', () => {
  const items = scan([
    buildBlock(100, 200, { id: 'near', severity: 3 }),
    buildBlock(500, 0, { id: 'minor', severity: 1 }),
    buildBlock(900, 0, { id: 'lane', severity: 2 }),
    buildBlock(1500, 0, { id: 'full', severity: 3 }),
  ]);
  expect(listIds(selectKeyItems(items, 2))).toEqual(['lane', 'full']);
});
