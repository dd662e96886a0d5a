import type { AudioPlatform, Gain, GraphContext, GraphNode } from './AudioPlatform';
import { createReverbImpulse } from './reverbImpulse';

export interface OutputGraph {
  dryBus: GraphNode;
  reverbBus: GraphNode;
  chorusBus: GraphNode;
}

export interface EffectNodes {
  convolver: GraphNode;
  clipper: GraphNode;
}

export const MASTER_GAIN = 0.7;
/** The soft clipper accepts levels up to this, and is linear up to its knee. */
const CLIPPER_RANGE = 4;
export const CLIPPER_KNEE = 0.85;
const CLIPPER_CEILING = 0.98;
const CLIPPER_POINT_COUNT = 2049;

const REVERB_RETURN_GAIN = 0.8;
const CHORUS_TAP_GAIN = 0.35;
const LFO_FRAME_COUNT = 512;

/** Each side crossfades between two fixed delays, because a modulated delay clicks on phones. */
const CHORUS_SIDES = [
  { pan: -1, lfoFrequency: 0.83, delayTimes: [0.011, 0.0197] },
  { pan: 1, lfoFrequency: 0.61, delayTimes: [0.0143, 0.0251] },
];

function createClipperCurve(): Float32Array {
  const kneeWidth = CLIPPER_CEILING - CLIPPER_KNEE;
  return Float32Array.from({ length: CLIPPER_POINT_COUNT }, (_, index) => {
    const input = ((2 * index) / (CLIPPER_POINT_COUNT - 1) - 1) * CLIPPER_RANGE;
    const excess = Math.abs(input) - CLIPPER_KNEE;
    if (excess <= 0) return input;
    return Math.sign(input) * (CLIPPER_KNEE + kneeWidth * Math.tanh(excess / kneeWidth));
  });
}

export function createBus(platform: AudioPlatform, level: number): Gain {
  const bus = platform.createBusGain();
  bus.gain.value = level;
  return bus;
}

/** On phones an effect goes silent for good after a gap in its input, so its bus never has one. */
function createEffectBus(platform: AudioPlatform, level: number): Gain {
  const bus = createBus(platform, level);
  const silence = platform.getContext().createConstantSource();
  silence.offset.value = 0;
  silence.connect(bus);
  silence.start();
  return bus;
}

/** A looped sine costs less than an oscillator, which builds band-limited wave tables. */
function startLfo(context: GraphContext, frequency: number, amplitude: number): GraphNode {
  const cycle = context.createBuffer(1, LFO_FRAME_COUNT, context.sampleRate);
  const frames = cycle.getChannelData(0);
  frames.set(
    frames.map((_, index) => amplitude * Math.sin((2 * Math.PI * index) / LFO_FRAME_COUNT)),
  );
  const lfo = context.createBufferSource();
  lfo.buffer = cycle;
  lfo.loop = true;
  lfo.detune.value = 1200 * Math.log2((frequency * LFO_FRAME_COUNT) / context.sampleRate);
  lfo.start();
  return lfo;
}

function createChorus(platform: AudioPlatform, destination: GraphNode): GraphNode {
  const context = platform.getContext();
  const bus = createEffectBus(platform, 1);
  for (const { pan, lfoFrequency, delayTimes } of CHORUS_SIDES) {
    const panner = context.createStereoPanner();
    panner.pan.value = pan;
    panner.connect(destination);
    delayTimes.forEach((delayTime, tapIndex) => {
      const tap = createBus(platform, CHORUS_TAP_GAIN / 2);
      const polarity = tapIndex === 0 ? 1 : -1;
      startLfo(context, lfoFrequency, (polarity * CHORUS_TAP_GAIN) / 2).connect(tap.gain);
      const delay = context.createDelay(2 * delayTime);
      delay.delayTime.value = delayTime;
      bus.connect(tap);
      tap.connect(delay);
      delay.connect(panner);
    });
  }
  return bus;
}

function createReverb(
  platform: AudioPlatform,
  convolver: GraphNode,
  destination: GraphNode,
): GraphNode {
  const bus = createEffectBus(platform, REVERB_RETURN_GAIN);
  bus.connect(convolver);
  convolver.connect(destination);
  return bus;
}

/** Takes most of the output graph's build time. It connects nothing, so `context` may be suspended. */
export function createEffectNodes(context: GraphContext): EffectNodes {
  const convolver = context.createConvolver();
  convolver.normalize = false;
  convolver.buffer = createReverbImpulse(context);
  const clipper = context.createWaveShaper();
  clipper.curve = createClipperCurve();
  return { convolver, clipper };
}

/** Builds the shared effects and the master. The context must be running. */
export function createOutputGraph(
  platform: AudioPlatform,
  { convolver, clipper }: EffectNodes,
): OutputGraph {
  const context = platform.getContext();
  const master = createBus(platform, MASTER_GAIN / CLIPPER_RANGE);
  master.connect(clipper);
  clipper.connect(context.destination);
  return {
    dryBus: master,
    reverbBus: createReverb(platform, convolver, master),
    chorusBus: createChorus(platform, master),
  };
}
