import { createTestSong, formatChart } from '../../../test/createTestSong';
import { addTestTrack, applyEdits } from '../../../test/editTestSong';
import { createKey } from '../../music/key';
import { describeSongLosses } from '../meterLosses';
import { copyBars } from '../edits/barEdits';
import { setStyle, setTempo, transposeSong, updateDetails } from '../edits/detailEdits';
import { changeNotes } from '../edits/noteEdits';
import { setTimeSignature } from '../edits/timeSignatureEdits';
import { setTrackInstrument } from '../edits/trackEdits';
import { countSongNotes, countTrackNotes } from '../noteSummary';
import { listSongNotes } from '../recordedNotes';

const DRUM_KIT = { program: 0, isDrumKit: true };
const song = addTestTrack(
  addTestTrack(createTestSong('C | Am | Bb'), 'melody', [
    [480, 60],
    [1440, 62],
  ]),
  'drums',
  [[0, 36]],
  DRUM_KIT,
);
const listPitches = (editedSong, trackId) =>
  listSongNotes(editedSong, trackId).map(({ pitch }) => pitch);

describe('transposeSong', () => {
  const transposedSong = applyEdits(song, transposeSong(-3));

  it('moves the chords', () => {
    expect(formatChart(transposedSong)).toBe('A | F#m | G');
  });

  it('moves pitched recordings', () => {
    expect(listPitches(transposedSong, 'melody')).toEqual([57, 59]);
  });

  it('leaves drums', () => {
    expect(listPitches(transposedSong, 'drums')).toEqual([36]);
  });

  it('keeps the sounding pitches of a track that then becomes a drum track', () => {
    expect(
      listPitches(applyEdits(transposedSong, setTrackInstrument('melody', DRUM_KIT)), 'melody'),
    ).toEqual([57, 59]);
  });
});

it('correcting the key changes no chord and no pitch', () => {
  const correctedSong = applyEdits(song, updateDetails({ key: createKey(2, 'minor') }));
  expect([
    correctedSong.key,
    formatChart(correctedSong),
    listPitches(correctedSong, 'melody'),
  ]).toEqual([2, 'C | Am | Bb', [60, 62]]);
});

it.each([29, 301, NaN])('setTempo refuses %d', (tempo) => {
  expect(() => applyEdits(song, setTempo(tempo))).toThrow('from 30 to 300');
});

describe('setTimeSignature', () => {
  it.each([
    ['F G', '6/8', 'F G'],
    ['F G', '5/4', 'F G'],
    ['F . . G', '3/4', 'F G'],
    ['F G . .', '5/4', 'F G . . .'],
    ['C Dm Em F', '3/4', 'C Dm Em'],
  ])('writes "%s" in %s as "%s"', (bar, timeSig, expected) => {
    expect(formatChart(applyEdits(createTestSong(bar), setTimeSignature(timeSig)))).toBe(expected);
  });

  it('keeps notes on their beats in compound time', () => {
    const notes = listSongNotes(applyEdits(song, setTimeSignature('12/8')), 'melody');
    expect(notes.map(({ tick }) => tick)).toEqual([720, 2160]);
  });

  it('rewrites no note', () => {
    expect(applyEdits(song, setTimeSignature('6/8')).notes).toBe(song.notes);
  });

  it('does not bring dropped notes back in a longer time signature', () => {
    const restoredSong = applyEdits(song, setTimeSignature('3/4'), setTimeSignature('4/4'));
    expect(listPitches(restoredSong, 'melody')).toEqual([60]);
  });

  it('does not count dropped notes', () => {
    const waltzSong = applyEdits(song, setTimeSignature('3/4'));
    expect([countSongNotes(waltzSong), countTrackNotes(waltzSong, 'melody')]).toEqual([2, 1]);
  });

  it('does not copy dropped notes', () => {
    const waltzSong = applyEdits(song, setTimeSignature('3/4'));
    const { bars } = copyBars(waltzSong, Object.keys(song.bars));
    expect(bars[0].notesByTrackId.melody.map(({ pitch }) => pitch)).toEqual([60]);
  });

  it('keeps the earlier notes of a bar on their beats when a note is added to it', () => {
    const addedNotes = [{ id: 'added', tick: 100, duration: 100, pitch: 70, velocity: 90 }];
    const editedSong = applyEdits(
      song,
      setTimeSignature('6/8'),
      changeNotes('melody', { addedNotes }),
    );
    expect(listSongNotes(editedSong, 'melody')).toMatchObject([
      { tick: 100, duration: 100 },
      { tick: 720, duration: 360 },
    ]);
  });

  it('counts what would be dropped', () => {
    const fullSong = addTestTrack(createTestSong('C Dm Em F | G'), 'melody', [
      [0, 60],
      [1440, 62],
    ]);
    expect(describeSongLosses(fullSong, '3/4')).toBe('1 chord and 1 recorded note');
  });
});

describe('setStyle', () => {
  const waltz = { id: 'country-waltz', tempo: 108, timeSig: '3/4' };

  it('keeps the timing of a song with chords', () => {
    expect(applyEdits(song, setStyle(waltz))).toMatchObject({
      styleId: waltz.id,
      tempo: 120,
      timeSig: '4/4',
    });
  });

  it("gives an empty song the style's timing", () => {
    expect(applyEdits(createTestSong('% | %'), setStyle(waltz))).toMatchObject({
      tempo: 108,
      timeSig: '3/4',
    });
  });
});
