// A settable position and location permission.

import type { Coordinates } from '../../src/domain/geometry/coordinates';
import type {
  LocationProvider,
  LocationResult,
} from '../../src/services/appDependencies';

export const LOCATION_STATES = [
  'granted',
  'coarse',
  'denied',
  'timeout',
] as const;

export type LocationState = (typeof LOCATION_STATES)[number];

export const WEST_BROADWAY: Coordinates = { lat: 49.888, lon: -97.153 };

export class FakeLocationProvider implements LocationProvider {
  state: LocationState = 'granted';
  position = WEST_BROADWAY;

  async requestPermission(): Promise<'granted' | 'denied'> {
    return this.state === 'denied' ? 'denied' : 'granted';
  }

  async getCurrentPosition(): Promise<LocationResult> {
    switch (this.state) {
      case 'denied':
        return { status: 'denied' };
      case 'timeout':
        return { status: 'unavailable' };
      default:
        return {
          status: 'located',
          fix: { ...this.position, isCoarse: this.state === 'coarse' },
        };
    }
  }
}
