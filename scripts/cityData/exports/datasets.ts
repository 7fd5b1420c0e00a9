// The City's datasets that the builder reads, and their required columns.

import { wktToGeoJSON } from 'betterknown';
import type { Geometry } from 'geojson';
import { z } from 'zod';
import type { LonLat } from '../../../src/domain/geometry/coordinates';
import type { Polygons } from '../citySource';

const text = z.string().transform(value => value.replace(/\s+/g, ' ').trim());
const upperCaseText = text.transform(value => value.toUpperCase());

// The exports write 1042.5 as "1,042.5".
const decimal = z
  .string()
  .regex(/^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/, 'expected a number like 1,042.5')
  .transform(value => Number(value.replaceAll(',', '')));

function parseWkt(wkt: string): Geometry | null {
  try {
    return wktToGeoJSON(wkt);
  } catch {
    return null;
  }
}

function isNearWinnipeg([lon, lat]: LonLat): boolean {
  return lon > -98.5 && lon < -96 && lat > 49 && lat < 51;
}

/** Accepts the WKT of `type` or its Multi form, and returns the parts. */
function buildGeometrySchema<Part>(
  type: 'Point' | 'LineString' | 'Polygon',
  listPositions: (parts: Part[]) => LonLat[]
): z.ZodType<Part[], string> {
  return z
    .string()
    .transform(wkt => {
      const geometry = parseWkt(wkt);
      if (!geometry?.type.endsWith(type) || !('coordinates' in geometry)) {
        return [];
      }
      const { coordinates } = geometry;
      return (geometry.type === type ? [coordinates] : coordinates) as Part[];
    })
    .refine(parts => listPositions(parts).length > 0, `expected a WKT ${type}`)
    .refine(
      parts => listPositions(parts).every(isNearWinnipeg),
      'expected longitude and latitude near Winnipeg'
    );
}

const points = buildGeometrySchema<LonLat>('Point', parts => parts);
const lines = buildGeometrySchema<LonLat[]>('LineString', parts =>
  parts.flat()
);
const polygons = buildGeometrySchema<Polygons[number]>('Polygon', parts =>
  parts.flat(2)
);

// An interval, in metres, of the route that a name and a qualifier identify.
const routeInterval = z.object({
  'Street Name': text,
  'Street Qualifier': text,
  'Begin Measure': decimal,
  'End Measure': decimal,
});

export type RouteInterval = z.output<typeof routeInterval>;

export const DATASETS = {
  cityLimit: {
    id: '2nyq-f444',
    title: 'city limit',
    rowSchema: z.object({ the_geom: polygons }),
  },
  plowZones: {
    id: '39ur-higg',
    title: 'plow zones',
    rowSchema: z.object({ 'Plow Zone': text, the_geom: polygons }),
  },
  speedLimits: {
    id: 'j5wn-5wz7',
    title: 'speed limits',
    rowSchema: routeInterval.extend({
      'Speed Limit': z.union([z.literal(''), decimal]),
    }),
  },
  blocks: {
    id: 'sr8r-ehr3',
    title: 'block segments',
    rowSchema: routeInterval.extend({
      'Street Class': text,
      Oneway: z.enum(['', '0', '1', '2']),
    }),
  },
  segments: {
    id: 'jwfi-vjqw',
    title: 'street segments',
    rowSchema: routeInterval.extend({ Location: lines }),
  },
  addresses: {
    id: 'cam2-ii3u',
    title: 'addresses',
    rowSchema: z.object({
      'Street Number': decimal.pipe(z.int().nonnegative()),
      'Street Number Suffix': upperCaseText,
      'Street Name': upperCaseText.pipe(z.string().min(1, 'expected a name')),
      'Street Type': upperCaseText,
      'Street Direction': upperCaseText,
      Neighbourhood: text,
      Point: points,
      'Plow Zone': upperCaseText,
    }),
  },
};

export type DatasetName = keyof typeof DATASETS;

export type DatasetRow<Name extends DatasetName> = z.output<
  (typeof DATASETS)[Name]['rowSchema']
>;
