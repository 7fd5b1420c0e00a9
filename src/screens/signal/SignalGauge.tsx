// The City Signal gauge: four arc segments, filled up to the level.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  SIGNAL_LEVELS,
  type SignalLevel,
} from '../../domain/signal/signalResult';
import { getLevelStyle } from './signalStyles';

const RADIUS = 44;
const START_DEGREES = 135;
const SEGMENT_DEGREES = 270 / SIGNAL_LEVELS.length;
const GAP_DEGREES = 7.5;

function formatArcPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${50 + RADIUS * Math.cos(radians)} ${54 + RADIUS * Math.sin(radians)}`;
}

const SEGMENT_PATHS = SIGNAL_LEVELS.map((_, index) => {
  const start = START_DEGREES + index * SEGMENT_DEGREES;
  const from = formatArcPoint(start + GAP_DEGREES);
  const to = formatArcPoint(start + SEGMENT_DEGREES - GAP_DEGREES);
  return `M ${from} A ${RADIUS} ${RADIUS} 0 0 1 ${to}`;
});

interface Props {
  level: SignalLevel | null;
  size: number;
}

export function SignalGauge({ level, size }: Props): ReactElement {
  const { icon: Icon, tone } = getLevelStyle(level);
  const { fill, text } = useTheme().tones[tone];
  const levelIndex = SIGNAL_LEVELS.findIndex(entry => entry.level === level);
  return (
    <View aria-hidden style={{ width: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {SEGMENT_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={fill}
            strokeOpacity={index <= levelIndex ? 1 : 0.25}
            strokeWidth={8}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <View style={[styles.icon, { paddingTop: size * 0.06 }]}>
        <Icon size={size * 0.36} color={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
