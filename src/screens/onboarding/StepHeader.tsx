// The back button and the progress dots, on the colour of the scene's sky.

import range from 'lodash-es/range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/theme';
import { useScenePalette } from './scenes/useScenePalette';

interface Props {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
}

export function StepHeader({
  stepIndex,
  stepCount,
  onBack,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { accent } = useTheme().tones;
  const { sky } = useScenePalette();
  return (
    <View
      style={[styles.header, { backgroundColor: sky, paddingTop: insets.top }]}
    >
      <View style={styles.side}>
        {stepIndex > 0 && (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            kind="plain"
            onPress={onBack}
          />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.dots}
      >
        {range(stepCount).map(index => (
          <View
            key={index}
            style={[
              styles.dot,
              { backgroundColor: accent.text },
              index === stepIndex && styles.currentDot,
              index > stepIndex && styles.laterDot,
            ]}
          />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  side: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  currentDot: { width: 24 },
  laterDot: { opacity: 0.3 },
});
