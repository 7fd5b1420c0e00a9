// The large title of a tab, with a line of context above and actions beside.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../theme/theme';
import { AppText } from './AppText';

interface Props {
  overline: string;
  title: string;
  actions?: ReactNode;
}

export function ScreenHeader({
  overline,
  title,
  actions,
}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="secondary" tone="muted">
        {overline}
      </AppText>
      <View style={styles.titleLine}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  titleLine: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});
