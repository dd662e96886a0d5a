import type { Unsubscribe } from '../audio/AudioEngine';

export interface NowPlaying {
  title: string;
  styleName: string;
  isPlaying: boolean;
}

/** Lock-screen controls, background audio and the screen's idle timer. */
export interface MediaSession {
  /** Keeps the screen awake while `nowPlaying.isPlaying`. `null` removes the controls. */
  setNowPlaying(nowPlaying: NowPlaying | null): void;
  subscribeToControls(listener: (control: 'play' | 'pause') => void): Unsubscribe;
}
