// Illustrations of an arena and a stadium.

import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import {
  buildCirclePath,
  Elm,
  Person,
  repeatPath,
  ROUND_STROKE,
  type SceneProps,
  Skyline,
} from './shapes';

export function ArenaScene({ palette }: SceneProps): ReactElement {
  const { accent, glow, ink, middle, near, paper, secondAccent } = palette;
  return (
    <>
      <Path fill={paper} opacity={0.2} d="M104 90 38 0h48zM216 90 234 0h48z" />
      <Skyline palette={palette} y={122} />
      <Rect y={120} width={320} height={60} fill={middle} />
      <Path fill={near} d="M52 146V84q108-40 216 0v62z" />
      <Path fill={paper} d="M42 84q118-52 236 0l-3 6Q160 50 45 90z" />
      <Path
        fill={glow}
        d={repeatPath(12, index => `M${63 + index * 16.4} 110h13.5v20h-13.5z`)}
      />
      <Path
        fill={glow}
        opacity={0.4}
        d={repeatPath(
          12,
          index => `M${63 + index * 16.4} 97h13.5v10h-13.5zm0 36h13.5v13h-13.5z`
        )}
      />
      <Rect x={130} y={68} width={60} height={38} rx={6} fill={accent} />
      <Path
        {...ROUND_STROKE}
        stroke={paper}
        strokeWidth={3.4}
        d="M149 75l18 23h10M171 75l-18 23h-10"
      />
      <Ellipse cx={160} cy={100} rx={3.5} ry={1.8} fill={ink} />
      <Path fill={ink} d="M132 146v-20h56v20z" />
      <Path
        fill={glow}
        d="M138 146v-15h13v15zM154 146v-15h12v15zM169 146v-15h13v15z"
      />
      <Path fill={glow} opacity={0.3} d="M138 146h44l44 34H94z" />
      <Elm palette={palette} x={24} y={150} />
      <Elm palette={palette} x={298} y={150} scale={0.9} />
      <Person
        palette={palette}
        x={70}
        y={172}
        scale={0.8}
        pose="standing"
        shirtColor={paper}
      />
      <Person
        palette={palette}
        x={88}
        y={174}
        scale={0.85}
        pose="cheering"
        shirtColor={accent}
      />
      <Person
        palette={palette}
        x={204}
        y={168}
        scale={0.7}
        pose="standing"
        shirtColor={secondAccent}
      />
      <Person
        palette={palette}
        x={240}
        y={175}
        scale={0.88}
        pose="cheering"
        shirtColor={paper}
      />
      <Person
        palette={palette}
        x={257}
        y={175}
        scale={0.6}
        pose="standing"
        shirtColor={accent}
      />
    </>
  );
}

function buildCrowdPath(seatOffset: number): string {
  return repeatPath(44, index => {
    const x =
      ((index % 11) * 3 + ((seatOffset + Math.floor(index / 11)) % 3)) * 10;
    const y = 94 + Math.floor(index / 11) * 7 - ((x - 160) / 160) ** 2 * 16;
    return buildCirclePath(x, y, 1.9);
  });
}

export function StadiumScene({ palette }: SceneProps): ReactElement {
  const { accent, foliage, glow, grass, middle, near, paper, secondAccent } =
    palette;
  return (
    <>
      <Path
        fill={glow}
        opacity={0.2}
        d="M38 32l150 110H60zM282 32 132 142h128z"
      />
      <Path stroke={near} strokeWidth={3} d="M38 34v44M282 34v44" />
      <Path fill={near} d="M22 20h32v17H22zM266 20h32v17h-32z" />
      <Path
        fill={glow}
        d={repeatPath(16, index =>
          buildCirclePath(
            (index < 8 ? 27.5 : 271.5) + (index % 4) * 7,
            index % 8 < 4 ? 25 : 32,
            2.4
          )
        )}
      />
      <Path fill={near} d="M0 62q160 34 320 0v70H0z" />
      <Path fill={paper} d="M0 54q160 36 320 0v10Q160 98 0 64z" />
      {[paper, accent, secondAccent].map((color, index) => (
        <Path
          key={color}
          fill={color}
          opacity={0.85}
          d={buildCrowdPath(index)}
        />
      ))}
      <Path fill={middle} d="M0 106q160 30 320 0v30H0z" />
      <Rect y={128} width={320} height={52} fill={grass} />
      <Path fill={foliage} opacity={0.35} d="M0 134h320v7H0zM0 150h320v12H0z" />
      <Path
        fill="none"
        stroke={paper}
        strokeWidth={1.2}
        opacity={0.85}
        d="M0 134h320M0 150h320M0 173h320M76 128 6 180M244 128l70 52"
      />
      <Path
        {...ROUND_STROKE}
        stroke={glow}
        strokeWidth={4}
        d="M160 160v-42m-30-66v66h60V52"
      />
      <Ellipse
        cx={164}
        cy={46}
        rx={11}
        ry={6.5}
        transform="rotate(-32 164 46)"
        fill={accent}
      />
      <Path
        {...ROUND_STROKE}
        stroke={paper}
        strokeWidth={1.2}
        d="M160 48.5l8-5m-7 2.5 2 3m2-5.5 2 3"
      />
      <Path
        {...ROUND_STROKE}
        stroke={paper}
        strokeWidth={1.6}
        strokeDasharray="1 6"
        d="M92 132q16-58 58-79"
      />
      <Person
        palette={palette}
        x={84}
        y={170}
        scale={0.85}
        pose="running"
        shirtColor={accent}
      />
      <Person
        palette={palette}
        x={236}
        y={166}
        scale={0.75}
        pose="cheering"
        shirtColor={paper}
      />
    </>
  );
}
