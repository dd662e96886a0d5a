import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { PlaybackNotificationManager } from 'react-native-audio-api';
import type { MediaSession, NowPlaying } from '../MediaSession';

const KEEP_AWAKE_TAG = 'playback';

/** The library enables these on iOS, where the lock screen would show them without any effect. */
const UNUSED_CONTROLS = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
] as const;

function reportError(error: unknown): void {
  console.error('The media session could not be updated', error);
}

export function createDeviceMediaSession(): MediaSession {
  let isAwake = false;
  let areControlsShown = false;
  let lastUpdate = Promise.resolve();

  async function updateIdleTimer(isPlaying: boolean): Promise<void> {
    if (isPlaying === isAwake) return;
    await (isPlaying ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG);
    isAwake = isPlaying;
  }

  /** On Android the notification also runs the foreground service that background audio needs. */
  async function updateControls(nowPlaying: NowPlaying | null): Promise<void> {
    if (!nowPlaying) {
      if (areControlsShown) await PlaybackNotificationManager.hide();
      areControlsShown = false;
      return;
    }
    await PlaybackNotificationManager.show({
      title: nowPlaying.title,
      artist: nowPlaying.styleName,
      state: nowPlaying.isPlaying ? 'playing' : 'paused',
      speed: nowPlaying.isPlaying ? 1 : 0,
    });
    if (areControlsShown) return;
    areControlsShown = true;
    await PlaybackNotificationManager.enableControl('play', true);
    await PlaybackNotificationManager.enableControl('pause', true);
    // Android posts the notification again for each call, and limits the rate of posts.
    if (Platform.OS !== 'ios') return;
    for (const control of UNUSED_CONTROLS) {
      await PlaybackNotificationManager.enableControl(control, false);
    }
  }

  return {
    setNowPlaying(nowPlaying) {
      lastUpdate = lastUpdate
        .then(() => updateControls(nowPlaying))
        .catch(reportError)
        .then(() => updateIdleTimer(nowPlaying?.isPlaying ?? false))
        .catch(reportError);
    },
    subscribeToControls(listener) {
      const subscriptions = [
        PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () =>
          listener('play'),
        ),
        PlaybackNotificationManager.addEventListener('playbackNotificationPause', () =>
          listener('pause'),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
