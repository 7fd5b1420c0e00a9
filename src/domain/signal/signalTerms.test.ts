import {
  buildAlert,
  buildBan,
  buildLineAtDistance,
} from '../../../dev/testing/builders';
import {
  buildIsoTime,
  buildRanked,
  computeSignalWith,
  parseTime,
} from '../../../dev/testing/signalBuilders';

describe('the nearby term', () => {
  test.each([
    [2000, 1],
    [2001, 0],
    [null, 0],
  ])('a closure at %s metres scores %d', (distance, expected) => {
    expect(computeSignalWith({ ranked: [buildRanked(distance)] }).score).toBe(
      expected
    );
  });

  test('states a closure that has no location', () => {
    expect(computeSignalWith({ ranked: [buildRanked(null)] }).notices).toEqual([
      '1 road disruption with no location given',
    ]);
  });

  test('scores at most 4 but reports the whole count', () => {
    const ranked = [100, 200, 300, 400, 500, 600].map(metres =>
      buildRanked(metres)
    );
    expect(computeSignalWith({ ranked }).reasons).toEqual([
      { kind: 'nearby', points: 4, reason: '6 closures nearby' },
    ]);
  });

  test('counts one closure with two permits once', () => {
    const ranked = [
      buildRanked(200, { id: 'a' }),
      buildRanked(200, { id: 'b' }),
    ];
    expect(computeSignalWith({ ranked }).score).toBe(1);
  });

  test('counts at 06:45 a closure that starts at 07:00', () => {
    const ranked = [buildRanked(200, { startAt: buildIsoTime('07:00') })];
    expect(computeSignalWith({ ranked, now: parseTime('06:45') }).score).toBe(
      1
    );
  });

  test('ignores a closure that starts in two days', () => {
    const ranked = [buildRanked(200, { startAt: '2027-01-13T12:00:00.000Z' })];
    expect(computeSignalWith({ ranked }).score).toBe(0);
  });

  test('ignores a closure that has ended', () => {
    const ranked = [buildRanked(200, { endAt: buildIsoTime('12:00') })];
    expect(computeSignalWith({ ranked }).score).toBe(0);
  });

  test.each([
    ['driver', { isSidewalkOnly: true }, 0],
    ['walker', { isSidewalkOnly: true }, 1],
    ['transit', { type: 'lane_closure' }, 0],
    ['transit', { type: 'street_closure' }, 1],
    ['driver', { type: 'transit_reroute' }, 0],
    ['driver', { type: 'traffic_event' }, 1],
    ['cyclist', { type: 'traffic_event' }, 0],
  ])('for a %s, %j scores %d', (mode, overrides, expected) => {
    expect(
      computeSignalWith({ mode, ranked: [buildRanked(200, overrides)] }).score
    ).toBe(expected);
  });
});

describe('the weather terms', () => {
  test.each([
    [['statement'], 0],
    [['advisory'], 1],
    [['advisory', 'watch'], 2],
    [['watch', 'warning', 'warning'], 3],
  ])('the alerts %j score %d', (levels, expected) => {
    const alerts = levels.map(level => buildAlert({ level }));
    expect(computeSignalWith({ alerts }).score).toBe(expected);
  });

  test('a cached alert stops scoring when it expires', () => {
    const alerts = [buildAlert({ expiresAt: buildIsoTime('11:59') })];
    expect(computeSignalWith({ alerts }).score).toBe(0);
  });

  test.each([
    [3, 0],
    [4, 1],
    [6, 1],
    [7, 3],
    [11, 3],
  ])('AQHI %d scores %d', (aqhi, expected) => {
    expect(computeSignalWith({ aqhi }).score).toBe(expected);
  });

  test('a warning is listed before a term with more points', () => {
    const ranked = [100, 200, 300, 400].map(metres => buildRanked(metres));
    const { reasons } = computeSignalWith({
      ranked,
      alerts: [buildAlert()],
      aqhi: 4,
    });
    expect(reasons.map(term => term.kind)).toEqual(['alert', 'nearby', 'aqhi']);
  });
});

describe('the parking term', () => {
  test.each([
    ['12:00', 'Clear'],
    ['18:00', 'Watch'],
    ['22:00', 'Watch'],
    ['06:59', 'Watch'],
    ['07:00', 'Clear'],
  ])('the annual ban at %s is %s', (time, expected) => {
    const bans = [buildBan('annual')];
    expect(computeSignalWith({ bans, now: parseTime(time) }).level).toBe(
      expected
    );
  });

  test('the annual ban scores on the evening before its first night', () => {
    const bans = [buildBan('annual', { startAt: '2027-01-12T07:00:00.000Z' })];
    expect(computeSignalWith({ bans, now: parseTime('22:00') }).score).toBe(2);
  });

  test('several bans score 2 once', () => {
    const bans = [buildBan('extended'), buildBan('residential')];
    expect(computeSignalWith({ bans }).score).toBe(2);
  });

  test('a ban scores nothing for a cyclist', () => {
    expect(
      computeSignalWith({ mode: 'cyclist', bans: [buildBan('residential')] })
        .score
    ).toBe(0);
  });

  test('a ban that starts tonight is stated without points', () => {
    const bans = [buildBan('residential', { startAt: buildIsoTime('19:00') })];
    expect(computeSignalWith({ bans })).toMatchObject({
      score: 0,
      notices: ['Residential parking ban from 19:00 tonight'],
    });
  });

  test('a residential ban that starts in the morning is stated while the annual ban scores', () => {
    const bans = [
      buildBan('annual'),
      buildBan('residential', { startAt: '2027-01-12T12:00:00.000Z' }),
    ];
    expect(computeSignalWith({ bans, now: parseTime('22:00') })).toMatchObject({
      score: 2,
      notices: ['Residential parking ban from Tue 07:00'],
    });
  });
});

describe('the event term', () => {
  const buildEvent = (metres, startAt, endAt) => ({
    title: 'Parade',
    startAt,
    endAt,
    geometry: { type: 'LineString', coordinates: buildLineAtDistance(metres) },
  });

  test.each([
    [
      'tonight within 3 km',
      buildEvent(2900, buildIsoTime('19:00'), buildIsoTime('23:00')),
      1,
    ],
    [
      'tonight beyond 3 km',
      buildEvent(3100, buildIsoTime('19:00'), buildIsoTime('23:00')),
      0,
    ],
    [
      'that ended this morning',
      buildEvent(500, buildIsoTime('08:00'), buildIsoTime('11:00')),
      0,
    ],
    [
      'tomorrow',
      buildEvent(500, '2027-01-12T05:00:00.000Z', '2027-01-12T20:00:00.000Z'),
      0,
    ],
  ])('an event %s scores %d', (_name, event, expected) => {
    expect(computeSignalWith({ events: [event, event] }).score).toBe(expected);
  });
});
