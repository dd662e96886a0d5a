import { readBarNotes } from '../barNotes';
import {
  anchorNotes,
  compareRecordedNotes,
  type NotesByBarId,
  type SongNote,
} from '../recordedNotes';
import { getRecord, type CreateId, type RecordedNote } from '../song';
import { writeTrackNotes } from './barContent';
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
    const changedBars: NotesByBarId = {};
    if (removedIds.length > 0) {
      const idSet = new Set(removedIds);
      const isRemoved = (note: RecordedNote): boolean => idSet.has(note.id);
      for (const barId in song.notes) {
        // Ids are the same in every time signature, so the search needs no fitted notes.
        if (!song.notes[barId]?.[trackId]?.notes.some(isRemoved)) continue;
        changedBars[barId] = readBarNotes(song, trackId, barId).filter((note) => !isRemoved(note));
      }
    }
    for (const [barId, notes] of Object.entries(anchorNotes(song, trackId, addedNotes))) {
      const keptNotes = changedBars[barId] ?? readBarNotes(song, trackId, barId);
      changedBars[barId] = [...keptNotes, ...notes].sort(compareRecordedNotes);
    }
    writeTrackNotes(draft, trackId, changedBars);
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
    const changedBars: NotesByBarId = {};
    for (const barId of barIds) {
      const notes = readBarNotes(song, trackId, barId);
      const sourceNotes = notes.filter((note) => note.repeatIndex === repeatIndex);
      const repeats = Array.from({ length: repeatCount }, (_, index) =>
        index === repeatIndex
          ? sourceNotes
          : sourceNotes.map((note) => ({ ...note, id: createId(), repeatIndex: index })),
      );
      changedBars[barId] = repeats.flat();
    }
    writeTrackNotes(draft, trackId, changedBars);
  };
}
