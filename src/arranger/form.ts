import type { SectionType } from '../song/song';
import { findPlayedBar, getTimeline, type BarRange, type PlayedBar } from '../song/timeline';
import type { ArrangeContext } from './types';

/** `beat`: the drums' last beat. `half`: the band's second half. `whole`: the whole fill pattern. */
export type FillKind = 'beat' | 'half' | 'whole';

export type GrooveType = Extract<SectionType, 'intro' | 'verse' | 'chorus'>;

const PHRASE_BAR_COUNT = 8;

/** Bars since the groove's start. A section shorter than a phrase counts on through its repeats. */
export function getPhraseIndex({ barIndex, span, indexInSection }: PlayedBar): number {
  return span.section.barIds.length >= PHRASE_BAR_COUNT ? indexInSection : barIndex - span.startBar;
}

/** Fill and ending sections play on with the chorus after a chorus, and otherwise the verse. */
export function getGrooveType({ song }: ArrangeContext, { span }: PlayedBar): GrooveType {
  const { type } = span.section;
  if (type !== 'fill' && type !== 'ending') return type;
  const previousType = getTimeline(song).spans[span.sectionIndex - 1]?.section.type;
  return previousType === 'chorus' ? 'chorus' : 'verse';
}

/** The bar that plays after `barIndex`, or `null` at the song's end. */
export function findNextBar({ song, jump }: ArrangeContext, barIndex: number): PlayedBar | null {
  return findPlayedBar(getTimeline(song), jump?.fromBar === barIndex ? jump.toBar : barIndex + 1);
}

function endsPhrase({ loop }: ArrangeContext, bar: PlayedBar, loopIteration: number): boolean {
  const sectionBarCount = bar.span.section.barIds.length;
  if (sectionBarCount >= PHRASE_BAR_COUNT && bar.indexInSection === sectionBarCount - 1)
    return true;
  const loopBarCount = loop?.endBar === bar.barIndex + 1 ? loop.endBar - loop.startBar : 0;
  if (loopBarCount > 0 && loopBarCount < PHRASE_BAR_COUNT) {
    const passCount = Math.ceil(PHRASE_BAR_COUNT / loopBarCount);
    return (loopIteration + 1) % passCount === 0;
  }
  return (getPhraseIndex(bar) + 1) % PHRASE_BAR_COUNT === 0;
}

function getFillBetween(
  context: ArrangeContext,
  bar: PlayedBar,
  next: PlayedBar | null,
  loopIteration: number,
): FillKind | null {
  const { type, barIds } = bar.span.section;
  if (type === 'ending') return null;
  if (type === 'fill') return bar.indexInSection === barIds.length - 1 ? 'whole' : null;
  if (!next) return null;
  if (next.span !== bar.span) return 'half';
  return endsPhrase(context, bar, loopIteration) ? 'beat' : null;
}

/** The fill that `bar` ends with. */
export function getFillKind(context: ArrangeContext, bar: PlayedBar): FillKind | null {
  const { jump, loopIteration } = context;
  const kind = getFillBetween(context, bar, findNextBar(context, bar.barIndex), loopIteration);
  const isAnnounced = jump?.fromBar === bar.barIndex && jump.hasFill;
  return isAnnounced && kind !== 'whole' ? 'half' : kind;
}

/** The fill that the bar played before `bar` ended with. */
export function getPreviousFillKind(context: ArrangeContext, bar: PlayedBar): FillKind | null {
  const { song, loop, loopIteration } = context;
  const hasWrapped = loop?.startBar === bar.barIndex && loopIteration > 0;
  const previous = findPlayedBar(getTimeline(song), (hasWrapped ? loop.endBar : bar.barIndex) - 1);
  return previous && getFillBetween(context, previous, bar, loopIteration - (hasWrapped ? 1 : 0));
}

/** True when no note may sound across the start of `barIndex`: at a loop's start or after a jump. */
export function isEntryBar({ loop, jump }: ArrangeContext, barIndex: number): boolean {
  return barIndex === 0 || barIndex === loop?.startBar || barIndex - 1 === jump?.fromBar;
}

/** The bars that are arranged together with `bar`: its phrase, cut at entry bars. */
export function getBlockRange(context: ArrangeContext, bar: PlayedBar): BarRange {
  const { barIndex, span, indexInSection } = bar;
  const sectionBarCount = span.section.barIds.length;
  const grooveEndBar =
    sectionBarCount >= PHRASE_BAR_COUNT ? barIndex - indexInSection + sectionBarCount : span.endBar;
  const phraseStartBar = barIndex - (getPhraseIndex(bar) % PHRASE_BAR_COUNT);
  const phraseEndBar = Math.min(phraseStartBar + PHRASE_BAR_COUNT, grooveEndBar);

  let startBar = barIndex;
  while (startBar > phraseStartBar && !isEntryBar(context, startBar)) startBar--;
  let endBar = barIndex + 1;
  while (endBar < phraseEndBar && !isEntryBar(context, endBar)) endBar++;
  return { startBar, endBar };
}
