// One highway in one direction: closures, segments outward, and cameras.

import partition from 'lodash-es/partition';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { DisruptionTile } from '../../components/DisruptionTile';
import { EmptyState } from '../../components/EmptyState';
import { FeedContent } from '../../components/FeedContent';
import { FeedStatusNote } from '../../components/FeedStatusNote';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { useNow } from '../../context/NowContext';
import { useTheme } from '../../context/ThemeContext';
import { formatTiming } from '../../domain/disruptions/formatDisruption';
import { isListed } from '../../domain/disruptions/relevance';
import {
  isInRange,
  selectCorridorCameras,
} from '../../domain/highways/corridorReport';
import { formatCorridor } from '../../domain/highways/highway';
import type { CorridorFinding } from '../../domain/highways/summarizeHighways';
import { joinDetails } from '../../domain/text';
import { getOldestFetchTime } from '../../helpers/feedStatus';
import { useHighways } from '../../hooks/useHighways';
import { useRefresh } from '../../hooks/useRefresh';
import type { StackScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme/theme';
import { CameraList } from './CameraList';
import { HighwayShield } from './HighwayShield';
import { formatReportTime, ROAD_TONES } from './roadStyles';
import { SegmentList } from './SegmentList';

function Headline({
  corridor,
  status,
  location,
  updatedAt,
}: CorridorFinding): ReactElement {
  const now = useNow();
  const tone = ROAD_TONES[status.level];
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View accessible style={[styles.headline, { backgroundColor }]}>
      <View style={styles.corridor}>
        <HighwayShield highway={corridor.highway} />
        <AppText variant="rowTitle" style={styles.corridorName}>
          {formatCorridor(corridor)}
        </AppText>
      </View>
      <AppText variant="title" tone={tone} role="heading">
        {status.label}
      </AppText>
      <AppText variant="secondary">
        {joinDetails(formatReportTime(updatedAt, now), location)}
      </AppText>
    </View>
  );
}

export function HighwayScreen({
  route,
}: StackScreenProps<'Highway'>): ReactElement | null {
  const now = useNow();
  const refresh = useRefresh();
  const { conditionsFeed, corridors, eventsFeed, isConfirmed } = useHighways();
  const report = corridors.find(
    ({ corridor }) => corridor.id === route.params.corridorId
  );
  if (!report) {
    return null;
  }
  const events = report.events.filter(({ item }) => isListed(item, now));
  const [nearSegments, farSegments] = partition(report.segments, isInRange);
  const isOpen =
    isConfirmed && !events.some(({ item }) => item.type === 'road_closure');

  return (
    <Screen refresh={refresh}>
      <OfflineBanner
        updatedAt={getOldestFetchTime([conditionsFeed, eventsFeed])}
      />
      <Headline {...report} />
      <FeedStatusNote feed={eventsFeed} hasLabel isInline />
      {events.length > 0 && (
        <Section title="Closures and notices">
          <Card>
            <RowGroup>
              {events.map(({ item }) => (
                <ListRow
                  key={item.id}
                  leading={<DisruptionTile disruption={item} />}
                  title={item.summary}
                  subtitle={`${item.description}\n${joinDetails(
                    formatReportTime(item.updatedAt, now),
                    formatTiming(item, now)
                  )}`}
                />
              ))}
            </RowGroup>
          </Card>
        </Section>
      )}
      <Section title="Within 100 km">
        <Card>
          <FeedContent
            feed={conditionsFeed}
            skeleton={<SkeletonRows rowCount={3} />}
          >
            {nearSegments.length > 0 ? (
              <SegmentList segments={nearSegments} isOpen={isOpen} />
            ) : (
              <EmptyState
                icon={CircleQuestionMark}
                tone="neutral"
                title="No report for this highway"
                message="That doesn't mean the road is good. Call 511 before you leave."
              />
            )}
          </FeedContent>
        </Card>
      </Section>
      <CameraList
        title="Cameras"
        selectCameras={cameras =>
          selectCorridorCameras(cameras, report.corridor)
        }
      />
      {farSegments.length > 0 && (
        <Section title="Farther out">
          <Card>
            <SegmentList segments={farSegments} isOpen={isOpen} />
          </Card>
        </Section>
      )}
      <Attribution providerId="province" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, padding: spacing.xl, borderRadius: radii.hero },
  corridor: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  corridorName: { flex: 1 },
});
