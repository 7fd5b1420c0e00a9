// A scrolling row of chips, of which one is selected.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          const backgroundColor = isSelected ? colors.text : colors.card;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onSelect(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, { backgroundColor }]}>
                <AppText
                  variant="label"
                  style={isSelected && { color: colors.background }}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends under the screen's padding, so chips scroll to the screen's edge.
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  group: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    borderRadius: radii.full,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
