// Runs React Native's codegen on src/specs, then checks that each generated
// method is implemented and each module is registered.

import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import difference from 'lodash-es/difference';
import { codegenConfig } from '../../package.json';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listFiles,
  readText,
} from './projectFiles';
import {
  parseJavaSignatures,
  parseKotlinSignatures,
  parseObjectiveCSignatures,
} from './signatures';

/** Returns the directory of the generated sources. */
function runCodegen(platform: 'android' | 'ios'): string {
  const outputDirectory = path.join('build/native-check', platform);
  const schemaPath = path.join(outputDirectory, 'schema.json');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  execFileSync(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    `--platform=${platform}`,
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    `--platform=${platform}`,
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    `--libraryType=${codegenConfig.type}`,
  ]);
  return outputDirectory;
}

function checkAndroidModules(): string[] {
  const specPaths = listFiles(runCodegen('android'), /Spec\.java$/);
  if (specPaths.length === 0) {
    return ['Codegen produced no Java spec'];
  }
  const sources = listFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/).map(readText);

  return specPaths.flatMap(specPath => {
    const specName = path.basename(specPath, '.java');
    if (!sources.some(source => source.includes(`${specName}.NAME to `))) {
      return [`PegwisePackage does not register ${specName}`];
    }
    const implementation = sources.find(source =>
      source.includes(`: ${specName}(`)
    );
    return difference(
      parseJavaSignatures(readText(specPath)),
      parseKotlinSignatures(implementation ?? '')
    ).map(signature => `No Kotlin override of ${specName}.${signature}`);
  });
}

function checkIosModules(): string[] {
  const { name, ios } = codegenConfig;
  const header = readText(path.join(runCodegen('ios'), name, `${name}.h`));
  const protocols = [
    ...header.matchAll(/@protocol Native(\w+)Spec(.*?)@end/gs),
  ];
  if (protocols.length === 0) {
    return ['Codegen produced no Objective-C protocol'];
  }
  const classNames: Record<string, string> = ios.modulesProvider;

  return protocols.flatMap(([, moduleName = '', declarations = '']) => {
    const className = classNames[moduleName];
    if (!className) {
      return [`codegenConfig.ios.modulesProvider lacks ${moduleName}`];
    }
    const source = readText(`${IOS_SOURCE_DIRECTORY}/${className}.mm`);
    return difference(
      parseObjectiveCSignatures(declarations),
      parseObjectiveCSignatures(source)
    ).map(signature => `${className} does not implement ${signature}`);
  });
}

export function checkModuleSignatures(): string[] {
  return [...checkAndroidModules(), ...checkIosModules()];
}
