const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Keeps Node's `fetch`, through which the MP3 encoder reads its WebAssembly from a data URL.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform) {
  const { haste, moduleNameMapper, moduleFileExtensions, setupFiles, testEnvironment, transform } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [transformer, presetOptions] = transform[SCRIPT_PATTERN];
  const babelOptions = { ...presetOptions, presets: ['babel-preset-expo'] };
  return {
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/test/adapters'],
    haste,
    moduleFileExtensions,
    testEnvironment,
    // Reading a global through the sandbox would dominate the time of every audio loop.
    sandboxInjectedGlobals: ['Math'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { ...moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: [...setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/adapters/support/installFakes.ts'],
    transform: {
      '\\.wav$': require.resolve('./support/transformAsset.js'),
      'src/App\\.tsx$': [
        transformer,
        { ...babelOptions, plugins: [require.resolve('./support/transformRequireContext.js')] },
      ],
      ...transform,
      [SCRIPT_PATTERN]: [transformer, babelOptions],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!react-native|@react-native|expo|@expo|@audio|mediabunny|typed-binary|standard-navigation)',
    ],
  };
}

module.exports = { rootDir, projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
