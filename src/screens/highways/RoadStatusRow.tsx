// A stretch of road with its status pill, which moves below on a narrow screen.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import type { RoadStatus } from '../../domain/highways/roadCondition';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/theme';
import { ROAD_TONES } from './roadStyles';

interface Props {
  leading: ReactNode;
  title: string;
  status: RoadStatus;
  detail: string;
}

export function RoadStatusRow({
  leading,
  title,
  status,
  detail,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <View style={isCompact ? styles.stackedTitle : styles.titleLine}>
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          <Pill label={status.label} tone={ROAD_TONES[status.level]} />
        </View>
        <AppText variant="secondary" tone="muted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stackedTitle: { alignItems: 'flex-start', gap: spacing.xs },
  title: { flexShrink: 1 },
});
