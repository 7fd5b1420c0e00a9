// A section's heading, with an optional action on the right.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SectionAction {
  label: string;
  onPress(): void;
}

interface Props {
  title: string;
  action?: SectionAction;
}

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable
          aria-label={`${action.label}: ${title}`}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="label" tone="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
