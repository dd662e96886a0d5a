import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SOUND_FONT_PATH } from '../../../scripts/build-sound-bank/soundFont';
import { PHONE_SAMPLE_RATE, type StereoAudio } from '../core/createCoreEngine';

const CPU_TIME_FORMAT = '%U %S';

/** Plays a MIDI file on the SoundFont that the sound bank is made from. */
export function renderWithFluidsynth(
  midiFile: Uint8Array,
  options: string[],
): { audio: StereoAudio; cpuSeconds: number } {
  const directory = mkdtempSync(path.join(tmpdir(), 'barline-fluidsynth-'));
  try {
    const midiPath = path.join(directory, 'input.mid');
    const outputPath = path.join(directory, 'output.raw');
    writeFileSync(midiPath, midiFile);
    const parameters = [
      ...`-niq -T raw -O float -r ${PHONE_SAMPLE_RATE}`.split(' '),
      ...[...options, '-F', outputPath, SOUND_FONT_PATH, midiPath],
    ];
    const script = `TIMEFORMAT='${CPU_TIME_FORMAT}'; { time fluidsynth "$@" >/dev/null 2>&1; } 2>&1`;
    const times = execFileSync('bash', ['-c', script, 'bash', ...parameters], { encoding: 'utf8' });
    const cpuSeconds = times.split(' ').reduce((sum, time) => sum + Number(time), 0);

    const frames = new Float32Array(new Uint8Array(readFileSync(outputPath)).buffer);
    const [left, right] = [
      new Float32Array(frames.length / 2),
      new Float32Array(frames.length / 2),
    ];
    for (let index = 0; index < left.length; index++) {
      left[index] = frames[2 * index] ?? 0;
      right[index] = frames[2 * index + 1] ?? 0;
    }
    return { audio: { sampleRate: PHONE_SAMPLE_RATE, left, right }, cpuSeconds };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
