import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

const TIME_PROPS = { label: 'Reminder', mode: 'time', value: '19:00' };
const DATE_PROPS = {
  label: 'Day',
  mode: 'date',
  value: '2027-01-12',
  minimumDate: '2027-01-11',
};

function renderPicker(props) {
  const onChange = jest.fn();
  render(
    <ThemeProvider value={DarkTheme}>
      <DateTimePicker {...props} onChange={onChange} />
    </ThemeProvider>
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  function spinWheels(label, instant) {
    screen.getByLabelText(label).props.onChange({
      nativeEvent: { timestamp: Date.parse(instant) },
    });
  }

  test('the wheels show the wall-clock time, whatever the device zone', () => {
    renderPicker(TIME_PROPS);

    expect(screen.getByLabelText('Reminder').props).toMatchObject({
      date: Date.parse('2000-01-01T19:00Z'),
      timeZoneName: 'UTC',
    });
  });

  test("the wheels follow the app's dark theme", () => {
    renderPicker(TIME_PROPS);

    expect(screen.getByLabelText('Reminder').props.themeVariant).toBe('dark');
  });

  test('a chosen time is reported as HH:mm', () => {
    const onChange = renderPicker(TIME_PROPS);

    spinWheels('Reminder', '2000-01-01T07:05Z');

    expect(onChange.mock.calls).toEqual([['07:05']]);
  });

  test('a chosen date is reported as YYYY-MM-DD', () => {
    const onChange = renderPicker(DATE_PROPS);

    spinWheels('Day', '2027-02-01T00:00Z');

    expect(onChange.mock.calls).toEqual([['2027-02-01']]);
  });
});

describe('on Android', () => {
  function openDialog(buttonName) {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    return open.mock.lastCall[0];
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('the button opens a 24-hour dialog at the current value', () => {
    renderPicker(TIME_PROPS);

    expect(openDialog('Reminder, 19:00')).toMatchObject({
      mode: 'time',
      is24Hour: true,
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T19:00Z'),
    });
  });

  test('a date before the minimum is reported as the minimum', () => {
    const onChange = renderPicker(DATE_PROPS);
    const dialog = openDialog('Day, Tuesday, January 12');

    dialog.onValueChange({}, new Date('2027-01-10T00:00Z'));

    expect(onChange.mock.calls).toEqual([['2027-01-11']]);
  });
});
