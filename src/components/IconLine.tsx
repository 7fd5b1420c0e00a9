// One line of secondary text after a small icon.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing, type ToneName } from '../theme/theme';
import { AppText } from './AppText';

interface Props {
  icon: LucideIcon;
  text: string;
  tone?: ToneName;
  style?: StyleProp<ViewStyle>;
}

export function IconLine({
  icon: Icon,
  text,
  tone = 'neutral',
  style,
}: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.line, style]}>
      <Icon size={16} color={tones[tone].text} />
      <AppText variant="secondary" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
