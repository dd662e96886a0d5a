import type { Pitch, PitchClass } from '../music/units';
import { hasPitchClass, toPitchClassSet, type Harmony, type PitchClassSet } from './harmony';
import type { PatternProfile } from './patternChords';
import { KEYS_RANGE } from './pitchRange';

/** Voice `n` plays `tonePitches[startIndex + n]`. */
export interface CloseVoicing {
  /** Every pitch in range that is one of the chosen tones, ascending. */
  tonePitches: readonly Pitch[];
  startIndex: number;
  voiceCount: number;
  toneCount: number;
}

const SOURCE_DISTANCE_WEIGHT = 0.5;
const CLASH_COST = 8;
/** A second below this pitch sounds muddy. */
const LOWEST_SECOND_PITCH = 52;

const tonePitchCache = new Map<PitchClassSet, Pitch[]>();

function listTonePitches(toneSet: PitchClassSet): Pitch[] {
  let tonePitches = tonePitchCache.get(toneSet);
  if (!tonePitches) {
    tonePitches = [];
    for (let pitch = KEYS_RANGE.lowest; pitch <= KEYS_RANGE.highest; pitch++) {
      if (hasPitchClass(toneSet, pitch)) tonePitches.push(pitch);
    }
    tonePitchCache.set(toneSet, tonePitches);
  }
  return tonePitches;
}

/** A voice above the range drops by octaves. */
export function getVoicePitch(
  { tonePitches, startIndex, toneCount }: CloseVoicing,
  voiceIndex: number,
): Pitch {
  let index = startIndex + voiceIndex;
  while (index >= tonePitches.length) index -= toneCount;
  return tonePitches[index] ?? KEYS_RANGE.lowest;
}

/**
 * The sets of tones that `voiceCount` voices can play: the most important ones, and, since the
 * bass has the root, the same with the fifth in place of the root.
 */
function listToneChoices(
  harmony: Harmony,
  voiceCount: number,
  isRootless: boolean,
): PitchClass[][] {
  const { tones, root } = harmony;
  if (tones.length < 4) return [tones];
  const rootlessTones = tones.filter((tone) => tone !== root).slice(0, voiceCount);
  if (isRootless) return [rootlessTones];
  const firstTones = tones.slice(0, voiceCount);
  return tones.length > voiceCount && firstTones.includes(root)
    ? [firstTones, rootlessTones]
    : [firstTones];
}

function getCost(
  voicing: CloseVoicing,
  sourcePitches: readonly Pitch[],
  previous: CloseVoicing | null,
): number {
  const { tonePitches, startIndex, voiceCount } = voicing;
  let cost = 0;
  let lowerPitch = -Infinity;
  for (let voice = 0; voice < voiceCount; voice++) {
    const pitch = tonePitches[startIndex + voice] ?? 0;
    const isTopVoice = voice === voiceCount - 1;
    cost += SOURCE_DISTANCE_WEIGHT * Math.abs(pitch - (sourcePitches[voice] ?? pitch));
    if (previous && voice < previous.voiceCount) {
      const distance = Math.abs(
        pitch - (previous.tonePitches[previous.startIndex + voice] ?? pitch),
      );
      cost += isTopVoice ? 2 * distance : distance;
    }
    if (isTopVoice && pitch - lowerPitch === 1) cost += CLASH_COST;
    if (pitch - lowerPitch <= 2 && lowerPitch < LOWEST_SECOND_PITCH) cost += CLASH_COST;
    lowerPitch = pitch;
  }
  return cost;
}

/** The inversion of the chord's most important tones nearest to `previous` and to the pattern. */
export function chooseCloseVoicing(
  harmony: Harmony,
  profile: PatternProfile,
  previous: CloseVoicing | null,
  isRootless: boolean,
): CloseVoicing {
  const { voicePitches, highestVoiceIndex } = profile;
  let best: CloseVoicing = { tonePitches: [], startIndex: 0, voiceCount: 0, toneCount: 1 };
  let bestCost = Infinity;
  for (const tones of listToneChoices(harmony, voicePitches.length, isRootless)) {
    const tonePitches = listTonePitches(toPitchClassSet(tones));
    const voiceCount = Math.min(voicePitches.length, tonePitches.length);
    const lastStartIndex = Math.max(
      0,
      tonePitches.length - Math.max(voiceCount, highestVoiceIndex + 1),
    );
    for (let startIndex = 0; startIndex <= lastStartIndex; startIndex++) {
      const distance = (tonePitches[startIndex] ?? 0) - (voicePitches[0] ?? 0);
      if (distance < -12 && startIndex < lastStartIndex) continue;
      if (distance > 12 && startIndex > 0) break;
      const voicing = { tonePitches, startIndex, voiceCount, toneCount: tones.length };
      const cost = getCost(voicing, voicePitches, previous);
      if (cost < bestCost) {
        bestCost = cost;
        best = voicing;
      }
    }
  }
  return best;
}
