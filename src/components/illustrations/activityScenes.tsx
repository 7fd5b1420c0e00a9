// Illustrations of a pool, an outdoor rink and an art room.

import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import {
  buildCirclePath,
  Garland,
  Person,
  repeatPath,
  ROUND_STROKE,
  type SceneProps,
  Skyline,
  Spruce,
} from './shapes';

export function PoolScene({ palette }: SceneProps): ReactElement {
  const { accent, ink, middle, near, paper, secondAccent, skin, water } =
    palette;
  const buildArch = (index: number): string =>
    `M${14 + index * 76} 74V44a32 32 0 0 1 64 0v30z`;
  return (
    <>
      <Skyline palette={palette} y={98} />
      <Path
        fill={middle}
        fillRule="evenodd"
        d={`M0 0h320v90H0z${repeatPath(4, buildArch)}`}
      />
      <Garland palette={palette} y={22} kind="flags" />
      <Rect y={92} width={320} height={88} fill={water} />
      <Rect y={86} width={320} height={7} fill={paper} />
      <Path
        fill={near}
        opacity={0.18}
        d={`M0 93h320v6H0zM0 160${repeatPath(4, () => 'q20-8 40 0t40 0')}v20H0z`}
      />
      <Path stroke={paper} strokeWidth={4.5} d="M0 110h320" />
      <Path
        stroke={accent}
        strokeWidth={4.5}
        strokeDasharray="12 12"
        d="M0 110h320"
      />
      <Path
        {...ROUND_STROKE}
        stroke={paper}
        strokeWidth={3}
        d="M28 104V72a7 7 0 0 1 14 0v12M50 104V72a7 7 0 0 1 14 0v12M28 97h22"
      />
      <Path
        {...ROUND_STROKE}
        stroke={skin}
        strokeWidth={8}
        d="M132 142l-8-20 25-9 17 7"
      />
      <Path fill={secondAccent} d="M88 147q24-14 56-10l4 10z" />
      <Circle cx={159} cy={138} r={11.5} fill={skin} />
      <Path fill={accent} d="M147.5 141a12 12 0 0 1 22-9z" />
      <Path {...ROUND_STROKE} stroke={ink} strokeWidth={3.4} d="M163 138l5-2" />
      <Path
        fill={water}
        d={`M70 146${repeatPath(3, () => 'q10-5 20 0t20 0')}v7H70z`}
      />
      <Path
        {...ROUND_STROKE}
        stroke={paper}
        strokeWidth={2.4}
        d={`M70 146${repeatPath(3, () => 'q10-5 20 0t20 0')}`}
      />
      <Path
        fill={paper}
        d={
          buildCirclePath(72, 134, 3) +
          buildCirclePath(82, 127, 2) +
          buildCirclePath(62, 139, 2)
        }
      />
      <Ellipse
        cx={252}
        cy={144}
        rx={26}
        ry={11}
        fill="none"
        stroke={paper}
        strokeWidth={11}
      />
      <Ellipse
        cx={252}
        cy={144}
        rx={26}
        ry={11}
        fill="none"
        stroke={accent}
        strokeWidth={11}
        strokeDasharray="15.1 15.1"
      />
      <Path
        {...ROUND_STROKE}
        stroke={paper}
        strokeWidth={1.8}
        opacity={0.55}
        d="M16 128q7-4 14 0t14 0M28 168q7-4 14 0t14 0M160 168q7-4 14 0t14 0M278 122q7-4 14 0t14 0"
      />
    </>
  );
}

