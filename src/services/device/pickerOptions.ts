// Converts between wall-clock fields and the picker library's Date values. The
// picker runs in UTC, so the device's zone and its zone data have no effect.

import type { CalendarDate, ClockTime } from '../../domain/time/winnipegTime';
import type { DateTimePickerProps } from '../appDependencies';

interface PickerOptions {
  mode: 'date' | 'time';
  timeZoneName: string;
  value: Date;
  minimumDate?: Date;
  onValueChange(event: unknown, value: Date): void;
}

/** The time picker needs a date, and does not show it. */
const REFERENCE_DATE = '2000-01-01';

function toPickerDate(date: CalendarDate, time: ClockTime = '00:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function buildPickerOptions(props: DateTimePickerProps): PickerOptions {
  if (props.mode === 'time') {
    return {
      mode: 'time',
      timeZoneName: 'UTC',
      value: toPickerDate(REFERENCE_DATE, props.value),
      onValueChange: (_event, value) =>
        props.onChange(value.toISOString().slice(11, 16)),
    };
  }
  return {
    mode: 'date',
    timeZoneName: 'UTC',
    value: toPickerDate(props.value),
    minimumDate: toPickerDate(props.minimumDate),
    onValueChange(_event, value) {
      // Android 7 applies the minimum in the device's zone, up to a day early.
      const date = value.toISOString().slice(0, 10);
      props.onChange(date < props.minimumDate ? props.minimumDate : date);
    },
  };
}
