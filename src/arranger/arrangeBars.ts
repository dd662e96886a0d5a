import type { TrackNoteEvent } from '../music/noteEvent';
import { findPlayedBar, getTimeline, type BarRange } from '../song/timeline';
import { getArrangedBlock } from './arrangeBlock';
import { arrangeRecordedTrack } from './arrangeRecordedTrack';
import { getBlockRange } from './form';
import type { ArrangeContext } from './types';

/** The style's notes that start in the played bar `barIndex`, unsorted. */
export function listStyleNotes(
  context: ArrangeContext,
  barIndex: number,
): readonly TrackNoteEvent[] {
  const bar = findPlayedBar(getTimeline(context.song), barIndex);
  if (!bar) return [];
  const blockRange = getBlockRange(context, bar);
  return getArrangedBlock(context, blockRange)[barIndex - blockRange.startBar] ?? [];
}

/** A power of two above any bar's note count. */
const SORT_KEY_RADIX = 2 ** 20;

/** A stable sort on numeric keys: Hermes's sort is not stable, and its callbacks are slow. */
function appendInTickOrder(output: TrackNoteEvent[], notes: readonly TrackNoteEvent[]): void {
  const keys = new Float64Array(notes.length);
  for (let index = 0; index < notes.length; index++)
    keys[index] = (notes[index]?.tick ?? 0) * SORT_KEY_RADIX + index;
  keys.sort();
  for (let index = 0; index < keys.length; index++) {
    const note = notes[(keys[index] ?? 0) & (SORT_KEY_RADIX - 1)];
    if (note) output.push(note);
  }
}

/**
 * Every note of the style's parts and the recorded tracks that starts in the played bars of
 * `range`, in song ticks and in tick order, regardless of mute and solo. A bar's notes do not
 * depend on the range that contains it. The notes are shared with a cache: do not mutate them.
 */
export function arrangeBars(context: ArrangeContext, range: BarRange): TrackNoteEvent[] {
  const { song } = context;
  const endBar = Math.min(range.endBar, getTimeline(song).barCount);
  const notes: TrackNoteEvent[] = [];
  for (let barIndex = Math.max(0, range.startBar); barIndex < endBar; barIndex++) {
    const barRange = { startBar: barIndex, endBar: barIndex + 1 };
    const recordedNotes = song.trackOrder.map((trackId) =>
      arrangeRecordedTrack(context, trackId, barRange),
    );
    appendInTickOrder(notes, listStyleNotes(context, barIndex).concat(...recordedNotes));
  }
  return notes;
}
