import type { TrackNoteEvent } from '../music/noteEvent';
import { getMeter } from '../music/timeSignature';
import type { Ticks } from '../music/units';
import { getDurationBound } from '../song/noteSummary';
import { listSongNotes } from '../song/recordedNotes';
import { getRecord } from '../song/song';
import { findPlayedBar, getTimeline } from '../song/timeline';
import { getStyleTrackId } from '../song/tracks';
import { listStyleNotes } from './arrangeBars';
import { arrangeRecordedTrack } from './arrangeRecordedTrack';
import { getBlockRange, isEntryBar } from './form';
import type { ArrangeContext } from './types';

/** The pitched style notes of the bars from which one can be held into `barIndex`. */
function listEarlierStyleNotes(context: ArrangeContext, barIndex: number): TrackNoteEvent[] {
  const timeline = getTimeline(context.song);
  const bar = findPlayedBar(timeline, Math.min(barIndex, timeline.barCount - 1));
  if (!bar) return [];
  const { startBar } = getBlockRange(context, bar);
  const needsPreviousBar = startBar === barIndex && !isEntryBar(context, startBar);
  const notes: TrackNoteEvent[] = [];
  for (let index = needsPreviousBar ? startBar - 1 : startBar; index <= bar.barIndex; index++) {
    notes.push(...listStyleNotes(context, index));
  }
  return notes;
}

/** The pitched notes that start before `tick` and end after it, as `arrangeBars` gives them. */
export function listSoundingNotes(context: ArrangeContext, tick: Ticks): TrackNoteEvent[] {
  const { song, style, loop, loopIteration } = context;
  const { barTicks } = getMeter(song.timeSig);
  const barIndex = Math.floor(tick / barTicks);
  const isSounding = (note: TrackNoteEvent): boolean =>
    note.tick < tick && note.tick + note.duration > tick;
  const drumTrackIds = style.parts
    .filter((part) => part.followMode === 'drum')
    .map((part) => getStyleTrackId(part.part));
  const notes = listEarlierStyleNotes(context, barIndex).filter(
    (note) => isSounding(note) && !drumTrackIds.includes(note.trackId),
  );

  const firstBar = loop && loopIteration > 0 && barIndex >= loop.startBar ? loop.startBar : 0;
  for (const trackId of song.trackOrder) {
    if (getRecord(song.tracks, trackId).isDrumKit) continue;
    const earliestTick = tick - getDurationBound(song, trackId);
    const startBar = Math.max(firstBar, Math.floor(earliestTick / barTicks));
    const endBar = Math.ceil(tick / barTicks);
    notes.push(...arrangeRecordedTrack(context, trackId, { startBar, endBar }).filter(isSounding));
  }
  return notes;
}

/**
 * The notes to add when playback starts at `tick`, or lands there after a commanded jump: held
 * notes, shortened to start at `tick`, and recorded notes played slightly early for that bar.
 */
export function listEntryNotes(context: ArrangeContext, tick: Ticks): TrackNoteEvent[] {
  const { song, loop } = context;
  const notes = listSoundingNotes(context, tick).map((note) => ({
    ...note,
    tick,
    duration: note.tick + note.duration - tick,
  }));
  const barIndex = tick / getMeter(song.timeSig).barTicks;
  if (!Number.isInteger(barIndex) || barIndex === loop?.startBar) return notes;

  for (const trackId of song.trackOrder) {
    const barNotes = listSongNotes(song, trackId, { startBar: barIndex, endBar: barIndex + 1 });
    for (const { tick: playedTick, duration, pitch, velocity } of barNotes) {
      if (playedTick >= tick) break;
      const isListed = notes.some((note) => note.trackId === trackId && note.pitch === pitch);
      if (!isListed) notes.push({ trackId, tick, duration, pitch, velocity });
    }
  }
  return notes;
}
