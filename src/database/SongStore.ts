import type { TimeSignature } from '../music/timeSignature';
import type { MidiBinding } from '../song/midiBinding';
import type { Settings } from '../song/settings';
import type { Song } from '../song/song';
import type { Style } from '../song/style';
import type { SongDocument } from '../song/undoRing';

/** What the Library shows of a song. */
export interface SongSummary {
  id: string;
  title: string;
  styleId: string;
  tempo: number;
  timeSig: TimeSignature;
  createdAt: string;
  updatedAt: string;
}

export function summarizeSong(song: Song): SongSummary {
  const { id, title, styleId, tempo, timeSig, createdAt, updatedAt } = song;
  return { id, title, styleId, tempo, timeSig, createdAt, updatedAt };
}

/** The user's data. Calls run in order; a write is atomic, and rejects if nothing was written. */
export interface SongStore {
  /** Lists a song even if its content is unreadable. */
  listSongs(): Promise<SongSummary[]>;
  /** Rejects if the song is missing or unreadable. */
  loadSong(songId: string): Promise<SongDocument>;
  /** Writes what differs from `savedDocument`, the stored state, which is `null` for a new song. */
  saveSong(document: SongDocument, savedDocument: SongDocument | null): Promise<void>;
  deleteSong(songId: string): Promise<void>;

  /** User styles, in the order of their creation. Unreadable ones are skipped. */
  listStyles(): Promise<Style[]>;
  saveStyle(style: Style): Promise<void>;
  /** Also moves the songs and undo entries that use the style to `replacementStyleId`. */
  deleteStyle(styleId: string, replacementStyleId: string): Promise<void>;

  listBindings(): Promise<MidiBinding[]>;
  /** Replaces all bindings. */
  saveBindings(bindings: readonly MidiBinding[]): Promise<void>;

  loadSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
}
