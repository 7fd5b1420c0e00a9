import { buildDisruption } from '../../../dev/testing/builders';
import {
  findClosureCaveat,
  findTransitCaveat,
  getScanStatus,
} from './scanStatus';

const COMPLETE = { missingLabels: [], isChecking: false, caveat: null };
const MISSING = { ...COMPLETE, missingLabels: ['Street closures'] };

const buildItem = (isOnRoute, overrides = {}) => ({
  disruption: buildDisruption(overrides),
  approach: null,
  isOnRoute,
});

test.each([
  ['every feed is current', COMPLETE, 'clear'],
  ['a feed is missing', MISSING, 'unconfirmed'],
  ['the missing feed is loading', { ...MISSING, isChecking: true }, 'checking'],
  ['there is a caveat', { ...COMPLETE, caveat: 'Storm' }, 'unconfirmed'],
])('no items when %s', (_name, evidence, expected) => {
  expect(getScanStatus([], evidence)).toBe(expected);
});

test.each([
  [
    'a full closure near the route',
    buildItem(false, { severity: 3 }),
    'nearby',
  ],
  ['a lane closure on the route', buildItem(true), 'affected'],
  ['a full closure on the route', buildItem(true, { severity: 3 }), 'blocked'],
  [
    'a full closure that maintains travel',
    buildItem(true, { severity: 3, isTravelMaintained: true }),
    'affected',
  ],
])('%s', (_name, item, expected) => {
  expect(getScanStatus([item], MISSING)).toBe(expected);
});

test('an advisory with neither route nor location is a caveat', () => {
  const advisory = buildDisruption({ source: 'transit', geometry: null });
  expect(findTransitCaveat([advisory], false)).toBe(
    '1 advisory with no stated route'
  );
});

test('an advisory with a location is left to the corridor', () => {
  expect(
    findTransitCaveat([buildDisruption({ source: 'transit' })], false)
  ).toBeNull();
});

test('a full closure without a location is a caveat', () => {
  const closure = buildDisruption({ type: 'street_closure', geometry: null });
  expect(findClosureCaveat([closure])).toBe(
    '1 street closure with no location'
  );
});
