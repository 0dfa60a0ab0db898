const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of src/, highest layer first. A layer imports only from its own row and the rows below. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'theme'],
  ['application'],
  ['editor'],
  ['library'],
  ['store'],
  ['export', 'recording'],
  ['audio', 'storage', 'settings'],
  ['platform'],
  ['edits'],
  ['sequencing', 'dsp', 'formats'],
  ['model'],
  ['utils'],
];
const toSourcePath = (directory) => `./src/${directory}`;
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'A layer imports only from lower layers; see docs/architecture.md.',
}));

module.exports = defineConfig([
  { ignores: ['build/', '**/dist/', 'ios/', 'android/', '**/.expo/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.tsx', './app', './constants', './src', './server', './modules'].map((target) =>
                target.endsWith('.tsx') ? target : `${target}/**/!(*.test).{ts,tsx}`,
              ),
              from: ['./dev', './test'],
              message: 'Shipped code must not import dev/ or test/.',
            },
            {
              target: ['./app/**', './src/!(platform)/**'],
              from: './src/platform/native',
              message: 'Phone adapters are passed in by index.tsx.',
            },
            { target: ['./app', './src'], from: './server' },
            { target: './server', from: './src', except: ['./store/api/contract.ts'] },
          ],
        },
      ],
    },
  },
  {
    files: LAYERS.slice(LAYERS.findIndex((layer) => layer.includes('application')))
      .flat()
      .map((directory) => `src/${directory}/**`),
    ignores: ['src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react$|react-native|@react-native|expo$|expo-)',
              message: 'This layer runs in Node and receives platform services as arguments.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/dsp/**', 'src/export/rendering/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'subarray', message: 'It allocates on Hermes; use createView.' },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
]);
