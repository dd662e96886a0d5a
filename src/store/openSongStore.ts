import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../database/createTaskQueue';
import { listDemoSongs } from '../formats/demos';
import { createEmitter } from '../services/createEmitter';
import type { Services } from '../services/Services';
import { changesContent, type EditResult } from '../song/applyEdit';
import { copySong } from '../song/createSong';
import { formatQuantity } from '../song/formatCount';
import { countSongNotes } from '../song/noteSummary';
import {
  createDocument,
  recordEdit,
  redoEdit,
  replaceStyle,
  undoEdit,
  type SongDocument,
} from '../song/undoRing';
import type { AccessStore } from './accessStore';
import { createMergeTracker } from './createMergeTracker';
import { createSongSaver, type SongSaver } from './createSongSaver';
import { getTimestamp } from './getTimestamp';
import { MERGED_SAVE_DELAY_MS } from './mergeOptions';
import type { NoticeStore } from './noticeStore';
import type { EditOptions, OpenSongState, OpenSongStore } from './OpenSongState';
import type { SongIndexStore } from './songIndexStore';
import { tryEdit } from './tryEdit';

interface Dependencies {
  notices: NoticeStore;
  songIndex: SongIndexStore;
  access: AccessStore;
}

export function createOpenSongStore(
  { songStore, clock, createId, appLifecycle }: Services,
  { notices, songIndex, access }: Dependencies,
): OpenSongStore {
  let document: SongDocument | null = null;
  /** `null` while a demo is open: its changes are temporary. */
  let saver: SongSaver | null = null;
  const enqueue = createTaskQueue();
  const closeEmitter = createEmitter();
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

  function flushSaves(): Promise<void> {
    const writes = saver?.flush();
    return enqueue(async () => writes);
  }

  function editDemoCopy(
    demoDocument: SongDocument,
    result: EditResult,
    options: EditOptions,
  ): void {
    const timestamp = getTimestamp(clock);
    const song = copySong(result.song, result.song.title, createId, timestamp);
    const returnToDemo = (): void => {
      if (document?.song.id !== song.id) return;
      saver = null;
      showDocument(demoDocument);
    };
    const deleteCopy = (): void => {
      void flushSaves();
      returnToDemo();
      void store.getState().deleteSong(song.id);
    };
    attachSaver(null, () => {
      songIndex.getState().removeSong(song.id);
      returnToDemo();
    });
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

    if (options.isNoteEdit) return;
    const deletedCount = countSongNotes(current.song) - countSongNotes(edited.song);
    if (deletedCount <= 0) return;
    const isLastStep = (): boolean =>
      document?.undoEntries[document.undoCount - 1] === edited.undoEntries.at(-1);
    notices.getState().showNotice({
      kind: 'info',
      title: `${formatQuantity(deletedCount, 'recorded note')} deleted`,
      action: { label: 'Undo', run: () => isLastStep() && store.getState().undo() },
    });
  }

  function closeDocument(state: Pick<OpenSongState, 'status' | 'songId'>): Promise<void> {
    closeEmitter.emit();
    const writes = flushSaves();
    document = null;
    saver = null;
    const openCount = store.getState().openCount + 1;
    store.setState({ ...state, song: null, openCount, canUndo: false, canRedo: false });
    return writes;
  }

  async function loadDocument(songId: string, openCount: number): Promise<void> {
    const storedDocument = await songStore.loadSong(songId).catch(() => null);
    if (store.getState().openCount !== openCount) return;
    if (storedDocument) {
      // The first count visits every note, which is too slow for the first edit.
      countSongNotes(storedDocument.song);
      attachSaver(storedDocument);
      return showDocument(storedDocument);
    }
    store.setState({ status: 'error' });
  }

  function toggleTrackId(field: 'mutedTrackIds' | 'soloedTrackIds', trackId: string): void {
    if (!document) return;
    const oldIds = document.song[field];
    const ids = oldIds.includes(trackId)
      ? oldIds.filter((id) => id !== trackId)
      : [...oldIds, trackId];
    commitDocument({ ...document, song: { ...document.song, [field]: ids } });
  }

  const store = createStore<OpenSongState>((_, get) => ({
    status: 'closed',
    song: null,
    songId: null,
    openCount: 0,
    canUndo: false,
    canRedo: false,

    async openSong(songId) {
      if (get().song?.id === songId) return;
      void closeDocument({ status: 'loading', songId });
      const demo = listDemoSongs().find(({ id }) => id === songId);
      if (demo) return showDocument(createDocument(demo));

      const { openCount } = get();
      await enqueue(() => loadDocument(songId, openCount));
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

    toggleMute: (trackId) => toggleTrackId('mutedTrackIds', trackId),
    toggleSolo: (trackId) => toggleTrackId('soloedTrackIds', trackId),

    replaceStyle(styleId, replacementStyleId) {
      if (document) commitDocument(replaceStyle(document, styleId, replacementStyleId));
    },

    flushSaves,
    subscribeToClose: closeEmitter.subscribe,

    runStorageTask(task) {
      void flushSaves();
      return enqueue(task);
    },

    deleteSong(songId) {
      const closeIfOpen = (): void => void (get().songId === songId && get().closeSong());
      closeIfOpen();
      return enqueue(async () => {
        await songStore.deleteSong(songId);
        closeIfOpen();
        songIndex.getState().removeSong(songId);
      }).catch(notices.getState().showSaveError);
    },
  }));

  // Android stops timers in the background, so a delayed save could otherwise be lost.
  appLifecycle.subscribe((isForeground) => {
    if (!isForeground) void flushSaves();
  });
  return store;
}
