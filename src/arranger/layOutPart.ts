import { TICKS_PER_SIXTEENTH, type Ticks } from '../music/units';
import type { StylePart } from '../song/style';
import { createHit, type BarPlan, type Block, type Hit } from './block';
import { choosePatternBar } from './choosePattern';
import type { FittedBar, FittedChord } from './fitPattern';
import { hashText, mixHash, toUnitInterval } from './hash';

/** A part's rhythm over a block. */
export interface PartLayout {
  part: StylePart;
  /** The pattern bar for each of `Block.bars`. */
  bars: FittedBar[];
  /** In tick order. */
  hits: Hit[];
}

const OPTIONAL_NOTE_SALT = -1;

function isChosen(chord: FittedChord, plan: BarPlan, seed: number): boolean {
  const { variation } = chord;
  if (variation && variation !== plan.variation && variation !== plan.changeVariation) return false;
  return !chord.isOptional || toUnitInterval(mixHash(seed, OPTIONAL_NOTE_SALT)) < 0.5;
}

function haveSamePitches(first: FittedChord, second: FittedChord): boolean {
  return (
    first.pitches.length === second.pitches.length &&
    first.pitches.every((pitch, index) => pitch === second.pitches[index])
  );
}

/**
 * Blocks are voiced independently, so only an anticipation is held from one into the next, and
 * only for one bar. Any other held chord is struck again.
 */
function canHoldInto(hit: Hit, barTick: Ticks, bar: FittedBar, block: Block): boolean {
  if (barTick !== block.startTick && barTick !== block.endTick) return hit.tick >= block.startTick;
  const hasDownbeat = bar.chords.some((chord) => chord.tick === 0 && !chord.isTiedFromPrevious);
  return !hasDownbeat && hit.tick >= barTick - block.timing.songMeter.chordBeatTicks;
}

/** Places the part's patterns on the block's bars, and joins the chords tied across bar lines. */
export function layOutPart(part: StylePart, block: Block): PartLayout {
  const isDrumPart = part.followMode === 'drum';
  const partSeed = hashText(part.part);
  const layout: PartLayout = { part, bars: [], hits: [] };
  let tiedHits: Hit[] = [];

  for (const plan of block.bars) {
    if (isDrumPart && (plan.tick < block.startTick || plan.tick >= block.endTick)) continue;
    const bar = choosePatternBar(part, plan, block.timing);
    const barSeed = mixHash(plan.seed, partSeed);
    const heldHits = tiedHits.filter((hit) => canHoldInto(hit, plan.tick, bar, block));
    tiedHits = [];
    layout.bars.push(bar);

    for (const chord of bar.chords) {
      const seed = mixHash(
        barSeed,
        isDrumPart ? chord.tick * 128 + (chord.pitches[0] ?? 0) : chord.tick,
      );
      let hit: Hit | undefined;
      if (chord.isTiedFromPrevious) {
        hit = heldHits.find(
          ({ source }) => source.variation === chord.variation && haveSamePitches(source, chord),
        );
        const isConditional = chord.isOptional || chord.variation !== undefined;
        if (!hit && (isDrumPart || isConditional || chord.endTick <= TICKS_PER_SIXTEENTH)) continue;
      } else if (!isChosen(chord, plan, seed)) continue;

      if (hit) hit.endTick = plan.tick + chord.endTick;
      else
        layout.hits.push(
          (hit = createHit(chord, plan.tick + chord.tick, plan.tick + chord.endTick, seed)),
        );
      if (chord.isTiedToNext && !isDrumPart) tiedHits.push(hit);
    }
  }
  return layout;
}
