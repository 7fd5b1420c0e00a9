// The standard row: a tile or badge, a title, a secondary line, and a value.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsCompact } from '../hooks/useIsCompact';
import { spacing } from '../theme/theme';
import { AppText } from './AppText';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

interface Props {
  leading?: ReactNode;
  title: string;
  /** A small accent pill after the title, such as "New". */
  tag?: string;
  subtitle?: string;
  /** Shown on the right, or below the subtitle in a compact layout. */
  value?: string;
  valueDetail?: string;
  /** Puts a `value` that is too long for the right column below the subtitle. */
  hasLongValue?: boolean;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Defaults to the row's text; set it when `trailing` carries meaning. */
  accessibilityLabel?: string;
  onPress?(): void;
}

export function ListRow({
  leading,
  title,
  tag,
  subtitle,
  value,
  valueDetail,
  hasLongValue,
  trailing,
  hasChevron,
  accessibilityLabel,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsCompact() || hasLongValue;

  const values = Boolean(value || valueDetail) && (
    <View style={isStacked ? styles.stackedValues : styles.values}>
      {Boolean(value) && (
        <AppText variant={hasLongValue ? 'secondary' : 'label'} isTabular>
          {value}
        </AppText>
      )}
      {Boolean(valueDetail) && (
        <AppText variant="secondary" tone="muted">
          {valueDetail}
        </AppText>
      )}
    </View>
  );
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          {tag ? <Pill label={tag} tone="accent" isSmall /> : null}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        )}
        {isStacked && values}
      </View>
      {!isStacked && values}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [title, tag, subtitle, value, valueDetail].filter(Boolean);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label.join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { maxWidth: '100%' },
  stackedValues: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.lg,
  },
  values: { alignItems: 'flex-end', gap: 2, maxWidth: '40%' },
});
