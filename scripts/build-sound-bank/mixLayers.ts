import { LOOP_CROSSFADE_FRAMES } from '../../src/audio/zoneMap';
import type { Layer } from './layers';

export interface MixedSample {
  channels: Float32Array[];
  loopStartFrame?: number;
  /** Restores the level that normalising the channels removed. */
  gain: number;
}

/** Shorter loops are repeated, so that the seam's crossfade is a small part of them. */
const MIN_LOOP_FRAMES = 1024;
/** Loops of at least twice this length can be given a new length by a crossfade this long. */
const RELOOP_CROSSFADE_FRAMES = 4096;
const FADE_IN_FRAMES = 16;
const FADE_OUT_FRAMES = 256;
const NORMALISED_PEAK = 0.9;
/** A one-shot ends where it stays 60 dB below its peak. */
const TAIL_THRESHOLD = NORMALISED_PEAK / 1000;

/** Whether one buffer can play both layers, as it can the two sides of a stereo recording. */
export function canMixLayers(first: Layer, second: Layer): boolean {
  const loopLengths = [first.loop?.length ?? 0, second.loop?.length ?? 0];
  // A few stereo pairs have slightly different filters. They share the first, and so one voice.
  const isStereoPair = first.pan !== 0 && first.pan === -second.pan;
  const { filter } = (isStereoPair ? first : second).articulation;
  return (
    first.tuningCents === second.tuningCents &&
    JSON.stringify(first.articulation) === JSON.stringify({ ...second.articulation, filter }) &&
    (loopLengths[0] === loopLengths[1] || Math.min(...loopLengths) >= 2 * RELOOP_CROSSFADE_FRAMES)
  );
}

function unrollLayer({ sample, loop }: Layer, frameCount: number): Float32Array {
  const frames = sample.getAudioData();
  return Float32Array.from({ length: frameCount }, (_, index) => {
    const isInLoop = loop && index >= loop.start;
    return frames[isInLoop ? loop.start + ((index - loop.start) % loop.length) : index] ?? 0;
  });
}

/** Fades the end of `frames` into the frames before `loopStart`, at a steady power. */
function crossfadeLoopEnd(frames: Float32Array, loopStart: number): void {
  const outgoing = frames.subarray(frames.length - RELOOP_CROSSFADE_FRAMES);
  const incoming = frames.subarray(loopStart - RELOOP_CROSSFADE_FRAMES, loopStart);
  const computeDotProduct = (left: Float32Array, right: Float32Array): number =>
    left.reduce((sum, value, index) => sum + value * (right[index] ?? 0), 0);
  const energy = Math.sqrt(
    computeDotProduct(outgoing, outgoing) * computeDotProduct(incoming, incoming),
  );
  const correlation = Math.max(-0.5, computeDotProduct(outgoing, incoming) / energy);
  incoming.forEach((value, index) => {
    const weight = (index + 1) / RELOOP_CROSSFADE_FRAMES;
    const power = weight ** 2 + (1 - weight) ** 2 + 2 * correlation * weight * (1 - weight);
    outgoing[index] = ((outgoing[index] ?? 0) * (1 - weight) + value * weight) / Math.sqrt(power);
  });
}

function findCommonLoop(layers: Layer[]): Layer['loop'] {
  const loops = layers.flatMap((layer) => layer.loop ?? []);
  if (loops.length === 0) return undefined;
  const length = Math.max(...loops.map((loop) => loop.length));
  const needsReloop = loops.some((loop) => loop.length !== length);
  const minStart = needsReloop ? RELOOP_CROSSFADE_FRAMES : FADE_IN_FRAMES + LOOP_CROSSFADE_FRAMES;
  return {
    start: Math.max(minStart, ...loops.map((loop) => loop.start)),
    length: Math.ceil(MIN_LOOP_FRAMES / length) * length,
  };
}

function trimTail(channels: Float32Array[]): Float32Array[] {
  const lastAudibleFrame = Math.max(
    ...channels.map((frames) => frames.findLastIndex((value) => Math.abs(value) > TAIL_THRESHOLD)),
  );
  return channels.map((frames) =>
    frames
      .slice(0, lastAudibleFrame + FADE_OUT_FRAMES)
      .map((value, index, { length }) => value * Math.min(1, (length - index) / FADE_OUT_FRAMES)),
  );
}

/** Mixes layers into one sample, panned, at levels relative to the first layer's gain. */
export function mixLayers(layers: [Layer, ...Layer[]]): MixedSample {
  const loop = findCommonLoop(layers);
  const frameCount = loop
    ? loop.start + loop.length
    : Math.max(...layers.map((layer) => layer.sample.getAudioData().length));
  const channelCount = layers.every((layer) => layer.pan === 0) ? 1 : 2;
  const channels = Array.from({ length: channelCount }, () => new Float32Array(frameCount));

  for (const layer of layers) {
    const frames = unrollLayer(layer, frameCount);
    if (loop && layer.loop && loop.length % layer.loop.length !== 0)
      crossfadeLoopEnd(frames, loop.start);
    const angle = ((layer.pan + 1) * Math.PI) / 4;
    channels.forEach((channel, channelIndex) => {
      const panGain = channelIndex === 0 ? Math.cos(angle) : Math.sin(angle);
      const gain = (panGain * layer.gain) / layers[0].gain;
      frames.forEach((value, index) => {
        channel[index] = (channel[index] ?? 0) + value * gain * Math.min(1, index / FADE_IN_FRAMES);
      });
    });
  }

  const peak = Math.max(
    ...channels.map((frames) => frames.reduce((max, value) => Math.max(max, Math.abs(value)), 0)),
  );
  const gain = peak / NORMALISED_PEAK;
  const normalised = channels.map((frames) => frames.map((value) => value / gain));
  return { channels: loop ? normalised : trimTail(normalised), loopStartFrame: loop?.start, gain };
}
