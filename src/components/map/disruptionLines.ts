// The lines that draw a disruption's extent on the dark map.

import type { Disruption } from '../../domain/disruptions/disruption';
import { getDisruptionKind } from '../../domain/disruptions/disruptionMarker';
import { getGeometryParts } from '../../domain/geometry/coordinates';
import type { MapLine } from '../../domain/map/mapScene';
import { darkTheme } from '../../theme/theme';
import { DISRUPTION_STYLES } from '../DisruptionTile';

export function toDisruptionLines(disruption: Disruption): MapLine[] {
  const { tone } = DISRUPTION_STYLES[getDisruptionKind(disruption)];
  const parts = disruption.geometry
    ? getGeometryParts(disruption.geometry)
    : [];
  return parts
    .filter(part => part.length > 1)
    .map((coordinates, index) => ({
      id: `${disruption.id}:${index}`,
      coordinates,
      color: darkTheme.tones[tone].text,
    }));
}
