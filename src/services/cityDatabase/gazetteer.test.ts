import {
  buildAddress,
  openSearchTestCity,
} from '../../../dev/fixtures/searchTestCity';
import { findNearestAddress, searchGazetteer } from './gazetteer';

let database;

beforeAll(async () => {
  database = await openSearchTestCity();
});

async function searchLabels(query, options?) {
  const results = await searchGazetteer(database, query, options);
  return results.map(result => result.label);
}

describe('addresses', () => {
  test('an address carries its position and its civic spelling', async () => {
    const [result] = await searchGazetteer(database, '226 Yale Avenue East');

    expect(result).toMatchObject({
      kind: 'address',
      label: '226 Yale Ave E',
      detail: 'Kern Park',
      lat: 49.85,
      lon: -97,
      civicAddress: { civicNumber: '226', streetName: 'YALE AVE E' },
      isNearestNumber: false,
    });
  });

  test.each([
    ['  510   MAIN   street ', '510 Main St'],
    ['637 Saint Mary’s Road', "637 St Mary's Rd"],
    ['409, avenue Taché', '409 Tache Ave'],
    ['226, avenue Yale Est', '226 Yale Ave E'],
    ['200 av. de la Cathédrale', '200 De La Cathedrale Ave'],
    ['200 Cathedrale', '200 De La Cathedrale Ave'],
    ['261 Mc Adam', '261 McAdam Ave'],
    ['Main St 510', '510 Main St'],
    ['450 Broadway Ave', '450 Broadway'],
    ['54 East Gate', '54 East Gate'],
    ['12 Wildwood E Park', '12 Wildwood E Pk'],
    ['15 Court', '15 Court Ave'],
    ['30 Doctor Jose Rizal Way', '30 Dr. Jose Rizal Way'],
    ['100 Manitoba, Winnipeg, Manitoba', '100 Manitoba Ave'],
    ['70 Bishop Grandin Blvd', '70 Abinojii Mikanah'],
    ['510A Main St', '510A Main St'],
    ['510 a main st', '510A Main St'],
    ['510½ Main St', '510 1/2 Main St'],
    ['Bsmt - 510 Main St', '510 Main St'],
    ['2nd floor 510 Main St', '510 Main St'],
    ['No. 510 Main St', '510 Main St'],
    ['600 block of Main', '600 Main St'],
    ['510 Mainst', '510 Main St'],
    ['510 Main Stret', '510 Main St'],
    ['226 Yale, Kern Park', '226 Yale Ave E'],
    ['228 Yale Ave West Alexander', '228 Yale Ave W'],
  ])('"%s" finds %s first', async (query, expected) => {
    expect((await searchLabels(query))[0]).toBe(expected);
  });

  test.each(['510 Main St, Selkirk, MB', '510 Main St Steinbach'])(
    '"%s" is outside the city and finds nothing',
    async query => {
      expect(await searchLabels(query)).toEqual([]);
    }
  );

  test('same-named addresses are all listed with their neighbourhoods', async () => {
    const results = await searchGazetteer(database, '226 yale');

    expect(results.slice(0, 2)).toMatchObject([
      { label: '226 Yale Ave', detail: 'Crescentwood' },
      { label: '226 Yale Ave E', detail: 'Kern Park' },
    ]);
  });

  test('equally good addresses are ordered by distance from near', async () => {
    const city = await openSearchTestCity({
      addresses: [
        buildAddress('5|ELM|ST', { lon: -97.2 }),
        buildAddress('5|ELM|AVE', { lon: -97 }),
      ],
    });

    const results = await searchGazetteer(city, '5 elm', {
      near: { lat: 49.85, lon: -97.01 },
    });

    expect(results.map(result => result.label)).toEqual([
      '5 Elm Ave',
      '5 Elm St',
    ]);
  });

  test('the units of a building give one result at its central unit', async () => {
    const city = await openSearchTestCity({
      addresses: [49.85, 49.851, 49.853].map(lat =>
        buildAddress('5|ELM|ST', { lat })
      ),
    });

    expect(await searchGazetteer(city, '5 elm')).toMatchObject([
      { lat: 49.851 },
    ]);
  });
});

