// Builds the city database. The output directory is not touched until the new
// database is complete, so a failure leaves the earlier one in place.

import path from 'node:path';
import initSqlJs from 'sql.js';
import { readCitySource, type ReadOptions } from './exports/readCitySource';
import { publishDatabase } from './outputDirectory';
import { writeCityDatabase } from './writeCityDatabase';

export interface BuildOptions extends ReadOptions {
  outputDirectory: string;
  /** Replaces the date of the oldest export. */
  dataDate?: string;
}

const MAX_DATABASE_BYTES = 15_000_000;

export async function buildCityData(options: BuildOptions): Promise<void> {
  const { outputDirectory, reportProgress } = options;
  const source = await readCitySource(options);
  const dataDate = options.dataDate ?? source.dataDate;

  reportProgress('Writing the database');
  const { Database } = await initSqlJs();
  const database = new Database();
  writeCityDatabase(database, { ...source, dataDate });
  database.run('VACUUM');
  const bytes = database.export();
  database.close();
  if (bytes.length > MAX_DATABASE_BYTES) {
    throw new Error(
      `The database has ${bytes.length} bytes; the limit is ${MAX_DATABASE_BYTES}`
    );
  }

  const { fileName } = publishDatabase(outputDirectory, bytes, dataDate);
  const megabytes = (bytes.length / 1e6).toFixed(1);
  reportProgress(
    `Wrote ${path.join(outputDirectory, fileName)} (${megabytes} MB, data of ${dataDate})`
  );
}
