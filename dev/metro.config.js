const path = require('node:path');

const { createMetroConfig } = require('../createMetroConfig');

// In the browser, expo-sqlite runs SQLite as WebAssembly.
const config = createMetroConfig(__dirname, ['wasm']);

// Metro watches only the workspaces by default, and the app's source is outside them.
config.watchFolders = [path.dirname(__dirname)];

// NativeWind makes this path relative to the working directory, but compares it with paths relative
// to the project root. Without the correction, a phone's dev client gets no styles.
const { transformer } = config;
transformer.cssInterop_outputDirectory = path.relative(
  __dirname,
  transformer.cssInterop_outputDirectory,
);

module.exports = config;
