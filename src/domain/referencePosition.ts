// The point that distances are measured from, and how it is named.

import { CITY_CENTRE, type Coordinates } from './geometry/coordinates';

export interface ReferencePosition extends Coordinates {
  source: 'device' | 'home' | 'city_centre';
  /** Completes "near …": "your location", "Home", "Portage and Main". */
  name: string;
  isApproximate: boolean;
}

/** `fix` is null when skipped, denied, timed out or outside the city. */
export function chooseReferencePosition(
  fix: (Coordinates & { isCoarse: boolean }) | null,
  home: (Coordinates & { label: string }) | null
): ReferencePosition {
  if (fix) {
    const { lat, lon, isCoarse: isApproximate } = fix;
    return { lat, lon, source: 'device', name: 'your location', isApproximate };
  }
  if (home) {
    const { lat, lon, label: name } = home;
    return { lat, lon, source: 'home', name, isApproximate: false };
  }
  return {
    ...CITY_CENTRE,
    source: 'city_centre',
    name: 'Portage and Main',
    isApproximate: true,
  };
}
