import type { Chord } from '../music/chord';
import type { Key, Mode } from '../music/key';
import type { NoteEvent } from '../music/noteEvent';
import type { SpelledNote } from '../music/noteName';
import type { TimeSignature } from '../music/timeSignature';

export const SECTION_TYPES = ['intro', 'verse', 'chorus', 'fill', 'ending'] as const;

export type SectionType = (typeof SECTION_TYPES)[number];

export type CreateId = () => string;

export interface ChordSlot {
  /** Zero-based, below the meter's `chordBeatCount`. */
  beat: number;
  /** `null` is N.C. */
  chord: Chord | null;
}

export interface Bar {
  id: string;
  /** Ordered by beat. Until the first slot, the previous bar's chord continues. */
  chords: ChordSlot[];
}

export interface Section {
  id: string;
  type: SectionType;
  label: string | null;
  repeatCount: number;
  barIds: string[];
}

export interface MixLevels {
  /** 0–127, as are `reverb` and `chorus`. */
  volume: number;
  /** −64…63. */
  pan: number;
  reverb: number;
  chorus: number;
}

export interface TrackSettings extends MixLevels {
  /** A General MIDI program, or a drum kit's program on a drum track. */
  instrument: number;
}

export interface RecordedTrack extends TrackSettings {
  id: string;
  /** The name that the user gave the track. */
  part: string;
  isDrumKit: boolean;
}

/**
 * A note anchored to a bar. `tick` is the offset in that bar, negative for a note played up to a
 * sixteenth early. On a pitched track, `pitch` sounds `Song.pitchOffset` semitones higher.
 */
export interface RecordedNote extends NoteEvent {
  id: string;
  /** Zero-based repeat of the section in which the note plays. */
  repeatIndex: number;
}

/** A track's notes in one bar, as they were written. Read them with `readBarNotes`. */
export interface StoredNotes {
  /** The entry of `Song.timeSigHistory` in which they were written. */
  timeSigIndex: number;
  notes: readonly RecordedNote[];
}

/** Tracks without notes in the bar have no entry. */
export type NotesByTrackId = Readonly<Record<string, StoredNotes>>;

/** Immutable: an edit makes a new song that shares every unchanged record. */
export interface Song {
  id: string;
  title: string;
  styleId: string;
  /** Pitch class of the tonic. */
  key: number;
  /** Letter of the tonic, which tells F♯ from G♭. */
  keyLetter: number;
  mode: Mode;
  /** A tonic such as G♭ that transposing has left, so that it is not spelled F♯ on return. */
  unusualTonic?: SpelledNote;
  /** Counted beats per minute. */
  tempo: number;
  timeSig: TimeSignature;
  /** Every time signature that the song has had, in order. The last is `timeSig`. */
  timeSigHistory: TimeSignature[];
  isDemo: boolean;
  createdAt: string;
  updatedAt: string;
  /** Semitones added to the stored pitches of every pitched recorded track. */
  pitchOffset: number;
  sectionOrder: string[];
  sections: Record<string, Section>;
  bars: Record<string, Bar>;
  /** What the user changed on the style's parts, by part name, kept across style switches. */
  partSettings: Record<string, Partial<TrackSettings>>;
  trackOrder: string[];
  tracks: Record<string, RecordedTrack>;
  /** By bar id, with an entry for every bar. */
  notes: Record<string, NotesByTrackId>;
  /** Mute and solo stand apart from the tracks, because undo never touches them. */
  mutedTrackIds: string[];
  soloedTrackIds: string[];
}

export function getSongKey(song: Pick<Song, 'key' | 'keyLetter' | 'mode'>): Key {
  return { pitchClass: song.key, letter: song.keyLetter, mode: song.mode };
}

export class MissingRecordError extends RangeError {}

/** Returns `records[id]`, or throws `MissingRecordError`. */
export function getRecord<Value>(records: Record<string, Value>, id: string): Value {
  const record = records[id];
  if (record === undefined) throw new MissingRecordError(`no record has id "${id}"`);
  return record;
}

export function listSections(song: Song): Section[] {
  return song.sectionOrder.map((sectionId) => getRecord(song.sections, sectionId));
}

export function hasChords(song: Song): boolean {
  return listSections(song).some(({ barIds }) =>
    barIds.some((barId) => getRecord(song.bars, barId).chords.length > 0),
  );
}

export const SECTION_TYPE_NAMES: Record<SectionType, string> = {
  intro: 'Intro',
  verse: 'Verse',
  chorus: 'Chorus',
  fill: 'Fill',
  ending: 'Ending',
};

export function getSectionName(section: Pick<Section, 'type' | 'label'>): string {
  return section.label ?? SECTION_TYPE_NAMES[section.type];
}
