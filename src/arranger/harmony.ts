import type { Chord } from '../music/chord';
import { getQualityTones, type ChordQuality, type ChordTone } from '../music/chordQuality';
import { MODE_SCALES, type Mode } from '../music/key';
import { toPitchClass, type PitchClass } from '../music/units';

/** Bit `n` is set when pitch class `n` is a member. */
export type PitchClassSet = number;

/** A chord at concert pitch, with what the arranger needs to play over it. */
export interface Harmony {
  quality: ChordQuality;
  root: PitchClass;
  /** The slash note, or else the root. */
  bass: PitchClass;
  /** Most important first. */
  tones: PitchClass[];
  toneSet: PitchClassSet;
  scaleSet: PitchClassSet;
  /** For each source pitch class of a line over C, the semitones above the root that it plays. */
  lineSemitones: number[];
}

const IONIAN = MODE_SCALES.major;
const MIXOLYDIAN = [0, 2, 4, 5, 7, 9, 10];
const DORIAN = [0, 2, 3, 5, 7, 9, 10];
const LOCRIAN = [0, 1, 3, 5, 6, 8, 10];
const PHRYGIAN_DOMINANT = [0, 1, 4, 5, 7, 8, 10];

export function toPitchClassSet(pitches: readonly number[]): PitchClassSet {
  return pitches.reduce((set, pitch) => set | (1 << toPitchClass(pitch)), 0);
}

/** `pitch` must not be negative. */
export function hasPitchClass(set: PitchClassSet, pitch: number): boolean {
  return ((set >> (pitch % 12)) & 1) === 1;
}

function getPriority({ degree, semitones }: ChordTone): number {
  if (degree >= 2 && degree <= 4) return 0;
  if (degree === 5) return semitones === 7 ? 5 : 1;
  if (degree === 6 || degree === 7) return 2;
  // The highest tension is the one that names the chord.
  return degree === 1 ? 4 : 3 + 1 / degree;
}

/** Third or suspension, altered fifth, seventh or sixth, tensions, root, fifth. */
export function listTonesByPriority(quality: ChordQuality): number[] {
  return [...getQualityTones(quality)]
    .sort((first, second) => getPriority(first) - getPriority(second))
    .map((tone) => tone.semitones);
}

function findDegree(tones: readonly ChordTone[], ...degrees: number[]): number | undefined {
  return degrees
    .map((degree) => tones.find((tone) => tone.degree === degree)?.semitones)
    .find((semitones) => semitones !== undefined);
}

/** The key's scale from the chord's root if the chord is diatonic, or else its usual mode. */
function getBaseScale(chord: Chord, mode: Mode): readonly number[] {
  const tones = getQualityTones(chord.quality);
  const keyScale = MODE_SCALES[mode]
    .map((semitones) => toPitchClass(semitones - chord.root))
    .sort((first, second) => first - second);
  if (tones.every((tone) => keyScale.includes(tone.semitones))) return keyScale;
  if (findDegree(tones, 3) === 3) return findDegree(tones, 5) === 6 ? LOCRIAN : DORIAN;
  if (findDegree(tones, 7) === 11) return IONIAN;
  const isMinorKeyDominant = mode === 'minor' && chord.root === 7;
  return isMinorKeyDominant || findDegree(tones, 9) === 1 ? PHRYGIAN_DOMINANT : MIXOLYDIAN;
}

function createHarmony(chord: Chord, tonic: PitchClass, mode: Mode): Harmony {
  const chordTones = getQualityTones(chord.quality);
  const scale = getBaseScale(chord, mode).map(
    (semitones, index) => findDegree(chordTones, index + 1, index + 8) ?? semitones,
  );
  const [, second = 2, scaleThird = 4, fourth = 5, fifth = 7, sixth = 9] = scale;
  const third = findDegree(chordTones, 3, 4, 2, 11) ?? scaleThird;
  const flatSeventh = findDegree(chordTones, 7) ?? 10;
  const seventh = findDegree(chordTones, 7, 6) ?? 12;
  const root = toPitchClass(tonic + chord.root);
  const tones = listTonesByPriority(chord.quality).map((tone) => toPitchClass(root + tone));
  return {
    quality: chord.quality,
    root,
    bass: toPitchClass(tonic + (chord.bass ?? chord.root)),
    tones,
    toneSet: toPitchClassSet(tones),
    scaleSet: toPitchClassSet([...scale.map((semitones) => root + semitones), ...tones]),
    // prettier-ignore
    lineSemitones: [
      0, second - 1, second, third - 1, third, fourth, fifth - 1, fifth, sixth - 1, sixth,
      flatSeventh, seventh,
    ],
  };
}

const harmonies = new Map<string, Harmony>();

/** Equal arguments give the same object. */
export function getHarmony(chord: Chord, tonic: PitchClass, mode: Mode): Harmony {
  const cacheKey = `${tonic} ${mode} ${chord.root} ${chord.bass} ${chord.quality}`;
  let harmony = harmonies.get(cacheKey);
  if (!harmony) {
    harmony = createHarmony(chord, tonic, mode);
    harmonies.set(cacheKey, harmony);
  }
  return harmony;
}

export function isSameHarmony(first: Harmony | null, second: Harmony | null): boolean {
  return (
    first?.root === second?.root &&
    first?.bass === second?.bass &&
    first?.quality === second?.quality
  );
}
