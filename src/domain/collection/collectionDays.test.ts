import { matchHome } from './collectionDays';

const buildDays = (address, day = 'Friday', yardArea = 'A') => ({
  id: address,
  address,
  garbageDay: day,
  recyclingDay: day,
  yardDay: day,
  yardArea,
});

const match = (records, civicNumber, streetName = 'MAIN ST') =>
  matchHome(records, { civicNumber, streetName });

describe("the home's row", () => {
  test.each([
    ['12 MAIN ST', '12'],
    ['12A MAIN ST', '12 A'],
    ['12 A MAIN ST', '12 A'],
    ['12 1/2 MAIN ST', '12 1/2'],
    ['12 1/2 A MAIN ST', '12 1/2A'],
    ['12 MAIN ST UNIT 4', '12'],
    ['4-12 MAIN ST', '12'],
  ])('"%s" is number %s', (address, civicNumber) => {
    expect(match([buildDays(address)], civicNumber).days.address).toBe(address);
  });

  test.each([
    '12 OLD MAIN ST',
    '12 MAIN ST N',
    '12 MAIN STATION RD',
    '112 MAIN ST',
    '12A MAIN ST',
    '12-40 MAIN ST',
    '12 ELM ST',
  ])('"%s" is not 12 MAIN ST', address => {
    expect(match([buildDays(address)], '12')).toBeNull();
  });

  test.each([
    'BROADWAY',
    "GOVERNOR'S CRT",
    'DR. JOSE RIZAL WAY',
    'SERVICE 2 ST SW',
  ])('is found on %s', streetName => {
    const days = buildDays(`12 ${streetName}`);
    expect(match([days], '12', streetName).days).toBe(days);
  });

  test('a street with a direction does not take the street without one', () => {
    expect(match([buildDays('12 YALE AVE')], '12', 'YALE AVE E')).toBeNull();
  });

  test("the building's row wins over a unit's", () => {
    const records = [
      buildDays('1-12 MAIN ST', 'Monday'),
      buildDays('12 MAIN ST', 'Tuesday'),
    ];
    expect(match(records, '12').days.garbageDay).toBe('Tuesday');
  });

  test('units with different days give no match', () => {
    const records = [
      buildDays('12 MAIN ST UNIT 1', 'Monday'),
      buildDays('12 MAIN ST UNIT 2', 'Tuesday'),
    ];
    expect(match(records, '12')).toBeNull();
  });
});

describe('the calendar address', () => {
  const street = [
    buildDays('100 MAIN ST'),
    buildDays('20 MAIN ST'),
    buildDays('300 MAIN ST'),
    buildDays('9 MAIN ST', 'Friday', 'B'),
    buildDays('8 MAIN ST', 'Monday'),
    buildDays('2 OLD MAIN ST'),
    buildDays('1 MAIN ST N'),
  ];

  test.each(['20', '100', '300'])(
    "of number %s is the street's lowest number with the same days",
    civicNumber => {
      expect(match(street, civicNumber).calendarAddress).toBe('20 MAIN ST');
    }
  );
});
