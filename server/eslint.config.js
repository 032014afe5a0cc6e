import js from '@eslint/js'
import { defineConfig } from 'eslint/config'
import typescriptEslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.ts', 'test/**']
const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The release never imports from dev/ or test/.',
}

export default defineConfig([
  { ignores: ['dist', '.data'] },
  js.configs.recommended,
  typescriptEslint.configs.recommended,
  { rules: { 'no-nested-ternary': 'error', '@typescript-eslint/no-non-null-assertion': 'error' } },
  {
    files: ['**/*.ts'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/modules/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [DEV_IMPORTS],
          paths: [{ name: 'pg', message: 'Modules reach PostgreSQL through Database.' }],
        },
      ],
    },
  },
])
