import type { Patch } from 'immer';
import type { EditResult } from './applyEdit';
import { applyPatches } from './patches';
import type { Song } from './song';

export const UNDO_RING_SIZE = 50;

/** Patches stay JSON text until they are used, so that opening a song parses none of them. */
export interface UndoEntry {
  seq: number;
  patch: string;
  inversePatch: string;
}

/** A song with its undo ring. Entries from `undoCount` on have been undone and can be redone. */
export interface SongDocument {
  song: Song;
  undoEntries: UndoEntry[];
  undoCount: number;
}

export function createDocument(song: Song): SongDocument {
  return { song, undoEntries: [], undoCount: 0 };
}

function parsePatches(text: string): Patch[] {
  return JSON.parse(text) as Patch[];
}

function replacesSamePaths(first: readonly Patch[], second: readonly Patch[]): boolean {
  const describe = ({ op, path }: Patch): string => `${op} ${path.join('/')}`;
  return (
    second.every((patch) => patch.op === 'replace') &&
    first.map(describe).join() === second.map(describe).join()
  );
}

function mergeEntry(entry: UndoEntry, { patches, inversePatches }: EditResult): UndoEntry {
  const earlierPatches = parsePatches(entry.patch);
  // A fader sends many values for one path. Only the last is kept, so the entry does not grow.
  if (replacesSamePaths(earlierPatches.slice(-patches.length), patches)) {
    return {
      ...entry,
      patch: JSON.stringify([...earlierPatches.slice(0, -patches.length), ...patches]),
    };
  }
  return {
    seq: entry.seq,
    patch: JSON.stringify([...earlierPatches, ...patches]),
    inversePatch: JSON.stringify([...inversePatches, ...parsePatches(entry.inversePatch)]),
  };
}

/** The notes of a new bar do not count: no earlier entry can have changed them. */
function listChangedFields(entry: UndoEntry): unknown[] {
  return parsePatches(entry.patch)
    .filter(({ op, path }) => !(op === 'add' && path[0] === 'notes' && path.length === 2))
    .map(({ path }) => path[0]);
}

/** The entry `seq`, if it is the last one or shares no field of the song with those after it. */
function findMergeableEntry(entries: readonly UndoEntry[], seq?: number): UndoEntry | undefined {
  const index = entries.findIndex((entry) => entry.seq === seq);
  const entry = entries[index];
  if (!entry || index === entries.length - 1) return entry;
  const fields = new Set(listChangedFields(entry));
  // Later entries may hold notes in the bars that this one added, or in its time signature.
  if (fields.has('sections') || fields.has('timeSigHistory')) return undefined;
  const laterFields = entries.slice(index + 1).flatMap(listChangedFields);
  return laterFields.some((field) => fields.has(field)) ? undefined : entry;
}

/**
 * Adds an edit to the end of the ring and clears redo. If it can, the edit takes the entry
 * `mergeSeq` with it as one step. An edit that changes nothing returns `document` itself.
 */
export function recordEdit(
  document: SongDocument,
  result: EditResult,
  timestamp: string,
  mergeSeq?: number,
): SongDocument {
  const patch = JSON.stringify(result.patches);
  const inversePatch = JSON.stringify(result.inversePatches);
  if (patch === inversePatch) return document;

  const keptEntries = document.undoEntries.slice(0, document.undoCount);
  const seq = (keptEntries[keptEntries.length - 1]?.seq ?? 0) + 1;
  const earlierEntry = findMergeableEntry(keptEntries, mergeSeq);
  const entry = earlierEntry
    ? { ...mergeEntry(earlierEntry, result), seq }
    : { seq, patch, inversePatch };
  const undoEntries = [...keptEntries.filter((other) => other !== earlierEntry), entry].slice(
    -UNDO_RING_SIZE,
  );
  return {
    song: { ...result.song, updatedAt: timestamp },
    undoEntries,
    undoCount: undoEntries.length,
  };
}

function replayPatch(
  document: SongDocument,
  patch: string,
  undoCount: number,
  timestamp: string,
): SongDocument {
  const song = { ...applyPatches(document.song, parsePatches(patch)), updatedAt: timestamp };
  return { song, undoEntries: document.undoEntries, undoCount };
}

export function undoEdit(document: SongDocument, timestamp: string): SongDocument {
  const entry = document.undoEntries[document.undoCount - 1];
  return entry
    ? replayPatch(document, entry.inversePatch, document.undoCount - 1, timestamp)
    : document;
}

export function redoEdit(document: SongDocument, timestamp: string): SongDocument {
  const entry = document.undoEntries[document.undoCount];
  return entry ? replayPatch(document, entry.patch, document.undoCount + 1, timestamp) : document;
}

/** The part of a patch's JSON text that sets the song's style to `styleId`. */
export function formatStyleReference(styleId: string): string {
  return JSON.stringify({ path: ['styleId'], value: styleId }).slice(1, -1);
}

/** Replaces a style in the song and in its undo ring. Returns `document` itself if neither uses it. */
export function replaceStyle(
  document: SongDocument,
  styleId: string,
  replacementStyleId: string,
): SongDocument {
  const reference = formatStyleReference(styleId);
  const replaceReference = (text: string): string =>
    text.split(reference).join(formatStyleReference(replacementStyleId));
  const hasReference = ({ patch, inversePatch }: UndoEntry): boolean =>
    patch.includes(reference) || inversePatch.includes(reference);
  const { song, undoEntries, undoCount } = document;
  if (song.styleId !== styleId && !undoEntries.some(hasReference)) return document;
  return {
    song: song.styleId === styleId ? { ...song, styleId: replacementStyleId } : song,
    undoEntries: undoEntries.map(({ seq, patch, inversePatch }) => ({
      seq,
      patch: replaceReference(patch),
      inversePatch: replaceReference(inversePatch),
    })),
    undoCount,
  };
}
