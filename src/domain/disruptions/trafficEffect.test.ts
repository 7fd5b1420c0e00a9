import { isTravelMaintained, readTrafficEffect } from './trafficEffect';

test.each([
  [
    'Eastbound curb lane, south side sidewalk, closed for hydro work.',
    'Curb lane closed',
    2,
  ],
  ['Travel reduced to one lane for a parade.', 'Lane closed', 2],
  ['Back lane/public lane, closed for street renewal.', 'Back lane closed', 1],
  ['Northbound bike lane, closed for paving.', 'Bike lane closed', 1],
  [
    'Crane on the parking lane. The sidewalk remains open.',
    'Parking lane closed',
    1,
  ],
  ['WEST SIDE SIDEWALK, CLOSED FOR LANE RENEWAL.', 'Sidewalk closed', 1],
  ['', 'Partly closed', 1],
])('"%s" reads "%s" with severity %d', (text, label, severity) => {
  expect(readTrafficEffect(text, 'Furby St', false)).toMatchObject({
    label,
    severity,
  });
});

test.each([
  ['East sidewalk, closed for street repair. Travel maintained.', true],
  [
    'East sidewalk, closed for repair. Northbound curb lane closed on weekends.',
    false,
  ],
  ['Street and sidewalk closed for repair.', false],
])('"%s" closes only a sidewalk: %s', (text, expected) => {
  expect(readTrafficEffect(text, 'Furby St', false).isSidewalkOnly).toBe(
    expected
  );
});

test.each([
  [
    'All eastbound lanes, all westbound lanes, closed.',
    'Furby St',
    'Street closed',
  ],
  ['All eastbound lanes, closed for paving.', 'Furby St', 'Closed eastbound'],
  ['Closed until further notice.', 'Louise Bridge', 'Bridge closed'],
])('the full closure "%s" on %s reads "%s"', (text, street, expected) => {
  expect(readTrafficEffect(text, street, true).label).toBe(expected);
});

test('access for local traffic is not maintained travel', () => {
  expect(
    isTravelMaintained('All lanes closed. Local traffic maintained.')
  ).toBe(false);
});
