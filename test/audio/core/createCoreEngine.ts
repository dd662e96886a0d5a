import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import type { AudioEngine } from '../../../src/audio/AudioEngine';
import { CLOCK_INTERVAL_MS, type AudioPlatform } from '../../../src/audio/AudioPlatform';
import { createSampler } from '../../../src/audio/createSampler';
import type { ZoneMap } from '../../../src/audio/zoneMap';
import type { Seconds } from '../../../src/music/units';
import { createEmitter } from '../../../src/services/createEmitter';
import { getAddon } from './addon';
import { CoreContext, RENDER_QUANTUM_FRAMES } from './CoreContext';
import { CoreBuffer } from './nodes';

export interface StereoAudio {
  sampleRate: number;
  left: Float32Array;
  right: Float32Array;
}

export interface CoreEngine {
  engine: AudioEngine;
  context: CoreContext;
  /** Renders at least `duration`, and calls the clock's listeners as a phone does. */
  render(duration: Seconds): Promise<StereoAudio>;
  /** Lets the library destroy the nodes that JavaScript no longer refers to. */
  collectGarbage(): Promise<void>;
}

export const PHONE_SAMPLE_RATE = 48000;
const INSTRUMENT_DIRECTORY = 'assets/instruments';
/** Hermes collects often, since every source reports its buffer's size. V8 has to be told to. */
const MAX_UNCOLLECTED_NODE_COUNT = 1500;

setFlagsFromString('--expose-gc');
const runGarbageCollector: () => void = runInNewContext('gc');

export function readZoneMap(fileName: string): ZoneMap {
  return JSON.parse(readFileSync(path.join(INSTRUMENT_DIRECTORY, `${fileName}.json`), 'utf8'));
}

/** Decodes with the library's own decoder. */
const decodeInstrument: AudioPlatform['decodeInstrument'] = async (fileName) => {
  const zoneMap = readZoneMap(fileName);
  const audioPath = path.join(INSTRUMENT_DIRECTORY, zoneMap.audioFileName);
  const decoding = getAddon().startDecoding(audioPath);
  // The other instruments of a request start meanwhile, as on the library's thread pool.
  await setImmediate();
  return { zoneMap, audio: new CoreBuffer(getAddon().finishDecoding(decoding)) };
};

/** The app's sampler on the phone library's DSP code, rendered faster than real time. */
export function createCoreEngine(sampleRate = PHONE_SAMPLE_RATE): CoreEngine {
  const context = new CoreContext(sampleRate);
  const clock = createEmitter();
  const clockQuanta = (sampleRate * CLOCK_INTERVAL_MS) / 1000 / RENDER_QUANTUM_FRAMES;
  const framesPerStep = Math.ceil(clockQuanta) * RENDER_QUANTUM_FRAMES;
  let nodeCountAfterCollection = 0;

  const engine = createSampler({
    getContext: () => context,
    resumeOutput: async () => context.setRunning(true),
    suspendOutput: async () => context.setRunning(false),
    createBusGain: () => context.createGain(true),
    decodeInstrument,
    subscribeToClock: clock.subscribe,
    subscribeToInterruptions: () => () => undefined,
  });

  async function collectGarbage(): Promise<void> {
    runGarbageCollector();
    // Node-API runs finalizers on the next turn of the event loop.
    await setImmediate();
  }

  async function render(duration: Seconds): Promise<StereoAudio> {
    const frameCount = Math.ceil((duration * sampleRate) / framesPerStep) * framesPerStep;
    const left = new Float32Array(frameCount);
    const right = new Float32Array(frameCount);
    for (let start = 0; start < frameCount && context.state === 'running'; start += framesPerStep) {
      const end = start + framesPerStep;
      context.render(left.subarray(start, end), right.subarray(start, end));
      clock.emit();
      const nodeCount = context.countNodes();
      nodeCountAfterCollection = Math.min(nodeCountAfterCollection, nodeCount);
      if (nodeCount > nodeCountAfterCollection + MAX_UNCOLLECTED_NODE_COUNT) {
        nodeCountAfterCollection = nodeCount;
        await collectGarbage();
      }
    }
    return { sampleRate, left, right };
  }

  return { engine, context, render, collectGarbage };
}
