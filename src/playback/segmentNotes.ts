import { arrangeBars } from '../arranger/arrangeBars';
import { listEntryNotes, listSoundingNotes } from '../arranger/soundingNotes';
import { METRONOME_SOUNDS } from '../music/instruments';
import type { TrackNoteEvent } from '../music/noteEvent';
import { modulo, TICKS_PER_SIXTEENTH, type Ticks } from '../music/units';
import { findNextBeatTick, getTickShift, type Segment } from './segment';

/* Every note returned here is in transport ticks. */

export const METRONOME_TRACK_ID = 'metronome';

const ACCENT_VELOCITY = 127;
const BEAT_VELOCITY = 96;

function listClicks(segment: Segment): TrackNoteEvent[] {
  const { plan, meter, entryOffset, startTick, endTick } = segment;
  if (entryOffset === null && !plan.isMetronomeOn) return [];
  const { accentPitch, beatPitch } = METRONOME_SOUNDS[plan.metronomeSound ?? 'woodblock'];
  const clicks: TrackNoteEvent[] = [];
  for (let tick = findNextBeatTick(segment, startTick); tick < endTick; tick += meter.beatTicks) {
    const isDownbeat = modulo(tick - getTickShift(segment), meter.barTicks) === 0;
    clicks.push({
      trackId: METRONOME_TRACK_ID,
      tick,
      duration: TICKS_PER_SIXTEENTH,
      pitch: isDownbeat ? accentPitch : beatPitch,
      velocity: isDownbeat ? ACCENT_VELOCITY : BEAT_VELOCITY,
    });
  }
  return clicks;
}

function toTransportTicks(segment: Segment, notes: readonly TrackNoteEvent[]): TrackNoteEvent[] {
  const tickShift = getTickShift(segment);
  return notes.map((note) => ({ ...note, tick: note.tick + tickShift }));
}

function getSongTick(segment: Segment): Ticks {
  return segment.startTick - getTickShift(segment);
}

/** The clicks and notes that start in the segment. */
export function listSegmentNotes(segment: Segment): TrackNoteEvent[] {
  const { context, point, entryOffset, isEntry } = segment;
  const clicks = listClicks(segment);
  if (entryOffset !== null) return clicks;
  const songTick = getSongTick(segment);
  const notes = arrangeBars(context, { startBar: point.barIndex, endBar: point.barIndex + 1 })
    .filter((note) => note.tick >= songTick)
    .concat(isEntry ? listEntryNotes(context, songTick) : []);
  return toTransportTicks(segment, notes).concat(clicks);
}

/** The pitched notes that are held across the segment's start. */
export function listHeldNotes(segment: Segment): TrackNoteEvent[] {
  if (segment.isEntry || segment.entryOffset !== null) return [];
  return toTransportTicks(segment, listSoundingNotes(segment.context, getSongTick(segment)));
}
