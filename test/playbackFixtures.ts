import type { NoteEvent } from '../src/music/noteEvent';
import { SECTION_TYPES } from '../src/song/song';
import type { FollowMode, Style, StylePart } from '../src/song/style';
import type { FakeAudioEngine } from './createFakeAudioEngine';

export const DRUMS = 'part:Drums';
export const BASS = 'part:Bass';
export const STRINGS = 'part:Strings';

function createPart(
  part: string,
  followMode: FollowMode,
  instrument: number,
  notes: NoteEvent[],
): StylePart {
  const patterns = Object.fromEntries(SECTION_TYPES.map((type) => [type, { barCount: 1, notes }]));
  return {
    part,
    followMode,
    voicing: followMode === 'chord' ? 'close' : 'line',
    patterns: patterns as StylePart['patterns'],
    instrument,
    volume: 100,
    pan: 0,
    reverb: 0,
    chorus: 0,
  };
}

/** A kick and a bass root on every quarter, and strings held for the bar, all exactly in time. */
export function createPlainStyle({ bassProgram = 33 } = {}): Style {
  const createQuarters = (pitch: number) =>
    [0, 480, 960, 1440].map((tick) => ({ tick, duration: 400, pitch, velocity: 100 }));
  const heldChord = [60, 64, 67].map((pitch) => ({ tick: 0, duration: 1920, pitch, velocity: 80 }));
  return {
    id: 'plain',
    name: 'Plain',
    genre: 'Pop',
    isPro: false,
    isUser: true,
    baseStyleId: null,
    timeSig: '4/4',
    tempo: 120,
    swingRatio: 0.5,
    swingUnit: 8,
    timingJitterMs: 0,
    parts: [
      createPart('Drums', 'drum', 0, createQuarters(36)),
      createPart('Bass', 'bass', bassProgram, createQuarters(36)),
      createPart('Strings', 'chord', 48, heldChord),
    ],
  };
}

const NOTE_NAMES = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');

export function getNoteName(pitch: number): string {
  return NOTE_NAMES[pitch % 12];
}

/** The names of the notes that the bass has played, such as `C C A A`. */
export function formatBassLine(engine: FakeAudioEngine): string {
  return engine
    .getSoundedNotes(BASS)
    .map(({ pitch }) => getNoteName(pitch))
    .join(' ');
}

/** The first bass note of each bar of 4/4, such as `C A F G`. */
export function formatBarRoots(engine: FakeAudioEngine): string {
  const rootsByBar = new Map<number, string>();
  for (const { tick, pitch } of engine.getSoundedNotes(BASS)) {
    const barIndex = Math.floor(tick! / 1920);
    if (!rootsByBar.has(barIndex)) rootsByBar.set(barIndex, getNoteName(pitch));
  }
  return [...rootsByBar.values()].join(' ');
}

/** The seconds from each note of a track to its next, rounded to the millisecond. */
export function listIntervals(engine: FakeAudioEngine, trackId: string): number[] {
  const times = engine.getSoundedNotes(trackId).map(({ startTime }) => startTime);
  return times.slice(1).map((time, index) => Number((time - times[index]).toFixed(3)));
}
