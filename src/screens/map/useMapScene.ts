// The markers and lines to draw for the items in view.

import { useMemo } from 'react';
import { toDisruptionLines } from '../../components/map/disruptionLines';
import { buildClusterIndex, type PinGroup } from '../../domain/map/clustering';
import { listItemsInView, type MapItem } from '../../domain/map/mapItem';
import type { MapLine, MapMarker } from '../../domain/map/mapScene';
import type { Viewport } from '../../domain/map/viewport';

const MIN_LINE_ZOOM = 13.4;
/** Drawn beyond the edges, so that a short drag reveals no empty strip. */
const OVERSCAN_PIXELS = 120;

interface MapScene {
  markers: MapMarker[];
  lines: MapLine[];
  /** The one item of a pin, or the items of a cluster. */
  itemsByMarkerId: Map<string, MapItem[]>;
}

function toGroupMarker(pins: PinGroup<MapItem>['pins']): MapMarker {
  const [firstPin] = pins;
  if (pins.length === 1) {
    return firstPin;
  }
  return {
    id: `cluster:${firstPin.id}`,
    kind: 'cluster',
    lat: firstPin.lat,
    lon: firstPin.lon,
    count: pins.length,
    label: `Group of ${pins.length} pins`,
  };
}

function toItemLines({ subject }: MapItem): MapLine[] {
  return subject.type === 'disruption'
    ? toDisruptionLines(subject.ranked.disruption)
    : [];
}

export function useMapScene(
  items: MapItem[],
  selectedItem: MapItem | undefined,
  viewport: Viewport
): MapScene {
  // Saved places orient the user, so they and the selection never cluster.
  const clusterIndex = useMemo(
    () =>
      buildClusterIndex(
        items.filter(item => item.layer !== 'places' && item !== selectedItem)
      ),
    [items, selectedItem]
  );

  return useMemo(() => {
    const nearbyItems = listItemsInView(items, viewport, OVERSCAN_PIXELS);
    // Later markers are on top: a saved place must not hide a closure.
    const groups = [
      ...nearbyItems
        .filter(item => item.layer === 'places' && item !== selectedItem)
        .map((item): [MapItem] => [item]),
      ...clusterIndex
        .listGroups(viewport, OVERSCAN_PIXELS)
        .map(group => group.pins),
    ];
    if (selectedItem) {
      groups.push([{ ...selectedItem, isSelected: true }]);
    }
    const entries = groups.map(pins => ({ marker: toGroupMarker(pins), pins }));
    return {
      markers: entries.map(({ marker }) => marker),
      itemsByMarkerId: new Map(
        entries.map(({ marker, pins }) => [marker.id, pins])
      ),
      lines: nearbyItems
        .filter(item => viewport.zoom >= MIN_LINE_ZOOM || item === selectedItem)
        .flatMap(toItemLines),
    };
  }, [clusterIndex, items, selectedItem, viewport]);
}
