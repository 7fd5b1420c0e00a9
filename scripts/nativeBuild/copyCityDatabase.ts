// Run by Gradle and Xcode: copies the city database into the directory given
// as the argument, under the name that src/services/device/ opens.

import fs from 'node:fs';
import path from 'node:path';
import { getBuiltDatabasePath } from '../cityData/outputDirectory';

const [outputDirectory] = process.argv.slice(2);

try {
  if (!outputDirectory) {
    throw new Error('the outputDirectory argument is missing');
  }
  fs.cpSync(getBuiltDatabasePath(), path.join(outputDirectory, 'city.db'));
} catch (error) {
  // Xcode lists a line that starts with "error:" among the build errors.
  console.error(
    `error: cannot bundle the city database: ${(error as Error).message}`
  );
  process.exitCode = 1;
}
