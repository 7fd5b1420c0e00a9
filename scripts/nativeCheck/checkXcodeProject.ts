// Checks that the Xcode project parses, that its files exist, and that every
// source and resource on disk is in a build phase.

import fs from 'node:fs';
import path from 'node:path';
import difference from 'lodash-es/difference';
import { readFileSync as readPlist } from 'simple-plist';
import { project, type XcodeObject, type XcodeProject } from 'xcode';
import {
  INFO_PLIST_PATH,
  IOS_SOURCE_DIRECTORY,
  listFiles,
} from './projectFiles';

function getSection(
  xcodeProject: XcodeProject,
  sectionName: string
): Record<string, XcodeObject> {
  return xcodeProject.hash.project.objects[sectionName] ?? {};
}

/** Returns the id and path of each file under the group or file `objectId`. */
function resolveFiles(
  xcodeProject: XcodeProject,
  objectId: string,
  parentDirectory: string
): [fileId: string, filePath: string][] {
  const object =
    getSection(xcodeProject, 'PBXGroup')[objectId] ??
    getSection(xcodeProject, 'PBXFileReference')[objectId];
  if (!object) {
    throw new Error(`A group contains the undefined object ${objectId}`);
  }
  // Build products, and what `pod install` writes, are not in the repository.
  if (object.sourceTree !== '"<group>"' || object.path === 'Pods') {
    return [];
  }
  const relativePath = object.path?.replaceAll('"', '') ?? '';
  const objectPath = path.join(parentDirectory, relativePath);
  return (
    object.children?.flatMap(child =>
      resolveFiles(xcodeProject, child.value, objectPath)
    ) ?? [[objectId, objectPath]]
  );
}

/** Returns the ids of the files that are compiled or copied into the app. */
function listBuiltFileIds(xcodeProject: XcodeProject): string[] {
  const buildFiles = getSection(xcodeProject, 'PBXBuildFile');
  return ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase']
    .flatMap(name => Object.values(getSection(xcodeProject, name)))
    .flatMap(buildPhase => buildPhase.files ?? [])
    .flatMap(({ value }) => buildFiles[value]?.fileRef ?? []);
}

export function checkXcodeProject(): string[] {
  const xcodeProject = project(
    'ios/Pegwise.xcodeproj/project.pbxproj'
  ).parseSync();
  const { mainGroup } = xcodeProject.getFirstProject().firstProject;
  const pathsById = new Map(resolveFiles(xcodeProject, mainGroup, 'ios'));
  const builtPaths = listBuiltFileIds(xcodeProject).flatMap(
    fileId => pathsById.get(fileId) ?? []
  );
  const fontPaths = listFiles('src/assets/fonts', /\.ttf$/);
  const sourcePaths = listFiles(
    IOS_SOURCE_DIRECTORY,
    /\.(m|mm|storyboard|swift|xcassets|xcprivacy)$/
  );
  const { UIAppFonts } = readPlist<{ UIAppFonts: string[] }>(INFO_PLIST_PATH);

  return [
    ...[...pathsById.values()]
      .filter(filePath => !fs.existsSync(filePath))
      .map(filePath => `${filePath} is in the project but not on disk`),
    ...difference([...sourcePaths, ...fontPaths], builtPaths).map(
      filePath => `${filePath} is in no build phase`
    ),
    ...fontPaths
      .filter(fontPath => !UIAppFonts.includes(path.basename(fontPath)))
      .map(fontPath => `${fontPath} is not in UIAppFonts`),
  ];
}
