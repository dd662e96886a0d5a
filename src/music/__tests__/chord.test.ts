import { readFileSync } from 'node:fs';
import { formatChord, getChordPitchClasses, parseChord, rebaseChord } from '../chord';
import { BASIC_QUALITIES, FURTHER_QUALITIES, parseQuality } from '../chordQuality';
import { C_MAJOR, createKey } from '../key';

const spellings = readFileSync('test/fixtures/chord-spellings.tsv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'));

const ROOTS = ['C', 'C#', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B', 'Cb'];

function transposeSymbols(symbols, semitones) {
  return symbols
    .split(' ')
    .map((symbol) => formatChord(parseChord(symbol, C_MAJOR), createKey(semitones, 'major')))
    .join(' ');
}

describe('parseChord', () => {
  it.each(spellings)('reads %s as semitones %s', (symbol, semitones) => {
    const pitchClasses = getChordPitchClasses(parseChord(symbol, C_MAJOR), C_MAJOR);
    expect(pitchClasses.sort((first, second) => first - second).join(' ')).toBe(semitones);
  });

  it('reads back every spelling that formatChord writes, on every root', () => {
    for (const [symbol] of spellings) {
      for (const root of ROOTS) {
        const chord = parseChord(`${root}${symbol.slice(1)}`, C_MAJOR);
        expect(parseChord(formatChord(chord, C_MAJOR), C_MAJOR)).toEqual(chord);
      }
    }
  });

  it.each([
    ['B♭Δ7', 'Bbmaj7'],
    ['F♯ø', 'F#m7b5'],
    ['C°7', 'Cdim7'],
    ['bbm7', 'Bbm7'],
    ['am/g', 'Am/G'],
    ['Ｃｍ７', 'Cm7'],
    ['G⁷', 'G7'],
    ['Cm(maj7)', 'CmMaj7'],
    ['Cm/maj7', 'CmMaj7'],
    ['C7(b9,#11)', 'C7b9#11'],
    ['Cm7(11)', 'Cm7add11'],
    ['C7-9', 'C7b9'],
    ['Csus7', 'C7sus4'],
    ['Calt', 'C7alt'],
    ['CMAJ7', 'Cmaj7'],
    ['CMb5', 'C(b5)'],
    ['A7M', 'Amaj7'],
    ['A7M(9)', 'Amaj7add9'],
    ['Am(7M)', 'AmMaj7'],
    ['Am(#7)', 'AmMaj7'],
    ['Aj7', 'Amaj7'],
    ['Adom7', 'A7'],
    ['E7/9', 'E7add9'],
    ['E7/b9', 'E7b9'],
    ['E7/9-', 'E7b9'],
    ['E7/13/G#', 'E7add13/G#'],
    ['E7/B', 'E7/B'],
    ['E7(9,13)', 'E7add9add13'],
    ['E7(b9/b13)', 'E7b9b13'],
    ['Bm7/5-', 'Bm7b5'],
    ['Bm7(5b)', 'Bm7b5'],
    ['G7/4', 'G7sus4'],
    ['G4/7', 'G7sus4'],
    ['Gm7/4', 'Gm7add4'],
    ['Gsus9', 'G9sus4'],
    ['Gsus7b9', 'G7sus4b9'],
    ['G2sus', 'Gsus2'],
    ['C(9)', 'Cadd9'],
    ['Cm(9)', 'Cmadd9'],
    ['C9/6', 'C6/9'],
    ['C5+', 'Caug'],
    ['Cmaj7#4', 'Cmaj7#11'],
    ['C(no3rd)', 'Cno3'],
  ])('writes %s as %s', (symbol, expected) => {
    expect(formatChord(parseChord(symbol, C_MAJOR), C_MAJOR)).toBe(expected);
  });

  it.each([
    '',
    'H7',
    'Cfoo',
    'C/',
    'C/H',
    'C/7',
    'C8',
    'Cm5',
    'day',
    'Cadd',
    `C${'b9'.repeat(20)}`,
  ])('refuses "%s"', (symbol) => {
    expect(parseChord(symbol, C_MAJOR)).toBeNull();
  });

  it('keeps the typed spelling in every key', () => {
    for (let tonic = 0; tonic < 12; tonic++) {
      const key = createKey(tonic, 'major');
      expect(ROOTS.map((root) => formatChord(parseChord(root, key), key))).toEqual(ROOTS);
    }
  });
});

it.each([...BASIC_QUALITIES, ...FURTHER_QUALITIES])('entry quality %s is canonical', (quality) => {
  expect(parseQuality(quality)).toBe(quality);
});

describe('transposition', () => {
  it('moves slash notes', () => {
    expect(transposeSymbols('Cm/eb Cmi/G', 2)).toBe('Dm/F Dm/A');
  });

  it('spells chords for the new key', () => {
    expect(transposeSymbols('C Am Bb', 9)).toBe('A F#m G');
  });

  it('keeps qualities that look like slash chords or note names', () => {
    expect(transposeSymbols('C6/9 C6/9/E Fadd9 Faug AmM7', 2)).toBe(
      'D6/9 D6/9/F# Gadd9 Gaug BmMaj7',
    );
  });

  it('simplifies a double flat', () => {
    expect(transposeSymbols('Ab', 1)).toBe('A');
  });
});

it('rebaseChord keeps the concert symbol', () => {
  const newKey = createKey(3, 'minor');
  const chord = rebaseChord(parseChord('F#m7/C#', C_MAJOR), C_MAJOR, newKey);
  expect(formatChord(chord, newKey)).toBe('F#m7/C#');
});
