// The next 24 hours: a temperature curve with labels every few hours.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { toClockTime } from '../../domain/time/winnipegTime';
import {
  formatTemperature,
  type HourlyForecast,
  spellTemperature,
} from '../../domain/weather/conditions';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/theme';
import { getWeatherIcon } from './weatherIcons';

const CHART_WIDTH = 320;
const CHART_HEIGHT = 84;
const CHART_MARGIN = 14;
/** Keeps a one-degree drift from looking like a cold front. */
const MIN_RANGE_C = 6;

function buildCurvePoints(hours: HourlyForecast[]): string {
  const temperatures = hours.map(hour => hour.tempC);
  const highest = Math.max(...temperatures);
  const range = Math.max(highest - Math.min(...temperatures), MIN_RANGE_C);
  return temperatures
    .map((tempC, index) => {
      const x = (index / (hours.length - 1)) * CHART_WIDTH;
      const y = ((highest - tempC) / range) * (CHART_HEIGHT - 2 * CHART_MARGIN);
      return `${x},${CHART_MARGIN + y}`;
    })
    .join(' ');
}

/** Returns the hour at the centre of each of `columnCount` equal columns. */
function sampleHours(
  hours: HourlyForecast[],
  columnCount: number
): HourlyForecast[] {
  return Array.from(
    { length: columnCount },
    (_, column) =>
      hours[Math.round(((column + 0.5) / columnCount) * (hours.length - 1))]
  ).filter(hour => hour !== undefined);
}

interface Props {
  /** At least two hours, in time order. */
  hours: HourlyForecast[];
}

export function HourlyChart({ hours }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const columnCount = Math.min(useIsCompact() ? 3 : 6, hours.length);
  const columns = sampleHours(hours, columnCount).map(hour => ({
    ...hour,
    time: toClockTime(Date.parse(hour.forecastAt)),
    Icon: getWeatherIcon(hour.iconCode),
  }));
  const points = buildCurvePoints(hours);
  const label = columns
    .map(({ tempC, time }) => `${time}, ${spellTemperature(tempC)}`)
    .join('. ');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.row}>
        {columns.map(({ Icon, tempC, time }) => (
          <View key={time} style={styles.column}>
            <Icon size={20} color={colors.secondaryText} />
            <AppText variant="label" isTabular>
              {formatTemperature(tempC)}
            </AppText>
          </View>
        ))}
      </View>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Polygon
          points={`0,${CHART_HEIGHT} ${points} ${CHART_WIDTH},${CHART_HEIGHT}`}
          fill={tones.accent.tint}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={tones.accent.text}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.row}>
        {columns.map(({ precipitationPercent, time }) => (
          <View key={time} style={styles.column}>
            <AppText variant="caption" tone="muted" isTabular>
              {time}
            </AppText>
            {Boolean(precipitationPercent) && (
              <AppText variant="caption" tone="accent" isTabular>
                {precipitationPercent}%
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, paddingVertical: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
