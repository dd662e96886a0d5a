/** `*.test.ts` runs on plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/audio/'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'], caller: { isServer: true } },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!jsonc-parser/)'],
};

module.exports = { projects: [nodeProject] };
