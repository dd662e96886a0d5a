import type { Pitch } from '../music/units';
import type { AudioPlatform, GraphContext, SampleBuffer } from './AudioPlatform';
import { waitForIdle } from './waitForIdle';
import { LOOP_CROSSFADE_FRAMES, type Articulation, type SampleRegion } from './zoneMap';

export interface Sample {
  buffer: SampleBuffer;
  loopStartFrame?: number;
}

export interface PlayableZone {
  lowestVelocity: number;
  highestVelocity: number;
  sample: Sample;
  articulation: Articulation;
  /** At middle C, for a buffer that plays at `FILE_SAMPLE_RATE`. */
  tuningCents: number;
  gain: number;
}

export interface LoadedInstrument {
  zonesByPitch: Map<Pitch, PlayableZone[]>;
  byteCount: number;
}

const MAX_TASK_MS = 20;

/** Lossy coding leaves a step at the seam, so the loop's end fades into what precedes its start. */
function crossfadeLoopSeam(frames: Float32Array, loopStartFrame: number): void {
  for (let distance = 1; distance <= LOOP_CROSSFADE_FRAMES; distance++) {
    const outgoingWeight = (distance - 1) / LOOP_CROSSFADE_FRAMES;
    const index = frames.length - distance;
    frames[index] =
      (frames[index] ?? 0) * outgoingWeight +
      (frames[loopStartFrame - distance] ?? 0) * (1 - outgoingWeight);
  }
}

function sliceSample(context: GraphContext, file: Float32Array[], region: SampleRegion): Sample {
  const { startFrame, frameCount, channelCount, loopStartFrame } = region;
  // react-native-audio-api ignores a buffer's own rate, so `detune` makes up the difference.
  const buffer = context.createBuffer(channelCount, frameCount, context.sampleRate);
  file.slice(0, channelCount).forEach((fileFrames, channel) => {
    const frames = buffer.getChannelData(channel);
    frames.set(fileFrames.subarray(startFrame, startFrame + frameCount));
    if (loopStartFrame !== undefined) crossfadeLoopSeam(frames, loopStartFrame);
  });
  return { buffer, loopStartFrame };
}

/** Decodes an instrument's file and slices it into one buffer per sample. */
export async function loadInstrument(
  platform: AudioPlatform,
  fileName: string,
): Promise<LoadedInstrument> {
  const { zoneMap, audio } = await platform.decodeInstrument(fileName);
  const file = Array.from({ length: audio.numberOfChannels }, (_, channel) =>
    audio.getChannelData(channel),
  );

  const samples: Sample[] = [];
  let byteCount = 0;
  let taskStartMs = Date.now();
  for (const region of zoneMap.samples) {
    samples.push(sliceSample(platform.getContext(), file, region));
    byteCount += region.frameCount * region.channelCount * Float32Array.BYTES_PER_ELEMENT;
    if (Date.now() - taskStartMs > MAX_TASK_MS) {
      await waitForIdle();
      taskStartMs = Date.now();
    }
  }

  const zonesByPitch = new Map<Pitch, PlayableZone[]>();
  for (const [lowestPitch, highestPitch, ...fields] of zoneMap.zones) {
    const [lowestVelocity, highestVelocity, sampleIndex, articulationIndex, tuningCents, gain] =
      fields;
    const sample = samples[sampleIndex];
    const articulation = zoneMap.articulations[articulationIndex];
    if (!sample || !articulation) {
      throw new Error(
        `${fileName} lacks sample ${sampleIndex} or articulation ${articulationIndex}`,
      );
    }
    const zone = { lowestVelocity, highestVelocity, sample, articulation, tuningCents, gain };
    for (let pitch = lowestPitch; pitch <= highestPitch; pitch++) {
      zonesByPitch.set(pitch, [...(zonesByPitch.get(pitch) ?? []), zone]);
    }
  }
  return { zonesByPitch, byteCount };
}
