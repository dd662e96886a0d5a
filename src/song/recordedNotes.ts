import type { NoteEvent } from '../music/noteEvent';
import { getMeter } from '../music/timeSignature';
import { clamp, MAX_MIDI_VALUE, moveIntoRange, TICKS_PER_SIXTEENTH } from '../music/units';
import { readBarNotes } from './barNotes';
import { getRecord, type RecordedNote, type Song } from './song';
import { findPlayedBar, getTimeline, type BarRange } from './timeline';

/** A recorded note as it plays: `tick` counts from the song's start and `pitch` is sounding. */
export interface SongNote extends NoteEvent {
  id: string;
}

export type NotesByBarId = Record<string, RecordedNote[]>;

function getTrackPitchOffset(song: Song, trackId: string): number {
  return getRecord(song.tracks, trackId).isDrumKit ? 0 : song.pitchOffset;
}

/**
 * The notes anchored to the played bars of `range` (the whole song by default), in tick order.
 * The first of them can start up to a sixteenth before the range.
 */
export function listSongNotes(song: Song, trackId: string, range?: BarRange): SongNote[] {
  const timeline = getTimeline(song);
  const { barTicks } = getMeter(song.timeSig);
  const pitchOffset = getTrackPitchOffset(song, trackId);
  const endBar = Math.min(range?.endBar ?? Infinity, timeline.barCount);
  const songNotes: SongNote[] = [];
  for (let barIndex = range?.startBar ?? 0; barIndex < endBar; barIndex++) {
    const bar = findPlayedBar(timeline, barIndex);
    if (!bar) continue;
    for (const note of readBarNotes(song, trackId, bar.barId)) {
      if (note.repeatIndex !== bar.repeatIndex) continue;
      songNotes.push({
        id: note.id,
        tick: Math.max(0, barIndex * barTicks + note.tick),
        duration: note.duration,
        pitch: moveIntoRange(note.pitch + pitchOffset, 0, MAX_MIDI_VALUE),
        velocity: note.velocity,
      });
    }
  }
  return songNotes;
}

/** The order of the notes within one bar's array. */
export function compareRecordedNotes(first: RecordedNote, second: RecordedNote): number {
  return (
    first.repeatIndex - second.repeatIndex || first.tick - second.tick || first.pitch - second.pitch
  );
}

/** Groups `notes` by the bar that each belongs to. A note outside the song moves to its edge. */
export function anchorNotes(song: Song, trackId: string, notes: readonly SongNote[]): NotesByBarId {
  const timeline = getTimeline(song);
  const { barTicks } = getMeter(song.timeSig);
  const pitchOffset = getTrackPitchOffset(song, trackId);
  const notesByBarId: NotesByBarId = {};
  for (const note of notes) {
    const tick = clamp(Math.round(note.tick), 0, timeline.barCount * barTicks - 1);
    const barIndex = Math.floor((tick + TICKS_PER_SIXTEENTH) / barTicks);
    const bar = findPlayedBar(timeline, Math.min(barIndex, timeline.barCount - 1));
    if (!bar) continue;
    (notesByBarId[bar.barId] ??= []).push({
      id: note.id,
      repeatIndex: bar.repeatIndex,
      tick: tick - bar.barIndex * barTicks,
      duration: Math.max(1, Math.round(note.duration)),
      pitch: note.pitch - pitchOffset,
      velocity: note.velocity,
    });
  }
  for (const barNotes of Object.values(notesByBarId)) barNotes.sort(compareRecordedNotes);
  return notesByBarId;
}
