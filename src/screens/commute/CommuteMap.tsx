// A commute's small map: its line, the way around, and its main disruptions.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toDisruptionLines } from '../../components/map/disruptionLines';
import { FittedMap } from '../../components/map/FittedMap';
import {
  type ScanItem,
  selectKeyItems,
} from '../../domain/commutes/scanCommute';
import { getDisruptionKind } from '../../domain/disruptions/disruptionMarker';
import { toCoordinates } from '../../domain/geometry/coordinates';
import type { MapLine, MapMarker } from '../../domain/map/mapScene';
import type { NamedPoint } from '../../domain/places/place';
import type { CommuteScan } from '../../hooks/useCommuteScan';
import { darkTheme } from '../../theme/theme';

export const COMMUTE_MAP_HEIGHT = 180;

/** More pins than this hide the line on so small a map. */
const MAX_PIN_COUNT = 3;

interface Props {
  scan: CommuteScan;
  origin: NamedPoint;
  destination: NamedPoint;
}

function toEndMarker(
  kind: 'origin' | 'destination',
  { lat, lon, label }: NamedPoint
): MapMarker {
  return { id: kind, kind, label, lat, lon };
}

function toItemMarkers({ disruption, approach }: ScanItem): MapMarker[] {
  const { id, title: label } = disruption;
  const kind = getDisruptionKind(disruption);
  return approach
    ? [{ id, kind, label, ...toCoordinates(approach.position) }]
    : [];
}

export function CommuteMap({ scan, origin, destination }: Props): ReactElement {
  const { line, detour, items } = scan;
  const { accent, clear } = darkTheme.tones;
  const pinnedItems = selectKeyItems(items, MAX_PIN_COUNT);
  const detourLines: MapLine[] = detour?.line
    ? [
        {
          id: 'detour',
          coordinates: detour.line,
          color: clear.text,
          isDashed: true,
        },
      ]
    : [];

  return (
    <View aria-hidden style={styles.map}>
      <FittedMap
        markers={[
          toEndMarker('origin', origin),
          toEndMarker('destination', destination),
          ...pinnedItems.flatMap(toItemMarkers),
        ]}
        lines={[
          ...detourLines,
          { id: 'route', coordinates: line, color: accent.text },
          ...pinnedItems
            .filter(item => item.isOnRoute)
            .flatMap(item => toDisruptionLines(item.disruption)),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: COMMUTE_MAP_HEIGHT, pointerEvents: 'none' },
});
