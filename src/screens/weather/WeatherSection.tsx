// Today's weather: alert strips above the weather and air quality cards.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CardBoundary } from '../../components/CardBoundary';
import { FeedStatusNote } from '../../components/FeedStatusNote';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../context/NowContext';
import { selectActiveAlerts } from '../../domain/weather/weatherAlert';
import { useFeed } from '../../hooks/useFeed';
import { useIsCompact } from '../../hooks/useIsCompact';
import { alertsFeed } from '../../services/feeds/weather/alertsFeed';
import { spacing } from '../../theme/theme';
import { AirQualityCard } from './AirQualityCard';
import { AlertStrip } from './AlertStrip';
import { WeatherCard } from './WeatherCard';

export function WeatherSection(): ReactElement {
  const navigation = useNavigation();
  const feed = useFeed(alertsFeed);
  const alerts = selectActiveAlerts(feed.records, useNow());
  const isCompact = useIsCompact();

  return (
    <>
      {alerts.map(alert => (
        <Card key={alert.id}>
          <Touchable
            aria-label={alert.heading}
            onPress={() => navigation.navigate('Weather')}
          >
            <AlertStrip alert={alert} hasChevron />
          </Touchable>
        </Card>
      ))}
      <View style={[styles.cards, !isCompact && styles.row]}>
        <View style={!isCompact && styles.column}>
          <CardBoundary subject="the weather">
            <WeatherCard />
          </CardBoundary>
        </View>
        <View style={!isCompact && styles.column}>
          <CardBoundary subject="air quality">
            <AirQualityCard />
          </CardBoundary>
        </View>
      </View>
      <FeedStatusNote feed={feed} hasLabel isInline />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
