// A single-line form field with its label above and its error below.

import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MIN_TARGET_SIZE, radii, spacing, typography } from '../theme/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface Props {
  /** Lets a form focus the field, which scrolls its error into view. */
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  placeholder?: string;
  error?: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  onSubmitEditing?(): void;
}

export function TextField({
  label,
  error,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? tones.accent.text : colors.border;

  return (
    <View style={styles.field}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        aria-label={label}
        accessibilityHint={error}
        autoComplete="off"
        enterKeyHint="done"
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? tones.disrupted.text : validBorderColor,
          },
        ]}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: MIN_TARGET_SIZE + spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.listItem.fontFamily,
    fontSize: typography.listItem.fontSize,
  },
});
