// Groups pins that would overlap. A pin joins an earlier pin within the cluster
// radius or starts a group, so no two groups overlap; a grid of cells keeps the
// search for that pin local. Groups depend on the zoom level but not on the
// view, so panning never regroups them.

import memoize from 'lodash-es/memoize';
import range from 'lodash-es/range';
import { type Coordinates, toLonLat } from '../geometry/coordinates';
import { fitRegion } from './fitRegion';
import {
  convertPixelToWorld,
  fitViewport,
  getWorldSize,
  MAX_ZOOM,
  type Point,
  projectToWorld,
  type Viewport,
} from './viewport';

/** At a whole zoom level. Between levels it is at least 50 pixels on screen. */
export const CLUSTER_RADIUS_PIXELS = 72;

export interface Pin extends Coordinates {
  id: string;
}

/** `x` and `y` are the first pin's world position, where the group is drawn. */
export interface PinGroup<Item extends Pin> extends Point {
  pins: [Item, ...Item[]];
}

export interface ClusterIndex<Item extends Pin> {
  /** Lists the groups within `marginPixels` of `viewport`. */
  listGroups(viewport: Viewport, marginPixels: number): PinGroup<Item>[];
}

interface ProjectedPin<Item> extends Point {
  pin: Item;
}

/** Sorts by id, so that the groups do not depend on the order of `pins`. */
function projectPins<Item extends Pin>(pins: Item[]): ProjectedPin<Item>[] {
  return [...pins]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map(pin => {
      const { x, y } = projectToWorld(pin);
      return { x, y, pin };
    });
}

function groupPins<Item extends Pin>(
  projectedPins: ProjectedPin<Item>[],
  zoomLevel: number
): PinGroup<Item>[] {
  const radius = CLUSTER_RADIUS_PIXELS / getWorldSize(zoomLevel);
  const cellSize = 2 * radius;
  const columnCount = Math.ceil(1 / cellSize) + 2;
  const groups: PinGroup<Item>[] = [];
  // A group is listed in the four cells that its radius reaches.
  const groupsByCell = new Map<number, PinGroup<Item>[]>();
  const getCellId = (x: number, y: number): number =>
    Math.floor(y / cellSize) * columnCount + Math.floor(x / cellSize);

  for (const { x, y, pin } of projectedPins) {
    const nearbyGroup = groupsByCell
      .get(getCellId(x, y))
      ?.find(group => (group.x - x) ** 2 + (group.y - y) ** 2 < radius ** 2);
    if (nearbyGroup) {
      nearbyGroup.pins.push(pin);
      continue;
    }
    const group: PinGroup<Item> = { x, y, pins: [pin] };
    groups.push(group);
    const northWestCellId = getCellId(x - radius, y - radius);
    for (const offset of [0, 1, columnCount, columnCount + 1]) {
      const cellGroups = groupsByCell.get(northWestCellId + offset);
      if (cellGroups) {
        cellGroups.push(group);
      } else {
        groupsByCell.set(northWestCellId + offset, [group]);
      }
    }
  }
  return groups;
}

/** A zoom level is grouped when it is first viewed. */
export function buildClusterIndex<Item extends Pin>(
  pins: Item[]
): ClusterIndex<Item> {
  const projectedPins = projectPins(pins);
  const getGroups = memoize((zoomLevel: number) =>
    groupPins(projectedPins, zoomLevel)
  );
  return {
    listGroups(viewport, marginPixels) {
      const { x: west, y: north } = convertPixelToWorld(viewport, {
        x: -marginPixels,
        y: -marginPixels,
      });
      const { x: east, y: south } = convertPixelToWorld(viewport, {
        x: viewport.width + marginPixels,
        y: viewport.height + marginPixels,
      });
      return getGroups(Math.round(viewport.zoom)).filter(
        ({ x, y }) => x >= west && x <= east && y >= north && y <= south
      );
    },
  };
}

/**
 * Returns a closer viewport in which the cluster of `pins` splits, or null when
 * no zoom level separates them.
 */
export function findExpansionViewport(
  pins: Pin[],
  viewport: Viewport
): Viewport | null {
  const projectedPins = projectPins(pins);
  const splitZoom = range(Math.round(viewport.zoom) + 1, MAX_ZOOM + 1, 1).find(
    zoomLevel => groupPins(projectedPins, zoomLevel).length > 1
  );
  if (splitZoom === undefined) {
    return null;
  }
  const fitted = fitViewport(fitRegion(pins.map(toLonLat)), viewport);
  return { ...fitted, zoom: Math.max(fitted.zoom, splitZoom) };
}
