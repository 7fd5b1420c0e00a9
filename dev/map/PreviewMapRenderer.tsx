// The preview's map: the app's offline map over drawn streets, with wheel zoom.

import debounce from 'lodash-es/debounce';
import {
  type ReactElement,
  type MouseEvent,
  useMemo,
  useRef,
  type WheelEvent,
} from 'react';
import { MapSurface } from '../../src/components/map/MapSurface';
import { useMapCamera } from '../../src/components/map/useMapCamera';
import { zoomViewport } from '../../src/domain/map/viewport';
import type { MapRendererProps } from '../../src/services/appDependencies';
import { BasemapCanvas } from './BasemapCanvas';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;
/** A wheel has no end event, so a pause of this length ends the gesture. */
const WHEEL_IDLE_MS = 120;
const MAX_CLICK_DISTANCE = 10;

export function PreviewMapRenderer(props: MapRendererProps): ReactElement {
  const camera = useMapCamera(props);
  const { controls, isMeasured, viewport } = camera;
  const reportRegionWhenIdle = useMemo(
    () => debounce(controls.reportRegion, WHEEL_IDLE_MS),
    [controls]
  );

  const pointerDownRef = useRef({ x: 0, y: 0 });

  // A phone cancels a marker's press when a drag starts. A browser sends a click.
  function stopClickAfterDrag(event: MouseEvent): void {
    const { x, y } = pointerDownRef.current;
    const distance = Math.hypot(event.clientX - x, event.clientY - y);
    const isFromPointer = event.detail > 0;
    if (isFromPointer && distance > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }

  function zoomWithWheel(event: WheelEvent): void {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    controls.jumpTo(
      zoomViewport(
        controls.getViewport(),
        -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL,
        { x: event.clientX - left, y: event.clientY - top }
      )
    );
    reportRegionWhenIdle();
  }

  return (
    <div
      onWheel={props.isInteractive ? zoomWithWheel : undefined}
      onPointerDownCapture={({ clientX: x, clientY: y }) => {
        pointerDownRef.current = { x, y };
      }}
      onClickCapture={stopClickAfterDrag}
      style={{ display: 'flex', flex: 1, minHeight: 0 }}
    >
      <MapSurface
        map={props}
        camera={camera}
        basemap={isMeasured && <BasemapCanvas viewport={viewport} />}
      />
    </div>
  );
}
