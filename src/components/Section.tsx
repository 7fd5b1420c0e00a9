// A heading above its content.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import { type SectionAction, SectionHeader } from './SectionHeader';

interface Props {
  title: string;
  action?: SectionAction;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View>
      <SectionHeader title={title} action={action} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
