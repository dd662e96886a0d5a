import { Note } from 'tonal';
import { modulo, toPitchClass, type Pitch, type PitchClass } from './units';

/** A pitch class with its spelling. */
export interface SpelledNote {
  pitchClass: PitchClass;
  /** Index in `NOTE_LETTERS`. */
  letter: number;
}

export const NOTE_LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;

const NATURAL_PITCH_CLASSES = NOTE_LETTERS.map((letter) => Note.chroma(letter));

const SYMBOL_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/♭/g, 'b'],
  [/♯/g, '#'],
  [/[Δ∆△]/g, '^'],
  [/[øØ]/g, 'h'],
  [/°/g, 'o'],
  [/[−–—]/g, '-'],
  [/[\s\uFE0E\uFE0F]/g, ''],
];

/** Replaces musical glyphs, superscripts and full-width forms with ASCII, and removes spaces. */
export function normalizeSymbol(text: string): string {
  return SYMBOL_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKC'),
  );
}

/** Replaces the ASCII accidentals of a note name, key name or chord symbol with ♭ and ♯. */
export function toAccidentalGlyphs(symbol: string): string {
  return symbol.replace(/b/g, '♭').replace(/#/g, '♯');
}

/** Parses a letter in either case with at most one ASCII accidental. */
export function parseNoteName(name: string): SpelledNote | null {
  if (!/^[A-Ga-g][b#]?$/.test(name)) return null;
  const note = Note.get(name);
  return { pitchClass: note.chroma, letter: note.step };
}

/** The ASCII name of `note`. A double accidental becomes the nearest simpler spelling. */
export function formatNoteName({ pitchClass, letter }: SpelledNote): string {
  const letterIndex = modulo(letter, 7);
  const alteration = toPitchClass(pitchClass - (NATURAL_PITCH_CLASSES[letterIndex] ?? 0) + 6) - 6;
  if (Math.abs(alteration) > 1) {
    return Note.pitchClass((alteration > 0 ? Note.fromMidiSharps : Note.fromMidi)(60 + pitchClass));
  }
  return `${NOTE_LETTERS[letterIndex]}${['b', '', '#'][alteration + 1]}`;
}

/** The name of a pitch with its octave, such as `C♯4` for 61. */
export function formatPitch(pitch: Pitch): string {
  return toAccidentalGlyphs(Note.fromMidiSharps(pitch));
}
