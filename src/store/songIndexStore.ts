import { createStore, type StoreApi } from 'zustand/vanilla';
import { summarizeSong, type SongSummary } from '../database/SongStore';
import type { Services } from '../services/Services';
import type { Song } from '../song/song';

/** The user's own songs. */
export interface SongIndexState {
  status: 'loading' | 'ready' | 'error';
  songs: SongSummary[];
  /** A call during a read shares that read. Never rejects: see `status`. */
  loadSongs(): Promise<void>;
  putSong(song: Song): void;
  removeSong(songId: string): void;
  replaceStyle(styleId: string, replacementStyleId: string): void;
}

export type SongIndexStore = StoreApi<SongIndexState>;

export function createSongIndexStore({ songStore }: Services): SongIndexStore {
  let reading: Promise<void> | null = null;
  return createStore<SongIndexState>((set, get) => ({
    status: 'loading',
    songs: [],

    loadSongs: () =>
      (reading ??= songStore
        .listSongs()
        .then(
          (songs) => set({ status: 'ready', songs }),
          () => set({ status: 'error' }),
        )
        .finally(() => (reading = null))),
    putSong: (song) =>
      set({ songs: [summarizeSong(song), ...get().songs.filter(({ id }) => id !== song.id)] }),
    removeSong: (songId) => set({ songs: get().songs.filter(({ id }) => id !== songId) }),
    replaceStyle: (styleId, replacementStyleId) =>
      set({
        songs: get().songs.map((song) =>
          song.styleId === styleId ? { ...song, styleId: replacementStyleId } : song,
        ),
      }),
  }));
}
