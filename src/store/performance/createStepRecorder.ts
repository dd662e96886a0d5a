import { getMeter } from '../../music/timeSignature';
import { clamp, type Pitch, type Ticks } from '../../music/units';
import { moveByStep } from '../../playback/recording/songGrid';
import type { Services } from '../../services/Services';
import { changeNotes, type NoteChanges } from '../../song/edits/noteEdits';
import type { Division } from '../../song/grid';
import { listSongNotes, type SongNote } from '../../song/recordedNotes';
import type { Song } from '../../song/song';
import { getSongTicks } from '../../song/timeline';
import type { PerformanceDependencies, Recorder } from './performanceState';

export interface StepRecorder extends Recorder {
  enterRest(): void;
  /** Lengthens the notes that end at the cursor by one step. */
  enterTie(): void;
  /** Takes back the step before the cursor. Notes from before this recording are left alone. */
  stepBack(): void;
}

interface StepRecorderOptions {
  trackId: string;
  getDivision(): Division;
  onSongEnd(): void;
}

/** Keys that overlap make one chord, which is entered when the last of them is released. */
export function createStepRecorder(
  { createId }: Services,
  { song, band, transport }: PerformanceDependencies,
  { trackId, getDivision, onSongEnd }: StepRecorderOptions,
): StepRecorder {
  const heldSourceIds = new Set<string>();
  const velocityByPitch = new Map<Pitch, number>();
  const enteredIds = new Set<string>();

  function listEnteredNotes(openSong: Song): SongNote[] {
    return listSongNotes(openSong, trackId).filter(({ id }) => enteredIds.has(id));
  }

  /** Applies the changes for the step from the cursor to `targetTick`, and moves the cursor there. */
  function takeStep(
    direction: 1 | -1,
    createChanges?: (openSong: Song, cursorTick: Ticks, targetTick: Ticks) => NoteChanges,
  ): void {
    const openSong = song.getState().song;
    const { style } = band.getState();
    if (!openSong?.tracks[trackId] || !style) return;
    const { cursorTick, loopRange, seek } = transport.getState();
    const songTicks = getSongTicks(openSong);
    const steppedTick = moveByStep(openSong, style, getDivision(), cursorTick, direction);
    const targetTick = clamp(steppedTick, 0, songTicks);
    const changes = createChanges?.(openSong, cursorTick, targetTick);
    if (changes && !song.getState().editSong(changeNotes(trackId, changes), { isNoteEdit: true })) {
      return;
    }

    const { barTicks } = getMeter(openSong.timeSig);
    const loopEndTick = (loopRange?.endBar ?? Infinity) * barTicks;
    if (loopRange && cursorTick < loopEndTick && targetTick >= loopEndTick) {
      seek(loopRange.startBar * barTicks);
    } else if (targetTick === songTicks) {
      onSongEnd();
    } else {
      seek(targetTick);
    }
  }

  function enterChord(): void {
    const chord = [...velocityByPitch];
    velocityByPitch.clear();
    if (chord.length === 0) return;
    takeStep(1, (_, tick, targetTick) => ({
      addedNotes: chord.map(([pitch, velocity]) => {
        const id = createId();
        enteredIds.add(id);
        return { id, tick, duration: targetTick - tick, pitch, velocity };
      }),
    }));
  }

  return {
    finish: enterChord,

    startNote(sourceId, pitch, velocity) {
      heldSourceIds.add(sourceId);
      velocityByPitch.set(pitch, velocity);
    },

    stopNote(sourceId) {
      if (heldSourceIds.delete(sourceId) && heldSourceIds.size === 0) enterChord();
    },

    enterRest: () => takeStep(1),

    enterTie: () =>
      takeStep(1, (openSong, cursorTick, targetTick) => {
        const notes = listEnteredNotes(openSong).filter(
          ({ tick, duration }) => tick + duration === cursorTick,
        );
        return {
          removedIds: notes.map(({ id }) => id),
          addedNotes: notes.map((note) => ({ ...note, duration: targetTick - note.tick })),
        };
      }),

    stepBack: () =>
      takeStep(-1, (openSong, cursorTick, targetTick) => {
        const notes = listEnteredNotes(openSong).filter(
          ({ tick, duration }) => tick < cursorTick && tick + duration > targetTick,
        );
        return {
          removedIds: notes.map(({ id }) => id),
          addedNotes: notes
            .filter(({ tick }) => tick < targetTick)
            .map((note) => ({ ...note, duration: targetTick - note.tick })),
        };
      }),
  };
}
