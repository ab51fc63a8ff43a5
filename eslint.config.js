import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { hermesLint } from './scripts/hermes-lint.js';
import { LAYERS } from './scripts/layers.js';

const forbidImports = (...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message: 'Imports run app → rules ← server.' }] }],
});

const folders = Object.values(LAYERS).flat();
const layerZones = folders.slice(0, -1).map((folder, index) => ({
  target: `server/${folder}`,
  from: 'server',
  except: [...folders.slice(0, index + 1), 'version.js'],
  message: 'A server folder imports only from those below it: see scripts/layers.js.',
}));

const areaZones = readdirSync(new URL('app/src/screens', import.meta.url)).map((area) => ({
  target: `app/src/screens/${area}`,
  from: 'app/src/screens',
  except: [area],
  message: 'What two areas share belongs in components.',
}));

export default [
  { ignores: ['app/dist/', 'app/.expo/', 'app/generated/', 'data/'] },
  js.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: { parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } } },
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': {
        [fileURLToPath(new URL('scripts/lint-resolver.cjs', import.meta.url))]: {},
        node: { extensions: ['.js', '.jsx'] },
      },
    },
    rules: {
      // With no type checker, a renamed export would otherwise fail only when its screen opens.
      'import/named': 'error',
      'import/default': 'error',
      'import/namespace': 'error',
      'import/no-duplicates': 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['rules/src/**', 'app/src/**'], languageOptions: { globals: globals.node } },
  // These hand functions to a browser page.
  { files: ['journeys/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['rules/src/**'], rules: forbidImports('node:*', '**/server/**', '**/app/**') },
  {
    files: ['server/**'],
    rules: {
      ...forbidImports('**/app/src/**'),
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['app/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: { ...globals.browser, __DEV__: 'readonly', process: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      ...forbidImports('**/server/**'),
      'import/no-restricted-paths': ['error', { zones: areaZones }],
      'react/prop-types': 'off',
    },
  },
  // The simulation runs the app's queue against the real server.
  { files: ['app/tests/simulation/**'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['app/tests/**', 'app/jest.*'], languageOptions: { globals: globals.jest } },
  hermesLint,
];
