import { AudioManager } from 'react-native-audio-api';
import { requireAudioRoute } from '../../../modules/audio-route';
import type { AudioInterruption, Unsubscribe } from '../../audio/AudioEngine';

export function subscribeToInterruptions(
  listener: (interruption: AudioInterruption) => void,
): Unsubscribe {
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => listener({ type })),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener({ type: 'outputLost' });
    }),
    // The library reports no route changes on Android.
    requireAudioRoute()?.addListener('onAudioBecomingNoisy', () =>
      listener({ type: 'outputLost' }),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
