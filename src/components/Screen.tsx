// A scrolling screen, clear of the status bar and the home indicator.

import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Refresh } from '../hooks/useRefresh';
import { spacing } from '../theme/theme';
import { ProgressiveChildren } from './ProgressiveChildren';

interface Props {
  /** A tab has no native header above it, and the tab bar below it. */
  isTab?: boolean;
  /** Enables pull to refresh. */
  refresh?: Refresh;
  /** On a long screen, the number of children that fill the viewport. */
  initialChildCount?: number;
  children: ReactNode;
}

export function Screen({
  isTab,
  refresh,
  initialChildCount,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <View style={[styles.screen, isTab && { paddingTop: insets.top }]}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          refresh && (
            <RefreshControl
              refreshing={refresh.isRefreshing}
              onRefresh={refresh.refresh}
            />
          )
        }
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (isTab ? 0 : insets.bottom) },
        ]}
      >
        <ProgressiveChildren initialCount={initialChildCount}>
          {children}
        </ProgressiveChildren>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
