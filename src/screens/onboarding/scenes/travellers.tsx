// One drawing per travel mode, facing right, with its base at the origin.

import type { ComponentType, ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import type { TravelMode } from '../../../domain/travelMode';
import { ROUND_STROKE } from '../../../components/illustrations/shapes';
import { useScenePalette } from './useScenePalette';

function Wheel({ x }: { x: number }): ReactElement {
  const { ink, paint } = useScenePalette();
  return (
    <G>
      <Circle cx={x} cy={-15} r={15} fill={ink} />
      <Circle cx={x} cy={-15} r={6} fill={paint} />
    </G>
  );
}

function Car(): ReactElement {
  const { accent, disrupted } = useTheme().tones;
  const { ink, paint, sun } = useScenePalette();
  return (
    <G>
      <Path
        d="M-88-14q-6 0-6-8v-20q0-8 6-12l14-22q4-6 14-6h62q10 0 18 7l24 22 34 6q16 3 16 17v8q0 8-8 8z"
        fill={accent.fill}
      />
      <Path
        d="M-76-54l10-17q2-3 7-3h27v20zM-26-74H0q7 0 13 5l17 15h-56z"
        fill={paint}
        opacity={0.85}
      />
      <Path d="M-66-82q2-8 14-7 22-4 44 0 12 0 14 7z" fill={paint} />
      <Path
        d="M-29-50v30M-20-44h9"
        stroke={ink}
        strokeWidth={2}
        opacity={0.4}
        {...ROUND_STROKE}
      />
      <Rect x={80} y={-41} width={13} height={8} rx={4} fill={sun} />
      <Rect
        x={-95}
        y={-46}
        width={7}
        height={12}
        rx={3}
        fill={disrupted.fill}
      />
      <Wheel x={-56} />
      <Wheel x={56} />
    </G>
  );
}

function Bus(): ReactElement {
  const { accent, caution } = useTheme().tones;
  const { ink, paint, sun, window } = useScenePalette();
  return (
    <G>
      <Rect x={-92} y={-104} width={84} height={14} rx={5} fill={accent.fill} />
      <Rect x={-126} y={-96} width={252} height={84} rx={12} fill={paint} />
      <Path
        d="M-126-40h252v18q0 10-10 10h-232q-10 0-10-10z"
        fill={accent.fill}
      />
      <Rect x={-126} y={-44} width={252} height={4} fill={sun} />
      <Rect x={-118} y={-85} width={190} height={35} rx={5} fill={ink} />
      {[-114, -77, -40, -3, 34].map(x => (
        <G key={x}>
          <Rect x={x} y={-81} width={34} height={27} rx={3} fill={window} />
          {x !== -40 && (
            <Path
              d={`M${x + 8} -54q0-7 6-8a6 6 0 1 1 6 0q6 1 6 8z`}
              fill={ink}
              opacity={0.55}
            />
          )}
        </G>
      ))}
      <Rect x={78} y={-85} width={28} height={69} rx={3} fill={ink} />
      <Path d="M81-81h10v56H81zM93-81h10v56H93z" fill={window} />
      <Path d="M111-76h15v30h-15z" fill={ink} />
      <Rect x={111} y={-86} width={13} height={7} rx={2} fill={caution.fill} />
      <Rect x={118} y={-32} width={9} height={8} rx={3} fill={sun} />
      <Wheel x={-76} />
      <Wheel x={52} />
    </G>
  );
}

/** A head in a toque and scarf, centred on (`x`, `y`). */
function Head({ x, y }: { x: number; y: number }): ReactElement {
  const { disrupted } = useTheme().tones;
  const { paint, skin, sun } = useScenePalette();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={10} fill={skin} />
      <Path d="M-11-2a11 12 0 0 1 22-1z" fill={disrupted.fill} />
      <Circle cx={-2} cy={-17} r={4} fill={paint} />
      <Path
        d="M7 12H-7q-10 4-20-2"
        stroke={sun}
        strokeWidth={7}
        {...ROUND_STROKE}
      />
    </G>
  );
}

function Cyclist(): ReactElement {
  const { accent, caution } = useTheme().tones;
  const { line, near } = useScenePalette();
  return (
    <G {...ROUND_STROKE}>
      <Circle cx={-42} cy={-27} r={25} stroke={line} strokeWidth={5} />
      <Circle cx={44} cy={-27} r={25} stroke={line} strokeWidth={5} />
      <Path
        d="M-18-76l14 22-10 20h8"
        stroke={line}
        strokeWidth={9}
        opacity={0.7}
      />
      <Path
        d="M-42-27l25-34h49l-37 34zM-5-27l-14-42M44-27L29-74h9"
        stroke={caution.fill}
        strokeWidth={4.5}
      />
      <Path d="M-18-78L8-60 3-24h9" stroke={line} strokeWidth={10} />
      <Path d="M-17-83l17-27" stroke={accent.fill} strokeWidth={24} />
      <Path d="M2-108l14 22 19 9" stroke={near} strokeWidth={9} />
      <Head x={10} y={-132} />
    </G>
  );
}

function Walker(): ReactElement {
  const { accent, caution, disrupted } = useTheme().tones;
  const { ink, line, near, stone } = useScenePalette();
  return (
    <G {...ROUND_STROKE}>
      <Path
        d="M-34-56l-8 28-18 20 6 4M-30-56l14 24 4 27h8"
        stroke={line}
        strokeWidth={11}
      />
      <Rect
        x={-60}
        y={-104}
        width={20}
        height={36}
        rx={8}
        fill={caution.fill}
      />
      <Path d="M-46-98q0-14 16-14t16 14l3 48h-39z" fill={accent.fill} />
      <Path d="M-4-72Q24-44 58-38" stroke={disrupted.fill} strokeWidth={2} />
      <Path d="M-29-98l8 20 16 6" stroke={near} strokeWidth={10} />
      <Head x={-28} y={-124} />
      <Path
        d="M26-26l-8 23M30-24l4 21M54-24l-3 21M56-26l10 23M24-31q-10-4-9-15"
        stroke={stone}
        strokeWidth={6}
      />
      <Path d="M28-28h26l9-14" stroke={stone} strokeWidth={16} />
      <Path d="M64-43l13 3" stroke={stone} strokeWidth={9} />
      <Path d="M60-48l-3 9M81-41h.1M68-45h.1" stroke={ink} strokeWidth={3.5} />
    </G>
  );
}

export const TRAVELLERS: Record<TravelMode, ComponentType> = {
  driver: Car,
  transit: Bus,
  cyclist: Cyclist,
  walker: Walker,
};
