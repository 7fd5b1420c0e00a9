// `npm run bundle:check`: builds the Android and iOS release bundles, and
// checks their size and that they contain no development code.

import fs from 'node:fs';
import { buildReleaseBundle } from './buildReleaseBundle';
import {
  findDevelopmentSources,
  listLargestPackages,
  type SourceMap,
} from './sourceMap';

const MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 6.5 * MEGABYTE;
const LISTED_PACKAGE_COUNT = 10;

function formatSize(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

function reportFailure(message: string): void {
  console.error(`FAIL  ${message}`);
  process.exitCode = 1;
}

for (const platform of ['android', 'ios'] as const) {
  const { bytecodePath, sourceMapPath } = buildReleaseBundle(platform);
  const sourceMap: SourceMap = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8')
  );
  const bytecodeBytes = fs.statSync(bytecodePath).size;
  const size = formatSize(bytecodeBytes);

  console.log(`${platform}: ${size} of Hermes bytecode. Largest sources:`);
  const packages = listLargestPackages(sourceMap, LISTED_PACKAGE_COUNT);
  for (const { name, byteCount } of packages) {
    console.log(`  ${formatSize(byteCount)}  ${name}`);
  }

  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    reportFailure(
      `${platform} is ${size}; the limit is ${formatSize(MAX_BYTECODE_BYTES)}`
    );
  }
  for (const sourcePath of findDevelopmentSources(sourceMap, process.cwd())) {
    reportFailure(`${platform} contains ${sourcePath}`);
  }
}
