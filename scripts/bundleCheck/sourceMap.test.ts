import { findDevelopmentSources, listLargestPackages } from './sourceMap';

test.each([
  'dev/standIns/clock.ts',
  'scripts/cityData/main.ts',
  'src/domain/text.test.ts',
])('%s is development code', relativePath => {
  const sourceMap = { sources: [`/app/${relativePath}`] };

  expect(findDevelopmentSources(sourceMap, '/app')).toEqual([relativePath]);
});

test.each(['src/services/device/clock.ts', 'node_modules/react/dev/index.js'])(
  '%s is not development code',
  relativePath => {
    const sourceMap = { sources: [`/dev/app/${relativePath}`] };

    expect(findDevelopmentSources(sourceMap, '/dev/app')).toEqual([]);
  }
);

test('source sizes are summed by package, largest first', () => {
  const sourceMap = {
    sources: [
      '/app/App.tsx',
      '/app/node_modules/zod/index.js',
      '/app/node_modules/@scope/name/a.js',
      '/app/node_modules/@scope/name/b.js',
    ],
    sourcesContent: ['123', '1', '12', '12'],
  };

  expect(listLargestPackages(sourceMap, 2)).toEqual([
    { name: '@scope/name', byteCount: 4 },
    { name: '(app)', byteCount: 3 },
  ]);
});
