// The full privacy statement, opened from the first step.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PRIVACY_DETAILS, PRIVACY_SUMMARY } from '../../config/legalText';
import { spacing } from '../../theme/theme';
import { type PageProps, StepPage } from './StepPage';

export function PrivacyPage({ onClose }: PageProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <StepPage title="Privacy" onClose={onClose}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <AppText variant="listItem" style={styles.summary}>
          {PRIVACY_SUMMARY}
        </AppText>
        {PRIVACY_DETAILS.map(({ title, text }) => (
          <Card key={title} isPadded>
            <AppText variant="rowTitle" role="heading">
              {title}
            </AppText>
            <AppText tone="muted">{text}</AppText>
          </Card>
        ))}
      </ScrollView>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  summary: { padding: spacing.xs },
});
