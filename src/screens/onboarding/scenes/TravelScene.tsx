// A downtown street, with the chosen way of getting around on it.

import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { TravelMode } from '../../../domain/travelMode';
import { FULL_WIDTH, Scene } from './Scene';
import { Cloud, Elm, Spruce, Sun, Tower } from './sceneParts';
import { TRAVELLERS } from './travellers';
import { useScenePalette } from './useScenePalette';

interface Props {
  mode: TravelMode;
}

export function TravelScene({ mode }: Props): ReactElement {
  const { distant, middle, paint, road } = useScenePalette();
  const Traveller = TRAVELLERS[mode];
  return (
    <Scene>
      <Sun x={306} y={58} />
      <Cloud x={112} y={56} />
      <Tower x={50} width={38} height={128} fill={distant} />
      <Tower x={82} width={30} height={96} fill={middle} />
      <Tower x={280} width={38} height={104} fill={middle} />
      <Elm x={34} y={224} scale={0.95} />
      <Spruce x={346} y={224} scale={1.1} />
      <Spruce x={376} y={224} scale={0.75} />
      <Rect {...FULL_WIDTH} y={228} height={46} fill={road} />
      {mode !== 'walker' && (
        <Path
          d="M-1170 250h2730"
          stroke={paint}
          strokeWidth={2}
          strokeDasharray="20 18"
          opacity={0.5}
        />
      )}
      <G transform="translate(195 243)">
        <Traveller />
      </G>
    </Scene>
  );
}
