// A tinted strip for a warning or a remark.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, type ToneName } from '../theme/theme';
import { IconLine } from './IconLine';

interface Props {
  icon: LucideIcon;
  text: string;
  tone?: ToneName;
}

export function Notice({ icon, text, tone = 'neutral' }: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <IconLine
      icon={icon}
      text={text}
      tone={tone}
      style={[styles.notice, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
});
