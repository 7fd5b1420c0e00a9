// Builders of domain records, so that a test states only its relevant input.

import type { Disruption } from '../../src/domain/disruptions/disruption';
import { type LonLat, toLonLat } from '../../src/domain/geometry/coordinates';
import { cityRuler } from '../../src/domain/geometry/distance';
import {
  BAN_DESCRIPTIONS,
  type BanKind,
  type ParkingBan,
} from '../../src/domain/parking/parkingBan';
import type { Place } from '../../src/domain/places/place';
import type { WeatherAlert } from '../../src/domain/weather/weatherAlert';
import { WEST_BROADWAY } from '../standIns/FakeLocationProvider';

/** Returns an east-west line `metres` north of the test device's position. */
export function buildLineAtDistance(metres: number): LonLat[] {
  const origin = toLonLat(WEST_BROADWAY);
  return [-50, 50].map(eastMetres =>
    cityRuler.offset(origin, eastMetres, metres)
  );
}

export function buildDisruption(
  overrides: Partial<Disruption> = {}
): Disruption {
  return {
    id: 'city-closures:1',
    source: 'city',
    type: 'lane_closure',
    title: 'Langside St',
    summary: 'Curb lane closed',
    description: 'Northbound curb lane, closed for water work.',
    routeIds: [],
    geometry: { type: 'LineString', coordinates: buildLineAtDistance(200) },
    startAt: '2026-01-01T06:00:00.000Z',
    endAt: null,
    severity: 2,
    fetchedAt: '2027-01-10T14:00:00.000Z',
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'home',
    label: 'Home',
    lat: 49.8858,
    lon: -97.1559,
    address: '200 Langside St',
    civicAddress: { civicNumber: '200', streetName: 'LANGSIDE ST' },
    createdAt: '2026-12-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildBan(
  banKind: BanKind,
  overrides: Partial<ParkingBan> = {}
): ParkingBan {
  return {
    ...buildDisruption({ type: 'parking_ban', geometry: null }),
    ...BAN_DESCRIPTIONS[banKind],
    banId: banKind,
    banKind,
    ...overrides,
  };
}

export function buildAlert(
  overrides: Partial<WeatherAlert> = {}
): WeatherAlert {
  return {
    id: 'alert',
    title: 'Snowfall warning',
    heading: 'Yellow Warning - Snowfall',
    level: 'warning',
    color: 'yellow',
    text: '',
    expiresAt: null,
    hazardStartAt: null,
    hazardEndAt: null,
    ...overrides,
  };
}
