// Illustrations for a news release. They stay calm, whatever the headline says.

import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import {
  buildCirclePath,
  Elm,
  repeatPath,
  ROUND_STROKE,
  type SceneProps,
  Skyline,
} from './shapes';

export function NoticeBoardScene({ palette }: SceneProps): ReactElement {
  const { accent, glow, ink, middle, near, paper } = palette;
  return (
    <>
      <Skyline palette={palette} y={148} />
      <Rect y={146} width={320} height={34} fill={middle} />
      <Elm palette={palette} x={44} y={154} scale={1.35} />
      <Path stroke={ink} strokeWidth={5} d="M118 120v44M202 120v44" />
      <Rect
        x={100}
        y={54}
        width={120}
        height={76}
        rx={5}
        fill={near}
        stroke={ink}
        strokeWidth={3}
      />
      <Path fill={ink} d="M90 56l12-14h116l12 14z" />
      <Path fill={paper} d="M110 65h50v56h-50zM169 99l40 2-1 21-40-2z" />
      <Path fill={glow} d="M168 67l40-2 1 26-40 2z" />
      <Path fill={accent} d="M135 71l10 3v8q0 8-10 12-10-4-10-12v-8z" />
      <Path
        {...ROUND_STROKE}
        stroke={middle}
        strokeWidth={2.4}
        d="M118 101h34M118 107h34M118 113h20M175 75l26-1M175 82l18-1M175 107l26 1M175 113l16 1"
      />
      <Circle cx={272} cy={76} r={20} fill={glow} opacity={0.25} />
      <Path stroke={ink} strokeWidth={3} d="M272 84v76m-6 0h12" />
      <Circle cx={272} cy={76} r={8} fill={glow} />
    </>
  );
}

/** The Esplanade Riel and the Canadian Museum for Human Rights. */
export function RiverScene({ palette }: SceneProps): ReactElement {
  const { foliage, glow, ink, middle, near, paper, water } = palette;
  return (
    <>
      <Skyline palette={palette} y={132} />
      <Path fill={paper} opacity={0.9} d="M74 90l3-40 5-16 5 20 3 36z" />
      <Path fill={middle} d="M34 130q-4-44 48-48t50 48z" />
      <Path
        fill="none"
        stroke={glow}
        strokeWidth={1.6}
        opacity={0.8}
        d="M42 102q40 6 78-6M36 114q46 6 93-6"
      />
      <Path fill={near} d="M0 132l24-20 36 14 50-6 44 12z" />
      <Rect y={130} width={320} height={50} fill={water} />
      <Rect y={130} width={320} height={50} fill={middle} opacity={0.55} />
      <Path
        stroke={paper}
        strokeWidth={0.8}
        d={repeatPath(
          6,
          index =>
            `M${218 - index} ${38 + index * 7}L${124 + index * 14} 122m${176 - index * 27} 0L${218 - index} ${38 + index * 7}`
        )}
      />
      <Path fill={paper} d="M221 14l-5 128h-9z" />
      <Path
        fill={ink}
        d="M96 124q112-8 224-1v6q-112-7-224 1zM202 138h20v7h-20z"
      />
      <Path
        {...ROUND_STROKE}
        stroke={paper}
        strokeWidth={2}
        opacity={0.5}
        d="M198 152h26M204 159h16M208 166h8M120 146h34M262 150h30M136 162h22"
      />
      <Path
        fill={foliage}
        d="M0 180v-36a16 16 0 0 1 26 6 15 15 0 0 1 24 12 16 16 0 0 1 26 18z"
      />
    </>
  );
}

export function PatrolScene({ palette }: SceneProps): ReactElement {
  const { accent, glow, ink, middle, near, paper, water } = palette;
  return (
    <>
      <Skyline palette={palette} y={112} />
      <Path
        fill={middle}
        d="M0 140V62h54v20h46v-8h40v22h52V78h44V56h48v26h36v58z"
      />
      <Path
        fill={glow}
        opacity={0.75}
        d={repeatPath(
          12,
          index =>
            `M${(index < 6 ? 9 : 243) + (index % 3) * 13} ${index % 6 < 3 ? 72 : 90}h8v11h-8z`
        )}
      />
      <Elm palette={palette} x={48} y={140} />
      <Elm palette={palette} x={290} y={140} scale={0.9} />
      <Rect y={138} width={320} height={42} fill={near} />
      <Path
        stroke={paper}
        strokeWidth={2}
        strokeDasharray="20 16"
        opacity={0.5}
        d="M0 171h320"
      />
      <Rect x={144} y={95} width={12} height={7} rx={2} fill={accent} />
      <Rect x={156} y={95} width={12} height={7} rx={2} fill={water} />
      <Path
        fill={paper}
        d="M92 148v-20l10-22q2-5 8-5h66q6 0 10 5l13 16 26 5q8 2 8 10v11z"
      />
      <Path
        fill={ink}
        d="M103 122l7-15h20v15zM135 107h22v15h-22zM162 107h13q3 0 5 3l10 12h-28zM90 142h145v7H90z"
      />
      <Path fill={water} d="M92 130h128l-4 5H92z" />
      <Path fill={glow} d="M224 129h6l2 6h-10z" />
      <Path
        fill={ink}
        d={buildCirclePath(120, 149, 12) + buildCirclePath(204, 149, 12)}
      />
      <Path
        fill={paper}
        d={buildCirclePath(120, 149, 5) + buildCirclePath(204, 149, 5)}
      />
    </>
  );
}
