// The offline map's markers and the user's dot, culled to the viewport.

import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../domain/geometry/coordinates';
import type { MapMarker } from '../../domain/map/mapScene';
import { getMarkerZIndex, Z_INDEXES } from '../../domain/map/markerOrder';
import {
  containsPixel,
  projectToPixel,
  type Viewport,
} from '../../domain/map/viewport';
import type { MapRendererProps } from '../../services/appDependencies';
import { Touchable } from '../Touchable';
import { MARKER_SIZE, MarkerSymbol, UserDot } from './MarkerSymbol';

interface AnchorProps {
  position: Coordinates;
  viewport: Viewport;
  zIndex: number;
  children: ReactNode;
}

function Anchor({
  position,
  viewport,
  zIndex,
  children,
}: AnchorProps): ReactElement | null {
  const pixel = projectToPixel(viewport, position);
  if (!containsPixel(viewport, pixel, MARKER_SIZE / 2)) {
    return null;
  }
  const transform = [{ translateX: pixel.x }, { translateY: pixel.y }];
  return <View style={[styles.anchor, { zIndex, transform }]}>{children}</View>;
}

interface MarkerContentProps {
  marker: MapMarker;
  onPress?(marker: MapMarker): void;
}

// Memoized, so that a frame of a zoom updates only the anchors.
const MarkerContent = memo(function MarkerContent({
  marker,
  onPress,
}: MarkerContentProps): ReactElement {
  const { kind, count, isSelected, isInert, label } = marker;
  const symbol = (
    <MarkerSymbol kind={kind} count={count} isSelected={isSelected} />
  );
  return onPress && !isInert ? (
    <Touchable aria-label={label} onPress={() => onPress(marker)}>
      {symbol}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.inert}>
      {symbol}
    </View>
  );
});

interface Props extends Pick<
  MapRendererProps,
  'markers' | 'userPosition' | 'onMarkerPress'
> {
  viewport: Viewport;
}

export const MarkerLayer = memo(function MarkerLayer({
  markers,
  userPosition,
  viewport,
  onMarkerPress,
}: Props): ReactElement {
  return (
    <>
      {userPosition && (
        <Anchor
          position={userPosition}
          viewport={viewport}
          zIndex={Z_INDEXES.userDot}
        >
          <View
            accessible
            role="img"
            aria-label="Your location"
            style={styles.inert}
          >
            <UserDot />
          </View>
        </Anchor>
      )}
      {markers.map(marker => (
        <Anchor
          key={marker.id}
          position={marker}
          viewport={viewport}
          zIndex={getMarkerZIndex(marker)}
        >
          <MarkerContent marker={marker} onPress={onMarkerPress} />
        </Anchor>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
});
