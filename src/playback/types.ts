import type { MetronomeSound } from '../music/instruments';
import type { Ticks } from '../music/units';
import type { Song } from '../song/song';
import type { Style } from '../song/style';
import type { BarRange } from '../song/timeline';
import type { SpeedTrainer } from './trainers';

export interface Loop extends BarRange {
  /** True if the bars before the loop play into it. Otherwise playback jumps to its start. */
  hasLeadIn?: boolean;
}

/** What to play. It can be replaced while playing. */
export interface PlaybackPlan {
  song: Song;
  style: Style;
  loop?: Loop | null;
  /** Playback ends before this played bar. The default is the song's end. */
  endBar?: number;
  isMetronomeOn?: boolean;
  /** Also the sound of the count-in. */
  metronomeSound?: MetronomeSound;
  speedTrainer?: SpeedTrainer | null;
  /** The key cycle, as `listKeyShifts` returns it. */
  keyShifts?: readonly number[] | null;
}

export interface StartOptions {
  /** A song tick. Outside the loop, playback starts at the loop's start instead. */
  startTick?: Ticks;
  countInBars?: number;
}

/** `finish` leaves the loop at its end. `nextSection` jumps at the next bar line. */
export type JumpCommand = 'finish' | 'nextSection';

/** What is playing at one instant. */
export interface PlaybackLocation {
  /** Song ticks. A count-in runs up to the start tick, so its ticks can be negative. */
  tick: Ticks;
  /** Only increases while playing, so a difference is a duration even across a loop's end. */
  transportTick: Ticks;
  /** During a count-in, the song tick at which the band enters. Otherwise `null`. */
  entryTick: Ticks | null;
  /** The song tick at which playback next jumps or ends. */
  jumpTick: Ticks;
  /** The played bar that follows this one. `null` in the last bar. */
  nextBarIndex: number | null;
  tempo: number;
  /** Semitones by which the key cycle has moved the song. */
  keyShift: number;
  /** The key shift of the next bar. */
  nextKeyShift: number;
  /** The command that is yet to take effect. */
  pendingCommand: JumpCommand | null;
  /** True once a command has taken playback out of the loop. */
  hasLeftLoop: boolean;
}
