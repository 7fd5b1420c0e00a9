// Lists and reads the files of the native projects.

import fs from 'node:fs';
import path from 'node:path';
import { type Document, DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const ANDROID_MANIFEST_PATH = `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`;
export const IOS_SOURCE_DIRECTORY = 'ios/Pegwise';
export const INFO_PLIST_PATH = `${IOS_SOURCE_DIRECTORY}/Info.plist`;

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => pattern.test(relativePath))
    .map(relativePath => path.join(directory, relativePath));
}

export function readText(filePath: string): string {
  return fs.readFileSync(filePath, 'utf8');
}

/** Throws if the file is not well-formed. */
export function readXml(filePath: string): Document {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return parser.parseFromString(readText(filePath), 'text/xml');
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`);
  }
}
