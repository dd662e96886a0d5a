// Bundles a TypeScript script with esbuild and runs it: node scripts/run.mjs <script> [arguments]
import { renameSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { buildSync } from 'esbuild';

const [scriptPath] = process.argv.splice(2, 1);
const bundlePath = path.resolve('node_modules/.cache/scripts', `${scriptPath}.cjs`);
const temporaryPath = `${bundlePath}.${process.pid}`;

buildSync({
  entryPoints: [scriptPath],
  outfile: temporaryPath,
  bundle: true,
  platform: 'node',
  external: ['esbuild', '@babel/core', '@playwright/test', 'node-sqlite3-wasm', '*.node'],
  logLevel: 'error',
});
// The rename is atomic, so concurrent runs never load a partly written bundle.
renameSync(temporaryPath, bundlePath);
createRequire(import.meta.url)(bundlePath);
