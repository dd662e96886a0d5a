import type { Pitch, Ticks } from '../../music/units';
import type { PatternNote } from '../../song/style';

/** A recorded note or a pattern note. Edits keep whatever fields it has beyond its position. */
export interface RollNote extends PatternNote {
  id: string;
}

/** Notes are removed, then added. A changed note is in both lists. */
export interface RollChanges {
  removedIds: string[];
  addedNotes: RollNote[];
}

export interface PitchRange {
  lowestPitch: Pitch;
  highestPitch: Pitch;
}

/** The area that notes can occupy. */
export interface RollBounds extends PitchRange {
  endTick: Ticks;
}

/** A change to several notes, as amounts to add. */
export interface NoteDelta {
  tick: Ticks;
  duration: Ticks;
  pitch: number;
  velocity: number;
}

export const NO_DELTA: NoteDelta = { tick: 0, duration: 0, pitch: 0, velocity: 0 };

/** What the ruler shows above one bar. */
export interface BarLabel {
  number: number;
  /** Such as the section and its repeat. */
  caption?: string;
  color?: string;
  /** `offset` is 0 at the bar's start and 1 at its end. */
  chords: { offset: number; symbol: string }[];
}

export interface RollHandle {
  /** Each scrolls only if its target is out of view. */
  revealTick(tick: Ticks): void;
  revealPitch(pitch: Pitch): void;
}
