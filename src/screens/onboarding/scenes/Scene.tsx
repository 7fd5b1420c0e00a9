// The frame of every scene: sky and a distant skyline behind its children, and
// a snowbank in the screen's colour in front. Children draw in a 390 by 280
// box with the horizon at y = 220. Backgrounds overflow the box, so the scene
// fills a parent of any shape.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { buildCirclePath } from '../../../components/illustrations/shapes';
import { useTheme } from '../../../context/ThemeContext';
import { useScenePalette } from './useScenePalette';

/** Spread onto a `Rect` that must reach both edges of any screen. */
export const FULL_WIDTH = { x: -1170, width: 2730 };

const TILE_OFFSETS = [-1170, -780, -390, 0, 390, 780, 1170];
const SKYLINE_PATH =
  'M0 221v-27h18v-14h20v20h12v-32h22v24h14v-12h18v22h14v-40h10v-8h8v8h6v34h16v-16h22v20h14v-28h20v18h12v14h18v-22h20v-12h16v30h14v-16h22v20h14v-32h20v22h16v-10h24v37z';
const SNOWBANK_PATH = 'M-1 266q98-14 196-4t196 4v30H-1z';
const SNOWFLAKES: [x: number, y: number, radius: number][] = [
  [24, 46, 2],
  [70, 12, 1.5],
  [112, 58, 1.5],
  [158, 18, 2],
  [206, -12, 1.5],
  [236, 40, 1.5],
  [288, 6, 2],
  [332, -26, 1.5],
  [372, 38, 2],
  [44, -34, 1.5],
  [136, -52, 2],
  [258, -66, 1.5],
  [12, 118, 1.5],
  [378, 124, 1.5],
];
const SNOWFLAKES_PATH = SNOWFLAKES.map(flake => buildCirclePath(...flake)).join(
  ''
);

interface Props {
  children: ReactNode;
}

export function Scene({ children }: Props): ReactElement {
  const { colors } = useTheme();
  const palette = useScenePalette();
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: palette.sky }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 280"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.sky} />
            <Stop offset="0.5" stopColor={palette.haze} />
            <Stop offset="1" stopColor={palette.horizon} />
          </LinearGradient>
        </Defs>
        <Rect {...FULL_WIDTH} y={0} height={221} fill="url(#sky)" />
        <Path d={SNOWFLAKES_PATH} fill={palette.paint} />
        {TILE_OFFSETS.map(offset => (
          <G key={offset} transform={`translate(${offset})`}>
            <Path d={SKYLINE_PATH} fill={palette.distant} />
          </G>
        ))}
        <Rect {...FULL_WIDTH} y={220} height={56} fill={palette.snow} />
        {children}
        {TILE_OFFSETS.map(offset => (
          <G key={offset} transform={`translate(${offset})`}>
            <Path d={SNOWBANK_PATH} fill={colors.background} />
          </G>
        ))}
      </Svg>
      {/* Covers the sky colour in a last, partly filled row of pixels. */}
      <View style={[styles.seam, { backgroundColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 132 },
  seam: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 3 },
});
