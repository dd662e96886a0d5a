import { getMeter } from '../music/timeSignature';
import { toPitchClass, type Ticks } from '../music/units';
import { getRecord } from '../song/song';
import { findChordAtTick, findPlayedBar, getTimeline, type BarRange } from '../song/timeline';
import { findNextBar } from './form';
import { getHarmony, isSameHarmony, type Harmony } from './harmony';
import type { ArrangeContext } from './types';

/** Later than any tick of a song. Unlike `Infinity`, it keeps tick arithmetic in small integers. */
export const NEVER: Ticks = 2 ** 29;

/** The time during which one chord sounds. `harmony` is `null` for N.C. */
export interface ChordSpan {
  harmony: Harmony | null;
  startTick: Ticks;
  /** `NEVER` for the last span. */
  endTick: Ticks;
  /** Where the band takes the chord: `startTick`, or earlier when a part pushes it. */
  pushTick: Ticks;
}

/**
 * The chords of `range` and of the bar that plays after it, with equal neighbours merged. Ticks
 * run on across a jump, as the band hears it.
 */
export function listChordSpans(context: ArrangeContext, range: BarRange): ChordSpan[] {
  const { song, jump } = context;
  const { barTicks, chordBeatTicks } = getMeter(song.timeSig);
  const spans: ChordSpan[] = [];
  let tonic = song.key;
  let bar = findPlayedBar(getTimeline(song), range.startBar);
  let hasJumped = true;

  for (let position = range.startBar; bar && position <= range.endBar; position++) {
    let slots = getRecord(song.bars, bar.barId).chords;
    if (hasJumped && slots[0]?.beat !== 0) {
      slots = [{ beat: 0, chord: findChordAtTick(song, bar.barIndex * barTicks) }, ...slots];
    }
    for (const { beat, chord } of slots) {
      const harmony = chord && getHarmony(chord, tonic, song.mode);
      const previous = spans[spans.length - 1];
      if (previous && isSameHarmony(previous.harmony, harmony)) continue;
      const startTick = position * barTicks + beat * chordBeatTicks;
      if (previous) previous.endTick = startTick;
      spans.push({ harmony, startTick, endTick: NEVER, pushTick: startTick });
    }
    hasJumped = jump?.fromBar === bar.barIndex;
    if (jump && hasJumped) tonic = toPitchClass(tonic + jump.keyShift);
    bar = findNextBar(context, bar.barIndex);
  }
  return spans;
}
