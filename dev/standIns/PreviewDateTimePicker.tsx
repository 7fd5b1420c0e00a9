// A stepper that stands in for the native date and time picker.

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { IconButton } from '../../src/components/IconButton';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { formatLongDate } from '../../src/domain/time/formatTime';
import {
  addDays,
  toClockTime,
  toInstant,
} from '../../src/domain/time/winnipegTime';
import type { DateTimePickerProps } from '../../src/services/appDependencies';
import { spacing } from '../../src/theme/theme';

/** Any date serves for arithmetic on a clock time. */
const REFERENCE_DATE = '2027-01-01';

interface StepperProps {
  unit: string;
  text: string;
  isVertical?: boolean;
  onStep(direction: 1 | -1): void;
}

function Stepper({
  unit,
  text,
  isVertical,
  onStep,
}: StepperProps): ReactElement {
  return (
    <View style={isVertical ? styles.column : styles.row}>
      <IconButton
        icon={Minus}
        label={`Earlier ${unit}`}
        onPress={() => onStep(-1)}
      />
      <AppText
        variant={isVertical ? 'title' : 'rowTitle'}
        isTabular
        isCentered
        style={!isVertical && styles.date}
      >
        {text}
      </AppText>
      <IconButton
        icon={Plus}
        label={`Later ${unit}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

export function PreviewDateTimePicker(
  props: DateTimePickerProps
): ReactElement {
  const { label, value, onChange } = props;
  if (props.mode === 'date') {
    const stepDate = (dayCount: number): void => {
      const date = addDays(value, dayCount);
      onChange(date < props.minimumDate ? props.minimumDate : date);
    };
    return (
      <Stepper unit="day" text={formatLongDate(value)} onStep={stepDate} />
    );
  }

  const stepTime = (durationMs: number): void =>
    onChange(toClockTime(toInstant(REFERENCE_DATE, value) + durationMs));
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Stepper
        isVertical
        unit="hour"
        text={value.slice(0, 2)}
        onStep={direction => stepTime(direction * HOUR_MS)}
      />
      <AppText variant="title">:</AppText>
      <Stepper
        isVertical
        unit="minute"
        text={value.slice(3)}
        onStep={direction => stepTime(direction * 5 * MINUTE_MS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  column: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: spacing.sm,
  },
  date: { flex: 1 },
});
