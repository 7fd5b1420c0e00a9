// The read-only city database that the native builds bundle.

import type { Spec as Installer } from '../../specs/NativeCityDatabaseInstallerAndroid';
import type { SqlReader } from '../storage/sqlDatabase';
import { openConnection } from './sqliteConnection';

// scripts/nativeBuild/copyCityDatabase.ts gives the asset this name.
const ASSET_NAME = 'city.db';

async function openCityDatabase(
  installer: Installer | null
): Promise<SqlReader> {
  // Android opens a copy in the files directory. iOS has no installer and
  // opens the asset inside the app bundle, which the `~` prefix denotes.
  const assetPath = installer
    ? await installer.install(ASSET_NAME)
    : `~${ASSET_NAME}`;
  return openConnection({
    name: ASSET_NAME,
    createFromLocation: assetPath,
    readOnly: true,
  });
}

/** Opens the file on the first query, and again after a failed attempt. */
export function createCityDatabase(installer: Installer | null): SqlReader {
  let connection: Promise<SqlReader> | undefined;
  return {
    async queryRows(sql, parameters) {
      connection ??= openCityDatabase(installer).catch(error => {
        connection = undefined;
        throw error;
      });
      return (await connection).queryRows(sql, parameters);
    },
  };
}
