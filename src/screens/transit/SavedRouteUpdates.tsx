// The reroutes and delays of the saved routes, and what was not checked.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { DisruptionRow } from '../../components/DisruptionRow';
import { FeedContent } from '../../components/FeedContent';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SkeletonRows } from '../../components/Skeleton';
import { formatRouteList } from '../../domain/transit/routeTitle';
import { describeUnsampledRoutes } from '../../domain/transit/transitBriefing';
import type { TransitBriefing } from '../../hooks/useTransitBriefing';

interface Props {
  briefing: TransitBriefing;
  maxItemCount?: number;
}

export function SavedRouteUpdates({
  briefing,
  maxItemCount,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { advisoriesFeed, feeds, undelayedRouteIds, unsampledRouteIds } =
    briefing;
  const openSavedRoutes = (): void => navigation.navigate('SavedRoutes');
  const hasData = feeds.some(feed => feed.fetchedAt !== null);

  return (
    <>
      <RowGroup>
        {briefing.riderItems.slice(0, maxItemCount).map(item => (
          <DisruptionRow key={item.disruption.id} item={item} />
        ))}
        {!hasData && <FeedContent feed={advisoriesFeed} />}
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
      {hasData && <FeedStatusNotes feeds={feeds} isConcise />}
    </>
  );
}
