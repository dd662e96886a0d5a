const IGNORED_TEST_PATHS = ['/node_modules/', '<rootDir>/test/audio/'];

/** Packages that are published as untranspiled or ES module source. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'immer',
  'jsonc-parser',
  'standard-navigation',
];

/** `*.test.ts` runs on plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: IGNORED_TEST_PATHS,
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'], caller: { isServer: true } },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!jsonc-parser/)'],
};

/** `*.test.tsx` runs once for each phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testPathIgnorePatterns: IGNORED_TEST_PATHS,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/jest/mockNativeLibraries.ts',
      '<rootDir>/test/jest/failOnConsole.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker with a larger heap is too slow to exit, and jest warns that it had to kill it.
  workerIdleMemoryLimit: '1200MB',
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
