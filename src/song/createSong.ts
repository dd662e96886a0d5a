import type { Key } from '../music/key';
import type { TimeSignature } from '../music/timeSignature';
import type { ChordSlot, CreateId, SectionType, Song } from './song';

export interface SectionOutline {
  type: SectionType;
  label?: string | null;
  repeatCount?: number;
  /** The chord slots of each bar. */
  bars: ChordSlot[][];
}

export interface SongOutline {
  title: string;
  styleId: string;
  key: Key;
  tempo: number;
  timeSig: TimeSignature;
  sections: SectionOutline[];
}

/** Builds a song without recorded tracks. `timestamp` is an ISO date. */
export function createSong(outline: SongOutline, createId: CreateId, timestamp: string): Song {
  const song: Song = {
    id: createId(),
    title: outline.title,
    styleId: outline.styleId,
    key: outline.key.pitchClass,
    keyLetter: outline.key.letter,
    mode: outline.key.mode,
    tempo: outline.tempo,
    timeSig: outline.timeSig,
    timeSigHistory: [outline.timeSig],
    isDemo: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    pitchOffset: 0,
    sectionOrder: [],
    sections: {},
    bars: {},
    partSettings: {},
    trackOrder: [],
    tracks: {},
    notes: {},
    mutedTrackIds: [],
    soloedTrackIds: [],
  };
  for (const { type, label = null, repeatCount = 1, bars } of outline.sections) {
    const barIds = bars.map((chords) => {
      const id = createId();
      song.bars[id] = { id, chords };
      song.notes[id] = {};
      return id;
    });
    const id = createId();
    song.sections[id] = { id, type, label, repeatCount, barIds };
    song.sectionOrder.push(id);
  }
  return song;
}

/** An own song with the content of `song`. Ids inside a song need only be unique within it. */
export function copySong(song: Song, title: string, createId: CreateId, timestamp: string): Song {
  return {
    ...song,
    id: createId(),
    title,
    isDemo: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
