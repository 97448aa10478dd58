import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const untyped = [
  '**/*.test.{ts,tsx}',
  '**/{testing,__mocks__}/**',
  'e2e/**',
  '**/*.{js,cjs,mjs}',
  'apps/*/vite.config.ts',
];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'apps/mobile/{ios,android}', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-unnecessary-type-parameters': 'off',
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['apps/{mobile,admin}/src/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: untyped, extends: [tseslint.configs.disableTypeChecked] },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
