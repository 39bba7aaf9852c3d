import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.e2e.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.hanjeong']),
  { files: ['apps/{mobile,console}/**/*.{js,ts,tsx}', 'packages/client/**/*.ts'], extends: [expo] },
  { files: ['**/*.{js,cjs,ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{apps,packages,bench,e2e,scripts,simulation}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-redeclare': 'off',
      // The type checker covers these, and they parse every dependency again.
      ...Object.fromEntries(
        [
          'namespace',
          'default',
          'named',
          'export',
          'no-unresolved',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  { files: ['apps/mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['apps/mobile/**', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
