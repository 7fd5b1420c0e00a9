// A full-screen page that a step opens in place of itself.

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { KeyboardAwareView } from '../../components/KeyboardAwareView';
import { spacing } from '../../theme/theme';

export interface PageProps {
  onClose(): void;
}

interface Props extends PageProps {
  title: string;
  children: ReactNode;
}

export function StepPage({ title, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareView>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          kind="plain"
          onPress={onClose}
        />
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </KeyboardAwareView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
});
