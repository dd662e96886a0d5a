import type { AudioEngine, Unsubscribe } from '../audio/AudioEngine';
import type { SongStore } from '../database/SongStore';
import type { CreateId } from '../song/song';
import type { Billing } from './billing/Billing';
import type { FileService } from './files/FileService';
import type { MediaSession } from './MediaSession';
import type { MidiPort } from './midi/MidiPort';

/** Small key-value storage, with the method names of AsyncStorage. */
export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Everything that the app needs from the device. Each entry point builds one and hands it in. */
export interface Services {
  songStore: SongStore;
  preferences: Preferences;
  clock: Clock;
  createId: CreateId;
  appLifecycle: AppLifecycle;
  audioEngine: AudioEngine;
  mediaSession: MediaSession;
  billing: Billing;
  midiPort: MidiPort;
  files: FileService;
}
