// Reads what a bundle contains from its source map.

import path from 'node:path';
import orderBy from 'lodash-es/orderBy';

export interface SourceMap {
  /** Absolute paths. */
  sources: string[];
  sourcesContent: string[];
}

interface PackageSize {
  name: string;
  byteCount: number;
}

const DEVELOPMENT_PATTERN = /^(dev|e2e|scripts)[/\\]|^src[/\\].*\.test\.tsx?$/;
const PACKAGE_PATTERN = /.*node_modules[/\\]((?:@[^/\\]+[/\\])?[^/\\]+)/;

/** Returns the bundled files that must not ship, relative to `rootDirectory`. */
export function findDevelopmentSources(
  { sources }: SourceMap,
  rootDirectory: string
): string[] {
  return sources
    .map(sourcePath => path.relative(rootDirectory, sourcePath))
    .filter(relativePath => DEVELOPMENT_PATTERN.test(relativePath));
}

/** Returns the `count` packages with the most source text, largest first. */
export function listLargestPackages(
  { sources, sourcesContent }: SourceMap,
  count: number
): PackageSize[] {
  const byteCounts = new Map<string, number>();
  sources.forEach((sourcePath, index) => {
    const name = PACKAGE_PATTERN.exec(sourcePath)?.[1] ?? '(app)';
    const byteCount = Buffer.byteLength(sourcesContent[index] ?? '');
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + byteCount);
  });
  const packages = [...byteCounts].map(([name, byteCount]) => ({
    name,
    byteCount,
  }));
  return orderBy(packages, 'byteCount', 'desc').slice(0, count);
}
