import { summarizeSong, type SongStore } from '../src/database/SongStore';
import type { MidiBinding } from '../src/song/midiBinding';
import { DEFAULT_SETTINGS } from '../src/song/settings';
import { replaceStyle } from '../src/song/undoRing';

export interface MemorySongStore extends SongStore {
  /** While true, every write rejects, as on full storage. */
  isFull: boolean;
  saveSongCount: number;
}

const clone = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

export function createMemorySongStore(): MemorySongStore {
  const documents = new Map();
  const styles = new Map();
  let bindings: MidiBinding[] = [];
  let settings = DEFAULT_SETTINGS;

  async function applyWrite(change: () => unknown) {
    if (store.isFull) throw new Error('database or disk is full');
    change();
  }

  const store: MemorySongStore = {
    isFull: false,
    saveSongCount: 0,
    listSongs: async () => [...documents.values()].map(({ song }) => summarizeSong(song)),
    async loadSong(songId) {
      if (!documents.has(songId)) throw new Error(`no song has songId "${songId}"`);
      return clone(documents.get(songId));
    },
    saveSong: (document) =>
      applyWrite(() => {
        documents.set(document.song.id, clone(document));
        store.saveSongCount += 1;
      }),
    deleteSong: (songId) => applyWrite(() => documents.delete(songId)),
    listStyles: async () => clone([...styles.values()]),
    saveStyle: (style) => applyWrite(() => styles.set(style.id, clone(style))),
    deleteStyle: (styleId, replacementStyleId) =>
      applyWrite(() => {
        styles.delete(styleId);
        for (const [songId, document] of documents) {
          documents.set(songId, replaceStyle(document, styleId, replacementStyleId));
        }
      }),
    listBindings: async () => clone(bindings),
    saveBindings: (newBindings) => applyWrite(() => (bindings = clone([...newBindings]))),
    loadSettings: async () => clone(settings),
    saveSettings: (newSettings) => applyWrite(() => (settings = clone(newSettings))),
  };
  return store;
}
