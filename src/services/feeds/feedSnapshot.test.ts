import { DAY_MS, HOUR_MS } from '../../domain/time/durations';
import { createSnapshot } from './feedSnapshot';

const NOW = Date.parse('2027-01-11T12:00Z');

const buildParsed = (...ids) => ({
  records: ids.map(id => ({ id })),
  rejectedCount: 0,
});

test('nothing is new on the first fetch', () => {
  expect(
    createSnapshot(buildParsed('a'), undefined, NOW).firstSeenAtById
  ).toEqual({});
});

test('a record keeps the time at which it first appeared', () => {
  const first = createSnapshot(buildParsed('a'), undefined, NOW);
  const second = createSnapshot(buildParsed('a', 'b'), first, NOW + HOUR_MS);
  const third = createSnapshot(
    buildParsed('a', 'b'),
    second,
    NOW + 2 * HOUR_MS
  );
  expect(third.firstSeenAtById).toEqual({ b: NOW + HOUR_MS });
});

test('a record is no longer new after 24 hours', () => {
  const first = createSnapshot(buildParsed(), undefined, NOW);
  const second = createSnapshot(buildParsed('a'), first, NOW);
  expect(
    createSnapshot(buildParsed('a'), second, NOW + DAY_MS + 1).firstSeenAtById
  ).toEqual({});
});
