import { buildDisruption } from '../../../dev/testing/builders';
import { deriveMajorEvents } from './majorEvents';

const buildPermit = (street, overrides = {}) =>
  buildDisruption({
    id: street,
    title: street,
    description: 'All lanes, closed for the Spring Parade.',
    isEventPermit: true,
    startAt: '2027-05-01T15:00:00.000Z',
    endAt: '2027-05-01T18:00:00.000Z',
    ...overrides,
  });

test('the permits of one event on one day become one event', () => {
  const later = {
    description: 'Closed for the SPRING  PARADE.',
    startAt: '2027-05-01T19:00:00.000Z',
    endAt: '2027-05-01T21:00:00.000Z',
  };
  expect(
    deriveMajorEvents([buildPermit('York Av', later), buildPermit('Main St')])
  ).toMatchObject([
    {
      title: 'Spring Parade',
      venue: 'Main St and York Av',
      startAt: '2027-05-01T15:00:00.000Z',
      endAt: '2027-05-01T21:00:00.000Z',
      closureIds: ['Main St', 'York Av'],
    },
  ]);
});

test("an event's geometry holds every closed street", () => {
  const [event] = deriveMajorEvents(
    ['Main St', 'York Av'].map(street => buildPermit(street))
  );
  expect(event.geometry.coordinates).toHaveLength(2);
});

test('the dates of a weekly event stay separate', () => {
  const nextWeek = {
    id: 'next',
    startAt: '2027-05-08T15:00:00.000Z',
    endAt: '2027-05-08T18:00:00.000Z',
  };
  expect(
    deriveMajorEvents([
      buildPermit('Main St'),
      buildPermit('Main St', nextWeek),
    ])
  ).toHaveLength(2);
});

test('many streets are counted in the venue', () => {
  const permits = ['Fort St', 'Main St', 'York Av'].map(street =>
    buildPermit(street)
  );
  expect(deriveMajorEvents(permits)[0].venue).toBe(
    'Fort St and 2 other streets'
  );
});

test('a closure without an event permit is not an event', () => {
  expect(
    deriveMajorEvents([buildPermit('Main St', { isEventPermit: false })])
  ).toEqual([]);
});

test('an event without geometry has no position', () => {
  expect(
    deriveMajorEvents([buildPermit('Main St', { geometry: null })])
  ).toMatchObject([{ lat: null, lon: null, geometry: null }]);
});
