const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**']

/** Each layer may import only from itself and the layers after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['store', 'sdk', 'platform', 'i18n'],
  ['config'],
]

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`)
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point one way: screens, components, services, store, config.',
}))

module.exports = defineConfig([
  { ignores: ['server', 'src/sdk/generated', '**/dist', '**/.expo', 'dev/public', 'test-results'] },
  expoConfig,
  { rules: { 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // TypeScript makes these checks without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: './dev', message: 'The release never imports from dev/.' },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'Buffer'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/platform/native', '**/platform/native/**'],
              message: 'Only index.ts imports the phone adapters.',
            },
            {
              group: ['node:*'],
              allowTypeImports: true,
              message: 'Hermes has no Node.js modules.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name="toSorted"]',
          message: 'Hermes lacks toSorted; copy the array and call sort.',
        },
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a function-valued style on a phone; use an active: class.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The source has no web branch; hand a fake in from dev/.',
        },
      ],
    },
  },
])
