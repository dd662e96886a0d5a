import type { TrackNoteEvent } from '../music/noteEvent';
import type { Song } from '../song/song';
import type { Style } from '../song/style';
import type { BarRange } from '../song/timeline';
import { countOmittedParts } from '../song/tracks';
import { assignPitches } from './assignPitches';
import { planBlock } from './block';
import { followChanges, markPushes } from './followChanges';
import { layOutPart } from './layOutPart';
import { listRingingHits, performPart } from './performPart';
import type { ArrangeContext } from './types';

/** The style's notes for each bar of a block, unsorted within the bar. */
type ArrangedBlock = TrackNoteEvent[][];

function arrangeBlock(context: ArrangeContext, range: BarRange): ArrangedBlock {
  const { song, style } = context;
  const block = planBlock(context, range);
  const { barTicks } = block.timing.songMeter;
  const parts = style.parts.slice(0, style.parts.length - countOmittedParts(song, style));
  const layouts = parts.map((part) => layOutPart(part, block));
  markPushes(layouts, block);

  const notesByBar: ArrangedBlock = Array.from({ length: range.endBar - range.startBar }, () => []);
  for (const layout of layouts) {
    if (layout.part.followMode !== 'drum') {
      followChanges(layout, block);
      for (const hit of listRingingHits(layout, block)) hit.isRoot = true;
      assignPitches(layout, block);
    }
    for (const note of performPart(layout, block, context)) {
      notesByBar[Math.floor((note.tick - block.startTick) / barTicks)]?.push(note);
    }
  }
  return notesByBar;
}

interface CacheEntry {
  song: Song;
  key: string;
  notesByBar: ArrangedBlock;
}

/** Enough for playback and an export at once, each with a block and its neighbour. */
const CACHED_BLOCK_COUNT = 4;

const cache = new WeakMap<Style, CacheEntry[]>();

/** Mixer changes and recordings make a new song, but leave the band's notes as they are. */
function hasSameChart(first: Song, second: Song): boolean {
  return (
    first.bars === second.bars &&
    first.sections === second.sections &&
    first.sectionOrder === second.sectionOrder &&
    first.key === second.key &&
    first.mode === second.mode &&
    first.tempo === second.tempo &&
    first.timeSig === second.timeSig &&
    first.trackOrder.length === second.trackOrder.length
  );
}

/** Arranges the block `range`, or returns a recent result for the same inputs. */
export function getArrangedBlock(context: ArrangeContext, range: BarRange): ArrangedBlock {
  const { song, style, loop, loopIteration, jump } = context;
  const loopKey = loop && `${loop.startBar} ${loop.endBar}`;
  const jumpKey = jump && `${jump.fromBar} ${jump.toBar} ${jump.keyShift} ${jump.hasFill}`;
  const key = `${range.startBar} ${range.endBar} ${loopKey} ${loopIteration} ${jumpKey}`;
  const entries = cache.get(style) ?? [];
  const cached = entries.find((entry) => entry.key === key && hasSameChart(entry.song, song));
  if (cached) return cached.notesByBar;
  const notesByBar = arrangeBlock(context, range);
  cache.set(style, [{ song, key, notesByBar }, ...entries.slice(0, CACHED_BLOCK_COUNT - 1)]);
  return notesByBar;
}
