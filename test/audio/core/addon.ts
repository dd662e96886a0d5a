import { ADDON_PATH } from '../compileAddon';

/** An opaque reference to a C++ object, which it keeps alive. */
export type Handle = object;

type Factory = (context: Handle) => Handle;
type ParameterGetter = (node: Handle) => Handle;
type Counter = (context: Handle) => number;
type Setter<Values extends unknown[]> = (
  context: Handle,
  target: Handle,
  ...values: Values
) => void;

/** The functions of `addon/addon.cpp`. */
interface Addon {
  createContext(sampleRate: number): Handle;
  setRunning(context: Handle, isRunning: boolean): void;
  render(context: Handle, left: Float32Array, right: Float32Array): void;
  getDestination: Factory;
  countNodes: Counter;
  countActiveSources: Counter;
  countDroppedEvents: Counter;

  createBuffer(channelCount: number, frameCount: number, sampleRate: number): Handle;
  /** Decodes on another thread. `finishDecoding` waits for it and returns the buffer. */
  startDecoding(path: string): Handle;
  finishDecoding(decoding: Handle): Handle;
  getChannelCount(buffer: Handle): number;
  getChannelData(buffer: Handle, channel: number): ArrayBuffer;

  getValue(parameter: Handle): number;
  setValue: Setter<[value: number]>;
  setValueAtTime: Setter<[value: number, time: number]>;
  linearRampToValueAtTime: Setter<[value: number, time: number]>;
  setTargetAtTime: Setter<[target: number, time: number, timeConstant: number]>;
  cancelScheduledValues: Setter<[time: number]>;

  connectNode(from: Handle, to: Handle): void;
  connectParam(from: Handle, to: Handle): void;
  disconnectNode(from: Handle, to: Handle): void;
  disconnectAll(from: Handle): void;

  createConstantSource: Factory;
  getOffset: ParameterGetter;
  createBufferSource: Factory;
  getSourceDetune: ParameterGetter;
  getPlaybackRate: ParameterGetter;
  setSourceBuffer: Setter<[buffer: Handle]>;
  setLoop: Setter<[isLooping: boolean]>;
  setLoopStart: Setter<[time: number]>;
  setLoopEnd: Setter<[time: number]>;
  start: Setter<[time: number]>;
  stop: Setter<[time: number]>;

  createGain(context: Handle, isBus: boolean): Handle;
  getGain: ParameterGetter;
  createFilter: Factory;
  getFilterFrequency: ParameterGetter;
  getFilterDetune: ParameterGetter;
  getFilterQ: ParameterGetter;
  getFilterGain: ParameterGetter;
  createPanner: Factory;
  getPan: ParameterGetter;
  createDelay(context: Handle, maxDelayTime: number): Handle;
  getDelayTime: ParameterGetter;
  createConvolver: Factory;
  setImpulse: Setter<[impulse: Handle, normalize: boolean]>;
  createWaveShaper: Factory;
  setCurve: Setter<[curve: Float32Array]>;
}

const addonModule = { exports: {} as Addon };

/** Loads the addon on first use, so that a script can compile it after importing this module. */
export function getAddon(): Addon {
  if (!addonModule.exports.createContext) process.dlopen(addonModule, ADDON_PATH);
  return addonModule.exports;
}
