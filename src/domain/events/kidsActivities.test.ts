import { HOUR_MS } from '../time/durations';
import { findNextClass, isForChildren, rankActivities } from './kidsActivities';

/** A Monday. */
const NOW = Date.parse('2027-01-11T12:00:00-05:00');

const buildSchedule = (weekdayIndex, startTime, overrides = {}) => ({
  firstDate: '2027-01-04',
  lastDate: '2027-03-01',
  slots: [{ weekdayIndex, startTime, durationMs: HOUR_MS }],
  ...overrides,
});

test.each([
  ["Children's - 6 to 12 years", 'Pottery', true],
  ['Aquatics - Swimming Lessons', 'Swimmer 2', true],
  ['Learn to Skate', 'Preschool 1', true],
  ['Aquatics - Swimming Lessons', 'Adult Swimmer 1', false],
  ['Learn to Skate', 'Level 3', false],
  ['Active Living', 'Total Body', false],
])('whether %s, "%s" is for children', (category, name, expected) => {
  expect(isForChildren(category, name)).toBe(expected);
});

describe('the next class', () => {
  test('is later today when it has not started', () => {
    expect(findNextClass(buildSchedule(1, '18:00'), NOW)).toEqual({
      startAt: '2027-01-11T23:00:00.000Z',
      endAt: '2027-01-12T00:00:00.000Z',
    });
  });

  test("is next week when today's has started", () => {
    expect(findNextClass(buildSchedule(1, '09:00'), NOW).startAt).toBe(
      '2027-01-18T14:00:00.000Z'
    );
  });

  test.each([
    ['ends before it', { lastDate: '2027-01-12' }],
    ['starts in over 7 days', { firstDate: '2027-01-20' }],
  ])('is absent when the program %s', (_name, dates) => {
    expect(findNextClass(buildSchedule(3, '18:00', dates), NOW)).toBeNull();
  });
});

describe('ranking', () => {
  const POSITION = { lat: 49.88, lon: -97.15 };
  const VENUES = [
    { name: 'Far Pool', lat: 49.95, lon: -97.15 },
    { name: 'Centre Récréatif', lat: 49.89, lon: -97.15 },
  ];
  const buildActivity = (id, venue, schedule = buildSchedule(3, '18:00')) => ({
    id,
    title: 'Swimmer 1',
    venue,
    schedule,
    ...findNextClass(schedule, NOW),
  });
  const rankIds = (activities, now = NOW) =>
    rankActivities(activities, VENUES, POSITION, now).map(
      item => item.activity.id
    );

  test('the nearest come first and unlocated venues last', () => {
    const activities = [
      buildActivity('unlocated', 'A school'),
      buildActivity('far', 'Far Pool'),
      buildActivity('near', 'CENTRE  RECREATIF'),
    ];
    expect(rankIds(activities)).toEqual(['near', 'far', 'unlocated']);
  });

  test('only the soonest section of a program at a venue is kept', () => {
    const activities = [
      buildActivity('wednesday', 'Far Pool'),
      buildActivity('tuesday', 'Far Pool', buildSchedule(2, '18:00')),
    ];
    expect(rankIds(activities)).toEqual(['tuesday']);
  });

  test('a cached program leaves the list after its last class', () => {
    const schedule = buildSchedule(1, '13:00', { lastDate: '2027-01-11' });
    expect(
      rankIds([buildActivity('last', 'Far Pool', schedule)], NOW + 2 * HOUR_MS)
    ).toEqual([]);
  });
});
