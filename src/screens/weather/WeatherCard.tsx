// The temperature and feels-like card on Today.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { useNow } from '../../context/NowContext';
import { formatInstant } from '../../domain/time/formatTime';
import {
  formatTemperature,
  isObservationStale,
  spellConditions,
} from '../../domain/weather/conditions';
import { useFeed } from '../../hooks/useFeed';
import { conditionsFeed } from '../../services/feeds/weather/conditionsFeed';
import { MetricCard } from './MetricCard';
import { getWeatherIcon } from './weatherIcons';

export function WeatherCard(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const feed = useFeed(conditionsFeed);
  const [conditions] = feed.records;
  const { tempC = null, feelsLikeC = null, observedAt } = conditions ?? {};
  const detail =
    observedAt && isObservationStale(observedAt, now)
      ? `Observed ${formatInstant(Date.parse(observedAt), now)}`
      : (conditions?.condition ?? '');

  return (
    <MetricCard
      feed={feed}
      icon={getWeatherIcon(conditions?.iconCode ?? null)}
      value={
        tempC === null
          ? null
          : {
              text: formatTemperature(tempC),
              spokenText: spellConditions(tempC, feelsLikeC, detail),
            }
      }
      onPress={() => navigation.navigate('Weather')}
    >
      {feelsLikeC !== null && (
        <AppText variant="label">
          Feels like {formatTemperature(feelsLikeC)}
        </AppText>
      )}
      <AppText variant="secondary" tone="muted">
        {detail}
      </AppText>
    </MetricCard>
  );
}
