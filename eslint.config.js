const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Node and browsers have these, so no test would notice that Hermes may not. */
const NOT_IN_HERMES = [
  ...[
    'toSorted',
    'isWellFormed',
    'toWellFormed',
    'throwIfAborted',
    'toArray',
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map((property) => ({ property })),
  ...Object.entries({
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
    Iterator: ['from'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
    RegExp: ['escape'],
    crypto: ['getRandomValues', 'randomUUID', 'subtle'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((feature) => ({ ...feature, message: 'Hermes may not have it.' }));

/** Each layer may import only from those after it. */
function oneWay(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: [layer].flat().map((name) => `${root}/${name}`),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map((name) => `${root}/${name}`),
  }));
}

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.data', 'android', 'ios', 'test-results'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay('client', ['screens', 'components', 'hooks', 'store', 'lib']),
            ...oneWay('server', ['routes', 'middleware', 'services', 'database']),
            { target: ['client', 'shared'], from: 'server' },
            { target: ['server', 'shared'], from: 'client' },
          ],
        },
      ],
    },
  },
  {
    files: ['shared/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }] },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    ignores: ['client/constants/theme.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use the theme.' },
      ],
    },
  },
  {
    files: ['{client,shared}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.*', ...TESTS],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
