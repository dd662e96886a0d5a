import type { Instrument } from '../music/instruments';
import type { TrackNoteEvent } from '../music/noteEvent';
import type { Pitch, Seconds, Ticks } from '../music/units';

export type Unsubscribe = () => void;

/** A note that continues past a `cancelFrom` tick. */
export interface SustainedNote {
  trackId: string;
  pitch: Pitch;
  endTick: Ticks;
}

export interface AudioInterruption {
  /** `began`: a call or another app took the output. `outputLost`: headphones were unplugged. */
  type: 'began' | 'ended' | 'outputLost';
}

/**
 * Plays notes on sampled instruments.
 *
 * Ticks here are transport ticks: they only increase while playing, with loops unrolled.
 * Seconds are on the audio clock.
 */
export interface AudioEngine {
  /** Starts the output and the clock. Await it before scheduling; it is cheap when running. */
  resume(): Promise<void>;
  /** Stops the output and the clock, to save power while nothing sounds. */
  suspend(): Promise<void>;
  isRunning(): boolean;
  getCurrentTime(): Seconds;
  /** Calls `listener` about every 25 ms while running, in the background too. */
  subscribeToClock(listener: () => void): Unsubscribe;
  subscribeToInterruptions(listener: (interruption: AudioInterruption) => void): Unsubscribe;

  /** Decodes the instruments that are not loaded yet. Resolves to those that failed. */
  loadInstruments(instruments: readonly Instrument[]): Promise<Instrument[]>;
  isInstrumentLoaded(instrument: Instrument): boolean;
  /** Sets the instrument for notes scheduled from now on. An unloaded instrument is silent. */
  setInstrument(trackId: string, instrument: Instrument): void;
  /** Applies at once, to sounding notes too. `pan` is −64…63; the others are 0–127. */
  setMix(trackId: string, volume: number, pan: number, reverb: number, chorus: number): void;
  /** Frees the track once its notes end. Instruments that no track uses may be evicted. */
  removeTrack(trackId: string): void;

  /** Maps `atTick` to `atTime`, and later ticks at `quarterNotesPerMinute`. */
  setTempo(quarterNotesPerMinute: number, atTick: Ticks, atTime: Seconds): void;
  /** Plays each note at `atTick + note.tick`. */
  schedule(noteEvents: readonly TrackNoteEvent[], atTick: Ticks): void;
  /**
   * Removes scheduled notes that start at or after `tick`. A note that sounds across `tick` is
   * released there, unless `sustainedNotes` lists its track and pitch, which moves its end.
   * Drum notes that have started always ring out. Call `setTempo` first if the tempo changes.
   */
  cancelFrom(tick: Ticks, sustainedNotes: readonly SustainedNote[]): void;

  /** Starts a live note now. Resumes the output if needed. */
  startNote(trackId: string, pitch: Pitch, velocity: number): void;
  /** Releases a live note. */
  stopNote(trackId: string, pitch: Pitch): void;
  /** Fades out every scheduled and live note. */
  stopAll(): void;
}
