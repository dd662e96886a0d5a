import { listShapePitches } from '../../../arranger/guitarFingering';
import { getGuitarShape } from '../../../arranger/guitarShapes';
import { getChordPitchClasses, parseChord } from '../../../music/chord';
import { BASIC_QUALITIES, FURTHER_QUALITIES } from '../../../music/chordQuality';
import { C_MAJOR } from '../../../music/key';
import { listPianoKeys, PIANO_KEY_COUNT } from '../pianoKeys';

const CHORDS = [...BASIC_QUALITIES, ...FURTHER_QUALITIES].flatMap((quality) =>
  Array.from({ length: 12 }, (_, root) => ({
    root,
    rootStep: 0,
    quality,
    bass: null,
    bassStep: null,
  })),
);

test('every guitar diagram has only chord tones', () => {
  const mismatchedChords = CHORDS.filter((chord) =>
    listShapePitches(getGuitarShape(chord, C_MAJOR).frets).some(
      (pitch) => !getChordPitchClasses(chord, C_MAJOR).includes(pitch % 12),
    ),
  );
  expect(mismatchedChords).toEqual([]);
});

test('every guitar diagram needs at most four fingers, each on one fret, within four frets', () => {
  for (const chord of CHORDS) {
    const { frets, fingers } = getGuitarShape(chord, C_MAJOR);
    const stops = frets.flatMap((fret, index) => (fret ? [{ fret, finger: fingers[index]! }] : []));
    const stoppedFrets = stops.map(({ fret }) => fret);
    expect(stops.filter(({ finger }) => ![1, 2, 3, 4].includes(finger))).toEqual([]);
    expect(new Set(stops.map(({ fret, finger }) => `${finger}:${fret}`)).size).toBe(
      new Set(stops.map(({ finger }) => finger)).size,
    );
    expect(Math.max(...stoppedFrets) - Math.min(...stoppedFrets)).toBeLessThan(4);
  }
});

test('every piano diagram shows each chord tone once, with the root lowest', () => {
  for (const chord of CHORDS) {
    const keys = listPianoKeys(chord, C_MAJOR);
    expect(keys.map((key) => key % 12).sort()).toEqual(getChordPitchClasses(chord, C_MAJOR).sort());
    expect(Math.min(...keys)).toBe(chord.root);
    expect(Math.max(...keys)).toBeLessThan(PIANO_KEY_COUNT);
  }
});

test('a piano diagram puts a slash note lowest and a ninth an octave up', () => {
  expect(listPianoKeys(parseChord('C/E', C_MAJOR)!, C_MAJOR)).toEqual([4, 7, 12]);
  expect(listPianoKeys(parseChord('C9', C_MAJOR)!, C_MAJOR)).toEqual([0, 4, 7, 10, 14]);
});
