// The map renderer on react-native-maps. Mounting it without a key crashes.

import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MarkerSymbol, UserDot } from '../../../components/map/MarkerSymbol';
import { useLogoPadding } from '../../../components/map/useLogoPadding';
import { useMapSize } from '../../../components/map/useMapSize';
import type { MapMarker, MapRegion } from '../../../domain/map/mapScene';
import { getMarkerZIndex, Z_INDEXES } from '../../../domain/map/markerOrder';
import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/map/viewport';
import { GOOGLE_MAP_STYLE, MAP_LINE_WIDTH } from '../../../theme/mapStyle';
import { mapColors, MOTION_DURATION_MS } from '../../../theme/theme';
import type { MapRendererProps } from '../../appDependencies';
import { GoogleMarker } from './GoogleMarker';

/** Android reads these as pixels, and iOS as metres. */
const DASH_PATTERN = [14, 14];

interface Props extends MapRendererProps {
  onTilesLoad(): void;
}

function toGoogleRegion({ lat, lon, latDelta, lonDelta }: MapRegion): Region {
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: latDelta,
    longitudeDelta: lonDelta,
  };
}

function toMapRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lon: region.longitude,
    latDelta: region.latitudeDelta,
    lonDelta: region.longitudeDelta,
  };
}

/** Changes with the marker's appearance, which makes Google draw it again. */
function getMarkerKey({ id, kind, count, isSelected }: MapMarker): string {
  return [id, kind, count, isSelected].join();
}

export function GoogleMap({ ref, ...props }: Props): ReactElement {
  const { markers, lines, userPosition, isInteractive } = props;
  const mapViewRef = useRef<MapView>(null);
  const { size, isMeasured, onLayout } = useMapSize();
  const { mapPadding, isCameraPadded } = useLogoPadding(
    size.height,
    isMeasured
  );
  const isAnimated = !useReducedMotion() && isInteractive;
  const [initialRegion] = useState(() => toGoogleRegion(props.initialRegion));
  const [isReady, setIsReady] = useState(false);
  // Android shows an `initialRegion` that precedes layout at a fixed zoom level,
  // so it is also the first target.
  const [targetRegion, setTargetRegion] = useState(initialRegion);
  const appliedRegionRef = useRef<Region>(null);

  useImperativeHandle(
    ref,
    () => ({ moveToRegion: region => setTargetRegion(toGoogleRegion(region)) }),
    []
  );
  // Android drops a move before the map is ready, and throws before layout.
  // A padded map would fit the region into the strip above the sheet.
  const canMove = isReady && isMeasured && !isCameraPadded;
  useEffect(() => {
    if (canMove && targetRegion !== appliedRegionRef.current) {
      appliedRegionRef.current = targetRegion;
      const durationMs = isAnimated ? MOTION_DURATION_MS : 0;
      mapViewRef.current?.animateToRegion(targetRegion, durationMs);
    }
  }, [canMove, isAnimated, targetRegion]);

  return (
    <View
      aria-hidden={!isInteractive}
      onLayout={onLayout}
      style={[styles.map, !isInteractive && styles.inert]}
    >
      <MapView
        ref={mapViewRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        customMapStyle={GOOGLE_MAP_STYLE}
        userInterfaceStyle="dark"
        // iOS applies the style's background only when this is set.
        loadingBackgroundColor={mapColors.land}
        style={styles.map}
        mapPadding={mapPadding}
        // Android ignores userInterfaceStyle if liteMode is present, even false.
        liteMode={isInteractive ? undefined : true}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        // Clustering and the offline map assume a flat map with north up.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        poiClickEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={props.onTilesLoad}
        onRegionChangeComplete={region => {
          // A padded map reports only the strip above the sheet.
          if (!mapPadding) {
            props.onRegionChange?.(toMapRegion(region));
          }
        }}
        onPress={({ nativeEvent }) => {
          // A marker's press bubbles to the map.
          if (nativeEvent.action !== 'marker-press') {
            props.onPress?.();
          }
        }}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          props.onLongPress?.({
            lat: coordinate.latitude,
            lon: coordinate.longitude,
          })
        }
      >
        {lines.map(({ id, coordinates, color, isDashed }) => (
          <Polyline
            key={id}
            coordinates={coordinates.map(([longitude, latitude]) => ({
              latitude,
              longitude,
            }))}
            strokeColor={color}
            strokeWidth={MAP_LINE_WIDTH}
            lineCap="round"
            lineJoin="round"
            lineDashPattern={isDashed ? DASH_PATTERN : undefined}
          />
        ))}
        {userPosition && (
          <GoogleMarker
            position={userPosition}
            label="Your location"
            zIndex={Z_INDEXES.userDot}
          >
            <UserDot />
          </GoogleMarker>
        )}
        {markers.map(marker => (
          <GoogleMarker
            key={getMarkerKey(marker)}
            position={marker}
            label={marker.label}
            zIndex={getMarkerZIndex(marker)}
            onPress={() => props.onMarkerPress?.(marker)}
          >
            <MarkerSymbol
              kind={marker.kind}
              count={marker.count}
              isSelected={marker.isSelected}
            />
          </GoogleMarker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: mapColors.land },
  inert: { pointerEvents: 'none' },
});
