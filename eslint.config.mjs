import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { plugin as typescript } from 'typescript-eslint';

export default defineConfig([
  globalIgnores(['**/.venv', '**/.expo', '**/dist', 'apps/mobile/src/api/schema.d.ts']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    plugins: { typescript },
    rules: {
      'typescript/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // tsc checks these, and resolves the "@/" alias.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'apps/mobile/index.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/tests/**'] }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'location'],
    },
  },
]);
