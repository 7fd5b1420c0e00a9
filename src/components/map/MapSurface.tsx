// Draws a scene through a camera, and moves that camera with gestures.

import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapRendererProps } from '../../services/appDependencies';
import { mapColors } from '../../theme/theme';
import { buildMoveGesture, buildPressGesture } from './mapGestures';
import { SceneLayers } from './SceneLayers';
import type { MapCamera } from './useMapCamera';

interface Props {
  map: MapRendererProps;
  camera: MapCamera;
  /** Drawn beneath the lines and markers. */
  basemap?: ReactNode;
}

export function MapSurface({ map, camera, basemap }: Props): ReactElement {
  const { isMeasured, controls, onLayout } = camera;
  const { onPress, onLongPress } = map;
  const moveGesture = useMemo(() => buildMoveGesture(controls), [controls]);
  const pressGesture = useMemo(
    () => buildPressGesture(controls, { onPress, onLongPress }),
    [controls, onPress, onLongPress]
  );

  const scene = (
    <View style={[styles.scene, !isMeasured && styles.transparent]}>
      {basemap}
      <SceneLayers map={map} camera={camera} />
    </View>
  );

  if (!map.isInteractive) {
    return (
      <View aria-hidden onLayout={onLayout} style={[styles.map, styles.inert]}>
        {scene}
      </View>
    );
  }
  return (
    <GestureDetector gesture={moveGesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.map}>
        <GestureDetector gesture={pressGesture}>
          <View collapsable={false} style={styles.background} />
        </GestureDetector>
        {scene}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  inert: { pointerEvents: 'none' },
  background: {
    position: 'absolute',
    inset: 0,
    backgroundColor: mapColors.land,
  },
  scene: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  transparent: { opacity: 0 },
});
