import type { Ticks } from '../music/units';
import type { StylePart } from '../song/style';
import type { BarPlan } from './block';
import {
  copyChord,
  fitPattern,
  REST_BAR,
  type FittedBar,
  type FittedChord,
  type Timing,
} from './fitPattern';

const HI_HAT_AND_RIDE_PITCHES = [42, 46, 51];
const CRASH_LEVEL = 0.9;

function hasNotes(part: StylePart, type: BarPlan['grooveType']): boolean {
  return part.patterns[type].notes.length > 0;
}

/** `before` up to `tick`, then `after`. */
function spliceBars(before: FittedBar, after: FittedBar, tick: Ticks): FittedBar {
  const hasOnset = after.chords.some((chord) => chord.tick === tick);
  const chords: FittedChord[] = [];
  for (const chord of before.chords) {
    if (chord.tick >= tick) break;
    const shortenedChord = copyChord(chord, chord.tick, Math.min(chord.endTick, tick));
    shortenedChord.isTiedFromPrevious = chord.isTiedFromPrevious;
    chords.push(shortenedChord);
  }
  for (const chord of after.chords) {
    if (chord.tick >= tick) chords.push(chord);
    else if (!hasOnset && chord.endTick > tick) chords.push(copyChord(chord, tick, chord.endTick));
  }
  return { chords, isRest: before.isRest };
}

function delayBar({ chords, isRest }: FittedBar, delay: Ticks, barTicks: Ticks): FittedBar {
  const delayedChords = chords
    .filter((chord) => chord.tick + delay < barTicks)
    .map((chord) =>
      copyChord(chord, chord.tick + delay, Math.min(barTicks, chord.endTick + delay)),
    );
  return { chords: delayedChords, isRest };
}

/** A part that rests joins a section's fill if it plays in the next section, or if it is drums. */
function playsFill(part: StylePart, plan: BarPlan): boolean {
  const isDrumPart = part.followMode === 'drum';
  if (plan.fillKind === 'beat') return isDrumPart && hasNotes(part, plan.grooveType);
  return (
    plan.fillKind === 'half' &&
    (isDrumPart || hasNotes(part, plan.grooveType) || hasNotes(part, plan.nextGrooveType))
  );
}

function chooseBar(part: StylePart, plan: BarPlan, timing: Timing): FittedBar {
  const { barTicks, chordBeatCount, chordBeatTicks } = timing.songMeter;
  const groove = fitPattern(part, plan.grooveType, timing);
  const grooveBar = groove[plan.phraseIndex % groove.length] ?? REST_BAR;

  if (plan.alignedType) {
    const pattern = fitPattern(part, plan.alignedType, timing);
    const bar = pattern[pattern.length - 1 - plan.remainingBarCount];
    if (plan.alignedType === 'ending' && plan.remainingBarCount === 0) {
      if (plan.lastChordTick === 0) return bar ?? REST_BAR;
      return spliceBars(
        grooveBar,
        delayBar(bar ?? REST_BAR, plan.lastChordTick, barTicks),
        plan.lastChordTick,
      );
    }
    if (bar) return bar;
  }
  if (!playsFill(part, plan)) return grooveBar;
  const fill = fitPattern(part, 'fill', timing);
  const fillBar = fill[fill.length - 1];
  const beatCount = plan.fillKind === 'half' && chordBeatCount > 2 ? 2 : 1;
  return fillBar
    ? spliceBars(grooveBar, fillBar, barTicks - beatCount * chordBeatTicks)
    : grooveBar;
}

/** Starts `bar` with the hit of the part's ending, which is the style's own crash and kick. */
function addCrash(bar: FittedBar, part: StylePart, timing: Timing): FittedBar {
  const ending = fitPattern(part, 'ending', timing);
  const crash = (ending[ending.length - 1] ?? REST_BAR).chords
    .filter((chord) => chord.tick === 0)
    .map((chord) => copyChord(chord, 0, chord.endTick, CRASH_LEVEL));
  if (crash.length === 0) return bar;
  const remainingChords = bar.chords.filter(
    ({ tick, pitches }) => tick > 0 || !HI_HAT_AND_RIDE_PITCHES.includes(pitches[0] ?? 0),
  );
  return { chords: [...crash, ...remainingChords], isRest: false };
}

/** What `part` plays in one bar: its groove, with any fill, crash or ending. */
export function choosePatternBar(part: StylePart, plan: BarPlan, timing: Timing): FittedBar {
  const bar = chooseBar(part, plan, timing);
  const isFinalHit = plan.alignedType === 'ending' && plan.remainingBarCount === 0;
  const resolvesFill =
    part.followMode === 'drum' &&
    part.patterns.fill.notes.length > 0 &&
    plan.previousFillKind !== null &&
    (plan.previousFillKind !== 'beat' || hasNotes(part, plan.grooveType));
  return resolvesFill && !isFinalHit ? addCrash(bar, part, timing) : bar;
}
