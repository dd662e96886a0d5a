import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const BUILD_DIRECTORY = path.resolve('node_modules/.cache/audio-addon');
const JOB_COUNT = 2;

export const ADDON_PATH = path.join(BUILD_DIRECTORY, 'audio_core.node');

/** Compiles what has changed since the last call: about two minutes at first, then nothing. */
export function compileAddon(): void {
  const runCmake = (...parameters: string[]): void => {
    execFileSync('cmake', parameters, { stdio: 'inherit' });
  };
  if (!existsSync(path.join(BUILD_DIRECTORY, 'build.ninja'))) {
    const includeDirectory = path.resolve(process.execPath, '../../include/node');
    runCmake(
      '-GNinja',
      '-Stest/audio/addon',
      `-B${BUILD_DIRECTORY}`,
      `-DNODE_INCLUDE_DIRECTORY=${includeDirectory}`,
    );
  }
  runCmake('--build', BUILD_DIRECTORY, '--parallel', String(JOB_COUNT), '--', '--quiet');
}
