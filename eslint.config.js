const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory of `src/` imports only from the directories after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'state',
  'db',
  'services',
  'content',
  'i18n',
  'theme',
  'domain',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'playwright*.ts'];

const layerZones = LAYERS.slice(1).map((layer) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, LAYERS.indexOf(layer)).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports follow the order ${LAYERS.join(' > ')}.`,
}));

const features = fs.readdirSync(path.join(__dirname, 'src/features'));

const featureZones = features.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`, ...features.map((otherFeature) => `./${otherFeature}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

const productionZone = {
  target: ['./src', './index.tsx'],
  from: ['./dev', './tests', './e2e', './benchmarks', './scripts'],
  message: 'Production code imports no development code.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
    settings: { 'import/internal-regex': '^@(dev|tests)?/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
  { files: ['tailwind.config.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
