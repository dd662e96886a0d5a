import { TICKS_PER_QUARTER, type Seconds, type Ticks } from '../music/units';

interface TempoSegment {
  tick: Ticks;
  time: Seconds;
  secondsPerTick: number;
}

export interface TempoMap {
  /** Replaces the mapping from `atTick` on. */
  setTempo(quarterNotesPerMinute: number, atTick: Ticks, atTime: Seconds): void;
  getTime(tick: Ticks): Seconds;
}

/** Notes are scheduled only near the present, so older segments are never read. */
const MAX_SEGMENT_COUNT = 8;

export function createTempoMap(): TempoMap {
  let newestFirst: TempoSegment[] = [];

  return {
    setTempo(quarterNotesPerMinute, atTick, atTime) {
      const secondsPerTick = 60 / quarterNotesPerMinute / TICKS_PER_QUARTER;
      const earlierSegments = newestFirst.filter((segment) => segment.tick < atTick);
      newestFirst = [{ tick: atTick, time: atTime, secondsPerTick }, ...earlierSegments];
      newestFirst.splice(MAX_SEGMENT_COUNT);
    },

    getTime(tick) {
      const segment =
        newestFirst.find((candidate) => candidate.tick <= tick) ??
        newestFirst[newestFirst.length - 1];
      if (!segment) throw new Error(`Tick ${tick} has no time: setTempo has not been called`);
      return segment.time + (tick - segment.tick) * segment.secondsPerTick;
    },
  };
}
