// A commute on a map: its line, the way around a closure, and its disruptions.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { toDisruptionLines } from '../../components/map/disruptionLines';
import { FittedMap } from '../../components/map/FittedMap';
import {
  type ScanItem,
  sortByImportance,
} from '../../domain/commutes/scanCommute';
import { getDisruptionKind } from '../../domain/disruptions/disruptionMarker';
import { toCoordinates } from '../../domain/geometry/coordinates';
import type { MapLine, MapMarker } from '../../domain/map/mapScene';
import { removeOverlaps } from '../../domain/map/removeOverlaps';
import type { NamedPoint } from '../../domain/places/place';
import type { CommuteScan } from '../../hooks/useCommuteScan';
import { darkTheme } from '../../theme/theme';

export const SMALL_MAP_HEIGHT = 180;

/** The least distance between two pins, as a share of their bounds' diagonal. */
const SMALL_MAP_PIN_SPACING = 0.25;
const FULL_MAP_PIN_SPACING = 0.08;

interface Props {
  scan: CommuteScan;
  origin: NamedPoint;
  destination: NamedPoint;
  isFullScreen?: boolean;
}

function toEndMarker(
  kind: 'origin' | 'destination',
  { lat, lon, label }: NamedPoint
): MapMarker {
  return { id: kind, kind, label, lat, lon, isInert: true };
}

function toItemMarkers({ disruption, approach }: ScanItem): MapMarker[] {
  const { id, title: label } = disruption;
  const kind = getDisruptionKind(disruption);
  return approach
    ? [{ id, kind, label, ...toCoordinates(approach.position) }]
    : [];
}

export function CommuteMapView({
  scan: { line, detour, items },
  origin,
  destination,
  isFullScreen = false,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { accent, clear } = darkTheme.tones;
  const detourLines: MapLine[] = detour?.line
    ? [{ id: 'detour', coordinates: detour.line, color: clear.text }]
    : [];
  // Pins and lesser closures would hide the way around, so it is drawn alone.
  const pinnedItems = detour?.line ? [] : sortByImportance(items);
  const closures = detour?.line
    ? detour.closures
    : items
        .filter(item => item.isOnRoute && item.approach)
        .map(item => item.disruption);
  const spacing = isFullScreen ? FULL_MAP_PIN_SPACING : SMALL_MAP_PIN_SPACING;

  function openDisruption({ id, isInert }: MapMarker): void {
    if (!isInert) {
      navigation.navigate('DisruptionDetail', { disruptionId: id });
    }
  }

  return (
    <FittedMap
      isInteractive={isFullScreen}
      onMarkerPress={isFullScreen ? openDisruption : undefined}
      markers={removeOverlaps(
        [
          toEndMarker('origin', origin),
          toEndMarker('destination', destination),
          ...pinnedItems.flatMap(toItemMarkers),
        ],
        spacing
      )}
      lines={[
        ...detourLines,
        { id: 'route', coordinates: line, color: accent.text },
        ...closures.flatMap(toDisruptionLines),
      ]}
    />
  );
}
