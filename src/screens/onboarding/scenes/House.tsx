// A two-storey character house with a porch and snow on its roof.

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ROUND_STROKE } from '../../../components/illustrations/shapes';
import { formatTransform, type PartProps } from './sceneParts';
import { useScenePalette } from './useScenePalette';

interface Props extends PartProps {
  wallColor: string;
  doorColor: string;
}

export function House({ wallColor, doorColor, ...part }: Props): ReactElement {
  const { ink, paint, stone, window } = useScenePalette();
  return (
    <G transform={formatTransform(part)}>
      <Rect x={26} y={-156} width={14} height={36} fill={stone} />
      <Rect x={23} y={-161} width={20} height={7} rx={3} fill={paint} />
      <Path d="M-56 0v-108L0-160l56 52V0z" fill={wallColor} />
      <Path
        d="M-64-100L0-160l64 60"
        stroke={ink}
        strokeWidth={7}
        {...ROUND_STROKE}
      />
      <Path
        d="M-65-106L0-167l65 61"
        stroke={paint}
        strokeWidth={8}
        {...ROUND_STROKE}
      />
      <Circle cy={-128} r={7} fill={window} stroke={paint} strokeWidth={2.5} />
      <G fill={window} stroke={paint} strokeWidth={2.5}>
        <Path d="M-36-104h24v28h-24zM12-104h24v28H12zM-40-44H0v26h-40z" />
        <Path d="M-36-90h24M12-90h24M-20-44v26" />
      </G>
      <Rect x={16} y={-46} width={22} height={42} rx={2} fill={doorColor} />
      <Circle cx={33} cy={-24} r={1.8} fill={ink} />
      <Path d="M-64-54l6-10H58l6 10z" fill={ink} />
      <Path d="M-58-65H58" stroke={paint} strokeWidth={6} {...ROUND_STROKE} />
      <Path d="M-55-54V0M55-54V0" stroke={paint} strokeWidth={4} />
      <Rect x={-62} y={-5} width={124} height={6} rx={2} fill={ink} />
    </G>
  );
}
