import type { Pitch, Ticks } from './units';

export interface NoteEvent {
  tick: Ticks;
  duration: Ticks;
  pitch: Pitch;
  /** 1–127. */
  velocity: number;
}

export interface TrackNoteEvent extends NoteEvent {
  trackId: string;
}
