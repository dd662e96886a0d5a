import { getRecord, type ChordSlot, type CreateId, type RecordedNote, type Song } from '../song';

/** What moves and is copied with a bar. */
export interface BarContent {
  chords: ChordSlot[];
  notesByTrackId: Record<string, RecordedNote[]>;
}

export function createEmptyBars(barCount: number): BarContent[] {
  return Array.from({ length: barCount }, () => ({ chords: [], notesByTrackId: {} }));
}

export function readBarContent(song: Song, barId: string): BarContent {
  const notesByTrackId: BarContent['notesByTrackId'] = {};
  for (const trackId of song.trackOrder) {
    const notes = song.notes[trackId]?.[barId];
    if (notes) notesByTrackId[trackId] = notes;
  }
  return { chords: getRecord(song.bars, barId).chords, notesByTrackId };
}

export function writeBarNotes(
  draft: Song,
  trackId: string,
  barId: string,
  notes: RecordedNote[],
): void {
  const notesByBarId = getRecord(draft.notes, trackId);
  if (notes.length > 0) notesByBarId[barId] = notes;
  else delete notesByBarId[barId];
}

/** Adds bar records for a section that plays `repeatCount` times, and returns their ids. */
export function addBarRecords(
  draft: Song,
  contents: readonly BarContent[],
  repeatCount: number,
  createId: CreateId,
): string[] {
  return contents.map(({ chords, notesByTrackId }) => {
    const barId = createId();
    draft.bars[barId] = { id: barId, chords };
    for (const [trackId, notes] of Object.entries(notesByTrackId)) {
      if (!draft.tracks[trackId]) continue;
      const copies = notes
        .filter((note) => note.repeatIndex < repeatCount)
        .map((note) => ({ ...note, id: createId() }));
      writeBarNotes(draft, trackId, barId, copies);
    }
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
  for (const [trackId, notesByBarId] of Object.entries(song.notes)) {
    for (const barId of barIds) {
      const notes = notesByBarId[barId];
      if (!notes?.some((note) => note.repeatIndex >= firstRepeatIndex)) continue;
      writeBarNotes(
        draft,
        trackId,
        barId,
        notes.filter((note) => note.repeatIndex < firstRepeatIndex),
      );
    }
  }
}

export function removeBarRecords(draft: Song, song: Song, barIds: readonly string[]): void {
  removeBarNotes(draft, song, barIds, 0);
  for (const barId of barIds) delete draft.bars[barId];
}
