// Integrated loudness as ITU-R BS.1770 defines it.
import { PHONE_SAMPLE_RATE, type StereoAudio } from '../core/createCoreEngine';
import { getMeanSquare } from './signal';

/** The two K-weighting stages at 48 kHz, as b0, b1, b2, a1, a2. */
const K_WEIGHTING = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
] as const;

const BLOCK_FRAMES = 0.4 * PHONE_SAMPLE_RATE;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

function applyKWeighting(input: Float32Array): Float32Array {
  const frames = input.slice();
  for (const [b0, b1, b2, a1, a2] of K_WEIGHTING) {
    let firstState = 0;
    let secondState = 0;
    for (let index = 0; index < frames.length; index++) {
      const value = frames[index] ?? 0;
      const output = b0 * value + firstState;
      firstState = b1 * value - a1 * output + secondState;
      secondState = b2 * value - a2 * output;
      frames[index] = output;
    }
  }
  return frames;
}

function toLufs(powers: number[]): number {
  const meanPower = powers.reduce((sum, power) => sum + power, 0) / Math.max(1, powers.length);
  return -0.691 + 10 * Math.log10(meanPower);
}

/** In LUFS, for audio at `PHONE_SAMPLE_RATE`. Rests do not count. Silence is `-Infinity`. */
export function measureLoudness({ left, right }: StereoAudio): number {
  const channels = [left, right].map(applyKWeighting);
  const blockPowers: number[] = [];
  for (let end = BLOCK_FRAMES; end <= left.length; end += BLOCK_FRAMES / 4) {
    const powers = channels.map((frames) =>
      getMeanSquare(frames.subarray(end - BLOCK_FRAMES, end)),
    );
    blockPowers.push(powers.reduce((sum, power) => sum + power));
  }
  const audiblePowers = blockPowers.filter((power) => toLufs([power]) > ABSOLUTE_GATE_LUFS);
  const relativeGate = toLufs(audiblePowers) + RELATIVE_GATE_LU;
  return toLufs(audiblePowers.filter((power) => toLufs([power]) > relativeGate));
}
