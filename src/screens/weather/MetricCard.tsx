// The half-width card that Weather and Air quality share on Today.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FeedStatusNote } from '../../components/FeedStatusNote';
import { SkeletonBlock } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../context/NowContext';
import { useTheme } from '../../context/ThemeContext';
import { listFeedProblems } from '../../helpers/feedStatus';
import type { FeedState } from '../../hooks/useFeed';
import { radii, spacing } from '../../theme/theme';

interface Props {
  feed: FeedState;
  icon: LucideIcon;
  /** Null when the feed has no current value. */
  value: { text: string; spokenText: string } | null;
  onPress(): void;
  children: ReactNode;
}

export function MetricCard({
  feed,
  icon: Icon,
  value,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [problem] = listFeedProblems([feed], useNow());
  const isLoading = !value && feed.isFetching;
  const spokenValue =
    value?.spokenText ?? (isLoading ? 'Loading' : 'Unavailable');

  return (
    <Touchable
      aria-label={[`${feed.label}: ${spokenValue}`, problem?.text]
        .filter(Boolean)
        .join('. ')}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.header}>
        <AppText variant="overline" tone="muted" style={styles.label}>
          {feed.label}
        </AppText>
        <Icon size={18} color={colors.secondaryText} />
      </View>
      {value && (
        <View>
          <AppText variant="title">{value.text}</AppText>
          {children}
        </View>
      )}
      {isLoading && (
        <View style={styles.skeleton}>
          <SkeletonBlock width="50%" height={32} />
          <SkeletonBlock width="85%" height={14} />
          <SkeletonBlock width="65%" height={11} />
        </View>
      )}
      {!value && !isLoading && (
        <AppText variant="rowTitle" tone="muted">
          Unavailable
        </AppText>
      )}
      <FeedStatusNote feed={feed} isInline />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  skeleton: { gap: spacing.sm, paddingTop: 3 },
});
