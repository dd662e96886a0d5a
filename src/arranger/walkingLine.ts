import { moveIntoRange, type Pitch } from '../music/units';
import type { Block, Hit } from './block';
import { hasPitchClass, type Harmony } from './harmony';
import { mixHash, toUnitInterval } from './hash';
import { findNearestPitch } from './linePitches';
import { BASS_RANGE, type PitchRange } from './pitchRange';
import { SOURCE_BASS_ROOT } from './sourcePitches';

/** By the size of a step in semitones. A repeated note is the worst. */
const STEP_COSTS = [12, 0, 0, 0.8, 0.8, 2, 5, 3];
const APPROACH_INTERVALS = [-1, 1, -2, 2, 7, -5];
const HASH_WEIGHT = 2;
const EXCLUDED_COST = 12;
const REVERSAL_COST = 2;
const WEAK_TONE_COST = 3;
const EARLY_ARRIVAL_COST = 3;
const DISTANCE_WEIGHT = 0.8;
/** An approach note lies at most this many beats before its change. */
const APPROACH_BEATS = 2;

interface Walk {
  hit: Hit;
  harmony: Harmony;
  range: PitchRange;
  previousPitch: Pitch;
  earlierPitch: Pitch;
  targetPitch: Pitch;
}

function chooseLowestCostPitch(
  candidates: readonly Pitch[],
  walk: Walk,
  getExtraCost: (pitch: Pitch) => number,
): Pitch {
  const { hit, range, previousPitch, earlierPitch } = walk;
  let bestPitch = previousPitch;
  let bestCost = Infinity;
  for (const pitch of candidates) {
    if (pitch < range.lowest || pitch > range.highest) continue;
    const step = Math.abs(pitch - previousPitch);
    const cost =
      (STEP_COSTS[step] ?? step / 2) +
      (pitch === earlierPitch ? REVERSAL_COST : 0) +
      getExtraCost(pitch) +
      HASH_WEIGHT * toUnitInterval(mixHash(hit.seed, pitch));
    if (cost < bestCost) {
      bestCost = cost;
      bestPitch = pitch;
    }
  }
  return bestPitch;
}

/** Scale notes are preferred. A walking line also takes chromatic ones, mostly from below. */
function chooseApproach(walk: Walk): Pitch {
  const { hit, harmony, targetPitch } = walk;
  const candidates = APPROACH_INTERVALS.map((interval) => targetPitch + interval);
  return chooseLowestCostPitch(candidates, walk, (pitch) => {
    const interval = pitch - targetPitch;
    if (hasPitchClass(harmony.scaleSet, pitch)) return Math.abs(interval) > 2 ? 1 : 0;
    if (Math.abs(interval) > 1) return EXCLUDED_COST;
    return (hit.source.role === 'walk' ? 0.5 : 5) + (interval > 0 ? 1.5 : 0);
  });
}

function chooseStep(walk: Walk, remainingCount: number, isStrongBeat: boolean): Pitch {
  const { harmony, previousPitch, targetPitch } = walk;
  const candidates: Pitch[] = [];
  for (let pitch = previousPitch - 5; pitch <= previousPitch + 5; pitch++) {
    if (hasPitchClass(harmony.scaleSet, pitch)) candidates.push(pitch);
  }
  return chooseLowestCostPitch(candidates, walk, (pitch) => {
    const distance = Math.abs(pitch - targetPitch);
    return (
      (isStrongBeat && !hasPitchClass(harmony.toneSet, pitch) ? WEAK_TONE_COST : 0) +
      (distance === 0 ? (remainingCount === 0 ? 4 : 1) * EARLY_ARRIVAL_COST : 0) +
      DISTANCE_WEIGHT * Math.max(0, distance - 2 * (remainingCount + 1))
    );
  });
}

/** The first note of a two-note walk-up lies a third from its target. */
function chooseWalkUp(walk: Walk): Pitch {
  const { harmony, targetPitch } = walk;
  const candidates = [-4, -3, 3, 4].map((interval) => targetPitch + interval);
  return chooseLowestCostPitch(candidates, walk, (pitch) =>
    hasPitchClass(harmony.scaleSet, pitch) ? 0 : EXCLUDED_COST,
  );
}

function isFree({ isRoot, source }: Hit): boolean {
  return !isRoot && (source.role === 'walk' || source.role === 'approach');
}

/** Replaces the written pitches of `walk` and `approach` hits. The other hits are their targets. */
export function assignWalkingPitches(hits: readonly Hit[], block: Block, range: PitchRange): void {
  const { barTicks, chordBeatTicks } = block.timing.songMeter;
  hits.forEach((hit, index) => {
    const span = block.spans[hit.spanIndex];
    const harmony = span?.harmony;
    if (!harmony || !isFree(hit) || hit.tick < block.startTick || hit.tick >= block.endTick) return;

    let targetIndex = index + 1;
    for (let next = hits[targetIndex]; next?.spanIndex === hit.spanIndex && isFree(next);) {
      next = hits[++targetIndex];
    }
    const target = hits[targetIndex];
    const nextHarmony = block.spans[hit.spanIndex + 1]?.harmony;
    const leadsToChange = nextHarmony && target?.spanIndex !== hit.spanIndex;
    const centerPitch = range === BASS_RANGE ? SOURCE_BASS_ROOT : (hit.pitches[0] ?? 0);
    const targetPitch = leadsToChange
      ? findNearestPitch(nextHarmony.bass, target?.pitches[0] ?? centerPitch)
      : (target?.pitches[0] ?? findNearestPitch(harmony.bass, centerPitch));

    const previousHit = hits[index - 1];
    const isFirstInBlock = !previousHit || previousHit.tick < block.startTick;
    const referencePitch = moveIntoRange(
      findNearestPitch(harmony.bass, centerPitch),
      range.lowest,
      range.highest,
    );
    // The previous block's line is unknown, so the walk restarts on the bass note.
    if (isFirstInBlock && hit.source.role === 'walk') {
      hit.pitches = [referencePitch];
      return;
    }
    const previousPitch = previousHit?.pitches[0] ?? referencePitch;
    const earlierPitch = hits[index - 2]?.pitches[0] ?? previousPitch;
    const walk: Walk = { hit, harmony, range, previousPitch, earlierPitch, targetPitch };
    const remainingCount = targetIndex - index - 1;
    if (
      leadsToChange &&
      remainingCount === 0 &&
      span.endTick - hit.tick <= APPROACH_BEATS * chordBeatTicks
    ) {
      hit.pitches = [chooseApproach(walk)];
    } else if (
      leadsToChange &&
      remainingCount === 1 &&
      previousHit &&
      !isFree(previousHit) &&
      hit.source.role === 'walk'
    ) {
      hit.pitches = [chooseWalkUp(walk)];
    } else if (hit.source.role === 'walk') {
      const isStrongBeat = (hit.tick % barTicks) % (2 * chordBeatTicks) === 0;
      hit.pitches = [chooseStep(walk, remainingCount, isStrongBeat)];
    }
  });
}
