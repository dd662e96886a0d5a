import { PIANO, type Instrument } from '../src/music/instruments';
import { applyEdit } from '../src/song/applyEdit';
import { changeNotes } from '../src/song/edits/noteEdits';
import type { SongEdit } from '../src/song/edits/songEdit';
import { addTrack } from '../src/song/edits/trackEdits';
import type { Song } from '../src/song/song';
import { createTestId } from './createTestSong';

export function applyEdits(song: Song, ...edits: SongEdit[]): Song {
  return edits.reduce((editedSong, edit) => applyEdit(editedSong, edit).song, song);
}

/** Adds a recorded track whose id is `trackId`, with notes given as `[tick, pitch, duration?]`. */
export function addTestTrack(
  song: Song,
  trackId: string,
  notes: number[][],
  instrument: Instrument = PIANO,
): Song {
  const addedNotes = notes.map(([tick = 0, pitch = 60, duration = 240]) => ({
    id: createTestId(),
    tick,
    pitch,
    duration,
    velocity: 90,
  }));
  return applyEdits(
    song,
    addTrack(trackId, trackId, instrument, 0),
    changeNotes(trackId, { addedNotes }),
  );
}
