// Decides which markers, and whose lines, the Map tab draws in a viewport.

import { buildClusterIndex, type ClusterIndex } from './clustering';
import { listItemsInView, type MapItem } from './mapItem';
import type { MapMarker } from './mapScene';
import { getZoomLevel, type Viewport } from './viewport';

/** From this zoom a pin of its own also shows its line. */
const MIN_PIN_LINE_ZOOM = 13;
/** From this zoom the items inside clusters show theirs too. */
const MIN_CLUSTERED_LINE_ZOOM = 15;
/** Drawn beyond the edges, so that a short drag reveals no empty strip. */
const OVERSCAN_PIXELS = 120;

export interface SceneIndex {
  items: MapItem[];
  selectedId: string | null;
  clusters: ClusterIndex<MapItem>;
}

export interface VisibleScene {
  markers: MapMarker[];
  /** The one item of a pin, or the items of a cluster. */
  itemsByMarkerId: Map<string, MapItem[]>;
  lineItems: MapItem[];
}

/** Saved places orient the user, so they stay in sight, as the selection does. */
function canCluster(item: MapItem, selectedId: string | null): boolean {
  return item.layer !== 'places' && item.id !== selectedId;
}

export function buildSceneIndex(
  items: MapItem[],
  selectedId: string | null
): SceneIndex {
  const clusters = buildClusterIndex(
    items.filter(item => canCluster(item, selectedId))
  );
  return { items, selectedId, clusters };
}

function toMarker(
  groupItems: [MapItem, ...MapItem[]],
  selectedId: string | null
): MapMarker {
  const [{ id, kind, label, lat, lon }] = groupItems;
  const count = groupItems.length;
  if (count === 1) {
    return { id, kind, label, lat, lon, isSelected: id === selectedId };
  }
  return {
    id: `cluster:${id}`,
    kind: 'cluster',
    label: `Group of ${count} pins`,
    lat,
    lon,
    count,
  };
}

export function buildVisibleScene(
  { items, selectedId, clusters }: SceneIndex,
  viewport: Viewport
): VisibleScene {
  const nearbyItems = listItemsInView(items, viewport, OVERSCAN_PIXELS);
  const entries = [
    ...nearbyItems
      .filter(item => !canCluster(item, selectedId))
      .map((item): [MapItem] => [item]),
    ...clusters.listGroups(viewport, OVERSCAN_PIXELS).map(({ pins }) => pins),
  ].map(groupItems => ({
    marker: toMarker(groupItems, selectedId),
    groupItems,
  }));
  const itemsByMarkerId = new Map(
    entries.map(({ marker, groupItems }) => [marker.id, groupItems])
  );

  const hasLine = ({ id }: MapItem): boolean =>
    id === selectedId ||
    getZoomLevel(viewport) >=
      (itemsByMarkerId.has(id) ? MIN_PIN_LINE_ZOOM : MIN_CLUSTERED_LINE_ZOOM);
  return {
    markers: entries.map(({ marker }) => marker),
    itemsByMarkerId,
    lineItems: nearbyItems.filter(hasLine),
  };
}
