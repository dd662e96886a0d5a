import { moveIntoRange, toPitchClass, type Pitch, type PitchClass } from '../music/units';
import { hasPitchClass, type Harmony } from './harmony';
import type { PatternProfile } from './patternChords';
import { BASS_RANGE, GUITAR_RANGE, KEYS_RANGE, type PitchRange } from './pitchRange';
import { SOURCE_BASS_ROOT } from './sourcePitches';

const HIGHEST_BASS_ROOT = 45;
const BASS_CENTER_WEIGHT = 1.5;
const FIFTH = 7;
/** Lines move up to this root and down beyond it. Guitars go down to their low E. */
const HIGHEST_UPWARD_ROOT = 5;
const HIGHEST_UPWARD_GUITAR_ROOT = 3;

/** `sourcePitch` as a degree of the chord, were its root C. */
function mapDegree(sourcePitch: Pitch, harmony: Harmony): number {
  const pitchClass = sourcePitch % 12;
  return sourcePitch - pitchClass + (harmony.lineSemitones[pitchClass] ?? 0);
}

export function findNearestPitch(pitchClass: PitchClass, reference: Pitch): Pitch {
  return moveIntoRange(pitchClass, reference - 5, reference + 6);
}

/** Moves with the root, then by an octave if that brings the whole pattern into range. */
export function getLinePitch(
  sourcePitch: Pitch,
  harmony: Harmony,
  profile: PatternProfile,
  range: PitchRange,
): Pitch {
  const { lowest, highest } = range;
  const highestUpwardRoot =
    range === GUITAR_RANGE ? HIGHEST_UPWARD_GUITAR_ROOT : HIGHEST_UPWARD_ROOT;
  let shift = harmony.root <= highestUpwardRoot ? harmony.root : harmony.root - 12;
  const lowMargin = profile.lowestPitch + shift - lowest;
  const highMargin = highest - profile.highestPitch - shift;
  if (lowMargin < 0 && highMargin >= 12) shift += 12;
  else if (highMargin < 0 && lowMargin >= 12) shift -= 12;
  return moveIntoRange(mapDegree(sourcePitch, harmony) + shift, lowest, highest);
}

/** A scale note a semitone above a chord tone can pass, but clashes when held: it drops to that tone. */
export function resolveHeldPitch(pitch: Pitch, harmony: Harmony, range: PitchRange): Pitch {
  const clashes =
    !hasPitchClass(harmony.toneSet, pitch) && hasPitchClass(harmony.toneSet, pitch - 1);
  return clashes ? moveIntoRange(pitch - 1, range.lowest, range.highest) : pitch;
}

/** The pitch of the root or slash note, near the previous one and near the bass's centre. */
export function chooseBassRoot(harmony: Harmony, previousRoot: Pitch): Pitch {
  const getCost = (root: Pitch): number =>
    Math.abs(root - previousRoot) + BASS_CENTER_WEIGHT * Math.abs(root - SOURCE_BASS_ROOT);
  const lowRoot = moveIntoRange(harmony.bass, BASS_RANGE.lowest, BASS_RANGE.lowest + 11);
  const highRoot = lowRoot + 12;
  return highRoot <= HIGHEST_BASS_ROOT && getCost(highRoot) < getCost(lowRoot) ? highRoot : lowRoot;
}

/** Over a slash chord, roots and fifths play the slash note, `bassRoot`. */
function getPitchAboveBass(sourcePitch: Pitch, harmony: Harmony, bassRoot: Pitch): number {
  const offset = mapDegree(sourcePitch, harmony) - SOURCE_BASS_ROOT;
  if (harmony.bass === harmony.root) return bassRoot + offset;
  const sourcePitchClass = toPitchClass(sourcePitch);
  if (sourcePitchClass === 0) return bassRoot + offset;
  return sourcePitchClass === FIFTH ? bassRoot : findNearestPitch(harmony.root, bassRoot) + offset;
}

export function getBassPitch(sourcePitch: Pitch, harmony: Harmony, bassRoot: Pitch): Pitch {
  const pitch = getPitchAboveBass(sourcePitch, harmony, bassRoot);
  return moveIntoRange(pitch, BASS_RANGE.lowest, BASS_RANGE.highest);
}

/** A keyboard's left hand plays like the bass, in the lowest octave of the keys' range. */
export function getLeftHandPitch(sourcePitch: Pitch, harmony: Harmony): Pitch {
  const pitch = getPitchAboveBass(sourcePitch, harmony, harmony.bass);
  return KEYS_RANGE.lowest + toPitchClass(pitch);
}
