import type { Clock } from '../services/Services';
import type { SongDocument, UndoEntry } from '../song/undoRing';
import { DEFAULT_MERGE_WINDOW_MS, type MergeOptions } from './mergeOptions';

/** Remembers which undo entry each `mergeKey` wrote, and when. */
export interface MergeTracker {
  /** The `seq` of the entry of `document` that an edit with `options` continues. */
  findMergeSeq(document: SongDocument, options: MergeOptions): number | undefined;
  /** Call with the document that an edit with `options` produced. */
  trackEdit(document: SongDocument, options: MergeOptions): void;
}

export function createMergeTracker(clock: Clock): MergeTracker {
  const editsByEntry = new WeakMap<UndoEntry, { mergeKey: string; timeMs: number }>();

  return {
    findMergeSeq({ undoEntries }, { mergeKey, mergeWindowMs = DEFAULT_MERGE_WINDOW_MS }) {
      if (mergeKey === undefined) return undefined;
      const earliestMs = clock.now() - mergeWindowMs;
      return undoEntries.findLast((entry) => {
        const edit = editsByEntry.get(entry);
        return edit?.mergeKey === mergeKey && edit.timeMs >= earliestMs;
      })?.seq;
    },

    trackEdit({ undoEntries }, { mergeKey }) {
      const entry = undoEntries[undoEntries.length - 1];
      if (entry && mergeKey !== undefined)
        editsByEntry.set(entry, { mergeKey, timeMs: clock.now() });
    },
  };
}
