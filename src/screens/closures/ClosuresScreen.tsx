// Closures & Delays: every disruption, nearest first, behind four filters.

import groupBy from 'lodash-es/groupBy';
import partition from 'lodash-es/partition';
import uniq from 'lodash-es/uniq';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { DisruptionRow } from '../../components/DisruptionRow';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { NoDisruptions } from '../../components/NoDisruptions';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PositionNotice } from '../../components/PositionNotice';
import { RefreshButton } from '../../components/RefreshButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  type ListSection,
  SectionedList,
} from '../../components/SectionedList';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useNow } from '../../context/NowContext';
import {
  CATEGORY_BY_TYPE,
  type DisruptionCategory,
} from '../../domain/disruptions/categories';
import type { RankedDisruption } from '../../domain/disruptions/disruption';
import { isNearby } from '../../domain/disruptions/ranking';
import { joinDetails } from '../../domain/text';
import { formatInstant } from '../../domain/time/formatTime';
import { getOldestFetchTime } from '../../helpers/feedStatus';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../theme/theme';

type Filter = 'all' | DisruptionCategory;

const FILTERS: Filter[] = ['all', 'roads', 'transit', 'parking'];

const FILTER_TEXT: Record<Filter, { label: string; emptyTitle: string }> = {
  all: { label: 'All', emptyTitle: 'No disruptions reported' },
  roads: { label: 'Roads', emptyTitle: 'No closures reported' },
  transit: { label: 'Transit', emptyTitle: 'No reroutes reported' },
  parking: { label: 'Parking', emptyTitle: 'No parking ban reported' },
};

function groupByDistance(
  items: RankedDisruption[]
): ListSection<RankedDisruption>[] {
  const [located, unlocated] = partition(
    items,
    item => item.distanceMetres !== null
  );
  const [nearby, farther] = partition(located, isNearby);
  return [
    { title: 'Within 2 km', items: nearby },
    { title: 'Farther away', items: farther },
    { title: 'City-wide or no location', items: unlocated },
  ];
}

export function ClosuresScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const now = useNow();
  const refresh = useRefresh();
  const { feedsByCategory, position, ranked } = useDisruptions();
  const [filter, setFilter] = useState<Filter>('all');

  const itemsByFilter = useMemo<Partial<Record<Filter, RankedDisruption[]>>>(
    () => ({
      all: ranked,
      ...groupBy(ranked, item => CATEGORY_BY_TYPE[item.disruption.type]),
    }),
    [ranked]
  );
  const items = itemsByFilter[filter];
  const sections = useMemo(() => groupByDistance(items ?? []), [items]);
  const feeds =
    filter === 'all'
      ? Object.values(feedsByCategory).flat()
      : feedsByCategory[filter];
  const updatedAt = getOldestFetchTime(feeds);

  const header = (
    <View style={styles.header}>
      <ScreenHeader
        overline={joinDetails(
          `Near ${position.name}`,
          position.isApproximate && 'Approximate',
          updatedAt !== null && `Updated ${formatInstant(updatedAt, now)}`
        )}
        title="Closures & Delays"
        actions={<RefreshButton refresh={refresh} />}
      />
      <ChipGroup<Filter>
        label="Filter"
        options={FILTERS.map(value => ({
          value,
          // A count of 0 could pass for an answer when the feed has failed.
          label:
            `${FILTER_TEXT[value].label} ${itemsByFilter[value]?.length || ''}`.trim(),
        }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <OfflineBanner updatedAt={updatedAt} />
      <PositionNotice />
      {Boolean(items?.length) && (
        <FeedStatusNotes
          feeds={feeds}
          isConcise
          isInline
          isBelowOfflineBanner
        />
      )}
    </View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <SectionedList
        sections={sections}
        getKey={item => item.disruption.id}
        renderRow={item => <DisruptionRow item={item} />}
        refresh={refresh}
        header={header}
        emptyContent={
          <Card>
            <NoDisruptions
              feeds={feeds}
              title={FILTER_TEXT[filter].emptyTitle}
              message="Always follow posted signs and officials."
            />
          </Card>
        }
        footer={
          <View style={styles.footer}>
            {uniq(items?.map(item => item.disruption.source)).map(source => (
              <Attribution key={source} providerId={source} />
            ))}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm },
});
