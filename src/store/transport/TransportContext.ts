import type { PlaybackPlan } from '../../playback/types';
import type { PlaybackController } from './createPlaybackController';
import type { TransportState } from './transportState';

/** What the groups of transport actions share. */
export interface TransportContext {
  get(): TransportState;
  set(values: Partial<TransportState>): void;
  controller: PlaybackController;
  /** The open song with the loop, the trainers and the metronome. `null` with no open song. */
  getSongPlan(): PlaybackPlan | null;
  /** Sets values that the plan is made from, and hands the new plan to the player. */
  setPlanValues(values: Partial<TransportState>): void;
}
