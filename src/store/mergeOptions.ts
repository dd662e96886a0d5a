export const DEFAULT_MERGE_WINDOW_MS = 1000;

/** How long a mergeable edit waits for the next before it is saved. */
export const MERGED_SAVE_DELAY_MS = 400;

export interface MergeOptions {
  /** Edits with one key make one undo step and, when they come quickly, one save. */
  mergeKey?: string;
  /** The longest pause between edits that merge; `DEFAULT_MERGE_WINDOW_MS` by default. */
  mergeWindowMs?: number;
}

/** Makes one undo step of a slider drag of any duration. `dragId` is `null` outside a drag. */
export function getDragMergeOptions(mergeKey: string, dragId: number | null): MergeOptions {
  if (dragId === null) return { mergeKey };
  return { mergeKey: `${mergeKey} ${dragId}`, mergeWindowMs: Infinity };
}
