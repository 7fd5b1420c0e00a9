// One Onboarding step: a scene that takes the spare height, a question, its
// content and its buttons. The buttons scroll with the text, so that on a small
// screen the disclaimer is passed on the way to them.

import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/theme';

export interface StepProps {
  onNext(): void;
  onOpenPage(pageName: 'privacy' | 'homeSearch'): void;
}

interface Props {
  scene: ReactNode;
  title: string;
  message: string;
  buttons: ReactNode;
  children?: ReactNode;
}

export function StepLayout({
  scene,
  title,
  message,
  buttons,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    // A bounce would separate the scene from the header's matching sky.
    <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
      {scene}
      <View style={styles.content}>
        <View style={styles.question}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText variant="listItem" tone="muted">
            {message}
          </AppText>
        </View>
        {children}
      </View>
      <View
        style={[styles.buttons, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {buttons}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  question: { gap: spacing.sm },
  buttons: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
});
