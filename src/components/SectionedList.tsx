// A long list under headings. Rows are recycled, and adjacent ones join into
// one card.

import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Refresh } from '../hooks/useRefresh';
import { radii, spacing } from '../theme/theme';
import { RecyclingList } from './RecyclingList';
import { Divider } from './RowGroup';
import { SectionHeader } from './SectionHeader';

export interface ListSection<Item> {
  title: string;
  items: Item[];
}

/** A heading, or a row with its position in its section. */
type Entry<Item> = string | { item: Item; isFirst: boolean; isLast: boolean };

interface Props<Item> {
  /** A section without items is left out. */
  sections: ListSection<Item>[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  header?: ReactElement;
  emptyContent: ReactElement;
  footer?: ReactElement;
  /** Enables pull to refresh. */
  refresh?: Refresh;
}

function toEntries<Item>({ title, items }: ListSection<Item>): Entry<Item>[] {
  const rows = items.map((item, index) => ({
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return rows.length > 0 ? [title, ...rows] : [];
}

export function SectionedList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  emptyContent,
  footer,
  refresh,
}: Props<Item>): ReactElement {
  const { colors } = useTheme();
  const entries = useMemo(() => sections.flatMap(toEntries), [sections]);

  function renderEntry({ item: entry }: { item: Entry<Item> }): ReactElement {
    if (typeof entry === 'string') {
      return <SectionHeader title={entry} />;
    }
    return (
      <View
        style={[
          { backgroundColor: colors.card },
          entry.isFirst && styles.first,
          entry.isLast && styles.last,
        ]}
      >
        {renderRow(entry.item)}
        {!entry.isLast && <Divider />}
      </View>
    );
  }

  return (
    <RecyclingList
      data={entries}
      keyExtractor={entry =>
        typeof entry === 'string' ? entry : getKey(entry.item)
      }
      getItemType={entry => typeof entry}
      renderItem={renderEntry}
      refresh={refresh}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
});
