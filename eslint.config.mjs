import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const BARREL_IMPORTS = ['lucide-react-native', 'lodash-es'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake; import the single module.',
}));

const NATIVE_MODULES = [
  '@env',
  '@react-native-community/*',
  'react-native-maps',
  'react-native-sqlite-storage',
  '**/device/*',
];
const UI_LAYERS = ['**/screens/**', '**/components/**', '**/navigation/**'];
const STATE_LAYERS = ['**/hooks/**', '**/context/**'];

// Imports point from screens to hooks to services to domain, never to dev/.
function restrictImports(files, forbiddenPatterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [{ group: ['**/dev/**', ...forbiddenPatterns] }],
        },
      ],
    },
  };
}

export default typescript.config(
  { ignores: ['android', 'ios', 'build', 'coverage', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs['recommended-latest'],
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], NATIVE_MODULES),
  restrictImports(
    ['src/{hooks,context}/**/*.{ts,tsx}'],
    [...NATIVE_MODULES, ...UI_LAYERS]
  ),
  restrictImports(
    ['src/services/**/*.{ts,tsx}'],
    [...NATIVE_MODULES, ...UI_LAYERS, ...STATE_LAYERS]
  ),
  restrictImports(
    ['src/services/device/**/*.{ts,tsx}'],
    [...UI_LAYERS, ...STATE_LAYERS]
  ),
  // The phone's map renderer is a component, and shares the offline map's parts.
  restrictImports(
    ['src/services/device/map/*.{ts,tsx}'],
    ['**/screens/**', '**/navigation/**', ...STATE_LAYERS]
  ),
  restrictImports(
    ['src/domain/**/*.ts'],
    [
      ...NATIVE_MODULES,
      ...UI_LAYERS,
      ...STATE_LAYERS,
      '**/services/**',
      'react',
      'react-native',
    ]
  )
);
