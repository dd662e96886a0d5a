import type { AudioPlatform, SampleBuffer } from '../AudioPlatform';
import { FILE_SAMPLE_RATE, type Articulation, type ZoneMap } from '../zoneMap';

export const SAMPLE_FRAME_COUNT = 1000;
export const LOOP_START_FRAME = 200;

const ARTICULATION: Articulation = {
  volumeEnvelope: { delay: 0, attack: 0, hold: 0, decay: 0, sustain: 1 },
  release: 0.01,
  centsPerKey: 100,
};

/** Velocities up to 64 play a looped mono sample, and higher ones a stereo one, a fifth up. */
const ZONE_MAP: ZoneMap = {
  audioFileName: 'fake.ogg',
  samples: [1, 2].map((channelCount, index) => ({
    startFrame: index * SAMPLE_FRAME_COUNT,
    frameCount: SAMPLE_FRAME_COUNT,
    channelCount,
    loopStartFrame: LOOP_START_FRAME,
  })),
  articulations: [ARTICULATION],
  zones: [
    [0, 127, 1, 64, 0, 0, 0, 1],
    [0, 127, 65, 127, 1, 0, 700, 1],
  ],
};

function createBuffer(channelCount: number, length: number): SampleBuffer {
  const channels = Array.from({ length: channelCount }, () => new Float32Array(length));
  return { length, numberOfChannels: channelCount, getChannelData: (index) => channels[index]! };
}

function createParameter() {
  return {
    value: 0,
    setValueAtTime: jest.fn(),
    linearRampToValueAtTime: jest.fn(),
    setTargetAtTime: jest.fn(),
    cancelScheduledValues: jest.fn(),
  };
}

/** Has the members of every kind of node, and records what is done to it. */
class FakeNode {
  readonly outputs = new Set<object>();
  readonly gain = createParameter();
  readonly pan = createParameter();
  readonly detune = createParameter();
  readonly frequency = createParameter();
  readonly Q = createParameter();
  readonly offset = createParameter();
  readonly delayTime = createParameter();
  buffer: SampleBuffer | null = null;
  curve = null;
  normalize = true;
  loop = false;
  loopStart = 0;
  loopEnd = 0;
  startTime = NaN;
  stopTime = Infinity;

  constructor(readonly kind: string) {}

  connect(destination: object) {
    this.outputs.add(destination);
  }

  disconnect(destination?: object) {
    if (destination) this.outputs.delete(destination);
    else this.outputs.clear();
  }

  start(time = 0) {
    this.startTime = time;
  }

  stop(time: number) {
    this.stopTime = time;
  }
}

export function createFakePlatform(sampleRate = FILE_SAMPLE_RATE) {
  const nodes: FakeNode[] = [];
  const createFactory = (kind: string) => () => nodes[nodes.push(new FakeNode(kind)) - 1]!;
  const context = {
    currentTime: 0,
    sampleRate,
    state: 'suspended',
    destination: new FakeNode('destination'),
    createBuffer,
    createBufferSource: createFactory('source'),
    createConstantSource: createFactory('constant'),
    createGain: createFactory('gain'),
    createBiquadFilter: createFactory('filter'),
    createStereoPanner: createFactory('panner'),
    createDelay: createFactory('delay'),
    createConvolver: createFactory('convolver'),
    createWaveShaper: createFactory('shaper'),
  };
  let clockListener: (() => void) | undefined;

  const platform = {
    getContext: () => context,
    resumeOutput: jest.fn(async () => void (context.state = 'running')),
    suspendOutput: async () => void (context.state = 'suspended'),
    createBusGain: createFactory('bus'),
    decodeInstrument: jest.fn(async (_fileName: string) => {
      // Each frame holds its own index.
      const audio = createBuffer(2, 2 * SAMPLE_FRAME_COUNT);
      audio.getChannelData(0).forEach((_, index, frames) => (frames[index] = index));
      return { zoneMap: ZONE_MAP, audio };
    }),
    subscribeToClock(listener) {
      clockListener = listener;
      return () => (clockListener = undefined);
    },
    subscribeToInterruptions: () => () => undefined,
  } satisfies AudioPlatform;

  return {
    platform,
    context,
    nodes,
    /** The sources that play an instrument's sample. */
    getVoices: () => nodes.filter((node) => node.buffer?.length === SAMPLE_FRAME_COUNT),
    countConnectedNodes: () => nodes.filter((node) => node.outputs.size > 0).length,
    advanceTo(time: number) {
      context.currentTime = time;
      clockListener?.();
    },
  };
}
