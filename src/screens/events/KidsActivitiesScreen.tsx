// Children's programs with a class this week and open spaces, nearest first.

import ToyBrick from 'lucide-react-native/icons/toy-brick';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { LinkButton } from '../../components/LinkButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PhotoFeedContent } from '../../components/PhotoFeedContent';
import { RecyclingList } from '../../components/RecyclingList';
import { SkeletonRows } from '../../components/Skeleton';
import { useDisruptions } from '../../context/DisruptionsContext';
import type { EventCategory } from '../../domain/events/formatEvent';
import { joinDetails } from '../../domain/text';
import { useKidsActivities } from '../../hooks/useKidsActivities';
import { useRefresh } from '../../hooks/useRefresh';
import { LEISURE_GUIDE_URL } from '../../services/feeds/city/activitiesFeed';
import { spacing } from '../../theme/theme';
import { ActivityRow } from './ActivityRow';
import { VenueLookupNote } from './VenueLookupNote';

type Filter = EventCategory | 'all';

const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'pool', label: 'Swimming' },
  { value: 'rink', label: 'Skating' },
  { value: 'studio', label: 'Arts & play' },
];

export function KidsActivitiesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const refresh = useRefresh();
  const { position } = useDisruptions();
  const { feed, isLookupFailed, items } = useKidsActivities();
  const [filter, setFilter] = useState<Filter>('all');
  const shownItems = items.filter(
    item => filter === 'all' || item.activity.category === filter
  );

  const header = (
    <View style={styles.header}>
      <OfflineBanner updatedAt={feed.fetchedAt} />
      <AppText variant="secondary" tone="muted" style={styles.note}>
        {joinDetails(
          'Next 7 days',
          !isLookupFailed && `Nearest to ${position.name}`,
          !isLookupFailed && position.isApproximate && 'Approximate'
        )}
      </AppText>
      <ChipGroup<Filter>
        label="Filter"
        options={FILTERS}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <PhotoFeedContent
        feed={feed}
        isEmpty={shownItems.length === 0}
        skeleton={<SkeletonRows rowCount={5} />}
        emptyContent={
          <EmptyState
            icon={ToyBrick}
            title="No open programs this week"
            message="The Leisure Guide has later sessions and waiting lists."
          />
        }
      >
        {isLookupFailed && <VenueLookupNote />}
      </PhotoFeedContent>
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <LinkButton label="Open the Leisure Guide" url={LEISURE_GUIDE_URL} />
      <AppText variant="caption" tone="muted" style={styles.note}>
        These are registered programs, not drop-ins. Spaces can be weeks out of
        date, so check the ages and spaces on the City's page.
      </AppText>
      <Attribution providerId="city" />
    </View>
  );

  return (
    <RecyclingList
      data={shownItems}
      keyExtractor={item => item.activity.id}
      renderItem={({ item, index }) => (
        <ActivityRow item={item} index={index} />
      )}
      refresh={refresh}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.xl + insets.bottom,
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
});
