// Google's map, covered by the offline map until its tiles have loaded.
//
// The SDK reports loaded tiles but no failure. Waiting for that one event covers
// a missing connection, an invalid key and a phone without Play services alike,
// and keeps Google's map offline when it has the tiles in its cache. iOS also
// sends the event after tiles fail permanently; the pins then show on the
// map's dark background.

import { onlineManager } from '@tanstack/react-query';
import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineMap } from '../../../components/map/OfflineMap';
import type { MapRegion } from '../../../domain/map/mapScene';
import type { MapHandle, MapRendererProps } from '../../appDependencies';
import { GoogleMap } from './GoogleMap';

export function GoogleMapWithFallback({
  ref,
  ...props
}: MapRendererProps): ReactElement {
  const googleMapRef = useRef<MapHandle>(null);
  const offlineMapRef = useRef<MapHandle>(null);
  const [hasTiles, setHasTiles] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  // Where a new attempt starts: the region that the offline map last showed.
  const [offlineRegion, setOfflineRegion] = useState(props.initialRegion);

  useImperativeHandle(
    ref,
    () => ({
      // Both move, because the tiles can arrive before the move ends.
      moveToRegion(region) {
        googleMapRef.current?.moveToRegion(region);
        offlineMapRef.current?.moveToRegion(region);
      },
    }),
    []
  );

  // A map that failed to load may not try again, so reconnecting replaces it.
  useEffect(
    () =>
      onlineManager.subscribe(isOnline => {
        if (isOnline && !hasTiles) {
          setAttemptCount(count => count + 1);
        }
      }),
    [hasTiles]
  );

  function handleOfflineRegionChange(region: MapRegion): void {
    setOfflineRegion(region);
    googleMapRef.current?.moveToRegion(region);
    props.onRegionChange?.(region);
  }

  const coveredProps = {
    isInteractive: props.isInteractive,
    markers: [],
    lines: [],
  };
  return (
    <View style={styles.container}>
      <View aria-hidden={!hasTiles} style={styles.container}>
        <GoogleMap
          key={attemptCount}
          ref={googleMapRef}
          {...(hasTiles ? props : coveredProps)}
          initialRegion={offlineRegion}
          onTilesLoad={() => setHasTiles(true)}
        />
      </View>
      {!hasTiles && (
        <View style={StyleSheet.absoluteFill}>
          <OfflineMap
            ref={offlineMapRef}
            {...props}
            onRegionChange={handleOfflineRegionChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
