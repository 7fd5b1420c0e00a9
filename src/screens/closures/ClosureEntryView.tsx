// One heading or row of the list. Adjacent rows join into one card.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisruptionRow } from '../../components/DisruptionRow';
import { Divider } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';
import type { ClosureEntry } from './closureEntries';

interface Props {
  entry: ClosureEntry;
}

export function ClosureEntryView({ entry }: Props): ReactElement {
  const { colors } = useTheme();
  if (entry.type === 'heading') {
    return <SectionHeader title={entry.title} />;
  }
  return (
    <View
      style={[
        { backgroundColor: colors.card },
        entry.isFirst && styles.first,
        entry.isLast && styles.last,
      ]}
    >
      <DisruptionRow item={entry.item} />
      {!entry.isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
});
