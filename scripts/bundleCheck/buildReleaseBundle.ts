// Builds a release bundle with Metro and hermesc, as the native builds do.

import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface ReleaseBundle {
  bytecodePath: string;
  /** Metro's source map, which lists every bundled file. */
  sourceMapPath: string;
}

export function buildReleaseBundle(platform: 'android' | 'ios'): ReleaseBundle {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  execFileSync(`node_modules/hermes-compiler/hermesc/${hermescPath}`, [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return { bytecodePath, sourceMapPath };
}
