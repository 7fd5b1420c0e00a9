// Builders for commute tests: a trip up Langside St, and closures along it.

import type { Commute } from '../../src/domain/commutes/commute';
import { type LonLat, toLonLat } from '../../src/domain/geometry/coordinates';
import { cityRuler } from '../../src/domain/geometry/distance';
import { WEST_BROADWAY } from '../standIns/FakeLocationProvider';
import { buildPlace } from './builders';

export const HOME = buildPlace();

export const GYM = buildPlace({
  id: 'gym',
  label: 'Gym',
  lat: 49.8995,
  lon: -97.1555,
  address: '700 Langside St',
  civicAddress: null,
});

export const CAMPUS = buildPlace({
  id: 'campus',
  label: 'Campus',
  lat: 49.8095,
  lon: -97.1335,
  address: '66 Chancellors Cir',
  civicAddress: null,
});

export function buildCommute(overrides: Partial<Commute> = {}): Commute {
  return {
    id: 'to-gym',
    originPlaceId: 'home',
    destPlaceId: 'gym',
    mode: 'cyclist',
    label: 'Ride',
    route: null,
    ...overrides,
  };
}

/** Returns the line through offsets in metres east and north of one point. */
export function buildLine(
  ...offsets: [east: number, north: number][]
): LonLat[] {
  return offsets.map(([east, north]) =>
    cityRuler.offset(toLonLat(WEST_BROADWAY), east, north)
  );
}
