import { TICKS_PER_SIXTEENTH, type Ticks } from '../music/units';
import { createHit, insertHit, type Block, type Hit } from './block';
import { NEVER, type ChordSpan } from './chordSpans';
import { copyChord, REST_BAR, type FittedBar, type FittedChord } from './fitPattern';
import { mixHash } from './hash';
import type { PartLayout } from './layOutPart';

const SOFT_CHORD_LEVEL = 0.8;

/** Moves each chord's `pushTick` to the earliest push within half a counted beat before it. */
export function markPushes(layouts: readonly PartLayout[], { spans, timing }: Block): void {
  const { patternMeter, songMeter } = timing;
  const windowTicks =
    (songMeter.chordBeatTicks * patternMeter.beatTicks) / patternMeter.chordBeatTicks / 2;
  for (const { part, hits } of layouts) {
    if (part.followMode === 'drum') continue;
    for (const { tick, source } of hits) {
      if (source.role !== 'push' || source.isTiedFromPrevious) continue;
      const index = spans.findIndex((span) => span.startTick > tick);
      const span = spans[index];
      const previous = spans[index - 1];
      if (!span?.harmony || !previous?.harmony || tick === previous.startTick) continue;
      if (span.startTick - tick <= windowTicks) span.pushTick = Math.min(span.pushTick, tick);
    }
  }
}

/** Walking and approach notes lead to the written change, so they ignore a push. */
export function getChangeTick({ source }: Hit, span: ChordSpan): Ticks {
  return source.role === 'walk' || source.role === 'approach' ? span.startTick : span.pushTick;
}

/** A single ringing note is released at a change if the part plays on within a beat. */
function isStruckAgain(
  hit: Hit,
  span: ChordSpan,
  { part, hits }: PartLayout,
  beatTicks: Ticks,
): boolean {
  if (part.followMode === 'bass') return !part.restsOnChanges;
  if (hit.source.onsetNoteCount > 1) return true;
  return !hits.some(({ tick }) => tick >= span.pushTick && tick < span.startTick + beatTicks);
}

/** Gives each hit its chord, splits held hits at changes, and drops those under N.C. */
function splitAtChanges(layout: PartLayout, { spans, timing }: Block): Hit[] {
  const splitHits: Hit[] = [];
  let spanIndex = 0;
  for (const writtenHit of layout.hits) {
    while ((spans[spanIndex]?.endTick ?? NEVER) <= writtenHit.tick) spanIndex++;
    const nextSpan = spans[spanIndex + 1];
    const isPushed =
      nextSpan !== undefined && writtenHit.tick >= getChangeTick(writtenHit, nextSpan);
    writtenHit.spanIndex = isPushed ? spanIndex + 1 : spanIndex;

    const { source, endTick } = writtenHit;
    let hit = writtenHit;
    for (;;) {
      hit.isRoot = hit.tick <= (spans[hit.spanIndex]?.startTick ?? 0);
      if (spans[hit.spanIndex]?.harmony) insertHit(splitHits, hit);
      const span = spans[hit.spanIndex + 1];
      if (!span || endTick <= span.startTick) break;
      hit.endTick = span.startTick;
      if (endTick <= span.startTick + TICKS_PER_SIXTEENTH) break;
      if (!isStruckAgain(hit, span, layout, timing.songMeter.chordBeatTicks)) break;
      hit.endTick = getChangeTick(hit, span);
      const remainder = createHit(source, hit.endTick, endTick, mixHash(hit.seed, 1));
      remainder.spanIndex = hit.spanIndex + 1;
      remainder.splitFrom = hit;
      hit = remainder;
    }
  }
  return splitHits;
}

/** A hit on the span's first tick that lasts at most to `endTick`, the span's end or the bar's. */
function createChangeHit(
  source: FittedChord,
  spanIndex: number,
  tick: Ticks,
  endTick: Ticks,
  block: Block,
): Hit {
  const { barTicks } = block.timing.songMeter;
  const barTick = tick - (tick % barTicks);
  const lastTick = Math.min(endTick, block.spans[spanIndex]?.endTick ?? NEVER, barTick + barTicks);
  const barSeed = block.bars.find((plan) => plan.tick === barTick)?.seed ?? 0;
  source.role = undefined;
  const hit = createHit(source, tick, lastTick, mixHash(barSeed, tick - barTick));
  hit.spanIndex = spanIndex;
  hit.isRoot = true;
  return hit;
}

function findLoudestChord(chords: readonly FittedChord[]): FittedChord | undefined {
  let loudest = chords[0];
  for (const chord of chords) {
    if ((chord.velocities[0] ?? 0) > (loudest?.velocities[0] ?? 0)) loudest = chord;
  }
  return loudest;
}

function soundBassRoot(
  layout: PartLayout,
  bar: FittedBar,
  span: ChordSpan,
  spanIndex: number,
  block: Block,
): void {
  const { part, hits } = layout;
  const spanHits = hits.filter((hit) => hit.spanIndex === spanIndex);
  const isSounded = spanHits.some((hit) => hit.isRoot && hit.endTick > span.startTick);
  if (part.restsOnChanges && spanHits[0]) spanHits[0].isRoot = true;
  if (isSounded || part.restsOnChanges || bar.isRest) return;
  const model = findLoudestChord(bar.chords) ?? hits[0]?.source;
  if (!model) return;

  const source = copyChord(model, model.tick, model.endTick);
  const nextTick = hits.find((hit) => hit.tick > span.startTick)?.tick ?? NEVER;
  insertHit(hits, createChangeHit(source, spanIndex, span.startTick, nextTick, block));
}

function addSoftChord(
  { hits }: PartLayout,
  bar: FittedBar,
  span: ChordSpan,
  spanIndex: number,
  block: Block,
): void {
  if (bar.chords.length === 0 || hits.some((hit) => hit.spanIndex === spanIndex)) return;
  // A chord that lasts beyond its bar may be played in a bar that this block does not see.
  const { barTicks } = block.timing.songMeter;
  if (span.endTick > span.startTick - (span.startTick % barTicks) + barTicks) return;
  const model = bar.chords.reduce((best, chord) =>
    chord.pitches.length > best.pitches.length ? chord : best,
  );

  const endTick = span.startTick + model.endTick - model.tick;
  const source = copyChord(model, model.tick, model.endTick, SOFT_CHORD_LEVEL);
  insertHit(hits, createChangeHit(source, spanIndex, span.startTick, endTick, block));
}

/** Fits a pitched part's rhythm to the chord changes. */
export function followChanges(layout: PartLayout, block: Block): void {
  const { followMode, voicing } = layout.part;
  layout.hits = splitAtChanges(layout, block);
  const firstTick = block.bars[0]?.tick ?? 0;
  block.spans.forEach((span, spanIndex) => {
    const bar =
      layout.bars[Math.floor((span.startTick - firstTick) / block.timing.songMeter.barTicks)];
    if (!span.harmony || span.endTick <= block.startTick) return;
    if (followMode === 'bass') soundBassRoot(layout, bar ?? REST_BAR, span, spanIndex, block);
    else if (bar && voicing !== 'line') addSoftChord(layout, bar, span, spanIndex, block);
  });
}
