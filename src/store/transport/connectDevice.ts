import { shallow } from 'zustand/vanilla/shallow';
import type { LiveSound } from '../../playback/createLiveSound';
import type { NowPlaying } from '../../services/MediaSession';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../createCoreStores';
import type { PlaybackController } from './createPlaybackController';
import { isActiveStatus, type TransportStore } from './transportState';

interface Dependencies extends Pick<CoreStores, 'song' | 'band'> {
  transport: TransportStore;
  controller: PlaybackController;
  liveSound: LiveSound;
}

/** Connects the transport to the lock screen, to calls and headphones, and to the app's state. */
export function connectDevice(
  {
    audioEngine,
    mediaSession,
    appLifecycle,
  }: Pick<Services, 'audioEngine' | 'mediaSession' | 'appLifecycle'>,
  { transport, controller, liveSound, song, band }: Dependencies,
): void {
  let nowPlaying: NowPlaying | null = null;
  /** After a pause from the lock screen, its controls stay so that it can resume. */
  let isPausedRemotely = false;

  function updateNowPlaying(): void {
    const { status } = transport.getState();
    const openSong = song.getState().song;
    const isPlaying = isActiveStatus(status);
    if (!openSong) isPausedRemotely = false;
    const isShown = openSong && (status !== 'stopped' || isPausedRemotely);
    const styleName = band.getState().style?.name ?? '';
    const next = isShown ? { title: openSong.title, styleName, isPlaying } : null;
    if (shallow(next, nowPlaying)) return;
    nowPlaying = next;
    mediaSession.setNowPlaying(next);
  }

  transport.subscribe(({ status }) => {
    if (status === 'loading') isPausedRemotely = false;
    updateNowPlaying();
  });
  song.subscribe(updateNowPlaying);

  mediaSession.subscribeToControls((control) => {
    isPausedRemotely = control === 'pause';
    if (isPausedRemotely) controller.pause('stopped');
    else void transport.getState().play();
  });

  // The band does not start again by itself: the musician may have put the instrument down.
  audioEngine.subscribeToInterruptions(({ type }) => {
    if (type !== 'ended') controller.pause('interrupted');
  });

  appLifecycle.subscribe((isForeground) => {
    controller.player.setBackground(!isForeground);
    liveSound.setBackground(!isForeground);
    // A preview has no lock-screen controls with which to stop it.
    if (!isForeground) transport.getState().stopPreview();
    else isPausedRemotely = false;
    updateNowPlaying();
  });
}
