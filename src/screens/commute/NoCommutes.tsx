// The empty Commute Scan: a drawing of a scanned route, and the add button.

import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';

const STREETS_PATH =
  'M0 32H360M0 80H360M0 128H360M56 0V160M118 0V160M180 0V160M242 0V160M304 0V160';
const ROUTE_PATH =
  'M56 128H106Q118 128 118 116V92Q118 80 130 80H230Q242 80 242 68V44Q242 32 254 32H304';
const CONE_PATH = 'M175.5 85L180 73.5L184.5 85M173 85.5H187M177.3 81H182.7';

interface Props {
  onAdd(): void;
}

export function NoCommutes({ onAdd }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const { accent, caution } = tones;
  const line = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Card>
      <View
        aria-hidden
        style={[styles.drawing, { backgroundColor: accent.tint }]}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 360 160"
          preserveAspectRatio="xMidYMid slice"
        >
          <Path
            {...line}
            d={STREETS_PATH}
            stroke={colors.card}
            strokeWidth={7}
          />
          <Path
            {...line}
            d={ROUTE_PATH}
            stroke={accent.text}
            strokeOpacity={0.16}
            strokeWidth={40}
          />
          <Path {...line} d={ROUTE_PATH} stroke={accent.text} strokeWidth={5} />
          <Circle
            cx={56}
            cy={128}
            r={7}
            fill={colors.card}
            stroke={accent.text}
            strokeWidth={4}
          />
          <Circle
            cx={304}
            cy={32}
            r={9}
            fill={accent.text}
            stroke={colors.card}
            strokeWidth={3}
          />
          <Circle
            cx={180}
            cy={80}
            r={16}
            fill={caution.fill}
            stroke={colors.card}
            strokeWidth={3}
          />
          <Path {...line} d={CONE_PATH} stroke={colors.card} strokeWidth={2} />
        </Svg>
      </View>
      <View style={styles.content}>
        <AppText variant="section" role="heading" isCentered>
          Know before you go
        </AppText>
        <AppText tone="muted" isCentered style={styles.message}>
          Save a trip you make often, and see the closures and detours along the
          way.
        </AppText>
        <Button icon={Plus} label="Add a commute" onPress={onAdd} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: 360 / 160 },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xl },
  message: { marginBottom: spacing.sm },
});
