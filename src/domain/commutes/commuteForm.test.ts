import { buildCommute, GYM, HOME } from '../../../dev/testing/commuteBuilders';
import {
  applyCommuteForm,
  canSaveCommute,
  createCommuteSchema,
} from './commuteForm';

const VALUES = {
  originPlaceId: 'home',
  destPlaceId: 'gym',
  mode: 'cyclist',
  label: 'Ride',
};
const SAME_ENDS_MESSAGE =
  "Choose a destination that's different from your start.";

const parse = changes =>
  createCommuteSchema([HOME, GYM, { ...HOME, id: 'garage' }]).safeParse({
    ...VALUES,
    ...changes,
  });

describe('the schema', () => {
  test.each([
    ['no origin', { originPlaceId: '' }, 'Choose where you start.'],
    [
      'a deleted destination',
      { destPlaceId: 'gone' },
      "Choose where you're going.",
    ],
    ['one place at both ends', { destPlaceId: 'home' }, SAME_ENDS_MESSAGE],
    [
      'two places at one position',
      { destPlaceId: 'garage' },
      SAME_ENDS_MESSAGE,
    ],
    ['a blank name', { label: '  ' }, 'Enter a name for this commute.'],
    [
      'a name of 41 characters',
      { label: 'a'.repeat(41) },
      'Use 40 characters or fewer. This name has 41.',
    ],
  ])('refuses %s', (_name, changes, expected) => {
    expect(parse(changes).error.issues.map(issue => issue.message)).toEqual([
      expected,
    ]);
  });

  test('trims the name', () => {
    expect(parse({ label: ' Ride ' }).data.label).toBe('Ride');
  });

  test('counts an emoji as one character', () => {
    expect(parse({ label: '🚲'.repeat(40) }).success).toBe(true);
  });
});

test.each([
  ['allows a tenth commute', 9, 'new', true],
  ['blocks an eleventh', 10, 'new', false],
  ['allows editing one of ten', 10, '3', true],
])('the limit %s', (_name, length, commuteId, expected) => {
  const commutes = Array.from({ length }, (_, index) =>
    buildCommute({ id: String(index) })
  );
  expect(canSaveCommute(commutes, commuteId)).toBe(expected);
});

describe('the stored line', () => {
  const route = { polyline: '_p~iF', routeIds: [], isUserChosen: true };
  const applyChanges = changes =>
    applyCommuteForm(
      'to-gym',
      { ...VALUES, ...changes },
      buildCommute({ route })
    );

  test('survives a new name', () => {
    expect(applyChanges({ label: 'Workout' }).route).toEqual(route);
  });

  test.each([
    { originPlaceId: 'work' },
    { destPlaceId: 'work' },
    { mode: 'walker' },
  ])('is discarded by %j', changes => {
    expect(applyChanges(changes).route).toBeNull();
  });
});
