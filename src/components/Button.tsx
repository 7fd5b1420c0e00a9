// A labelled button. A screen has at most one of the `primary` kind.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  kind?: 'primary' | 'secondary' | 'plain' | 'destructive';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function Button({
  label,
  kind = 'primary',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  onPress,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const [backgroundColor, color] = {
    primary: [tones.accent.fill, colors.onAccent],
    secondary: [tones.accent.tint, tones.accent.text],
    plain: ['transparent', tones.accent.text],
    destructive: [tones.disrupted.tint, tones.disrupted.text],
  }[kind];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {Icon && !isBusy && <Icon size={18} color={color} />}
      <AppText variant="rowTitle" isCentered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
