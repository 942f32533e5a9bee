const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const notOnHermes = 'Hermes lacks this, and no browser test would notice.';

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      'public/workers',
      'ios',
      'android',
      '.expo',
      '.cache',
      'test-results',
      '*.json',
    ],
  },
  expo,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  // TypeScript resolves imports, with the platform suffixes that this rule does not know.
  {
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js', 'scripts/**', 'plugins/**'], languageOptions: { globals: globals.node } },
  // A mock's factory runs before any import.
  { files: ['test/phone/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.web.*', '**/*.worker.ts', '**/*.dom.tsx'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromBase64', 'toBase64', 'throwIfAborted'].map((property) => ({
          property,
          message: notOnHermes,
        })),
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: notOnHermes,
        })),
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: notOnHermes }],
    },
  },
]);
