import { createStore } from 'zustand/vanilla';
import { listDemoSongs } from '../formats/demos';
import type { Services } from '../services/Services';
import { changesContent, type EditResult } from '../song/applyEdit';
import { copySong } from '../song/createSong';
import { countSongNotes } from '../song/recordedNotes';
import {
  createDocument,
  recordEdit,
  redoEdit,
  undoEdit,
  type SongDocument,
} from '../song/undoRing';
import type { AccessStore } from './accessStore';
import { createMergeTracker } from './createMergeTracker';
import { createSongSaver, type SongSaver } from './createSongSaver';
import { getTimestamp } from './getTimestamp';
import type { NoticeStore } from './noticeStore';
import type { EditOptions, OpenSongState, OpenSongStore } from './OpenSongState';
import type { SongIndexStore } from './songIndexStore';
import { tryEdit } from './tryEdit';

const MERGED_SAVE_DELAY_MS = 400;

interface Dependencies {
  notices: NoticeStore;
  songIndex: SongIndexStore;
  access: AccessStore;
}

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

export function createOpenSongStore(
  { songStore, clock, createId, appLifecycle }: Services,
  { notices, songIndex, access }: Dependencies,
): OpenSongStore {
  let document: SongDocument | null = null;
  /** `null` while a demo is open: its changes are temporary. */
  let saver: SongSaver | null = null;
  let closingWrites = Promise.resolve();
  const mergeTracker = createMergeTracker(clock);

  function showDocument(newDocument: SongDocument): void {
    document = newDocument;
    const { song, undoCount, undoEntries } = newDocument;
    store.setState({
      status: 'open',
      song,
      songId: song.id,
      canUndo: undoCount > 0,
      canRedo: undoCount < undoEntries.length,
    });
  }

  function commitDocument(newDocument: SongDocument, saveDelayMs = 0): void {
    if (newDocument === document) return;
    saver?.save(newDocument, saveDelayMs);
    showDocument(newDocument);
  }

  /** A failed write shows the stored state again; for a copy that is not stored yet, `revertCopy`. */
  function attachSaver(storedDocument: SongDocument | null, revertCopy?: () => void): SongSaver {
    const newSaver = createSongSaver(songStore, storedDocument, {
      onSaved: ({ song }) => songIndex.getState().putSong(song),
      onFailed(savedDocument) {
        if (!savedDocument) revertCopy?.();
        else if (saver === newSaver) showDocument(savedDocument);
        notices.getState().showSaveError();
      },
    });
    saver = newSaver;
    return newSaver;
  }

  function editDemoCopy(
    demoDocument: SongDocument,
    result: EditResult,
    options: EditOptions,
  ): void {
    const timestamp = getTimestamp(clock);
    const song = copySong(result.song, result.song.title, createId, timestamp);
    const revertCopy = (): void => {
      songIndex.getState().removeSong(song.id);
      if (document?.song.id !== song.id) return;
      saver = null;
      showDocument(demoDocument);
    };
    const copySaver = attachSaver(null, revertCopy);
    const deleteCopy = (): void => {
      const deletion = copySaver.flush().then(() => songStore.deleteSong(song.id));
      deletion.then(revertCopy, notices.getState().showSaveError);
    };
    songIndex.getState().putSong(song);
    const edited = recordEdit(createDocument(song), { ...result, song }, timestamp);
    mergeTracker.trackEdit(edited, options);
    commitDocument(edited);
    notices.getState().showNotice({
      kind: 'success',
      title: 'Saved as your own copy',
      message: 'The demo stays as it was.',
      action: { label: 'Undo', run: deleteCopy },
    });
  }

  function editDocument(current: SongDocument, result: EditResult, options: EditOptions): void {
    const mergeSeq = mergeTracker.findMergeSeq(current, options);
    const edited = recordEdit(current, result, getTimestamp(clock), mergeSeq);
    if (edited === current) return;
    mergeTracker.trackEdit(edited, options);
    commitDocument(edited, options.mergeKey ? MERGED_SAVE_DELAY_MS : 0);

    if (options.isNoteEdit || current.song.notes === edited.song.notes) return;
    const deletedCount = countSongNotes(current.song) - countSongNotes(edited.song);
    if (deletedCount <= 0) return;
    notices.getState().showNotice({
      kind: 'info',
      title: `${deletedCount} recorded ${deletedCount === 1 ? 'note' : 'notes'} deleted`,
      action: { label: 'Undo', run: () => document === edited && store.getState().undo() },
    });
  }

  function closeDocument(state: Pick<OpenSongState, 'status' | 'songId'>): Promise<void> {
    if (saver) closingWrites = saver.flush();
    document = null;
    saver = null;
    const openCount = store.getState().openCount + 1;
    store.setState({ ...state, song: null, openCount, canUndo: false, canRedo: false });
    return closingWrites;
  }

  const store = createStore<OpenSongState>((set, get) => ({
    status: 'closed',
    song: null,
    songId: null,
    openCount: 0,
    canUndo: false,
    canRedo: false,

    async openSong(songId) {
      if (get().song?.id === songId) return;
      const writes = closeDocument({ status: 'loading', songId });
      const demo = listDemoSongs().find(({ id }) => id === songId);
      if (demo) return showDocument(createDocument(demo));

      const { openCount } = get();
      await writes;
      const storedDocument = await songStore.loadSong(songId).catch(() => null);
      if (get().openCount !== openCount) return;
      if (storedDocument) {
        attachSaver(storedDocument);
        showDocument(storedDocument);
      } else {
        set({ status: 'error' });
        notices.getState().showNotice({
          kind: 'error',
          title: 'This song could not be read',
          message: 'It is still stored, and your other songs are not affected.',
        });
      }
    },

    closeSong: () => closeDocument({ status: 'closed', songId: null }),

    editSong(edit, options = {}) {
      const current = document;
      const result = current && tryEdit(current.song, edit, notices);
      if (!current || !result) return false;
      if (current.song.isDemo && changesContent(result)) {
        return get().requireEditableSong(() => {
          if (document === current) editDemoCopy(current, result, options);
          else if (document?.song.id === current.song.id) get().editSong(edit, options);
        });
      }
      editDocument(current, result, options);
      return true;
    },

    requireEditableSong(action) {
      if (document?.song.isDemo) return access.getState().requireFeature('newSong', action);
      if (document) action();
      return document !== null;
    },

    undo() {
      if (document) commitDocument(undoEdit(document, getTimestamp(clock)));
    },

    redo() {
      if (document) commitDocument(redoEdit(document, getTimestamp(clock)));
    },

    toggleMute: (trackId) =>
      get().updateWithoutUndo({
        mutedTrackIds: toggleId(get().song?.mutedTrackIds ?? [], trackId),
      }),

    toggleSolo: (trackId) =>
      get().updateWithoutUndo({
        soloedTrackIds: toggleId(get().song?.soloedTrackIds ?? [], trackId),
      }),

    updateWithoutUndo(changes) {
      if (document) commitDocument({ ...document, song: { ...document.song, ...changes } });
    },

    flushSaves: () => saver?.flush() ?? closingWrites,
  }));

  // Android stops timers in the background, so a delayed save could otherwise be lost.
  appLifecycle.subscribe((isForeground) => {
    if (!isForeground) void store.getState().flushSaves();
  });
  return store;
}
