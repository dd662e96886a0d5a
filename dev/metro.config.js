const { createMetroConfig } = require('../createMetroConfig');

// In the browser, expo-sqlite runs SQLite as WebAssembly.
module.exports = createMetroConfig(__dirname, ['wasm']);
