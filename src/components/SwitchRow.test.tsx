import { fireEvent, screen } from '@testing-library/react-native';
import { openCollection } from '../../dev/testing/collectionScreen';
import { flushUpdates } from '../../dev/testing/renderApp';

const pressTitle = () =>
  flushUpdates(() => fireEvent.press(screen.getByText('The night before')));

test('pressing the title toggles the switch', async () => {
  await openCollection();
  await pressTitle();
  expect(
    screen.getByRole('switch', { name: 'The night before' })
  ).not.toBeChecked();
});

test('pressing a disabled row does nothing', async () => {
  const device = await openCollection({
    permission: 'denied',
    preferences: { pickupReminderOn: false },
  });
  device.reminderScheduler.permissionStatus = 'granted';
  await pressTitle();
  expect(device.reminderScheduler.listPending()).toEqual([]);
});

test('the row is no second control for a screen reader', async () => {
  await openCollection();
  expect(screen.queryByRole('button', { name: /The night before/ })).toBeNull();
});
