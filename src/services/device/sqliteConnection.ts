// Promises over the callback API of react-native-sqlite-storage. The library's
// own promise mode resolves an open early and rejects with plain objects.

import SQLite, {
  type DatabaseParams,
  type ResultSet,
} from 'react-native-sqlite-storage';
import { SECOND_MS } from '../../domain/time/durations';
import type { SqlDatabase, SqlValue } from '../storage/sqlDatabase';

// On iOS, the library calls neither callback when sqlite3_open_v2 fails.
const OPEN_TIMEOUT_MS = 15 * SECOND_MS;

type FailureCallback = (failure?: string | { message: string }) => void;

/** The published types omit `sqlBatch` and misstate `executeSql`'s callback. */
interface LibraryConnection {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (resultSet: ResultSet) => void,
    onFailure: FailureCallback
  ): void;
  sqlBatch(
    statements: [string, SqlValue[]][],
    onSuccess: () => void,
    onFailure: FailureCallback
  ): void;
  close(onSuccess: () => void, onFailure: FailureCallback): void;
}

export interface SqliteConnection extends SqlDatabase {
  close(): Promise<void>;
}

function callLibrary<Result = void>(
  operation: string,
  start: (
    onSuccess: (result: Result) => void,
    onFailure: FailureCallback
  ) => void
): Promise<Result> {
  return new Promise((resolve, reject) => {
    start(resolve, (failure = 'unknown error') => {
      const message = typeof failure === 'string' ? failure : failure.message;
      reject(new Error(`SQLite ${operation} failed: ${message}`));
    });
  });
}

function wrapConnection(connection: LibraryConnection): SqliteConnection {
  return {
    async queryRows(sql, parameters = []) {
      const resultSet = await callLibrary<ResultSet>(
        'query',
        (onSuccess, onFailure) =>
          connection.executeSql(sql, parameters, onSuccess, onFailure)
      );
      return resultSet.rows.raw();
    },
    executeBatch: statements =>
      callLibrary('batch', (onSuccess, onFailure) =>
        connection.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          onSuccess,
          onFailure
        )
      ),
    close: () =>
      callLibrary('close', (onSuccess, onFailure) =>
        connection.close(onSuccess, onFailure)
      ),
  };
}

export async function openConnection(
  file: DatabaseParams
): Promise<SqliteConnection> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const connection = await callLibrary<unknown>(
    `open of ${file.name}`,
    (onSuccess, onFailure) => {
      timer = setTimeout(
        () => onFailure(`timed out after ${OPEN_TIMEOUT_MS} ms`),
        OPEN_TIMEOUT_MS
      );
      // The library adds properties to the object that it is given.
      SQLite.openDatabase({ ...file }, onSuccess, onFailure);
    }
  ).finally(() => clearTimeout(timer));
  return wrapConnection(connection as LibraryConnection);
}

/** Rejects if the file does not exist. On iOS, an open handle stays open. */
export function deleteDatabaseFile(file: DatabaseParams): Promise<void> {
  return callLibrary(`delete of ${file.name}`, (onSuccess, onFailure) =>
    SQLite.deleteDatabase(file, onSuccess, onFailure)
  );
}
