// Thins the markers of a map that frames them all, and has no clusters.

import { toLonLat } from '../geometry/coordinates';
import { measureDistance } from '../geometry/distance';
import { getBounds } from './fitRegion';
import type { MapMarker } from './mapScene';

/**
 * Drops each marker that is nearer to an earlier one than `spacingRatio` times
 * the diagonal of the markers' bounds. A trip's destination is never dropped.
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
    const isSpaced = kept.every(
      other => measureDistance(marker, other) >= minMetres
    );
    if (isSpaced || marker.kind === 'destination') {
      kept.push(marker);
    }
  }
  return kept;
}
