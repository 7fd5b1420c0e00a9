import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SqlJsUserDatabase } from '../../../dev/standIns/SqlJsUserDatabase';
import {
  createTestDevice,
  loadSqlJs,
} from '../../../dev/testing/createTestDevice';
import { launchApp, press } from '../../../dev/testing/renderApp';

const CORRUPT_BYTES = new Uint8Array(4096).fill(7);

async function launchWithCorruptDatabase() {
  const device = await createTestDevice();
  device.userDatabase = new SqlJsUserDatabase(await loadSqlJs(), CORRUPT_BYTES);
  jest.spyOn(device.userDatabase, 'deleteFile');
  await launchApp(device);
  return device;
}

test('an unreadable database shows the recovery screen and is left as it is', async () => {
  const device = await launchWithCorruptDatabase();
  expect(screen.getByText("Couldn't open your saved data")).toBeOnTheScreen();
  expect(device.userDatabase.deleteFile).not.toHaveBeenCalled();
});

test('declining to start over keeps the unreadable file', async () => {
  const device = await launchWithCorruptDatabase();
  device.confirmationAnswer = false;
  await press('Delete all and start over');
  expect(device.userDatabase.deleteFile).not.toHaveBeenCalled();
});

test('confirming to start over leads to a first launch', async () => {
  await launchWithCorruptDatabase();
  await press('Delete all and start over');
  expect(screen.getByText(/not endorsed by any government/)).toBeOnTheScreen();
});

test('a failed deletion is announced to a screen reader', async () => {
  const device = await launchWithCorruptDatabase();
  device.userDatabase.deleteFile.mockRejectedValueOnce(
    new Error('disk I/O error')
  );
  await press('Delete all and start over');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Couldn't delete your data"
  );
});

test('a database that failed to open once opens on the next try', async () => {
  const device = await createTestDevice();
  jest
    .spyOn(device.userDatabase, 'queryRows')
    .mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(device);
  await press('Try again');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
