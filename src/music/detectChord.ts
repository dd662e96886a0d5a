import type { Chord } from './chord';
import { BASIC_QUALITIES, FURTHER_QUALITIES, getQualityTones } from './chordQuality';
import type { Key } from './key';
import { toPitchClass, type Pitch } from './units';

/** The usual spelling of each semitone above a tonic: 1 ♭2 2 ♭3 3 4 ♯4 5 ♭6 6 ♭7 7. */
const CHROMATIC_STEPS = [0, 1, 1, 2, 2, 3, 3, 4, 5, 5, 6, 6];

const QUALITIES = [...BASIC_QUALITIES, ...FURTHER_QUALITIES];

/** True when `semitones` are the tones of `quality`. A perfect fifth is optional in larger chords. */
function matchesQuality(
  semitones: readonly number[],
  quality: string,
  allowsNoFifth: boolean,
): boolean {
  const tones = getQualityTones(quality).map((tone) => tone.semitones);
  const isFifthOptional = allowsNoFifth && tones.length > 3;
  return (
    semitones.every((semitone) => tones.includes(semitone)) &&
    tones.every((tone) => semitones.includes(tone) || (tone === 7 && isFifthOptional))
  );
}

/** Names the chord that `pitches` form, preferring the lowest as its root. `null` if none. */
export function detectChord(pitches: readonly Pitch[], key: Key): Chord | null {
  const ascendingPitches = [...pitches].sort((first, second) => first - second);
  const notes = [...new Set(ascendingPitches.map((pitch) => toPitchClass(pitch - key.pitchClass)))];
  const [bass] = notes;
  if (bass === undefined) return null;

  for (const allowsNoFifth of [false, true]) {
    for (const root of notes) {
      const semitones = notes.map((note) => toPitchClass(note - root));
      const quality = QUALITIES.find((name) => matchesQuality(semitones, name, allowsNoFifth));
      if (!quality) continue;
      const rootStep = CHROMATIC_STEPS[root] ?? 0;
      const bassTone = getQualityTones(quality).find(
        (tone) => tone.semitones === toPitchClass(bass - root),
      );
      if (bass === root || !bassTone)
        return { root, rootStep, quality, bass: null, bassStep: null };
      return { root, rootStep, quality, bass, bassStep: (rootStep + bassTone.degree - 1) % 7 };
    }
  }
  return null;
}
