import {
  formatNoteName,
  normalizeSymbol,
  parseNoteName,
  toAccidentalGlyphs,
  type SpelledNote,
} from './noteName';
import { toPitchClass } from './units';

export type Mode = 'major' | 'minor';

export interface Key extends SpelledNote {
  mode: Mode;
}

/** Semitones above the tonic of each scale degree. */
export const MODE_SCALES: Record<Mode, readonly number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
};

/** The usual letter of each tonic: C Db D Eb E F F# G Ab A Bb B, with C#m and G#m in minor. */
const TONIC_LETTERS: Record<Mode, readonly number[]> = {
  major: [0, 1, 1, 2, 2, 3, 3, 4, 5, 5, 6, 6],
  minor: [0, 0, 1, 2, 2, 3, 3, 4, 4, 5, 6, 6],
};

/** The key on `semitones` above C, in its usual spelling. */
export function createKey(semitones: number, mode: Mode): Key {
  const pitchClass = toPitchClass(semitones);
  return { pitchClass, letter: TONIC_LETTERS[mode][pitchClass] ?? 0, mode };
}

export const C_MAJOR = createKey(0, 'major');

export function transposeKey(key: Key, semitones: number): Key {
  return toPitchClass(semitones) === 0 ? key : createKey(key.pitchClass + semitones, key.mode);
}

/** Parses `Bb`, `F#m` or `e♭ minor`. `mode` is `null` when the text names only the tonic. */
export function parseKeyName(text: string): { tonic: SpelledNote; mode: Mode | null } | null {
  const match = /^([a-g])(b|#|-?flat|-?sharp)?(m|mi|min|minor|-|maj|major)?$/i.exec(
    normalizeSymbol(text),
  );
  if (!match) return null;
  const [, letter, accidental = '', suffix] = match;
  const sign = /#|sharp/i.test(accidental) ? '#' : accidental && 'b';
  const tonic = parseNoteName(`${letter}${sign}`);
  if (!tonic) return null;
  if (suffix === undefined) return { tonic, mode: null };
  return { tonic, mode: suffix === 'M' || /^maj/i.test(suffix) ? 'major' : 'minor' };
}

/** `Bb` or `F#m`, in ASCII. */
export function formatKeyName(key: Key): string {
  return `${formatNoteName(key)}${key.mode === 'minor' ? 'm' : ''}`;
}

/** `B♭ major` or `F♯ minor`. */
export function describeKey(key: Key): string {
  return `${toAccidentalGlyphs(formatNoteName(key))} ${key.mode}`;
}
