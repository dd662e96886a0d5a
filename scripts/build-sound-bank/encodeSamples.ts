import { execFileSync } from 'node:child_process';
import { FILE_SAMPLE_RATE, type SampleRegion } from '../../src/audio/zoneMap';
import type { MixedSample } from './mixLayers';

const VORBIS_QUALITY = 6;
/** Separates samples, so that one's coding noise stays out of the next. */
const GAP_FRAMES = 1024;
const INT16_MAX = 32767;

/** A loop continues into the gap and fades there: an abrupt end would add noise at its seam. */
function readFrame(frames: Float32Array, index: number, loopStartFrame?: number): number {
  const overrun = index - frames.length;
  if (overrun < 0) return frames[index] ?? 0;
  if (loopStartFrame === undefined) return 0;
  return (frames[loopStartFrame + overrun] ?? 0) * Math.max(0, 1 - (2 * overrun) / GAP_FRAMES);
}

/** Encodes the samples end to end as one Ogg Vorbis file. */
export function encodeSamples(samples: MixedSample[]): { file: Buffer; regions: SampleRegion[] } {
  const channelCount = Math.max(...samples.map((sample) => sample.channels.length));
  const chunks = [new Int16Array(GAP_FRAMES * channelCount)];
  let nextFrame = GAP_FRAMES;

  const regions = samples.map(({ channels, loopStartFrame }) => {
    const [left = new Float32Array(), right = left] = channels;
    const chunk = Int16Array.from(
      { length: (left.length + GAP_FRAMES) * channelCount },
      (_, index) => {
        const frames = index % channelCount === 0 ? left : right;
        const frameIndex = Math.floor(index / channelCount);
        return Math.round(readFrame(frames, frameIndex, loopStartFrame) * INT16_MAX);
      },
    );
    chunks.push(chunk);
    const startFrame = nextFrame;
    nextFrame += left.length + GAP_FRAMES;
    return { startFrame, frameCount: left.length, channelCount: channels.length, loopStartFrame };
  });

  // A fixed serial number makes the output reproducible.
  const options = `--quiet --raw --serial=1 --quality=${VORBIS_QUALITY} --raw-chan=${channelCount} --raw-rate=${FILE_SAMPLE_RATE}`;
  const file = execFileSync('oggenc', [...options.split(' '), '-'], {
    maxBuffer: Infinity,
    input: Buffer.concat(chunks.map((chunk) => Buffer.from(chunk.buffer))),
  });
  return { file, regions };
}
