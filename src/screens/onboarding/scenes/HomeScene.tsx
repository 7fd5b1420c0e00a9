// A house between its neighbours, on a street of elms.

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { House } from './House';
import { Scene } from './Scene';
import { Cloud, Elm, Spruce, Sun } from './sceneParts';
import { useScenePalette } from './useScenePalette';

export function HomeScene(): ReactElement {
  const { accent, caution } = useTheme().tones;
  const { middle, near, water } = useScenePalette();
  return (
    <Scene>
      <Sun x={72} y={58} />
      <Cloud x={322} y={58} />
      <House x={38} y={224} scale={0.62} wallColor={middle} doorColor={near} />
      <House x={354} y={224} scale={0.62} wallColor={middle} doorColor={near} />
      <Elm x={98} y={232} />
      <Path d="M210 234h28l22 40h-52z" fill={water} />
      <House
        x={195}
        y={234}
        scale={1.08}
        wallColor={accent.fill}
        doorColor={caution.fill}
      />
      <Spruce x={292} y={242} scale={1.25} />
    </Scene>
  );
}
