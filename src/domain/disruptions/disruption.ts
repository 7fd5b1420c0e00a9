// The record that closures, reroutes, delays, bans and traffic events share.

import type { Geometry } from '../geometry/coordinates';
import type { IsoInstant } from '../time/winnipegTime';

export type DisruptionSource = 'city' | 'transit' | 'province';

export type DisruptionType =
  | 'road_closure'
  | 'street_closure'
  | 'lane_closure'
  | 'transit_reroute'
  | 'transit_delay'
  | 'parking_ban'
  | 'snow_route'
  | 'traffic_event';

/** 3 is a full closure, 2 a travel lane or reroute, 1 anything else. */
export type Severity = 1 | 2 | 3;

export interface Disruption {
  /** Unique across feeds: `<feed id>:<provider's key>`. */
  id: string;
  source: DisruptionSource;
  type: DisruptionType;
  title: string;
  /** The row's secondary line: "Street closed · Sargent Av to Ellice Av". */
  summary: string;
  /** The provider's full text. */
  description: string;
  routeIds: string[];
  /** Null for a city-wide item or an unknown location; never a substitute. */
  geometry: Geometry | null;
  startAt: IsoInstant;
  endAt: IsoInstant | null;
  severity: Severity;
  fetchedAt: IsoInstant;
  /** Set when the item covers the whole city, or every transit route. */
  isCityWide?: boolean;
  /** Set when nothing but a sidewalk is closed. */
  isSidewalkOnly?: boolean;
  /** Set when the provider's text says that traffic still gets through. */
  isTravelMaintained?: boolean;
  /** The listed hours of a multi-day item: "07:00–15:00". */
  dailyHours?: string;
  /** Set on a street permit for a special event. */
  isEventPermit?: boolean;
  /** The affected transit stops, which give a transit item its geometry. */
  stopIds?: string[];
}

export interface RankedDisruption {
  disruption: Disruption;
  /** Null when the disruption has no geometry. */
  distanceMetres: number | null;
  /** True when first seen in the last 24 hours. */
  isNew?: boolean;
}
