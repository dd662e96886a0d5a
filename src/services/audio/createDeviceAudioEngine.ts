import { Asset } from 'expo-asset';
import { AudioContext, AudioManager, GainNode, decodeAudioData } from 'react-native-audio-api';
import type { AudioEngine } from '../../audio/AudioEngine';
import { BUS_OPTIONS } from '../../audio/AudioPlatform';
import { createSampler } from '../../audio/createSampler';
import { getInstrumentFiles } from './instrumentFiles';
import { subscribeToAudioClock } from './subscribeToAudioClock';
import { subscribeToInterruptions } from './subscribeToInterruptions';

/** The sampler on react-native-audio-api, whose default iOS session category is `playback`. */
export function createDeviceAudioEngine(): AudioEngine {
  let context: AudioContext | undefined;
  const getContext = (): AudioContext => (context ??= new AudioContext());
  let hasAudioFocus = false;
  subscribeToInterruptions(({ type }) => {
    if (type === 'began') hasAudioFocus = false;
  });

  return createSampler({
    getContext,
    async resumeOutput() {
      // On Android this requests audio focus, so it waits until there is something to play.
      if (!hasAudioFocus) AudioManager.observeAudioInterruptions(true);
      hasAudioFocus = true;
      await getContext().resume();
    },
    async suspendOutput() {
      await getContext().suspend();
      AudioManager.observeAudioInterruptions(false);
      hasAudioFocus = false;
    },
    createBusGain: () => new GainNode(getContext(), BUS_OPTIONS),
    async decodeInstrument(fileName) {
      const [zoneMap, audioModuleId] = getInstrumentFiles(fileName);
      // This copies a bundled asset to a file where it is not one already.
      const { localUri } = await Asset.fromModule(audioModuleId).downloadAsync();
      if (!localUri) throw new Error(`The asset ${fileName}.ogg has no local file`);
      // The context's own `decodeAudioData` would resample.
      return { zoneMap, audio: await decodeAudioData(localUri) };
    },
    subscribeToClock: (listener) => subscribeToAudioClock(getContext(), listener),
    subscribeToInterruptions,
  });
}
