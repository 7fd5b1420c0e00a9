// Where the map moves so that a selected pin stays visible above its sheet.

import { fitRegion } from './fitRegion';
import type { MapItem } from './mapItem';
import { alignViewport, fitViewport, type Viewport } from './viewport';

/** The share of the map's height that the selected item's sheet may cover. */
export const MAX_SHEET_HEIGHT_RATIO = 0.6;

const PIN_HEIGHT_RATIO = 0.32;

/** Keeps the zoom, as after a press on the pin. */
export function revealItem(item: MapItem, viewport: Viewport): Viewport {
  return alignViewport(viewport, item, {
    x: viewport.width / 2,
    y: viewport.height * PIN_HEIGHT_RATIO,
  });
}

/** Also zooms to the item's extent, as when it is chosen outside the map. */
export function frameItem(item: MapItem, viewport: Viewport): Viewport {
  const { west, south, east, north } = item.bounds;
  const { zoom } = fitViewport(
    fitRegion([
      [west, south],
      [east, north],
    ]),
    {
      width: viewport.width,
      height: viewport.height * (1 - MAX_SHEET_HEIGHT_RATIO),
    }
  );
  return revealItem(item, { ...viewport, zoom });
}
