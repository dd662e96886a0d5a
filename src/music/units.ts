/** An integer position or length, at `TICKS_PER_QUARTER` to the quarter note. */
export type Ticks = number;

export type Seconds = number;

/** A MIDI note number, 0–127. Middle C is 60. */
export type Pitch = number;

/** 0 (C) to 11 (B). */
export type PitchClass = number;

export const TICKS_PER_QUARTER = 480;
export const TICKS_PER_SIXTEENTH = TICKS_PER_QUARTER / 4;
export const MIDDLE_C = 60;
export const MAX_MIDI_VALUE = 127;

/** The non-negative remainder of `value / divisor`. */
export function modulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function toPitchClass(semitones: number): PitchClass {
  return modulo(semitones, 12);
}

/** Moves `pitch` by the fewest octaves that put it in a range of at least one octave. */
export function moveIntoRange(pitch: number, lowest: Pitch, highest: Pitch): Pitch {
  if (pitch < lowest) return lowest + toPitchClass(pitch - lowest);
  if (pitch > highest) return highest - toPitchClass(highest - pitch);
  return pitch;
}
