// An itinerary's steps along a vertical line: dotted on foot, solid on a bus.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import type { TimelineEntry } from '../../domain/transit/describeItinerary';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useRouteLineColor } from '../../hooks/useRouteLineColor';
import { radii, spacing } from '../../theme/theme';

const DOT_SIZE = 14;

interface Props {
  entries: TimelineEntry[];
}

interface RailProps {
  kind: TimelineEntry['kind'];
  color: string;
}

function Rail({ kind, color }: RailProps): ReactElement {
  const isSolid = kind === 'ride';
  return (
    <View aria-hidden style={styles.rail}>
      <View style={[styles.dot, { borderColor: color }]} />
      {kind !== 'arrival' && (
        <View style={styles.line}>
          <Svg width={DOT_SIZE} height="100%" style={StyleSheet.absoluteFill}>
            <Line
              x1="50%"
              x2="50%"
              y1={isSolid ? 0 : 5}
              y2="100%"
              stroke={color}
              strokeWidth={isSolid ? 5 : 3}
              strokeLinecap="round"
              strokeDasharray={isSolid ? undefined : '0.1 6'}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

export function StepTimeline({ entries }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const isCompact = useIsCompact();
  const getRouteColor = useRouteLineColor(colors.card);

  return (
    <View>
      {entries.map(({ kind, time, title, detail, routeId }, index) => {
        const plainColor =
          kind === 'arrival' ? tones.disrupted.text : colors.secondaryText;
        const timeText = (
          <AppText variant="label" isTabular>
            {time}
          </AppText>
        );
        return (
          <View key={index} accessible style={styles.entry}>
            {!isCompact && timeText}
            <Rail
              kind={kind}
              color={routeId ? getRouteColor(routeId) : plainColor}
            />
            <View style={styles.text}>
              {isCompact && timeText}
              <AppText variant="label">{title}</AppText>
              {detail !== '' && (
                <AppText variant="secondary" tone="muted">
                  {detail}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 10 },
  rail: { width: DOT_SIZE, top: 3 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderRadius: radii.full,
  },
  line: { flex: 1 },
  text: { flex: 1, paddingBottom: spacing.md },
});
