import type { StoreApi } from 'zustand/vanilla';
import type { Pitch } from '../../music/units';
import type { Division } from '../../song/grid';
import type { BandStore } from '../bandStore';
import type { NoticeStore } from '../noticeStore';
import type { OpenSongStore } from '../OpenSongState';
import type { SettingsStore } from '../settingsStore';
import type { TransportStore } from '../transport/transportState';

/** How the source id of a finger on the screen's keys or pads starts. */
export const SCREEN_SOURCE_PREFIX = 'screen:';

export type RecordMode = 'live' | 'step';

export type PadsLayout = 'keys' | 'pads';

export interface PerformanceOptions {
  /** The step of step recording, and the grid of the piano roll and of quantizing. */
  division: Division;
  shouldQuantizeTakes: boolean;
  arePadsOpen: boolean;
  padsLayout: PadsLayout;
  /** The on-screen keyboard's first key, which is a white one. */
  lowestKeyPitch: Pitch;
}

/** What the user plays, on the screen or on a controller, and its recording. */
export interface PerformanceState extends PerformanceOptions {
  /** A recorded track of the open song. With `null`, notes sound a piano and are not recorded. */
  armedTrackId: string | null;
  recordMode: RecordMode;
  isRecording: boolean;
  heldPitches: Pitch[];

  /** `sourceId` identifies one key or finger. `timestampMs` is in epoch milliseconds. */
  startNote(sourceId: string, pitch: Pitch, velocity: number, timestampMs: number): void;
  /** Ends the source's note on the track and at the pitch with which it started. */
  stopNote(sourceId: string, timestampMs: number): void;
  /** Ends the note of every source whose id starts with `sourcePrefix`. */
  releaseNotes(sourcePrefix: string): void;

  /** Ends any recording. */
  armTrack(trackId: string | null): void;
  /** Arms the song's first recorded track of that kind, and creates one if there is none. */
  armTrackOfKind(isDrumKit: boolean): void;
  /** Starts recording, on a new track if needed, or ends it while the band plays on. */
  toggleRecord(): void;
  setRecordMode(recordMode: RecordMode): void;
  /** Reads the options of `PERFORMANCE_PREFERENCE`. Never rejects. */
  loadOptions(): Promise<void>;
  setOptions(options: Partial<PerformanceOptions>): void;
  createNoteId(): string;

  /** These do nothing outside step recording. */
  enterRest(): void;
  enterTie(): void;
  stepBack(): void;
}

export type PerformanceStore = StoreApi<PerformanceState>;

export interface PerformanceDependencies {
  song: OpenSongStore;
  band: BandStore;
  transport: TransportStore;
  settings: SettingsStore;
  notices: NoticeStore;
}

/** One live take, or one run of step recording, on one track. */
export interface Recorder {
  startNote(sourceId: string, pitch: Pitch, velocity: number, timestampMs: number): void;
  stopNote(sourceId: string, timestampMs: number): void;
  /** Writes the notes that are still held. */
  finish(): void;
}
