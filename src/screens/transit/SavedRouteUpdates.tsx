// The reroutes and delays of the saved routes, and what was not checked.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { DisruptionTile } from '../../components/DisruptionTile';
import { FeedContent } from '../../components/FeedContent';
import { FeedStatusNote } from '../../components/FeedStatusNote';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SkeletonRows } from '../../components/Skeleton';
import { useNow } from '../../context/NowContext';
import type { RankedDisruption } from '../../domain/disruptions/disruption';
import { formatTiming } from '../../domain/disruptions/formatDisruption';
import { isInEffect } from '../../domain/disruptions/relevance';
import { formatDistance } from '../../domain/geometry/distance';
import { formatRouteList } from '../../domain/transit/routeTitle';
import { describeUnsampledRoutes } from '../../domain/transit/transitBriefing';
import { describeFeedProblem } from '../../helpers/feedStatus';
import type { TransitBriefing } from '../../hooks/useTransitBriefing';

interface Props {
  briefing: TransitBriefing;
  maxItemCount?: number;
}

/** Omits the end time: a reroute has none, and a delay's is only its expiry. */
function UpdateRow({ item }: { item: RankedDisruption }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { disruption, distanceMetres } = item;
  const isReroute = disruption.type === 'transit_reroute';
  return (
    <ListRow
      leading={<DisruptionTile disruption={disruption} />}
      title={disruption.title}
      tag={isReroute && item.isNew ? 'New' : undefined}
      subtitle={disruption.summary}
      value={
        isReroute && distanceMetres !== null
          ? formatDistance(distanceMetres)
          : undefined
      }
      valueDetail={
        isInEffect(disruption, now) ? undefined : formatTiming(disruption, now)
      }
      onPress={() =>
        navigation.navigate('DisruptionDetail', { disruptionId: disruption.id })
      }
    />
  );
}

export function SavedRouteUpdates({
  briefing,
  maxItemCount,
}: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { advisoriesFeed, feeds, undelayedRouteIds, unsampledRouteIds } =
    briefing;
  const openSavedRoutes = (): void => navigation.navigate('SavedRoutes');
  const hasData = feeds.some(feed => feed.fetchedAt !== null);
  const problems = new Set(feeds.map(feed => describeFeedProblem(feed, now)));

  return (
    <>
      <RowGroup>
        {briefing.riderItems.slice(0, maxItemCount).map(item => (
          <UpdateRow key={item.disruption.id} item={item} />
        ))}
        {!hasData && <FeedContent feed={advisoriesFeed}>{null}</FeedContent>}
        {hasData && feeds.some(feed => feed.status === 'loading') && (
          <SkeletonRows />
        )}
        {undelayedRouteIds.length > 0 && (
          <ListRow
            leading={<IconTile icon={CircleCheck} tone="clear" />}
            title={
              unsampledRouteIds.length > 0
                ? 'No delays on the routes checked'
                : 'No delays reported'
            }
            subtitle={`Next buses on ${formatRouteList(undelayedRouteIds)}`}
          />
        )}
        {unsampledRouteIds.length > 0 && (
          <ListRow
            leading={<IconTile icon={CircleQuestionMark} />}
            title={describeUnsampledRoutes(unsampledRouteIds)}
            subtitle="Review your routes"
            hasChevron
            onPress={openSavedRoutes}
          />
        )}
        {briefing.savedRouteIds.length === 0 && (
          <ListRow
            leading={<IconTile icon={BusFront} tone="accent" />}
            title="Choose your routes"
            subtitle="See their delays and detours here"
            hasChevron
            onPress={openSavedRoutes}
          />
        )}
      </RowGroup>
      {hasData &&
        (problems.size === 1 ? (
          <FeedStatusNote feed={advisoriesFeed} />
        ) : (
          <FeedStatusNotes feeds={feeds} />
        ))}
    </>
  );
}
