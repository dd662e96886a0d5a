import type { Song } from '../song/song';
import { getTimeline, type BarRange } from '../song/timeline';
import { findMovedBar, isSameRange } from './route';

/** The whole form without its intro and ending, or the whole song if it has nothing else. */
export function getFormRange(song: Song): BarRange {
  const { spans, barCount } = getTimeline(song);
  const formSpans = spans.filter(({ section }) => !['intro', 'ending'].includes(section.type));
  return {
    startBar: formSpans[0]?.startBar ?? 0,
    endBar: formSpans[formSpans.length - 1]?.endBar ?? barCount,
  };
}

/**
 * The range of `newSong` that holds the bars of `range` in `oldSong`, or `null` if they are all
 * deleted. A range of whole sections grows and shrinks with them.
 */
export function moveRange(range: BarRange, oldSong: Song, newSong: Song): BarRange | null {
  const oldTimeline = getTimeline(oldSong);
  const newTimeline = getTimeline(newSong);
  if (oldTimeline === newTimeline) return range;

  const subranges = oldTimeline.spans.flatMap((span): BarRange[] => {
    const startBar = Math.max(span.startBar, range.startBar);
    const endBar = Math.min(span.endBar, range.endBar);
    if (startBar >= endBar) return [];
    const newSpan = newTimeline.spans.find(({ section }) => section.id === span.section.id);
    if (newSpan && isSameRange(span, { startBar, endBar })) return [newSpan];
    return Array.from({ length: endBar - startBar }, (_, index) =>
      findMovedBar(oldSong, newSong, startBar + index),
    ).flatMap((barIndex) =>
      barIndex === null ? [] : [{ startBar: barIndex, endBar: barIndex + 1 }],
    );
  });
  if (subranges.length === 0) return null;
  const movedRange = {
    startBar: Math.min(...subranges.map(({ startBar }) => startBar)),
    endBar: Math.max(...subranges.map(({ endBar }) => endBar)),
  };
  return isSameRange(range, movedRange) ? range : movedRange;
}
