// Run by Gradle and Xcode: prints the Google Maps key, or nothing without one.
// As in the JavaScript bundle, a non-empty environment variable overrides .env.

import fs from 'node:fs';
import { parseEnv } from 'node:util';

const fileValues: NodeJS.Dict<string> = fs.existsSync('.env')
  ? { ...parseEnv(fs.readFileSync('.env', 'utf8')) }
  : {};

process.stdout.write(
  process.env.GOOGLE_MAPS_API_KEY || fileValues.GOOGLE_MAPS_API_KEY || ''
);
