// The stacking order of markers, on every map renderer.

import type { MapMarker } from './mapScene';

/** A saved place hides neither the user's dot nor a closure beside it. */
export const Z_INDEXES = { place: 1, userDot: 2, pin: 3, selection: 4 };

export function getMarkerZIndex({ kind, isSelected }: MapMarker): number {
  if (isSelected) {
    return Z_INDEXES.selection;
  }
  return kind === 'home' || kind === 'place' ? Z_INDEXES.place : Z_INDEXES.pin;
}
