import { getMeter } from '../music/timeSignature';
import type { Pitch, Ticks } from '../music/units';
import { getRecord } from '../song/song';
import { findPlayedBar, getTimeline, type BarRange, type PlayedBar } from '../song/timeline';
import { listChordSpans, type ChordSpan } from './chordSpans';
import type { FittedChord, Timing } from './fitPattern';
import {
  findNextBar,
  getFillKind,
  getGrooveType,
  getPhraseIndex,
  getPreviousFillKind,
  isEntryBar,
  type FillKind,
  type GrooveType,
} from './form';
import { mixHash, toUnitInterval } from './hash';
import { getSongSwing } from './swing';
import type { ArrangeContext } from './types';

/** What the whole band does in one bar. */
export interface BarPlan {
  tick: Ticks;
  seed: number;
  grooveType: GrooveType;
  nextGrooveType: GrooveType;
  phraseIndex: number;
  fillKind: FillKind | null;
  previousFillKind: FillKind | null;
  /** In a fill or ending section, that pattern is aligned to the section's end. */
  alignedType: 'fill' | 'ending' | null;
  remainingBarCount: number;
  /** Offset of the bar's last chord, on which an ending's hit lands. */
  lastChordTick: Ticks;
  variation: 'a' | 'b';
  changeVariation: 'stay' | 'change';
}

/** Up to eight bars that are arranged together. */
export interface Block {
  startTick: Ticks;
  endTick: Ticks;
  /** The block's bars, and each neighbouring bar that notes can be held from or into. */
  bars: BarPlan[];
  spans: ChordSpan[];
  timing: Timing;
  /** True when the song stops after the block without an ending section. */
  ringsOut: boolean;
}

/** A chord or single note that a part plays. Each step of the arranger fills in more of it. */
export interface Hit {
  source: FittedChord;
  tick: Ticks;
  endTick: Ticks;
  seed: number;
  spanIndex: number;
  /** The hit that this one continues on a new chord. */
  splitFrom: Hit | null;
  /** At a chord change: the hit's bass note must be the root or slash note. */
  isRoot: boolean;
  pitches: readonly Pitch[];
}

const NO_PITCHES: readonly Pitch[] = [];

export function createHit(source: FittedChord, tick: Ticks, endTick: Ticks, seed: number): Hit {
  return {
    source,
    tick,
    endTick,
    seed,
    spanIndex: 0,
    splitFrom: null,
    isRoot: false,
    pitches: NO_PITCHES,
  };
}

/** Inserts `hit` into `hits`, which are in tick order, searching from the end. */
export function insertHit(hits: Hit[], hit: Hit): void {
  let index = hits.length;
  while (index > 0 && (hits[index - 1]?.tick ?? 0) > hit.tick) index--;
  if (index === hits.length) hits.push(hit);
  else hits.splice(index, 0, hit);
}

function changesBassAt(spans: readonly ChordSpan[], tick: Ticks): boolean {
  const index = spans.findIndex((span) => span.startTick === tick);
  const harmony = spans[index]?.harmony;
  return Boolean(harmony) && harmony?.bass !== spans[index - 1]?.harmony?.bass;
}

function planBar(context: ArrangeContext, bar: PlayedBar, spans: readonly ChordSpan[]): BarPlan {
  const { song, loopIteration } = context;
  const { barTicks, chordBeatTicks } = getMeter(song.timeSig);
  const { barIndex, span, indexInSection, repeatIndex } = bar;
  const { type, barIds } = span.section;
  const tick = barIndex * barTicks;
  const seed = [span.sectionIndex, indexInSection, repeatIndex, loopIteration].reduce(mixHash, 0);
  const slots = getRecord(song.bars, bar.barId).chords.filter((slot) => slot.chord);
  return {
    tick,
    seed,
    grooveType: getGrooveType(context, bar),
    nextGrooveType: getGrooveType(context, findNextBar(context, barIndex) ?? bar),
    phraseIndex: getPhraseIndex(bar),
    fillKind: getFillKind(context, bar),
    previousFillKind: getPreviousFillKind(context, bar),
    alignedType: type === 'fill' || type === 'ending' ? type : null,
    remainingBarCount:
      (type === 'fill' ? barIds.length - indexInSection : span.endBar - barIndex) - 1,
    lastChordTick: (slots[slots.length - 1]?.beat ?? 0) * chordBeatTicks,
    variation: toUnitInterval(seed) < 0.5 ? 'a' : 'b',
    changeVariation: changesBassAt(spans, tick + barTicks) ? 'change' : 'stay',
  };
}

export function planBlock(context: ArrangeContext, range: BarRange): Block {
  const { song, style } = context;
  const timeline = getTimeline(song);
  const songMeter = getMeter(song.timeSig);
  const startBar = range.startBar - (isEntryBar(context, range.startBar) ? 0 : 1);
  const endBar = range.endBar + (isEntryBar(context, range.endBar) ? 0 : 1);
  const spans = listChordSpans(context, { startBar, endBar });
  const bars: BarPlan[] = [];
  for (let barIndex = startBar; barIndex < endBar; barIndex++) {
    const bar = findPlayedBar(timeline, barIndex);
    if (bar) bars.push(planBar(context, bar, spans));
  }
  const isLastBlock = findNextBar(context, range.endBar - 1) === null;
  return {
    startTick: range.startBar * songMeter.barTicks,
    endTick: range.endBar * songMeter.barTicks,
    bars,
    spans,
    timing: { patternMeter: getMeter(style.timeSig), songMeter, swing: getSongSwing(song, style) },
    ringsOut: isLastBlock && bars[bars.length - 1]?.alignedType !== 'ending',
  };
}
