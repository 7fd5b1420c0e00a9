// How a disruption is classified and positioned on a map.

import { getGeometryParts, toCoordinates } from '../geometry/coordinates';
import type { MapMarker, MarkerKind } from '../map/mapScene';
import type { Disruption } from './disruption';

export type DisruptionKind = Extract<
  MarkerKind,
  | 'full_closure'
  | 'lane_closure'
  | 'sidewalk_closure'
  | 'traffic_event'
  | 'reroute'
>;

export function getDisruptionKind(disruption: Disruption): DisruptionKind {
  if (disruption.source === 'transit') {
    return 'reroute';
  }
  if (disruption.type === 'traffic_event') {
    return 'traffic_event';
  }
  if (disruption.severity === 3) {
    return 'full_closure';
  }
  return disruption.isSidewalkOnly ? 'sidewalk_closure' : 'lane_closure';
}

/** The pin sits on the geometry, midway along it. No geometry means no pin. */
export function toDisruptionMarker(disruption: Disruption): MapMarker | null {
  const parts = disruption.geometry
    ? getGeometryParts(disruption.geometry)
    : [];
  const part = parts[Math.floor(parts.length / 2)] ?? [];
  const before = part[Math.floor((part.length - 1) / 2)];
  const after = part[Math.floor(part.length / 2)];
  if (!before || !after) {
    return null;
  }
  return {
    id: disruption.id,
    kind: getDisruptionKind(disruption),
    label: `${disruption.title}, ${disruption.summary}`,
    ...toCoordinates([(before[0] + after[0]) / 2, (before[1] + after[1]) / 2]),
  };
}
