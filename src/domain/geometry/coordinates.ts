// Coordinate types. Records use `{lat, lon}`; geometries use GeoJSON order.

export interface Coordinates {
  lat: number;
  lon: number;
}

/** A GeoJSON position: longitude, then latitude. */
export type LonLat = [lon: number, lat: number];

export type Geometry =
  | { type: 'Point'; coordinates: LonLat }
  | { type: 'MultiPoint'; coordinates: LonLat[] }
  | { type: 'LineString'; coordinates: LonLat[] }
  | { type: 'MultiLineString'; coordinates: LonLat[][] };

/** Portage and Main. */
export const CITY_CENTRE: Coordinates = { lat: 49.8954, lon: -97.1385 };

export function toLonLat({ lat, lon }: Coordinates): LonLat {
  return [lon, lat];
}

export function toCoordinates([lon, lat]: LonLat): Coordinates {
  return { lat, lon };
}

/** Returns the connected parts of `geometry`; a point is a one-vertex part. */
export function getGeometryParts(geometry: Geometry): LonLat[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map(position => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
  }
}
