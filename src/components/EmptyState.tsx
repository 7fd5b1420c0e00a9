// What a screen or card shows without content: icon, sentence and action.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ToneName } from '../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface Props {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.text}>
        <AppText variant="rowTitle" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText tone="muted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  text: { gap: spacing.xs, maxWidth: '100%' },
});
