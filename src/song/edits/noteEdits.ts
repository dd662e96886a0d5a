import { anchorNotes, compareRecordedNotes, type SongNote } from '../recordedNotes';
import { getRecord, type CreateId, type NotesByBarId } from '../song';
import { writeBarNotes } from './barContent';
import type { SongEdit } from './songEdit';

export interface NoteChanges {
  removedIds?: readonly string[];
  addedNotes?: readonly SongNote[];
}

/** Removes, then adds, notes of one recorded track. To change a note, list it in both. */
export function changeNotes(
  trackId: string,
  { removedIds = [], addedNotes = [] }: NoteChanges,
): SongEdit {
  return (draft, song) => {
    const notesByBarId = getRecord(song.notes, trackId);
    const changedBars: NotesByBarId = {};
    if (removedIds.length > 0) {
      const idSet = new Set(removedIds);
      for (const [barId, notes] of Object.entries(notesByBarId)) {
        if (!notes.some((note) => idSet.has(note.id))) continue;
        changedBars[barId] = notes.filter((note) => !idSet.has(note.id));
      }
    }
    for (const [barId, notes] of Object.entries(anchorNotes(song, trackId, addedNotes))) {
      const keptNotes = changedBars[barId] ?? notesByBarId[barId] ?? [];
      changedBars[barId] = [...keptNotes, ...notes].sort(compareRecordedNotes);
    }
    for (const [barId, notes] of Object.entries(changedBars))
      writeBarNotes(draft, trackId, barId, notes);
  };
}

/** Replaces the track's notes in every repeat of the section with those of `repeatIndex`. */
export function copyNotesToRepeats(
  trackId: string,
  sectionId: string,
  repeatIndex: number,
  createId: CreateId,
): SongEdit {
  return (draft, song) => {
    const { barIds, repeatCount } = getRecord(song.sections, sectionId);
    for (const barId of barIds) {
      const notes = getRecord(song.notes, trackId)[barId] ?? [];
      const sourceNotes = notes.filter((note) => note.repeatIndex === repeatIndex);
      const repeats = Array.from({ length: repeatCount }, (_, index) =>
        index === repeatIndex
          ? sourceNotes
          : sourceNotes.map((note) => ({ ...note, id: createId(), repeatIndex: index })),
      );
      writeBarNotes(draft, trackId, barId, repeats.flat());
    }
  };
}
