import type { Seconds } from '../music/units';
import type { AudioInterruption, Unsubscribe } from './AudioEngine';
import type { ZoneMap } from './zoneMap';

// The subset of Web Audio that the sampler uses. Browsers and react-native-audio-api satisfy it.

export interface Parameter {
  value: number;
  setValueAtTime(value: number, startTime: Seconds): unknown;
  linearRampToValueAtTime(value: number, endTime: Seconds): unknown;
  setTargetAtTime(target: number, startTime: Seconds, timeConstant: Seconds): unknown;
  cancelScheduledValues(cancelTime: Seconds): unknown;
}

export interface SampleBuffer {
  readonly length: number;
  readonly numberOfChannels: number;
  getChannelData(channel: number): Float32Array;
}

export interface GraphNode {
  connect(destination: GraphNode | Parameter): unknown;
  disconnect(destination?: GraphNode | Parameter): void;
}

export interface Gain extends GraphNode {
  readonly gain: Parameter;
}

export interface Panner extends GraphNode {
  readonly pan: Parameter;
}

/** A biquad filter of the default type, low-pass. */
export interface LowPassFilter extends GraphNode {
  readonly frequency: Parameter;
  readonly detune: Parameter;
  readonly Q: Parameter;
}

export interface BufferSource extends GraphNode {
  buffer: SampleBuffer | null;
  loop: boolean;
  loopStart: Seconds;
  loopEnd: Seconds;
  readonly detune: Parameter;
  start(when?: Seconds): void;
  stop(when: Seconds): void;
}

export interface GraphContext {
  readonly currentTime: Seconds;
  readonly sampleRate: number;
  readonly state: string;
  readonly destination: GraphNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): SampleBuffer;
  createBufferSource(): BufferSource;
  createConstantSource(): GraphNode & { readonly offset: Parameter; start(): void };
  createGain(): Gain;
  createBiquadFilter(): LowPassFilter;
  createStereoPanner(): Panner;
  createDelay(maxDelayTime: Seconds): GraphNode & { readonly delayTime: Parameter };
  createConvolver(): GraphNode & { buffer: SampleBuffer | null; normalize: boolean };
  createWaveShaper(): GraphNode & { curve: Float32Array | null };
}

/** A node with these options mixes into its own buffer, so its inputs may fan out. */
export const BUS_OPTIONS = { channelCount: 2, channelCountMode: 'explicit' } as const;

export const CLOCK_INTERVAL_MS = 25;

/** What differs between the runtimes that the sampler runs on. */
export interface AudioPlatform {
  /** Returns the same context on every call. It may be created by the first. */
  getContext(): GraphContext;
  resumeOutput(): Promise<void>;
  suspendOutput(): Promise<void>;
  /** Creates a gain node with `BUS_OPTIONS`. */
  createBusGain(): Gain;
  /** Reads an instrument's zone map and decodes its audio file without resampling. */
  decodeInstrument(fileName: string): Promise<{ zoneMap: ZoneMap; audio: SampleBuffer }>;
  /** Calls `listener` every `CLOCK_INTERVAL_MS`. Subscribe only while the context is running. */
  subscribeToClock(listener: () => void): Unsubscribe;
  subscribeToInterruptions(listener: (interruption: AudioInterruption) => void): Unsubscribe;
}
