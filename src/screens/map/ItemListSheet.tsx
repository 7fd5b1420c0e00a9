// Map items as a list, nearest first: those in view, or those of one cluster.

import ScanSearch from 'lucide-react-native/icons/scan-search';
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Attribution } from '../../components/Attribution';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useDisruptions } from '../../context/DisruptionsContext';
import {
  getItemSource,
  type MapItem,
  measureItemDistance,
} from '../../domain/map/mapItem';
import type { FeedState } from '../../hooks/useFeed';
import { spacing } from '../../theme/theme';
import { MapItemRow } from './MapItemRow';

/** The sheet does not recycle rows, and a view can hold hundreds of items. */
const PAGE_SIZE = 25;

interface Props {
  title: string;
  items: MapItem[];
  feeds: FeedState[];
  onSelect(item: MapItem): void;
  onClose(): void;
}

export function ItemListSheet({
  title,
  items,
  feeds,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { position } = useDisruptions();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const shownItems = sortBy(items, item =>
    measureItemDistance(position, item)
  ).slice(0, rowCount);
  const sources = uniq(shownItems.flatMap(item => getItemSource(item) ?? []));

  return (
    <Sheet title={title} onClose={onClose}>
      <FeedStatusNotes feeds={feeds} isInline />
      <Card>
        {items.length === 0 ? (
          <EmptyState
            icon={ScanSearch}
            tone="neutral"
            title="No pins in this view"
            message="Zoom out or move the map. Closures & Delays also lists what has no pin, such as parking bans."
          />
        ) : (
          <RowGroup>
            {shownItems.map(item => (
              <MapItemRow
                key={item.id}
                item={item}
                onPress={() => onSelect(item)}
              />
            ))}
          </RowGroup>
        )}
      </Card>
      {items.length > rowCount && (
        <Button
          kind="secondary"
          label={`Show more (${items.length - rowCount} left)`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      <View style={styles.credits}>
        {sources.map(source => (
          <Attribution key={source} providerId={source} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  credits: { gap: spacing.sm },
});
