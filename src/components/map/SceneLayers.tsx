// The offline map's lines and markers. During a pan they keep their layout and
// are translated together, so that a frame updates one view and not hundreds.

import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { measureCentreOffset, type Viewport } from '../../domain/map/viewport';
import { useSettledValue } from '../../hooks/useSettledValue';
import type { MapRendererProps } from '../../services/appDependencies';
import { LineLayer } from './LineLayer';
import { MarkerLayer } from './MarkerLayer';
import type { MapCamera } from './useMapCamera';

const PAN_MARGIN_PIXELS = 120;
/** A pan changes the zoom by rounding errors only. */
const MAX_ZOOM_ERROR = 1e-6;

interface Props {
  map: MapRendererProps;
  camera: MapCamera;
}

function isShortPan(from: Viewport, to: Viewport): boolean {
  const { x, y } = measureCentreOffset(from, to);
  return (
    Math.abs(from.zoom - to.zoom) < MAX_ZOOM_ERROR &&
    Math.hypot(x, y) < PAN_MARGIN_PIXELS
  );
}

export function SceneLayers({ map, camera }: Props): ReactElement {
  const { viewport, isMoving } = camera;
  const heldViewport = useSettledValue(
    viewport,
    held => isMoving && isShortPan(held, viewport)
  );
  // At rest there is no margin, so that no hidden marker can take the focus.
  const margin = isMoving ? PAN_MARGIN_PIXELS : 0;
  const layoutViewport = useMemo(
    () => ({
      ...heldViewport,
      width: heldViewport.width + 2 * margin,
      height: heldViewport.height + 2 * margin,
    }),
    [heldViewport, margin]
  );
  const { x, y } = measureCentreOffset(heldViewport, viewport);
  const transform = [{ translateX: x }, { translateY: y }];

  return (
    <View style={[styles.layers, { margin: -margin, transform }]}>
      <LineLayer lines={map.lines} viewport={layoutViewport} />
      <MarkerLayer
        markers={map.markers}
        userPosition={map.userPosition}
        viewport={layoutViewport}
        onMarkerPress={map.onMarkerPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
