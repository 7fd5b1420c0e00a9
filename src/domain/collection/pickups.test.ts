import { buildHomeSchedule } from '../../../dev/testing/collectionBuilders';
import { describeMissingDate, describeMove } from './describePickup';
import { listPickups, STREAMS } from './pickups';

const listDates = (schedule, today) =>
  listPickups(schedule, today)
    .slice(0, 3)
    .map(pickup => pickup.date);

const buildCalendar = (from, through, cartDates, yardDates = []) =>
  STREAMS.map(stream => ({
    id: stream,
    zone: 'FRIDAY',
    stream,
    nextDates: stream === 'yard' ? yardDates : cartDates,
    coverage: { from, through },
  }));

describe('without the calendar', () => {
  test.each([
    ['Thursday', '2026-12-21', ['2026-12-24', '2026-12-31', '2027-01-07']],
    ['Friday', '2026-12-21', ['2026-12-26', '2027-01-02', '2027-01-08']],
    ['Tuesday', '2026-11-09', ['2026-11-10', '2026-11-17', '2026-11-24']],
    ['Wednesday', '2026-11-09', ['2026-11-12', '2026-11-18', '2026-11-25']],
    ['Friday', '2026-11-09', ['2026-11-14', '2026-11-20', '2026-11-27']],
  ])('a %s home from %s follows the holiday rule', (weekday, today, dates) => {
    expect(listDates(buildHomeSchedule(weekday), today)).toEqual(dates);
  });

  test('a holiday on a Saturday moves nothing', () => {
    expect(listDates(buildHomeSchedule('Monday'), '2027-12-20')).toEqual([
      '2027-12-20',
      '2027-12-27',
      '2028-01-03',
    ]);
  });

  test("a pickup moved from yesterday is today's", () => {
    const [pickup] = listPickups(buildHomeSchedule('Friday'), '2026-12-26');
    expect(pickup.date).toBe('2026-12-26');
  });

  test('a moved pickup names its holiday', () => {
    const [pickup] = listPickups(buildHomeSchedule('Friday'), '2026-12-21');
    expect(describeMove(pickup)).toBe('Moved from Friday for Christmas Day');
  });

  test('streams on different weekdays are separate pickups', () => {
    const schedule = buildHomeSchedule('Tuesday');
    schedule.days.recyclingDay = 'Thursday';
    expect(listPickups(schedule, '2027-01-11').slice(0, 2)).toEqual([
      { date: '2027-01-12', streams: ['garbage'], move: null },
      { date: '2027-01-14', streams: ['recycling'], move: null },
    ]);
  });

  test('yard waste dates are not announced', () => {
    expect(
      describeMissingDate(buildHomeSchedule('Friday'), 'yard', '2027-01-11')
    ).toBe('Dates not announced');
  });
});

describe('with the calendar', () => {
  const schedule = buildHomeSchedule(
    'Friday',
    buildCalendar('2027-01-11', '2027-01-22', ['2027-01-14', '2027-01-22'])
  );

  test('it decides the dates that it covers, and the rule the later ones', () => {
    expect(listDates(schedule, '2027-01-11')).toEqual([
      '2027-01-14',
      '2027-01-22',
      '2027-01-29',
    ]);
  });

  test('a move that no holiday explains is attributed to the City', () => {
    const [pickup] = listPickups(schedule, '2027-01-11');
    expect(describeMove(pickup)).toBe('Moved from Friday by the City');
  });

  test('yard waste shares the pickup of its date', () => {
    const dates = ['2027-07-16'];
    const calendar = buildCalendar('2027-07-12', '2027-07-16', dates, dates);
    expect(
      listPickups(buildHomeSchedule('Friday', calendar), '2027-07-12')[0]
        .streams
    ).toEqual(['garbage', 'recycling', 'yard']);
  });

  test('no yard waste date in January is out of season', () => {
    expect(describeMissingDate(schedule, 'yard', '2027-01-11')).toBe(
      'Out of season'
    );
  });

  test.each(['2027-04-26', '2027-07-12'])(
    'no yard waste date on %s is not called out of season',
    today => {
      const calendar = buildCalendar(today, '2027-07-16', ['2027-07-16']);
      expect(
        describeMissingDate(
          buildHomeSchedule('Friday', calendar),
          'yard',
          today
        )
      ).toBe('Dates not announced');
    }
  );
});
