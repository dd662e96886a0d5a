const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const workletCalls = require('./scripts/eslint/workletCalls');

/** The directories of src/, top layer first. A directory imports only from its layer and below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'theme'],
  ['store'],
  ['services', 'database'],
  ['playback'],
  ['audio', 'arranger', 'formats'],
  ['song'],
  ['music'],
];
const UI_FREE_DIRECTORIES = ['store', 'playback', 'audio', 'arranger', 'formats', 'song', 'music'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|scripts)/',
  message: 'The app must not import from dev/, test/ or scripts/.',
};
const UI_IMPORTS = {
  regex: '^(react$|react/|react-native|@react-nav|@react-native|expo|@expo|nativewind|zustand$)',
  message: 'This layer must not import React, React Native or Expo.',
};

function createLayerConfig(directory, layerIndex) {
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  const upwardImports = {
    // Any component may name a route.
    regex: `^(\\.\\./)+(?!navigation/routes$)(${upperDirectories.join('|')})/`,
    message: `src/${directory} must not import from a layer above it.`,
  };
  const patterns = [
    TOOLING_IMPORTS,
    ...(layerIndex > 0 ? [upwardImports] : []),
    ...(UI_FREE_DIRECTORIES.includes(directory) ? [UI_IMPORTS] : []),
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this.';
const BROWSER_GLOBALS = [
  ...['window', 'document', 'navigator', 'localStorage', 'sessionStorage', 'location'],
  ...['AudioContext', 'OfflineAudioContext', 'AudioBuffer', 'AudioBufferSourceNode', 'GainNode'],
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const ITERATOR_HELPERS = 'map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray';

const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...BROWSER_GLOBALS.map((name) => ({ name, message: 'A phone has no such global.' })),
    ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network request.' })),
    ...['WebAssembly', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
    { name: '__DEV__', message: 'Hand stand-ins in from dev/index.tsx instead.' },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `CallExpression[callee.property.name=/^(${ITERATOR_HELPERS})$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name='Object'])`,
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
    {
      selector: "NewExpression[callee.name='TextDecoder'] > Literal:not([value='utf-8'])",
      message: 'Hermes decodes only UTF-8.',
    },
    {
      selector:
        "ImportDeclaration[source.value='@shopify/flash-list'] ~ ImportDeclaration > ImportSpecifier[imported.name=/^(useDeferredValue|(use|start)Transition)$/]",
      message: 'FlashList mutates its layout while rendering, so an interrupted render crashes it.',
    },
    {
      selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
      message: 'The browser is only a preview. Hand stand-ins in from dev/index.tsx instead.',
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'out/', 'test-results/', 'coverage/'] },
  expoConfig,
  {
    rules: {
      // The type checker reports all of these, much faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // Metro resolves assets through `require`.
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    plugins: { barline: { rules: { 'worklet-calls': workletCalls } } },
    rules: {
      ...PHONE_RULES,
      'barline/worklet-calls': 'error',
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'max-lines': ['error', 300],
    },
  },
  LAYERS.flatMap((layer, index) => layer.map((directory) => createLayerConfig(directory, index))),
]);
