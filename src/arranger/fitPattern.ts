import type { Meter } from '../music/timeSignature';
import { TICKS_PER_QUARTER, type Ticks } from '../music/units';
import type { SectionType } from '../song/song';
import type { Pattern, StylePart } from '../song/style';
import { mapBarBeats, mapPatternBeats } from './beatMap';
import { listPatternChords, type PatternChord } from './patternChords';
import { applySwing, type Swing } from './swing';

/** A pattern chord within one song bar, swung, in song ticks from that bar's start. */
export interface FittedChord extends PatternChord {
  /** Continues a chord of the previous bar. */
  isTiedFromPrevious: boolean;
  isTiedToNext: boolean;
}

export interface FittedBar {
  chords: FittedChord[];
  /** True when the part is silent for the whole pattern bar. */
  isRest: boolean;
}

/** Empty for a pattern without notes. */
type FittedPattern = FittedBar[];

export interface Timing {
  patternMeter: Meter;
  songMeter: Meter;
  swing: Swing;
}

export const REST_BAR: FittedBar = { chords: [], isRest: true };

const SHUFFLE: Swing = { ratio: 2 / 3, pairTicks: TICKS_PER_QUARTER };

/** An untied copy at another time. A spread would give the arranger's hot loops many object shapes. */
export function copyChord(
  chord: PatternChord,
  tick: Ticks,
  endTick: Ticks,
  level = 1,
): FittedChord {
  return {
    tick,
    endTick,
    pitches: chord.pitches,
    velocities:
      level === 1
        ? chord.velocities
        : chord.velocities.map((velocity) => Math.round(velocity * level)),
    role: chord.role,
    variation: chord.variation,
    isOptional: chord.isOptional,
    isLate: chord.isLate,
    onsetNoteCount: chord.onsetNoteCount,
    lowerNoteCount: chord.lowerNoteCount,
    profile: chord.profile,
    isTiedFromPrevious: false,
    isTiedToNext: false,
  };
}

function isTriplet(offset: Ticks): boolean {
  return offset % 20 === 0 && offset % 60 !== 0;
}

/** Converts an offset within a pattern beat to the offset within a song beat. */
function warpOffset(offset: Ticks, { patternMeter, songMeter, swing }: Timing): Ticks {
  const isStraight = swing.ratio === 0.5 && !songMeter.isCompound;
  const isExempt = isStraight || patternMeter.isCompound || isTriplet(offset);
  const swungOffset = isExempt
    ? offset
    : applySwing(offset, songMeter.isCompound ? SHUFFLE : swing);
  return Math.round((swungOffset * songMeter.chordBeatTicks) / patternMeter.chordBeatTicks);
}

/** The song tick at which `chord` ends when it starts in song beat `startBeat`. */
function findEndTick(
  chord: PatternChord,
  startBeat: number,
  beats: number[],
  timing: Timing,
): Ticks {
  const beatTicks = timing.patternMeter.chordBeatTicks;
  const cycleBeats = (beats[beats.length - 1] ?? 0) + 1;
  const getPatternTick = (songBeat: number): Ticks =>
    ((beats[songBeat % beats.length] ?? 0) + (songBeat < beats.length ? 0 : cycleBeats)) *
    beatTicks;

  let lastBeat = startBeat;
  while (lastBeat + 1 < startBeat + beats.length) {
    const nextTick = getPatternTick(lastBeat + 1);
    const endsInLastBeat = chord.endTick < getPatternTick(lastBeat) + beatTicks;
    if (endsInLastBeat || nextTick <= chord.tick || nextTick >= chord.endTick) break;
    lastBeat++;
  }
  const offset = Math.min(beatTicks, chord.endTick - getPatternTick(lastBeat));
  return lastBeat * timing.songMeter.chordBeatTicks + warpOffset(offset, timing);
}

/** The chords that start in each pattern beat. */
function groupByBeat(chords: readonly PatternChord[], beatTicks: Ticks): PatternChord[][] {
  const chordsByBeat: PatternChord[][] = [];
  for (const chord of chords) (chordsByBeat[Math.floor(chord.tick / beatTicks)] ??= []).push(chord);
  return chordsByBeat;
}

/** The chords that start in `beat`. A long chord whose own beat is skipped starts late. */
function listStartingChords(
  chordsByBeat: PatternChord[][],
  beat: number,
  previousBeat: number,
  beatTicks: Ticks,
): PatternChord[] {
  const chords = chordsByBeat[beat] ?? [];
  if (previousBeat + 1 >= beat || chords[0]?.tick === beat * beatTicks) return chords;
  const skippedChords = chordsByBeat.slice(previousBeat + 1, beat).flat();
  return [...skippedChords.filter((chord) => chord.endTick > (beat + 0.5) * beatTicks), ...chords];
}

