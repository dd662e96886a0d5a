import { getMeter } from '../../src/music/timeSignature';
import type { Song } from '../../src/song/song';
import type { Pattern, Style, StylePart } from '../../src/song/style';
import { findPlayedBar, getTimeline } from '../../src/song/timeline';
import { performSong } from './measureNotes';

/** The pattern's voicing as a block chord on every beat, so that an arpeggio shows all its voices. */
function toBlockChords({ notes }: Pattern, style: Style): Pattern {
  const { chordBeatCount, chordBeatTicks } = getMeter(style.timeSig);
  const pitches = notes.map((note) => note.pitch).filter((pitch) => pitch >= 48);
  const lowest = Math.min(...pitches);
  const voices = [...new Set(pitches.map((pitch) => lowest + ((pitch - lowest) % 12)))];
  const listChord = (_: unknown, beat: number) =>
    voices.map((pitch) => ({ tick: beat * chordBeatTicks, duration: 60, pitch, velocity: 80 }));
  return {
    barCount: 1,
    notes: voices.length < 3 ? [] : Array.from({ length: chordBeatCount }, listChord).flat(),
  };
}

/** For each change within a section: the mean distance in semitones that the part's voices move. */
export function listVoiceMovements(song: Song, style: Style, part: StylePart): number[] {
  const empty = { barCount: 1, notes: [] };
  const { intro, verse, chorus } = part.patterns;
  const patterns = {
    intro: toBlockChords(intro, style),
    verse: toBlockChords(verse, style),
    chorus: toBlockChords(chorus, style),
    fill: empty,
    ending: empty,
  };
  const parts = [{ ...part, patterns, delayMs: 0, spreadMs: 0 }];
  const { chords, notes } = performSong(song, { ...style, timingJitterMs: 0, parts });
  const { barTicks, chordBeatTicks } = getMeter(song.timeSig);
  const listPitches = (tick: number) =>
    notes
      .filter((note) => note.tick === tick)
      .map((note) => note.pitch)
      .sort((low, high) => low - high);
  const findSpan = (tick: number) =>
    findPlayedBar(getTimeline(song), Math.floor(tick / barTicks))?.span;

  return chords.flatMap(({ startTick }) => {
    const before = listPitches(startTick - chordBeatTicks);
    const after = listPitches(startTick);
    if (after.length === 0 || findSpan(startTick - 1) !== findSpan(startTick)) return [];
    const distance = after.reduce((sum, pitch, voice) => sum + Math.abs(pitch - before[voice]!), 0);
    return [distance / after.length];
  });
}
