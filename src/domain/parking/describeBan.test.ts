import { buildBan } from '../../../dev/testing/builders';
import { describeBan } from './describeBan';
import { isSuspended, listCurrentBans, selectDistinctBans } from './parkingBan';
import { findZoneShift, groupShifts } from './plowShift';

const parseTime = time => Date.parse(`2027-01-11T${time}:00-05:00`);

const NO_HOME = { zone: null, shift: undefined };
const residentialBan = buildBan('residential', {
  endAt: '2027-01-13T12:00:00.000Z',
});
const eveningShift = {
  startAt: '2027-01-12T00:00:00.000Z',
  endAt: '2027-01-12T12:00:00.000Z',
  zones: ['G'],
};

test.each([
  ['12:00', 'Tonight 02:00–07:00'],
  ['01:00', 'Tonight 02:00–07:00'],
  ['03:00', 'No parking now, 02:00–07:00'],
])('the annual ban at %s reads "%s"', (time, expected) => {
  expect(
    describeBan(buildBan('annual'), NO_HOME, parseTime(time)).headline
  ).toBe(expected);
});

test.each([
  ['2027-01-11T07:00-05:00', 'No parking 19:00 tonight to 07:00'],
  ['2027-01-11T20:00-05:00', 'No parking until 07:00'],
  ['2027-01-12T08:00-05:00', "Zone G's shift ended 07:00 today"],
])('at %s the home shift reads "%s"', (now, expected) => {
  const homeZone = { zone: 'G', shift: eveningShift };
  expect(describeBan(residentialBan, homeZone, Date.parse(now)).headline).toBe(
    expected
  );
});

test('a zone without a shift is told to check the City’s site', () => {
  const homeZone = { zone: 'B/D', shift: undefined };
  expect(describeBan(residentialBan, homeZone, parseTime('12:00')).detail).toBe(
    "No shift listed for zone B/D. Check the City's site."
  );
});

test('a residential ban suspends the annual ban', () => {
  expect(
    isSuspended(buildBan('annual'), [residentialBan], parseTime('12:00'))
  ).toBe(true);
});

test('a residential ban that ends this evening does not suspend tonight’s annual ban', () => {
  const endingBan = buildBan('residential', {
    endAt: '2027-01-12T00:00:00.000Z',
  });
  expect(isSuspended(buildBan('annual'), [endingBan], parseTime('12:00'))).toBe(
    false
  );
});

test('a ban in effect tonight is listed before one that starts in three days', () => {
  const laterBan = buildBan('residential', {
    startAt: '2027-01-14T12:00:00.000Z',
  });
  const bans = listCurrentBans(
    [laterBan, buildBan('annual')],
    parseTime('12:00')
  );
  expect(bans.map(ban => ban.banKind)).toEqual(['annual', 'residential']);
});

test('the shifts of an earlier ban are not used', () => {
  const zoneShift = { ...eveningShift, id: '1', banId: 'earlier', zone: 'G' };
  const shifts = groupShifts([zoneShift], 'current');
  expect(findZoneShift(shifts, 'G', parseTime('12:00'))).toBeUndefined();
});

test.each([
  [
    'a residential ban that starts tomorrow',
    buildBan('residential', { startAt: '2027-01-12T12:00:00.000Z' }),
    ['annual', 'residential'],
  ],
  ['a residential ban in effect', residentialBan, ['residential']],
  ['an extended ban', buildBan('extended'), ['extended']],
])('the card for the annual ban and %s', (_name, ban, expected) => {
  const now = parseTime('12:00');
  const bans = listCurrentBans([buildBan('annual'), ban], now);
  expect(selectDistinctBans(bans, now).map(({ banKind }) => banKind)).toEqual(
    expected
  );
});

test('an end that is weeks away is given as a date', () => {
  const ban = buildBan('unknown', { endAt: '2027-02-09T12:00:00.000Z' });
  expect(describeBan(ban, NO_HOME, parseTime('12:00')).headline).toBe(
    'Parking ban until 07:00 on Feb 9'
  );
});
