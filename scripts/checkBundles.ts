// Exports the iOS and Android bundles, and fails if either contains a file from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const TOOLING_PATH_PATTERN = /^\/(dev|test|scripts)\/|^\/(src|modules)\/.*__tests__\//;

/** Returns the bundle's source files as paths from the project root, such as `/App.tsx`. */
function listBundledFiles(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => {
      return JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources;
    });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const files = listBundledFiles(outputDirectory, platform);
  if (!files.includes('/App.tsx')) {
    throw new Error(`the ${platform} source map does not list /App.tsx`);
  }
  const toolingFiles = files.filter((file) => TOOLING_PATH_PATTERN.test(file));
  if (toolingFiles.length > 0) {
    throw new Error(`the ${platform} bundle contains ${toolingFiles.join(', ')}`);
  }
  console.log(`${platform}: ${files.length} modules, none from dev/, test/ or scripts/`);
}

const outputDirectory = mkdtempSync('node_modules/.cache/bundles-');
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformArguments,
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      outputDirectory,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
