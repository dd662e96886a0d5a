import { TICKS_PER_QUARTER, type Pitch } from '../music/units';
import type { StylePart } from '../song/style';
import type { Block, Hit } from './block';
import { chooseCloseVoicing, getVoicePitch, type CloseVoicing } from './closeVoicing';
import { listGuitarPitches } from './guitarShapes';
import type { Harmony } from './harmony';
import type { PartLayout } from './layOutPart';
import {
  chooseBassRoot,
  getBassPitch,
  getLeftHandPitch,
  getLinePitch,
  resolveHeldPitch,
} from './linePitches';
import type { PatternProfile } from './patternChords';
import { getPitchRange, KEYS_RANGE } from './pitchRange';
import { SOURCE_BASS_ROOT } from './sourcePitches';
import { assignWalkingPitches } from './walkingLine';

/** Called for each hit in tick order. `restarts` is true where voice leading starts afresh. */
type PitchRule = (hit: Hit, harmony: Harmony, restarts: boolean) => readonly Pitch[];

const MIN_CLOSE_VOICE_COUNT = 3;
const LONGEST_PASSING_TICKS = TICKS_PER_QUARTER;

function createBassRule(): PitchRule {
  let root = SOURCE_BASS_ROOT;
  let rootHarmony: Harmony | null = null;
  return ({ source, isRoot }, harmony, restarts) => {
    if (restarts || harmony !== rootHarmony)
      root = chooseBassRoot(harmony, restarts ? SOURCE_BASS_ROOT : root);
    rootHarmony = harmony;
    if (isRoot && source.pitches.some((pitch) => pitch % 12 !== 0)) return [root];
    return source.pitches.map((pitch) => getBassPitch(pitch, harmony, root));
  };
}

function createLineRule(part: StylePart): PitchRule {
  const range = getPitchRange(part);
  return ({ source, tick, endTick }, harmony) =>
    source.pitches.map((sourcePitch) => {
      const pitch = getLinePitch(sourcePitch, harmony, source.profile, range);
      return endTick - tick > LONGEST_PASSING_TICKS
        ? resolveHeldPitch(pitch, harmony, range)
        : pitch;
    });
}

function createCloseRule(part: StylePart): PitchRule {
  const lineRule = createLineRule(part);
  let current: { voicing: CloseVoicing; harmony: Harmony; profile: PatternProfile } | null = null;
  return (hit, harmony, restarts) => {
    const { pitches, profile } = hit.source;
    if (restarts) current = null;
    if (profile.voicePitches.length < MIN_CLOSE_VOICE_COUNT)
      return lineRule(hit, harmony, restarts);
    if (current?.harmony !== harmony || current.profile !== profile) {
      const voicing = chooseCloseVoicing(
        harmony,
        profile,
        current?.voicing ?? null,
        part.isRootless ?? false,
      );
      current = { voicing, harmony, profile };
    }
    const { voicing } = current;
    return pitches.map((pitch) =>
      pitch < KEYS_RANGE.lowest
        ? getLeftHandPitch(hit.isRoot ? SOURCE_BASS_ROOT : pitch, harmony)
        : getVoicePitch(voicing, profile.voiceIndexes[pitch] ?? 0),
    );
  };
}

function createPitchRule(part: StylePart): PitchRule {
  if (part.followMode === 'bass') return createBassRule();
  if (part.voicing === 'guitar') return listGuitarPitches;
  return part.voicing === 'close' ? createCloseRule(part) : createLineRule(part);
}

/**
 * Gives the hits of a pitched part their pitches. Voice leading restarts with the block and with
 * the next block's first chord, so a push into that chord is voiced as the next block voices it.
 */
export function assignPitches({ part, hits }: PartLayout, block: Block): void {
  const rule = createPitchRule(part);
  let wasInBlock = false;
  for (const hit of hits) {
    const span = block.spans[hit.spanIndex];
    if (hit.tick < block.startTick || !span?.harmony) continue;
    const isInBlock = hit.tick < block.endTick && span.startTick < block.endTick;
    hit.pitches = rule(hit, span.harmony, isInBlock !== wasInBlock);
    wasInBlock = isInBlock;
    // One hit of the next block is enough: it is the target of a walking line.
    if (hit.tick >= block.endTick && hit.source.role !== 'walk') break;
  }
  if (part.followMode === 'bass' || part.voicing === 'line')
    assignWalkingPitches(hits, block, getPitchRange(part));
}
