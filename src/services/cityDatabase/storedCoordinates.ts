// The gazetteer tables store coordinates as integers, which halves their size.

import type { Coordinates } from '../../domain/geometry/coordinates';

/** One unit is 1.1 m of latitude. */
const UNITS_PER_DEGREE = 1e5;

export function toStoredCoordinates({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * UNITS_PER_DEGREE),
    lon: Math.round(lon * UNITS_PER_DEGREE),
  };
}

export function fromStoredCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE };
}
