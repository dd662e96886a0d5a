import { TICKS_PER_QUARTER, type Ticks } from '../music/units';
import { getNoteFits, readBarNotes, scaleDuration, type NoteFit } from './barNotes';
import type { NotesByTrackId, Song } from './song';

/** Up to this duration, a note is not worth listing in a summary. */
const SHORT_NOTE_TICKS = 2 * TICKS_PER_QUARTER;

interface NoteSummary {
  noteCount: number;
  /** By track id, for the tracks with a note longer than `SHORT_NOTE_TICKS`. */
  longestDurations: Record<string, Ticks>;
}

type NoteSource = Pick<Song, 'notes' | 'timeSigHistory'>;

type SummaryCache = WeakMap<NotesByTrackId | Song['notes'], NoteSummary>;

/** Keyed by the history's text, because undo restores an equal array, not the same one. */
const cachesByHistory = new Map<string, SummaryCache>();

function summarizeBar(bar: NotesByTrackId, fits: readonly NoteFit[]): NoteSummary {
  const longestDurations: NoteSummary['longestDurations'] = {};
  let noteCount = 0;
  for (const trackId in bar) {
    const stored = bar[trackId];
    const fit = stored && fits[stored.timeSigIndex];
    if (!fit) continue;
    const { endTick, scale } = fit;
    let longestDuration = 0;
    for (const { tick, duration } of stored.notes) {
      if (tick >= endTick) continue;
      noteCount += 1;
      if (duration > longestDuration) longestDuration = duration;
    }
    if (longestDuration * scale > SHORT_NOTE_TICKS) {
      longestDurations[trackId] = scaleDuration(longestDuration, scale);
    }
  }
  return { noteCount, longestDurations };
}

/** After an edit, visits only the notes of the bars that it changed. */
function summarizeSong({ notes, timeSigHistory }: NoteSource): NoteSummary {
  const historyKey = timeSigHistory.join();
  const cache: SummaryCache = cachesByHistory.get(historyKey) ?? new WeakMap();
  cachesByHistory.set(historyKey, cache);
  const cachedSummary = cache.get(notes);
  if (cachedSummary) return cachedSummary;

  const fits = getNoteFits(timeSigHistory);
  const summary: NoteSummary = { noteCount: 0, longestDurations: {} };
  for (const bar of Object.values(notes)) {
    let barSummary = cache.get(bar);
    if (!barSummary) cache.set(bar, (barSummary = summarizeBar(bar, fits)));
    summary.noteCount += barSummary.noteCount;
    for (const trackId in barSummary.longestDurations) {
      summary.longestDurations[trackId] = Math.max(
        summary.longestDurations[trackId] ?? 0,
        barSummary.longestDurations[trackId] ?? 0,
      );
    }
  }
  cache.set(notes, summary);
  return summary;
}

export function countSongNotes(song: NoteSource): number {
  return summarizeSong(song).noteCount;
}

export function countTrackNotes(song: Song, trackId: string): number {
  let noteCount = 0;
  for (const barId in song.notes) noteCount += readBarNotes(song, trackId, barId).length;
  return noteCount;
}

export function hasTrackNotes(song: Song, trackId: string): boolean {
  return Object.keys(song.notes).some((barId) => readBarNotes(song, trackId, barId).length > 0);
}

/** A duration that no note of the track exceeds. */
export function getDurationBound(song: NoteSource, trackId: string): Ticks {
  return summarizeSong(song).longestDurations[trackId] ?? SHORT_NOTE_TICKS;
}
