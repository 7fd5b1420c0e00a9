import { buildDisruption } from '../../../dev/testing/builders';
import { addRecentDiversions } from './recentDiversions';

const NOW = Date.parse('2027-01-11T12:00Z');
const ROUTE = { isUserChosen: false, avoidedClosureIds: ['bridge'] };

const buildBridge = (startAt, isNew = false) => ({
  disruption: buildDisruption({ id: 'bridge', startAt }),
  isNew,
});
const RECENT_BRIDGE = buildBridge('2027-01-05T12:00:00Z');

test.each([
  ['closed 6 days ago', RECENT_BRIDGE, 1],
  ['closed 8 days ago', buildBridge('2027-01-03T12:00:00Z'), 0],
  ['first listed today', buildBridge('2026-11-01T12:00:00Z', true), 1],
])('an avoided bridge %s', (_name, candidate, expectedCount) => {
  expect(addRecentDiversions([], ROUTE, [candidate], NOW)).toHaveLength(
    expectedCount
  );
});

test('a closure that the user chose to avoid does not count', () => {
  const route = { ...ROUTE, isUserChosen: true };
  expect(addRecentDiversions([], route, [RECENT_BRIDGE], NOW)).toEqual([]);
});

test('an avoided closure inside the corridor is listed once', () => {
  const item = { ...RECENT_BRIDGE, approach: { distanceMetres: 80 } };
  expect(
    addRecentDiversions([item], ROUTE, [RECENT_BRIDGE], NOW)
  ).toMatchObject([{ isAvoided: true, approach: { distanceMetres: 80 } }]);
});
