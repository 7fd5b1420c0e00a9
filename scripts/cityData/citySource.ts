// The parsed input of the city database writer. The official exports and the
// demo city both take this form.

import type {
  Coordinates,
  LonLat,
} from '../../src/domain/geometry/coordinates';
import type { CalendarDate } from '../../src/domain/time/winnipegTime';
import type {
  TransitRoute,
  TransitStop,
} from '../../src/domain/transit/transitNetwork';

/** GeoJSON MultiPolygon coordinates: polygons, rings, positions. */
export type Polygons = LonLat[][][];

/** Text is in the City's spelling: upper case, and '' where absent. */
export interface SourceAddress extends Coordinates {
  streetNumber: number;
  numberSuffix: string;
  /** "ST MARYS" */
  streetName: string;
  /** "RD" */
  streetType: string;
  /** "E" */
  streetDirection: string;
  /** "The Maples" */
  neighbourhood: string;
  plowZone: string;
}

/** A street segment, joined to its block and speed limit. */
export interface SourceSegment {
  /** Display spelling: "St Mary's Rd". */
  streetName: string;
  /** "A", "B", "Transit_Walk", "Railway" and others. */
  qualifier: string;
  /** "Local", "Arterial" and others; '' where no block matches. */
  streetClass: string;
  /** The legal direction of travel relative to the order of `line`. */
  travelDirection: 'both' | 'forward' | 'backward';
  speedLimitKmh: number | null;
  line: LonLat[];
}

export interface SourceLandmark {
  name: string;
  /** Other names that residents type. */
  aliases: string[];
  /** The civic address that locates it: "300 PORTAGE AVE". */
  address: string;
}

export interface SourcePattern {
  routeId: string;
  directionId: number;
  headsign: string;
  tripCount: number;
  stopIds: string[];
  shape: LonLat[];
}

export interface SourceTransit {
  routes: TransitRoute[];
  stops: TransitStop[];
  patterns: SourcePattern[];
}

export interface CitySource {
  dataDate: CalendarDate;
  cityLimit: Polygons;
  plowZones: { zone: string; polygons: Polygons }[];
  addresses: SourceAddress[];
  segments: SourceSegment[];
  landmarks: SourceLandmark[];
  transit: SourceTransit;
}
