import {
  buildCalendarBody,
  buildDaysRow,
} from '../../../../dev/fixtures/collectionFixtures';
import { toInstant } from '../../../domain/time/winnipegTime';
import { collectionCalendarFeed } from './collectionCalendarFeed';
import { collectionDaysFeed } from './collectionDaysFeed';

const NOW = toInstant('2026-10-10', '21:00');

describe('collection days', () => {
  const getFilter = streetName =>
    collectionDaysFeed.buildRequests({ streetName }, NOW)[0].query.$where;
  const parse = rows => collectionDaysFeed.parseBody(rows, NOW);

  test('quotes and LIKE wildcards in a street name stay text', () => {
    expect(getFilter("O'NEIL_50% ST")).toBe(
      "upper(combined_address) like '% O''NEIL\\_50\\% ST%'"
    );
  });

  test('case and spacing do not change a row', () => {
    expect(parse([buildDaysRow(' 12  Elm St', 'friday  b')]).records).toEqual([
      {
        id: '12 ELM ST',
        address: '12 ELM ST',
        garbageDay: 'Friday',
        recyclingDay: 'Friday',
        yardDay: 'Friday',
        yardArea: 'B',
      },
    ]);
  });

  test('a row without yard waste keeps its cart days', () => {
    const row = {
      ...buildDaysRow('12 ELM ST', 'MONDAY A'),
      yard_waste_collection_day: undefined,
    };
    expect(parse([row]).records).toMatchObject([
      { garbageDay: 'Monday', yardDay: null, yardArea: null },
    ]);
  });

  test('a row with an unknown weekday is dropped and counted', () => {
    const rows = [
      buildDaysRow('12 ELM ST', 'MONDAY A'),
      buildDaysRow('14 ELM ST', 'DAILY'),
    ];
    expect(parse(rows)).toMatchObject({
      records: [{ address: '12 ELM ST' }],
      rejectedCount: 1,
    });
  });

  test('renamed day columns fail the feed', () => {
    expect(() =>
      parse([{ combined_address: '12 ELM ST', collection_day: 'MONDAY' }])
    ).toThrow('All 1 rows are invalid');
  });
});

describe('the collection calendar', () => {
  const parse = body => collectionCalendarFeed.parseBody(body, NOW).records;

  test('each stream has its dates from today on, without notices', () => {
    const body = buildCalendarBody('FRIDAY B', {
      '2026-10-09': ['GARBAGE', 'RECYCLING'],
      '2026-10-15': [],
      '2026-10-16': ['GARBAGE', 'RECYCLING', 'YARD'],
      '2026-10-19': ['WASTE'],
      '2026-10-23': ['GARBAGE', 'GIVEAWAY'],
    });
    expect(parse(body)).toMatchObject([
      { stream: 'garbage', nextDates: ['2026-10-16', '2026-10-23'] },
      { stream: 'recycling', nextDates: ['2026-10-16'] },
      { stream: 'yard', nextDates: ['2026-10-16'], zone: 'FRIDAY B' },
    ]);
  });

  test('an ineligible entry is not a pickup', () => {
    const body = buildCalendarBody('FRIDAY A', { '2026-10-16': ['YARD'] });
    body.Address.PickUpDateDetails[0].WasteTypes[0].IsEligible = false;
    expect(parse(body)[2].nextDates).toEqual([]);
  });

  test('it covers yard waste from today through its last entry', () => {
    const body = buildCalendarBody('FRIDAY A', {
      '2026-10-22': [],
      '2026-10-16': ['GARBAGE'],
    });
    expect(parse(body)[2].coverage).toEqual({
      from: '2026-10-10',
      through: '2026-10-22',
    });
  });

  test('a notice after the last cart date does not extend its coverage', () => {
    const body = buildCalendarBody('FRIDAY A', {
      '2026-10-16': ['GARBAGE'],
      '2026-11-28': ['GIVEAWAY'],
    });
    expect(parse(body)[0].coverage.through).toBe('2026-10-16');
  });

  test('it covers nothing when an entry is unreadable', () => {
    const body = buildCalendarBody('FRIDAY A', {
      'Oct 16': ['GARBAGE'],
      '2026-10-23': ['GARBAGE'],
    });
    expect(parse(body)[0].coverage).toBeNull();
  });

  test('it does not cover a cart stream of which it has no date', () => {
    const body = buildCalendarBody('FRIDAY A', { '2026-10-16': ['GARBAGE'] });
    expect(parse(body)[1].coverage).toBeNull();
  });

  test('the answer for an unknown address fails the feed', () => {
    expect(() => parse({ Address: null })).toThrow('at Address');
  });
});
