import type { AudioEngine, SustainedNote } from '../audio/AudioEngine';
import type { TrackNoteEvent } from '../music/noteEvent';
import { TICKS_PER_SIXTEENTH, type Ticks } from '../music/units';
import { listAudibleTracks, type Track } from '../song/tracks';
import { METRONOME_TRACK_ID } from './segmentNotes';

/** Holds arranged notes until they are due, and knows which of those it has sent still sound. */
export interface NoteFeed {
  /** Notes of muted tracks are not sent, so they take no voices. */
  setTracks(tracks: readonly Track[]): void;
  add(notes: readonly TrackNoteEvent[]): void;
  /** Sends the notes before `endTick`. Returns false if it had to drop some before `nowTick`. */
  send(nowTick: number, endTick: number): boolean;
  /**
   * Cancels every note from `tick` on, so that only `heldNotes` sound across it. Each of them
   * carries on if its pitch is sounding, and is struck at `tick` if not, or if its track is one of
   * `restartedTrackIds`.
   */
  replaceFrom(
    tick: Ticks,
    heldNotes: readonly TrackNoteEvent[],
    restartedTrackIds: readonly string[],
  ): void;
  /** Cancels the notes that start from `tick` on, and lets the others end. */
  cancelUpcomingNotes(tick: Ticks): void;
}

function getEndTick(note: TrackNoteEvent): Ticks {
  return note.tick + note.duration;
}

function findSamePitch<Note extends Pick<SustainedNote, 'trackId' | 'pitch'>>(
  notes: readonly Note[],
  { trackId, pitch }: TrackNoteEvent,
): Note | undefined {
  return notes.find((note) => note.pitch === pitch && note.trackId === trackId);
}

export function createNoteFeed(engine: AudioEngine): NoteFeed {
  /** In tick order. */
  let pendingNotes: TrackNoteEvent[] = [];
  let sentNotes: TrackNoteEvent[] = [];
  let audibleTrackIds = new Set<string>();

  /** Returns those of `keptNotes` that were sounding at `tick`, and so carry on. */
  function cancelFrom(tick: Ticks, keptNotes: readonly TrackNoteEvent[]): SustainedNote[] {
    const sustainedNotes: SustainedNote[] = [];
    sentNotes = sentNotes
      .filter((note) => note.tick < tick && getEndTick(note) > tick)
      .flatMap((note) => {
        const keptNote = findSamePitch(keptNotes, note);
        if (!keptNote) return [];
        const endTick = getEndTick(keptNote);
        sustainedNotes.push({ trackId: note.trackId, pitch: note.pitch, endTick });
        return [{ ...note, duration: endTick - note.tick }];
      });
    engine.cancelFrom(tick, sustainedNotes);
    return sustainedNotes;
  }

  return {
    setTracks(tracks) {
      audibleTrackIds = new Set(listAudibleTracks(tracks).map(({ id }) => id));
      audibleTrackIds.add(METRONOME_TRACK_ID);
    },

    add(notes) {
      pendingNotes = pendingNotes.concat(notes).sort((first, second) => first.tick - second.tick);
    },

    send(nowTick, endTick) {
      const laterIndex = pendingNotes.findIndex((note) => note.tick >= endTick);
      const dueNotes = pendingNotes.splice(0, laterIndex < 0 ? pendingNotes.length : laterIndex);
      const notes = dueNotes.filter(
        (note) => note.tick >= nowTick && audibleTrackIds.has(note.trackId),
      );
      if (notes.length > 0) {
        sentNotes = sentNotes.filter((note) => getEndTick(note) > nowTick).concat(notes);
        engine.schedule(notes, 0);
      }
      return dueNotes.every((note) => note.tick >= nowTick);
    },

    replaceFrom(tick, heldNotes, restartedTrackIds) {
      const keptNotes = heldNotes.filter(({ trackId }) => !restartedTrackIds.includes(trackId));
      const sustainedNotes = cancelFrom(tick, keptNotes);
      pendingNotes = heldNotes
        .filter((note) => !findSamePitch(sustainedNotes, note))
        .map((note) => ({ ...note, tick, duration: getEndTick(note) - tick }))
        .filter(({ duration }) => duration > TICKS_PER_SIXTEENTH);
    },

    cancelUpcomingNotes(tick) {
      cancelFrom(
        tick,
        sentNotes.filter((note) => note.tick < tick && getEndTick(note) > tick),
      );
      pendingNotes = [];
    },
  };
}
