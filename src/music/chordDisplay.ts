import { spellChord, type Chord } from './chord';
import { MODE_SCALES, transposeKey, type Key } from './key';
import { toAccidentalGlyphs } from './noteName';
import { modulo, toPitchClass } from './units';

// prettier-ignore
export const CHORD_NOTATIONS = ['concert', 'bFlat', 'eFlat', 'f', 'capo', 'roman', 'nashville'] as const;

export type ChordNotation = (typeof CHORD_NOTATIONS)[number];

export const MAX_CAPO_FRET = 9;

/** How chords are written on screen. It never changes what sounds. */
export interface ChordDisplay {
  notation: ChordNotation;
  /** 1 to `MAX_CAPO_FRET`. It applies only to the `capo` notation. */
  capoFret: number;
}

/** The parts of a chord symbol, with ♭ and ♯ glyphs. An absent part is empty. */
export interface ChordSpelling {
  root: string;
  /** `m`, which is set smaller on the baseline. */
  minorMark: string;
  /** The rest of the quality, which is set raised. */
  extension: string;
  bass: string;
}

export const CONCERT_DISPLAY: ChordDisplay = { notation: 'concert', capoFret: 2 };

/** Semitones by which each instrument's written pitch lies above concert pitch. */
const INSTRUMENT_OFFSETS: Partial<Record<ChordNotation, number>> = { bFlat: 2, eFlat: 9, f: 7 };

const NOTATION_NAMES: Record<ChordNotation, string> = {
  concert: 'Concert pitch',
  bFlat: 'B♭ instrument',
  eFlat: 'E♭ instrument',
  f: 'F instrument',
  capo: 'Capo',
  roman: 'Roman numerals',
  nashville: 'Nashville numbers',
};

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

export function getNotationName(notation: ChordNotation): string {
  return NOTATION_NAMES[notation];
}

export function describeChordDisplay({ notation, capoFret }: ChordDisplay): string {
  return notation === 'capo' ? `Capo ${capoFret}` : NOTATION_NAMES[notation];
}

/** The key in which letter names are read and entered. Numerals leave it at concert pitch. */
export function getWrittenKey(concertKey: Key, { notation, capoFret }: ChordDisplay): Key {
  const offset = notation === 'capo' ? -capoFret : (INSTRUMENT_OFFSETS[notation] ?? 0);
  return transposeKey(concertKey, offset);
}

/** Names a note by its degree in the tonic's major scale, in minor keys too: `♭` and index 2. */
function findDegree(semitones: number, step: number): { accidental: string; index: number } {
  const index = modulo(step, 7);
  const alteration = toPitchClass(semitones - (MODE_SCALES.major[index] ?? 0) + 6) - 6;
  if (Math.abs(alteration) > 1) return findDegree(semitones, index + Math.sign(alteration));
  return { accidental: ['♭', '', '♯'][alteration + 1] ?? '', index };
}

function formatDegreeNumber(semitones: number, step: number): string {
  const { accidental, index } = findDegree(semitones, step);
  return `${accidental}${index + 1}`;
}

function splitQuality(quality: string): Pick<ChordSpelling, 'minorMark' | 'extension'> {
  const minorMark = /^m(?!aj)/.test(quality) ? 'm' : '';
  const extension = quality === 'maj' ? '' : quality.slice(minorMark.length);
  return { minorMark, extension: toAccidentalGlyphs(extension).replace('dim', '°') };
}

/** Spells `chord` of a song that sounds in `concertKey`. */
export function spellDisplayedChord(
  chord: Chord,
  concertKey: Key,
  display: ChordDisplay,
): ChordSpelling {
  const { minorMark, extension } = splitQuality(chord.quality);
  if (display.notation !== 'roman' && display.notation !== 'nashville') {
    const { root, bass } = spellChord(chord, getWrittenKey(concertKey, display));
    return {
      root: toAccidentalGlyphs(root),
      minorMark,
      extension,
      bass: toAccidentalGlyphs(bass ?? ''),
    };
  }

  // The bass is an Arabic number in both notations, because V/V would read as a secondary dominant.
  const bass = chord.bass === null ? '' : formatDegreeNumber(chord.bass, chord.bassStep ?? 0);
  if (display.notation === 'nashville') {
    return { root: formatDegreeNumber(chord.root, chord.rootStep), minorMark, extension, bass };
  }
  const { accidental, index } = findDegree(chord.root, chord.rootStep);
  const numeral = `${accidental}${ROMAN_NUMERALS[index]}`;
  const hasMinorThird = minorMark !== '' || extension.startsWith('°');
  return { root: hasMinorThird ? numeral.toLowerCase() : numeral, minorMark: '', extension, bass };
}

/** The symbol on one line, such as `F♯m7/A`. */
export function formatSpelling({ root, minorMark, extension, bass }: ChordSpelling): string {
  return `${root}${minorMark}${extension}${bass && `/${bass}`}`;
}
