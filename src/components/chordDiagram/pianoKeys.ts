import { getChordPitchClasses, type Chord } from '../../music/chord';
import { getQualityTones } from '../../music/chordQuality';
import type { Key } from '../../music/key';
import { moveIntoRange, toPitchClass } from '../../music/units';

/** Two octaves from C. */
export const PIANO_KEY_COUNT = 24;

/**
 * The keys that spell `chord`, as semitones above the diagram's lowest C, lowest first. The bass
 * note is lowest, and extensions lie an octave up where there is room.
 */
export function listPianoKeys(chord: Chord, key: Key): number[] {
  const bassKey = toPitchClass(key.pitchClass + (chord.bass ?? chord.root));
  const tones = getQualityTones(chord.quality);
  const upperKeys = getChordPitchClasses(chord, key).flatMap((pitchClass, index) => {
    const interval = toPitchClass(pitchClass - bassKey);
    const isExtension = (tones[index]?.degree ?? 1) > 7;
    const pianoKey = bassKey + interval + (isExtension ? 12 : 0);
    return interval === 0 ? [] : [moveIntoRange(pianoKey, 0, PIANO_KEY_COUNT - 1)];
  });
  return [bassKey, ...upperKeys.sort((first, second) => first - second)];
}
