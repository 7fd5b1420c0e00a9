// The things that the Map tab shows, each with its layer, pin and extent.

import type {
  DisruptionSource,
  RankedDisruption,
} from '../disruptions/disruption';
import { toDisruptionMarker } from '../disruptions/disruptionMarker';
import type { MajorEvent } from '../events/cityEvent';
import { measureEventDistance } from '../events/eventDistance';
import {
  type Coordinates,
  type Geometry,
  getGeometryParts,
  toLonLat,
} from '../geometry/coordinates';
import { measureDistance } from '../geometry/distance';
import type { Camera } from '../highways/camera';
import type { Place } from '../places/place';
import type { MapLayer } from '../preferences';
import { type Bounds, getBounds } from './fitRegion';
import type { MapMarker } from './mapScene';
import { unprojectFromPixel, type Viewport } from './viewport';

type MapSubject =
  | { type: 'disruption'; ranked: RankedDisruption }
  | { type: 'camera'; camera: Camera }
  | { type: 'event'; event: MajorEvent }
  | { type: 'place'; place: Place };

export interface MapItem extends MapMarker {
  layer: MapLayer;
  /** Contains the pin and the item's lines. */
  bounds: Bounds;
  subject: MapSubject;
}

export interface MapSources {
  ranked: RankedDisruption[];
  cameras: Camera[];
  events: MajorEvent[];
  places: Place[];
  homePlaceId: string | null;
}

function buildItem(
  marker: MapMarker,
  layer: MapLayer,
  subject: MapSubject,
  geometry?: Geometry | null
): MapItem {
  const parts = geometry ? getGeometryParts(geometry) : [];
  const linePositions = parts.filter(part => part.length > 1).flat();
  const bounds = getBounds([toLonLat(marker), ...linePositions]);
  return { ...marker, layer, subject, bounds };
}

function toDisruptionItem(ranked: RankedDisruption): MapItem | null {
  const marker = toDisruptionMarker(ranked.disruption);
  return (
    marker &&
    buildItem(
      marker,
      marker.kind === 'reroute' ? 'reroutes' : 'closures',
      { type: 'disruption', ranked },
      ranked.disruption.geometry
    )
  );
}

function toEventItem(event: MajorEvent): MapItem | null {
  const { id, lat, lon, title, venue } = event;
  if (lat === null || lon === null) {
    return null;
  }
  return buildItem(
    { id, lat, lon, kind: 'event', label: `${title}, event, ${venue}` },
    'events',
    { type: 'event', event }
  );
}

function toCameraItem(camera: Camera): MapItem {
  const { id, lat, lon, name } = camera;
  return buildItem(
    { id, lat, lon, kind: 'camera', label: `${name}, camera` },
    'cameras',
    { type: 'camera', camera }
  );
}

function toPlaceItem(place: Place, isHome: boolean): MapItem {
  const { id, lat, lon, label } = place;
  const kind = isHome ? 'home' : 'place';
  return buildItem(
    { id, lat, lon, kind, label: `${label}, saved place` },
    'places',
    { type: 'place', place }
  );
}

/** Omits whatever has no location. */
export function buildMapItems(sources: MapSources): MapItem[] {
  const { ranked, cameras, events, places, homePlaceId } = sources;
  return [
    ...ranked.map(toDisruptionItem),
    ...events.map(toEventItem),
    ...cameras.map(toCameraItem),
    ...places.map(place => toPlaceItem(place, place.id === homePlaceId)),
  ].filter(item => item !== null);
}

/** Includes an item whose line reaches the view while its pin is outside. */
export function listItemsInView(
  items: MapItem[],
  viewport: Viewport,
  marginPixels = 0
): MapItem[] {
  const { lat: north, lon: west } = unprojectFromPixel(viewport, {
    x: -marginPixels,
    y: -marginPixels,
  });
  const { lat: south, lon: east } = unprojectFromPixel(viewport, {
    x: viewport.width + marginPixels,
    y: viewport.height + marginPixels,
  });
  return items.filter(
    ({ bounds }) =>
      bounds.west <= east &&
      bounds.east >= west &&
      bounds.south <= north &&
      bounds.north >= south
  );
}

/** Measures to an item's lines where it has any, and otherwise to its pin. */
export function measureItemDistance(
  position: Coordinates,
  item: MapItem
): number | null {
  switch (item.subject.type) {
    case 'disruption':
      return item.subject.ranked.distanceMetres;
    case 'event':
      return measureEventDistance(position, item.subject.event);
    case 'camera':
    case 'place':
      return measureDistance(position, item);
  }
}

/** Returns the provider to credit; the user's own places have none. */
export function getItemSource({ subject }: MapItem): DisruptionSource | null {
  switch (subject.type) {
    case 'disruption':
      return subject.ranked.disruption.source;
    case 'camera':
      return 'province';
    case 'event':
      return 'city';
    case 'place':
      return null;
  }
}
