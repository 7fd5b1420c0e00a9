// Grey shapes that hold a card's layout during its first load.

import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';
import { TILE_SIZE } from './IconTile';

interface BlockProps {
  width: DimensionValue;
  height: number;
}

export function SkeletonBlock({ width, height }: BlockProps): ReactElement {
  const backgroundColor = useTheme().tones.neutral.tint;
  return <View style={[styles.block, { width, height, backgroundColor }]} />;
}

interface RowsProps {
  rowCount?: number;
}

export function SkeletonRows({ rowCount = 1 }: RowsProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="80%" height={11} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The shape of a card that leads with one large reading. */
export function SkeletonReading(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.reading}
    >
      <SkeletonBlock width="35%" height={48} />
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock width="80%" height={12} />
      <SkeletonBlock width="55%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  reading: { padding: spacing.lg, gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
