// Illustrations of a street market and a festival.

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import {
  buildCirclePath,
  Elm,
  Garland,
  Person,
  repeatPath,
  ROUND_STROKE,
  type SceneProps,
  Skyline,
} from './shapes';

interface StallProps extends SceneProps {
  x: number;
  awningColor: string;
}

function Stall({ palette, x, awningColor }: StallProps): ReactElement {
  const { accent, glow, grass, ink, near, paper } = palette;
  const buildStripe = (index: number): string =>
    `M${8 + index * 9.14} 0h9.14L${(index + 1) * 11.43} 22a5.7 5.7 0 0 1-11.43 0z`;
  return (
    <G transform={`translate(${x} 74)`}>
      <Rect x={6} y={20} width={68} height={40} fill={glow} opacity={0.4} />
      <Path stroke={ink} strokeWidth={2.2} d="M6 20v56M74 20v56" />
      <Path fill={paper} d={repeatPath(7, buildStripe)} />
      <Path
        fill={awningColor}
        d={repeatPath(4, index => buildStripe(index * 2))}
      />
      {[accent, grass, glow].map((color, index) => (
        <Path
          key={color}
          fill={color}
          d={
            repeatPath(3, column =>
              buildCirclePath(14 + index * 20.5 + column * 5.5, 52, 3.2)
            ) +
            repeatPath(2, column =>
              buildCirclePath(16.7 + index * 20.5 + column * 5.5, 47.5, 3.2)
            )
          }
        />
      ))}
      <Rect x={5} y={56} width={70} height={20} fill={near} />
      <Rect x={2} y={53} width={76} height={4} rx={2} fill={paper} />
    </G>
  );
}

export function MarketScene({ palette }: SceneProps): ReactElement {
  const { accent, foliage, middle, paper, secondAccent } = palette;
  return (
    <>
      <Skyline palette={palette} y={134} />
      <Elm palette={palette} x={10} y={136} scale={1.6} />
      <Elm palette={palette} x={312} y={136} scale={1.45} />
      <Rect y={132} width={320} height={48} fill={middle} />
      <Garland palette={palette} y={26} kind="lights" />
      <Stall palette={palette} x={28} awningColor={secondAccent} />
      <Stall palette={palette} x={120} awningColor={accent} />
      <Stall palette={palette} x={212} awningColor={foliage} />
      <Person
        palette={palette}
        x={110}
        y={172}
        scale={1.1}
        pose="standing"
        shirtColor={paper}
      />
      <Person
        palette={palette}
        x={206}
        y={174}
        scale={1.15}
        pose="standing"
        shirtColor={accent}
      />
      <Person
        palette={palette}
        x={224}
        y={174}
        scale={0.72}
        pose="cheering"
        shirtColor={secondAccent}
      />
    </>
  );
}

const WHEEL = { x: 240, y: 84, radius: 46, cabinCount: 8 };

function getCabinPosition(index: number): [x: number, y: number] {
  const angle = ((index + 0.5) * 2 * Math.PI) / WHEEL.cabinCount;
  return [
    WHEEL.x + WHEEL.radius * Math.cos(angle),
    WHEEL.y + WHEEL.radius * Math.sin(angle),
  ];
}

export function FestivalScene({ palette }: SceneProps): ReactElement {
  const { accent, glow, ink, middle, near, paper, secondAccent } = palette;
  return (
    <>
      <Skyline palette={palette} y={142} />
      <Rect y={140} width={320} height={40} fill={middle} />
      <Circle
        cx={WHEEL.x}
        cy={WHEEL.y}
        r={WHEEL.radius}
        fill="none"
        stroke={paper}
        strokeWidth={2.4}
      />
      <Path
        stroke={paper}
        strokeWidth={1.2}
        d={repeatPath(
          WHEEL.cabinCount,
          index => `M${WHEEL.x} ${WHEEL.y}L${getCabinPosition(index).join(' ')}`
        )}
      />
      <Path
        {...ROUND_STROKE}
        stroke={near}
        strokeWidth={4}
        d="M218 148l22-64 22 64"
      />
      <Circle cx={WHEEL.x} cy={WHEEL.y} r={5} fill={glow} />
      {[accent, secondAccent].map((color, parity) => (
        <Path
          key={color}
          fill={color}
          d={repeatPath(
            WHEEL.cabinCount / 2,
            index =>
              `M${getCabinPosition(index * 2 + parity).join(' ')}h7v4a7 7 0 0 1-14 0v-4z`
          )}
        />
      ))}
      <Path fill={paper} d="M40 106h116l4 44H36z" />
      <Path
        fill={accent}
        d="M40 106h14l-2 44H36zM68 106h14v44H67zM114 106h14l1 44h-15zM142 106h14l4 44h-16z"
      />
      <Path fill={glow} d="M98 112q-4 26-18 38h36q-14-12-18-38" />
      <Path fill={accent} d="M98 60q-22 32-68 46h136q-46-14-68-46" />
      <Path
        fill={paper}
        d="M98 60q-14 30-42 46h24q12-20 18-46 6 26 18 46h24q-28-16-42-46"
      />
      <Path stroke={ink} strokeWidth={1.4} d="M98 62V46" />
      <Path
        fill={secondAccent}
        d={`M98 46l14 4-14 4z${repeatPath(12, index => `M${30 + index * 11.33} 105a5.67 5.67 0 0 0 11.33 0z`)}`}
      />
      <Garland palette={palette} y={6} kind="flags" />
      <Person
        palette={palette}
        x={56}
        y={175}
        scale={0.85}
        pose="cheering"
        shirtColor={secondAccent}
      />
      <Person
        palette={palette}
        x={178}
        y={172}
        scale={0.9}
        pose="standing"
        shirtColor={paper}
      />
      <Person
        palette={palette}
        x={194}
        y={172}
        scale={0.6}
        pose="cheering"
        shirtColor={accent}
      />
      <Person
        palette={palette}
        x={286}
        y={170}
        scale={0.8}
        pose="standing"
        shirtColor={secondAccent}
      />
    </>
  );
}
