// The latest observation, at the top of the Weather screen.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { useNow } from '../../context/NowContext';
import { joinDetails } from '../../domain/text';
import { formatInstant } from '../../domain/time/formatTime';
import {
  formatTemperature,
  spellTemperature,
  type WeatherConditions,
} from '../../domain/weather/conditions';
import { spacing } from '../../theme/theme';
import { getWeatherIcon } from './weatherIcons';

function formatWind({ windDirection, windKmh }: WeatherConditions): string {
  if (windKmh === null) {
    return '';
  }
  return windKmh === 0 ? 'Calm' : `Wind ${windDirection} ${windKmh} km/h`;
}

interface Props {
  conditions: WeatherConditions;
}

export function CurrentConditions({ conditions }: Props): ReactElement {
  const now = useNow();
  const { feelsLikeC, humidityPercent, observedAt, tempC } = conditions;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.text}>
          {tempC === null ? (
            <AppText variant="section">Temperature unavailable</AppText>
          ) : (
            <AppText variant="hero" aria-label={spellTemperature(tempC)}>
              {formatTemperature(tempC)}
            </AppText>
          )}
          {feelsLikeC !== null && (
            <AppText
              variant="rowTitle"
              aria-label={`Feels like ${spellTemperature(feelsLikeC)}`}
            >
              Feels like {formatTemperature(feelsLikeC)}
            </AppText>
          )}
        </View>
        <IconTile
          icon={getWeatherIcon(conditions.iconCode)}
          tone="accent"
          size={72}
        />
      </View>
      <AppText variant="secondary">
        {joinDetails(
          conditions.condition,
          formatWind(conditions),
          humidityPercent !== null && `Humidity ${humidityPercent}%`
        )}
      </AppText>
      {observedAt && (
        <AppText variant="caption" tone="muted">
          Observed at the airport, {formatInstant(Date.parse(observedAt), now)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  text: { flex: 1 },
});
