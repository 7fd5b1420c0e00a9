// Parses every XML file of both projects, and checks that the resources and
// classes that the Android sources name exist.

import fs from 'node:fs';
import path from 'node:path';
import {
  ANDROID_MANIFEST_PATH,
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readText,
  readXml,
} from './projectFiles';

// Matches `@color/accent` and `R.color.accent`. AppCompat's names start `abc_`.
const REFERENCE_PATTERN = /(?:@|\bR\.)([a-z]+)[/.](?!abc_)(\w+)/g;

/** Returns the `type/name` of each resource that the file defines. */
function listDefinedResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  return [...readXml(filePath).getElementsByTagName('*')].map(
    element => `${element.tagName}/${element.getAttribute('name')}`
  );
}

function findMissingResources(): string[] {
  const definedResources = listFiles(
    `${ANDROID_SOURCE_DIRECTORY}/res`,
    /\.\w+$/
  ).flatMap(listDefinedResources);
  return listFiles(ANDROID_SOURCE_DIRECTORY, /\.(kt|xml)$/).flatMap(filePath =>
    [...readText(filePath).matchAll(REFERENCE_PATTERN)]
      .map(([, type, name]) => `${type}/${name}`)
      .filter(resource => !definedResources.includes(resource))
      .map(resource => `${filePath} names the undefined resource ${resource}`)
  );
}

function findMissingClasses(): string[] {
  const packageDirectory = `${ANDROID_SOURCE_DIRECTORY}/java/ca/pegwise/app`;
  return [...readXml(ANDROID_MANIFEST_PATH).getElementsByTagName('*')]
    .map(element => element.getAttribute('android:name') ?? '')
    .filter(name => name.startsWith('.'))
    .map(name => `${packageDirectory}${name.replaceAll('.', '/')}.kt`)
    .filter(filePath => !fs.existsSync(filePath))
    .map(filePath => `The manifest names the missing class ${filePath}`);
}

export function checkResources(): string[] {
  const xmlPaths = [
    ...listFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/),
    ...listFiles(IOS_SOURCE_DIRECTORY, /\.(plist|storyboard|svg|xcprivacy)$/),
    ...listFiles('ios/Pegwise.xcodeproj', /\.xcscheme$/),
  ];
  xmlPaths.forEach(readXml);
  return [...findMissingResources(), ...findMissingClasses()];
}