describe('unknown numbers', () => {
  test('the nearest numbers are offered and marked', async () => {
    const results = await searchGazetteer(database, '590 Main St');

    expect(results.slice(0, 2)).toMatchObject([
      { label: '600 Main St', isNearestNumber: true },
      { label: '520 Main St', isNearestNumber: true },
    ]);
  });

  test('an unknown suffix is marked', async () => {
    expect(await searchGazetteer(database, '520B Main St')).toMatchObject([
      { label: '520 Main St', isNearestNumber: true },
    ]);
  });

  test('the typed direction outranks the exact number in another', async () => {
    expect((await searchLabels('228 Yale Ave E'))[0]).toBe('226 Yale Ave E');
  });

  test('an exact number one typo away follows the typed street', async () => {
    expect(await searchLabels('54 Alder Bay')).toEqual([
      '55 Alder Bay',
      '54 Calder Bay',
    ]);
  });
});

describe('names', () => {
  test.each([
    ['saint marys road', 'street', "St Mary's Rd"],
    ['St. Mary’s Rd', 'street', "St Mary's Rd"],
    ['st mary ave', 'street', 'St Mary Ave'],
    ['avenue Taché', 'street', 'Tache Ave'],
    ['rizal', 'street', 'Dr. Jose Rizal Way'],
    ['crescentw', 'neighbourhood', 'Crescentwood'],
    ['mts center', 'landmark', 'Canada Life Centre'],
    ['10625', 'stop', 'Northbound Main'],
    ['Stop #106', 'stop', 'Northbound Main'],
    ['Portage and Main', 'intersection', 'Portage Ave & Main St'],
    ['main st @ portge, Winnipeg', 'intersection', 'Main St & Portage Ave'],
    ['main portage', 'intersection', 'Main St & Portage Ave'],
    ['Northbound Main at Portage', 'intersection', 'Main St & Portage Ave'],
    ['coin Portage et Main', 'intersection', 'Portage Ave & Main St'],
    ['portage &', 'intersection', 'Portage Ave & Main St'],
  ])('"%s" finds the %s %s first', async (query, kind, label) => {
    const [result] = await searchGazetteer(database, query);

    expect(result).toMatchObject({ kind, label });
  });

  test('a landmark carries its civic address', async () => {
    const [result] = await searchGazetteer(database, 'canada life');

    expect(result).toMatchObject({
      detail: '300 Portage Ave',
      civicAddress: { civicNumber: '300', streetName: 'PORTAGE AVE' },
    });
  });

  test('the platforms of a station give one result', async () => {
    const stops = ['Northbound', 'Southbound'].map((direction, index) => ({
      id: `1000${index}`,
      name: `${direction} Transitway at Harkness Station`,
      lat: 49.88,
      lon: -97.13,
    }));
    const city = await openSearchTestCity({
      transit: { routes: [], stops, patterns: [] },
    });

    expect(await searchGazetteer(city, 'harkness station')).toMatchObject([
      { kind: 'stop', label: 'Harkness Station', lat: 49.88, lon: -97.13 },
    ]);
  });

  test('a district finds a neighbourhood inside it', async () => {
    const city = await openSearchTestCity({
      addresses: [buildAddress('5|ELM|ST', { neighbourhood: 'William Whyte' })],
    });

    expect(await searchGazetteer(city, 'the North End')).toMatchObject([
      { kind: 'neighbourhood', label: 'William Whyte' },
    ]);
  });

  test('a street has no civic address', async () => {
    const [result] = await searchGazetteer(database, 'main st');

    expect(result.civicAddress).toBeNull();
  });

  test('streets that do not meet give no intersection', async () => {
    expect(await searchLabels('portage and st marys')).toEqual([]);
  });

  test('synthetic street names are not found', async () => {
    expect(await searchLabels('private road')).toEqual([]);
  });
});

describe('bad input', () => {
  test.each(['', '  ', '*', '%', '???', '😀', "'; DROP TABLE entries; --"])(
    '"%s" finds nothing',
    async query => {
      expect(await searchLabels(query)).toEqual([]);
    }
  );

  test('a query of 201 characters is refused', async () => {
    await expect(searchLabels('a'.repeat(201))).rejects.toThrow(RangeError);
  });
});

test('a correctly spelled address takes one statement', async () => {
  const queryRows = jest.fn(database.queryRows);

  await searchGazetteer({ queryRows }, '510 Main St');

  expect(queryRows).toHaveBeenCalledTimes(1);
});

describe('findNearestAddress', () => {
  test.each([
    [49.9003, '510 Main St'],
    [49.9007, '520 Main St'],
    [49.91, '520 Main St'],
  ])('latitude %d gives %s', async (lat, label) => {
    const result = await findNearestAddress(database, { lat, lon: -97.14 });

    expect(result.label).toBe(label);
  });

  test('a point over 2 km from every address gives null', async () => {
    expect(
      await findNearestAddress(database, { lat: 49.93, lon: -97.14 })
    ).toBeNull();
  });
});
