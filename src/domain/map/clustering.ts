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
  getZoomLevel,
  MAX_ZOOM,
  type Point,
  projectToWorld,
  type Viewport,
} from './viewport';

/** At a whole zoom level; on screen it grows to twice this before the next. */
export const CLUSTER_RADIUS_PIXELS = 68;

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

/**
 * Truncates `column` and `row` to 15 bits each, because a Map is fastest with
 * small integer keys. Distant cells can share a key; the distance test tells
 * their groups apart.
 */
function getCellKey(column: number, row: number): number {
  return ((row & 0x7fff) << 15) | (column & 0x7fff);
}

function groupPins<Item extends Pin>(
  projectedPins: ProjectedPin<Item>[],
  zoomLevel: number
): PinGroup<Item>[] {
  const radius = CLUSTER_RADIUS_PIXELS / getWorldSize(zoomLevel);
  const cellSize = 2 * radius;
  const groups: PinGroup<Item>[] = [];
  // A group is listed in the four cells that its radius reaches.
  const groupsByCell = new Map<number, PinGroup<Item>[]>();

  function addToCell(group: PinGroup<Item>, column: number, row: number): void {
    const cellKey = getCellKey(column, row);
    const cellGroups = groupsByCell.get(cellKey);
    if (cellGroups) {
      cellGroups.push(group);
    } else {
      groupsByCell.set(cellKey, [group]);
    }
  }

  projectedPins.forEach(({ x, y, pin }) => {
    const column = x / cellSize;
    const row = y / cellSize;
    const nearbyGroup = groupsByCell
      .get(getCellKey(column, row))
      ?.find(group => {
        const deltaX = group.x - x;
        const deltaY = group.y - y;
        return deltaX * deltaX + deltaY * deltaY < radius * radius;
      });
    if (nearbyGroup) {
      nearbyGroup.pins.push(pin);
      return;
    }
    const group: PinGroup<Item> = { x, y, pins: [pin] };
    groups.push(group);
    addToCell(group, column - 0.5, row - 0.5);
    addToCell(group, column + 0.5, row - 0.5);
    addToCell(group, column - 0.5, row + 0.5);
    addToCell(group, column + 0.5, row + 0.5);
  });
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
      return getGroups(getZoomLevel(viewport)).filter(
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
  const splitZoom = range(getZoomLevel(viewport) + 1, MAX_ZOOM + 1, 1).find(
    zoomLevel => groupPins(projectedPins, zoomLevel).length > 1
  );
  if (splitZoom === undefined) {
    return null;
  }
  const fitted = fitViewport(fitRegion(pins.map(toLonLat)), viewport);
  return { ...fitted, zoom: Math.max(fitted.zoom, splitZoom) };
}
