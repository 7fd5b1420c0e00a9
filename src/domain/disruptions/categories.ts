// The groups behind the filter chips, and the name of each disruption type.

import type { DisruptionType } from './disruption';

export type DisruptionCategory = 'roads' | 'transit' | 'parking';

export const CATEGORY_BY_TYPE: Record<DisruptionType, DisruptionCategory> = {
  road_closure: 'roads',
  street_closure: 'roads',
  lane_closure: 'roads',
  traffic_event: 'roads',
  transit_reroute: 'transit',
  transit_delay: 'transit',
  parking_ban: 'parking',
  snow_route: 'parking',
};

export const TYPE_LABELS: Record<DisruptionType, string> = {
  road_closure: 'Road closure',
  street_closure: 'Street closure',
  lane_closure: 'Partial closure',
  traffic_event: 'Traffic event',
  transit_reroute: 'Transit reroute',
  transit_delay: 'Transit delay',
  parking_ban: 'Parking ban',
  snow_route: 'Winter route ban',
};
