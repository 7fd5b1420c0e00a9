// The offline map's viewport, and the operations that move it.

import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapRegion } from '../../domain/map/mapScene';
import {
  fitViewport,
  getVisibleRegion,
  interpolateViewport,
  type Viewport,
} from '../../domain/map/viewport';
import type { MapRendererProps } from '../../services/appDependencies';
import { MOTION_DURATION_MS } from '../../theme/theme';
import { useMapSize } from './useMapSize';

/** Its identity is stable, so gestures can be built from it once. */
export interface CameraControls {
  getViewport(): Viewport;
  /** Applies one step of a gesture, without reporting the region. */
  jumpTo(viewport: Viewport): void;
  /** Moves to `viewport`, then reports the region. */
  animateTo(viewport: Viewport): void;
  reportRegion(): void;
}

export interface MapCamera {
  viewport: Viewport;
  isMeasured: boolean;
  /** True from a move's first step until its region is reported. */
  isMoving: boolean;
  controls: CameraControls;
  onLayout(event: LayoutChangeEvent): void;
}

export function useMapCamera({
  ref,
  initialRegion,
  isInteractive,
  onRegionChange,
}: MapRendererProps): MapCamera {
  const { size, isMeasured, onLayout } = useMapSize();
  const isAnimated = !useReducedMotion() && isInteractive && isMeasured;
  // The state is a region, so that a change of size fits the same area again.
  const [region, setRegion] = useState(initialRegion);
  const [isMoving, setIsMoving] = useState(false);
  // Several gesture events can arrive between two renders.
  const regionRef = useRef(region);
  const frameIdRef = useRef(0);
  const inputsRef = useRef({ size, isAnimated, onRegionChange });
  useLayoutEffect(() => {
    inputsRef.current = { size, isAnimated, onRegionChange };
  });
  useEffect(() => () => cancelAnimationFrame(frameIdRef.current), []);

  const [controls, handle] = useMemo(() => {
    const getViewport = (): Viewport =>
      fitViewport(regionRef.current, inputsRef.current.size);

    function reportRegion(): void {
      setIsMoving(false);
      inputsRef.current.onRegionChange?.(getVisibleRegion(getViewport()));
    }

    function jumpToRegion(target: MapRegion): void {
      cancelAnimationFrame(frameIdRef.current);
      regionRef.current = target;
      setRegion(target);
      setIsMoving(true);
    }

    function moveToRegion(target: MapRegion): void {
      const from = getViewport();
      const to = fitViewport(target, from);
      const startTime = Date.now();
      const drawFrame = (): void => {
        const progress = (Date.now() - startTime) / MOTION_DURATION_MS;
        if (progress >= 1 || !inputsRef.current.isAnimated) {
          jumpToRegion(target);
          reportRegion();
          return;
        }
        const easedProgress = 1 - (1 - progress) ** 2;
        jumpToRegion(
          getVisibleRegion(interpolateViewport(from, to, easedProgress))
        );
        frameIdRef.current = requestAnimationFrame(drawFrame);
      };
      drawFrame();
    }

    const cameraControls: CameraControls = {
      getViewport,
      reportRegion,
      jumpTo: target => jumpToRegion(getVisibleRegion(target)),
      animateTo: target => moveToRegion(getVisibleRegion(target)),
    };
    return [cameraControls, { moveToRegion }] as const;
  }, []);
  useImperativeHandle(ref, () => handle, [handle]);

  const viewport = useMemo(() => fitViewport(region, size), [region, size]);
  return { viewport, isMeasured, isMoving, controls, onLayout };
}
