// An illustration of a road race.

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import {
  Elm,
  Person,
  repeatPath,
  ROUND_STROKE,
  type SceneProps,
  Skyline,
} from './shapes';

export function RunScene({ palette }: SceneProps): ReactElement {
  const { accent, grass, ink, middle, near, paper, secondAccent } = palette;
  return (
    <>
      <Skyline palette={palette} y={116} />
      <Path fill={grass} d="M0 108q80-12 160 0t160-2v74H0z" />
      <Elm palette={palette} x={26} y={122} scale={1.15} />
      <Elm palette={palette} x={72} y={116} scale={0.75} />
      <Elm palette={palette} x={302} y={120} />
      <Path fill={middle} d="M0 132q160-14 320-4v52H0z" />
      <Path
        fill="none"
        stroke={paper}
        strokeWidth={2}
        strokeDasharray="14 14"
        opacity={0.6}
        d="M0 160q160-10 320-2"
      />
      <Path fill={paper} opacity={0.85} d="M226 125h7l52 55h-14z" />
      <Path
        {...ROUND_STROKE}
        stroke={near}
        strokeWidth={4}
        d="M222 126V52M284 174V58"
      />
      <Path fill={paper} d="M222 52l62 6v21l-62-6z" />
      <Path
        fill={ink}
        d={repeatPath(14, index => {
          const column = (index * 2) % 9;
          const row = Math.floor((index * 2) / 9);
          return `M${222 + column * 6.89} ${52 + column * 0.67 + row * 7}l6.89 .67v7l-6.89-.67z`;
        })}
      />
      <Person
        palette={palette}
        x={52}
        y={152}
        scale={0.95}
        pose="running"
        shirtColor={paper}
      />
      <Person
        palette={palette}
        x={108}
        y={170}
        scale={1.35}
        pose="running"
        shirtColor={secondAccent}
      />
      <Person
        palette={palette}
        x={176}
        y={164}
        scale={1.6}
        pose="running"
        shirtColor={accent}
      />
    </>
  );
}
