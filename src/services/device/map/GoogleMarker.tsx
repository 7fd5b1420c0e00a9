// A Google marker, whose child view is drawn to a bitmap and then left alone.

import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { MARKER_SIZE } from '../../../components/map/MarkerSymbol';
import type { Coordinates } from '../../../domain/geometry/coordinates';

/** Android draws a blank or cropped bitmap when tracking stops at layout. */
const TRACKING_DURATION_MS = 300;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

interface Props {
  position: Coordinates;
  label: string;
  zIndex: number;
  onPress?(): void;
  /** Not drawn again when it changes; give the marker a new `key` instead. */
  children: ReactNode;
}

export function GoogleMarker({
  position,
  label,
  zIndex,
  onPress,
  children,
}: Props): ReactElement {
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    if (!isLaidOut) {
      return undefined;
    }
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut]);

  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      anchor={CENTRE_ANCHOR}
      accessibilityLabel={label}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      tappable={onPress !== undefined}
      onPress={onPress}
    >
      <View
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={styles.content}
      >
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: { width: MARKER_SIZE, height: MARKER_SIZE },
});
