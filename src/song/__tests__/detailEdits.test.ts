import { createTestSong, formatChart } from '../../../test/createTestSong';
import { addTestTrack, applyEdits } from '../../../test/editTestSong';
import { createKey } from '../../music/key';
import { describeMeterLosses } from '../describeMeterLosses';
import { copyBars } from '../edits/barEdits';
import { setStyle, setTempo, transposeSong, updateDetails } from '../edits/detailEdits';
import { setTimeSignature } from '../edits/timeSignatureEdits';
import { setTrackInstrument } from '../edits/trackEdits';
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

  it('counts what would be dropped', () => {
    const fullSong = addTestTrack(createTestSong('C Dm Em F | G'), 'melody', [
      [0, 60],
      [1440, 62],
    ]);
    const bars = copyBars(fullSong, Object.keys(fullSong.bars));
    expect(describeMeterLosses(bars, '3/4')).toBe('1 chord and 1 recorded note');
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
