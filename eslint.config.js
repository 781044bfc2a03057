const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const LAYERS = ['app', 'pages', 'widgets', 'features', 'entities', 'shared'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

function restrictLayerImports(layer, layerIndex) {
  const forbiddenLayers = LAYERS.slice(0, layer === 'shared' ? layerIndex : layerIndex + 1);
  const patterns = [
    {
      group: forbiddenLayers.flatMap((name) => [`@/${name}`, `@/${name}/**`]),
      message: 'Import only from lower layers.',
    },
    {
      regex: '^@/(pages|widgets|features|entities)/[^/]+/',
      message: 'Import a slice through its index.ts.',
    },
    { group: ['**/dev/**', '@test/**'], message: 'Release code must not import dev or test code.' },
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['build', '**/dist', 'server', 'ios', 'android', '**/.expo', 'src/shared/api/generated'] },
  expoConfig,
  {
    rules: {
      // tsc checks all of these, much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
        ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  ...LAYERS.map(restrictLayerImports),
]);
