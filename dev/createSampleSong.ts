import { C_MAJOR } from '../src/music/key';
import type { TimeSignature } from '../src/music/timeSignature';
import { parseBarText } from '../src/song/barText';
import { createSong } from '../src/song/createSong';
import { writeTrackNotes } from '../src/song/edits/barContent';
import { fitChords } from '../src/song/edits/timeSignatureEdits';
import { DEFAULT_MIX_LEVELS } from '../src/song/edits/trackEdits';
import { anchorNotes } from '../src/song/recordedNotes';
import type { ChordSlot, CreateId, Song } from '../src/song/song';
import { getSongTicks } from '../src/song/timeline';

export interface SampleSongSize {
  barCount: number;
  recordedTrackCount: number;
  noteCount: number;
  isDrumKit?: boolean;
}

export const USUAL_SONG: SampleSongSize = { barCount: 32, recordedTrackCount: 1, noteCount: 120 };

/** With the five parts of its style, this song has 32 tracks. */
export const LARGE_SONG: SampleSongSize = {
  barCount: 1024,
  recordedTrackCount: 27,
  noteCount: 50_000,
};

const BARS_PER_SECTION = 16;
const BAR_TEXTS = 'C|Am7|F G|Em7|Dm7 G7|Cmaj7|Bb9|A7b9|Dm9|G/B|C . . A7|Fm6|E7'.split('|');
const SCALE_PITCHES = [60, 62, 64, 67, 69, 72, 74];
const DRUM_PITCHES = [36, 37, 38, 41, 42, 45, 46];

function createBarChords(barIndex: number, timeSig: TimeSignature): ChordSlot[] {
  const result = parseBarText(BAR_TEXTS[barIndex % BAR_TEXTS.length] ?? '', C_MAJOR, '4/4');
  return 'chords' in result ? fitChords(result.chords, '4/4', timeSig) : [];
}

/** A generated song for benchmarks and the dev panel, with its notes spread evenly. */
export function createSampleSong(
  { barCount, recordedTrackCount, noteCount, isDrumKit = false }: SampleSongSize,
  createId: CreateId,
  timeSig: TimeSignature = '4/4',
): Song {
  const bars = Array.from({ length: barCount }, (_, index) => createBarChords(index, timeSig));
  const sections = Array.from({ length: Math.ceil(barCount / BARS_PER_SECTION) }, (_, index) => ({
    type: index % 2 === 0 ? ('verse' as const) : ('chorus' as const),
    bars: bars.slice(index * BARS_PER_SECTION, (index + 1) * BARS_PER_SECTION),
  }));
  const song = createSong(
    {
      title: `${barCount} bars`,
      styleId: 'campfire-pop',
      key: C_MAJOR,
      tempo: 104,
      timeSig,
      sections,
    },
    createId,
    new Date().toISOString(),
  );

  const pitches = isDrumKit ? DRUM_PITCHES : SCALE_PITCHES;
  const songTicks = getSongTicks(song);
  for (let trackIndex = 0; trackIndex < recordedTrackCount; trackIndex++) {
    const id = createId();
    const part = `Melody ${trackIndex + 1}`;
    song.trackOrder.push(id);
    song.tracks[id] = { id, part, instrument: 0, isDrumKit, ...DEFAULT_MIX_LEVELS };
    const trackNoteCount = Math.floor((noteCount + trackIndex) / recordedTrackCount);
    const notes = Array.from({ length: trackNoteCount }, (_, index) => ({
      id: createId(),
      tick: Math.floor((index * songTicks) / trackNoteCount / 120) * 120,
      duration: 240,
      pitch: pitches[(index * 3 + trackIndex) % pitches.length] ?? 60,
      velocity: 70 + (index % 40),
    }));
    writeTrackNotes(song, id, anchorNotes(song, id, notes));
  }
  return song;
}
