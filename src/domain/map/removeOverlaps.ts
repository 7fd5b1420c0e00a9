// Thins the markers of a map that frames them all, and has no clusters.

import { toLonLat } from '../geometry/coordinates';
import { measureDistance } from '../geometry/distance';
import { getBounds } from './fitRegion';
import type { MapMarker } from './mapScene';

/**
 * Drops each marker that is nearer to an earlier one than `spacingRatio` times
 * the diagonal of the markers' bounds.
 */
export function removeOverlaps(
  markers: MapMarker[],
  spacingRatio: number
): MapMarker[] {
  const { west, south, east, north } = getBounds(markers.map(toLonLat));
  const minMetres =
    spacingRatio *
    measureDistance({ lat: south, lon: west }, { lat: north, lon: east });
  const kept: MapMarker[] = [];
  for (const marker of markers) {
    if (kept.every(other => measureDistance(marker, other) >= minMetres)) {
      kept.push(marker);
    }
  }
  return kept;
}
