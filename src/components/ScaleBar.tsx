// A row of labelled steps, of which the current one is highlighted.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsCompact } from '../hooks/useIsCompact';
import { fonts, radii, spacing, type ToneName } from '../theme/theme';
import { AppText } from './AppText';

interface Props {
  steps: {
    label: string;
    detail: string;
    tone: ToneName;
    isCurrent: boolean;
  }[];
}

export function ScaleBar({ steps }: Props): ReactElement {
  const { tones } = useTheme();
  const isCompact = useIsCompact();
  return (
    <View style={styles.scale}>
      {steps.map(({ label, detail, tone, isCurrent }) => (
        <View
          key={label + detail}
          style={[styles.step, isCompact && styles.compactStep]}
        >
          <View
            style={[
              styles.bar,
              { backgroundColor: tones[tone].fill },
              !isCurrent && styles.faded,
            ]}
          />
          <AppText
            variant="caption"
            tone={isCurrent ? tone : 'muted'}
            style={isCurrent && styles.current}
          >
            {`${label}\n${detail}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
  },
  step: { flexGrow: 1, flexBasis: 0, gap: 6 },
  compactStep: { flexGrow: 0, flexBasis: '48%' },
  bar: { height: 8, borderRadius: radii.full },
  faded: { opacity: 0.25 },
  current: { fontFamily: fonts.bold },
});
