import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const CACHE_DIRECTORY = 'node_modules/.cache';

function readSourcePaths(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

/** Exports the release bundles, and returns each platform's source paths, such as `/App.tsx`. */
export function listBundledFiles(): Map<string, string[]> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const outputDirectory = mkdtempSync(path.join(CACHE_DIRECTORY, 'bundles-'));
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--no-bytecode', '--output-dir', outputDirectory],
  ];
  try {
    execFileSync('npx', ['expo', 'export', ...exportArguments], {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1' },
    });
    return new Map(
      PLATFORMS.map((platform) => [platform, readSourcePaths(outputDirectory, platform)]),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
