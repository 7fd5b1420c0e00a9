import { buildBanRow } from '../../../../dev/fixtures/parkingFixtures';
import { parkingBansFeed } from './parkingBansFeed';

const NOW = Date.parse('2027-01-11T07:00-05:00');
const ROW = buildBanRow(
  'residential',
  '2027-01-10T19:00:00.000',
  '2027-01-13T07:00:00.000'
);

const parseRow = overrides =>
  parkingBansFeed.parseBody([{ ...ROW, ...overrides }], NOW).records[0];

test('a ban’s times are Winnipeg time', () => {
  expect(parseRow({})).toMatchObject({
    startAt: '2027-01-11T00:00:00.000Z',
    endAt: '2027-01-13T12:00:00.000Z',
  });
});

test.each([
  ['1', 'snow_route', 'annual'],
  ['2', 'snow_route', 'extended'],
  ['4', 'parking_ban', 'residential'],
  ['9', 'parking_ban', 'unknown'],
])('ban_type_id %s is a %s of kind %s', (typeId, type, banKind) => {
  expect(parseRow({ ban_type_id: typeId })).toMatchObject({ type, banKind });
});

test.each([undefined, '2099-01-01T00:00:00.000', '1900-01-01T00:00:00.000'])(
  'ban_end %s means until further notice',
  banEnd => {
    expect(parseRow({ ban_end: banEnd }).endAt).toBeNull();
  }
);
