import type { Instrument } from '../../music/instruments';
import type { Pitch } from '../../music/units';
import type { TransportStore } from '../transport/transportState';

interface LiveNote {
  trackId: string | null;
  pitch: Pitch;
  /** Sounds in place of the piano when `trackId` is `null`. It rings out by itself. */
  drumKit?: Instrument;
}

export interface LiveNotes {
  start(sourceId: string, note: LiveNote, velocity: number): void;
  /** Returns false if the source holds no note. */
  stop(sourceId: string): boolean;
  listSourceIds(): string[];
  listPitches(): Pitch[];
}

/** Remembers what each source started, so that its release ends that note whatever has changed. */
export function createLiveNotes(transport: TransportStore): LiveNotes {
  const notesBySourceId = new Map<string, LiveNote>();

  return {
    start(sourceId, note, velocity) {
      const { trackId, pitch, drumKit } = note;
      if (trackId === null && drumKit) transport.getState().auditionInstrument(drumKit, [pitch]);
      else transport.getState().startLiveNote(trackId, pitch, velocity);
      notesBySourceId.set(sourceId, note);
    },

    stop(sourceId) {
      const note = notesBySourceId.get(sourceId);
      if (!note) return false;
      notesBySourceId.delete(sourceId);
      const isStillHeld = [...notesBySourceId.values()].some(
        ({ trackId, pitch }) => trackId === note.trackId && pitch === note.pitch,
      );
      if (!isStillHeld) transport.getState().stopLiveNote(note.trackId, note.pitch);
      return true;
    },

    listSourceIds: () => [...notesBySourceId.keys()],
    listPitches: () => [...notesBySourceId.values()].map(({ pitch }) => pitch),
  };
}
