import { castDraft, isDraft, original } from 'immer';
import { readBarNotes } from '../barNotes';
import type { NotesByBarId } from '../recordedNotes';
import {
  getRecord,
  type ChordSlot,
  type CreateId,
  type NotesByTrackId,
  type RecordedNote,
  type Song,
  type StoredNotes,
} from '../song';

/** What moves and is copied with a bar. */
export interface BarContent {
  chords: ChordSlot[];
  notesByTrackId: Record<string, readonly RecordedNote[]>;
}

/** immer does not draft a class instance, so writes to this copy of `Song.notes` are direct. */
class UndraftedNotes {
  [barId: string]: NotesByTrackId;
}

/** Copies the table at an edit's first write, so that an edit of anything else never visits it. */
function getWritableNotes(draft: Song): Song['notes'] {
  if (isDraft(draft.notes))
    draft.notes = Object.assign(new UndraftedNotes(), original(castDraft(draft.notes)));
  return draft.notes;
}

export function createEmptyBars(barCount: number): BarContent[] {
  return Array.from({ length: barCount }, () => ({ chords: [], notesByTrackId: {} }));
}

export function readBarContent(song: Song, barId: string): BarContent {
  const notesByTrackId: BarContent['notesByTrackId'] = {};
  for (const trackId of song.trackOrder) {
    const notes = readBarNotes(song, trackId, barId);
    if (notes.length > 0) notesByTrackId[trackId] = notes;
  }
  return { chords: getRecord(song.bars, barId).chords, notesByTrackId };
}

/** Replaces the track's notes in the bars of `notesByBarId`. `draft` may also be a new song. */
export function writeTrackNotes(draft: Song, trackId: string, notesByBarId: NotesByBarId): void {
  const timeSigIndex = draft.timeSigHistory.length - 1;
  const songNotes = getWritableNotes(draft);
  for (const [barId, notes] of Object.entries(notesByBarId)) {
    const notesByTrackId = { ...getRecord(songNotes, barId) };
    if (notes.length > 0) notesByTrackId[trackId] = { timeSigIndex, notes };
    else delete notesByTrackId[trackId];
    songNotes[barId] = notesByTrackId;
  }
}

/** Adds bar records for a section that plays `repeatCount` times, and returns their ids. */
export function addBarRecords(
  draft: Song,
  contents: readonly BarContent[],
  repeatCount: number,
  createId: CreateId,
): string[] {
  const timeSigIndex = draft.timeSigHistory.length - 1;
  const trackIds = new Set(draft.trackOrder);
  const songNotes = getWritableNotes(draft);
  return contents.map(({ chords, notesByTrackId }) => {
    const barId = createId();
    const copiesByTrackId: Record<string, StoredNotes> = {};
    for (const [trackId, notes] of Object.entries(notesByTrackId)) {
      if (!trackIds.has(trackId)) continue;
      const copies = notes
        .filter((note) => note.repeatIndex < repeatCount)
        .map((note) => ({ ...note, id: createId() }));
      if (copies.length > 0) copiesByTrackId[trackId] = { timeSigIndex, notes: copies };
    }
    draft.bars[barId] = { id: barId, chords };
    songNotes[barId] = copiesByTrackId;
    return barId;
  });
}

/** Removes the notes of `barIds` that play in repeat `firstRepeatIndex` or later. */
export function removeBarNotes(
  draft: Song,
  song: Song,
  barIds: readonly string[],
  firstRepeatIndex: number,
): void {
  for (const trackId of song.trackOrder) {
    const changedBars: NotesByBarId = {};
    for (const barId of barIds) {
      const notes = readBarNotes(song, trackId, barId);
      const keptNotes = notes.filter((note) => note.repeatIndex < firstRepeatIndex);
      if (keptNotes.length < notes.length) changedBars[barId] = keptNotes;
    }
    writeTrackNotes(draft, trackId, changedBars);
  }
}

export function removeBarRecords(draft: Song, barIds: readonly string[]): void {
  const songNotes = getWritableNotes(draft);
  for (const barId of barIds) {
    delete draft.bars[barId];
    delete songNotes[barId];
  }
}