export function RinkScene({ palette }: SceneProps): ReactElement {
  const { accent, far, glow, ice, middle, near, paper, secondAccent } = palette;
  return (
    <>
      <Path fill={far} d="M0 84q60-26 130-6t190-8v50H0z" />
      <Path fill={paper} d="M0 98q160-16 320 0v82H0z" />
      <Spruce palette={palette} x={22} y={104} scale={1.1} />
      <Spruce palette={palette} x={56} y={100} scale={0.7} />
      <Spruce palette={palette} x={298} y={104} />
      <Path fill={near} d="M218 98V74l24-15 24 15v24z" />
      <Path
        {...ROUND_STROKE}
        stroke={paper}
        strokeWidth={5}
        d="M214 75l28-17 28 17"
      />
      <Path fill={glow} d="M226 78h12v10h-12zM246 78h11v20h-11z" />
      <Garland palette={palette} y={16} kind="lights" />
      <Path fill={middle} d="M0 118q160-38 320 0v14H0z" />
      <Path
        fill="none"
        stroke={secondAccent}
        strokeWidth={2.5}
        d="M0 118q160-38 320 0"
      />
      <Path fill={ice} d="M0 130q160-38 320 0v50H0z" />
      <Path
        {...ROUND_STROKE}
        stroke={paper}
        strokeWidth={1.8}
        d="M14 168q40-30 72-12t62 10M186 140q-30 6-6 12t54 6"
      />
      <Path
        fill={near}
        opacity={0.16}
        d="M56 152a16 3 0 1 0 32 0 16 3 0 1 0-32 0M130 169a24 4 0 1 0 48 0 24 4 0 1 0-48 0M226 160a16 3 0 1 0 32 0 16 3 0 1 0-32 0"
      />
      <Person
        palette={palette}
        x={72}
        y={150}
        scale={0.95}
        pose="skating"
        shirtColor={secondAccent}
      />
      <Person
        palette={palette}
        x={152}
        y={166}
        scale={1.65}
        pose="skating"
        shirtColor={accent}
      />
      <Person
        palette={palette}
        x={242}
        y={158}
        scale={0.95}
        pose="cheering"
        shirtColor={near}
      />
    </>
  );
}

export function StudioScene({ palette }: SceneProps): ReactElement {
  const {
    accent,
    far,
    foliage,
    glow,
    grass,
    ink,
    middle,
    near,
    paper,
    secondAccent,
    water,
  } = palette;
  return (
    <>
      <Path
        fill={far}
        fillRule="evenodd"
        d="M0 0h320v146H0zM222 30v58h70V30z"
      />
      <Path
        fill="none"
        stroke={paper}
        strokeWidth={3.5}
        d="M222 30v58h70V30zm35 0v58"
      />
      <Garland palette={palette} y={0} kind="flags" />
      <Rect y={144} width={320} height={36} fill={middle} />
      <Ellipse cx={150} cy={165} rx={92} ry={9} fill={near} opacity={0.35} />
      <Path
        {...ROUND_STROKE}
        stroke={ink}
        strokeWidth={4}
        d="M160 42l-32 124M160 42l32 124M136 140h48"
      />
      <Rect x={118} y={52} width={84} height={66} rx={4} fill={paper} />
      {[accent, glow, water].map((color, index) => (
        <Path
          key={color}
          {...ROUND_STROKE}
          stroke={color}
          strokeWidth={6}
          d={`M${132 + index * 7} 104a${28 - index * 7} ${30 - index * 7} 0 0 1 ${56 - index * 14} 0`}
        />
      ))}
      <Path fill={grass} d="M124 112q12-14 30-6t42-2v8z" />
      <Circle cx={189} cy={65} r={6} fill={glow} />
      <Rect x={112} y={116} width={96} height={5} rx={2.5} fill={near} />
      <Person
        palette={palette}
        x={88}
        y={166}
        scale={1.75}
        pose="cheering"
        shirtColor={accent}
      />
      <Path {...ROUND_STROKE} stroke={ink} strokeWidth={2} d="M105 99l9-11" />
      <Circle cx={116} cy={86} r={3} fill={accent} />
      <Path fill={accent} d="M230 146h22v22h-22z" />
      <Path fill={water} d="M254 146h22v22h-22z" />
      <Path fill={secondAccent} d="M242 123h22v22h-22z" />
      <Path
        fill={paper}
        d={`${buildCirclePath(241, 157, 5)}M259 162l6-11 6 11zM253 127l7 7-7 7-7-7z`}
      />
      <Path
        fill={foliage}
        d="M30 136q-22-8-20-32 18 6 20 32-6-34 6-46 8 20-6 46 6-22 22-24-2 20-22 24"
      />
      <Path fill={paper} d="M17 134h26l-4 26H21z" />
    </>
  );
}
