// Weather in detail: conditions, alerts in full, 24 hours and the forecast.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { FeedContent } from '../../components/FeedContent';
import { FeedStatusNote } from '../../components/FeedStatusNote';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonReading } from '../../components/Skeleton';
import { useNow } from '../../context/NowContext';
import { isSourceCurrent } from '../../domain/evidence';
import {
  formatTemperature,
  selectUpcomingHours,
  spellTemperature,
} from '../../domain/weather/conditions';
import { selectActiveAlerts } from '../../domain/weather/weatherAlert';
import { useFeed } from '../../hooks/useFeed';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useRefresh } from '../../hooks/useRefresh';
import { alertsFeed } from '../../services/feeds/weather/alertsFeed';
import { conditionsFeed } from '../../services/feeds/weather/conditionsFeed';
import { AlertDetails } from './AlertDetails';
import { CurrentConditions } from './CurrentConditions';
import { HourlyChart } from './HourlyChart';
import { getWeatherIcon } from './weatherIcons';

const MAX_PERIOD_COUNT = 6;

export function WeatherScreen(): ReactElement {
  const now = useNow();
  const isCompact = useIsCompact();
  const weather = useFeed(conditionsFeed);
  const alerts = useFeed(alertsFeed);
  const activeAlerts = selectActiveAlerts(alerts.records, now);
  const [conditions] = weather.records;
  const hours = selectUpcomingHours(conditions?.hourly ?? [], now);
  const periods = conditions?.periods.slice(0, MAX_PERIOD_COUNT) ?? [];

  return (
    <Screen refresh={useRefresh()}>
      <OfflineBanner updatedAt={weather.fetchedAt} />
      <Card>
        <FeedContent feed={weather} skeleton={<SkeletonReading />}>
          {conditions && <CurrentConditions conditions={conditions} />}
        </FeedContent>
      </Card>

      {activeAlerts.map(alert => (
        <AlertDetails key={alert.id} alert={alert} />
      ))}
      {activeAlerts.length === 0 && isSourceCurrent(alerts, now) && (
        <Notice
          icon={CircleCheck}
          tone="clear"
          text="No weather alerts for Winnipeg"
        />
      )}
      <FeedStatusNote feed={alerts} hasLabel isInline />

      {hours.length > 1 && (
        <Section title="Next 24 hours">
          <Card>
            <HourlyChart hours={hours} />
          </Card>
        </Section>
      )}
      {periods.length > 0 && (
        <Section title="Forecast">
          <Card>
            <RowGroup>
              {periods.map(({ iconCode, name, summary, tempC }) => (
                <ListRow
                  key={name}
                  leading={
                    !isCompact && <IconTile icon={getWeatherIcon(iconCode)} />
                  }
                  title={name}
                  subtitle={summary}
                  trailing={
                    tempC !== null && (
                      <AppText
                        variant="label"
                        isTabular
                        aria-label={spellTemperature(tempC)}
                      >
                        {formatTemperature(tempC)}
                      </AppText>
                    )
                  }
                />
              ))}
            </RowGroup>
          </Card>
        </Section>
      )}
      <Attribution providerId="weather" />
    </Screen>
  );
}
