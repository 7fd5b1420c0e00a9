// The Web Mercator projection, and a viewport's conversions to and from pixels.

import clamp from 'lodash-es/clamp';
import type { Coordinates } from '../geometry/coordinates';
import type { MapRegion } from './mapScene';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size {
  /** In world units: 0 to 1 from the north-west corner of the world. */
  centre: Point;
  /** Google's scale: the world is 256 × 2^zoom pixels wide. */
  zoom: number;
}

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;

/** A renderer that was sent to zoom 14 can report 13.999. */
const ZOOM_TOLERANCE = 0.05;
const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectToWorld({ lat, lon }: Coordinates): Point {
  const mercatorY = Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE));
  return { x: lon / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): Coordinates {
  const mercatorY = (0.5 - y) * 2 * Math.PI;
  return {
    lat: Math.asin(Math.tanh(mercatorY)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

/** Returns the width of the world in pixels at `zoom`. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the whole zoom level at or below the viewport's zoom. */
export function getZoomLevel({ zoom }: Viewport): number {
  return Math.floor(zoom + ZOOM_TOLERANCE);
}

function getCentrePixel({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

export function projectToPixel(
  { centre, zoom, width, height }: Viewport,
  position: Coordinates
): Point {
  const { x, y } = projectToWorld(position);
  const worldSize = getWorldSize(zoom);
  return {
    x: (x - centre.x) * worldSize + width / 2,
    y: (y - centre.y) * worldSize + height / 2,
  };
}

export function convertPixelToWorld(
  { centre, zoom, width, height }: Viewport,
  { x, y }: Point
): Point {
  const worldSize = getWorldSize(zoom);
  return {
    x: centre.x + (x - width / 2) / worldSize,
    y: centre.y + (y - height / 2) / worldSize,
  };
}

export function unprojectFromPixel(
  viewport: Viewport,
  pixel: Point
): Coordinates {
  return unprojectFromWorld(convertPixelToWorld(viewport, pixel));
}

export function containsPixel(
  size: Size,
  pixel: Point,
  margin: number
): boolean {
  return (
    pixel.x >= -margin &&
    pixel.x <= size.width + margin &&
    pixel.y >= -margin &&
    pixel.y <= size.height + margin
  );
}

export function buildViewport(
  position: Coordinates,
  zoom: number,
  { width, height }: Size
): Viewport {
  return { centre: projectToWorld(position), zoom, width, height };
}

/** Returns the viewport of `size` with the highest zoom that shows `region`. */
export function fitViewport(region: MapRegion, size: Size): Viewport {
  const { lat, lon, latDelta, lonDelta } = region;
  const northWest = projectToWorld({
    lat: lat + latDelta / 2,
    lon: lon - lonDelta / 2,
  });
  const southEast = projectToWorld({
    lat: lat - latDelta / 2,
    lon: lon + lonDelta / 2,
  });
  const worldSize = Math.min(
    size.width / (southEast.x - northWest.x),
    size.height / (southEast.y - northWest.y)
  );
  return {
    width: size.width,
    height: size.height,
    centre: {
      x: (northWest.x + southEast.x) / 2,
      y: (northWest.y + southEast.y) / 2,
    },
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, MAX_ZOOM),
  };
}

/** The inverse of `fitViewport`. */
export function getVisibleRegion(viewport: Viewport): MapRegion {
  const northWest = unprojectFromPixel(viewport, { x: 0, y: 0 });
  const southEast = unprojectFromPixel(viewport, {
    x: viewport.width,
    y: viewport.height,
  });
  return {
    lat: (northWest.lat + southEast.lat) / 2,
    lon: (northWest.lon + southEast.lon) / 2,
    latDelta: northWest.lat - southEast.lat,
    lonDelta: southEast.lon - northWest.lon,
  };
}

/** Moves the map's content by `offset` pixels, as a drag does. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    ...viewport,
    centre: {
      x: clamp(viewport.centre.x - offset.x / worldSize, 0, 1),
      y: clamp(viewport.centre.y - offset.y / worldSize, 0, 1),
    },
  };
}

/** Returns the pixels from the centre of `viewport` to that of `other`. */
export function measureCentreOffset(
  other: Viewport,
  viewport: Viewport
): Point {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (other.centre.x - viewport.centre.x) * worldSize,
    y: (other.centre.y - viewport.centre.y) * worldSize,
  };
}

/** Pans `viewport` so that `position` is drawn at `pixel`. */
export function alignViewport(
  viewport: Viewport,
  position: Coordinates,
  pixel: Point
): Viewport {
  const { x, y } = projectToPixel(viewport, position);
  return panViewport(viewport, { x: pixel.x - x, y: pixel.y - y });
}

/** Changes the zoom by `zoomDelta`; the position at `focalPixel` stays fixed. */
export function zoomViewport(
  viewport: Viewport,
  zoomDelta: number,
  focalPixel: Point = getCentrePixel(viewport)
): Viewport {
  const zoom = clamp(viewport.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return alignViewport(
    { ...viewport, zoom },
    unprojectFromPixel(viewport, focalPixel),
    focalPixel
  );
}

/**
 * Returns the viewport at `progress` (0 to 1) between two others. The scale
 * changes linearly with the centre, so every position moves in a straight line.
 */
export function interpolateViewport(
  from: Viewport,
  to: Viewport,
  progress: number
): Viewport {
  const interpolate = (start: number, end: number): number =>
    start + (end - start) * progress;
  return {
    ...to,
    centre: {
      x: interpolate(from.centre.x, to.centre.x),
      y: interpolate(from.centre.y, to.centre.y),
    },
    zoom: -Math.log2(interpolate(2 ** -from.zoom, 2 ** -to.zoom)),
  };
}
