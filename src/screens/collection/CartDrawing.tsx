// A drawn cart for garbage or recycling, or a paper bag for yard waste. It
// takes an equal share of its row's width.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Stream } from '../../domain/collection/pickups';
import { BLACK, lightTheme, WHITE } from '../../theme/theme';
import { STREAM_STYLES } from './streamStyles';

const VIEW_WIDTH = 56;
const VIEW_HEIGHT = 76;
const CART_BODY =
  'M5 13h46l-4.6 54.4a5 5 0 0 1-5 4.6H14.6a5 5 0 0 1-5-4.6L5 13Z';
const BAG_BODY =
  'M9 16l6.3 4 6.4-4 6.3 4 6.3-4 6.4 4 6.3-4 3 51a4.7 4.7 0 0 1-4.7 5H10.7A4.7 4.7 0 0 1 6 67l3-51Z';

/** The containers keep their real colours in both themes. */
const BODY_COLORS: Record<Stream, string> = {
  garbage: lightTheme.colors.secondaryText,
  recycling: lightTheme.tones.accent.fill,
  yard: lightTheme.tones.clear.text,
};

interface Props {
  stream: Stream;
}

export function CartDrawing({ stream }: Props): ReactElement {
  const { icon: Icon } = STREAM_STYLES[stream];
  const fill = BODY_COLORS[stream];
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        {stream === 'yard' ? (
          <Path d={BAG_BODY} fill={fill} />
        ) : (
          <>
            <Path d={CART_BODY} fill={fill} />
            <Rect
              x={5}
              y={12}
              width={46}
              height={4}
              fill={BLACK}
              opacity={0.2}
            />
            <Rect x={0} y={3} width={56} height={10} rx={4} fill={fill} />
            <Circle cx={45} cy={68} r={7.5} fill={lightTheme.colors.text} />
            <Circle cx={45} cy={68} r={2.2} fill={WHITE} opacity={0.6} />
          </>
        )}
      </Svg>
      <View style={styles.emblem}>
        <Icon size="100%" color={WHITE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, aspectRatio: VIEW_WIDTH / VIEW_HEIGHT },
  emblem: {
    position: 'absolute',
    top: '38%',
    left: '29%',
    width: '42%',
    aspectRatio: 1,
  },
});
