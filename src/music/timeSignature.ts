import { TICKS_PER_QUARTER, type Seconds, type Ticks } from './units';

export const TIME_SIGNATURES = ['2/2', '3/4', '4/4', '5/4', '6/8', '12/8'] as const;

export type TimeSignature = (typeof TIME_SIGNATURES)[number];

export interface Meter {
  numerator: number;
  denominator: number;
  /** Counted beats in a bar: the beats that the tempo and the metronome count. */
  beatCount: number;
  beatTicks: Ticks;
  barTicks: Ticks;
  /** Positions at which a chord can start: the counted beats, or the quarters in 2/2. */
  chordBeatCount: number;
  chordBeatTicks: Ticks;
  /** True when a counted beat is a dotted quarter. */
  isCompound: boolean;
}

function defineMeter(numerator: number, denominator: number): Meter {
  const isCompound = denominator === 8;
  const barTicks = (numerator * 4 * TICKS_PER_QUARTER) / denominator;
  const beatCount = isCompound ? numerator / 3 : numerator;
  const chordBeatCount = denominator === 2 ? 2 * beatCount : beatCount;
  return {
    numerator,
    denominator,
    beatCount,
    beatTicks: barTicks / beatCount,
    barTicks,
    chordBeatCount,
    chordBeatTicks: barTicks / chordBeatCount,
    isCompound,
  };
}

const METERS: Record<TimeSignature, Meter> = {
  '2/2': defineMeter(2, 2),
  '3/4': defineMeter(3, 4),
  '4/4': defineMeter(4, 4),
  '5/4': defineMeter(5, 4),
  '6/8': defineMeter(6, 8),
  '12/8': defineMeter(12, 8),
};

export function getMeter(timeSig: TimeSignature): Meter {
  return METERS[timeSig];
}

/** Converts a tempo in counted beats per minute to quarter notes per minute. */
export function getQuarterNotesPerMinute(tempo: number, timeSig: TimeSignature): number {
  return (tempo * METERS[timeSig].beatTicks) / TICKS_PER_QUARTER;
}

export function getSecondsPerTick(tempo: number, timeSig: TimeSignature): Seconds {
  return 60 / (tempo * METERS[timeSig].beatTicks);
}
