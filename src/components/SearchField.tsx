// A search box with a clear button.

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MIN_TARGET_SIZE, radii, spacing, typography } from '../theme/theme';
import { IconButton } from './IconButton';

interface Props {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? tones.accent.text : colors.card;
  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor }]}>
      <Search size={18} color={colors.secondaryText} />
      <TextInput
        {...inputProps}
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          kind="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    // The field's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.listItem.fontFamily,
    fontSize: typography.listItem.fontSize,
  },
});
