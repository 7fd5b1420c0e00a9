// A few equal options side by side, of which one is selected.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsCompact } from '../hooks/useIsCompact';
import { radii, spacing } from '../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; icon: LucideIcon }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const { accent, neutral } = useTheme().tones;
  const isCompact = useIsCompact();
  return (
    <Card>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(({ value, label: optionLabel, icon: Icon }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              aria-label={optionLabel}
              onPress={() => onSelect(value)}
              style={[
                styles.option,
                isCompact && styles.compactOption,
                isSelected && { backgroundColor: accent.tint },
              ]}
            >
              <Icon size={22} color={(isSelected ? accent : neutral).text} />
              <AppText
                variant="secondary"
                tone={isSelected ? 'accent' : 'neutral'}
              >
                {optionLabel}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  option: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  compactOption: { flexBasis: '50%' },
});
