import fc from 'fast-check';
import { arbitraryEdit } from '../../../test/arbitraryEdit';
import { createTestSong } from '../../../test/createTestSong';
import { addTestTrack, applyEdits } from '../../../test/editTestSong';
import { EditRefusedError } from '../edits/songEdit';
import { countSongNotes, getDurationBound } from '../noteSummary';
import { listSongNotes } from '../recordedNotes';

const firstSong = addTestTrack(createTestSong('C | Am | F | G'), 'melody', [
  [0, 60, 900],
  [1500, 62, 5000],
  [2400, 64, 1001],
]);

/** Runs `check` on the song after each of a random series of edits. */
function assertAfterEveryEdit(check) {
  const property = fc.property(fc.array(arbitraryEdit, { maxLength: 40, size: 'max' }), (edits) => {
    let song = firstSong;
    for (const buildEdit of edits) {
      try {
        song = applyEdits(song, buildEdit(song));
      } catch (error) {
        if (!(error instanceof EditRefusedError)) throw error;
      }
      check(song);
    }
  });
  fc.assert(property, { seed: 3, numRuns: 100 });
}

it('countSongNotes counts exactly the notes that play', () => {
  assertAfterEveryEdit((song) => {
    const notes = song.trackOrder.flatMap((trackId) => listSongNotes(song, trackId));
    expect(countSongNotes(song)).toBe(notes.length);
  });
});

it('no note of a track is longer than getDurationBound', () => {
  assertAfterEveryEdit((song) => {
    for (const trackId of song.trackOrder) {
      const durations = listSongNotes(song, trackId).map(({ duration }) => duration);
      expect(Math.max(...durations)).toBeLessThanOrEqual(getDurationBound(song, trackId));
    }
  });
});
