// Shows one short message at a time above every screen, and announces it.

import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { ToastContext } from '../context/ToastContext';
import { SECOND_MS } from '../domain/time/durations';
import { FLOATING_SHADOW, radii, spacing } from '../theme/theme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 5 * SECOND_MS;

interface Props {
  children: ReactNode;
}

export function ToastProvider({ children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        // At the top, where neither the keyboard nor a sheet can cover it.
        <View
          style={[
            styles.toast,
            { top: insets.top + spacing.sm, backgroundColor: colors.text },
          ]}
        >
          <AppText variant="label" style={{ color: colors.background }}>
            {message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
