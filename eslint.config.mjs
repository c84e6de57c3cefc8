import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { plugin as typescript } from 'typescript-eslint';

/** Metro bundles every module that an imported index re-exports, used or not. */
const BARREL_IMPORTS = Object.entries({
  'date-fns': 'Import each function from "date-fns/<name>".',
  'date-fns/locale': 'Use DATE_LOCALES from "@/lib/dates".',
  'date-fns-tz': 'Use formatInWarsaw from "@/lib/dates", or "@/lib/wall-time".',
  'date-fns-tz/format': 'It imports all of date-fns. Use formatInWarsaw from "@/lib/dates".',
  'date-fns-tz/formatInTimeZone': 'It imports all of date-fns. Use formatInWarsaw.',
  '@expo/vector-icons': 'It bundles every icon font. Use the Icon component.',
  '@expo-google-fonts/manrope': 'It bundles every weight. Import one by its subpath.',
}).map(([name, message]) => ({ name, message, allowTypeImports: true }));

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
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: ['**/dev/**', '**/tests/**'] },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'location'],
    },
  },
]);
