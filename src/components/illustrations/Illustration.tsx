// A drawn scene that fills its parent, for an item without a photo.

import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { EventCategory } from '../../domain/events/formatEvent';
import { darkPalettes, lightPalettes } from '../../theme/illustrationColors';
import { PoolScene, RinkScene, StudioScene } from './activityScenes';
import { NoticeBoardScene, PatrolScene, RiverScene } from './noticeScenes';
import { RunScene } from './RunScene';
import {
  buildCirclePath,
  repeatPath,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  type SceneProps,
} from './shapes';
import { ArenaScene, StadiumScene } from './sportScenes';
import { FestivalScene, MarketScene } from './streetScenes';

export type IllustrationKind = EventCategory | 'notice';

type Scene = (props: SceneProps) => ReactElement;

const SCENES: Record<IllustrationKind, [Scene, ...Scene[]]> = {
  arena: [ArenaScene],
  stadium: [StadiumScene],
  run: [RunScene],
  market: [MarketScene],
  festival: [FestivalScene],
  pool: [PoolScene],
  rink: [RinkScene],
  studio: [StudioScene],
  // Four entries against three palettes, so that a pairing repeats rarely.
  notice: [NoticeBoardScene, RiverScene, NoticeBoardScene, PatrolScene],
};

const CLOUDS =
  'M22 44a7 7 0 0 1 7-10 11 11 0 0 1 21-3 8 8 0 0 1 10 13zM166 28a5 5 0 0 1 5-7 8 8 0 0 1 15-2 6 6 0 0 1 8 9z';
const STARS = repeatPath(26, index =>
  buildCirclePath(
    (index * 97) % SCENE_WIDTH,
    4 + ((index * index * 13) % 62),
    index % 3 === 0 ? 1 : 0.6
  )
);

function selectVariant<Item>(items: [Item, ...Item[]], variant: number): Item {
  return items[variant % items.length] ?? items[0];
}

interface Props {
  kind: IllustrationKind;
  /** The item's index in its list, which varies the colours and the direction. */
  variant: number;
}

export const Illustration = memo(function Illustration({
  kind,
  variant,
}: Props): ReactElement {
  const { isDark } = useTheme();
  const skyId = useId();
  const palette = selectVariant(isDark ? darkPalettes : lightPalettes, variant);
  const SelectedScene = selectVariant(SCENES[kind], variant);
  const isMirrored = variant % 2 === 1;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.skyTop} />
          <Stop offset="0.7" stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${skyId})`} />
      <G
        transform={
          isMirrored ? `translate(${SCENE_WIDTH} 0) scale(-1 1)` : undefined
        }
      >
        <Path d={isDark ? STARS : CLOUDS} fill={palette.paper} opacity={0.8} />
        <Circle cx={276} cy={36} r={20} fill={palette.paper} opacity={0.16} />
        <Circle
          cx={276}
          cy={36}
          r={11}
          fill={isDark ? palette.paper : palette.glow}
        />
        <SelectedScene palette={palette} />
      </G>
    </Svg>
  );
});