/** `beats` gives the pattern's beat for each song beat. */
function fitBeats(chords: PatternChord[], beats: number[], timing: Timing): FittedPattern {
  const { patternMeter, songMeter } = timing;
  const { barTicks, chordBeatCount } = songMeter;
  const beatTicks = patternMeter.chordBeatTicks;
  const bars: FittedBar[] = Array.from({ length: beats.length / chordBeatCount }, (_, barIndex) => {
    const beat = beats[barIndex * chordBeatCount] ?? 0;
    const barTick = (beat - (beat % patternMeter.chordBeatCount)) * beatTicks;
    const soundsInBar = (chord: PatternChord): boolean =>
      chord.tick < barTick + patternMeter.barTicks && chord.endTick > barTick;
    return { chords: [], isRest: !chords.some(soundsInBar) };
  });

  const chordsByBeat = groupByBeat(chords, beatTicks);
  beats.forEach((patternBeat, songBeat) => {
    const beatTick = patternBeat * beatTicks;
    const previousBeat = beats[songBeat - 1] ?? patternBeat;
    for (const chord of listStartingChords(chordsByBeat, patternBeat, previousBeat, beatTicks)) {
      const offset = warpOffset(Math.max(0, chord.tick - beatTick), timing);
      const tick = songBeat * songMeter.chordBeatTicks + offset;
      const endOffset = chord.endTick - beatTick;
      const writtenEndTick =
        endOffset <= beatTicks
          ? tick - offset + warpOffset(endOffset, timing)
          : findEndTick(chord, songBeat, beats, timing);
      const endTick = Math.max(tick + 1, writtenEndTick);
      for (let barTick = tick - (tick % barTicks); barTick < endTick; barTick += barTicks) {
        const bar = bars[(barTick / barTicks) % bars.length];
        if (!bar) continue;
        bar.isRest = false;
        const segment = copyChord(
          chord,
          Math.max(0, tick - barTick),
          Math.min(barTicks, endTick - barTick),
        );
        segment.isTiedFromPrevious = tick < barTick;
        segment.isTiedToNext = endTick > barTick + barTicks;
        // A chord held around the pattern's end arrives after the first bar's own chords.
        if (segment.isTiedFromPrevious) bar.chords.unshift(segment);
        else bar.chords.push(segment);
      }
    }
  });

  return bars;
}

/** An ending's last bar always becomes exactly one song bar, so that its hit is on the downbeat. */
function fitEnding(chords: PatternChord[], barCount: number, timing: Timing): FittedPattern {
  const patternBeats = timing.patternMeter.chordBeatCount;
  const songBeats = timing.songMeter.chordBeatCount;
  const beats = [
    ...mapPatternBeats(barCount - 1, patternBeats, songBeats),
    ...mapBarBeats(barCount - 1, patternBeats, songBeats),
  ];
  const bars = fitBeats(chords, beats, timing);
  const hitTick = (barCount - 1) * timing.patternMeter.barTicks;
  const lastBar = bars[bars.length - 1];
  // The beat maps that repeat beat 1 would otherwise strike the hit twice.
  if (lastBar && chords.every((chord) => chord.tick <= hitTick)) {
    lastBar.chords = lastBar.chords.filter((chord) => chord.tick === 0);
    for (const chord of lastBar.chords) {
      if (chord.endTick > timing.songMeter.chordBeatTicks)
        chord.endTick = timing.songMeter.barTicks;
    }
  }
  return bars;
}

interface CacheEntry {
  timing: Timing;
  isDrumPart: boolean;
  isEnding: boolean;
  bars: FittedPattern;
}

const cache = new WeakMap<Pattern, CacheEntry>();

function isSameTiming(first: Timing, second: Timing): boolean {
  return (
    first.patternMeter === second.patternMeter &&
    first.songMeter === second.songMeter &&
    first.swing.ratio === second.swing.ratio &&
    first.swing.pairTicks === second.swing.pairTicks
  );
}

/** The part's pattern for `type`, mapped to the song's time signature and swung. */
export function fitPattern(part: StylePart, type: SectionType, timing: Timing): FittedPattern {
  const pattern = part.patterns[type];
  if (pattern.notes.length === 0) return [];
  const isDrumPart = part.followMode === 'drum';
  const isEnding = type === 'ending';
  const entry = cache.get(pattern);
  if (
    entry?.isDrumPart === isDrumPart &&
    entry.isEnding === isEnding &&
    isSameTiming(entry.timing, timing)
  ) {
    return entry.bars;
  }
  const { barCount } = pattern;
  const chords = listPatternChords(pattern, isDrumPart);
  const beats = mapPatternBeats(
    barCount,
    timing.patternMeter.chordBeatCount,
    timing.songMeter.chordBeatCount,
  );
  const bars = isEnding ? fitEnding(chords, barCount, timing) : fitBeats(chords, beats, timing);
  cache.set(pattern, { timing, isDrumPart, isEnding, bars });
  return bars;
}
