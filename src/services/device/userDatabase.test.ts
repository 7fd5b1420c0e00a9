import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';
import { FakeSqliteNativeModule } from '../../../dev/standIns/fakeSqliteNativeModule';
import { createUserDatabase } from './userDatabase';

const CREATE_TABLE = { sql: 'CREATE TABLE places (label TEXT NOT NULL)' };
const SELECT_LABELS = 'SELECT label FROM places';

function buildInsert(label) {
  return { sql: 'INSERT INTO places VALUES (?)', parameters: [label] };
}

let nativeModule;
let database;

beforeEach(async () => {
  nativeModule = new FakeSqliteNativeModule(await initSqlJs());
  NativeModules.SQLite = nativeModule;
  database = createUserDatabase();
});

// The library remembers open files across tests until they are deleted.
afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await database.deleteFile();
});

test('a query returns the rows that match its parameters', async () => {
  await database.executeBatch([
    CREATE_TABLE,
    buildInsert('Home'),
    buildInsert('Work'),
  ]);

  expect(
    await database.queryRows(`${SELECT_LABELS} WHERE label = ?`, ['Work'])
  ).toEqual([{ label: 'Work' }]);
});

test('the file opens in the iOS directory that backups exclude', async () => {
  const open = jest.spyOn(nativeModule, 'open');

  await database.queryRows('SELECT 1');

  expect(open.mock.calls[0][0]).toMatchObject({ dblocation: 'nosync' });
});

test('a failed query rejects with an Error that names the cause', async () => {
  await expect(database.queryRows(SELECT_LABELS)).rejects.toStrictEqual(
    new Error('SQLite query failed: no such table: places')
  );
});

test('a batch with a failing statement stores nothing', async () => {
  await database.executeBatch([CREATE_TABLE]);

  await expect(
    database.executeBatch([buildInsert('Home'), buildInsert(null)])
  ).rejects.toThrow('NOT NULL constraint failed');

  expect(await database.queryRows(SELECT_LABELS)).toEqual([]);
});

test('statements that are not awaited run in call order', async () => {
  database.executeBatch([CREATE_TABLE]);
  database.executeBatch([buildInsert('Home')]);

  expect(await database.queryRows(SELECT_LABELS)).toEqual([{ label: 'Home' }]);
});

test('an open that never calls back times out', async () => {
  jest.useFakeTimers();
  jest.spyOn(nativeModule, 'open').mockImplementation(() => {});

  const query = database.queryRows('SELECT 1').catch(error => error.message);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await query).toBe(
    'SQLite open of pegwise.db failed: timed out after 15000 ms'
  );
});

test('the statement after a failed open opens the file again', async () => {
  jest
    .spyOn(nativeModule, 'open')
    .mockImplementationOnce((_options, _onSuccess, onFailure) => onFailure());
  await expect(database.queryRows('SELECT 1')).rejects.toThrow();

  expect(await database.queryRows('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});

test('deleteFile also removes a write that was still pending', async () => {
  database.executeBatch([CREATE_TABLE, buildInsert('Home')]);
  database.deleteFile();

  expect(await database.queryRows('SELECT * FROM sqlite_master')).toEqual([]);
});

test('deleteFile truncates the log, then closes, then deletes', async () => {
  const execute = jest.spyOn(nativeModule, 'backgroundExecuteSqlBatch');
  const close = jest.spyOn(nativeModule, 'close');
  const deleteFile = jest.spyOn(nativeModule, 'delete');

  await database.deleteFile();

  const [executeOrder, closeOrder, deleteOrder] = [
    execute,
    close,
    deleteFile,
  ].map(spy => spy.mock.invocationCallOrder[0]);
  expect(execute.mock.calls[0][0].executes.at(-1).sql).toBe(
    'PRAGMA wal_checkpoint(TRUNCATE)'
  );
  expect(executeOrder).toBeLessThan(closeOrder);
  expect(closeOrder).toBeLessThan(deleteOrder);
});

test('deleteFile deletes a file that cannot be opened', async () => {
  nativeModule.open({ name: 'pegwise.db' }, () => {});
  jest
    .spyOn(nativeModule, 'open')
    .mockImplementationOnce((_options, _onSuccess, onFailure) => onFailure());
  const deleteFile = jest.spyOn(nativeModule, 'delete');

  await database.deleteFile();

  expect(deleteFile.mock.calls[0][0]).toMatchObject({ path: 'pegwise.db' });
});
