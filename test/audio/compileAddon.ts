import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const BUILD_DIRECTORY = path.resolve('node_modules/.cache/audio-addon');
const JOB_COUNT = 2;

export const ADDON_PATH = path.join(BUILD_DIRECTORY, 'audio_core.node');

function runCmake(...parameters: string[]): void {
  const { status, error, stdout, stderr } = spawnSync('cmake', parameters, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(
      `cmake failed; docs/audio.md lists the packages that it needs.\n${error?.message ?? stdout + stderr}`,
    );
  }
}

/** Compiles whatever has changed since the last call. */
export function compileAddon(): void {
  if (!existsSync(ADDON_PATH)) {
    console.log("Compiling react-native-audio-api's core, which takes a minute or two.");
    const includeDirectory = path.resolve(process.execPath, '../../include/node');
    runCmake(
      '-GNinja',
      '-Stest/audio/addon',
      `-B${BUILD_DIRECTORY}`,
      `-DNODE_INCLUDE_DIRECTORY=${includeDirectory}`,
    );
  }
  runCmake('--build', BUILD_DIRECTORY, '--parallel', String(JOB_COUNT));
}
