import { createStore, type StoreApi } from 'zustand/vanilla';
import { summarizeSong, type SongSummary } from '../database/SongStore';
import type { Services } from '../services/Services';
import type { Song } from '../song/song';

/** The user's own songs. */
export interface SongIndexState {
  status: 'loading' | 'ready' | 'error';
  songs: SongSummary[];
  loadSongs(): Promise<void>;
  putSong(song: Song): void;
  removeSong(songId: string): void;
}

export type SongIndexStore = StoreApi<SongIndexState>;

export function createSongIndexStore({ songStore }: Services): SongIndexStore {
  return createStore<SongIndexState>((set, get) => ({
    status: 'loading',
    songs: [],

    async loadSongs() {
      try {
        set({ status: 'ready', songs: await songStore.listSongs() });
      } catch {
        set({ status: 'error' });
      }
    },

    putSong: (song) =>
      set({ songs: [summarizeSong(song), ...get().songs.filter(({ id }) => id !== song.id)] }),
    removeSong: (songId) => set({ songs: get().songs.filter(({ id }) => id !== songId) }),
  }));
}
