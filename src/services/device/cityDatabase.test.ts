import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';
import { FakeSqliteNativeModule } from '../../../dev/standIns/fakeSqliteNativeModule';
import { createCityDatabase } from './cityDatabase';
import { deleteDatabaseFile } from './sqliteConnection';

let open;
let installer;

beforeEach(async () => {
  NativeModules.SQLite = new FakeSqliteNativeModule(await initSqlJs());
  open = jest.spyOn(NativeModules.SQLite, 'open');
  installer = { install: jest.fn().mockResolvedValue('city-data/1.db') };
});

// The library remembers open files across tests until they are deleted.
afterEach(() => deleteDatabaseFile({ name: 'city.db' }).catch(() => {}));

test('nothing is copied or opened before the first query', () => {
  createCityDatabase(installer);

  expect(installer.install).not.toHaveBeenCalled();
  expect(open).not.toHaveBeenCalled();
});

test('iOS opens the file read-only inside the app bundle', async () => {
  await createCityDatabase(null).queryRows('SELECT 1');

  expect(open.mock.calls[0][0]).toMatchObject({
    assetFilename: '~city.db',
    readOnly: true,
  });
});

test('Android opens the installed copy read-only', async () => {
  await createCityDatabase(installer).queryRows('SELECT 1');

  expect(open.mock.calls[0][0]).toMatchObject({
    assetFilename: 'city-data/1.db',
    readOnly: true,
  });
});

test('concurrent first queries share one installation', async () => {
  const database = createCityDatabase(installer);

  await Promise.all([
    database.queryRows('SELECT 1'),
    database.queryRows('SELECT 2'),
  ]);

  expect(installer.install.mock.calls).toEqual([['city.db']]);
});

test('the query after a failed installation installs again', async () => {
  installer.install.mockRejectedValueOnce(new Error('No space left'));
  const database = createCityDatabase(installer);
  await expect(database.queryRows('SELECT 1')).rejects.toThrow('No space left');

  expect(await database.queryRows('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});
