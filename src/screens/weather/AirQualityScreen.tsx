// The Air Quality Health Index in detail: the scale, and what to do.

import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FeedContent } from '../../components/FeedContent';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { ScaleBar } from '../../components/ScaleBar';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonReading } from '../../components/Skeleton';
import { useNow } from '../../context/NowContext';
import { formatInstant } from '../../domain/time/formatTime';
import {
  AQHI_BANDS,
  type AqhiRisk,
  findCurrentReading,
  formatAqhi,
  getAqhiRisk,
} from '../../domain/weather/airQuality';
import { useFeed } from '../../hooks/useFeed';
import { useRefresh } from '../../hooks/useRefresh';
import { aqhiFeed } from '../../services/feeds/weather/aqhiFeed';
import { AQHI_TONES } from './aqhiTones';

const RISKS: AqhiRisk[] = ['low', 'moderate', 'high', 'very_high'];

export function AirQualityScreen(): ReactElement {
  const now = useNow();
  const refresh = useRefresh();
  const feed = useFeed(aqhiFeed);
  const reading = findCurrentReading(feed.records, now);
  const currentRisk = reading && getAqhiRisk(reading.aqhi);

  return (
    <Screen refresh={refresh}>
      <OfflineBanner updatedAt={feed.fetchedAt} />
      <Card>
        <FeedContent feed={feed} skeleton={<SkeletonReading />}>
          {reading && currentRisk ? (
            <Card isPadded>
              <AppText variant="overline" tone="muted">
                Air Quality Health Index
              </AppText>
              <AppText variant="hero">{formatAqhi(reading.aqhi)}</AppText>
              <AppText variant="section" tone={AQHI_TONES[currentRisk]}>
                {AQHI_BANDS[currentRisk].label}
              </AppText>
              <AppText variant="caption" tone="muted">
                Observed {formatInstant(Date.parse(reading.observedAt), now)}
              </AppText>
            </Card>
          ) : (
            <EmptyState
              icon={Wind}
              tone="neutral"
              title="Unavailable"
              message="There is no Winnipeg reading from the last 3 hours."
              action={{ label: 'Try again', onPress: refresh.refresh }}
            />
          )}
        </FeedContent>
      </Card>

      {currentRisk && (
        <Section title="What to do">
          <Card>
            <RowGroup>
              <ListRow
                leading={<IconTile icon={Users} tone="accent" />}
                title="Most people"
                subtitle={AQHI_BANDS[currentRisk].advice}
              />
              <ListRow
                leading={<IconTile icon={HeartPulse} tone="accent" />}
                title="People with heart or breathing problems"
                subtitle={AQHI_BANDS[currentRisk].atRiskAdvice}
              />
            </RowGroup>
          </Card>
        </Section>
      )}

      <Section title="The scale">
        <Card isPadded>
          <ScaleBar
            steps={RISKS.map(risk => ({
              label: AQHI_BANDS[risk].label.replace(' risk', ''),
              detail: AQHI_BANDS[risk].range,
              tone: AQHI_TONES[risk],
              isCurrent: risk === currentRisk,
            }))}
          />
          <AppText variant="secondary" tone="muted">
            The higher the number, the greater the risk to your health. The
            advice here is Pegwise's summary of the national guidance.
          </AppText>
        </Card>
      </Section>
      <Attribution providerId="weather" />
    </Screen>
  );
}
