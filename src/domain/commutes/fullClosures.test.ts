import { buildDisruption } from '../../../dev/testing/builders';
import { buildLine } from '../../../dev/testing/commuteBuilders';
import { encodePolyline } from '../geometry/polyline';
import { isClosedIndefinitely, isRouteOutdated } from './fullClosures';

const buildRoute = (overrides = {}) => ({
  polyline: encodePolyline(buildLine([0, 0], [1000, 0])),
  routeIds: [],
  isUserChosen: false,
  ...overrides,
});

const buildBridge = north =>
  buildDisruption({
    id: 'bridge',
    severity: 3,
    geometry: {
      type: 'LineString',
      coordinates: buildLine([200, north], [400, north]),
    },
  });

const AVOIDS_BRIDGE = { avoidedClosureIds: ['bridge'] };

test.each([
  ['with no end date', {}, true],
  ['with an end date', { endAt: '2027-02-01T05:00:00Z' }, false],
  ['that maintains travel', { isTravelMaintained: true }, false],
  ['of one direction', { description: 'All westbound lanes closed.' }, false],
])('isClosedIndefinitely: a full closure %s', (_name, overrides, expected) => {
  const closure = buildDisruption({ severity: 3, endAt: null, ...overrides });
  expect(isClosedIndefinitely(closure)).toBe(expected);
});

test.each([false, true])(
  'a route over an indefinite closure is outdated (isUserChosen: %s)',
  isUserChosen => {
    expect(
      isRouteOutdated(buildRoute({ isUserChosen }), [buildBridge(0)], true)
    ).toBe(true);
  }
);

test('a route around a closure is valid while the closure lasts', () => {
  expect(
    isRouteOutdated(buildRoute(AVOIDS_BRIDGE), [buildBridge(500)], true)
  ).toBe(false);
});

test('a route around a closure is outdated once the closure ends', () => {
  expect(isRouteOutdated(buildRoute(AVOIDS_BRIDGE), [], true)).toBe(true);
});

test('missing closure data does not count as a reopening', () => {
  expect(isRouteOutdated(buildRoute(AVOIDS_BRIDGE), [], false)).toBe(false);
});

test("the user's own detour outlasts its closure", () => {
  expect(
    isRouteOutdated(
      buildRoute({ ...AVOIDS_BRIDGE, isUserChosen: true }),
      [],
      true
    )
  ).toBe(false);
});
