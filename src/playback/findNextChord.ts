import { isSameChord, type Chord } from '../music/chord';
import { getMeter } from '../music/timeSignature';
import type { Ticks } from '../music/units';
import { findChordAtTick, findPlayedBar, getTimeline } from '../song/timeline';
import { findNextPoint, type RoutePoint } from './route';
import type { PlaybackPlan } from './types';

const MAX_SEARCH_BAR_COUNT = 16;

export interface NextChord {
  /** `null` is N.C. */
  chord: Chord | null;
  keyShift: number;
}

/** The first change of chord or key after `tick`, which is in the bar of `start`, across jumps. */
export function findNextChord(
  plan: PlaybackPlan,
  start: RoutePoint,
  tick: Ticks,
): NextChord | null {
  const { song } = plan;
  const { barTicks, chordBeatTicks } = getMeter(song.timeSig);
  const currentChord = findChordAtTick(song, tick);
  let point: RoutePoint | null = start;
  for (let barCount = 0; point && barCount < MAX_SEARCH_BAR_COUNT; barCount++) {
    const { keyShift } = point.pass;
    const barTick = point.barIndex * barTicks;
    const barId = findPlayedBar(getTimeline(song), point.barIndex)?.barId ?? '';
    const chords = (song.bars[barId]?.chords ?? [])
      .filter(({ beat }) => barCount > 0 || barTick + beat * chordBeatTicks > tick)
      .map(({ chord }) => chord);
    if (barCount > 0) chords.unshift(findChordAtTick(song, barTick));
    const isNewKey = keyShift !== start.pass.keyShift;
    const chord = chords.find((candidate) => isNewKey || !isSameChord(candidate, currentChord));
    if (chord !== undefined) return { chord, keyShift };
    point = findNextPoint(plan, point);
  }
  return null;
}
