import { Alert } from 'react-native';
import { confirmationDialog } from './confirmationDialog';

function showDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = confirmationDialog.confirm({
    title: 'Delete Home?',
    message: 'Its reminders are deleted too.',
    confirmLabel: 'Delete',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ['Delete', 'destructive', true],
  ['Cancel', 'cancel', false],
])('the %s button (%s) resolves %s', async (text, style, expected) => {
  const { answer, buttons } = showDialog();

  buttons
    .find(button => button.text === text && button.style === style)
    .onPress();

  expect(await answer).toBe(expected);
});

test('dismissing the alert on Android resolves false', async () => {
  const { answer, options } = showDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});
