// What a map shows, independent of the renderer that draws it.

import type { Coordinates, LonLat } from '../geometry/coordinates';

/** The visible area: its centre, and its height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

export type MarkerKind =
  | 'full_closure'
  | 'lane_closure'
  | 'sidewalk_closure'
  | 'traffic_event'
  | 'reroute'
  | 'camera'
  | 'event'
  | 'home'
  | 'place'
  | 'origin'
  | 'destination'
  | 'transfer'
  | 'cluster';

export interface MapMarker extends Coordinates {
  id: string;
  kind: MarkerKind;
  /** Read by screen readers. */
  label: string;
  /** The number of pins in a cluster. */
  count?: number;
  isSelected?: boolean;
  /** True for a marker that opens nothing, on a map whose others do. */
  isInert?: boolean;
}

export interface MapLine {
  id: string;
  coordinates: LonLat[];
  color: string;
  isDashed?: boolean;
}
