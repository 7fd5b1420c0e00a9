import { buildDisruption } from '../../../dev/testing/builders';
import {
  buildCorridorRoad,
  findWorst,
  selectCorridorCameras,
  selectPerimeterClosures,
} from './corridorReport';
import { CORRIDORS } from './highway';

const NOW = Date.parse('2027-01-11T12:00:00Z');
const [WEST, EAST] = CORRIDORS;

/** A point on Highway 1; negative is west of the city. */
const buildPoint = eastKm => ({
  type: 'Point',
  coordinates: [-97.1385 + eastKm / 71.7, 49.8954],
});

const buildSegment = (eastKm, condition) => ({
  id: String(eastKm),
  highway: '1',
  segment: `From km ${eastKm}`,
  condition,
  secondaryConditions: [],
  visibility: '',
  geometry: eastKm === null ? null : buildPoint(eastKm),
  updatedAt: '2027-01-11T11:30:00.000Z',
});

const buildClosure = (eastKm, overrides = {}) => ({
  ...buildDisruption({ type: 'road_closure', geometry: buildPoint(eastKm) }),
  highway: '1',
  location: 'from Elie to Oakville',
  updatedAt: null,
  ...overrides,
});

const getLabel = (corridor, segments, events = [], isConfirmed = true) =>
  findWorst(buildCorridorRoad(corridor, segments, events), isConfirmed, NOW)
    .status.label;

const BARE = [buildSegment(-20, 'Bare'), buildSegment(20, 'Bare')];

test('the worst segment gives the status, its location and its report time', () => {
  const road = buildCorridorRoad(
    WEST,
    [...BARE, buildSegment(-60, 'Covered')],
    []
  );
  expect(findWorst(road, true, NOW)).toEqual({
    status: { level: 'poor', label: 'Covered' },
    location: 'Km -60',
    updatedAt: '2027-01-11T11:30:00.000Z',
  });
});

test('segments are ordered outward from the city', () => {
  const segments = [-90, -20, -50].map(km => buildSegment(km, 'Bare'));
  const road = buildCorridorRoad(WEST, segments, []);
  expect(road.segments.map(({ item }) => item.id)).toEqual([
    '-20',
    '-50',
    '-90',
  ]);
});

test.each([
  [-99, 'Covered'],
  [-101, 'Bare'],
])('a covered segment at km %d leaves the status "%s"', (km, expected) => {
  expect(getLabel(WEST, [...BARE, buildSegment(km, 'Covered')])).toBe(expected);
});

test('a closure west of the city does not close the east', () => {
  const labels = [WEST, EAST].map(corridor =>
    getLabel(corridor, BARE, [buildClosure(-40)])
  );
  expect(labels).toEqual(['Closed', 'Bare']);
});

test('a closure from Winnipeg counts even when its only point is far away', () => {
  const description = 'From Winnipeg to Brandon. All lanes closed.';
  expect(getLabel(WEST, BARE, [buildClosure(-200, { description })])).toBe(
    'Closed'
  );
});

test.each([
  ['on another highway', { highway: '10' }],
  ['that has ended', { endAt: '2027-01-11T11:00:00.000Z' }],
  ['that starts in two days', { startAt: '2027-01-13T12:00:00.000Z' }],
])('a closure %s is ignored', (_name, overrides) => {
  expect(getLabel(WEST, BARE, [buildClosure(-40, overrides)])).toBe('Bare');
});

test('a closure that starts in an hour reads "Closing soon"', () => {
  const closure = buildClosure(-40, { startAt: '2027-01-11T13:00:00.000Z' });
  expect(getLabel(WEST, BARE, [closure])).toBe('Closing soon');
});

test('one unreported segment keeps a highway from reading bare', () => {
  expect(getLabel(WEST, [...BARE, buildSegment(-60, 'No Report')])).toBe(
    'No report'
  );
});

test('a highway without segments has no report', () => {
  expect(getLabel(WEST, [])).toBe('No report');
});

test('a segment without a location counts in both directions', () => {
  const segments = [...BARE, buildSegment(null, 'Covered')];
  expect([getLabel(WEST, segments), getLabel(EAST, segments)]).toEqual([
    'Covered',
    'Covered',
  ]);
});

test('bare segments do not reassure without current closures', () => {
  expect(getLabel(WEST, BARE, [], false)).toBe("Can't confirm");
});

test('Perimeter closures are those on Highways 100 and 101', () => {
  const events = ['100', '101', '110', '1'].map(highway =>
    buildClosure(10, { highway })
  );
  expect(
    selectPerimeterClosures(events, NOW).map(event => event.highway)
  ).toEqual(['100', '101']);
});

test("a corridor's cameras are those on its highway and its side", () => {
  const cameras = [
    { id: 'west', highway: '1', lat: 49.9, lon: -97.7 },
    { id: 'east', highway: '1', lat: 49.8, lon: -96.9 },
    { id: 'other', highway: '10', lat: 49.9, lon: -99.9 },
  ];
  expect(
    selectCorridorCameras(cameras, WEST).map(({ item }) => item.id)
  ).toEqual(['west']);
});
