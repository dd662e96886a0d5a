import type { RollChanges, RollNote } from '../../components/pianoRoll/rollTypes';
import type { PatternNote } from '../../song/style';

/*
 * Pattern notes are stored without ids, which the piano roll needs for its selection. A note's id
 * is tied to its object, so it also survives undo and redo.
 */

const idByNote = new WeakMap<PatternNote, string>();
let idCount = 0;

export function createPatternNoteId(): string {
  idCount += 1;
  return `pattern-note-${idCount}`;
}

export function toRollNotes(notes: readonly PatternNote[]): RollNote[] {
  const rollNotes = notes.map((note) => {
    const id = idByNote.get(note) ?? createPatternNoteId();
    idByNote.set(note, id);
    return { ...note, id };
  });
  return rollNotes.sort((first, second) => first.tick - second.tick);
}

export function applyRollChanges(
  notes: readonly PatternNote[],
  { removedIds, addedNotes }: RollChanges,
): PatternNote[] {
  const removedIdSet = new Set<string | undefined>(removedIds);
  const newNotes = addedNotes.map(({ id, ...note }) => {
    idByNote.set(note, id);
    return note;
  });
  return [...notes.filter((note) => !removedIdSet.has(idByNote.get(note))), ...newNotes];
}
