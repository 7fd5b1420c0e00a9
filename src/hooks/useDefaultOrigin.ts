// Where a trip starts until the user chooses: the device's position, or home.

import { useState } from 'react';
import type { NamedPoint } from '../domain/places/place';
import type { LocationFix } from '../services/appDependencies';
import { useDevicePosition } from './useDevicePosition';
import { useIsOnline } from './useIsOnline';
import { useHomePlace } from './useUserData';

export function toLocationPoint({
  lat,
  lon,
  isCoarse,
}: LocationFix): NamedPoint {
  const label = isCoarse ? 'Approximate location' : 'Current location';
  return { label, lat, lon };
}

/** Stays the same while offline: a new origin would discard the planned steps. */
export function useDefaultOrigin(): NamedPoint | null {
  const { fix: latestFix } = useDevicePosition();
  const home = useHomePlace();
  const isOnline = useIsOnline();
  const [fix, setFix] = useState(latestFix);
  if (isOnline && fix !== latestFix) {
    setFix(latestFix);
  }
  return fix ? toLocationPoint(fix) : home;
}
