import { buildPlace } from '../../../dev/testing/builders';
import {
  findPlaceAt,
  toPointLocation,
  toResultLocation,
} from './placeLocation';

const buildResult = (overrides = {}) => ({
  id: 'address:1:510',
  kind: 'address',
  label: '510 Main St',
  detail: 'Civic Centre',
  lat: 49.9,
  lon: -97.139,
  civicAddress: { civicNumber: '510', streetName: 'MAIN ST' },
  isNearestNumber: false,
  ...overrides,
});

test.each([
  ['address', '510 Main St', 'Civic Centre', '510 Main St'],
  ['landmark', 'The Forks', '1 Forks Market Rd', '1 Forks Market Rd'],
  ['stop', 'Main at Rupert', 'Stop 10625', 'Main at Rupert · Stop 10625'],
])('a result of kind %s gives its address', (kind, label, detail, expected) => {
  expect(toResultLocation(buildResult({ kind, label, detail })).address).toBe(
    expected
  );
});

test('a map point is described by its nearest address without adopting it', () => {
  expect(toPointLocation({ lat: 49.901, lon: -97.14 }, buildResult())).toEqual({
    lat: 49.901,
    lon: -97.14,
    address: 'Near 510 Main St',
    civicAddress: null,
  });
});

test('a map point with no address nearby has a generic description', () => {
  expect(toPointLocation({ lat: 49.72, lon: -97.18 }, null).address).toBe(
    'Point on the map'
  );
});

describe('findPlaceAt', () => {
  const location = toResultLocation(buildResult());

  test('finds the place saved from the same result', () => {
    const places = [buildPlace(), buildPlace({ ...location, id: 'work' })];
    expect(findPlaceAt(places, location).id).toBe('work');
  });

  test('ignores another address at the same point', () => {
    const places = [buildPlace({ ...location, address: '510A Main St' })];
    expect(findPlaceAt(places, location)).toBeUndefined();
  });
});
