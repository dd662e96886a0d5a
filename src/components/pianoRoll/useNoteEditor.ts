import { useCallback, useMemo, useState } from 'react';

import type { Pitch, Ticks } from '../../music/units';
import {
  findAdjacentLine,
  findLineIndex,
  getLineTick,
  quantizeNotes,
  snapTick,
  type Grid,
} from '../../song/grid';
import type { CreateId } from '../../song/song';
import type { MergeOptions } from '../../store/mergeOptions';
import { copyNotes, findExtent, replaceNotes, shiftNotes } from './noteOperations';
import {
  NO_DELTA,
  type NoteDelta,
  type RollBounds,
  type RollChanges,
  type RollNote,
} from './rollTypes';

const DEFAULT_VELOCITY = 96;
const PITCH_COUNT = 128;

export interface NoteEditorOptions {
  /** In tick order. */
  notes: readonly RollNote[];
  grid: Grid;
  /** Where Paste puts notes. */
  cursorTick: Ticks;
  createId: CreateId;
  /** Each call is one undo step, unless `mergeOptions` merge it. Returns false if it was refused. */
  onChange(changes: RollChanges, mergeOptions?: MergeOptions): boolean;
  onAudition(pitch: Pitch, velocity: number): void;
}

export interface NoteEditor {
  selectedIds: ReadonlySet<string>;
  selectedNotes: RollNote[];
  canPaste: boolean;
  select(notes: readonly RollNote[]): void;
  /** Selects one note. The function is the same in every render. */
  selectId(noteId: string): void;
  toggleNote(note: RollNote): void;
  /** Adds a note one step long, in the grid cell that contains `tick`. */
  addNote(tick: number, pitch: Pitch): void;
  /** Changes the selection, or only `grabbedNote` if that is not selected. */
  shift(delta: Partial<NoteDelta>, options?: { grabbedNote?: RollNote; mergeKey?: string }): void;
  /** Sets fields on every selected note. */
  update(fields: Partial<RollNote>, mergeOptions?: MergeOptions): void;
  deleteSelection(): void;
  copy(): void;
  paste(): void;
  /** Repeats the selection straight after itself. */
  duplicate(): void;
  /** Quantizes the selection, or every note when nothing is selected. */
  quantize(): void;
}

/** The piano roll's selection and clipboard, and the edits that they lead to. */
export function useNoteEditor(
  { notes, grid, cursorTick, createId, onChange, onAudition }: NoteEditorOptions,
  bounds: RollBounds,
): NoteEditor {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [copiedNotes, setCopiedNotes] = useState<readonly RollNote[]>([]);
  const selectedNotes = useMemo(
    () => (selectedIds.size === 0 ? [] : notes.filter(({ id }) => selectedIds.has(id))),
    [notes, selectedIds],
  );

  const selectId = useCallback((noteId: string) => setSelectedIds(new Set([noteId])), []);

  function select(newSelection: readonly RollNote[]): void {
    setSelectedIds(new Set(newSelection.map(({ id }) => id)));
  }

  /** A new note replaces one that starts at the same tick and pitch, which it would hide. */
  function insertNotes(addedNotes: RollNote[]): void {
    const positions = new Set(addedNotes.map(({ tick, pitch }) => tick * PITCH_COUNT + pitch));
    const coveredNotes = notes.filter(({ tick, pitch }) =>
      positions.has(tick * PITCH_COUNT + pitch),
    );
    if (addedNotes.length > 0 && onChange(replaceNotes(coveredNotes, addedNotes)))
      select(addedNotes);
  }

  function insertCopies(sourceNotes: readonly RollNote[], tick: Ticks): void {
    const startTick = snapTick(grid, sourceNotes[0]?.tick ?? 0);
    insertNotes(copyNotes(sourceNotes, tick - startTick, bounds.endTick, createId));
  }

  return {
    selectedIds,
    selectedNotes,
    canPaste: copiedNotes.length > 0,
    select,
    selectId,

    toggleNote: (note) =>
      select(
        selectedIds.has(note.id)
          ? selectedNotes.filter(({ id }) => id !== note.id)
          : [...selectedNotes, note],
      ),

    addNote(cellTick, pitch) {
      const tick = getLineTick(grid, findLineIndex(grid, cellTick));
      const existingNote = notes.find((note) => note.tick === tick && note.pitch === pitch);
      onAudition(pitch, DEFAULT_VELOCITY);
      if (existingNote) return select([existingNote]);
      const duration = findAdjacentLine(grid, tick, 1) - tick;
      insertNotes([{ id: createId(), tick, duration, pitch, velocity: DEFAULT_VELOCITY }]);
    },

    shift(delta, { grabbedNote, mergeKey } = {}) {
      const targets =
        !grabbedNote || selectedIds.has(grabbedNote.id) ? selectedNotes : [grabbedNote];
      if (Object.values(delta).every((amount) => amount === 0)) return;
      onChange(replaceNotes(targets, shiftNotes(targets, { ...NO_DELTA, ...delta }, bounds)), {
        mergeKey,
      });
    },

    update(fields, mergeOptions) {
      const updatedNotes = selectedNotes.map((note) => ({ ...note, ...fields }));
      onChange(replaceNotes(selectedNotes, updatedNotes), mergeOptions);
    },

    deleteSelection() {
      if (onChange(replaceNotes(selectedNotes, []))) select([]);
    },

    copy: () => setCopiedNotes(selectedNotes),
    paste: () => insertCopies(copiedNotes, cursorTick),

    duplicate() {
      const { maximum } = findExtent(selectedNotes, ({ tick, duration }) => tick + duration);
      insertCopies(selectedNotes, findAdjacentLine(grid, maximum - 1, 1));
    },

    quantize() {
      const targets = selectedNotes.length > 0 ? selectedNotes : notes;
      onChange(replaceNotes(targets, quantizeNotes(targets, grid, bounds.endTick)));
    },
  };
}
