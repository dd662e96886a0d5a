import { createEmitter } from '../../src/services/createEmitter';
import type { MediaSession, NowPlaying } from '../../src/services/MediaSession';

export interface FakeMediaSession extends MediaSession {
  getNowPlaying(): NowPlaying | null;
  /** Presses a lock-screen control. */
  pressControl(control: 'play' | 'pause'): void;
}

export function createFakeMediaSession(): FakeMediaSession {
  const controls = createEmitter<'play' | 'pause'>();
  let current: NowPlaying | null = null;
  return {
    setNowPlaying(nowPlaying) {
      current = nowPlaying;
    },
    subscribeToControls: controls.subscribe,
    getNowPlaying: () => current,
    pressControl: controls.emit,
  };
}
