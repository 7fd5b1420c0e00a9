import mapKeys from 'lodash-es/mapKeys';
import { buildCamerasBody } from '../../../../dev/fixtures/cameraFixtures';
import {
  buildConditionRow,
  buildTrafficEventRow,
} from '../../../../dev/fixtures/provinceRows';
import { isNearCity } from '../../../domain/highways/trafficEvent';
import { camerasFeed } from './camerasFeed';
import { highwayAdvisoriesFeed } from './highwayAdvisoriesFeed';
import { highwaysFeed } from './highwaysFeed';
import { trafficEventsFeed } from './trafficEventsFeed';

const NOW = Date.parse('2027-01-11T12:00:00Z');
const [CAMERA_ROW] = buildCamerasBody({ scenario: 'clear' });

const parseRow = (feed, row) => feed.parseBody([row], NOW).records[0];

describe('highway conditions', () => {
  const parseCondition = overrides =>
    parseRow(highwaysFeed, { ...buildConditionRow(NOW), ...overrides });

  test('a row keeps its highway, segment, text and report time', () => {
    expect(parseCondition({})).toMatchObject({
      highway: '1',
      segment: 'From Headingley to Elie',
      condition: 'Bare',
      updatedAt: '2027-01-11T11:30:00.000Z',
    });
  });

  test('another highway is left out', () => {
    expect(parseCondition({ RoadwayName: 'HWY-1A' })).toBeUndefined();
  });

  test('a null condition is no report', () => {
    expect(parseCondition({ 'Primary Condition': null }).condition).toBe(
      'No Report'
    );
  });

  test('secondary conditions can be one string', () => {
    expect(
      parseCondition({ 'Secondary Conditions': 'Fog  ' }).secondaryConditions
    ).toEqual(['Fog']);
  });

  test('each polyline of an array is decoded separately', () => {
    const { EncodedPolyline: line } = buildConditionRow(NOW);
    const { geometry } = parseCondition({ EncodedPolyline: [line, line] });
    expect(geometry.coordinates[1][0]).toEqual([-97.41, 49.87]);
  });

  test('a garbled polyline is no location', () => {
    expect(parseCondition({ EncodedPolyline: 'garbled' }).geometry).toBeNull();
  });
});

describe('traffic events', () => {
  const parseEvent = (options, overrides = {}) =>
    parseRow(trafficEventsFeed, {
      ...buildTrafficEventRow(NOW, options),
      ...overrides,
    });

  test('a "Caution" whose text closes all lanes is a road closure', () => {
    expect(
      parseEvent({
        text: 'Eastbound from Ste. Anne to HWY-12. All lanes closed.',
      })
    ).toMatchObject({
      type: 'road_closure',
      severity: 3,
      title: 'Highway 1',
      summary: 'Closed · Eastbound from Ste. Anne to Hwy 12',
    });
  });

  test('the full closure flag closes a road whatever its text', () => {
    expect(parseEvent({ isFullClosure: true }).type).toBe('road_closure');
  });

  test('one closed lane is a traffic event', () => {
    expect(
      parseEvent({ text: 'Near Elie. Eastbound lane closed.' })
    ).toMatchObject({
      type: 'traffic_event',
      severity: 2,
    });
  });

  test('a cross road in the text does not change the highway', () => {
    expect(parseEvent({ road: 'HWY-246', text: 'Near HWY-75.' }).highway).toBe(
      '246'
    );
  });

  test('coordinates of 0,0 are no location', () => {
    expect(parseEvent({ position: [0, 0] }).geometry).toBeNull();
  });

  test('a planned end of 0 is no end', () => {
    expect(parseEvent({}, { PlannedEndDate: 0 }).endAt).toBeNull();
  });

  test.each([
    ['at Headingley', { position: [-97.41, 49.87] }, true],
    ['at Elie', { position: [-97.76, 49.9] }, false],
    ['somewhere on the Perimeter', { road: 'HWY-100', position: [0, 0] }, true],
    ['somewhere on Highway 10', { road: 'HWY-10', position: [0, 0] }, false],
  ])('whether an event %s is near the city', (_name, options, expected) => {
    expect(isNearCity(parseEvent(options))).toBe(expected);
  });
});

describe('cameras', () => {
  test('the image URL is that of the first enabled view', () => {
    const Views = [
      { Url: 'https://cameras.example/1', Status: 'Disabled' },
      { Url: 'https://cameras.example/2' },
    ];
    expect(parseRow(camerasFeed, { ...CAMERA_ROW, Views }).imageUrl).toBe(
      'https://cameras.example/2'
    );
  });

  test('a test row at 0,0 is left out', () => {
    expect(
      parseRow(camerasFeed, { ...CAMERA_ROW, Latitude: 0, Longitude: 0 })
    ).toBeUndefined();
  });

  test('a camera without an https view is rejected', () => {
    const insecureRow = {
      ...CAMERA_ROW,
      Id: 2,
      Views: [{ Url: 'http://cameras.example/1' }],
    };
    expect(
      camerasFeed.parseBody([CAMERA_ROW, insecureRow], NOW).rejectedCount
    ).toBe(1);
  });
});

test("an advisory's HTML becomes text", () => {
  const row = { Id: 1, Message: 'Storm', Notes: '<p>Snow &amp; wind</p>' };
  expect(parseRow(highwayAdvisoriesFeed, row).description).toBe('Snow & wind');
});

describe.each(
  [
    [highwaysFeed, buildConditionRow(NOW), 'Primary Condition'],
    [trafficEventsFeed, buildTrafficEventRow(NOW), 'Latitude'],
    [camerasFeed, CAMERA_ROW, 'Views'],
    [highwayAdvisoriesFeed, { Id: 1, Message: 'Storm' }, 'Message'],
  ].map(([feed, row, field]) => ({ feed, row, field }))
)('$feed.id', ({ feed, row, field }) => {
  test('an empty list is a success', () => {
    expect(feed.parseBody([], NOW)).toEqual({ records: [], rejectedCount: 0 });
  });

  test('an error object is a failure', () => {
    expect(() => feed.parseBody({ Message: 'Invalid Key' }, NOW)).toThrow(
      'not an array'
    );
  });

  test(`renaming ${field} is a failure`, () => {
    const renamedRow = mapKeys(row, (_value, key) =>
      key === field ? 'Renamed' : key
    );
    expect(() => feed.parseBody([renamedRow], NOW)).toThrow(field);
  });
});
