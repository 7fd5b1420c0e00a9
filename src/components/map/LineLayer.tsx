// The offline map's lines.

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type LonLat, toCoordinates } from '../../domain/geometry/coordinates';
import type { MapLine } from '../../domain/map/mapScene';
import { projectToPixel, type Viewport } from '../../domain/map/viewport';
import { MAP_LINE_WIDTH } from '../../theme/mapStyle';

/** With round caps, a dash this short is a dot. */
const DASH_PATTERN = [0.1, MAP_LINE_WIDTH * 2];

interface Props {
  lines: MapLine[];
  viewport: Viewport;
}

function buildPathData(coordinates: LonLat[], viewport: Viewport): string {
  return coordinates
    .map((position, index) => {
      const { x, y } = projectToPixel(viewport, toCoordinates(position));
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}

export const LineLayer = memo(function LineLayer({
  lines,
  viewport,
}: Props): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={viewport.width} height={viewport.height}>
        {lines.map(({ id, coordinates, color, isDashed }) => (
          <Path
            key={id}
            d={buildPathData(coordinates, viewport)}
            fill="none"
            stroke={color}
            strokeWidth={MAP_LINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isDashed ? DASH_PATTERN : undefined}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
