import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { IMPORT_ZONES } from './lint/import-rules.js';
import {
  COMPONENT_RULES,
  HERMES_RULES,
  NATIVE_ADAPTER_IMPORT_RULES,
  PALETTE_RULES,
} from './lint/phone-rules.js';

export default defineConfig(
  globalIgnores(['**/dist/', '**/build/', '**/.data/', 'apps/mobile/{ios,android}/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['{apps/mobile,packages/*}/src/**'], rules: HERMES_RULES },
  {
    files: ['apps/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...COMPONENT_RULES,
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['apps/mobile/src/theme/**', 'apps/mobile/src/**/*palette*.ts'], rules: PALETTE_RULES },
  { files: ['apps/mobile/src/native/**'], rules: NATIVE_ADAPTER_IMPORT_RULES },
);
