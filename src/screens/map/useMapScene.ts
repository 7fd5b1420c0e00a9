// The markers and lines to draw for the items in view.

import { useDeferredValue, useMemo } from 'react';
import { toDisruptionLines } from '../../components/map/disruptionLines';
import type { MapItem } from '../../domain/map/mapItem';
import type { MapLine } from '../../domain/map/mapScene';
import type { Viewport } from '../../domain/map/viewport';
import {
  buildSceneIndex,
  buildVisibleScene,
  type VisibleScene,
} from '../../domain/map/visibleScene';

const NO_ITEMS: MapItem[] = [];

function toItemLines({ subject }: MapItem): MapLine[] {
  return subject.type === 'disruption'
    ? toDisruptionLines(subject.ranked.disruption)
    : [];
}

export function useMapScene(
  items: MapItem[],
  selectedId: string | null,
  viewport: Viewport
): VisibleScene & { lines: MapLine[] } {
  // The pins follow the map's first frame, and a layer's switch.
  const deferredItems = useDeferredValue(items, NO_ITEMS);
  const sceneIndex = useMemo(
    () => buildSceneIndex(deferredItems, selectedId),
    [deferredItems, selectedId]
  );
  return useMemo(() => {
    const scene = buildVisibleScene(sceneIndex, viewport);
    return { ...scene, lines: scene.lineItems.flatMap(toItemLines) };
  }, [sceneIndex, viewport]);
}
