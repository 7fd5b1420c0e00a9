// Draws the city database's streets and the rivers on a canvas. Drawing is slow,
// so between drawings a CSS transform keeps the canvas aligned with the map.

import clamp from 'lodash-es/clamp';
import {
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useDependencies } from '../../src/context/DependenciesContext';
import {
  measureCentreOffset,
  type Viewport,
} from '../../src/domain/map/viewport';
import { mapColors } from '../../src/theme/theme';
import {
  type Basemap,
  convertWorldToPath,
  loadBasemap,
  PATH_ZOOM,
  TILE_SIZE,
} from './basemapTiles';

const OVERSCAN_PIXELS = 160;
const REDRAW_DELAY_MS = 150;

interface Props {
  viewport: Viewport;
}

function drawBasemap(
  context: CanvasRenderingContext2D,
  { rivers, tiles }: Basemap,
  viewport: Viewport
): void {
  const { width, height } = viewport;
  const scale = 2 ** (viewport.zoom - PATH_ZOOM);
  const centre = convertWorldToPath(viewport.centre);
  const visibleTiles = tiles.filter(
    tile =>
      Math.abs(tile.centre.x - centre.x) < width / 2 / scale + TILE_SIZE &&
      Math.abs(tile.centre.y - centre.y) < height / 2 / scale + TILE_SIZE
  );

  function strokePaths(paths: Path2D[], color: string, pixels: number): void {
    context.strokeStyle = color;
    context.lineWidth = pixels / scale;
    paths.forEach(path => context.stroke(path));
  }

  context.reset();
  context.scale(devicePixelRatio, devicePixelRatio);
  context.translate(width / 2, height / 2);
  context.scale(scale, scale);
  context.translate(-centre.x, -centre.y);
  // Round ends are costly, and invisible on thin lines.
  context.lineCap = scale > 1 ? 'round' : 'butt';
  context.lineJoin = scale > 1 ? 'round' : 'bevel';
  strokePaths([rivers], mapColors.water, Math.max(3, 20 * scale));
  strokePaths(
    visibleTiles.map(tile => tile.streets),
    mapColors.street,
    clamp(1.9 * scale ** 0.75, 0.35, 14)
  );
  strokePaths(
    visibleTiles.map(tile => tile.arterials),
    mapColors.arterial,
    clamp(3 * scale ** 0.5, 0.7, 18)
  );
}

/** Follows `viewport` when it pauses, or has moved too far to wait for that. */
function useDrawnViewport(viewport: Viewport): Viewport {
  const [drawnViewport, setDrawnViewport] = useState(viewport);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnViewport(viewport), REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [viewport]);

  const offset = measureCentreOffset(drawnViewport, viewport);
  if (Math.max(Math.abs(offset.x), Math.abs(offset.y)) > OVERSCAN_PIXELS) {
    setDrawnViewport(viewport);
  }
  return drawnViewport;
}

export function BasemapCanvas({ viewport }: Props): ReactElement {
  const { cityDatabase } = useDependencies();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [basemap, setBasemap] = useState<Basemap | null>(null);
  const drawnViewport = useDrawnViewport(viewport);
  const width = drawnViewport.width + 2 * OVERSCAN_PIXELS;
  const height = drawnViewport.height + 2 * OVERSCAN_PIXELS;

  useEffect(() => {
    loadBasemap(cityDatabase).then(setBasemap);
  }, [cityDatabase]);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context && basemap) {
      drawBasemap(context, basemap, { ...drawnViewport, width, height });
    }
  }, [basemap, drawnViewport, height, width]);

  const { x, y } = measureCentreOffset(drawnViewport, viewport);
  const scale = 2 ** (viewport.zoom - drawnViewport.zoom);
  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      width={Math.round(width * devicePixelRatio)}
      height={Math.round(height * devicePixelRatio)}
      style={{
        position: 'absolute',
        left: (viewport.width - width) / 2,
        top: (viewport.height - height) / 2,
        width,
        height,
        transform: `translate(${x}px, ${y}px) scale(${scale})`,
        willChange: 'transform',
        pointerEvents: 'none',
      }}
    />
  );
}
