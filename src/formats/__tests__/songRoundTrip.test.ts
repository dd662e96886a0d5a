import fc from 'fast-check';
import { arbitraryEdit } from '../../../test/arbitraryEdit';
import { createTestSong, formatChart } from '../../../test/createTestSong';
import { applyEdits } from '../../../test/editTestSong';
import { readTestSong } from '../../../test/readTestSong';
import { arrangeBars } from '../../arranger/arrangeBars';
import { EditRefusedError } from '../../song/edits/songEdit';
import { MAX_NOTE_COUNT, MAX_TRACK_COUNT } from '../../song/limits';
import { listSongNotes } from '../../song/recordedNotes';
import { listSections, SECTION_TYPES } from '../../song/song';
import { MAX_STYLE_NOTE_COUNT } from '../../song/styleLimits';
import { getSongTicks, getTimeline } from '../../song/timeline';
import { listTracks } from '../../song/tracks';
import { listDemoSongs } from '../demos';
import { writeSongJson } from '../json/writeSongJson';
import { MAX_FILE_BYTES } from '../readSong';
import { findBuiltInStyle, listBuiltInStyles } from '../style/builtInStyles';
import { runTask } from '../task';

const STYLE = findBuiltInStyle('campfire-pop');

const exportSong = (song, userStyle = null) => runTask(writeSongJson(song, userStyle));

/** Everything about a song but its ids and dates. */
function describeSong(song) {
  const { title, styleId, key, keyLetter, mode, tempo, timeSig, partSettings } = song;
  return {
    ...{ title, styleId, key, keyLetter, mode, tempo, timeSig, partSettings },
    chart: formatChart(song),
    sections: listSections(song).map(({ type, label, repeatCount }) => [type, label, repeatCount]),
    tracks: listTracks(song, STYLE).map((track) => ({ ...track, id: null })),
    notes: song.trackOrder.map((trackId) =>
      listSongNotes(song, trackId)
        .map((note) => [note.tick, note.duration, note.pitch, note.velocity].join())
        .sort(),
    ),
  };
}

function listPlayedNotes(song, style = STYLE) {
  const trackIds = listTracks(song, style).map(({ id }) => id);
  const context = { song, style, loop: null, loopIteration: 0, jump: null };
  return arrangeBars(context, { startBar: 0, endBar: getTimeline(song).barCount })
    .map(({ trackId, tick, duration, pitch, velocity }) =>
      [trackIds.indexOf(trackId), tick, duration, pitch, velocity].join(),
    )
    .sort();
}

function applyUnlessRefused(song, buildEdit) {
  try {
    return applyEdits(song, buildEdit(song));
  } catch (error) {
    if (error instanceof EditRefusedError) return song;
    throw error;
  }
}

describe('a song exported as JSON and imported', () => {
  it('is the same song and plays the same notes, after any edits', () => {
    const title = fc.string({ unit: 'binary', maxLength: 20 }).map((text) => `"${text}\\`);
    const property = fc.property(
      fc.array(arbitraryEdit, { maxLength: 30, size: 'max' }),
      title,
      fc.nat(),
      (edits, title, seed) => {
        const startSong = createTestSong([
          { type: 'intro', bars: '% | C6/9/E' },
          { repeatCount: 2, bars: 'F#m7b5 . . B7 | N.C. | . Eb/Bb' },
        ]);
        const editedSong = edits.reduce(applyUnlessRefused, startSong);
        const trackIds = listTracks(editedSong, STYLE).map(({ id }) => id);
        const song = {
          ...editedSong,
          title,
          mutedTrackIds: trackIds.filter((_, index) => (seed >> index) & 1),
          soloedTrackIds: trackIds.filter((_, index) => (seed >> (index + 8)) & 1),
        };
        const imported = readTestSong(exportSong(song));
        expect(imported.warnings).toEqual([]);
        expect(describeSong(imported.song)).toEqual(describeSong(song));
        expect(listPlayedNotes(imported.song)).toEqual(listPlayedNotes(song));
      },
    );
    fc.assert(property, { seed: 9, numRuns: 100 });
  });

  it('is the same song for every demo', () => {
    for (const demo of listDemoSongs()) {
      expect(describeSong(readTestSong(exportSong(demo)).song)).toEqual(describeSong(demo));
    }
  });

  it.each(listBuiltInStyles().map(({ id }) => id))(
    'restores a user style copied from %s',
    (baseStyleId) => {
      const style = {
        ...findBuiltInStyle(baseStyleId),
        name: 'Mine',
        isPro: true,
        isUser: true,
        baseStyleId,
      };
      const { song, userStyle } = readTestSong(
        exportSong(createTestSong('C', { styleId: 'own' }), style),
      );
      expect(JSON.parse(JSON.stringify(userStyle))).toEqual({ ...style, id: song.styleId });
    },
  );

  it('fits the size limit and is the same song at every limit', () => {
    const bars = new Array(32).fill('F#mMaj7#11/C# Bb13sus4b9/Ab C#m7b5b9/G# Ebmaj13#11/Bb');
    const sections = new Array(128).fill({ type: 'chorus', label: '間'.repeat(30), bars });
    const emptySong = readTestSong({ title: '夜'.repeat(60), timeSig: '12/8', sections }).song;
    const songTicks = getSongTicks(emptySong);
    const tracks = Array.from({ length: MAX_TRACK_COUNT }, (_, trackIndex) => ({
      part: '旋'.repeat(30),
      notes: Array.from(
        { length: Math.floor((MAX_NOTE_COUNT + trackIndex) / MAX_TRACK_COUNT) },
        (_, index) => [songTicks - 1 - index * 60, 1_000_000, 127, 127],
      ),
    }));
    const { song } = readTestSong(
      JSON.stringify({ title: emptySong.title, timeSig: '12/8', sections, tracks }),
    );
    const note = {
      tick: 15_000,
      duration: 1920,
      pitch: 100,
      velocity: 100,
      role: 'approach',
      variation: 'change',
      isOptional: true,
      isLate: true,
    };
    const pattern = {
      barCount: 8,
      notes: new Array(MAX_STYLE_NOTE_COUNT / SECTION_TYPES.length).fill(note),
    };
    const part = {
      ...STYLE.parts[0],
      patterns: Object.fromEntries(SECTION_TYPES.map((type) => [type, pattern])),
    };

    expect(Buffer.byteLength(exportSong(song, { ...STYLE, parts: [part] }))).toBeLessThanOrEqual(
      MAX_FILE_BYTES,
    );
    const importedSong = readTestSong(exportSong(song)).song;
    expect(describeSong(importedSong)).toEqual(describeSong(song));
  }, 60_000);
});
