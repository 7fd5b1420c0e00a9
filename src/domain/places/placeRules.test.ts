import { buildPlace } from '../../../dev/testing/builders';
import {
  createPlaceSchema,
  listUnusedLabels,
  suggestLabel,
} from './placeRules';

const LOCATION = {
  lat: 49.9,
  lon: -97.14,
  address: '510 Main St',
  civicAddress: null,
};

const parseLabel = (label, context = {}) =>
  createPlaceSchema({
    isNew: true,
    savedPlaceCount: 0,
    isWithinCity: async () => true,
    ...context,
  }).safeParseAsync({ label, location: LOCATION, isHome: false });

const listErrors = async (label, context = {}) =>
  (await parseLabel(label, context)).error?.issues.map(
    issue => issue.message
  ) ?? [];

describe('the label', () => {
  test('is trimmed', async () => {
    expect((await parseLabel('  Work ')).data.label).toBe('Work');
  });

  test.each([
    ['one character', 'x'],
    ['40 characters', 'x'.repeat(40)],
    ['40 characters between spaces', ` ${'x'.repeat(40)} `],
    ['40 emoji', '🏠'.repeat(40)],
  ])('may be %s', async (_, label) => {
    expect(await listErrors(label)).toEqual([]);
  });

  test.each(['', '   ', '\u00a0\t'])('may not be %j', async label => {
    expect(await listErrors(label)).toEqual(['Enter a name for this place.']);
  });

  test.each(['x', '🏠'])('may not be 41 times %s', async character => {
    expect(await listErrors(character.repeat(41))).toEqual([
      'Use 40 characters or fewer. This name has 41.',
    ]);
  });
});

describe('the location', () => {
  test('is refused outside the city', async () => {
    expect(
      await listErrors('Cabin', { isWithinCity: async () => false })
    ).toEqual([
      'This is outside Winnipeg. Choose a place within the city limits.',
    ]);
  });

  test('is refused when the boundary query fails', async () => {
    const isWithinCity = () => Promise.reject(new Error('disk I/O error'));
    expect(await listErrors('Work', { isWithinCity })).toEqual([
      "Couldn't check that this is in Winnipeg. Check your phone's storage and try again.",
    ]);
  });
});

describe('the limit of 50', () => {
  test('allows the 50th place', async () => {
    expect(await listErrors('Work', { savedPlaceCount: 49 })).toEqual([]);
  });

  test('refuses the 51st place', async () => {
    expect(await listErrors('Work', { savedPlaceCount: 50 })).toEqual([
      'You can save up to 50 places. Delete one to add another.',
    ]);
  });

  test('does not block editing', async () => {
    expect(
      await listErrors('Work', { savedPlaceCount: 50, isNew: false })
    ).toEqual([]);
  });
});

describe('suggested labels', () => {
  test('a first home is "Home"', () => {
    expect(suggestLabel('510 Main St', true, [])).toBe('Home');
  });

  test('a home takes its address when "Home" is in use', () => {
    expect(
      suggestLabel('510 Main St', true, [buildPlace({ label: 'home' })])
    ).toBe('510 Main St');
  });

  test('a long result is truncated to a valid label', () => {
    expect(
      suggestLabel(
        'Northbound Pembina at Chancellor Matheson Station',
        false,
        []
      )
    ).toBe('Northbound Pembina at Chancellor Matheso');
  });

  test('common labels that are in use are not offered', () => {
    expect(listUnusedLabels([buildPlace({ label: 'WORK' })])).toEqual([
      'School',
      'Daycare',
      'Gym',
    ]);
  });
});
