// Builds the city database before `npm run android` or `ios`, if it is missing.

import { spawnSync } from 'node:child_process';
import { getBuiltDatabasePath } from '../cityData/outputDirectory';

try {
  console.log(`Using the city database ${getBuiltDatabasePath()}`);
} catch {
  const { status } = spawnSync('npm run city-data:build', {
    shell: true,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
