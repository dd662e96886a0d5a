import { getChordPitchClasses, toAbsoluteChord, type Chord } from '../music/chord';
import { getQualityTones } from '../music/chordQuality';
import { C_MAJOR, createKey, MODE_SCALES, type Key, type Mode } from '../music/key';
import { toPitchClass, type PitchClass } from '../music/units';

const MODES: readonly Mode[] = ['major', 'minor'];
const DOMINANT_INTERVAL = 7;
const TONIC_WEIGHT = 0.3;
const FIRST_CHORD_WEIGHT = 0.12;
const LAST_CHORD_WEIGHT = 0.1;

/** `null` for a chord without a third, such as a power chord. */
function findChordMode(chord: Chord): Mode | null {
  const third = getQualityTones(chord.quality).find((tone) => tone.degree === 3);
  if (!third) return null;
  return third.semitones === 3 ? 'minor' : 'major';
}

function isTonicChord(chord: Chord | undefined, key: Key): boolean {
  return chord?.root === key.pitchClass && (findChordMode(chord) ?? key.mode) === key.mode;
}

/** Only the triad counts, so that a blues of dominant sevenths fits its major key. */
function isDiatonicChord(chord: Chord, key: Key): boolean {
  const isDominant = toPitchClass(chord.root - key.pitchClass) === DOMINANT_INTERVAL;
  if (isDominant && findChordMode(chord) === 'major') return true;
  return getChordPitchClasses(chord, C_MAJOR)
    .slice(0, 3)
    .every((pitchClass) =>
      MODE_SCALES[key.mode].includes(toPitchClass(pitchClass - key.pitchClass)),
    );
}

/**
 * The key that best explains `chords`, which are relative to C and in playing order. A known
 * `pitchClass` or `mode` narrows the choice.
 */
export function inferKey(
  chords: readonly Chord[],
  known: { pitchClass?: PitchClass; mode?: Mode },
): Key {
  const chordCounts = new Map<string, { chord: Chord; count: number }>();
  for (const chord of chords) {
    const name = `${chord.root} ${chord.quality}`;
    chordCounts.set(name, { chord, count: (chordCounts.get(name)?.count ?? 0) + 1 });
  }
  const scoreKey = (key: Key): number => {
    let score = 0;
    chordCounts.forEach(({ chord, count }) => {
      const fit =
        Number(isDiatonicChord(chord, key)) + TONIC_WEIGHT * Number(isTonicChord(chord, key));
      score += (fit * count) / chords.length;
    });
    if (isTonicChord(chords[0], key)) score += FIRST_CHORD_WEIGHT;
    if (isTonicChord(chords[chords.length - 1], key)) score += LAST_CHORD_WEIGHT;
    return score;
  };

  const pitchClasses =
    known.pitchClass === undefined
      ? Array.from({ length: 12 }, (_, index) => index)
      : [known.pitchClass];
  const { key } = (known.mode ? [known.mode] : MODES)
    .flatMap((mode) => pitchClasses.map((pitchClass) => createKey(pitchClass, mode)))
    .map((candidate) => ({ key: candidate, score: scoreKey(candidate) }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
  // The chart's own spelling tells G♭ from F♯.
  const tonicChord = chords.find((chord) => chord.root === key.pitchClass);
  return tonicChord ? { ...toAbsoluteChord(tonicChord, C_MAJOR).root, mode: key.mode } : key;
}
