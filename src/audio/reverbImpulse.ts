import type { GraphContext, SampleBuffer } from './AudioPlatform';

const DURATION = 1;
const PRE_DELAY = 0.016;
const ONSET_DURATION = 0.02;
/** The time to fall by 60 dB. The impulse is shorter, and tapers to zero instead. */
const REVERBERATION_TIME = 1.5;
const INITIAL_CUTOFF_HZ = 7000;
const FINAL_CUTOFF_HZ = 1600;
const LOW_CUT_HZ = 160;

function fillChannel(frames: Float32Array, sampleRate: number, seed: number): void {
  const getCoefficient = (frequency: number): number =>
    1 - Math.exp((-2 * Math.PI * frequency) / sampleRate);
  const firstFrame = Math.round(PRE_DELAY * sampleRate);
  const frameCount = frames.length - firstFrame;
  const decayPerFrame = 10 ** (-3 / (REVERBERATION_TIME * sampleRate));
  const dampingPerFrame =
    (getCoefficient(FINAL_CUTOFF_HZ) / getCoefficient(INITIAL_CUTOFF_HZ)) ** (1 / frameCount);
  const lowCutCoefficient = getCoefficient(LOW_CUT_HZ);

  let randomState = seed;
  let coefficient = getCoefficient(INITIAL_CUTOFF_HZ);
  let level = 1;
  let dampedNoise = 0;
  let rumble = 0;
  let energy = 0;
  for (let index = 0; index < frameCount; index++) {
    // The Park–Miller generator gives every device the same room.
    randomState = (randomState * 48271) % 0x7fffffff;
    dampedNoise += coefficient * (randomState / 0x40000000 - 1 - dampedNoise);
    rumble += lowCutCoefficient * (dampedNoise - rumble);
    const taper = Math.min(1, index / (ONSET_DURATION * sampleRate), 4 - (4 * index) / frameCount);
    const value = (dampedNoise - rumble) * level * taper;
    frames[firstFrame + index] = value;
    energy += value * value;
    level *= decayPerFrame;
    coefficient *= dampingPerFrame;
  }

  // The spectrum occupies a fixed band, so the same level needs less energy at a higher rate.
  const scale = Math.sqrt((2 * INITIAL_CUTOFF_HZ) / sampleRate / energy);
  frames.set(frames.map((value) => value * scale));
}

/** A small hall, as decaying noise that darkens. Its gain in the midrange is about 1. */
export function createReverbImpulse(context: GraphContext): SampleBuffer {
  const { sampleRate } = context;
  const impulse = context.createBuffer(2, Math.round(DURATION * sampleRate), sampleRate);
  fillChannel(impulse.getChannelData(0), sampleRate, 12345);
  fillChannel(impulse.getChannelData(1), sampleRate, 987654321);
  return impulse;
}
