import { shallow } from 'zustand/vanilla/shallow';

import { arrangeBars } from '../../../arranger/arrangeBars';
import type { ArrangeContext } from '../../../arranger/types';
import type { NoteEvent, TrackNoteEvent } from '../../../music/noteEvent';
import { getMeter } from '../../../music/timeSignature';
import { MAX_MIDI_VALUE, type Ticks } from '../../../music/units';
import { listSongNotes } from '../../../song/recordedNotes';
import type { Song } from '../../../song/song';
import type { Style } from '../../../song/style';
import { getSongTicks } from '../../../song/timeline';

/** A held note counts for less than an attack, so that rhythms show through sustained chords. */
const HELD_NOTE_WEIGHT = 0.55;
/** Earlier bars that are searched for notes that are still held. */
const LOOK_BACK_BAR_COUNT = 1;

interface Arrangement {
  context: ArrangeContext;
  notesByBar: Map<number, readonly TrackNoteEvent[]>;
}

const NON_BAND_FIELDS = {
  title: '',
  updatedAt: '',
  partSettings: {},
  trackOrder: [],
  tracks: {},
  notes: {},
  mutedTrackIds: [],
  soloedTrackIds: [],
} satisfies Partial<Song>;

const bandSongs = new WeakMap<Song['bars'], Song>();

/** `song` without its recordings and mix. It keeps its identity until the band's notes can change. */
export function getBandSong(song: Song): Song {
  const bandSong = { ...song, ...NON_BAND_FIELDS };
  const cachedSong = bandSongs.get(song.bars);
  if (cachedSong && shallow(cachedSong, bandSong)) return cachedSong;
  bandSongs.set(song.bars, bandSong);
  return bandSong;
}

/** All style lanes draw from one arrangement of the song. */
const arrangements = new WeakMap<Song, Arrangement>();

function listBarNotes(song: Song, style: Style, barIndex: number): readonly TrackNoteEvent[] {
  let arrangement = arrangements.get(song);
  if (arrangement?.context.style !== style) {
    const context = { song, style, loop: null, loopIteration: 0, jump: null };
    arrangement = { context, notesByBar: new Map() };
    arrangements.set(song, arrangement);
  }
  const { context, notesByBar } = arrangement;
  const notes =
    notesByBar.get(barIndex) ?? arrangeBars(context, { startBar: barIndex, endBar: barIndex + 1 });
  notesByBar.set(barIndex, notes);
  return notes;
}

function listTrackNotes(
  song: Song,
  style: Style,
  trackId: string,
  barIndex: number,
): readonly NoteEvent[] {
  if (song.tracks[trackId])
    return listSongNotes(song, trackId, { startBar: barIndex, endBar: barIndex + 1 });
  return listBarNotes(song, style, barIndex).filter((note) => note.trackId === trackId);
}

function getNoteLevel(
  { tick, duration, velocity }: NoteEvent,
  startTick: Ticks,
  endTick: Ticks,
): number {
  if (tick >= endTick || tick + duration <= startTick) return 0;
  return (velocity / MAX_MIDI_VALUE) * (tick >= startTick ? 1 : HELD_NOTE_WEIGHT);
}

/**
 * How loudly a track plays, from 0 to 1, in one of `columnCount` equal parts of the song. A part
 * longer than a bar is represented by its first bar, so the cost does not grow with the song.
 */
export function getLaneLevel(
  song: Song,
  style: Style,
  trackId: string,
  columnIndex: number,
  columnCount: number,
): number {
  const { barTicks } = getMeter(song.timeSig);
  const columnTicks = getSongTicks(song) / columnCount;
  const isSampled = columnTicks > barTicks;
  const firstBar = Math.floor((columnIndex * columnTicks) / barTicks);
  const startTick = isSampled ? firstBar * barTicks : Math.round(columnIndex * columnTicks);
  const endTick = isSampled ? startTick + barTicks : Math.round((columnIndex + 1) * columnTicks);
  let level = 0;
  const searchStart = isSampled ? firstBar : Math.max(0, firstBar - LOOK_BACK_BAR_COUNT);
  for (let barIndex = searchStart; barIndex * barTicks < endTick; barIndex++) {
    for (const note of listTrackNotes(song, style, trackId, barIndex)) {
      level = Math.max(level, getNoteLevel(note, startTick, endTick));
    }
  }
  return level;
}
