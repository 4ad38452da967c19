const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// A directory may import only from the directories after it.
const LAYERS = ['app', 'components', 'store', 'lib', 'constants', 'content'];
const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), 'adapters', 'dev', 'test'],
  })),
  { target: 'adapters', from: ['app', 'store', 'dev', 'test'] },
  { target: ['index.ts', 'register-app.tsx'], from: ['dev', 'test'] },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'server', 'screenshots', 'test-results', '**/.expo', '**/*.generated.ts']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package, and report only what the type check reports.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: ['components/ui/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Pressable', 'Text'],
          message: 'Use the design system in components/ui.',
        },
      ],
    },
  },
  {
    files: ['lib/**', 'store/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              allowTypeImports: true,
              message: 'lib/ and store/ reach the device only through Services.',
            },
          ],
        },
      ],
    },
  },
]);
