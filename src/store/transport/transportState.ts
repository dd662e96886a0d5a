import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../audio/AudioEngine';
import type { Chord } from '../../music/chord';
import type { Instrument } from '../../music/instruments';
import type { Key } from '../../music/key';
import type { Pitch, Seconds, Ticks } from '../../music/units';
import type { NextChord } from '../../playback/findNextChord';
import type { KeyCycle, SpeedTrainer } from '../../playback/trainers';
import type { JumpCommand, PlaybackLocation } from '../../playback/types';
import type { Song } from '../../song/song';
import type { Style } from '../../song/style';
import type { BarRange } from '../../song/timeline';
import type { MergeOptions } from '../mergeOptions';

export type TransportStatus = 'stopped' | 'loading' | 'countIn' | 'playing' | 'interrupted';

/** The playhead was at `tick` at `timeMs` (`Clock.now`) and moves on as far as `endTick`. */
export interface PlayheadAnchor {
  tick: Ticks;
  timeMs: number;
  /** 0 while the playhead stands still. */
  ticksPerMs: number;
  endTick: Ticks;
}

/** A song and style that play in place of the open song, with no count-in. */
export interface PreviewRequest {
  /** Identifies the preview to the screen that started it, such as by a style id. */
  id: string;
  song: Song;
  style: Style;
  /** The default is the whole of `song`. */
  range?: BarRange;
  isLooping?: boolean;
  /** A part's name. It replaces the song's own mutes and solos. */
  soloedPart?: string | null;
}

export interface TransportValues {
  /** Of the open song: `stopped` during a preview. */
  status: TransportStatus;
  /** Where playback starts, and where it returns to. */
  cursorTick: Ticks;
  /** The playing beat, or the cursor when not playing. Only leaf components subscribe to it. */
  positionTick: Ticks;
  /** Beats left in the count-in, with the sounding one. 0 outside a count-in. */
  countInBeatsLeft: number;
  /** The played bar that follows the position's, across loops and jumps. `null` in the last. */
  nextBarIndex: number | null;
  /** The chord at the position. `null` is N.C. */
  currentChord: Chord | null;
  /** `null` if no change comes soon. */
  nextChord: NextChord | null;
  /** Replaced on every beat. Components read it through `usePlayheadTick`. */
  anchor: PlayheadAnchor;

  /** Played bars. It follows its bars through edits, as does `loopRange`. */
  selection: BarRange | null;
  /** `null` while Loop is off. */
  loopRange: BarRange | null;
  /** True if Loop was turned on with nothing selected. The intro then plays into the loop. */
  isLoopingForm: boolean;
  /** True from a command that leaves the loop until playback stops. */
  hasLeftLoop: boolean;
  pendingCommand: JumpCommand | null;

  speedTrainer: SpeedTrainer | null;
  keyCycle: KeyCycle | null;
  /** The key cycle's twelve shifts, in playing order. */
  keyShifts: number[] | null;
  /** The speed trainer's current tempo. `null` while the song's own tempo applies. */
  trainerTempo: number | null;
  /** Semitones by which the key cycle has moved the song. Charts show the moved key. */
  keyShift: number;
  /** The coming `keyShift`, during the last bar before it changes. Otherwise `null`. */
  nextKeyShift: number | null;

  preview: { id: string; status: 'loading' | 'playing' } | null;
  previewAnchor: PlayheadAnchor;
}

export interface TransportActions {
  /** Resolves once playback has started, or has failed or been cancelled: see `status`. */
  play(): Promise<void>;
  /** Moves the cursor and plays. */
  playFrom(tick: Ticks): Promise<void>;
  /** Stops the song or the preview. */
  stop(): void;
  togglePlayback(): void;

  /** Moves the cursor, and playback with it. `tick` is clamped to the song. */
  seek(tick: Ticks): void;
  moveCursorByBars(barCount: number): void;
  moveCursorByBeats(beatCount: number): void;

  /** While Loop is on, a new selection becomes the loop. Clearing it leaves the loop as it is. */
  setSelection(range: BarRange | null): void;
  /** Loops the selection, or else the form without its intro and ending. */
  toggleLoop(): void;
  /** Loops `range`. `null` turns Loop off. */
  setLoop(range: BarRange | null): void;
  /** Leaves the loop at its end, with a fill. A second call cancels it. */
  finishAfterPass(): void;
  /** Jumps to the next section at the next bar line, with a fill. A second call cancels it. */
  jumpToNextSection(): void;

  /** These edit the song, and a burst of calls is one undo step. A tempo ends the speed trainer. */
  setTempo(tempo: number, mergeOptions?: MergeOptions): void;
  changeTempoBy(beatsPerMinute: number): void;
  transposeBy(semitones: number): void;

  /** Turning a trainer on turns Loop on. */
  setSpeedTrainer(speedTrainer: SpeedTrainer | null): void;
  setKeyCycle(keyCycle: KeyCycle | null): void;
  turnOffTrainers(): void;

  /** Stops whatever is playing and starts the preview. */
  startPreview(request: PreviewRequest): Promise<void>;
  /** Heard from the next beat. Does nothing unless the preview `request.id` is running. */
  updatePreview(request: PreviewRequest): void;
  /** Does nothing unless a preview is running. */
  stopPreview(): void;

  /** Sounds the chord on a piano, unless the band is playing. */
  auditionChord(chord: Chord, key: Key): void;
  /** Loads the instrument and plays a short phrase, or `pitches` together. */
  auditionInstrument(instrument: Instrument, pitches?: readonly Pitch[]): void;
  /** Sounds at once and changes no state. A `trackId` of `null` is a piano. */
  startLiveNote(trackId: string | null, pitch: Pitch, velocity: number): void;
  stopLiveNote(trackId: string | null, pitch: Pitch): void;

  /** `time` is on the audio clock, up to ten seconds ago. `null` unless the song is playing. */
  locateTime(time: Seconds): PlaybackLocation | null;
  /** `listener` runs before the song stops for any reason, while `locateTime` still answers. */
  subscribeToStop(listener: () => void): Unsubscribe;
}

export type TransportState = TransportValues & TransportActions;

export type TransportStore = StoreApi<TransportState>;

/** True from Play until playback stops. */
export function isActiveStatus(status: TransportStatus): boolean {
  return status !== 'stopped' && status !== 'interrupted';
}
