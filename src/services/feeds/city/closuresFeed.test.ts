import { buildClosureRow } from '../../../../dev/fixtures/closureRow';
import { buildLineAtDistance } from '../../../../dev/testing/builders';
import { closuresFeed } from './closuresFeed';

const NOW = Date.parse('2027-01-11T07:00-05:00');

const buildRow = (options = {}) =>
  buildClosureRow(NOW, {
    id: 1,
    street: 'Furby St',
    line: buildLineAtDistance(100),
    ...options,
  });

const parseRow = row => closuresFeed.parseBody([row], NOW).records[0];

test.each([
  [
    ['12:00 AM', '12:00 AM'],
    '2027-01-11T05:00:00.000Z',
    '2027-01-12T05:00:00.000Z',
  ],
  [
    ['07:00 AM', '12:00 PM'],
    '2027-01-11T12:00:00.000Z',
    '2027-01-11T17:00:00.000Z',
  ],
  [
    ['07:00 PM', '07:00 AM'],
    '2027-01-12T00:00:00.000Z',
    '2027-01-12T12:00:00.000Z',
  ],
  [
    ['07:00 PM', '12:00 AM'],
    '2027-01-12T00:00:00.000Z',
    '2027-01-12T05:00:00.000Z',
  ],
])(
  'a one-day closure with hours %j runs from %s to %s',
  (hours, startAt, endAt) => {
    expect(parseRow(buildRow({ hours, fromDay: 0, toDay: 0 }))).toMatchObject({
      startAt,
      endAt,
    });
  }
);

test('2099-01-01 is no end date', () => {
  expect(parseRow(buildRow({ toDay: null })).endAt).toBeNull();
});

test.each([
  [true, 'street_closure', 3],
  [false, 'lane_closure', 2],
])(
  'complete_closure %s is a %s of severity %d',
  (isFullClosure, type, severity) => {
    expect(parseRow(buildRow({ isFullClosure }))).toMatchObject({
      type,
      severity,
    });
  }
);

test('a row without a line uses its point', () => {
  const row = {
    ...buildRow(),
    geometry: undefined,
    latitude: '49.89',
    longitude: '-97.15',
  };
  expect(parseRow(row).geometry).toEqual({
    type: 'Point',
    coordinates: [-97.15, 49.89],
  });
});

test('a row located at 0,0 has no geometry', () => {
  const row = {
    ...buildRow(),
    geometry: undefined,
    latitude: '0',
    longitude: '0',
  };
  expect(parseRow(row).geometry).toBeNull();
});

test('an invalid row among valid ones is dropped and counted', () => {
  expect(closuresFeed.parseBody([buildRow(), {}], NOW)).toMatchObject({
    records: [{ title: 'Furby St' }],
    rejectedCount: 1,
  });
});

test('rows that are all invalid fail the feed and name the field', () => {
  expect(() => closuresFeed.parseBody([{}], NOW)).toThrow(
    /All 1 rows are invalid.*lane_closure_id/
  );
});

test('an empty list is a success', () => {
  expect(closuresFeed.parseBody([], NOW)).toEqual({
    records: [],
    rejectedCount: 0,
  });
});

test('more than 20,000 rows are refused', () => {
  expect(() => closuresFeed.parseBody(Array(20_001).fill({}), NOW)).toThrow(
    'Response has 20001 rows; the limit is 20000'
  );
});
