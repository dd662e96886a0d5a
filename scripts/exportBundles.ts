import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const CACHE_DIRECTORY = 'node_modules/.cache';

export interface Bundle {
  platform: string;
  code: string;
  /** From the project root, such as `/App.tsx`. */
  sourcePaths: string[];
}

function readBundle(outputDirectory: string, platform: string): Bundle {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const readFiles = (extension: string): string[] =>
    readdirSync(directory)
      .filter((name) => name.endsWith(extension))
      .map((name) => readFileSync(path.join(directory, name), 'utf8'));
  return {
    platform,
    code: readFiles('.js').join('\n'),
    sourcePaths: readFiles('.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources),
  };
}

/** Builds the iOS and Android release bundles. */
export function exportBundles(): Bundle[] {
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
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
