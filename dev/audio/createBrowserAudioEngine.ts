import { Asset } from 'expo-asset';
import type { AudioEngine, AudioInterruption } from '../../src/audio/AudioEngine';
import { BUS_OPTIONS, CLOCK_INTERVAL_MS } from '../../src/audio/AudioPlatform';
import { createSampler } from '../../src/audio/createSampler';
import { waitForIdle } from '../../src/audio/waitForIdle';
import { FILE_SAMPLE_RATE } from '../../src/audio/zoneMap';
import { getInstrumentFiles } from '../../src/services/audio/instrumentFiles';
import { createEmitter } from '../../src/services/createEmitter';

export interface BrowserAudioEngine extends AudioEngine {
  /** Reports a call or unplugged headphones, which a browser has no events for. */
  interrupt(interruption: AudioInterruption): void;
}

/** The app's own sampler, on the browser's Web Audio. */
export function createBrowserAudioEngine(): BrowserAudioEngine {
  const interruptions = createEmitter<AudioInterruption>();
  let context: AudioContext | undefined;
  const getContext = (): AudioContext => (context ??= new AudioContext());

  const sampler = createSampler({
    getContext,
    // As on a phone, this resolves in a later task, also when the context is already running.
    resumeOutput: () => getContext().resume().then(waitForIdle),
    suspendOutput: () => getContext().suspend(),
    createBusGain: () => new GainNode(getContext(), BUS_OPTIONS),
    async decodeInstrument(fileName) {
      const [zoneMap, audioModuleId] = getInstrumentFiles(fileName);
      const response = await fetch(Asset.fromModule(audioModuleId).uri);
      // A context resamples what it decodes to its own rate.
      const decoder = new OfflineAudioContext(1, 1, FILE_SAMPLE_RATE);
      return { zoneMap, audio: await decoder.decodeAudioData(await response.arrayBuffer()) };
    },
    subscribeToClock(listener) {
      const timer = setInterval(listener, CLOCK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    subscribeToInterruptions: interruptions.subscribe,
  });
  return { ...sampler, interrupt: interruptions.emit };
}
