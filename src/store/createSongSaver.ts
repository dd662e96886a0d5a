import type { SongStore } from '../database/SongStore';
import type { SongDocument } from '../song/undoRing';

/** A long take never pauses, and must not be lost whole if the app is killed. */
const MAX_SAVE_DELAY_MS = 5000;

export interface SongSaver {
  /** Writes `document` after `delayMs`. A later call replaces a document that is not yet written. */
  save(document: SongDocument, delayMs?: number): void;
  /** Writes now, and resolves when no write is left. Never rejects. */
  flush(): Promise<void>;
}

interface SaveListener {
  onSaved(document: SongDocument): void;
  /** `savedDocument` is the stored state. The unwritten edits have been discarded. */
  onFailed(savedDocument: SongDocument | null): void;
}

/** Saves one song, one write at a time. `storedDocument` is `null` for a song that is not stored. */
export function createSongSaver(
  songStore: SongStore,
  storedDocument: SongDocument | null,
  listener: SaveListener,
): SongSaver {
  let savedDocument = storedDocument;
  let pendingDocument: SongDocument | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let writes = Promise.resolve();

  async function writePendingDocument(): Promise<void> {
    const document = pendingDocument;
    pendingDocument = null;
    if (!document) return;
    try {
      await songStore.saveSong(document, savedDocument);
    } catch {
      pendingDocument = null;
      listener.onFailed(savedDocument);
      return;
    }
    savedDocument = document;
    listener.onSaved(document);
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    clearTimeout(deadlineTimer);
    deadlineTimer = undefined;
    writes = writes.then(writePendingDocument);
    return writes;
  }

  return {
    save(document, delayMs = 0) {
      pendingDocument = document;
      clearTimeout(timer);
      if (delayMs === 0) return void flush();
      timer = setTimeout(flush, delayMs);
      deadlineTimer ??= setTimeout(flush, MAX_SAVE_DELAY_MS);
    },
    flush,
  };
}
