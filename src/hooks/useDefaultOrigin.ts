// Where a trip starts until the user chooses: the device's position, or home.

import type { NamedPoint } from '../domain/places/place';
import type { LocationFix } from '../services/appDependencies';
import { useDevicePosition } from './useDevicePosition';
import { useHomePlace } from './useUserData';

export function toLocationPoint({
  lat,
  lon,
  isCoarse,
}: LocationFix): NamedPoint {
  const label = isCoarse ? 'Approximate location' : 'Current location';
  return { label, lat, lon };
}

export function useDefaultOrigin(): NamedPoint | null {
  const { fix } = useDevicePosition();
  const home = useHomePlace();
  return fix ? toLocationPoint(fix) : home;
}
