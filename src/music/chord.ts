import { getQualityTones, parseQuality, type ChordQuality } from './chordQuality';
import type { Key } from './key';
import { formatNoteName, normalizeSymbol, parseNoteName, type SpelledNote } from './noteName';
import { modulo, toPitchClass, type PitchClass } from './units';

/** A chord relative to a key, so that transposing a song changes no chord. */
export interface Chord {
  /** Semitones above the tonic, 0–11. */
  root: number;
  /** Letters above the tonic, 0–6, which keeps the spelling. */
  rootStep: number;
  quality: ChordQuality;
  /** The slash note, in the units of `root` and `rootStep`. Both are `null` without one. */
  bass: number | null;
  bassStep: number | null;
}

/** A chord at concert pitch. */
export interface AbsoluteChord {
  root: SpelledNote;
  quality: ChordQuality;
  bass: SpelledNote | null;
}

export const MAX_CHORD_SYMBOL_LENGTH = 32;

export function toRelativeChord({ root, quality, bass }: AbsoluteChord, key: Key): Chord {
  return {
    root: toPitchClass(root.pitchClass - key.pitchClass),
    rootStep: modulo(root.letter - key.letter, 7),
    quality,
    bass: bass && toPitchClass(bass.pitchClass - key.pitchClass),
    bassStep: bass && modulo(bass.letter - key.letter, 7),
  };
}

export function toAbsoluteChord(chord: Chord, key: Key): AbsoluteChord {
  const toNote = (semitones: number, step: number): SpelledNote => ({
    pitchClass: toPitchClass(key.pitchClass + semitones),
    letter: modulo(key.letter + step, 7),
  });
  return {
    root: toNote(chord.root, chord.rootStep),
    quality: chord.quality,
    bass: chord.bass === null ? null : toNote(chord.bass, chord.bassStep ?? 0),
  };
}

/** The chord that sounds and reads in `newKey` as `chord` does in `oldKey`. */
export function rebaseChord(chord: Chord, oldKey: Key, newKey: Key): Chord {
  return toRelativeChord(toAbsoluteChord(chord, oldKey), newKey);
}

/** Parses a concert-pitch symbol such as `f♯ø7/A`. Returns `null` for an unknown chord. */
export function parseChord(symbol: string, key: Key): Chord | null {
  if (symbol.length > MAX_CHORD_SYMBOL_LENGTH) return null;
  const match = /^([A-Ga-g][b#]?)(.*?)(?:\/([A-Ga-g][b#]?))?$/.exec(normalizeSymbol(symbol));
  if (!match) return null;
  const [, rootName = '', qualityText = '', bassName = ''] = match;
  const root = parseNoteName(rootName);
  const quality = qualityText.endsWith('/') ? null : parseQuality(qualityText);
  if (!root || !quality) return null;
  return toRelativeChord({ root, quality, bass: parseNoteName(bassName) }, key);
}

/** The ASCII parts of a chord's symbol. `suffix` is empty for a major triad. */
export function spellChord(
  chord: Chord,
  key: Key,
): { root: string; suffix: string; bass: string | null } {
  const { root, quality, bass } = toAbsoluteChord(chord, key);
  return {
    root: formatNoteName(root),
    suffix: quality === 'maj' ? '' : quality,
    bass: bass && formatNoteName(bass),
  };
}

/** The concert-pitch ASCII symbol, such as `F#m7b5/A`, which `parseChord` reads back. */
export function formatChord(chord: Chord, key: Key): string {
  const { root, suffix, bass } = spellChord(chord, key);
  return bass ? `${root}${suffix}/${bass}` : `${root}${suffix}`;
}

/** The concert pitch classes of the chord's tones, root first, without the slash note. */
export function getChordPitchClasses(chord: Chord, key: Key): PitchClass[] {
  return getQualityTones(chord.quality).map((tone) =>
    toPitchClass(key.pitchClass + chord.root + tone.semitones),
  );
}

/** True when both sound the same, whatever their spelling. `null` stands for N.C. */
export function isSameChord(first: Chord | null, second: Chord | null): boolean {
  if (first === null || second === null) return first === second;
  return (
    first.root === second.root && first.quality === second.quality && first.bass === second.bass
  );
}
