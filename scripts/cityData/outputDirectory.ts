// The builder's output: one versioned database file and its manifest.

import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const OUTPUT_DIRECTORY = 'build/city-data';

const MANIFEST_FILE_NAME = 'manifest.json';

export interface CityManifest {
  fileName: string;
  dataDate: string;
}

function writeFileAtomically(
  filePath: string,
  data: Uint8Array | string
): void {
  fs.writeFileSync(`${filePath}.tmp`, data);
  fs.renameSync(`${filePath}.tmp`, filePath);
}

/** Writes the database and its manifest, then removes earlier versions. */
export function publishDatabase(
  outputDirectory: string,
  bytes: Uint8Array,
  dataDate: string
): CityManifest {
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, 8);
  const fileName = `city-${dataDate.replaceAll('-', '')}-${hash}.db`;
  const manifest = { fileName, dataDate };
  fs.mkdirSync(outputDirectory, { recursive: true });
  writeFileAtomically(path.join(outputDirectory, fileName), bytes);
  writeFileAtomically(
    path.join(outputDirectory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`
  );
  for (const name of fs.readdirSync(outputDirectory)) {
    if (/^city-.*\.db$/.test(name) && name !== fileName) {
      fs.rmSync(path.join(outputDirectory, name));
    }
  }
  return manifest;
}

/** Returns the path of the built database, or throws if there is none. */
export function getBuiltDatabasePath(): string {
  const manifestPath = path.join(OUTPUT_DIRECTORY, MANIFEST_FILE_NAME);
  if (!fs.existsSync(manifestPath)) {
    throw new Error(
      `${manifestPath} does not exist; run "npm run city-data:build" first`
    );
  }
  const manifest: CityManifest = JSON.parse(
    fs.readFileSync(manifestPath, 'utf8')
  );
  return path.join(OUTPUT_DIRECTORY, manifest.fileName);
}
