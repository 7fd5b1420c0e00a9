import fc from 'fast-check';
import { buildAlert, buildBan } from '../../../dev/testing/builders';
import {
  buildIsoTime,
  buildRanked,
  buildSource,
  computeSignalWith,
  NOON,
} from '../../../dev/testing/signalBuilders';
import { MINUTE_MS } from '../time/durations';
import { TRAVEL_MODES } from '../travelMode';
import { getSignalLevel } from './signalResult';

test.each([
  [0, 'Clear'],
  [1, 'Watch'],
  [2, 'Watch'],
  [3, 'Caution'],
  [5, 'Caution'],
  [6, 'Disrupted'],
])('a score of %d is %s', (score, expected) => {
  expect(getSignalLevel(score)).toBe(expected);
});

describe('evidence', () => {
  test.each([
    ['60 minutes old', NOON - 60 * MINUTE_MS, 'Clear'],
    ['61 minutes old', NOON - 61 * MINUTE_MS, null],
    ['from the future', NOON + 30 * MINUTE_MS, null],
    ['never fetched', null, null],
  ])('a source %s gives the level %s', (_name, fetchedAt, expected) => {
    const sources = [buildSource(NOON, { fetchedAt })];
    expect(computeSignalWith({ sources }).level).toBe(expected);
  });

  test('an AQHI reading over 3 hours old counts as missing and scores 0', () => {
    const aqhiReadings = [
      { id: 'reading', aqhi: 9, observedAt: buildIsoTime('08:59') },
    ];
    expect(computeSignalWith({ aqhiReadings })).toMatchObject({
      score: 0,
      level: null,
      missingLabels: ['Air quality'],
    });
  });

  test('a score above 0 keeps its level when a source is missing', () => {
    const sources = [buildSource(NOON, { fetchedAt: null })];
    expect(computeSignalWith({ sources, aqhi: 7 })).toMatchObject({
      level: 'Caution',
      missingLabels: ['Street closures'],
    });
  });

  test.each([
    [true, null, true],
    [false, null, false],
    [true, NOON, false],
  ])(
    'with isRefreshing %s and fetchedAt %s, isChecking is %s',
    (isRefreshing, fetchedAt, expected) => {
      const sources = [buildSource(NOON, { fetchedAt })];
      expect(computeSignalWith({ isRefreshing, sources }).isChecking).toBe(
        expected
      );
    }
  );
});

describe('for any input', () => {
  const inputs = fc.record({
    mode: fc.constantFrom(...TRAVEL_MODES),
    aqhi: fc.integer({ min: 1, max: 12 }),
    ranked: fc.array(fc.nat(4000).map(metres => buildRanked(metres))),
    alerts: fc.subarray(
      ['statement', 'advisory', 'warning'].map(level => buildAlert({ level }))
    ),
    bans: fc.subarray([buildBan('annual'), buildBan('residential')]),
  });

  test('the signal is not Clear while a source is out of date', () => {
    fc.assert(
      fc.property(
        inputs,
        fc.integer({ min: 61, max: 20_000 }),
        (input, ageMinutes) => {
          const stale = buildSource(NOON - ageMinutes * MINUTE_MS);
          const sources = [buildSource(NOON), stale];
          expect(computeSignalWith({ ...input, sources }).level).not.toBe(
            'Clear'
          );
        }
      ),
      { seed: 204 }
    );
  });

  test('one more closure never lowers the score', () => {
    fc.assert(
      fc.property(inputs, fc.nat(4000), (input, metres) => {
        const ranked = [...input.ranked, buildRanked(metres)];
        expect(
          computeSignalWith({ ...input, ranked }).score
        ).toBeGreaterThanOrEqual(computeSignalWith(input).score);
      }),
      { seed: 204 }
    );
  });
});
