// Shapes that several scenes share. A scene is 320 units wide and 180 high.

import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { IllustrationPalette } from '../../theme/illustrationColors';

export const SCENE_WIDTH = 320;
export const SCENE_HEIGHT = 180;

export interface SceneProps {
  palette: IllustrationPalette;
}

interface PlacedProps extends SceneProps {
  /** The middle of the shape's base. */
  x: number;
  y: number;
  scale?: number;
}

export const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** Joins `count` pieces of path data, so that they cost one native view. */
export function repeatPath(
  count: number,
  buildPiece: (index: number) => string
): string {
  return Array.from({ length: count }, (_, index) => buildPiece(index)).join(
    ''
  );
}

export function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** Downtown, with the Legislative Building's dome on the left. */
export function Skyline({
  palette,
  y,
}: SceneProps & { y: number }): ReactElement {
  return (
    <Path
      transform={`translate(0 ${y})`}
      fill={palette.far}
      d="M0 0v-20h14v-6h14v-12h3q1-11 8-13v-9h2v9q7 2 8 13h3v12h14v6h10v-18h16v10h8v-34h20v26h6v-40l10-7 10 7v46h8v-22h18v-16h20v36h8v-14h16v-24h17v38h9v-10h16v-16h16v22h12v-12h18v16h16V0z"
    />
  );
}

export function Elm({ palette, x, y, scale = 1 }: PlacedProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        fill={palette.foliage}
        d="M-12-20a13 13 0 0 1-5-24 17 17 0 0 1 33-2 13 13 0 0 1-3 26z"
      />
      <Path
        fill={palette.grass}
        opacity={0.55}
        d="M-14-43a14 14 0 0 1 24-8q-8 12-24 8"
      />
      <Path
        {...ROUND_STROKE}
        stroke={palette.ink}
        strokeWidth={2.4}
        d="M0 0v-34m0 16-7-8m7 3 7-8"
      />
    </G>
  );
}

export function Spruce({
  palette,
  x,
  y,
  scale = 1,
}: PlacedProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        fill={palette.foliage}
        d="M0-58l11 20H6l11 18h-7L22 0h-44l12-20h-7l11-18h-5z"
      />
      <Path fill={palette.paper} d="M0-58l7 13-4-1-3 3-3-3-4 1z" />
    </G>
  );
}

const POSES = {
  standing: {
    legs: 'M-2-17-3 0M2-17 3 0',
    arms: 'M-4-29-7-19M4-29 7-19',
    lean: 0,
  },
  cheering: {
    legs: 'M-2-17-4 0M2-17 4 0',
    arms: 'M-4-29-10-39M4-29 10-39',
    lean: 0,
  },
  running: {
    legs: 'M0-17 9-12 7-1M0-17-5-8-15-10',
    arms: 'M4-28 10-23 16-28M4-29-5-28-9-22',
    lean: 4,
  },
  skating: {
    legs: 'M0-17 5-9 2 0h5M0-17-9-11-18-10v4',
    arms: 'M6-28 19-26M5-29-8-30',
    lean: 6,
  },
};

interface PersonProps extends PlacedProps {
  pose: keyof typeof POSES;
  shirtColor: string;
}

export function Person({
  palette,
  x,
  y,
  scale = 1,
  pose,
  shirtColor,
}: PersonProps): ReactElement {
  const { legs, arms, lean } = POSES[pose];
  const headX = lean * 1.6;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path {...ROUND_STROKE} stroke={palette.ink} strokeWidth={3.8} d={legs} />
      <Path {...ROUND_STROKE} stroke={shirtColor} strokeWidth={3.2} d={arms} />
      <Path
        {...ROUND_STROKE}
        stroke={shirtColor}
        strokeWidth={9}
        d={`M0-19L${lean}-28`}
      />
      <Circle cx={headX} cy={-37.5} r={4.4} fill={palette.skin} />
      <Path
        fill={palette.ink}
        d={`M${headX - 4.7}-37.5a4.7 4.9 0 0 1 9.4-1z`}
      />
    </G>
  );
}

interface GarlandProps extends SceneProps {
  /** The height of both ends. */
  y: number;
  kind: 'flags' | 'lights';
}

const GARLAND_SAG = 18;
const GARLAND_PIECE_COUNT = 18;

export function Garland({ palette, y, kind }: GarlandProps): ReactElement {
  const colors =
    kind === 'flags'
      ? [palette.accent, palette.paper, palette.secondAccent]
      : [palette.glow];
  const buildPiece = (index: number): string => {
    const fraction = (index + 0.5) / GARLAND_PIECE_COUNT;
    const pieceX = fraction * SCENE_WIDTH;
    const pieceY = y + 4 * GARLAND_SAG * fraction * (1 - fraction);
    return kind === 'flags'
      ? `M${pieceX - 6} ${pieceY}h12l-6 12z`
      : buildCirclePath(pieceX, pieceY + 3, 2.8);
  };
  return (
    <>
      <Path
        fill="none"
        stroke={palette.ink}
        opacity={0.6}
        d={`M0 ${y}q160 ${2 * GARLAND_SAG} 320 0`}
      />
      {colors.map((color, colorIndex) => (
        <Path
          key={color}
          fill={color}
          d={repeatPath(GARLAND_PIECE_COUNT / colors.length, index =>
            buildPiece(index * colors.length + colorIndex)
          )}
        />
      ))}
    </>
  );
}
