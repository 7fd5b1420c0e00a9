// Keeps the status bar legible over the map: light content on a dark fade.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { LightStatusBar } from '../../components/LightStatusBar';
import { mapColors, spacing } from '../../theme/theme';

export function StatusBarScrim(): ReactElement {
  const height = useSafeAreaInsets().top + spacing.xl;
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <LightStatusBar />
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="status-bar-scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.4} stopColor={mapColors.land} stopOpacity={0.85} />
            <Stop offset={1} stopColor={mapColors.land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#status-bar-scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
