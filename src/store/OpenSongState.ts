import type { StoreApi } from 'zustand/vanilla';
import type { SongEdit } from '../song/edits/songEdit';
import type { Song } from '../song/song';
import type { MergeOptions } from './mergeOptions';

export interface EditOptions extends MergeOptions {
  /** Set by note editing, where deleting notes is the intent and needs no notice. */
  isNoteEdit?: boolean;
}

/** The song that the song screens show and the transport plays. */
export interface OpenSongState {
  status: 'closed' | 'loading' | 'open' | 'error';
  song: Song | null;
  /** The id of the open song, or of the one that is loading or failed to load. */
  songId: string | null;
  /** Increases when a song is opened or closed, but not when a demo becomes its copy. */
  openCount: number;
  canUndo: boolean;
  canRedo: boolean;

  openSong(songId: string): Promise<void>;
  closeSong(): Promise<void>;
  /**
   * Applies and saves `edit` as one undo step. Returns false if it was refused, with a notice, or
   * if it needs a copy of a demo and led to the Paywall.
   */
  editSong(edit: SongEdit, options?: EditOptions): boolean;
  /** Runs `action` if the song's content may be edited; on a demo at the limit, after the Paywall. */
  requireEditableSong(action: () => void): boolean;
  undo(): void;
  redo(): void;
  toggleMute(trackId: string): void;
  toggleSolo(trackId: string): void;
  /** Replaces a deleted style in the song and its undo ring. It takes no undo step and keeps redo. */
  replaceStyle(styleId: string, replacementStyleId: string): void;
  /** Resolves when every edit so far is written, or has failed and been reverted. */
  flushSaves(): Promise<void>;
  /**
   * Runs `task` after the saves so far, while no song is being opened, deleted or used by another
   * task. `task` must not await an action of this store.
   */
  runStorageTask<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Closes the song if it is open, and deletes it. A failure shows a notice. */
  deleteSong(songId: string): Promise<void>;
  /** `listener` runs before the open song closes, while it can still be edited. */
  subscribeToClose(listener: () => void): void;
}

export type OpenSongStore = StoreApi<OpenSongState>;
