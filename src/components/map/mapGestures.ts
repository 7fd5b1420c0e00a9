// The offline map's gestures. They run on the JavaScript thread, because each
// one changes React state.

import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  panViewport,
  unprojectFromPixel,
  zoomViewport,
} from '../../domain/map/viewport';
import type { MapRendererProps } from '../../services/appDependencies';
import type { CameraControls } from './useMapCamera';

/** A released drag continues for the distance that it covers in this time. */
const INERTIA_SECONDS = 0.1;
const MAX_TAP_DISTANCE = 12;

/** Drag and pinch, which may start on a marker. */
export function buildMoveGesture(controls: CameraControls): ComposedGesture {
  const { getViewport, jumpTo, animateTo, reportRegion } = controls;
  const drag = Gesture.Pan()
    .withTestId('map-drag')
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      jumpTo(panViewport(getViewport(), { x: changeX, y: changeY }))
    )
    .onEnd(({ velocityX, velocityY }) =>
      animateTo(
        panViewport(getViewport(), {
          x: velocityX * INERTIA_SECONDS,
          y: velocityY * INERTIA_SECONDS,
        })
      )
    );
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      jumpTo(zoomViewport(getViewport(), Math.log2(scaleChange), { x, y }))
    )
    .onEnd(() => reportRegion());
  return Gesture.Simultaneous(drag, pinch);
}

/** Tap, double tap and long press, which apply between the markers. */
export function buildPressGesture(
  { getViewport, animateTo }: CameraControls,
  { onPress, onLongPress }: Pick<MapRendererProps, 'onPress' | 'onLongPress'>
): ComposedGesture {
  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(pixel => animateTo(zoomViewport(getViewport(), 1, pixel)));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => onPress?.());
  const longPress = Gesture.LongPress()
    .withTestId('map-long-press')
    .runOnJS(true)
    .onStart(pixel => onLongPress?.(unprojectFromPixel(getViewport(), pixel)));
  return Gesture.Race(longPress, Gesture.Exclusive(doubleTap, tap));
}
