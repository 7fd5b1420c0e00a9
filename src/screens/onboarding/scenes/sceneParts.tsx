// Small drawings that several scenes use. `x` and `y` locate a part's base.

import range from 'lodash-es/range';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ROUND_STROKE } from '../../../components/illustrations/shapes';
import { useScenePalette } from './useScenePalette';

export interface PartProps {
  x: number;
  y: number;
  scale?: number;
}

export function formatTransform({ x, y, scale = 1 }: PartProps): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

/** The moon, in the night palette. */
export function Sun(props: PartProps): ReactElement {
  const { sun } = useScenePalette();
  return (
    <G transform={formatTransform(props)} fill={sun}>
      <Circle r={40} opacity={0.12} />
      <Circle r={30} opacity={0.2} />
      <Circle r={20} />
    </G>
  );
}

export function Cloud(props: PartProps): ReactElement {
  return (
    <Path
      transform={formatTransform(props)}
      d="M-26 0a8 8 0 0 1 0-16 15 15 0 0 1 28-6 11 11 0 0 1 19 6h3a8 8 0 0 1 0 16z"
      fill={useScenePalette().cloud}
      opacity={0.85}
    />
  );
}

export function Spruce(props: PartProps): ReactElement {
  const { ink, pine, snow } = useScenePalette();
  return (
    <G transform={formatTransform(props)}>
      <Rect x={-2.5} y={-12} width={5} height={12} fill={ink} />
      <Path
        d="M0-74l14 24h-6l12 20h-7l12 21h-50l12-21h-7l12-20h-6z"
        fill={pine}
      />
      <Path d="M0-75l9.5 16-5.5-2-4 4-4-4-5.5 2z" fill={snow} />
    </G>
  );
}

export function Elm(props: PartProps): ReactElement {
  const { line, snow } = useScenePalette();
  return (
    <G transform={formatTransform(props)}>
      <G fill={snow} opacity={0.85}>
        <Path d="M-24-50a20 20 0 0 1-8-38 24 24 0 0 1 32-20 24 24 0 0 1 33 20 20 20 0 0 1-9 38z" />
      </G>
      <Path
        d="M0 0v-92M0-34q-2-20-22-38M0-44q3-18 22-32M0-66q-3-12-13-22M0-70q3-10 12-20"
        stroke={line}
        strokeWidth={3}
        {...ROUND_STROKE}
      />
    </G>
  );
}

interface TowerProps {
  x: number;
  width: number;
  height: number;
  fill: string;
}

/** An office tower that stands on the horizon. */
export function Tower({ x, width, height, fill }: TowerProps): ReactElement {
  const top = 220 - height;
  // The filter leaves an irregular pattern of windows unlit.
  const windows = range(top + 9, 208, 11)
    .flatMap(y =>
      range(x + 5, x + width - 6, 8).map(left => `M${left} ${y}h4v6h-4z`)
    )
    .filter((_, index) => (index * index + x) % 7 > 1);
  return (
    <G>
      <Rect x={x} y={top} width={width} height={height} fill={fill} />
      <Path
        d={windows.join('')}
        fill={useScenePalette().window}
        opacity={0.8}
      />
    </G>
  );
}
