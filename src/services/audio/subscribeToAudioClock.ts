import type { AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';
import type { Unsubscribe } from '../../audio/AudioEngine';
import { CLOCK_INTERVAL_MS } from '../../audio/AudioPlatform';

const SILENCE_FRAME_COUNT = 4096;

/** A source that is garbage collected stops reporting its position. */
const clockSources = new Set<AudioBufferSourceNode>();

/** Android stops JavaScript timers in the background, so the audio thread supplies the clock. */
export function subscribeToAudioClock(context: AudioContext, listener: () => void): Unsubscribe {
  const source = context.createBufferSource();
  source.buffer = context.createBuffer(1, SILENCE_FRAME_COUNT, context.sampleRate);
  source.loop = true;
  source.onPositionChangedInterval = CLOCK_INTERVAL_MS;
  source.onPositionChanged = () => {
    try {
      listener();
    } catch (error) {
      // The library discards whatever its event handlers throw.
      console.error('An audio clock listener failed', error);
    }
  };
  source.connect(context.destination);
  source.start();
  clockSources.add(source);

  return () => {
    source.onPositionChanged = null;
    source.stop();
    clockSources.delete(source);
  };
}
