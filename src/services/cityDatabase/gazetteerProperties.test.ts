import fc from 'fast-check';
import { openSearchTestCity } from '../../../dev/fixtures/searchTestCity';
import { searchGazetteer } from './gazetteer';

const SETTINGS = { seed: 3, numRuns: 300 };

const addresses = fc.constantFrom(
  {
    number: 300,
    name: 'Portage',
    types: ['Ave', 'Av.', 'Avenue'],
    label: '300 Portage Ave',
  },
  {
    number: 520,
    name: 'Main',
    types: ['St', 'St.', 'Street'],
    label: '520 Main St',
  },
  {
    number: 261,
    name: 'McAdam',
    types: ['Ave', 'Avenue'],
    label: '261 McAdam Ave',
  },
  {
    number: 230,
    name: 'Yale',
    types: ['Ave E', 'Avenue East'],
    label: '230 Yale Ave E',
  }
);

let database;

beforeAll(async () => {
  database = await openSearchTestCity();
});

async function findFirstLabel(query) {
  return (await searchGazetteer(database, query))[0]?.label;
}

test('case, type spelling, unit and city do not change the first result', () =>
  fc.assert(
    fc.asyncProperty(
      addresses.chain(({ number, name, types, label }) =>
        fc.tuple(
          fc.mixedCase(
            fc.constantFrom(...types.map(type => `${number} ${name} ${type}`))
          ),
          fc.constant(label)
        )
      ),
      fc.constantFrom(
        '',
        '7-',
        '5B - ',
        'PH 2-',
        '#12 ',
        'Unit 301, ',
        'City Hall, '
      ),
      fc.constantFrom('', ' #4', ', Apt. B', ' suite 200'),
      fc.constantFrom(
        '',
        ', Winnipeg, MB R3C 1A1',
        '\nWinnipeg Manitoba',
        ' r3c1a1'
      ),
      async ([address, label], prefix, unit, city) => {
        expect(await findFirstLabel(prefix + address + unit + city)).toBe(
          label
        );
      }
    ),
    SETTINGS
  ));

test('one typo in the name does not change the first result', () =>
  fc.assert(
    fc.asyncProperty(
      addresses,
      fc.nat(),
      fc.constantFrom(
        (pair: string) => pair.slice(1),
        (pair: string) => `q${pair}`,
        (pair: string) => `q${pair.slice(1)}`,
        (pair: string) => [...pair].reverse().join('')
      ),
      async ({ number, name, types, label }, position, editPair) => {
        const index = position % name.length;
        const misspelt =
          name.slice(0, index) +
          editPair(name.slice(index, index + 2)) +
          name.slice(index + 2);

        expect(await findFirstLabel(`${number} ${misspelt} ${types[0]}`)).toBe(
          label
        );
      }
    ),
    SETTINGS
  ));

test('the address stays first at every keystroke after its number', () =>
  fc.assert(
    fc.asyncProperty(
      addresses,
      fc.nat(),
      async ({ number, name, types, label }, position) => {
        const street = `${name} ${types.at(-1)}, Winnipeg, MB R3C 1A1`;
        const typed = street.slice(0, position % (street.length + 1));

        expect(await findFirstLabel(`${number} ${typed}`)).toBe(label);
      }
    ),
    SETTINGS
  ));

test('any text gives at most ten results with distinct ids', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.string({ unit: 'binary', maxLength: 100 }),
        fc
          .array(
            fc.constantFrom(
              '510',
              'main',
              'st',
              'e',
              'de',
              'rue',
              '&',
              ',',
              '-',
              '#',
              'yale'
            ),
            {
              maxLength: 40,
              size: 'max',
            }
          )
          .map(words => words.join(' '))
      ),
      async query => {
        const ids = (await searchGazetteer(database, query)).map(
          ({ id }) => id
        );

        expect(ids).toEqual([...new Set(ids)].slice(0, 10));
      }
    ),
    SETTINGS
  ));
