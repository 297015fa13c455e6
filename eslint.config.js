const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Directories of `src/`, top layer first. A directory imports from its own row and lower rows. */
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['storage'],
  ['services'],
  ['i18n', 'styles'],
  ['content'],
  ['domain'],
  ['types'],
];

const upwardImportZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1).flatMap((names) => names.map((name) => `./src/${name}`)),
  message: 'Imports point down the layer list in docs/architecture.md.',
}));

const deviceImports = [
  'expo-clipboard',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-sharing',
  'react-native-share',
  'react-native-view-shot',
].map((name) => ({ name, message: 'Only src/services/ imports device libraries.' }));

const wrappedImports = [
  {
    name: 'react-native',
    importNames: ['AccessibilityInfo', 'Alert', 'BackHandler', 'Text'],
    message: 'Use the service or the component in src/components/ui/ that wraps this export.',
  },
  { name: '@expo/vector-icons', message: 'The barrel bundles every icon font. Use Icon.' },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImportZones,
            { target: ['./index.ts', './src'], from: ['./dev', './test', './e2e', './scripts'] },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'crypto', property: 'getRandomValues', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...deviceImports, ...wrappedImports] }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }],
    },
  },
  {
    // `require` defers a module's evaluation until its first use, and `jest.mock` factories need it.
    files: ['src/navigation/**', 'src/content/**', 'dev/**', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
