// Packages that ship only ES modules or untranspiled source.
const untranspiledPackages = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'betterknown',
  'cheap-ruler',
  'lodash-es',
  'lucide-react-native',
  'nanoid',
  'point-in-polygon-hao',
  'react-error-boundary',
  'robust-predicates',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  // Metro bundles the sheet from its source, so the tests do too.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./dev/testing/jestSetup.ts'],
  // Modules are transformed lazily inside the first test of a cold run.
  testTimeout: 180_000,
};
