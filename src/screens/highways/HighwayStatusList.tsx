// The status of every corridor, with Perimeter closures and each feed's state.

import { useNavigation } from '@react-navigation/native';
import difference from 'lodash-es/difference';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DisruptionRow } from '../../components/DisruptionRow';
import { FeedContent } from '../../components/FeedContent';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { IconLine } from '../../components/IconLine';
import { RowGroup } from '../../components/RowGroup';
import { SkeletonRows } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useNow } from '../../context/NowContext';
import { isSourceCurrent } from '../../domain/evidence';
import { CORRIDORS, formatCorridor } from '../../domain/highways/highway';
import type { CorridorFinding } from '../../domain/highways/summarizeHighways';
import { joinDetails } from '../../domain/text';
import { findFeedProblem } from '../../helpers/feedStatus';
import type { Highways } from '../../hooks/useHighways';
import { spacing } from '../../theme/theme';
import { HighwayShield } from './HighwayShield';
import { RoadStatusRow } from './RoadStatusRow';
import { formatReportTime } from './roadStyles';

function CorridorRow({
  corridor,
  status,
  location,
  updatedAt,
}: CorridorFinding): ReactElement {
  const navigation = useNavigation();
  const title = formatCorridor(corridor);
  const detail = joinDetails(formatReportTime(updatedAt, useNow()), location);
  return (
    <Touchable
      aria-label={`Highway ${corridor.highway}, ${title}, ${status.label}, ${detail}`}
      onPress={() =>
        navigation.navigate('Highway', { corridorId: corridor.id })
      }
    >
      <RoadStatusRow
        leading={<HighwayShield highway={corridor.highway} />}
        title={title}
        status={status}
        detail={detail}
      />
    </Touchable>
  );
}

interface Props {
  highways: Highways;
}

export function HighwayStatusList({ highways }: Props): ReactElement {
  const now = useNow();
  const { ranked } = useDisruptions();
  const {
    advisoriesFeed,
    conditionsFeed,
    corridors,
    eventsFeed,
    perimeterClosures,
  } = highways;
  const hasConditions = conditionsFeed.fetchedAt !== null;
  const areClosuresUnknown =
    hasConditions &&
    !eventsFeed.isFetching &&
    !isSourceCurrent(eventsFeed, now);
  const feeds = [conditionsFeed, eventsFeed, advisoriesFeed];
  // The warning above the rows states this problem, so no note repeats it.
  const closuresProblem = areClosuresUnknown
    ? findFeedProblem(eventsFeed, feeds, now)
    : undefined;

  return (
    <Card>
      <RowGroup>
        {areClosuresUnknown && (
          <IconLine
            icon={TriangleAlert}
            tone="caution"
            text={`${closuresProblem?.conciseText ?? "Couldn't check for closures"}. Any of these highways may be closed.`}
            style={styles.warning}
          />
        )}
        {ranked
          .filter(item =>
            perimeterClosures.some(({ id }) => id === item.disruption.id)
          )
          .map(item => (
            <DisruptionRow key={item.disruption.id} item={item} />
          ))}
        {corridors
          // A closure is worth showing even when the conditions did not load.
          .filter(({ status }) => hasConditions || status.level !== 'unknown')
          .map(finding => (
            <CorridorRow key={finding.corridor.id} {...finding} />
          ))}
      </RowGroup>
      {closuresProblem ? (
        <FeedStatusNotes feeds={difference(feeds, closuresProblem.feeds)} />
      ) : (
        <FeedContent
          feed={conditionsFeed}
          relatedFeeds={[eventsFeed, advisoriesFeed]}
          skeleton={<SkeletonRows rowCount={CORRIDORS.length} />}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
