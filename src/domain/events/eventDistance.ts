// The distance to a major event, as every screen shows it.

import type { Coordinates } from '../geometry/coordinates';
import { measureDistanceToGeometry } from '../geometry/distance';
import type { MajorEvent } from './cityEvent';

/** Measures to the nearest closed street, not to the pin; null without geometry. */
export function measureEventDistance(
  position: Coordinates,
  { geometry }: MajorEvent
): number | null {
  return geometry && measureDistanceToGeometry(position, geometry);
}
