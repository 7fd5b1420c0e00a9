// Winnipeg from the Red River: the Legislative Building, the towers of Portage
// and Main, the human rights museum and the Esplanade Riel.

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import {
  repeatPath,
  ROUND_STROKE,
} from '../../../components/illustrations/shapes';
import { FULL_WIDTH, Scene } from './Scene';
import { Cloud, Spruce, Sun, Tower } from './sceneParts';
import { useScenePalette } from './useScenePalette';

const CABLES_PATH = repeatPath(7, index => {
  const anchor = `M${309 + index * 1.6} ${132 - index * 9}`;
  return `${anchor}L${278 - index * 13} 226${anchor}L${314 + index * 13} 226`;
});
const COLUMNS_PATH = repeatPath(11, index => `M${12 + index * 7} 199v15`);

function Legislature(): ReactElement {
  const { ink, near, stone, sun } = useScenePalette();
  return (
    <G>
      <Path d="M4 220v-27h26v-8h5v-25h24v25h5v8h26v27z" fill={stone} />
      <Path d="M34 160a13 15 0 0 1 26 0z" fill={near} />
      <Rect x={44.5} y={139} width={5} height={8} fill={near} />
      <Path
        d={`${COLUMNS_PATH}M41 166v13M47 166v13M53 166v13`}
        stroke={ink}
        strokeWidth={2}
        opacity={0.35}
      />
      <Path
        d="M47 139v-7l4-5"
        stroke={sun}
        strokeWidth={2.5}
        {...ROUND_STROKE}
      />
      <Circle cx={46.5} cy={129} r={2} fill={sun} />
    </G>
  );
}

function Museum(): ReactElement {
  const { middle, paint, stone, window } = useScenePalette();
  return (
    <G>
      <Path d="M217 172l3-62 5-18 5 42 2 38z" fill={paint} />
      <Path d="M225 92l5 42 2 38h-8z" fill={window} />
      <Path d="M184 220q-4-44 36-56 34 0 42 56z" fill={middle} />
      <Path
        d="M195 180q28-12 54 2M187 194q36-14 69 2M184 208q40-12 76 1"
        stroke={paint}
        strokeWidth={1.5}
        opacity={0.8}
        {...ROUND_STROKE}
      />
      <Path d="M166 220l38-20 8 20zM236 220l6-22 34 22z" fill={stone} />
    </G>
  );
}

function EsplanadeRiel(): ReactElement {
  const { line, near, paint } = useScenePalette();
  return (
    <G>
      <Path d={CABLES_PATH} stroke={line} strokeWidth={0.8} opacity={0.6} />
      <Path d="M285 254l10-26L326 34l-21 194-2 26z" fill={line} />
      <Path d="M120 236q150-18 460-4v7q-310-14-460 1z" fill={line} />
      <Path d="M276 227v-8q22-10 44 0v8z" fill={near} />
      <Path
        d="M281 222h34"
        stroke={paint}
        strokeWidth={2}
        strokeDasharray="4 2"
      />
    </G>
  );
}

export function SkylineScene(): ReactElement {
  const { line, middle, near, paint, snow, water } = useScenePalette();
  return (
    <Scene>
      <Sun x={258} y={62} scale={1.15} />
      <Cloud x={58} y={74} />
      <Cloud x={366} y={96} scale={0.7} />
      <Tower x={72} width={30} height={92} fill={middle} />
      <Tower x={160} width={30} height={104} fill={middle} />
      <Tower x={98} width={30} height={126} fill={near} />
      <Path d="M133 78l8-12h14l8 12z" fill={near} />
      <Path d="M148 66V46" stroke={line} strokeWidth={1.5} />
      <Tower x={133} width={30} height={142} fill={near} />
      <Legislature />
      <Museum />
      <Rect {...FULL_WIDTH} y={230} height={44} fill={water} />
      <Path
        d="M186 250h34M232 256h22M330 248h38M128 252h26"
        stroke={paint}
        strokeWidth={2}
        opacity={0.6}
        {...ROUND_STROKE}
      />
      <EsplanadeRiel />
      <Path d="M-1170 226H60q70 0 92 14-40 14-90 34h-1232z" fill={snow} />
      <Spruce x={22} y={254} scale={0.6} />
      <Spruce x={100} y={242} scale={0.5} />
      <Spruce x={120} y={240} scale={0.36} />
    </Scene>
  );
}
