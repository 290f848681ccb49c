const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Source layers, lowest first. A layer imports only from its own row and the rows above. */
const layers = [
  ['lib/core/model', 'lib/theme', 'lib/i18n'],
  ['lib/core/insights', 'lib/core/csv', 'lib/content', 'modules'],
  ['lib/core/services'],
  ['lib/core/store'],
  ['lib/core/sync', 'lib/core/community', 'lib/core/report', 'lib/core/photos'],
  ['components'],
  ['app', 'index.ts'],
  ['dev'],
];

const layerZones = layers.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: layers.slice(index + 1).flat(),
  message: 'Imports point one way; see docs/architecture.md.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'test-results/', '**/*.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The TypeScript compiler covers these; the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'components/**', 'lib/**', 'modules/**', 'index.ts'],
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['lib/core/{model,insights,csv}/**', 'lib/core/community/redact.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
]);
