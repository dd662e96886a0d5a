import { arrangeBars } from '../../src/arranger/arrangeBars';
import { getChordPitchClasses, isSameChord, type Chord } from '../../src/music/chord';
import type { TrackNoteEvent } from '../../src/music/noteEvent';
import { getMeter, getSecondsPerTick } from '../../src/music/timeSignature';
import { getSongKey, type Song } from '../../src/song/song';
import type { Style, StylePart } from '../../src/song/style';
import { findChordAtTick, findPlayedBar, getSongTicks, getTimeline } from '../../src/song/timeline';
import { getStyleTrackId } from '../../src/song/tracks';

/** A chord of the chart, read from the song without the arranger. */
interface ChartChord {
  startTick: number;
  endTick: number;
  bass: number;
  /** With the slash note. */
  pitchClasses: number[];
}

/** A style arranged over a whole song. */
export interface Performance {
  song: Song;
  style: Style;
  chords: ChartChord[];
  notes: TrackNoteEvent[];
}

export function arrangeSong(song: Song, style: Style): TrackNoteEvent[] {
  const context = { song, style, loop: null, loopIteration: 0, jump: null };
  return arrangeBars(context, { startBar: 0, endBar: getTimeline(song).barCount });
}

function listChartChords(song: Song): ChartChord[] {
  const chords: ChartChord[] = [];
  let previous: Chord | null = null;
  for (let tick = 0; tick < getSongTicks(song); tick += getMeter(song.timeSig).chordBeatTicks) {
    const chord = findChordAtTick(song, tick);
    if (isSameChord(previous, chord)) continue;
    if (previous) chords[chords.length - 1]!.endTick = tick;
    previous = chord;
    if (!chord) continue;
    const bass = (song.key + (chord.bass ?? chord.root)) % 12;
    const pitchClasses = [bass, ...getChordPitchClasses(chord, getSongKey(song))];
    chords.push({ startTick: tick, endTick: Infinity, bass, pitchClasses });
  }
  return chords;
}

export function performSong(song: Song, style: Style): Performance {
  return { song, style, chords: listChartChords(song), notes: arrangeSong(song, style) };
}

export function listPartNotes(notes: TrackNoteEvent[], part: string): TrackNoteEvent[] {
  const trackId = getStyleTrackId(part);
  return notes.filter((note) => note.trackId === trackId);
}

/** The most that humanising delays a single note of `part`. */
function getToleranceTicks({ song, style }: Performance, part: StylePart): number {
  const delayMs = style.timingJitterMs + (part.delayMs ?? 0) + 22;
  return Math.ceil(delayMs / 1000 / getSecondsPerTick(song.tempo, song.timeSig));
}

/** Half a counted beat of the style. */
function getPushTicks({ song, style }: Performance): number {
  return getMeter(song.timeSig).chordBeatTicks / (style.timeSig === '2/2' ? 1 : 2);
}

/** The changes at which the bass does not sound the root or slash note. It may rest in an intro. */
export function listMissedRoots(performance: Performance, part: StylePart): ChartChord[] {
  const { song, chords } = performance;
  const notes = listPartNotes(performance.notes, part.part);
  const tolerance = getToleranceTicks(performance, part);
  return chords.filter(({ startTick, endTick, bass }, index) => {
    const bar = findPlayedBar(
      getTimeline(song),
      Math.floor(startTick / getMeter(song.timeSig).barTicks),
    );
    const note = notes.find(({ tick, duration }) => tick + duration > startTick);
    const isAtChange = note !== undefined && note.tick <= startTick + tolerance;
    if (isAtChange) return note.pitch % 12 !== bass;
    if (!part.restsOnChanges) return bar?.span.section.type !== 'intro';

    const pushTicks = getPushTicks(performance);
    const isPushed = notes.some(
      ({ tick, pitch }) => tick >= startTick - pushTicks && tick < startTick && pitch % 12 === bass,
    );
    if (isPushed || !note || note.tick >= endTick) return false;
    const pushesNext =
      note.tick >= endTick - pushTicks && note.pitch % 12 === chords[index + 1]?.bass;
    return note.pitch % 12 !== bass && !pushesNext;
  });
}

export function listClashingNotes(performance: Performance, part: StylePart): TrackNoteEvent[] {
  const { chords } = performance;
  const pushTicks = getPushTicks(performance);
  return listPartNotes(performance.notes, part.part).filter(({ tick, duration, pitch }) =>
    chords.some(
      ({ startTick, pitchClasses }) =>
        tick < startTick &&
        tick + duration > startTick &&
        !pitchClasses.includes(pitch % 12) &&
        // A line that pushes plays its degree of the new chord, which need not be a chord tone.
        !(part.followMode === 'chord' && part.voicing === 'line' && tick >= startTick - pushTicks),
    ),
  );
}

/** Ticks of the part's notes, and of those that are tones of their chord or push the next one. */
export function measureChordTones(performance: Performance, part: StylePart) {
  const { chords } = performance;
  const pushTicks = getPushTicks(performance);
  const ticks = { total: 0, chordTones: 0 };
  for (const { tick, duration, pitch } of listPartNotes(performance.notes, part.part)) {
    const index = chords.findIndex((chord) => chord.endTick > tick);
    const { endTick, pitchClasses } = chords[index]!;
    const isPush =
      tick >= endTick - pushTicks && chords[index + 1]?.pitchClasses.includes(pitch % 12);
    ticks.total += duration;
    if (isPush || pitchClasses.includes(pitch % 12)) ticks.chordTones += duration;
  }
  return ticks;
}

export function listOverlappingNotes(notes: TrackNoteEvent[]): TrackNoteEvent[] {
  const endTicks = new Map<string, number>();
  return notes.filter(({ trackId, pitch, tick, duration }) => {
    const key = `${trackId} ${pitch}`;
    const overlaps = (endTicks.get(key) ?? 0) > tick;
    endTicks.set(key, tick + duration);
    return overlaps;
  });
}

export function listNotesOutOfRange(notes: TrackNoteEvent[], part: StylePart): TrackNoteEvent[] {
  const isGuitar = part.voicing === 'guitar' || (part.instrument >= 24 && part.instrument <= 31);
  const [lowest, highest] = {
    drum: [0, 127],
    bass: [28, 55],
    chord: [isGuitar ? 40 : 48, 84],
  }[part.followMode] as [number, number];
  return listPartNotes(notes, part.part).filter(
    ({ tick, duration, pitch, velocity }) =>
      ![tick, duration, pitch, velocity].every(Number.isInteger) ||
      pitch < lowest ||
      pitch > highest ||
      tick < 0 ||
      duration < 1 ||
      velocity < 1 ||
      velocity > 127,
  );
}
