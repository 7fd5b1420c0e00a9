// A pin on a street, with the roadwork inside its radius.

import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { FULL_WIDTH, Scene } from './Scene';
import {
  Cloud,
  formatTransform,
  type PartProps,
  Spruce,
  Tower,
} from './sceneParts';
import { useScenePalette } from './useScenePalette';

const RING_RADII = [72, 106, 140];

function Cone(props: PartProps): ReactElement {
  const { caution } = useTheme().tones;
  return (
    <G transform={formatTransform(props)}>
      <Path d="M-16 0v-4h4l9-34h6l9 34h4v4z" fill={caution.fill} />
      <Path d="M-6.2-26h12.4l2.4 9h-17.2z" fill={useScenePalette().paint} />
    </G>
  );
}

function Barricade(props: PartProps): ReactElement {
  const { caution } = useTheme().tones;
  const { line, paint, sun } = useScenePalette();
  return (
    <G transform={formatTransform(props)}>
      <Path
        d="M-26 0v-56M26 0v-56M-33 0h14M19 0h14"
        stroke={line}
        strokeWidth={4}
      />
      {[-52, -30].map(y => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Rect x={-38} width={76} height={14} rx={2} fill={paint} />
          <Path
            d="M-34 14l9-14h11l-9 14zM-11 14l9-14H9L0 14zM12 14l9-14h11l-9 14z"
            fill={caution.fill}
          />
        </G>
      ))}
      <Circle cx={-26} cy={-61} r={5.5} fill={sun} />
      <Circle cx={26} cy={-61} r={5.5} fill={sun} />
    </G>
  );
}

export function LocationScene(): ReactElement {
  const { accent } = useTheme().tones;
  const { ink, middle, near, paint, road } = useScenePalette();
  return (
    <Scene>
      {RING_RADII.map(radius => (
        <Circle
          key={radius}
          cx={195}
          cy={142}
          r={radius}
          fill={near}
          opacity={0.11}
        />
      ))}
      <Cloud x={52} y={66} scale={0.9} />
      <Cloud x={338} y={50} scale={0.7} />
      <Tower x={30} width={30} height={98} fill={middle} />
      <Tower x={318} width={38} height={116} fill={middle} />
      <Spruce x={16} y={224} scale={0.8} />
      <Spruce x={370} y={224} scale={0.9} />
      <Rect {...FULL_WIDTH} y={228} height={46} fill={road} />
      <Ellipse cx={195} cy={243} rx={30} ry={6} fill={ink} opacity={0.4} />
      <Path
        d="M195 242c-22-34-48-62-48-100a48 48 0 0 1 96 0c0 38-26 66-48 100z"
        fill={accent.fill}
      />
      <Circle cx={195} cy={142} r={19} fill={paint} />
      <Barricade x={92} y={244} />
      <Cone x={278} y={248} />
      <Cone x={318} y={240} scale={0.8} />
    </Scene>
  );
}
