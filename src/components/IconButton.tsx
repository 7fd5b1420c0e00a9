// A round button that shows only an icon.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { FLOATING_SHADOW, radii } from '../theme/theme';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** `floating` sits over a map; `plain` has no background. */
  kind?: 'filled' | 'floating' | 'plain';
  isBusy?: boolean;
  onPress(): void;
}

export function IconButton({
  icon: Icon,
  label,
  kind = 'filled',
  isBusy = false,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        kind !== 'plain' && { backgroundColor: colors.card },
        kind === 'floating' && styles.floating,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon size={20} color={colors.text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
