// Where a place is, as derived from a search result or a point on the map.

import type { Coordinates } from '../geometry/coordinates';
import { joinDetails } from '../text';
import type { GazetteerResult, Place } from './place';

export type PlaceLocation = Pick<
  Place,
  'lat' | 'lon' | 'address' | 'civicAddress'
>;

function formatResultAddress({ kind, label, detail }: GazetteerResult): string {
  switch (kind) {
    case 'landmark':
      return detail || label;
    case 'stop':
      return joinDetails(label, detail);
    default:
      return label;
  }
}

export function toResultLocation(result: GazetteerResult): PlaceLocation {
  const { lat, lon, civicAddress } = result;
  return { lat, lon, address: formatResultAddress(result), civicAddress };
}

/** `nearestAddress` describes `point`, but is not confirmed as its address. */
export function toPointLocation(
  { lat, lon }: Coordinates,
  nearestAddress: GazetteerResult | null
): PlaceLocation {
  const address = nearestAddress
    ? `Near ${nearestAddress.label}`
    : 'Point on the map';
  return { lat, lon, address, civicAddress: null };
}

/** Returns the saved place that a new one at `location` would duplicate. */
export function findPlaceAt(
  places: Place[],
  location: PlaceLocation
): Place | undefined {
  // Two addresses can share a point, and two intersections can share a name.
  return places.find(
    ({ lat, lon, address }) =>
      lat === location.lat &&
      lon === location.lon &&
      address === location.address
  );
}
