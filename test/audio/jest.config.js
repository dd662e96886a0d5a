const path = require('node:path');
const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'audio',
  rootDir: path.resolve(__dirname, '../..'),
  testMatch: ['<rootDir>/test/audio/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 600_000,
  maxWorkers: 2,
};
