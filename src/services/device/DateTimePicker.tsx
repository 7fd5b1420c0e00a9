// The native date and time picker: wheels on iOS, and on Android, which has no
// inline picker, a button that opens the dialog.

import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useTheme as useNavigationTheme } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { formatLongDate } from '../../domain/time/formatTime';
import {
  darkTheme,
  lightTheme,
  radii,
  spacing,
  type Theme,
  typography,
} from '../../theme/theme';
import type { DateTimePickerProps } from '../appDependencies';
import { buildPickerOptions } from './pickerOptions';

// Services cannot import the theme context; the navigation theme follows it.
function usePickerTheme(): Theme {
  return useNavigationTheme().dark ? darkTheme : lightTheme;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { colors, isDark } = usePickerTheme();
  return (
    <View style={[styles.wheels, { backgroundColor: colors.card }]}>
      <NativePicker
        {...buildPickerOptions(props)}
        accessibilityLabel={props.label}
        display="spinner"
        // iOS takes the clock format from the locale; the app shows 24 hours.
        locale={props.mode === 'time' ? 'en-GB' : 'en-CA'}
        themeVariant={isDark ? 'dark' : 'light'}
      />
    </View>
  );
}

function AndroidPicker(props: DateTimePickerProps): ReactElement {
  const { colors, tones } = usePickerTheme();
  const valueText =
    props.mode === 'time' ? props.value : formatLongDate(props.value);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      is24Hour: true,
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${props.label}, ${valueText}`}
      onPress={openDialog}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? tones.neutral.tint : colors.card },
      ]}
    >
      <View style={styles.buttonText}>
        <Text style={[typography.secondary, { color: colors.secondaryText }]}>
          {props.label}
        </Text>
        <Text style={[typography.section, { color: colors.text }]}>
          {valueText}
        </Text>
      </View>
      <ChevronDown size={20} color={tones.accent.text} />
    </Pressable>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <IosPicker {...props} />
  );
}

const styles = StyleSheet.create({
  wheels: {
    alignItems: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  buttonText: { flex: 1, gap: 2 },
});
