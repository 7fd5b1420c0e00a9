// Garbage and recycling carts at the curb, under their reminder.

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { ROUND_STROKE } from '../../../components/illustrations/shapes';
import { House } from './House';
import { Scene } from './Scene';
import { Cloud, formatTransform, type PartProps, Spruce } from './sceneParts';
import { useScenePalette } from './useScenePalette';

interface CartProps extends PartProps {
  color: string;
  emblemPath: string;
}

const GARBAGE_EMBLEM =
  'M-13-64h26M-5-64v-5H5v5M-10-64l2 24H8l2-24M-3-57v11M3-57v11';
const RECYCLING_EMBLEM =
  'M-8-59l6-10q2-3 4 0l7 12M10-64l-1 7-7-2M13-51l3 6q2 4-3 4H0M5-46l-5 5 5 5M-7-41h-6q-5 0-3-4l5-9M-17-53l6-1 2 6';

function Cart({ color, emblemPath, ...part }: CartProps): ReactElement {
  const { ink, paint } = useScenePalette();
  return (
    <G transform={formatTransform(part)}>
      <Path d="M-34-88h68l-7 80q-1 6-7 6h-40q-6 0-7-6z" fill={color} />
      <Path d="M-34-88h68l-.7 8h-66.6z" fill={ink} opacity={0.3} />
      <Rect x={-39} y={-98} width={78} height={12} rx={5} fill={color} />
      <Path d="M-33-97q2-9 16-8 16-4 34 0 14-1 16 8z" fill={paint} />
      <Path d={emblemPath} stroke={paint} strokeWidth={3} {...ROUND_STROKE} />
      <Circle cx={25} cy={-9} r={11} fill={ink} />
      <Circle cx={25} cy={-9} r={3.5} fill={paint} />
    </G>
  );
}

function Notification(props: PartProps): ReactElement {
  const { colors, tones } = useTheme();
  const { paint } = useScenePalette();
  return (
    <G transform={formatTransform(props)}>
      <Rect
        x={-104}
        y={-60}
        width={208}
        height={60}
        rx={18}
        fill={colors.card}
      />
      <Rect
        x={-92}
        y={-49}
        width={38}
        height={38}
        rx={11}
        fill={tones.accent.fill}
      />
      <Path
        d="M-82-24q3-3 3-10a6 6 0 0 1 12 0q0 7 3 10zM-75-20h4"
        stroke={paint}
        strokeWidth={2.2}
        {...ROUND_STROKE}
      />
      <Path
        d="M-38-39h74"
        stroke={colors.text}
        strokeWidth={8}
        {...ROUND_STROKE}
      />
      <Path
        d="M-39-22H82"
        stroke={tones.neutral.fill}
        strokeWidth={6}
        opacity={0.5}
        {...ROUND_STROKE}
      />
    </G>
  );
}

export function ReminderScene(): ReactElement {
  const { accent } = useTheme().tones;
  const { cart, middle, near } = useScenePalette();
  return (
    <Scene>
      <Cloud x={40} y={52} scale={0.8} />
      <Cloud x={352} y={104} scale={0.7} />
      <House x={46} y={224} scale={0.62} wallColor={middle} doorColor={near} />
      <Spruce x={326} y={228} scale={1.1} />
      <Spruce x={362} y={226} scale={0.8} />
      <Notification x={195} y={106} />
      <Cart x={150} y={246} color={cart} emblemPath={GARBAGE_EMBLEM} />
      <Cart x={240} y={246} color={accent.fill} emblemPath={RECYCLING_EMBLEM} />
    </Scene>
  );
}
