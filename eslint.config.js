const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const unusedImports = require('eslint-plugin-unused-imports');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'testing/**'];

// The preview has these, but Hermes does not.
const BROWSER_GLOBALS = [
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'MessageEvent',
  'navigator',
  'window',
];

const NO_TOOLING = {
  group: ['@/dev/*', '@/testing/*', '@/e2e/*', '@/bench/*'],
  message: 'Product code must not import development tooling.',
};
const NO_FEATURE_INTERNALS = {
  group: ['@/features/*/*'],
  message: 'Import another feature through its index.ts.',
};
const NO_NATIVE_ADAPTERS = {
  group: ['@/lib/device/native'],
  message: 'Use the Device that the entry point provides.',
};

function restrictImports(files, higherLayers) {
  const patterns = [NO_TOOLING, NO_FEATURE_INTERNALS, NO_NATIVE_ADAPTERS];
  patterns.push({
    group: higherLayers.map((layer) => `@/${layer}`),
    message: 'Imports run one way: app, features, components and lib, constants.',
  });
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'lib/api/generated',
    'server',
    '**/.expo',
    '**/dist',
    '.cache',
    '.data',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': importSort, 'unused-imports': unusedImports },
    rules: {
      curly: ['error', 'multi-line'],
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'unused-imports/no-unused-imports': 'error',
      // tsc checks these, and each makes ESLint parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  // Jest hoists mock factories above imports.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['app/**', 'features/**'], ['app']),
  restrictImports(['components/**'], ['app', 'features']),
  restrictImports(['lib/**'], ['app', 'features', 'components']),
  restrictImports(['constants/**'], ['app', 'features', 'components', 'lib']),
]);
