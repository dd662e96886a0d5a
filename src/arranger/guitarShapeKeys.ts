import type { ChordQuality } from '../music/chordQuality';
import { toPitchClass } from '../music/units';

/** A shape sounds at least this many of its chord's most important tones. */
export const REQUIRED_TONE_COUNT = 3;

/** The table's key for a common chord. `bassInterval` is in semitones above the root. */
export function getChordShapeKey(quality: ChordQuality, bassInterval: number): string {
  return bassInterval === 0 ? quality : `${quality} over ${bassInterval}`;
}

/** The table's key for any tones over a bass note: their distinct intervals above it. */
export function getIntervalShapeKey(tones: readonly number[], bass: number): string {
  const intervals = new Set([0, ...tones.map((tone) => toPitchClass(tone - bass))]);
  return [...intervals].sort((low, high) => low - high).join('-');
}
