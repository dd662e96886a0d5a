import { getMeter } from '../../music/timeSignature';
import { createTakeNote, type PlayedNote } from '../../playback/recording/takeNote';
import type { PlaybackLocation } from '../../playback/types';
import type { Services } from '../../services/Services';
import { changeNotes } from '../../song/edits/noteEdits';
import type { SongEdit } from '../../song/edits/songEdit';
import { formatQuantity } from '../../song/formatCount';
import { quantizeNotes, type Grid } from '../../song/grid';
import { listSongNotes, type SongNote } from '../../song/recordedNotes';
import type { Song } from '../../song/song';
import { getSongTicks } from '../../song/timeline';
import type { PerformanceDependencies, Recorder } from './performanceState';

interface LiveRecorderOptions {
  trackId: string;
  getGrid(): Grid | null;
  shouldQuantize(): boolean;
  /** Called when the song refuses a note, as at the note limit. */
  onRefused(): void;
}

/**
 * Each note is written to the song when it ends, so that a loop's next pass plays it and an
 * interruption loses nothing. All of them merge into one undo step.
 */
export function createLiveRecorder(
  { audioEngine, clock, createId }: Services,
  { song, transport, settings, notices }: PerformanceDependencies,
  { trackId, getGrid, shouldQuantize, onRefused }: LiveRecorderOptions,
): Recorder {
  const editOptions = { mergeKey: `take ${createId()}`, mergeWindowMs: Infinity, isNoteEdit: true };
  const heldNotes = new Map<string, Omit<PlayedNote, 'end'>>();
  const noteIds = new Set<string>();
  let isRefused = false;

  /** Subtracts the event's age from the audio clock, so a late JS thread does not move the note. */
  function locateTimestamp(timestampMs: number): PlaybackLocation | null {
    const ageMs = Math.max(0, clock.now() - timestampMs) + settings.getState().settings.latencyMs;
    return transport.getState().locateTime(audioEngine.getCurrentTime() - ageMs / 1000);
  }

  function stopNote(sourceId: string, timestampMs: number): void {
    const heldNote = heldNotes.get(sourceId);
    heldNotes.delete(sourceId);
    const openSong = song.getState().song;
    const track = openSong?.tracks[trackId];
    if (!heldNote || !openSong || !track || isRefused) return;

    const note = createTakeNote(
      { ...heldNote, end: locateTimestamp(timestampMs) ?? heldNote.start },
      { barTicks: getMeter(openSong.timeSig).barTicks, isDrumKit: track.isDrumKit },
    );
    if (!note) return;
    const id = createId();
    const edit = changeNotes(trackId, { addedNotes: [{ ...note, id }] });
    isRefused = !song.getState().editSong(edit, editOptions);
    if (isRefused) onRefused();
    else noteIds.add(id);
  }

  /** Undo or an edit during the take may have removed some of its notes. */
  function listTakeNotes(openSong: Song | null): SongNote[] {
    if (!openSong?.tracks[trackId]) return [];
    return listSongNotes(openSong, trackId).filter(({ id }) => noteIds.has(id));
  }

  const quantizeTake: SongEdit = (draft, editedSong) => {
    const grid = getGrid();
    const notes = listTakeNotes(editedSong);
    if (!grid || notes.length === 0) return;
    const addedNotes = quantizeNotes(notes, grid, getSongTicks(editedSong));
    changeNotes(trackId, { removedIds: [...noteIds], addedNotes })(draft, editedSong);
  };

  return {
    stopNote,

    startNote(sourceId, pitch, velocity, timestampMs) {
      const start = locateTimestamp(timestampMs);
      if (start) heldNotes.set(sourceId, { pitch, velocity, start });
    },

    finish() {
      [...heldNotes.keys()].forEach((sourceId) => stopNote(sourceId, clock.now()));
      const noteCount = listTakeNotes(song.getState().song).length;
      if (noteCount === 0) return;
      const isQuantized = shouldQuantize() && song.getState().editSong(quantizeTake, editOptions);
      void song.getState().flushSaves();
      // The notice of a refusal stays on screen.
      if (isRefused) return;
      const runQuantize = (): void =>
        void song.getState().editSong(quantizeTake, { isNoteEdit: true });
      notices.getState().showNotice({
        kind: 'success',
        title: `${formatQuantity(noteCount, 'note')} recorded`,
        action: isQuantized ? undefined : { label: 'Quantize', run: runQuantize },
      });
    },
  };
}
