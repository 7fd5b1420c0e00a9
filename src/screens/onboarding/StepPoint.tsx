// One short statement in a step, after its icon.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../theme/theme';

interface Props {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function StepPoint({ icon, title, text }: Props): ReactElement {
  return (
    <View style={styles.point}>
      <IconTile icon={icon} tone="accent" />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary" tone="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
