// Shown while the user database opens or is erased, and when either fails.
// An unreadable database is never erased without the user's confirmation.

import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactElement, useEffect } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useEraseData } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { useConfirmEraseData } from '../../hooks/useConfirmEraseData';
import type { SessionState } from '../../hooks/useSessionLifecycle';
import { spacing } from '../../theme/theme';

const TITLES = {
  erasing: 'Deleting your data…',
  open_failed: "Couldn't open your saved data",
  erase_failed: "Couldn't delete your data",
};

interface Props {
  status: Exclude<SessionState['status'], 'open'>;
  onRetryOpen(): void;
}

export function LaunchScreen({ status, onRetryOpen }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const eraseData = useEraseData();
  const confirmEraseData = useConfirmEraseData();

  useEffect(() => {
    if (status !== 'opening') {
      AccessibilityInfo.announceForAccessibility(TITLES[status]);
    }
  }, [status]);

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      {status === 'erasing' && (
        <>
          <ActivityIndicator
            aria-hidden
            size="large"
            color={tones.accent.text}
          />
          <AppText variant="rowTitle" isCentered>
            {TITLES.erasing}
          </AppText>
        </>
      )}
      {status === 'open_failed' && (
        <>
          <EmptyState
            icon={DatabaseZap}
            tone="caution"
            title={TITLES.open_failed}
            message="Nothing has been deleted. Check that your phone has free storage and that Pegwise is up to date, then try again."
          />
          <Button label="Try again" onPress={onRetryOpen} />
          <Button
            kind="destructive"
            label="Delete all and start over"
            onPress={confirmEraseData}
          />
        </>
      )}
      {status === 'erase_failed' && (
        <>
          <EmptyState
            icon={DatabaseZap}
            tone="disrupted"
            title={TITLES.erase_failed}
            message="Some of it may still be on this phone. Try again, or uninstall Pegwise to remove everything."
          />
          <Button label="Try again" onPress={eraseData} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl * 2,
  },
});
